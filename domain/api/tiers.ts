import {z} from 'zod';
import {requireOrganizer} from './access';
import {baseVersionSchema, orderedIdsSchema} from './editing';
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
  version: z.int(),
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

const tierUpdateSchema = tierInputSchema.partial().extend({version: baseVersionSchema});
export type TierUpdate = z.infer<typeof tierUpdateSchema>;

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
  updateTier: defineRoute({
    method: 'patch',
    path: '/tiers/:id',
    summary: 'Edit a ticket tier; existing orders keep their price',
    access: requireOrganizer('tier'),
    body: tierUpdateSchema,
    response: ticketTierSchema,
  }),
  archiveTier: defineRoute({
    method: 'delete',
    path: '/tiers/:id',
    summary: 'Stop offering a tier; its orders and tickets stay valid',
    access: requireOrganizer('tier'),
  }),
  reorderTiers: defineRoute({
    method: 'put',
    path: '/events/:id/tiers/order',
    summary: 'Set the order in which tiers are shown',
    access: requireOrganizer('event'),
    body: orderedIdsSchema,
  }),
};
