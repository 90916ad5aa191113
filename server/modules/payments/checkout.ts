import {paymentIntentSchema, paymentRoutes, type PaymentIntent} from '../../../domain/api/payments';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {resolveEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getOrganization} from '../organizations/queries';
import {CardsUnavailableError, lockPurchase, requireProcessor} from './purchases';
import {
  findFulfilledPayment,
  findUndecidedPayment,
  getPayment,
  insertPayment,
  updatePayment,
} from './queries';
import {getNextReconciliationTime, reconcilePayment} from './reconciliation';
import type {PaymentRecord, Purchase} from './types';

/** Runs with the purchase locked, and throws when it cannot be paid now. The card form closes at `expiresAt`. */
export type PayablePurchaseLoader = (transaction: Transaction) => Promise<Purchase & {expiresAt: Date}>;

async function findOrInsertCardPayment(
  transaction: Transaction,
  purchaseId: string,
  loadPurchase: PayablePurchaseLoader,
): Promise<PaymentRecord> {
  const {db, clock} = transaction;
  const fulfilledPayment = await findFulfilledPayment(db, purchaseId);
  if (fulfilledPayment) {
    return fulfilledPayment;
  }
  const purchase = await loadPurchase(transaction);
  if ((await getOrganization(db, purchase.orgId)).payoutStatus !== 'active') {
    throw new CardsUnavailableError();
  }
  const createdAt = clock.getCurrentTime();
  return (
    (await findUndecidedPayment(db, purchaseId)) ??
    insertPayment(db, {
      ...purchase,
      method: 'card',
      status: 'open',
      createdAt,
      nextReconciliationAt: getNextReconciliationTime(createdAt, createdAt),
    })
  );
}

/**
 * Returns the purchase's one payment that is under way or has succeeded, creating it when there is none,
 * so that a repeated call never charges twice. The row is committed before the processor is called.
 */
export async function startCardPayment(
  context: AppContext,
  purchaseId: string,
  loadPurchase: PayablePurchaseLoader,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<PaymentIntent> {
  const processor = requireProcessor(context);
  const previousPayment = await findUndecidedPayment(context.db, purchaseId);
  if (previousPayment?.checkoutUrl) {
    // Its callback may have been lost.
    await reconcilePayment(context, previousPayment.id);
  }
  const payment = await runInTransaction(context, async transaction => {
    await lockPurchase(transaction, purchaseId);
    const paymentId = await resolveEntityOnce(
      transaction,
      idempotencyKey,
      async () => (await findOrInsertCardPayment(transaction, purchaseId, loadPurchase)).id,
    );
    return getPayment(transaction.db, paymentId);
  });
  if (payment.status !== 'open' || payment.checkoutUrl) {
    return paymentIntentSchema.parse(payment);
  }
  const organization = await getOrganization(context.db, payment.orgId);
  const now = context.clock.getCurrentTime();
  const {checkoutUrl} = await processor.createPayment({
    paymentId: payment.id,
    accountId: organization.payoutAccountId ?? '',
    amountCents: payment.amountCents,
    currency: payment.currency,
    description: payment.description,
    sellerName: organization.name,
    returnUrl: context.config.publicUrl + paymentRoutes.getPaymentReturnPage.path,
    expirySeconds: (new Date(payment.expiresAt ?? now).getTime() - now.getTime()) / 1000,
  });
  // Without a link nobody can pay this payment: expiring it lets the next call start another.
  const updatedPayment = await updatePayment(
    context.db,
    payment.id,
    checkoutUrl ? {checkoutUrl} : {expiresAt: now},
  );
  return paymentIntentSchema.parse(
    checkoutUrl ? updatedPayment : await reconcilePayment(context, payment.id),
  );
}
