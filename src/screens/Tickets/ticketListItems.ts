import type {EventSummary} from '../../../domain/api/events';
import type {Order} from '../../../domain/api/orders';
import type {ListedTicket, TicketList} from '../../../domain/api/tickets';
import {hasEventEnded} from '../../../domain/availability';
import {isOrderOpen} from '../../../domain/orderTransitions';

export type TicketPeriod = 'upcoming' | 'past';

/** One card: an open order, or all of an event's tickets. */
export type TicketListItem = {key: string; event: EventSummary} & (
  {order: Order} | {tickets: ListedTicket[]}
);

/** Held tickets come first, so that a QR code is always one tap away. */
export function flattenTicketList({items, transferredItems}: TicketList): ListedTicket[] {
  return [...items, ...transferredItems];
}

/** Void tickets are shown only when the event has no other. */
export function selectEventTickets(tickets: readonly ListedTicket[], eventId: string): ListedTicket[] {
  const eventTickets = tickets.filter(ticket => ticket.eventId === eventId);
  const usableTickets = eventTickets.filter(ticket => ticket.status !== 'void');
  return usableTickets.length > 0 ? usableTickets : eventTickets;
}

function getPeriod(item: TicketListItem, currentTimeMs: number): TicketPeriod {
  const isVoid = 'tickets' in item && item.tickets.every(ticket => ticket.status === 'void');
  return isVoid || hasEventEnded(item.event, currentTimeMs) ? 'past' : 'upcoming';
}

/** Upcoming items come soonest first, past items latest first. */
export function buildTicketListItems(
  tickets: readonly ListedTicket[],
  orders: readonly Order[],
  period: TicketPeriod,
  currentTimeMs: number,
): TicketListItem[] {
  const events = new Map(tickets.map(({event}) => [event.id, event]));
  const items: TicketListItem[] = [
    ...Array.from(events.values(), event => ({
      key: event.id,
      event,
      tickets: selectEventTickets(tickets, event.id),
    })),
    ...orders
      .filter(
        order =>
          isOrderOpen(order.status) ||
          (order.cancellationReason === 'expired' && order.paymentStatus === 'processing'),
      )
      .map(order => ({key: order.id, event: order.event, order})),
  ];
  const direction = period === 'upcoming' ? 1 : -1;
  return items
    .filter(item => getPeriod(item, currentTimeMs) === period)
    .sort((left, right) => direction * (Date.parse(left.event.startsAt) - Date.parse(right.event.startsAt)));
}
