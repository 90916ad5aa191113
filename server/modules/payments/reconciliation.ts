import type {PaymentStatus} from '../../../domain/api/payments';
import {formatMoney} from '../../../domain/money';
import {DAY_MS, HOUR_MS, type Instant} from '../../../domain/time';
import {ProcessorUnavailableError, type ProcessorPayment} from '../../adapters/paymentProcessor';
import type {AppContext, Transaction} from '../../context';
import {runInSavepoint, runInTransaction} from '../../db/transaction';
import {HttpError} from '../../http/errors';
import {defineJob} from '../../jobs/job';
import {sendNotification} from '../notifications/service';
import {getPaymentHandler, lockPurchase, requireProcessor} from './purchases';
import {findFulfilledPayment, getPayment, updatePayment} from './queries';
import {recordProcessorRefunds, requestRefund} from './refunds';
import type {PaymentRecord} from './types';

const MIN_RECONCILIATION_INTERVAL_MS = 30_000;
/** Days since a payment succeeded. */
const REFUND_POLL_DAYS = [1, 2, 4, 8, 16, 32, 64, 128, 256];

export const reconcilePaymentJob = defineJob('reconcile_payment');
export const pollRefundsJob = defineJob('poll_payment_refunds');

function isUndecided(status: PaymentStatus): boolean {
  return status === 'open' || status === 'processing';
}

/** The interval grows with the payment's age, from 30 seconds to an hour. */
export function getNextReconciliationTime(createdAt: string | Date, now: Date): Date {
  const ageMs = now.getTime() - new Date(createdAt).getTime();
  return new Date(now.getTime() + Math.min(Math.max(ageMs / 4, MIN_RECONCILIATION_INTERVAL_MS), HOUR_MS));
}

/** Null after the last of `REFUND_POLL_DAYS`. */
function getNextRefundPollTime(succeededAt: Instant, now: Date): Date | null {
  const pollTimes = REFUND_POLL_DAYS.map(
    dayCount => new Date(new Date(succeededAt).getTime() + dayCount * DAY_MS),
  );
  return pollTimes.find(pollTime => pollTime > now) ?? null;
}

async function refundUnfulfilledPayment(transaction: Transaction, payment: PaymentRecord): Promise<void> {
  await requestRefund(transaction, payment, payment.amountCents, null);
  await sendNotification(transaction, {
    userIds: [payment.userId],
    eventId: payment.eventId,
    kind: 'refund',
    title: 'Your payment is being refunded',
    body: `We received ${formatMoney(payment.amountCents, payment.currency)} for “${payment.description}” but could no longer complete the purchase. The full amount is on its way back to your card.`,
    linkPath: getPaymentHandler(transaction, payment).getLinkPath(payment),
    includeEmail: true,
  });
}

/** Returns undefined, with nothing changed, when the purchase is already paid or its handler refuses. */
async function attemptFulfillment(
  transaction: Transaction,
  {id, purchaseId}: PaymentRecord,
): Promise<PaymentRecord | undefined> {
  if (await findFulfilledPayment(transaction.db, purchaseId)) {
    return undefined;
  }
  try {
    return await runInSavepoint(transaction, async () => {
      const payment = await updatePayment(transaction.db, id, {isFulfilled: true});
      await getPaymentHandler(transaction, payment).fulfillPurchase(transaction, payment);
      return payment;
    });
  } catch (error) {
    if (error instanceof HttpError) {
      return undefined;
    }
    throw error;
  }
}

async function recordSuccess(
  transaction: Transaction,
  requested: PaymentRecord,
  {amountCents, currency}: ProcessorPayment,
): Promise<PaymentRecord> {
  const {db, clock} = transaction;
  const now = clock.getCurrentTime();
  const payment = await updatePayment(db, requested.id, {
    status: 'succeeded',
    amountCents,
    currency,
    succeededAt: now,
    nextReconciliationAt: getNextRefundPollTime(now, now),
  });
  const isExpectedAmount = amountCents === requested.amountCents && currency === requested.currency;
  const fulfilledPayment = isExpectedAmount ? await attemptFulfillment(transaction, payment) : undefined;
  if (!fulfilledPayment) {
    await refundUnfulfilledPayment(transaction, payment);
  }
  return fulfilledPayment ?? payment;
}

/** Answers can arrive out of order, so success is final and a closed payment can only turn into a success. */
async function applyProcessorState(
  transaction: Transaction,
  {id, purchaseId}: PaymentRecord,
  state: ProcessorPayment,
): Promise<PaymentRecord> {
  await lockPurchase(transaction, purchaseId);
  const payment = await getPayment(transaction.db, id);
  if (state.status === 'succeeded') {
    const succeededPayment =
      payment.status === 'succeeded' ? payment : await recordSuccess(transaction, payment, state);
    await recordProcessorRefunds(transaction, succeededPayment, state.refunds);
    return succeededPayment;
  }
  if (!isUndecided(payment.status)) {
    return payment;
  }
  return updatePayment(transaction.db, id, {
    status: state.status,
    nextReconciliationAt: isUndecided(state.status)
      ? getNextReconciliationTime(payment.createdAt, transaction.clock.getCurrentTime())
      : null,
  });
}

/**
 * Cancels an expired payment only after the processor reported it undecided: a cancellation is final there,
 * and would hide a charge that the card network has approved but not yet reported.
 */
async function fetchProcessorState(context: AppContext, payment: PaymentRecord): Promise<ProcessorPayment> {
  const processor = requireProcessor(context);
  const isExpired = new Date(payment.expiresAt ?? 0) <= context.clock.getCurrentTime();
  let state = await processor.findPayment(payment.id);
  if (state && isExpired && isUndecided(state.status)) {
    await processor.cancelPayment(payment.id);
    state = await processor.findPayment(payment.id);
  }
  // The processor lacks a payment whose creation request was lost or is still in flight.
  return state ?? {...payment, status: isExpired ? 'cancelled' : 'open', refunds: []};
}

/** Asks the processor for the payment's state and applies it. This is the only way in which a card payment succeeds. */
export async function reconcilePayment(context: AppContext, paymentId: string): Promise<PaymentRecord> {
  const payment = await getPayment(context.db, paymentId);
  if (payment.method !== 'card') {
    return payment;
  }
  const state = await fetchProcessorState(context, payment);
  return runInTransaction(context, transaction => applyProcessorState(transaction, payment, state));
}

/**
 * Records the refunds and lost disputes of a succeeded payment whose callbacks were all lost. Every poll but the last
 * retries in an hour when the processor is unavailable.
 */
export async function pollRefunds(context: AppContext, paymentId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  const {succeededAt} = await getPayment(context.db, paymentId);
  const nextPollTime = getNextRefundPollTime(succeededAt ?? now, now);
  const nextReconciliationAt = await reconcilePayment(context, paymentId).then(
    () => nextPollTime,
    err => {
      context.logger.warn({err, paymentId}, 'refund poll failed');
      return err instanceof ProcessorUnavailableError && nextPollTime
        ? new Date(now.getTime() + HOUR_MS)
        : nextPollTime;
    },
  );
  await updatePayment(context.db, paymentId, {nextReconciliationAt});
}
