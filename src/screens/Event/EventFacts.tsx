import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import {Platform} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useJoinOnlineEvent} from './useJoinOnlineEvent';

/** The phone's own maps app handles these schemes. */
const MAP_SEARCH_PREFIX = Platform.select({ios: 'maps:?q=', android: 'geo:0,0?q='});

export function EventFacts({event}: {event: EventDetail}) {
  const openUrl = useOpenUrl();
  const joinOnlineEvent = useJoinOnlineEvent(event.id);
  const {venue, address, joinUrl} = event;
  return (
    <Card>
      <ListRow
        icon={Calendar}
        title={formatEventDays(event, useCurrentTime())}
        subtitle={formatEventHours(event)}
      />
      {(address !== '' || (venue !== '' && !event.isOnline)) && (
        <ListRow
          icon={MapPin}
          title={venue || address}
          subtitle={venue && address}
          onPress={
            MAP_SEARCH_PREFIX && address
              ? () => openUrl(MAP_SEARCH_PREFIX + encodeURIComponent(address))
              : undefined
          }
        />
      )}
      {event.isOnline && (
        <ListRow
          icon={Video}
          title={joinUrl ? 'Join online' : 'Online event'}
          subtitle={
            event.viewerHoldsTicket
              ? 'Joining here during the event checks you in'
              : (joinUrl ?? 'The join link appears here once you have a ticket')
          }
          onPress={joinUrl ? () => joinOnlineEvent(joinUrl) : undefined}
        />
      )}
    </Card>
  );
}
