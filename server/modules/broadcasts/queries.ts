import type {Broadcast} from '../../../domain/api/broadcasts';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export async function insertBroadcast(db: Database, fields: Partial<Broadcast>): Promise<void> {
  await executeStatement(db, sql`INSERT INTO broadcasts ${buildInsertValues(fields)}`);
}

export async function updateBroadcast(
  db: Database,
  broadcastId: string,
  changes: Partial<Broadcast>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE broadcasts SET ${buildAssignments(changes)} WHERE id = ${broadcastId}`,
  );
}

export async function deleteBroadcastRow(db: Database, broadcastId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM broadcasts WHERE id = ${broadcastId}`);
}

export function findBroadcast(db: Database, broadcastId: string): Promise<Broadcast | undefined> {
  return queryOptionalRow(db, sql`SELECT * FROM broadcasts WHERE id = ${broadcastId}`);
}

export function lockBroadcast(db: Database, broadcastId: string): Promise<Broadcast | undefined> {
  return queryOptionalRow(db, sql`SELECT * FROM broadcasts WHERE id = ${broadcastId} FOR UPDATE`);
}

export function listBroadcasts(db: Database, eventId: string): Promise<Broadcast[]> {
  return queryRows(
    db,
    sql`SELECT * FROM broadcasts WHERE event_id = ${eventId}
        ORDER BY array_position(ARRAY['sending', 'scheduled', 'draft'], status),
          CASE WHEN status = 'scheduled' THEN send_at END, coalesce(send_at, created_at) DESC`,
  );
}

export function selectDueBroadcastIds(now: Date): Sql {
  return sql`SELECT id FROM broadcasts WHERE status = 'scheduled' AND send_at <= ${now}`;
}

export async function hasTier(db: Database, eventId: string, tierId: string): Promise<boolean> {
  return (
    (await executeStatement(
      db,
      sql`SELECT FROM ticket_tiers WHERE id = ${tierId} AND event_id = ${eventId}`,
    )) > 0
  );
}
