import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {eventSummarySchema} from './events';
import {paymentMethodSchema, paymentPurposeSchema, paymentStatusSchema, refundStatusSchema} from './payments';
import {createListSchema, currencySchema, idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';

const receiptSchema = z.object({
  paymentId: idSchema,
  /** Consecutive within the organization; null until the payment succeeds. */
  number: z.int().nullable(),
  purpose: paymentPurposeSchema,
  purchaseId: idSchema,
  status: paymentStatusSchema,
  /** False for a succeeded payment whose purchase could not be completed, which is refunded in full. */
  isFulfilled: z.boolean(),
  method: paymentMethodSchema,
  event: eventSummarySchema,
  /** The name and the tax ID are those at the time of issue. */
  organizationName: z.string(),
  organizationTaxId: z.string().nullable(),
  organizationEmail: z.string().nullable(),
  payerName: z.string(),
  payerEmail: z.string().nullable(),
  description: z.string(),
  amountCents: z.int(),
  /** Fair value of what the payer keeps; null when the organizer gave none. */
  goodsValueCents: z.int().nullable(),
  currency: currencySchema,
  refunds: z.array(z.object({amountCents: z.int(), status: refundStatusSchema})),
  /** When the payment succeeded, else when it started. */
  date: timestampSchema,
  /** The organizer's own words to a donor. */
  thankYouMessage: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const PAYER_OR_ORGANIZER_ACCESS = requireOrganizer('payment', {allowsResourceOwner: true});

export const receiptRoutes = {
  listReceipts: defineRoute({
    method: 'get',
    path: '/receipts',
    summary: 'List the receipts of the caller’s succeeded payments, newest first',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(receiptSchema),
  }),
  getReceipt: defineRoute({
    method: 'get',
    path: '/payments/:id/receipt',
    summary: 'Get a payment’s state and, once it has succeeded, its receipt',
    access: PAYER_OR_ORGANIZER_ACCESS,
    response: receiptSchema,
  }),
  getReceiptPdf: defineRoute({
    method: 'get',
    path: '/payments/:id/receipt.pdf',
    summary: 'Download a succeeded payment’s receipt',
    access: PAYER_OR_ORGANIZER_ACCESS,
    responseType: 'application/pdf',
    rateLimit: {requestCount: 60, windowSeconds: 60},
  }),
};
