import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {offlinePaymentInputSchema, positiveAmountSchema} from './fundraising';
import {CHECKOUT_RATE_LIMIT} from './payments';
import {createTextSchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

export const donationFieldsSchema = z.object({
  amountCents: positiveAmountSchema,
  /** Only organizers read it. */
  note: createTextSchema(500).nullish(),
  /** Withholds the donor's name from other attendees, not from organizers. */
  isAnonymous: z.boolean().optional(),
});
export type DonationFields = z.infer<typeof donationFieldsSchema>;

export const offlineDonationInputSchema = donationFieldsSchema.extend(offlinePaymentInputSchema.shape);
export type OfflineDonationInput = z.infer<typeof offlineDonationInputSchema>;

const donationSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  userId: idSchema.nullable(),
  amountCents: z.int(),
  note: z.string(),
  isAnonymous: z.boolean(),
  paymentIntentId: idSchema,
  createdAt: timestampSchema,
});
export type Donation = z.infer<typeof donationSchema>;

export const donationRoutes = {
  createDonation: defineRoute({
    method: 'post',
    path: '/donations',
    summary: 'Start a donation by card; it counts once its payment succeeds',
    access: AUTHENTICATED_ACCESS,
    body: donationFieldsSchema.extend({eventId: idSchema}),
    response: donationSchema,
    idempotent: true,
    rateLimit: CHECKOUT_RATE_LIMIT,
  }),
  recordOfflineDonation: defineRoute({
    method: 'post',
    path: '/events/:id/offline-donations',
    summary: 'Record a donation received in cash or by check',
    access: requireOrganizer('event'),
    body: offlineDonationInputSchema,
    response: donationSchema,
    idempotent: true,
  }),
};
