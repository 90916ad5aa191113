import {TicketScreen} from '../../screens/Tickets/TicketScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    /** Shows every ticket held for the event, starting at the first one of `orderId`. */
    Ticket: {eventId: string; orderId?: string};
  }
}

export const ticketScreens = [defineScreen('Ticket', TicketScreen, {linkPath: 'events/:eventId/ticket'})];
