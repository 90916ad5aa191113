import type {AuctionItem} from '../../../domain/api/auctions';
import {isBiddingOpen} from '../../../domain/fundraising';
import {formatMoney} from '../../../domain/money';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {getEventSummary} from '../events/queries';
import {expireUndecidedPayment} from '../payments/queries';
import {listActiveBidderIds, refreshHighBid} from './bidQueries';
import {getItem, lockItem, updateItem} from './itemQueries';
import {notifyBidders} from './notices';

export const closeItemJob = defineJob('close_auction_item');

/** Awards the item to its highest bid and requests the payment, or marks it unsold. The caller holds the item's lock. */
export async function awardItem(transaction: Transaction, itemId: string): Promise<void> {
  await refreshHighBid(transaction.db, itemId);
  const item = await getItem(transaction.db, itemId);
  await updateItem(transaction.db, itemId, {status: item.highBidId ? 'awaiting_payment' : 'unsold'});
  if (item.highBidId) {
    await notifyBidders(transaction, item, [item.highBidderId], {
      title: `You won ${item.title}`,
      body: `Congratulations! Your bid of ${formatMoney(item.highBidCents, item.currency)} is the winning bid. Pay in the app to claim your item.`,
    });
  }
}

/** The caller holds the item's lock. */
export async function cancelItem(transaction: Transaction, item: AuctionItem, reason: string): Promise<void> {
  const {db, clock} = transaction;
  await updateItem(db, item.id, {status: 'cancelled'});
  if (item.highBidId) {
    await expireUndecidedPayment(db, item.highBidId, clock.getCurrentTime());
    await notifyBidders(
      transaction,
      item,
      item.status === 'open' ? await listActiveBidderIds(db, item.id) : [item.highBidderId],
      {
        title: `${item.title} is no longer in the auction`,
        body: `${reason} Your bid no longer stands, and you owe nothing.`,
      },
    );
  }
}

export function closeDueItem(context: AppContext, itemId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const item = await lockItem(transaction.db, itemId);
    const event = await getEventSummary(transaction.db, item.eventId);
    if (event.status === 'cancelled' && (item.status === 'open' || item.status === 'awaiting_payment')) {
      await cancelItem(transaction, item, `${event.title} was cancelled.`);
    } else if (item.status === 'open' && !isBiddingOpen(item, context.clock.getCurrentTime().getTime())) {
      await awardItem(transaction, itemId);
    }
  });
}

export function closeItemNow(context: AppContext, itemId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const item = await lockItem(transaction.db, itemId);
    const now = context.clock.getCurrentTime();
    if (isBiddingOpen(item, now.getTime())) {
      await updateItem(transaction.db, itemId, {closesAt: now.toISOString()});
    }
    await closeDueItem(transaction, itemId);
  });
}
