import {executeStatement, queryRows, raw, sql, type Database} from '../../db/query';
import type {ImportedSession, NamedEntity} from './plan';

export async function getExternalIds(db: Database, eventId: string): Promise<Map<string, string>> {
  const rows = await queryRows<{id: string; externalId: string}>(
    db,
    sql`SELECT id, external_id FROM sessions WHERE event_id = ${eventId} AND external_id IS NOT NULL`,
  );
  return new Map(rows.map(({id, externalId}) => [id, externalId]));
}

export async function insertNamedEntities(
  db: Database,
  table: 'rooms' | 'tracks' | 'speakers',
  eventId: string,
  entities: readonly (NamedEntity & {color?: string})[],
): Promise<void> {
  const columns = raw(table === 'tracks' ? 'id, name, color' : 'id, name');
  const getColumn = (key: 'id' | 'name' | 'color') => entities.map(entity => entity[key]);
  await executeStatement(
    db,
    sql`INSERT INTO ${raw(table)} (event_id, ${columns}) SELECT ${eventId}, ${columns}
        FROM unnest(${getColumn('id')}::uuid[], ${getColumn('name')}::text[], ${getColumn('color')}::text[])
          AS entity (id, name, color)`,
  );
}

export async function upsertSessions(
  db: Database,
  eventId: string,
  sessions: readonly ImportedSession[],
): Promise<void> {
  const getColumn = (key: keyof ImportedSession) => sessions.map(session => session[key]);
  await executeStatement(
    db,
    sql`INSERT INTO sessions (event_id, id, external_id, title, description, room_id, track_id, starts_at, ends_at, is_cancelled)
        SELECT ${eventId}, * FROM unnest(
          ${getColumn('id')}::uuid[], ${getColumn('externalId')}::text[], ${getColumn('title')}::text[],
          ${getColumn('description')}::text[], ${getColumn('roomId')}::uuid[], ${getColumn('trackId')}::uuid[],
          ${getColumn('startsAt')}::timestamptz[], ${getColumn('endsAt')}::timestamptz[], ${getColumn('isCancelled')}::boolean[])
        ON CONFLICT (id) DO UPDATE SET external_id = excluded.external_id, title = excluded.title,
          description = excluded.description, room_id = excluded.room_id, track_id = excluded.track_id,
          starts_at = excluded.starts_at, ends_at = excluded.ends_at, is_cancelled = excluded.is_cancelled,
          revision = sessions.revision + 1`,
  );
}
