import {isEventOpen} from '../../../domain/availability';
import {formatMoney} from '../../../domain/money';
import {APPROVED_RESERVATION_SECONDS, getApprovedOrderStatus} from '../../../domain/orderTransitions';
import {addSeconds, formatDateTime} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {RegistrationClosedError} from './errors';
import {lockOrder, notifyBuyer, transitionOrder} from './lifecycle';
import type {OrderDecision, OrderRecord} from './types';

async function lockPendingOrder(transaction: Transaction, orderId: string): Promise<OrderRecord> {
  const order = await lockOrder(transaction, orderId);
  if (order.status !== 'pending_approval') {
    throw new ConflictError('order_not_pending', 'This registration is no longer waiting for approval.');
  }
  return order;
}

export function approveOrder(context: AppContext, orderId: string, decision: OrderDecision): Promise<void> {
  return runInTransaction(context, async transaction => {
    const order = await lockPendingOrder(transaction, orderId);
    if (order.event.status === 'cancelled') {
      throw new RegistrationClosedError();
    }
    const now = context.clock.getCurrentTime();
    const status = getApprovedOrderStatus(order.totalCents);
    if (status === 'awaiting_payment' && !isEventOpen(order.event, now.getTime())) {
      throw new RegistrationClosedError('This event has ended, so the registration can no longer be paid.');
    }
    const expiresAt =
      status === 'awaiting_payment' ? addSeconds(now, APPROVED_RESERVATION_SECONDS).toISOString() : null;
    await transitionOrder(transaction, order, status, decision, {expiresAt});
    await notifyBuyer(transaction, order, decision, {
      kind: 'order',
      title: `You’re approved for ${order.event.title}`,
      body: expiresAt
        ? `Pay ${formatMoney(order.totalCents, order.currency)} by ${formatDateTime(expiresAt, order.event.timezone)} to keep your place.`
        : 'Your registration is confirmed. You’ll find it under My Tickets.',
      // A confirmed order has its own email.
      includeEmail: expiresAt !== null,
    });
  });
}

export function rejectOrder(context: AppContext, orderId: string, decision: OrderDecision): Promise<void> {
  return runInTransaction(context, async transaction => {
    const order = await lockPendingOrder(transaction, orderId);
    await transitionOrder(transaction, order, 'rejected', decision);
    await notifyBuyer(transaction, order, decision, {
      kind: 'order',
      title: `Your registration for ${order.event.title} wasn’t approved`,
      body: `${order.event.organizationName} couldn’t offer you a place this time. You haven’t been charged.`,
    });
  });
}
