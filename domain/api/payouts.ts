import {z} from 'zod';
import {requireOrganizer} from './access';
import {organizationSchema} from './organizations';
import {currencySchema, idSchema} from './primitives';
import {defineRoute} from './route';

const payoutBalanceSchema = z.object({
  currency: currencySchema,
  /** False for cash and checks, which do not pass through the processor. */
  isCard: z.boolean(),
  collectedCents: z.int(),
  /** Includes pending refunds. A failed one has moved no money, and is listed in `failedRefunds`. */
  refundedCents: z.int(),
  netCents: z.int(),
});
export type PayoutBalance = z.infer<typeof payoutBalanceSchema>;

const failedRefundSchema = z.object({
  id: idSchema,
  amountCents: z.int(),
  currency: currencySchema,
  payerName: z.string(),
  description: z.string(),
});
export type FailedRefund = z.infer<typeof failedRefundSchema>;

const payoutSummarySchema = z.object({
  /** `unavailable` when the server has no payment processor. */
  status: z.enum([...organizationSchema.shape.payoutStatus.options, 'unavailable']),
  balances: z.array(payoutBalanceSchema),
  failedRefunds: z.array(failedRefundSchema),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;

export const payoutRoutes = {
  getPayoutSummary: defineRoute({
    method: 'get',
    path: '/orgs/:id/payouts',
    summary: 'Get the payout account’s status, the amounts collected and refunded, and the failed refunds',
    access: requireOrganizer('organization'),
    response: payoutSummarySchema,
  }),
  retryRefund: defineRoute({
    method: 'post',
    path: '/refunds/:id/retry',
    summary: 'Submit a failed refund to the processor again; any other refund is left as it is',
    access: requireOrganizer('refund'),
  }),
};
