import {z} from 'zod';
import {AUTHENTICATED_ACCESS} from './access';
import {eventSummarySchema} from './events';
import {createListSchema, idSchema, timestampSchema} from './primitives';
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
  /** False when someone else bought the ticket for its holder. */
  isHeldByBuyer: z.boolean(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketRoutes = {
  listTickets: defineRoute({
    method: 'get',
    path: '/tickets',
    summary: 'List the tickets that the caller holds',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(ticketSchema),
  }),
};
