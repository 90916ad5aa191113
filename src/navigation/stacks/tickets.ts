import {TicketScreen} from '../../screens/Tickets/TicketScreen';
import {TicketHolderNameScreen} from '../../screens/Tickets/transfers/TicketHolderNameScreen';
import {TicketTransferScreen} from '../../screens/Tickets/transfers/TicketTransferScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    /** Shows every ticket held or sent for the event, starting at the first one of `orderId`. */
    Ticket: {eventId: string; orderId?: string};
    TicketTransfer: {ticketId: string};
    TicketHolderName: {ticketId: string};
  }
}

export const ticketScreens = [
  defineScreen('Ticket', TicketScreen, {linkPath: 'events/:eventId/ticket'}),
  defineScreen('TicketTransfer', TicketTransferScreen),
  defineScreen('TicketHolderName', TicketHolderNameScreen),
];
