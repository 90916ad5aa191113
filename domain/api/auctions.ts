import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireOrganizer, requireRole} from './access';
import {offlinePaymentInputSchema, positiveAmountSchema} from './fundraising';
import {CHECKOUT_RATE_LIMIT, paymentIntentSchema} from './payments';
import {
  amountSchema,
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import {defineRoute} from './route';

export const auctionItemInputSchema = z.object({
  title: createRequiredTextSchema(120, 'Enter a title.'),
  description: createTextSchema(1000).optional(),
  photoFileId: idSchema.nullish(),
  /** Fair market value, which bidders see and the winner's receipt states. */
  valueCents: amountSchema.nullish(),
  startCents: positiveAmountSchema,
  incrementCents: positiveAmountSchema,
  closesAt: timestampSchema,
});
export type AuctionItemInput = z.infer<typeof auctionItemInputSchema>;

const auctionItemSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Increases in the order of creation. */
  position: z.int(),
  title: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  currency: currencySchema,
  valueCents: z.int().nullable(),
  startCents: z.int(),
  incrementCents: z.int(),
  closesAt: timestampSchema,
  status: z.enum(['open', 'unsold', 'awaiting_payment', 'paid', 'refunded', 'cancelled']),
  bidCount: z.int(),
  minimumBidCents: z.int(),
  highBidId: idSchema.nullable(),
  /** 0 before the first bid. */
  highBidCents: z.int(),
  /** These three are null unless the caller is the high bidder or an organizer. */
  highBidderId: idSchema.nullable(),
  highBidderName: z.string().nullable(),
  paymentId: idSchema.nullable(),
  /** The caller's highest bid in force. */
  viewerBidCents: z.int().nullable(),
});
export type AuctionItem = z.infer<typeof auctionItemSchema>;

const bidInputSchema = z.object({itemId: idSchema, amountCents: positiveAmountSchema});
export type BidInput = z.infer<typeof bidInputSchema>;

export const bidSchema = bidInputSchema.extend({
  id: idSchema,
  userId: idSchema.nullable(),
  /** `forfeited`: its bidder won and the item was then offered to the next bidder. */
  status: z.enum(['active', 'void', 'forfeited']),
  createdAt: timestampSchema,
});
export type Bid = z.infer<typeof bidSchema>;

const bidDetailSchema = bidSchema.extend({
  bidderName: z.string().nullable(),
  bidderEmail: z.string().nullable(),
});
export type BidDetail = z.infer<typeof bidDetailSchema>;

const bidAlertsSchema = z.object({includeSms: z.boolean()});

export const auctionRoutes = {
  listAuctionItems: defineRoute({
    method: 'get',
    path: '/events/:id/auction-items',
    summary: 'List an event’s auction items with their high bids',
    access: AUTHENTICATED_ACCESS,
    response: createListSchema(auctionItemSchema),
  }),
  createAuctionItem: defineRoute({
    method: 'post',
    path: '/events/:id/auction-items',
    summary: 'Add an auction item',
    access: requireOrganizer('event'),
    body: auctionItemInputSchema,
    response: auctionItemSchema,
    idempotent: true,
  }),
  updateAuctionItem: defineRoute({
    method: 'patch',
    path: '/auction-items/:id',
    summary: 'Edit an open item, or reopen an unsold one with a new `closesAt`',
    access: requireOrganizer('auctionItem'),
    body: auctionItemInputSchema.partial(),
    response: auctionItemSchema,
  }),
  withdrawAuctionItem: defineRoute({
    method: 'delete',
    path: '/auction-items/:id',
    summary: 'Delete an item without bids, or cancel one that has bids',
    access: requireOrganizer('auctionItem'),
  }),
  closeAuctionItem: defineRoute({
    method: 'post',
    path: '/auction-items/:id/close',
    summary: 'Close an item’s bidding now',
    access: requireOrganizer('auctionItem'),
    response: auctionItemSchema,
  }),
  listBids: defineRoute({
    method: 'get',
    path: '/auction-items/:id/bids',
    summary: 'List an item’s 200 highest bids with their bidders',
    access: requireOrganizer('auctionItem'),
    response: createListSchema(bidDetailSchema),
  }),
  createBid: defineRoute({
    method: 'post',
    path: '/bids',
    summary: 'Bid on an item; a bid below the minimum gets 409',
    access: AUTHENTICATED_ACCESS,
    body: bidInputSchema,
    response: bidSchema,
    idempotent: true,
  }),
  voidBid: defineRoute({
    method: 'post',
    path: '/bids/:id/void',
    summary: 'Void a bid that has not been paid',
    access: requireOrganizer('bid'),
    response: bidDetailSchema,
  }),
  forfeitBid: defineRoute({
    method: 'post',
    path: '/bids/:id/forfeit',
    summary: 'Offer the item of an unpaid winning bid to the next bidder',
    access: requireOrganizer('bid'),
    response: bidDetailSchema,
  }),
  createBidPaymentIntent: defineRoute({
    method: 'post',
    path: '/bids/:id/payment-intent',
    summary: 'Start a card payment for the caller’s winning bid, or return the one under way',
    access: requireRole([], 'bid', {allowsResourceOwner: true}),
    response: paymentIntentSchema,
    rateLimit: CHECKOUT_RATE_LIMIT,
  }),
  recordBidPayment: defineRoute({
    method: 'post',
    path: '/bids/:id/offline-payment',
    summary: 'Record that a winning bid was paid in cash or by check',
    access: requireOrganizer('bid'),
    body: offlinePaymentInputSchema.pick({method: true}),
    response: bidDetailSchema,
    idempotent: true,
  }),
  recordOfflineSale: defineRoute({
    method: 'post',
    path: '/auction-items/:id/offline-sale',
    summary: 'Record the sale of an item without a winner, in cash or by check, to anyone',
    access: requireOrganizer('auctionItem'),
    body: offlinePaymentInputSchema,
    response: auctionItemSchema,
    idempotent: true,
  }),
  getBidAlerts: defineRoute({
    method: 'get',
    path: '/events/:id/bid-alerts',
    summary: 'Get whether the caller’s outbid and winner notices also go by SMS',
    access: AUTHENTICATED_ACCESS,
    response: bidAlertsSchema,
  }),
  saveBidAlerts: defineRoute({
    method: 'put',
    path: '/events/:id/bid-alerts',
    summary: 'Choose whether the caller’s outbid and winner notices also go by SMS',
    access: AUTHENTICATED_ACCESS,
    body: bidAlertsSchema,
    response: bidAlertsSchema,
  }),
};
