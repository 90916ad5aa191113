import type {Currency} from '../../../domain/currencies';
import {executeStatement, queryOptionalRow, sql, type Database} from '../../db/query';

export function findSourceEvent(
  db: Database,
  orgId: string,
  sourceEventId: string,
): Promise<{currency: Currency} | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT currency FROM events WHERE id = ${sourceEventId} AND org_id = ${orgId}`,
  );
}

/** Copies tiers, promo codes, questions, the survey, the map, rooms and tracks. Deadlines keep their distance from the start. */
export async function copyEventSetup(db: Database, sourceEventId: string, eventId: string): Promise<void> {
  const startOffset = sql`((SELECT starts_at FROM events WHERE id = ${eventId})
    - (SELECT starts_at FROM events WHERE id = ${sourceEventId}))`;
  await executeStatement(
    db,
    sql`WITH tier_copies AS (
          INSERT INTO ticket_tiers (id, event_id, position, name, description, price_cents, goods_value_cents, capacity, sales_end)
          SELECT gen_random_uuid(), ${eventId}, position, name, description, price_cents, goods_value_cents, capacity,
            sales_end + ${startOffset}
          FROM ticket_tiers WHERE event_id = ${sourceEventId} AND NOT is_archived),
        promo_code_copies AS (
          INSERT INTO promo_codes (id, event_id, code, percent_off, amount_off_cents, max_uses, expires_at)
          SELECT gen_random_uuid(), ${eventId}, code, percent_off, amount_off_cents, max_uses, expires_at + ${startOffset}
          FROM promo_codes WHERE event_id = ${sourceEventId} AND NOT is_archived),
        custom_field_copies AS (
          INSERT INTO custom_fields (id, event_id, position, label, type, scope, required, options)
          SELECT gen_random_uuid(), ${eventId}, position, label, type, scope, required, options
          FROM custom_fields WHERE event_id = ${sourceEventId} AND NOT is_archived),
        survey_copy AS (
          INSERT INTO surveys (event_id, questions, credit_hours, version)
          SELECT ${eventId}, questions, credit_hours, 1 FROM surveys WHERE event_id = ${sourceEventId}),
        room_copies AS (
          INSERT INTO rooms (id, event_id, position, name, map_x, map_y)
          SELECT gen_random_uuid(), ${eventId}, position, name, map_x, map_y
          FROM rooms WHERE event_id = ${sourceEventId}),
        track_copies AS (
          INSERT INTO tracks (id, event_id, position, name, color)
          SELECT gen_random_uuid(), ${eventId}, position, name, color FROM tracks WHERE event_id = ${sourceEventId})
        UPDATE events SET map_file_id = coalesce(map_file_id, (SELECT map_file_id FROM events WHERE id = ${sourceEventId}))
        WHERE id = ${eventId}`,
  );
}
