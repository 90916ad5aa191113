import {useIsFocused} from '@react-navigation/native';
import {ticketApi} from '../../api/tickets';

const POLLING_INTERVAL_MS = 4000;

/** The interval for `useTickets` at which an open ticket notices its check-in; 0 when none is waiting for one. */
export function useCheckInPolling(eventId: string): number {
  const isFocused = useIsFocused();
  const {data} = ticketApi.endpoints.listTickets.useQueryState();
  const awaitsCheckIn =
    data?.items.some(ticket => ticket.eventId === eventId && ticket.status === 'valid') ?? true;
  return isFocused && awaitsCheckIn ? POLLING_INTERVAL_MS : 0;
}
