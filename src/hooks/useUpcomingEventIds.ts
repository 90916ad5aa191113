import {hasEventEnded} from '../../domain/availability';
import {useTickets} from '../api/tickets';
import {useCurrentTime} from './useCurrentTime';
import {useStableIds} from './useStableIds';

/** IDs of the unfinished events for which the user holds a ticket. The array is stable while they are unchanged. */
export function useUpcomingEventIds(): string[] {
  const currentTimeMs = useCurrentTime();
  const tickets = useTickets().data?.items ?? [];
  const upcomingTickets = tickets.filter(
    ({status, event}) => status !== 'void' && !hasEventEnded(event, currentTimeMs),
  );
  return useStableIds(upcomingTickets.map(ticket => ticket.eventId));
}
