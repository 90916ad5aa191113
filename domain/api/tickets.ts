import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireRole} from './access';
import {eventSummarySchema} from './events';
import {createListSchema, idSchema, personNameSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

export const ticketStatusSchema = z.enum(['valid', 'checked_in', 'void']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  eventId: idSchema,
  event: eventSummarySchema,
  tierName: z.string(),
  holderName: z.string(),
  code: z.string(),
  qrToken: z.string(),
  revision: z.int(),
  status: ticketStatusSchema,
  checkedInAt: timestampSchema.nullable(),
  /** The ID of the user who made the check-in. */
  checkedInBy: idSchema.nullable(),
  /** False when someone else bought the ticket for its holder. */
  isHeldByBuyer: z.boolean(),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** What a buyer sees of a ticket that a guest holds: never its code or token. */
export const transferredTicketSchema = ticketSchema.omit({code: true, qrToken: true}).extend({
  /** Null after the guest deleted their account. */
  recipientEmail: z.string().nullable(),
});
export type TransferredTicket = z.infer<typeof transferredTicketSchema>;

const ticketListSchema = createListSchema(ticketSchema).extend({
  transferredItems: z.array(transferredTicketSchema),
});
export type TicketList = z.infer<typeof ticketListSchema>;

export type ListedTicket = Ticket | TransferredTicket;

export function isHeldTicket(ticket: ListedTicket): ticket is Ticket {
  return 'qrToken' in ticket;
}

export const ticketUpdateSchema = z.object({holderName: personNameSchema});

export const TICKET_HOLDER_ACCESS = requireRole([], 'ticket', {allowsResourceOwner: true});

export const ticketRoutes = {
  listTickets: defineRoute({
    method: 'get',
    path: '/tickets',
    summary: 'List the tickets that the caller holds, and those they bought and sent to guests',
    access: AUTHENTICATED_ACCESS,
    response: ticketListSchema,
  }),
  updateTicket: defineRoute({
    method: 'patch',
    path: '/tickets/:id',
    summary: 'Correct the name on a ticket, as its buyer or holder until check-in, or as an organizer',
    access: AUTHENTICATED_ACCESS,
    body: ticketUpdateSchema,
    response: ticketSchema.pick({id: true, holderName: true}),
  }),
  getTicketCalendar: defineRoute({
    method: 'get',
    path: '/tickets/:id/calendar.ics',
    summary: 'Download the ticket’s event as an iCalendar file',
    access: TICKET_HOLDER_ACCESS,
    responseType: 'text/calendar',
  }),
};
