import {z} from 'zod';
import {MAX_TICKETS_PER_ORDER} from '../limits';
import {ORDER_STATUSES} from '../orderTransitions';
import {AUTHENTICATED_ACCESS, requireOrganizer, requireRole} from './access';
import {answersSchema} from './customFields';
import {reasonInputSchema} from './editing';
import {eventSummarySchema} from './events';
import {
  CHECKOUT_RATE_LIMIT,
  paymentIntentSchema,
  paymentMethodSchema,
  paymentStatusSchema,
  refundStatusSchema,
} from './payments';
import {createListSchema, createTextSchema, currencySchema, idSchema, timestampSchema} from './primitives';
import {promoCodeSchema, promoCodeTextSchema} from './promoCodes';
import {defineRoute} from './route';

const QUANTITY_MESSAGE = `Choose 1 to ${MAX_TICKETS_PER_ORDER} tickets.`;

const quoteInputSchema = z.object({
  eventId: idSchema,
  tierId: idSchema,
  qty: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_TICKETS_PER_ORDER, QUANTITY_MESSAGE),
  promoCode: promoCodeTextSchema.nullish(),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

export const orderInputSchema = quoteInputSchema.extend({
  answers: answersSchema.optional(),
  /** By ticket index. A missing or empty name defaults to the buyer's. */
  holderNames: z.array(createTextSchema(100)).max(MAX_TICKETS_PER_ORDER).optional(),
  /** By ticket index: answers to the fields that are asked for each ticket. */
  ticketAnswers: z.array(answersSchema).max(MAX_TICKETS_PER_ORDER).optional(),
  /** The total that the buyer saw; the order gets 409 when the server computes another. */
  expectedTotalCents: z.int().optional(),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

const quoteSchema = z.object({
  subtotalCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  currency: currencySchema,
  promo: promoCodeSchema.pick({code: true, percentOff: true, amountOffCents: true}).nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const orderSchema = z.object({
  id: idSchema,
  /** Short identifier that people quote. */
  reference: z.string(),
  eventId: idSchema,
  event: eventSummarySchema,
  userId: idSchema.nullable(),
  buyerName: z.string(),
  buyerEmail: z.string().nullable(),
  tierId: idSchema,
  tierName: z.string(),
  qty: z.int(),
  unitPriceCents: z.int(),
  promoId: idSchema.nullable(),
  promoCode: z.string().nullable(),
  discountCents: z.int(),
  totalCents: z.int(),
  currency: currencySchema,
  status: z.enum(ORDER_STATUSES),
  cancellationReason: z.enum(['expired', 'buyer', 'organizer', 'event_cancelled']).nullable(),
  /** The organizer's reason for an approval, rejection, cancellation or refund. */
  statusNote: z.string().nullable(),
  answers: answersSchema,
  holderNames: z.array(z.string()),
  ticketAnswers: z.array(answersSchema),
  /** When an unpaid order's reservation ends. */
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  /** The payment that paid the order, else the latest attempt. */
  paymentIntentId: idSchema.nullable(),
  paymentStatus: paymentStatusSchema.nullable(),
  paymentMethod: paymentMethodSchema.nullable(),
  paidAt: timestampSchema.nullable(),
  refunds: z.array(
    z.object({id: idSchema, amountCents: z.int(), status: refundStatusSchema, createdAt: timestampSchema}),
  ),
});
export type Order = z.infer<typeof orderSchema>;

const BUYER_OR_ORGANIZER_ACCESS = requireOrganizer('order', {allowsResourceOwner: true});

export const orderRoutes = {
  quoteOrder: defineRoute({
    method: 'post',
    path: '/orders/quote',
    summary: 'Compute an order’s total without reserving anything',
    access: AUTHENTICATED_ACCESS,
    body: quoteInputSchema,
    response: quoteSchema,
  }),
  createOrder: defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Register for an event, reserving the seats and the promo use',
    access: AUTHENTICATED_ACCESS,
    body: orderInputSchema,
    response: orderSchema,
    idempotent: true,
  }),
  listOrders: defineRoute({
    method: 'get',
    path: '/orders',
    summary: 'List the caller’s orders, newest first',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(orderSchema),
  }),
  getOrder: defineRoute({
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order',
    access: BUYER_OR_ORGANIZER_ACCESS,
    response: orderSchema,
  }),
  approveOrder: defineRoute({
    method: 'post',
    path: '/orders/:id/approve',
    summary: 'Approve a pending order',
    access: requireOrganizer('order'),
    body: reasonInputSchema,
    response: orderSchema,
  }),
  rejectOrder: defineRoute({
    method: 'post',
    path: '/orders/:id/reject',
    summary: 'Reject a pending order',
    access: requireOrganizer('order'),
    body: reasonInputSchema,
    response: orderSchema,
  }),
  cancelOrder: defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order; only an organizer can cancel a paid one, which refunds it',
    access: BUYER_OR_ORGANIZER_ACCESS,
    body: reasonInputSchema,
    response: orderSchema,
  }),
  refundOrder: defineRoute({
    method: 'post',
    path: '/orders/:id/refund',
    summary: 'Refund and void all of a paid order’s tickets, or those in `ticketIds`',
    access: requireOrganizer('order'),
    body: reasonInputSchema.extend({
      ticketIds: z.array(idSchema).min(1).max(MAX_TICKETS_PER_ORDER).optional(),
    }),
    response: orderSchema,
    idempotent: true,
  }),
  createPaymentIntent: defineRoute({
    method: 'post',
    path: '/payments/intents',
    summary: 'Start a card payment for an order, or return the one that is under way',
    access: requireRole([], 'order', {idField: 'orderId', allowsResourceOwner: true}),
    body: z.object({orderId: idSchema}),
    response: paymentIntentSchema,
    idempotent: true,
    rateLimit: CHECKOUT_RATE_LIMIT,
  }),
};
