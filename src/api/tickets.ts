import {ticketRoutes} from '../../domain/api/tickets';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const ticketApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTickets: defineQuery(build, ticketRoutes.listTickets, {tags: ['Ticket'], isStored: true}),
  }),
});

/** With `skip`, only the stored list is read. */
export function useTickets(options: {pollingInterval?: number; skip?: boolean} = {}) {
  return useStoredResponse(
    ticketRoutes.listTickets,
    {},
    ticketApi.useListTicketsQuery(undefined, {...options, skipPollingIfUnfocused: true}),
  );
}
