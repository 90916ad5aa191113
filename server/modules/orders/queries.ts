import type {CustomField} from '../../../domain/api/customFields';
import type {EventSummary} from '../../../domain/api/events';
import type {Order, QuoteInput} from '../../../domain/api/orders';
import type {PromoCode} from '../../../domain/api/promoCodes';
import type {OrderAction} from '../../../domain/api/registrations';
import type {TicketTier} from '../../../domain/api/tiers';
import {
  buildInsertValues,
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {CUSTOM_FIELDS_JSON, TIER_JSON} from '../events/catalogQueries';
import {EVENT_SUMMARY_JSON} from '../events/queries';
import {buildInventoryUpdates} from './inventoryQueries';
import type {OrderDecision, OrderRecord, OrderRow} from './types';

/** Everything that decides whether a tier can be ordered, and at what price. */
export interface Offer {
  event: EventSummary;
  eventInventory: {capacity: number | null; sold: number};
  requiresApproval: boolean;
  hasActivePayoutAccount: boolean;
  tier: TicketTier;
  customFields: CustomField[];
  /** Null when the code is absent, unknown, expired or used up. */
  promo: Pick<PromoCode, 'id' | 'code' | 'percentOff' | 'amountOffCents'> | null;
}

export function findOffer(
  db: Database,
  {eventId, tierId, promoCode}: QuoteInput,
  now: Date,
): Promise<Offer | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${EVENT_SUMMARY_JSON} AS event, ${TIER_JSON} AS tier, ${CUSTOM_FIELDS_JSON} AS custom_fields,
          json_build_object('capacity', events.capacity, 'sold', events.sold) AS event_inventory,
          requires_approval, payout_status = 'active' AS has_active_payout_account,
          (SELECT json_build_object('id', id, 'code', code, 'percentOff', percent_off, 'amountOffCents', amount_off_cents)
           FROM promo_codes
           WHERE event_id = events.id AND code = ${promoCode ?? ''} AND NOT is_archived
             AND coalesce(expires_at > ${now}, true) AND coalesce(used < max_uses, true)) AS promo
        FROM ticket_tiers
          JOIN events ON events.id = ticket_tiers.event_id
          JOIN organizations ON organizations.id = events.org_id
        WHERE ticket_tiers.id = ${tierId} AND events.id = ${eventId}
          AND NOT ticket_tiers.is_archived AND events.status <> 'draft'`,
  );
}

/**
 * Reserves the order's capacity and inserts it in one statement, so that the contested rows stay locked for
 * no round trip. When the event no longer takes orders, the NULL `tier_id` aborts the whole statement.
 */
export async function insertOrderWithReservation(
  db: Database,
  order: OrderRow,
  idempotencyInsert: Sql | null,
): Promise<void> {
  const values = buildInsertValues({
    ...order,
    tierId: sql`(SELECT id FROM tier_update)`,
    ticketAnswers: JSON.stringify(order.ticketAnswers),
  });
  await executeStatement(
    db,
    sql`WITH ${buildInventoryUpdates(null, order)}
          ${idempotencyInsert ? sql`, idempotency_insert AS (${idempotencyInsert})` : empty}
        INSERT INTO orders ${values}`,
  );
}

/** Returns false when the order adds seats that the event no longer takes; the caller must then roll back. */
export async function updateOrderWithInventory(
  db: Database,
  previous: OrderRow,
  next: OrderRow,
): Promise<boolean> {
  const {hasUpdatedTier} = await queryRow<{hasUpdatedTier: boolean}>(
    db,
    sql`WITH ${buildInventoryUpdates(previous, next)}
        UPDATE orders SET status = ${next.status}, seat_count = ${next.seatCount}, expires_at = ${next.expiresAt},
          cancellation_reason = ${next.cancellationReason}, status_note = ${next.statusNote}
        WHERE id = ${next.id}
        RETURNING EXISTS (SELECT FROM tier_update) AS has_updated_tier`,
  );
  return hasUpdatedTier || next.seatCount === previous.seatCount;
}

function selectOrders(condition: Sql, extraColumns: Sql = empty): Sql {
  return sql`
    SELECT orders.id, reference, orders.event_id, ${EVENT_SUMMARY_JSON} AS event, user_id, buyer_name, buyer_email,
      tier_id, ticket_tiers.name AS tier_name, qty, unit_price_cents, promo_id, promo_codes.code AS promo_code,
      discount_cents, total_cents, orders.currency, orders.status, cancellation_reason, status_note, answers,
      holder_names, ticket_answers, orders.expires_at, orders.created_at, payment.id AS payment_intent_id,
      payment.status AS payment_status, payment.method AS payment_method, payment.succeeded_at AS paid_at,
      (SELECT coalesce(json_agg(json_build_object('id', id, 'amountCents', amount_cents, 'status', status,
         'createdAt', format_timestamp(created_at)) ORDER BY created_at), '[]')
       FROM refunds WHERE payment_id = payment.id) AS refunds
      ${extraColumns}
    FROM orders
      JOIN events ON events.id = orders.event_id
      JOIN organizations ON organizations.id = events.org_id
      JOIN ticket_tiers ON ticket_tiers.id = orders.tier_id
      LEFT JOIN promo_codes ON promo_codes.id = orders.promo_id
      LEFT JOIN LATERAL (
        SELECT id, status, method, succeeded_at FROM payments WHERE purchase_id = orders.id
        ORDER BY is_fulfilled DESC, created_at DESC LIMIT 1) AS payment ON true
    WHERE ${condition}
    ORDER BY orders.created_at DESC`;
}

export function getOrder(db: Database, orderId: string): Promise<Order> {
  return queryRow(db, selectOrders(sql`orders.id = ${orderId}`));
}

export function getOrderRecord(db: Database, orderId: string): Promise<OrderRecord> {
  return queryRow(
    db,
    selectOrders(sql`orders.id = ${orderId}`, sql`, source, seat_count, unit_goods_value_cents`),
  );
}

export function listUserOrders(db: Database, userId: string): Promise<Order[]> {
  return queryRows(db, selectOrders(sql`orders.user_id = ${userId}`));
}

export function selectExpiredOrderIds(now: Date): Sql {
  return sql`SELECT id FROM orders WHERE expires_at <= ${now}`;
}

export async function insertAuditEntry(
  db: Database,
  orderId: string,
  action: OrderAction,
  {actorId, note}: OrderDecision,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO order_audit_entries ${buildInsertValues({orderId, action, actorId, note: note || null, createdAt: now})}`,
  );
}
