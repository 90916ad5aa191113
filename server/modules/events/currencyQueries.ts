import {MAX_AMOUNT_CENTS} from '../../../domain/limits';
import {queryRows, sql, type Database, type Sql} from '../../db/query';

/** Multiplies every amount in the event's setup by `factor`, and returns the new price of everything on sale. */
export function scaleEventAmounts(
  db: Database,
  eventId: string,
  factor: number,
): Promise<{name: string; priceCents: number}[]> {
  const scaleAmount = (amount: Sql) => sql`least(ceil(${amount} * ${factor}::numeric), ${MAX_AMOUNT_CENTS})`;
  const scaleColumn = (column: Sql) =>
    sql`${column} = CASE WHEN ${column} IS NOT NULL THEN ${scaleAmount(column)} END`;
  const priceAssignments = sql`${scaleColumn(sql`price_cents`)}, ${scaleColumn(sql`goods_value_cents`)}`;
  return queryRows(
    db,
    sql`WITH promo_update AS (
          UPDATE promo_codes SET ${scaleColumn(sql`amount_off_cents`)}, version = version + 1 WHERE event_id = ${eventId}),
        fundraising_update AS (
          UPDATE fundraising_settings SET ${scaleColumn(sql`goal_cents`)}, suggested_amounts_cents =
            ARRAY(SELECT DISTINCT ${scaleAmount(sql`amount`)} FROM unnest(suggested_amounts_cents) AS amount ORDER BY 1)
          WHERE event_id = ${eventId}),
        tier_update AS (
          UPDATE ticket_tiers SET ${priceAssignments}, version = version + 1
          WHERE event_id = ${eventId} AND NOT is_archived RETURNING name, price_cents),
        package_update AS (
          UPDATE sponsor_packages SET ${priceAssignments}
          WHERE event_id = ${eventId} AND NOT is_archived RETURNING name, price_cents),
        auction_update AS (
          UPDATE auction_items
          SET ${scaleColumn(sql`start_cents`)}, ${scaleColumn(sql`increment_cents`)}, ${scaleColumn(sql`value_cents`)}
          WHERE event_id = ${eventId} RETURNING title, start_cents, status),
        raffle_update AS (
          UPDATE raffles SET ${scaleColumn(sql`price_cents`)} WHERE event_id = ${eventId} RETURNING price_cents)
        TABLE tier_update
        UNION ALL TABLE package_update
        UNION ALL SELECT title, start_cents FROM auction_update WHERE status <> 'cancelled'
        UNION ALL SELECT 'Raffle ticket', price_cents FROM raffle_update`,
  );
}
