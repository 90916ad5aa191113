import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import {StyleSheet, View} from 'react-native';
import type {Program} from '../../../domain/api/program';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';

/** Buttons that open an event's program, schedule and map in one tap. */
export function ProgramLinks({program: {event, mapImage, rooms}}: {program: Program}) {
  const navigation = useAppNavigation();
  const eventId = event.id;
  const links = [
    {label: 'Program', icon: CalendarDays, onPress: () => navigation.navigate('Program', {eventId})},
    {
      label: 'My Schedule',
      icon: Star,
      onPress: () => navigation.navigate('Program', {eventId, tab: 'schedule'}),
    },
    ...(mapImage || rooms.length > 0
      ? [{label: 'Map', icon: MapIcon, onPress: () => navigation.navigate('VenueMap', {eventId})}]
      : []),
  ];
  return (
    <Row gap="xs" wrap style={styles.links}>
      {links.map(link => (
        <View key={link.label} style={styles.link}>
          <Button isCompact variant="subtle" {...link} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({links: {marginVertical: spacing.xs}, link: {flexGrow: 1}});
