import {z} from 'zod';
import {MAX_SEARCH_LENGTH} from '../limits';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {eventSummarySchema} from './events';
import {offlinePaymentMethodSchema, paymentMethodSchema, paymentPurposeSchema} from './payments';
import {
  amountSchema,
  createListSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  personNameSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const positiveAmountSchema = amountSchema.min(1, 'Enter an amount above zero.');

/** Cash or a check from someone who need not have an account. */
export const offlinePaymentInputSchema = z.object({
  payerName: personNameSchema,
  payerEmail: emailSchema.nullish(),
  amountCents: positiveAmountSchema,
  method: offlinePaymentMethodSchema,
});
export type OfflinePaymentInput = z.infer<typeof offlinePaymentInputSchema>;

const contributionPurposeSchema = paymentPurposeSchema.extract(['donation', 'auction', 'raffle']);
export type ContributionPurpose = z.infer<typeof contributionPurposeSchema>;

export const fundraisingSettingsSchema = z.object({
  acceptsDonations: z.boolean(),
  /** What the money is for. */
  cause: createTextSchema(120),
  goalCents: positiveAmountSchema.nullable(),
  suggestedAmountsCents: z.array(positiveAmountSchema).min(1).max(6),
  thankYouMessage: createTextSchema(500),
});
export type FundraisingSettings = z.infer<typeof fundraisingSettingsSchema>;

const fundraisingSchema = fundraisingSettingsSchema.extend({
  event: eventSummarySchema,
  acceptsCards: z.boolean(),
  /** False while the settings are the defaults. */
  isConfigured: z.boolean(),
  hasAuction: z.boolean(),
  hasRaffle: z.boolean(),
  /** Succeeded payments less refunds. */
  raisedCents: z.int(),
  raisedCentsByPurpose: z.record(contributionPurposeSchema, z.int()),
  donationCount: z.int(),
  /** The latest donations, without their amounts; `name` is null for an anonymous one. */
  recentDonors: z.array(z.object({name: z.string().nullable(), donatedAt: timestampSchema})),
});
export type Fundraising = z.infer<typeof fundraisingSchema>;

/** A fulfilled payment for a donation, an auction item or raffle tickets, as its organizers see it. */
const contributionSchema = z.object({
  paymentId: idSchema,
  purpose: contributionPurposeSchema,
  receiptNumber: z.int().nullable(),
  payerName: z.string(),
  payerEmail: z.string().nullable(),
  method: paymentMethodSchema,
  amountCents: z.int(),
  refundedCents: z.int(),
  hasFailedRefund: z.boolean(),
  /** A donation's note, or what was bought. */
  detail: z.string(),
  isAnonymous: z.boolean(),
  paidAt: timestampSchema,
});
export type Contribution = z.infer<typeof contributionSchema>;

const contributionFilterSchema = z.object({
  purpose: contributionPurposeSchema.optional(),
  /** Matches the payer's name and email address. */
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  cursor: idSchema.optional(),
});
export type ContributionFilter = z.infer<typeof contributionFilterSchema>;

export const fundraisingRoutes = {
  getFundraising: defineRoute({
    method: 'get',
    path: '/events/:id/fundraising',
    summary: 'Get an event’s fundraising settings and progress',
    access: AUTHENTICATED_ACCESS,
    response: fundraisingSchema,
  }),
  saveFundraisingSettings: defineRoute({
    method: 'put',
    path: '/events/:id/fundraising',
    summary: 'Set an event’s goal and donation form',
    access: requireOrganizer('event'),
    body: fundraisingSettingsSchema,
    response: fundraisingSchema,
  }),
  listContributions: defineRoute({
    method: 'get',
    path: '/events/:id/contributions',
    summary: 'List an event’s donation, auction and raffle payments, newest first',
    access: requireOrganizer('event'),
    query: contributionFilterSchema,
    response: createListSchema(contributionSchema),
  }),
  exportContributions: defineRoute({
    method: 'get',
    path: '/events/:id/contributions.csv',
    summary: 'Download an event’s donation, auction and raffle payments',
    access: requireOrganizer('event'),
    responseType: 'text/csv',
  }),
  refundContribution: defineRoute({
    method: 'post',
    path: '/contributions/:paymentId/refund',
    summary: 'Refund the balance of a donation, auction or raffle payment',
    access: requireOrganizer('contribution', {idField: 'paymentId'}),
    response: contributionSchema,
  }),
};
