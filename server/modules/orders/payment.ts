import type {PaymentIntent} from '../../../domain/api/payments';
import {isEventOpen} from '../../../domain/availability';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import type {IdempotencyKey} from '../../http/idempotency';
import {defineJob} from '../../jobs/job';
import {startCardPayment, type PayablePurchaseLoader} from '../payments/checkout';
import {buildPurchase} from '../payments/purchases';
import {findUndecidedPayment} from '../payments/queries';
import {reconcilePayment} from '../payments/reconciliation';
import type {PaymentHandler, Purchase} from '../payments/types';
import {RegistrationClosedError} from './errors';
import {lockOrder, notifyBuyer, SYSTEM_DECISION, transitionOrder} from './lifecycle';
import {getOrderRecord} from './queries';
import type {OrderRecord} from './types';

export const expireOrderJob = defineJob('expire_order');

export function buildOrderPurchase(order: OrderRecord): Purchase {
  const buyer = {id: order.userId, name: order.buyerName, email: order.buyerEmail};
  return buildPurchase(order.event, buyer, {
    purpose: 'order',
    purchaseId: order.id,
    description: `${order.qty} × ${order.tierName}, ${order.event.title}`,
    amountCents: order.totalCents,
    goodsValueCents: order.unitGoodsValueCents === null ? null : order.unitGoodsValueCents * order.qty,
  });
}

async function loadPayableOrder(
  {db, clock}: Transaction,
  orderId: string,
): ReturnType<PayablePurchaseLoader> {
  const order = await getOrderRecord(db, orderId);
  const now = clock.getCurrentTime();
  if (order.status === 'pending_approval' || order.status === 'confirmed') {
    throw new ConflictError('order_not_payable', 'This registration has no payment due.');
  }
  if (!order.expiresAt || new Date(order.expiresAt) <= now) {
    throw new ConflictError('reservation_ended', 'This reservation has ended. Please register again.');
  }
  if (!isEventOpen(order.event, now.getTime())) {
    throw new RegistrationClosedError();
  }
  return {...buildOrderPurchase(order), expiresAt: new Date(order.expiresAt)};
}

export function createOrderPaymentIntent(
  context: AppContext,
  orderId: string,
  idempotencyKey: IdempotencyKey | null,
): Promise<PaymentIntent> {
  return startCardPayment(
    context,
    orderId,
    transaction => loadPayableOrder(transaction, orderId),
    idempotencyKey,
  );
}

export const orderPaymentHandler: PaymentHandler<Transaction> = {
  async fulfillPurchase(transaction, payment) {
    const order = await getOrderRecord(transaction.db, payment.purchaseId);
    const isPayable =
      order.status === 'awaiting_payment'
        ? order.event.status === 'published'
        : order.cancellationReason === 'expired' &&
          isEventOpen(order.event, transaction.clock.getCurrentTime().getTime());
    // Without `userId` the buyer has deleted their account, and nobody would receive the tickets.
    if (!isPayable || !order.userId) {
      throw new RegistrationClosedError();
    }
    // An expired order reserves again here, which throws when its seats or promo use are gone.
    await transitionOrder(transaction, order, 'paid', SYSTEM_DECISION);
  },

  async revokePurchase(transaction, payment) {
    const order = await getOrderRecord(transaction.db, payment.purchaseId);
    if (order.status === 'paid') {
      await transitionOrder(transaction, order, 'refunded', SYSTEM_DECISION);
      await notifyBuyer(transaction, order, SYSTEM_DECISION, {
        kind: 'refund',
        title: `Refund for ${order.event.title}`,
        body: 'Your payment was returned to your card, so this registration is no longer valid.',
      });
    }
  },

  getLinkPath: payment => `orders/${payment.purchaseId}`,
};

/** Releases an unpaid order's reservation, unless the processor reports that it was paid. */
export async function expireOrder(context: AppContext, orderId: string): Promise<void> {
  const payment = await findUndecidedPayment(context.db, orderId);
  if (payment) {
    await reconcilePayment(context, payment.id);
  }
  await runInTransaction(context, async transaction => {
    const order = await lockOrder(transaction, orderId);
    if (order.expiresAt && new Date(order.expiresAt) <= context.clock.getCurrentTime()) {
      await transitionOrder(transaction, order, 'cancelled', SYSTEM_DECISION, {
        cancellationReason: 'expired',
      });
    }
  });
}
