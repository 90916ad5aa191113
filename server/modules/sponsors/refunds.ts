import type {Sponsor} from '../../../domain/api/sponsors';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {requireFound} from '../../http/errors';
import {defineJob} from '../../jobs/job';
import {getEventSummary} from '../events/queries';
import {refundContribution} from '../fundraising/contributions';
import {sendNotification} from '../notifications/service';
import {findFulfilledPayment} from '../payments/queries';
import {getSponsor} from './queries';

export const refundCancelledSponsorJob = defineJob('refund_cancelled_sponsor');

export function refundSponsor(
  context: AppContext,
  sponsorId: string,
  requestedBy: string | null,
): Promise<Sponsor> {
  return runInTransaction(context, async transaction => {
    const payment = requireFound(await findFulfilledPayment(transaction.db, sponsorId));
    await refundContribution(transaction, payment, {
      requestedBy,
      title: 'Your sponsorship is being refunded',
    });
    return getSponsor(transaction.db, sponsorId);
  });
}

/** Notifies the reps of a cancelled event's sponsor, before the refund removes them. A repeat does nothing. */
export function refundCancelledSponsor(context: AppContext, sponsorId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {eventId, name, reps} = await getSponsor(transaction.db, sponsorId);
    const event = await getEventSummary(transaction.db, eventId);
    await sendNotification(transaction, {
      userIds: reps.map(({userId}) => userId),
      eventId,
      kind: 'event',
      title: `${event.title} is cancelled`,
      body: `${event.organizationName} cancelled this event. The sponsorship by ${name} is refunded in full.`,
      linkPath: `e/${eventId}`,
      deduplicationKey: `sponsor-cancellation ${sponsorId}`,
      includeEmail: true,
    });
    await refundSponsor(transaction, sponsorId, null);
  });
}
