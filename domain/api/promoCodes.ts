import {z} from 'zod';
import {requireOrganizer} from './access';
import {baseVersionSchema} from './editing';
import {
  amountSchema,
  capacitySchema,
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

/** A promo code as typed: letter case and spaces are ignored. */
export const promoCodeTextSchema = createTextSchema(40).overwrite(value =>
  value.replace(/\s/g, '').toUpperCase(),
);

export const promoCodeSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  code: z.string(),
  percentOff: z.int().nullable(),
  amountOffCents: z.int().nullable(),
  maxUses: z.int().nullable(),
  used: z.int(),
  expiresAt: timestampSchema.nullable(),
  version: z.int(),
});
export type PromoCode = z.infer<typeof promoCodeSchema>;

const PERCENT_MESSAGE = 'Enter a whole percentage from 1 to 100.';

const promoCodeInputSchema = z
  .object({
    code: promoCodeTextSchema.regex(/^[A-Z0-9_-]+$/, 'Use letters and digits, like EARLY25.'),
    percentOff: z.int(PERCENT_MESSAGE).min(1, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE).nullish(),
    amountOffCents: amountSchema.min(1, 'Enter an amount above zero.').nullish(),
    maxUses: capacitySchema.nullish(),
    expiresAt: timestampSchema.nullish(),
  })
  .refine(({percentOff, amountOffCents}) => Boolean(percentOff) !== Boolean(amountOffCents), {
    path: ['percentOff'],
    error: 'Give either a percentage or an amount off.',
  });
export type PromoCodeInput = z.infer<typeof promoCodeInputSchema>;

export const promoCodeUpdateSchema = promoCodeInputSchema.safeExtend({version: baseVersionSchema});
export type PromoCodeUpdate = z.infer<typeof promoCodeUpdateSchema>;

export const promoCodeRoutes = {
  createPromoCode: defineRoute({
    method: 'post',
    path: '/events/:id/promo-codes',
    summary: 'Add a promo code',
    access: requireOrganizer('event'),
    body: promoCodeInputSchema,
    response: promoCodeSchema,
    idempotent: true,
  }),
  listPromoCodes: defineRoute({
    method: 'get',
    path: '/events/:id/promo-codes',
    summary: 'List an event’s promo codes',
    access: requireOrganizer('event'),
    response: createListSchema(promoCodeSchema),
  }),
  updatePromoCode: defineRoute({
    method: 'put',
    path: '/promo-codes/:id',
    summary: 'Replace a promo code’s terms; existing orders keep their discount',
    access: requireOrganizer('promoCode'),
    body: promoCodeUpdateSchema,
    response: promoCodeSchema,
  }),
  archivePromoCode: defineRoute({
    method: 'delete',
    path: '/promo-codes/:id',
    summary: 'Stop accepting a promo code',
    access: requireOrganizer('promoCode'),
  }),
};
