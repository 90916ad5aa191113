import {sumBy} from '../../../domain/collections';
import type {ProcessorRefund} from '../../adapters/paymentProcessor';
import type {AppContext, Transaction} from '../../context';
import {type Database} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {getPaymentHandler, lockPurchase, requireProcessor} from './purchases';
import {getPayment} from './queries';
import {
  claimRefund,
  insertRefund,
  listRefunds,
  reduceRefund,
  settleRefund,
  type RefundRecord,
} from './refundQueries';
import type {PaymentRecord} from './types';

export const submitRefundJob = defineJob('submit_refund');

function sumAmounts(refunds: readonly RefundRecord[]): number {
  return sumBy(refunds, refund => refund.amountCents);
}

/** Pending and failed refunds are owed, so they count as refunded here. */
export async function getRefundableCents(db: Database, payment: PaymentRecord): Promise<number> {
  return Math.max(0, payment.amountCents - sumAmounts(await listRefunds(db, payment.id)));
}

/** Completes a sentence to the payer that starts with the refunded amount. */
export function describeRefundDelivery({method}: PaymentRecord): string {
  return method === 'card' ? 'is on its way back to your card' : 'is being returned to you by the organizer';
}

/** Records a refund of a succeeded payment; a job submits a card refund. The caller holds the purchase's lock. */
export async function requestRefund(
  {db, clock}: Transaction,
  payment: PaymentRecord,
  amountCents: number,
  requestedBy: string | null,
): Promise<void> {
  const refundableCents = await getRefundableCents(db, payment);
  if (amountCents > refundableCents) {
    throw new Error(
      `refund exceeds the balance: amountCents=${amountCents} refundableCents=${refundableCents} paymentId=${payment.id}`,
    );
  }
  if (amountCents === 0) {
    return;
  }
  const createdAt = clock.getCurrentTime();
  const refund = {paymentId: payment.id, amountCents, origin: 'turnout' as const, requestedBy, createdAt};
  if (payment.method === 'card') {
    const {id} = await insertRefund(db, {...refund, status: 'pending', nextAttemptAt: createdAt});
    await enqueueRowJobs(db, submitRefundJob, [id]);
  } else {
    await insertRefund(db, {...refund, status: 'succeeded'});
  }
}

/** Money that the payer got back at the processor is no longer owed, so failed refunds shrink to fit the payment. */
async function reduceFailedRefunds({db}: Transaction, payment: PaymentRecord): Promise<void> {
  const refunds = await listRefunds(db, payment.id);
  let excessCents = sumAmounts(refunds) - payment.amountCents;
  for (const refund of refunds) {
    if (refund.status === 'failed' && excessCents > 0) {
      await reduceRefund(db, refund, excessCents);
      excessCents -= refund.amountCents;
    }
  }
}

/** Makes one attempt. While the processor is unreachable or undecided, the row falls due again. */
export async function submitRefund(context: AppContext, refundId: string): Promise<void> {
  const refund = await claimRefund(context.db, refundId, context.clock.getCurrentTime());
  if (!refund) {
    return;
  }
  const {paymentId, processorReference, amountCents} = refund;
  const status = await requireProcessor(context).createRefund({
    paymentId,
    reference: processorReference,
    amountCents,
  });
  if (status !== 'pending') {
    await runInTransaction(context, async transaction => {
      const payment = await getPayment(transaction.db, paymentId);
      await lockPurchase(transaction, payment.purchaseId);
      await settleRefund(transaction.db, refund, status);
      await reduceFailedRefunds(transaction, payment);
    });
  }
}

async function recordExternalRefund(
  {db, clock}: Transaction,
  payment: PaymentRecord,
  {reference, amountCents, isDispute}: ProcessorRefund,
): Promise<void> {
  // An organizer who repeats a failed refund at the processor has settled that debt.
  const owedRefund = (await listRefunds(db, payment.id)).find(
    refund => refund.status === 'failed' && refund.amountCents === amountCents,
  );
  if (owedRefund) {
    await reduceRefund(db, owedRefund, amountCents);
  }
  await insertRefund(db, {
    paymentId: payment.id,
    amountCents,
    status: 'succeeded',
    origin: isDispute ? 'dispute' : 'processor',
    processorReference: reference,
    createdAt: clock.getCurrentTime(),
  });
}

/** Settles our refunds from the processor's list, and records refunds and lost disputes that started there. */
export async function recordProcessorRefunds(
  transaction: Transaction,
  payment: PaymentRecord,
  processorRefunds: readonly ProcessorRefund[],
): Promise<void> {
  if (processorRefunds.length === 0) {
    return;
  }
  const knownRefunds = await listRefunds(transaction.db, payment.id);
  for (const processorRefund of processorRefunds) {
    const knownRefund = knownRefunds.find(refund => refund.processorReference === processorRefund.reference);
    if (knownRefund && processorRefund.status !== 'pending') {
      await settleRefund(transaction.db, knownRefund, processorRefund.status);
    } else if (!knownRefund && processorRefund.status === 'succeeded') {
      await recordExternalRefund(transaction, payment, processorRefund);
    }
  }
  await reduceFailedRefunds(transaction, payment);
  const hadBalance = sumAmounts(knownRefunds) < payment.amountCents;
  if (payment.isFulfilled && hadBalance && (await getRefundableCents(transaction.db, payment)) === 0) {
    await getPaymentHandler(transaction, payment).revokePurchase(transaction, payment);
  }
}
