import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';

const TOOLS = [
  {screenName: 'SpeakerManagement', label: 'Speakers', icon: Mic},
  {screenName: 'RoomEditor', label: 'Rooms', icon: MapPin},
  {screenName: 'TrackEditor', label: 'Tracks', icon: Palette},
  {screenName: 'CfpOverview', label: 'Papers', icon: FileText},
  {screenName: 'ProgramImport', label: 'Import', icon: FileUp},
] as const;

export function ProgramToolbar({eventId}: {eventId: string}) {
  const navigation = useAppNavigation();
  return (
    <Row gap="none" justify="space-between" wrap style={styles.toolbar}>
      {TOOLS.map(({screenName, label, icon}) => (
        <Touchable
          key={screenName}
          style={styles.tool}
          onPress={() => navigation.navigate(screenName, {eventId})}>
          <IconTile icon={icon} />
          <AppText variant="caption">{label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tool: {flexGrow: 1, minWidth: 60, alignItems: 'center', gap: spacing.xxs},
});
