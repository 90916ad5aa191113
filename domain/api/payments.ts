import {z} from 'zod';
import {PUBLIC_ACCESS, requireCredential, requireRole} from './access';
import {currencySchema, idSchema} from './primitives';
import {defineRoute} from './route';

export const paymentPurposeSchema = z.enum(['order', 'donation', 'auction', 'raffle', 'sponsorship']);
export type PaymentPurpose = z.infer<typeof paymentPurposeSchema>;

/** `open` awaits a card, `processing` awaits the processor's decision, and `failed` is a decline. */
export const paymentStatusSchema = z.enum(['open', 'processing', 'succeeded', 'failed', 'cancelled']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentMethodSchema = z.enum(['card', 'cash', 'check']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const offlinePaymentMethodSchema = paymentMethodSchema.exclude(['card'], 'Choose cash or check.');

export const OFFLINE_PAYMENT_METHOD_LABELS = {cash: 'Cash', check: 'Check'};
export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  ...OFFLINE_PAYMENT_METHOD_LABELS,
};

export const refundStatusSchema = z.enum(['pending', 'succeeded', 'failed']);
export type RefundStatus = z.infer<typeof refundStatusSchema>;

export const paymentIntentSchema = z.object({
  id: idSchema,
  amountCents: z.int(),
  currency: currencySchema,
  status: paymentStatusSchema,
  checkoutUrl: z.string().nullable(),
});
export type PaymentIntent = z.infer<typeof paymentIntentSchema>;

/** For a route that starts a card payment. */
export const CHECKOUT_RATE_LIMIT = {requestCount: 60, windowSeconds: 15 * 60};

const PAYER_ACCESS = requireRole([], 'payment', {allowsResourceOwner: true});

export const paymentRoutes = {
  getPaymentIntent: defineRoute({
    method: 'get',
    path: '/payments/intents/:id',
    summary: 'Get one of the caller’s payments',
    access: PAYER_ACCESS,
    response: paymentIntentSchema,
  }),
  reconcilePaymentIntent: defineRoute({
    method: 'post',
    path: '/payments/intents/:id/reconcile',
    summary: 'Have the server ask the processor for a payment’s state',
    access: PAYER_ACCESS,
    response: paymentIntentSchema,
    rateLimit: {requestCount: 60, windowSeconds: 60},
  }),
  receivePaymentCallback: defineRoute({
    method: 'post',
    path: '/payments/callbacks/:orgId',
    summary: 'Receive the processor’s notice that a payment, refund or dispute changed',
    access: requireCredential('The processor’s HMAC signature of the body'),
    bodyEncoding: 'raw',
  }),
  getPaymentReturnPage: defineRoute({
    method: 'get',
    path: '/payments/return',
    summary: 'Show the page that leads from the card form back to the app',
    access: PUBLIC_ACCESS,
    responseType: 'text/html',
  }),
};
