import type {ListedTicket} from '../../../../domain/api/tickets';
import {createNotFoundError} from '../../../api/apiError';
import {useTickets} from '../../../api/tickets';
import type {QueryState} from '../../../api/useStoredResponse';
import {flattenTicketList} from '../ticketListItems';

const TICKET_NOT_FOUND_ERROR = createNotFoundError('This ticket is no longer in your account.');

export function useListedTicket(ticketId: string): QueryState<ListedTicket> {
  const query = useTickets();
  const ticket = query.data && flattenTicketList(query.data).find(({id}) => id === ticketId);
  return {...query, data: ticket, error: query.error ?? (ticket ? undefined : TICKET_NOT_FOUND_ERROR)};
}
