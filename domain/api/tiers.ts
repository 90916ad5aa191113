import {z} from 'zod';
import {requireOrganizer} from './access';
import {
  amountSchema,
  capacitySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const ticketTierSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  description: z.string(),
  priceCents: z.int(),
  /** Fair value of what one ticket buys, such as a dinner; receipts separate it from the donated part. */
  goodsValueCents: z.int().nullable(),
  capacity: z.int().nullable(),
  /** Issued tickets plus the seats that open orders reserve. */
  sold: z.int(),
  salesEnd: timestampSchema.nullable(),
});
export type TicketTier = z.infer<typeof ticketTierSchema>;

export const tierInputSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter a name for this ticket.'),
  description: createTextSchema(300).optional(),
  priceCents: amountSchema,
  goodsValueCents: amountSchema.nullish(),
  capacity: capacitySchema.nullish(),
  salesEnd: timestampSchema.nullish(),
});
export type TierInput = z.infer<typeof tierInputSchema>;

export const tierRoutes = {
  createTier: defineRoute({
    method: 'post',
    path: '/events/:id/tiers',
    summary: 'Add a ticket tier',
    access: requireOrganizer('event'),
    body: tierInputSchema,
    response: ticketTierSchema,
    idempotent: true,
  }),
};
