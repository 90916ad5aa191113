import type {ManagedSpeaker, Program, Room, Session, Track} from '../../../domain/api/program';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryOptionalValue,
  queryRows,
  queryValue,
  queryValues,
  raw,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {buildVisibleEventCondition} from '../events/queries';

export interface ProgramEntities {
  rooms: Room;
  tracks: Track;
  speakers: ManagedSpeaker;
  sessions: Session;
}
export type ProgramTable = keyof ProgramEntities;

const PUBLIC_SPEAKER_FIELDS = sql`'id', speakers.id, 'eventId', speakers.event_id, 'name', speakers.name,
  'affiliation', speakers.affiliation, 'bio', speakers.bio, 'photoUrl', build_file_url(speakers.photo_file_id)`;

/** For each table, its row as the API's entity. */
export const ENTITY_JSON: Record<ProgramTable, Sql> = {
  rooms: sql`json_build_object('id', rooms.id, 'eventId', rooms.event_id, 'name', rooms.name,
    'mapX', rooms.map_x, 'mapY', rooms.map_y)`,
  tracks: sql`json_build_object('id', tracks.id, 'eventId', tracks.event_id, 'name', tracks.name, 'color', tracks.color)`,
  speakers: sql`json_build_object(${PUBLIC_SPEAKER_FIELDS}, 'userId', speakers.user_id, 'email', speakers.email)`,
  sessions: sql`json_build_object('id', sessions.id, 'eventId', sessions.event_id, 'title', sessions.title,
    'description', sessions.description, 'roomId', sessions.room_id, 'trackId', sessions.track_id,
    'speakerIds', ARRAY(
      SELECT speaker_id FROM session_speakers WHERE session_id = sessions.id ORDER BY session_speakers.position),
    'startsAt', format_timestamp(sessions.starts_at), 'endsAt', format_timestamp(sessions.ends_at),
    'isCancelled', sessions.is_cancelled, 'slidesUrl', build_file_url(sessions.slides_file_id))`,
};

const PROGRAM_VERSION = sql`format('"%s-%s-%s"', events.id, events.version,
  (SELECT change_xid FROM program_versions WHERE event_id = events.id))`;

/** Returns undefined when the event does not exist, or is a draft and `viewerId` is not on its team. */
export function findProgramVersion(
  db: Database,
  eventId: string,
  viewerId: string | null,
): Promise<string | undefined> {
  return queryOptionalValue(
    db,
    sql`SELECT ${PROGRAM_VERSION} FROM events WHERE id = ${eventId}
        AND ${buildVisibleEventCondition(viewerId)}`,
  );
}

/** The `Program` as JSON text. It is one statement, so its parts and its version come from one snapshot. */
export function getProgramJson(db: Database, eventId: string): Promise<string> {
  return queryValue(
    db,
    sql`SELECT json_build_object(
          'version', ${PROGRAM_VERSION},
          'event', json_build_object('id', id, 'title', title, 'status', status, 'timezone', timezone, 'venue', venue,
            'startsAt', format_timestamp(starts_at), 'endsAt', format_timestamp(ends_at)),
          'mapImage', (
            SELECT json_build_object('id', id, 'url', build_file_url(id), 'width', width, 'height', height)
            FROM files WHERE id = events.map_file_id),
          'rooms', ARRAY(SELECT ${ENTITY_JSON.rooms} FROM rooms WHERE event_id = events.id ORDER BY position),
          'tracks', ARRAY(SELECT ${ENTITY_JSON.tracks} FROM tracks WHERE event_id = events.id ORDER BY position),
          'speakers', ARRAY(
            SELECT json_build_object(${PUBLIC_SPEAKER_FIELDS}) FROM speakers WHERE event_id = events.id ORDER BY name, id),
          'sessions', ARRAY(
            SELECT ${ENTITY_JSON.sessions} FROM sessions WHERE event_id = events.id
            ORDER BY starts_at, (SELECT position FROM rooms WHERE rooms.id = room_id) NULLS FIRST, title, id)
        )::text FROM events WHERE id = ${eventId}`,
  );
}

export async function getProgram(db: Database, eventId: string): Promise<Program> {
  return JSON.parse(await getProgramJson(db, eventId));
}

export function findProgramEntity<Table extends ProgramTable>(
  db: Database,
  table: Table,
  id: string,
): Promise<ProgramEntities[Table] | undefined> {
  return queryOptionalValue(db, sql`SELECT ${ENTITY_JSON[table]} FROM ${raw(table)} WHERE id = ${id}`);
}

export function listManagedSpeakers(db: Database, eventId: string): Promise<ManagedSpeaker[]> {
  return queryValues(
    db,
    sql`SELECT ${ENTITY_JSON.speakers} FROM speakers WHERE event_id = ${eventId} ORDER BY name, id`,
  );
}

export function countProgramRows(db: Database, table: ProgramTable, eventId: string): Promise<number> {
  return queryValue(db, sql`SELECT count(*) FROM ${raw(table)} WHERE event_id = ${eventId}`);
}

export function insertProgramRow(
  db: Database,
  table: ProgramTable,
  row: {id: string; eventId: string},
): Promise<number> {
  return executeStatement(db, sql`INSERT INTO ${raw(table)} ${buildInsertValues(row)}`);
}

export function updateProgramRow(
  db: Database,
  table: Exclude<ProgramTable, 'sessions'>,
  id: string,
  changes: object,
): Promise<number> {
  return executeStatement(db, sql`UPDATE ${raw(table)} SET ${buildAssignments(changes)} WHERE id = ${id}`);
}

export function updateSessionRow(db: Database, sessionId: string, changes: object): Promise<number> {
  return executeStatement(
    db,
    sql`UPDATE sessions SET ${buildAssignments(changes)}, revision = revision + 1 WHERE id = ${sessionId}`,
  );
}

export async function deleteProgramRow(db: Database, table: ProgramTable, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM ${raw(table)} WHERE id = ${id}`);
}

export async function replaceSessionSpeakers(
  db: Database,
  eventId: string,
  sessions: readonly Pick<Session, 'id' | 'speakerIds'>[],
): Promise<void> {
  const rows = sessions.flatMap(({id, speakerIds}) =>
    [...new Set(speakerIds)].map(speakerId => ({id, speakerId})),
  );
  await executeStatement(
    db,
    sql`DELETE FROM session_speakers WHERE session_id = ANY(${sessions.map(({id}) => id)})`,
  );
  await executeStatement(
    db,
    sql`INSERT INTO session_speakers (event_id, session_id, speaker_id, position)
        SELECT ${eventId}, * FROM unnest(${rows.map(row => row.id)}::uuid[], ${rows.map(row => row.speakerId)}::uuid[])
          WITH ORDINALITY`,
  );
}

/** The speaker linked to `userId`, else an unlinked one with `email`. */
export function findSpeakerOfUser(
  db: Database,
  eventId: string,
  userId: string,
  email: string | null,
): Promise<{id: string} | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM speakers WHERE event_id = ${eventId} AND (user_id = ${userId} OR (user_id IS NULL AND email = ${email}))
        ORDER BY user_id NULLS LAST LIMIT 1`,
  );
}

export async function countScheduleItems(db: Database, eventId: string): Promise<Record<string, number>> {
  const rows = await queryRows<{sessionId: string; count: number}>(
    db,
    sql`SELECT session_id, count(*) FROM schedule_items JOIN sessions ON sessions.id = session_id
        WHERE event_id = ${eventId} AND NOT is_removed GROUP BY session_id`,
  );
  return Object.fromEntries(rows.map(({sessionId, count}) => [sessionId, count]));
}

export interface RecipientGroup {
  userIds: string[];
  /** How many of the given sessions each of these users has in their schedule. */
  sessionCount: number;
  /** That session, when `sessionCount` is 1. */
  sessionId: string | null;
}

export function groupScheduleOwners(db: Database, sessionIds: readonly string[]): Promise<RecipientGroup[]> {
  return queryRows(
    db,
    sql`SELECT array_agg(user_id) AS user_ids, session_count, session_id FROM (
          SELECT user_id, count(*) AS session_count, CASE WHEN count(*) = 1 THEN min(session_id::text) END AS session_id
          FROM schedule_items WHERE session_id = ANY(${sessionIds}) AND NOT is_removed GROUP BY user_id) AS owners
        GROUP BY session_count, session_id`,
  );
}

export function listSpeakerUserIds(db: Database, sessionIds: readonly string[]): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT user_id FROM session_speakers JOIN speakers ON speakers.id = speaker_id
        WHERE session_id = ANY(${sessionIds}) AND user_id IS NOT NULL`,
  );
}
