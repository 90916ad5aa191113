import {buildAssignments, executeStatement, queryOptionalRow, raw, sql, type Database} from '../../db/query';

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

export async function hasAnswers(db: Database, eventId: string, fieldId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM orders, jsonb_array_elements(ticket_answers || answers) AS answer_set
        WHERE event_id = ${eventId} AND answer_set ? ${fieldId} LIMIT 1`,
  );
  return rowCount > 0;
}
