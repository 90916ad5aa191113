import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import {StyleSheet} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconComponent} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {spacing} from '../../constants/theme';
import {useAppNavigation, type AppNavigation} from '../../navigation/types';
import {feedShortcut} from '../Feed/feedEntries';

interface EventShortcut {
  label: string;
  /** Replaces `label` on a wide tile. */
  longLabel?: string;
  icon: IconComponent;
  isVisible(event: EventDetail): boolean;
  openScreen(navigation: AppNavigation, eventId: string): void;
}

const EVENT_SHORTCUTS: EventShortcut[] = [
  {
    label: 'Program',
    icon: CalendarDays,
    isVisible: event => event.features.includes('program'),
    openScreen: (navigation, eventId) => navigation.navigate('Program', {eventId}),
  },
  {
    label: 'Map',
    icon: MapIcon,
    isVisible: event => event.features.includes('map'),
    openScreen: (navigation, eventId) => navigation.navigate('VenueMap', {eventId}),
  },
  {
    label: 'Give',
    icon: Heart,
    isVisible: event => event.features.includes('fundraising'),
    openScreen: (navigation, eventId) => navigation.navigate('Fundraising', {eventId}),
  },
  {
    label: 'Papers',
    longLabel: 'Call for papers',
    icon: FileText,
    isVisible: event => event.features.includes('cfp'),
    openScreen: (navigation, eventId) => navigation.navigate('CallForPapers', {eventId}),
  },
  feedShortcut,
];

export function EventShortcuts({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const shortcuts = EVENT_SHORTCUTS.filter(shortcut => shortcut.isVisible(event));
  const isHorizontal = shortcuts.length <= 2;
  return shortcuts.length === 0 ? null : (
    <Row gap="xs" align="stretch" wrap>
      {shortcuts.map(({label, longLabel = label, icon, openScreen}) => (
        <Card
          key={label}
          variant="outlined"
          style={[styles.shortcut, isHorizontal && styles.horizontalShortcut]}
          onPress={() => openScreen(navigation, event.id)}>
          <Icon icon={icon} size={22} color="textAccent" />
          <AppText variant="label" align="center" style={!isHorizontal && styles.label}>
            {isHorizontal ? longLabel : label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  horizontalShortcut: {flexDirection: 'row', flexBasis: 0, justifyContent: 'center', gap: spacing.xs},
  // Equal labels give equal tiles, which can still widen for large text.
  label: {minWidth: 52},
});
