import type {CustomField} from '../../../domain/api/customFields';
import type {EventReport} from '../../../domain/api/reports';
import type {TimeSample} from '../../../domain/reports/timeSeries';
import {queryRows, sql, type Database, type Sql} from '../../db/query';

const TOP_SESSION_COUNT = 5;
const IS_FULFILLED_ORDER = sql`orders.status IN ('paid', 'confirmed')`;

export function listTierTotals(db: Database, eventId: string): Promise<EventReport['tiers']> {
  return queryRows(
    db,
    sql`SELECT name, coalesce(ticket_count, 0) AS ticket_count, coalesce(checked_in_count, 0) AS checked_in_count
        FROM ticket_tiers LEFT JOIN (
          SELECT tier_id, count(*) AS ticket_count, count(*) FILTER (WHERE status = 'checked_in') AS checked_in_count
          FROM tickets WHERE event_id = ${eventId} AND status <> 'void' GROUP BY tier_id) AS totals ON tier_id = id
        WHERE event_id = ${eventId} AND (NOT is_archived OR ticket_count > 0) ORDER BY position`,
  );
}

function selectTicketSamples(timeColumn: Sql, interval: string, condition: Sql): Sql {
  return sql`SELECT extract(epoch FROM bucket) * 1000 AS time_ms, count FROM (
      SELECT date_bin(${interval}::interval, ${timeColumn}, 'epoch') AS bucket, count(*)
      FROM tickets WHERE ${condition} GROUP BY 1) AS buckets
    WHERE bucket IS NOT NULL ORDER BY bucket`;
}

/** Every UTC offset is a multiple of 15 minutes, so no sample spans two local days. */
export function listRegistrationSamples(db: Database, eventId: string): Promise<TimeSample[]> {
  return queryRows(
    db,
    selectTicketSamples(sql`created_at`, '15 minutes', sql`event_id = ${eventId} AND status <> 'void'`),
  );
}

export function listArrivalSamples(db: Database, eventId: string): Promise<TimeSample[]> {
  return queryRows(
    db,
    selectTicketSamples(
      sql`checked_in_at`,
      '5 minutes',
      sql`event_id = ${eventId} AND status = 'checked_in'`,
    ),
  );
}

export function listOrderStatusTotals(db: Database, eventId: string): Promise<EventReport['orderStatuses']> {
  return queryRows(
    db,
    sql`SELECT status, count(*) AS order_count FROM orders WHERE event_id = ${eventId} GROUP BY status ORDER BY 2 DESC, 1`,
  );
}

export function listPromoCodeTotals(db: Database, eventId: string): Promise<EventReport['promoCodes']> {
  return queryRows(
    db,
    sql`SELECT code, count(*) AS order_count, sum(discount_cents) AS discount_cents
        FROM orders JOIN promo_codes ON promo_codes.id = promo_id
        WHERE orders.event_id = ${eventId} AND ${IS_FULFILLED_ORDER} GROUP BY code ORDER BY 2 DESC, 1`,
  );
}

type ChoiceFieldTotals = EventReport['choiceFields'][number] & Pick<CustomField, 'type' | 'options'>;

/** Counts a ticket's answer while the ticket is not void, and an order's while the order is fulfilled. */
export function listChoiceFieldTotals(db: Database, eventId: string): Promise<ChoiceFieldTotals[]> {
  return queryRows(
    db,
    sql`WITH answer_sets AS MATERIALIZED (
          SELECT 'order' AS scope, answers FROM orders WHERE event_id = ${eventId} AND ${IS_FULFILLED_ORDER}
          UNION ALL
          SELECT 'ticket', ticket_answers -> position FROM tickets JOIN orders ON orders.id = order_id
          WHERE tickets.event_id = ${eventId} AND tickets.status <> 'void')
        SELECT id, label, type, scope, options, (
          SELECT coalesce(json_agg(total), '[]') FROM (
            SELECT CASE WHEN field.type = 'choice' THEN answers ->> field.id::text
              WHEN answers ->> field.id::text = 'true' THEN 'Yes' ELSE 'No' END AS label, count(*)
            FROM answer_sets WHERE answer_sets.scope = field.scope GROUP BY 1) AS total
          WHERE total.label IS NOT NULL) AS totals
        FROM custom_fields AS field WHERE event_id = ${eventId} AND type <> 'text' AND NOT is_archived ORDER BY position`,
  );
}

export function listTopSessions(db: Database, eventId: string): Promise<EventReport['topSessions']> {
  return queryRows(
    db,
    sql`SELECT title, count(*) AS schedule_item_count FROM sessions JOIN schedule_items ON session_id = sessions.id
        WHERE sessions.event_id = ${eventId} AND NOT is_removed AND NOT is_cancelled
        GROUP BY sessions.id ORDER BY 2 DESC, starts_at, title LIMIT ${TOP_SESSION_COUNT}`,
  );
}
