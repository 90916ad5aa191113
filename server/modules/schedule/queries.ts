import type {ScheduleChange, ScheduleItem} from '../../../domain/api/schedule';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import type {CalendarEntry} from '../../templates/calendar';
import {buildVisibleEventCondition} from '../events/queries';

/** Locks against deletion, so that a session deleted at the same moment is skipped instead of failing the insert. */
function selectVisibleSessions(userId: string, sessionIds: readonly string[]): Sql {
  return sql`SELECT sessions.id FROM sessions JOIN events ON events.id = event_id
    WHERE sessions.id = ANY(${sessionIds})
      AND ${buildVisibleEventCondition(userId)}
    FOR KEY SHARE OF sessions`;
}

/** Applies unconditionally, as the latest change. Returns undefined for a session that the user cannot see. */
export function setScheduleItem(
  db: Database,
  userId: string,
  sessionId: string,
  isRemoved: boolean,
  now: Date,
): Promise<ScheduleItem | undefined> {
  return queryOptionalRow(
    db,
    sql`INSERT INTO schedule_items (user_id, session_id, is_removed, changed_at)
        SELECT ${userId}, id, ${isRemoved}, ${now} FROM (${selectVisibleSessions(userId, [sessionId])}) AS visible
        ON CONFLICT (user_id, session_id) DO UPDATE SET is_removed = excluded.is_removed,
          changed_at = greatest(excluded.changed_at, schedule_items.changed_at + interval '1 millisecond')
        RETURNING session_id, is_removed, changed_at, (SELECT event_id FROM sessions WHERE id = session_id)`,
  );
}

/** Applies the rule of `mergeScheduleChanges` to the stored items. `changes` has at most one entry for a session. */
export async function upsertScheduleChanges(
  db: Database,
  userId: string,
  changes: readonly ScheduleChange[],
  now: Date,
): Promise<void> {
  const sessionIds = changes.map(change => change.sessionId);
  await executeStatement(
    db,
    sql`INSERT INTO schedule_items (user_id, session_id, is_removed, changed_at)
        SELECT ${userId}, id, "isRemoved", least("changedAt", ${now})
        FROM json_to_recordset(${JSON.stringify(changes)}) AS change ("sessionId" uuid, "isRemoved" boolean, "changedAt" timestamptz)
        JOIN (${selectVisibleSessions(userId, sessionIds)}) AS visible ON id = "sessionId"
        ORDER BY id
        ON CONFLICT (user_id, session_id) DO UPDATE SET is_removed = excluded.is_removed, changed_at = excluded.changed_at
        WHERE (excluded.changed_at, excluded.is_removed) > (schedule_items.changed_at, schedule_items.is_removed)`,
  );
}

/** Every item of the user, removed ones included, by the start of its session. */
export function listScheduleItems(db: Database, userId: string): Promise<ScheduleItem[]> {
  return queryRows(
    db,
    sql`SELECT session_id, event_id, is_removed, changed_at FROM schedule_items JOIN sessions ON id = session_id
        WHERE user_id = ${userId} ORDER BY starts_at, id`,
  );
}

export function listUpcomingEventIds(db: Database, userId: string, now: Date): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT DISTINCT event_id FROM schedule_items JOIN sessions ON id = session_id
        WHERE user_id = ${userId} AND NOT is_removed AND ends_at > ${now} ORDER BY event_id`,
  );
}

export interface ScheduleKey {
  userId: string;
  eventId: string;
}

export function listCalendarEntries(db: Database, {userId, eventId}: ScheduleKey): Promise<CalendarEntry[]> {
  return queryRows(
    db,
    sql`SELECT sessions.id, sessions.title, sessions.starts_at, sessions.ends_at, revision + events.version AS sequence,
          is_cancelled OR events.status = 'cancelled' AS is_cancelled,
          concat_ws(', ', rooms.name, nullif(events.venue, '')) AS location,
          concat_ws(${'\n\n'}::text, (
            SELECT string_agg(name, ', ' ORDER BY session_speakers.position)
            FROM session_speakers JOIN speakers ON speakers.id = speaker_id WHERE session_id = sessions.id
          ), nullif(sessions.description, '')) AS description
        FROM schedule_items JOIN sessions ON sessions.id = session_id JOIN events ON events.id = sessions.event_id
        LEFT JOIN rooms ON rooms.id = room_id
        WHERE user_id = ${userId} AND events.id = ${eventId} AND NOT is_removed ORDER BY sessions.starts_at, sessions.id`,
  );
}

export async function insertSubscription(
  db: Database,
  subscription: ScheduleKey & {tokenHash: Buffer; encryptedToken: Buffer},
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO calendar_subscriptions ${buildInsertValues(subscription)} ON CONFLICT DO NOTHING`,
  );
}

export function findSubscription(
  db: Database,
  {userId, eventId}: ScheduleKey,
): Promise<{encryptedToken: Buffer} | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT encrypted_token FROM calendar_subscriptions WHERE user_id = ${userId} AND event_id = ${eventId}`,
  );
}

export function findSubscribedSchedule(db: Database, tokenHash: Buffer): Promise<ScheduleKey | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT user_id, event_id FROM calendar_subscriptions WHERE token_hash = ${tokenHash}`,
  );
}

export async function deleteSubscription(db: Database, {userId, eventId}: ScheduleKey): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM calendar_subscriptions WHERE user_id = ${userId} AND event_id = ${eventId}`,
  );
}
