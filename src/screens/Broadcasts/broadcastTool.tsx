import Send from 'lucide-react-native/icons/send';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {useBroadcasts} from '../../api/broadcasts';
import {Chip} from '../../components/Chip';
import type {EventTool} from '../Manage/types';

const POLLING_INTERVAL_MS = 60_000;

function BroadcastBadge({event}: {event: EventDetail}) {
  const broadcasts = useBroadcasts(event.id, POLLING_INTERVAL_MS).data?.items ?? [];
  const shownStatus = broadcasts.some(({status}) => status === 'failed') ? 'failed' : 'scheduled';
  const count = broadcasts.filter(({status}) => status === shownStatus).length;
  return count > 0 ? (
    <Chip label={`${count} ${shownStatus}`} tone={shownStatus === 'failed' ? 'danger' : 'info'} />
  ) : null;
}

export const broadcastTool: EventTool = {
  title: 'Broadcasts',
  icon: Send,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('BroadcastList', {eventId: event.id}),
  Badge: BroadcastBadge,
};
