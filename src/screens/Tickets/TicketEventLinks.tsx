import MapPin from 'lucide-react-native/icons/map-pin';
import type {EventSummary} from '../../../domain/api/events';
import {useEvent} from '../../api/events';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {EventShortcuts} from '../Event/EventShortcuts';

export function TicketEventLinks({event}: {event: EventSummary}) {
  const navigation = useAppNavigation();
  const eventDetail = useEvent(event.id).data;
  return (
    <Column>
      {eventDetail && <EventShortcuts event={eventDetail} />}
      <Card variant="outlined">
        <ListRow
          icon={MapPin}
          title="Event details"
          subtitle={event.venue}
          onPress={() => navigation.navigate('Event', {idOrCode: event.id}, {pop: true})}
        />
      </Card>
    </Column>
  );
}
