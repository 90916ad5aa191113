import {z} from 'zod';
import {requireRole} from './access';
import {emailSchema, personNameSchema} from './primitives';
import {defineRoute} from './route';
import {transferredTicketSchema} from './tickets';

export const transferInputSchema = z.object({holderName: personNameSchema, email: emailSchema});
export type TransferInput = z.infer<typeof transferInputSchema>;

const TICKET_BUYER_ACCESS = requireRole([], 'purchasedTicket', {allowsResourceOwner: true});

export const transferRoutes = {
  transferTicket: defineRoute({
    method: 'post',
    path: '/tickets/:id/transfer',
    summary:
      'Send a ticket to a guest under a new QR code; the current guest’s address only repeats the email',
    access: TICKET_BUYER_ACCESS,
    body: transferInputSchema,
    response: transferredTicketSchema,
    idempotent: true,
    rateLimit: {requestCount: 60, windowSeconds: 60 * 60},
  }),
  revokeTransfer: defineRoute({
    method: 'delete',
    path: '/tickets/:id/transfer',
    summary: 'Return a ticket from its guest to its buyer under a new QR code',
    access: TICKET_BUYER_ACCESS,
  }),
};
