import {ticketRoutes} from '../../domain/api/tickets';
import {transferRoutes} from '../../domain/api/transfers';
import {baseApi, defineMutation} from './baseApi';

export const transferApi = baseApi.injectEndpoints({
  endpoints: build => ({
    transferTicket: defineMutation(build, transferRoutes.transferTicket, ['Ticket', 'Event']),
    revokeTransfer: defineMutation(build, transferRoutes.revokeTransfer, ['Ticket', 'Event']),
    updateHolderName: defineMutation(build, ticketRoutes.updateTicket, ['Ticket']),
  }),
});
