import type {Order} from '../../../domain/api/orders';
import {formatMoney} from '../../../domain/money';
import {canTransitionOrder} from '../../../domain/orderTransitions';
import {calculateRefundShare} from '../../../domain/pricing';
import {formatCount} from '../../../domain/text';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {findFulfilledPayment} from '../payments/queries';
import {describeRefundDelivery, getRefundableCents, requestRefund} from '../payments/refunds';
import {listOrderTickets, voidTickets} from '../tickets/queries';
import {lockOrder, notifyBuyer, saveOrder, transitionOrder} from './lifecycle';
import {insertAuditEntry} from './queries';
import type {OrderDecision, OrderRecord} from './types';

type CancellationReason = NonNullable<Order['cancellationReason']>;

interface RefundDecision extends OrderDecision {
  /** Defaults to every ticket that is not void. */
  ticketIds?: string[];
}

async function refundLockedOrder(
  transaction: Transaction,
  order: OrderRecord,
  decision: RefundDecision,
  cancellationReason: CancellationReason | null = null,
): Promise<void> {
  const {db, clock} = transaction;
  const payment = await findFulfilledPayment(db, order.id);
  if (order.status !== 'paid' || !payment) {
    throw new ConflictError('order_not_paid', 'This registration has no payment left to refund.');
  }
  const voidedCount = await voidTickets(db, order.id, decision.ticketIds);
  if (decision.ticketIds && voidedCount !== new Set(decision.ticketIds).size) {
    throw new ConflictError('ticket_not_refundable', 'One of those tickets was already refunded.');
  }
  const refundedCount = decision.ticketIds ? voidedCount : order.seatCount;
  const amountCents = calculateRefundShare(
    await getRefundableCents(db, payment),
    order.seatCount,
    refundedCount,
  );
  await requestRefund(transaction, payment, amountCents, decision.actorId);
  await notifyBuyer(transaction, order, decision, {
    kind: 'refund',
    title: `Refund for ${order.event.title}`,
    body: `${formatMoney(amountCents, order.currency)} ${describeRefundDelivery(payment)}. ${formatCount(voidedCount, 'ticket is', 'tickets are')} no longer valid.`,
  });
  if (refundedCount === order.seatCount) {
    await transitionOrder(transaction, order, 'refunded', decision, {cancellationReason});
  } else {
    await insertAuditEntry(db, order.id, 'partially_refunded', decision, clock.getCurrentTime());
    await saveOrder(transaction, order, {...order, seatCount: order.seatCount - voidedCount});
  }
}

/** Voids the tickets and releases their capacity at once; the processor's refund follows as a job. */
export async function refundOrder(
  context: AppContext,
  orderId: string,
  decision: RefundDecision,
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  await createEntityOnce(context, idempotencyKey, async transaction =>
    refundLockedOrder(transaction, await lockOrder(transaction, orderId), decision),
  );
}

async function assertBuyerCanCancel({db}: Transaction, order: OrderRecord): Promise<void> {
  if (order.status === 'paid') {
    throw new ConflictError('order_paid', 'To cancel a paid registration, ask the organizer for a refund.');
  }
  if ((await listOrderTickets(db, order.id)).some(ticket => ticket.status === 'checked_in')) {
    throw new ConflictError('ticket_checked_in', 'A registration can’t be cancelled after check-in.');
  }
}

/** Cancelling a paid order refunds it. An order that has already ended is left as it is. */
export function cancelOrder(
  context: AppContext,
  orderId: string,
  cancellationReason: CancellationReason,
  decision: OrderDecision,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const order = await lockOrder(transaction, orderId);
    if (cancellationReason === 'buyer') {
      await assertBuyerCanCancel(transaction, order);
    }
    if (order.status === 'paid') {
      await refundLockedOrder(transaction, order, decision, cancellationReason);
    } else if (canTransitionOrder(order.status, 'cancelled')) {
      // A cancelled event has its own notification.
      if (order.userId !== decision.actorId && cancellationReason !== 'event_cancelled') {
        await notifyBuyer(transaction, order, decision, {
          kind: 'order',
          title: `Your registration for ${order.event.title} was cancelled`,
          body: `${order.event.organizationName} cancelled your registration. You haven’t been charged.`,
        });
      }
      await transitionOrder(transaction, order, 'cancelled', decision, {cancellationReason});
    }
  });
}
