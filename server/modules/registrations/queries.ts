import type {Answers, CustomField} from '../../../domain/api/customFields';
import type {Order} from '../../../domain/api/orders';
import type {
  RegistrationCount,
  RegistrationDetail,
  RegistrationFilter,
  RegistrationSummary,
} from '../../../domain/api/registrations';
import type {TicketStatus} from '../../../domain/api/tickets';
import {empty, queryRows, queryValues, sql, type Database, type Sql} from '../../db/query';
import type {SearchableRow} from '../../db/textSearch';

/** `orderIds` holds the result of a search, and is null without one. */
export interface OrderCriteria extends Omit<RegistrationFilter, 'search'> {
  eventId: string;
  orderIds: string[] | null;
}

function buildCondition({eventId, orderIds, status, tierId}: OrderCriteria): Sql {
  return sql`orders.event_id = ${eventId}
    ${orderIds ? sql`AND orders.id IN (SELECT unnest(${orderIds}::uuid[]))` : empty}
    ${status ? sql`AND orders.status = ${status}` : empty}
    ${tierId ? sql`AND orders.tier_id = ${tierId}` : empty}`;
}

/** One row for each order, with everything by which it can be found. */
export function listSearchTexts(db: Database, eventId: string): Promise<SearchableRow[]> {
  return queryRows(
    db,
    sql`SELECT id, concat_ws(' ', buyer_name, buyer_email, '#' || reference,
          coalesce(ticket_text, array_to_string(holder_names, ' '))) AS text
        FROM orders LEFT JOIN (
          SELECT order_id, string_agg(holder_name || ' ' || code, ' ') AS ticket_text
          FROM tickets WHERE event_id = ${eventId} GROUP BY order_id) AS ticket_texts ON order_id = id
        WHERE event_id = ${eventId}`,
  );
}

/** Newest first, starting after the order `cursor`. */
export function listRegistrationPage(
  db: Database,
  criteria: OrderCriteria,
  cursor: string | undefined,
  maxCount: number,
): Promise<RegistrationSummary[]> {
  return queryRows(
    db,
    sql`SELECT page.id, buyer_name, tier_id, ticket_tiers.name AS tier_name, qty, total_cents, page.status,
          cancellation_reason,
          page.id IN (SELECT purchase_id FROM payments JOIN refunds ON payment_id = payments.id
            WHERE payments.event_id = ${criteria.eventId} AND refunds.status = 'failed') AS has_failed_refund,
          page.status = 'paid' AND seat_count < qty AS is_partly_refunded
        FROM (
          SELECT * FROM orders
          WHERE ${buildCondition(criteria)}
            ${cursor ? sql`AND (created_at, id) < (SELECT created_at, id FROM orders WHERE id = ${cursor})` : empty}
          ORDER BY created_at DESC, id DESC LIMIT ${maxCount}) AS page
          JOIN ticket_tiers ON ticket_tiers.id = tier_id
        ORDER BY page.created_at DESC, page.id DESC`,
  );
}

export function countRegistrations(
  db: Database,
  {eventId, orderIds}: OrderCriteria,
): Promise<RegistrationCount[]> {
  return queryRows(
    db,
    sql`SELECT counts.*, name AS tier_name
        FROM (SELECT status, tier_id, count(*) FROM orders WHERE ${buildCondition({eventId, orderIds})}
          GROUP BY status, tier_id) AS counts
          JOIN ticket_tiers ON ticket_tiers.id = tier_id
        ORDER BY position`,
  );
}

export function listOrderIds(db: Database, criteria: OrderCriteria): Promise<string[]> {
  return queryValues(db, sql`SELECT id FROM orders WHERE ${buildCondition(criteria)} ORDER BY created_at`);
}

type AskedField = Pick<CustomField, 'id' | 'label'> & {isArchived: boolean};

/** Includes archived questions, last. */
export function listAskedFields(db: Database, eventId: string): Promise<AskedField[]> {
  return queryRows(
    db,
    sql`SELECT id, label, is_archived FROM custom_fields WHERE event_id = ${eventId} ORDER BY is_archived, position`,
  );
}

export function listOrderHistory(db: Database, orderId: string): Promise<RegistrationDetail['history']> {
  return queryRows(
    db,
    sql`SELECT action, users.name AS actor_name, note, entries.created_at
        FROM order_audit_entries AS entries LEFT JOIN users ON users.id = actor_id
        WHERE order_id = ${orderId} ORDER BY entries.id`,
  );
}

export interface ExportRow extends Pick<
  Order,
  | 'reference'
  | 'status'
  | 'buyerName'
  | 'buyerEmail'
  | 'tierName'
  | 'promoCode'
  | 'qty'
  | 'totalCents'
  | 'paymentMethod'
  | 'createdAt'
> {
  position: number;
  holderName: string;
  holderEmail: string | null;
  ticketCode: string | null;
  ticketStatus: TicketStatus | null;
  checkedInAt: string | null;
  refundedCents: number;
  /** The answers of the order and of this ticket. */
  answers: Answers;
}

/**
 * One row for each ticket, including those of orders that have not been issued any.
 * Each `LIMIT 1` keeps its join on an index; the planner overestimates `generate_series` and would scan the table.
 */
export function listExportRows(db: Database, orderIds: readonly string[]): Promise<ExportRow[]> {
  return queryRows(
    db,
    sql`SELECT reference, orders.status, buyer_name, buyer_email, ticket_tiers.name AS tier_name,
          promo_codes.code AS promo_code, qty, total_cents, payments.method AS payment_method, orders.created_at,
          seat.position, coalesce(holder_name, holder_names[seat.position + 1]) AS holder_name,
          (SELECT email FROM users WHERE users.id = holder_user_id) AS holder_email,
          tickets.code AS ticket_code, tickets.status AS ticket_status, checked_in_at,
          (SELECT coalesce(sum(amount_cents), 0) FROM refunds
           WHERE payment_id = payments.id AND refunds.status <> 'failed') AS refunded_cents,
          answers || coalesce(ticket_answers -> seat.position, '{}') AS answers
        FROM orders
          CROSS JOIN generate_series(0, qty - 1) AS seat (position)
          JOIN ticket_tiers ON ticket_tiers.id = orders.tier_id
          LEFT JOIN promo_codes ON promo_codes.id = promo_id
          LEFT JOIN LATERAL (
            SELECT id, method FROM payments WHERE purchase_id = orders.id AND is_fulfilled LIMIT 1) AS payments ON true
          LEFT JOIN LATERAL (
            SELECT holder_name, holder_user_id, code, status, checked_in_at FROM tickets
            WHERE order_id = orders.id AND position = seat.position LIMIT 1) AS tickets ON true
        WHERE orders.id = ANY(${orderIds})
        ORDER BY orders.created_at, orders.id, seat.position`,
  );
}
