import type {PayoutSummary} from '../../../domain/api/payouts';
import type {AppContext} from '../../context';
import {sql} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {insertAuditEntry} from '../orders/queries';
import {getOrganization} from '../organizations/queries';
import {listOrganizerIds} from '../organizations/teamQueries';
import {lockPurchase} from '../payments/purchases';
import {updatePayoutStatus} from '../payments/queries';
import {reconcilePayment} from '../payments/reconciliation';
import {submitRefundJob} from '../payments/refunds';
import {
  findFailedRefundPaymentId,
  listBalances,
  listFailedRefunds,
  reopenFailedRefund,
  scheduleNextPoll,
} from './queries';

export const pollPayoutAccountJob = defineJob('poll_payout_account');

export async function getPayoutSummary(
  {db, paymentProcessor}: AppContext,
  orgId: string,
): Promise<PayoutSummary> {
  return {
    status: paymentProcessor ? (await getOrganization(db, orgId)).payoutStatus : 'unavailable',
    balances: await listBalances(db, orgId),
    failedRefunds: await listFailedRefunds(db, orgId),
  };
}

/** The processor sends no callback when onboarding completes, so a pending account is polled. */
export async function pollPayoutAccount(context: AppContext, orgId: string): Promise<void> {
  await scheduleNextPoll(context.db, orgId, context.clock.getCurrentTime());
  const {name, payoutAccountId, payoutStatus} = await getOrganization(context.db, orgId);
  if (
    payoutStatus !== 'pending' ||
    !(await context.paymentProcessor?.isAccountActive(payoutAccountId ?? ''))
  ) {
    return;
  }
  await runInTransaction(context, async transaction => {
    await updatePayoutStatus(transaction.db, orgId, 'active');
    await sendNotification(transaction, {
      userIds: await listOrganizerIds(transaction.db, orgId),
      eventId: null,
      kind: 'team',
      title: 'Payouts are active',
      body: `${name} can now take card payments.`,
      linkPath: `orgs/${orgId}/payouts`,
      deduplicationKey: `payout-account ${orgId}`,
    });
  });
}

export async function retryRefund(context: AppContext, refundId: string, actorId: string): Promise<void> {
  const paymentId = await findFailedRefundPaymentId(context.db, refundId);
  if (!paymentId) {
    return;
  }
  // A refund made at the processor in the meantime settles the failed one, and must not be paid twice.
  const {purpose, purchaseId} = await reconcilePayment(context, paymentId);
  await runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockPurchase(transaction, purchaseId);
    if (await reopenFailedRefund(db, refundId, actorId, clock.getCurrentTime())) {
      await enqueueRowJobs(db, submitRefundJob, sql`SELECT ${refundId}::uuid AS id`);
      if (purpose === 'order') {
        await insertAuditEntry(db, purchaseId, 'refund_retried', {actorId}, clock.getCurrentTime());
      }
    }
  });
}
