import type {PayoutSummary} from '../../../domain/api/payouts';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {enqueueRowJobs} from '../../jobs/job';
import {insertAuditEntry} from '../orders/queries';
import {getOrganization} from '../organizations/queries';
import {lockPurchase} from '../payments/purchases';
import {reconcilePayment} from '../payments/reconciliation';
import {submitRefundJob} from '../payments/refunds';
import {findFailedRefundPaymentId, listBalances, listFailedRefunds, reopenFailedRefund} from './queries';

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
      await enqueueRowJobs(db, submitRefundJob, [refundId]);
      if (purpose === 'order') {
        await insertAuditEntry(db, purchaseId, 'refund_retried', {actorId}, clock.getCurrentTime());
      }
    }
  });
}
