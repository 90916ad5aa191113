import {MAX_AMOUNT_CENTS} from '../../../domain/limits';
import {
  buildAssignments,
  executeStatement,
  queryOptionalRow,
  queryRows,
  raw,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export type CatalogTable = 'ticket_tiers' | 'promo_codes' | 'custom_fields';

/** Returns undefined for an archived row. */
export function lockCatalogRow(
  db: Database,
  table: CatalogTable,
  id: string,
): Promise<{version: number} | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT version FROM ${raw(table)} WHERE id = ${id} AND NOT is_archived FOR NO KEY UPDATE`,
  );
}

export async function updateCatalogRow(
  db: Database,
  table: CatalogTable,
  id: string,
  changes: object,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE ${raw(table)} SET ${buildAssignments(changes)}, version = version + 1 WHERE id = ${id}`,
  );
}

/** The row is no longer offered, and stays for the orders and answers that refer to it. */
export function archiveCatalogRow(db: Database, table: CatalogTable, id: string): Promise<void> {
  return updateCatalogRow(db, table, id, {isArchived: true});
}

/** Positions below zero keep the rows of `orderedIds` before any that is omitted or added later. */
export async function reorderCatalogRows(
  db: Database,
  table: Exclude<CatalogTable, 'promo_codes'>,
  eventId: string,
  orderedIds: readonly string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE ${raw(table)}
        SET position = coalesce(array_position(${orderedIds}::uuid[], id) - ${orderedIds.length + 1}, greatest(position, 0))
        WHERE event_id = ${eventId}`,
  );
}

/** Multiplies every amount of the event's tiers and promo codes by `factor`, and returns the new prices. */
export function scaleCatalogAmounts(
  db: Database,
  eventId: string,
  factor: number,
): Promise<{name: string; priceCents: number}[]> {
  const scaleAmount = (amount: Sql) => sql`least(ceil(${amount} * ${factor}::numeric), ${MAX_AMOUNT_CENTS})`;
  const scaleColumn = (column: Sql) =>
    sql`${column} = CASE WHEN ${column} IS NOT NULL THEN ${scaleAmount(column)} END`;
  return queryRows(
    db,
    sql`WITH promo_update AS (UPDATE promo_codes SET ${scaleColumn(sql`amount_off_cents`)}, version = version + 1
          WHERE event_id = ${eventId}),
        auction_update AS (
          UPDATE auction_items
          SET ${scaleColumn(sql`start_cents`)}, ${scaleColumn(sql`increment_cents`)}, ${scaleColumn(sql`value_cents`)}
          WHERE event_id = ${eventId}),
        raffle_update AS (UPDATE raffles SET ${scaleColumn(sql`price_cents`)} WHERE event_id = ${eventId}),
        sponsor_package_update AS (
          UPDATE sponsor_packages SET ${scaleColumn(sql`price_cents`)}, ${scaleColumn(sql`goods_value_cents`)}
          WHERE event_id = ${eventId}),
        fundraising_update AS (
          UPDATE fundraising_settings SET ${scaleColumn(sql`goal_cents`)}, suggested_amounts_cents =
            ARRAY(SELECT ${scaleAmount(sql`amount`)} FROM unnest(suggested_amounts_cents) AS amount)
          WHERE event_id = ${eventId})
        UPDATE ticket_tiers SET ${scaleColumn(sql`price_cents`)}, ${scaleColumn(sql`goods_value_cents`)}, version = version + 1
        WHERE event_id = ${eventId} AND NOT is_archived RETURNING name, price_cents`,
  );
}

export async function hasAnswers(db: Database, eventId: string, fieldId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM orders, jsonb_array_elements(ticket_answers || answers) AS answer_set
        WHERE event_id = ${eventId} AND answer_set ? ${fieldId} LIMIT 1`,
  );
  return rowCount > 0;
}
