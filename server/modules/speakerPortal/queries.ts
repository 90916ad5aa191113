import type {SpeakerDetail, SpeakerPortal} from '../../../domain/api/speakerPortal';
import {
  executeStatement,
  queryOptionalRow,
  queryOptionalValue,
  queryValues,
  sql,
  type Database,
} from '../../db/query';
import {EVENT_SUMMARY_JSON} from '../events/queries';
import {ENTITY_JSON} from '../program/queries';

const SPEAKER_DETAIL_JSON = sql`${ENTITY_JSON.speakers}::jsonb || jsonb_build_object(
  'invitationStatus', coalesce((
    SELECT CASE WHEN auth_provider IS NULL THEN 'invited' ELSE 'joined' END FROM users WHERE id = speakers.user_id), 'none'),
  'remindedAt', (SELECT format_timestamp(sent_at) FROM speaker_reminders WHERE speaker_id = speakers.id),
  'sessions', ARRAY(
    SELECT jsonb_build_object('id', sessions.id, 'title', sessions.title, 'roomName', rooms.name,
      'startsAt', format_timestamp(sessions.starts_at), 'endsAt', format_timestamp(sessions.ends_at),
      'isCancelled', is_cancelled, 'slidesUrl', build_file_url(files.id), 'slidesByteCount', files.byte_count)
    FROM session_speakers JOIN sessions ON sessions.id = session_id
    LEFT JOIN rooms ON rooms.id = room_id LEFT JOIN files ON files.id = slides_file_id
    WHERE speaker_id = speakers.id ORDER BY sessions.starts_at))`;

const SELECT_PORTALS = sql`
  SELECT ${SPEAKER_DETAIL_JSON} || jsonb_build_object('event', ${EVENT_SUMMARY_JSON})
  FROM speakers JOIN events ON events.id = speakers.event_id JOIN organizations ON organizations.id = events.org_id`;

export function listSpeakerDetails(db: Database, eventId: string): Promise<SpeakerDetail[]> {
  return queryValues(
    db,
    sql`SELECT ${SPEAKER_DETAIL_JSON} FROM speakers WHERE event_id = ${eventId} ORDER BY name, id`,
  );
}

export function listUserPortals(db: Database, userId: string): Promise<SpeakerPortal[]> {
  return queryValues(
    db,
    sql`${SELECT_PORTALS} WHERE speakers.user_id = ${userId} ORDER BY events.starts_at DESC`,
  );
}

export function findSpeakerPortal(db: Database, speakerId: string): Promise<SpeakerPortal | undefined> {
  return queryOptionalValue(db, sql`${SELECT_PORTALS} WHERE speakers.id = ${speakerId}`);
}

export async function recordReminders(db: Database, speakerIds: readonly string[], now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO speaker_reminders (speaker_id, sent_at) SELECT unnest(${speakerIds}::uuid[]), ${now}
        ON CONFLICT (speaker_id) DO UPDATE SET sent_at = excluded.sent_at`,
  );
}

export interface SpeakerSessionKey {
  speakerId: string;
  sessionId: string;
}

/** Returns undefined when the session is not one of the speaker's. */
export function findSessionSlides(
  db: Database,
  {speakerId, sessionId}: SpeakerSessionKey,
): Promise<{slidesFileId: string | null} | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT slides_file_id FROM session_speakers JOIN sessions ON sessions.id = session_id
        WHERE session_id = ${sessionId} AND speaker_id = ${speakerId}`,
  );
}
