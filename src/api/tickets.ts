import {ticketRoutes} from '../../domain/api/tickets';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const ticketApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTickets: defineQuery(build, ticketRoutes.listTickets, {tags: ['Ticket'], isStored: true}),
  }),
});

export function useTickets(pollingInterval = 0) {
  return useStoredResponse(
    ticketRoutes.listTickets,
    {},
    ticketApi.useListTicketsQuery(undefined, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}
