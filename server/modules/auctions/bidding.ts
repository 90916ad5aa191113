import {randomUUID} from 'node:crypto';
import {bidSchema, type Bid, type BidInput} from '../../../domain/api/auctions';
import {isBiddingOpen} from '../../../domain/fundraising';
import {formatMoney} from '../../../domain/money';
import type {AppContext} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, HttpError} from '../../http/errors';
import {findIdempotentEntityId, type IdempotencyKey} from '../../http/idempotency';
import {defineJob} from '../../jobs/job';
import {getVisibleEvent} from '../events/service';
import {assertEventPublished} from '../fundraising/purchases';
import {lockPurchase} from '../payments/purchases';
import {expireUndecidedPayment} from '../payments/queries';
import {getBid, insertBidIfAcceptable, refreshHighBid, updateRevokedBids} from './bidQueries';
import {awardItem} from './closing';
import {BidNotWinningError, BidTooLowError, ItemPaidError} from './errors';
import {getItem, lockItem} from './itemQueries';
import {notifyBidders} from './notices';

export const replaceOrphanedHighBidJob = defineJob('replace_orphaned_high_bid');

async function throwBidRefusal(context: AppContext, userId: string, itemId: string): Promise<never> {
  const item = await getItem(context.db, itemId);
  assertEventPublished(await getVisibleEvent(context, item.eventId, userId));
  throw isBiddingOpen(item, context.clock.getCurrentTime().getTime())
    ? new BidTooLowError(item)
    : new ConflictError('bidding_closed', 'Bidding has closed on this item.');
}

export async function createBid(
  context: AppContext,
  userId: string,
  input: BidInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<Bid> {
  const {db, clock} = context;
  try {
    const bid = await mapConstraintErrors(
      insertBidIfAcceptable(
        db,
        {...input, id: randomUUID(), userId, createdAt: clock.getCurrentTime()},
        idempotencyKey,
      ),
      {idempotency_keys_pkey: () => new ConflictError('duplicate_bid', 'This bid was already sent.')},
    );
    return bid ?? (await throwBidRefusal(context, userId, input.itemId));
  } catch (error) {
    // The repeat of an accepted bid is always refused, so only a refusal needs to look up its key.
    const bidId =
      error instanceof HttpError && idempotencyKey && (await findIdempotentEntityId(db, idempotencyKey));
    if (!bidId) {
      throw error;
    }
    return bidSchema.parse(await getBid(db, bidId));
  }
}

/** Takes a bid out of the auction and passes the lead, or the win, to the next bid. A repeat does nothing. */
export function revokeBid(
  context: AppContext,
  bidId: string,
  status: 'void' | 'forfeited',
  actorId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockPurchase(transaction, bidId);
    const bid = await getBid(db, bidId);
    if (bid.status !== 'active') {
      return;
    }
    const item = await lockItem(db, bid.itemId);
    const isWinningBid = item.highBidId === bidId && item.status !== 'open' && item.status !== 'cancelled';
    if (isWinningBid && item.status === 'paid') {
      throw new ItemPaidError();
    }
    if (status === 'forfeited' && !isWinningBid) {
      throw new BidNotWinningError();
    }
    await updateRevokedBids(db, bid, status, actorId);
    await expireUndecidedPayment(db, bidId, clock.getCurrentTime());
    const amountText = formatMoney(bid.amountCents, item.currency);
    await notifyBidders(transaction, item, [bid.userId], {
      title: `Your bid on ${item.title} was removed`,
      body:
        status === 'void'
          ? `The organizer voided your bid of ${amountText}.`
          : `The organizer released this item, so you no longer owe ${amountText}.`,
    });
    if (isWinningBid) {
      await awardItem(transaction, item.id);
    } else if (item.status === 'open') {
      await refreshHighBid(db, item.id);
    }
  });
}

/** A deleted account's bid cannot win, so it must not set an open item's minimum bid either. */
export function replaceOrphanedHighBid(context: AppContext, itemId: string): Promise<void> {
  return runInTransaction(context, async ({db}) => {
    if ((await lockItem(db, itemId)).status === 'open') {
      await refreshHighBid(db, itemId);
    }
  });
}
