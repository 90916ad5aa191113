import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryRow,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import type {OrderDecision} from '../orders/types';

export async function insertCancellation(
  db: Database,
  cancellation: OrderDecision & {eventId: string; createdAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO event_cancellations ${buildInsertValues(cancellation)}`);
}

export function getCancellation(
  db: Database,
  eventId: string,
): Promise<OrderDecision & {notifiedAt: string | null}> {
  return queryRow(
    db,
    sql`SELECT actor_id, note, notified_at FROM event_cancellations WHERE event_id = ${eventId}`,
  );
}

export async function updateCancellation(
  db: Database,
  eventId: string,
  changes: {notifiedAt: Date} | {completedAt: Date},
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE event_cancellations SET ${buildAssignments(changes)} WHERE event_id = ${eventId}`,
  );
}

export function selectIncompleteCancellationIds(): Sql {
  return sql`SELECT event_id AS id FROM event_cancellations WHERE completed_at IS NULL`;
}

export function listActiveOrderIds(db: Database, eventId: string, maxCount: number): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT id FROM orders
        WHERE event_id = ${eventId} AND status IN ('pending_approval', 'awaiting_payment', 'paid', 'confirmed')
        LIMIT ${maxCount}`,
  );
}
