import type {AuctionItem} from '../../../domain/api/auctions';
import type {OfflinePaymentInput} from '../../../domain/api/fundraising';
import type {PaymentIntent} from '../../../domain/api/payments';
import type {AppContext, Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getEventSummary} from '../events/queries';
import {assertEventPublished, startContributionPayment} from '../fundraising/purchases';
import {recordOfflinePayment, resolveOfflinePayer} from '../payments/offlinePayments';
import {buildPurchase, lockPurchase} from '../payments/purchases';
import type {PaymentHandler, Purchase} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';
import {getBid, insertOfflineBid} from './bidQueries';
import {BidNotWinningError, BidTooLowError} from './errors';
import {lockItem, updateItem} from './itemQueries';

/** Locks the bid's item, and throws unless the bid has won it and is unpaid. */
async function loadPayableBid(
  {db}: Transaction,
  bidId: string,
): Promise<{item: AuctionItem; purchase: Purchase}> {
  const bid = await getBid(db, bidId);
  const item = await lockItem(db, bid.itemId);
  const event = await getEventSummary(db, item.eventId);
  assertEventPublished(event);
  if (item.status !== 'awaiting_payment' || item.highBidId !== bidId) {
    throw new BidNotWinningError();
  }
  const winner = {id: bid.userId, name: bid.bidderName ?? '', email: bid.bidderEmail};
  const purchase = buildPurchase(event, winner, {
    purpose: 'auction',
    purchaseId: bidId,
    description: `Auction item: ${item.title}`,
    amountCents: bid.amountCents,
    goodsValueCents: item.valueCents,
  });
  return {item, purchase};
}

async function markBidPaid(transaction: Transaction, bidId: string): Promise<Purchase> {
  const {item, purchase} = await loadPayableBid(transaction, bidId);
  await updateItem(transaction.db, item.id, {status: 'paid'});
  return purchase;
}

export function createBidPaymentIntent(context: AppContext, bidId: string): Promise<PaymentIntent> {
  return startContributionPayment(
    context,
    bidId,
    async transaction => (await loadPayableBid(transaction, bidId)).purchase,
  );
}

export async function recordBidPayment(
  context: AppContext,
  bidId: string,
  method: OfflinePaymentInput['method'],
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  await createEntityOnce(context, idempotencyKey, async transaction => {
    await lockPurchase(transaction, bidId);
    await recordOfflinePayment(transaction, await markBidPaid(transaction, bidId), method);
  });
}

/** Sells an item that has no winner to someone who bid outside the app. The amount must beat any bid in force. */
export async function recordOfflineSale(
  context: AppContext,
  itemId: string,
  input: OfflinePaymentInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  await createEntityOnce(context, idempotencyKey, async (transaction, bidId) => {
    const {db, clock} = transaction;
    const {amountCents, payerName, method} = input;
    const item = await lockItem(db, itemId);
    if (item.status !== 'open' && item.status !== 'unsold') {
      throw new ConflictError('item_unavailable', 'This item is no longer for sale.');
    }
    if (item.highBidId && amountCents < item.minimumBidCents) {
      throw new BidTooLowError(item);
    }
    const buyer = await resolveOfflinePayer(transaction, input);
    await insertOfflineBid(db, {
      id: bidId,
      itemId,
      userId: buyer.id,
      amountCents,
      createdAt: clock.getCurrentTime(),
    });
    await updateItem(db, itemId, {status: 'awaiting_payment'});
    await recordOfflinePayment(transaction, {...(await markBidPaid(transaction, bidId)), payerName}, method);
  });
}

export const auctionPaymentHandler: PaymentHandler<Transaction> = {
  async fulfillPurchase(transaction, payment) {
    await markBidPaid(transaction, payment.purchaseId);
  },
  async revokePurchase({db}, payment) {
    await updateItem(db, (await getBid(db, payment.purchaseId)).itemId, {status: 'refunded'});
  },
  getLinkPath: getReceiptLinkPath,
};
