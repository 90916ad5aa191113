import type {AuctionItem} from '../../../domain/api/auctions';
import {isBiddingOpen} from '../../../domain/fundraising';
import {formatMoney} from '../../../domain/money';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {claimOutbidNotices, listSmsSubscriberIds} from './bidQueries';
import {getItem} from './itemQueries';

export const sendOutbidNoticesJob = defineJob('send_outbid_notices');

/** Sends to the inbox and by email, and by SMS to the bidders who chose that. */
export async function notifyBidders(
  transaction: Transaction,
  {id, eventId}: AuctionItem,
  bidderIds: readonly (string | null)[],
  content: {title: string; body: string},
): Promise<void> {
  const subscriberIds = new Set<string | null>(
    await listSmsSubscriberIds(transaction.db, eventId, bidderIds),
  );
  for (const includeSms of [true, false]) {
    const userIds = bidderIds.filter(bidderId => subscriberIds.has(bidderId) === includeSms);
    if (userIds.length > 0) {
      await sendNotification(transaction, {
        ...content,
        userIds,
        eventId,
        kind: 'fundraising',
        linkPath: `events/${eventId}/auction/${id}`,
        includeEmail: true,
        includeSms,
      });
    }
  }
}

/** Sends one notice to each bidder who lost the lead since the last run and has not regained it. */
export function sendOutbidNotices(context: AppContext, itemId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const bidderIds = await claimOutbidNotices(transaction.db, itemId);
    const item = await getItem(transaction.db, itemId);
    const nextStep = isBiddingOpen(item, context.clock.getCurrentTime().getTime())
      ? `Bid ${formatMoney(item.minimumBidCents, item.currency)} or more to take the lead again.`
      : 'Bidding has closed.';
    await notifyBidders(
      transaction,
      item,
      bidderIds.filter(bidderId => bidderId !== item.highBidderId),
      {
        title: `You were outbid on ${item.title}`,
        body: `The high bid is now ${formatMoney(item.highBidCents, item.currency)}. ${nextStep}`,
      },
    );
  });
}
