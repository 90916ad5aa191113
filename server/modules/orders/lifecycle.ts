import {
  canTransitionOrder,
  isOrderFulfilled,
  isOrderOpen,
  type OrderStatus,
} from '../../../domain/orderTransitions';
import type {Transaction} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {sendNotification, type NotificationRequest} from '../notifications/service';
import {lockPurchase} from '../payments/purchases';
import {expireUndecidedPayment} from '../payments/queries';
import {voidTickets} from '../tickets/queries';
import {issueTickets} from '../tickets/service';
import {sendOrderConfirmation} from './confirmationEmail';
import {INVENTORY_CONSTRAINT_ERRORS, RegistrationClosedError} from './errors';
import {getOrderRecord, insertAuditEntry, updateOrderWithInventory} from './queries';
import type {OrderDecision, OrderRecord, OrderRow} from './types';

export const SYSTEM_DECISION: OrderDecision = {actorId: null};

export async function lockOrder(transaction: Transaction, orderId: string): Promise<OrderRecord> {
  await lockPurchase(transaction, orderId);
  return getOrderRecord(transaction.db, orderId);
}

/** Issues the order's tickets and queues its confirmation email. */
export async function fulfillOrder(transaction: Transaction, order: OrderRow): Promise<void> {
  const {id: orderId, eventId, tierId, userId: holderUserId} = order;
  await issueTickets(transaction, {orderId, eventId, tierId, holderUserId}, order.holderNames);
  await sendOrderConfirmation(transaction, orderId);
}

/** Writes `next` over the locked order `previous`, reserving or releasing capacity to match. */
export async function saveOrder({db}: Transaction, previous: OrderRow, next: OrderRow): Promise<void> {
  if (
    !(await mapConstraintErrors(updateOrderWithInventory(db, previous, next), INVENTORY_CONSTRAINT_ERRORS))
  ) {
    throw new RegistrationClosedError();
  }
}

/** Moves a locked order to `status`, and makes its capacity, tickets, open payment and audit log follow. */
export async function transitionOrder(
  transaction: Transaction,
  order: OrderRecord,
  status: OrderStatus,
  decision: OrderDecision,
  {
    expiresAt = null,
    cancellationReason = null,
  }: Partial<Pick<OrderRow, 'expiresAt' | 'cancellationReason'>> = {},
): Promise<void> {
  if (!canTransitionOrder(order.status, status)) {
    throw new Error(`invalid order transition: from=${order.status} to=${status} orderId=${order.id}`);
  }
  const {db, clock} = transaction;
  const reservesCapacity = isOrderOpen(status) || isOrderFulfilled(status);
  const next = {
    ...order,
    status,
    expiresAt,
    cancellationReason,
    statusNote: decision.note || null,
    seatCount: reservesCapacity ? order.qty : 0,
  };
  await insertAuditEntry(db, order.id, status, decision, clock.getCurrentTime());
  await expireUndecidedPayment(db, order.id, clock.getCurrentTime());
  if (isOrderFulfilled(order.status)) {
    await voidTickets(db, order.id);
  }
  await saveOrder(transaction, order, next);
  if (isOrderFulfilled(status)) {
    await fulfillOrder(transaction, next);
  }
}

export function appendOrganizerNote(body: string, note: string | undefined): string {
  return note ? `${body}\n\nFrom the organizer: ${note}` : body;
}

export function notifyBuyer(
  transaction: Transaction,
  order: OrderRecord,
  {note}: OrderDecision,
  {body, ...notification}: Pick<NotificationRequest, 'kind' | 'title' | 'body' | 'includeEmail'>,
): Promise<void> {
  return sendNotification(transaction, {
    includeEmail: true,
    ...notification,
    body: appendOrganizerNote(body, note),
    userIds: [order.userId],
    eventId: order.eventId,
    linkPath: `orders/${order.id}`,
  });
}
