import type {User} from '../../../domain/api/accounts';
import type {LeadSharing} from '../../../domain/api/leads';
import {executeStatement, queryRow, queryRows, sql, type Database, type Sql} from '../../db/query';

const LEAD_SCANNING_EVENT_IDS = sql`
  SELECT event_id FROM sponsor_packages
  WHERE lead_scanning
    AND (NOT is_archived OR EXISTS (SELECT FROM sponsors WHERE package_id = sponsor_packages.id))`;

export function selectOptedOutUserIds(eventId: Sql | string): Sql {
  return sql`
    SELECT user_id FROM lead_opt_outs WHERE event_id = ${eventId}
    UNION ALL
    SELECT alias_id FROM lead_opt_outs JOIN ticket_holder_aliases USING (user_id) WHERE event_id = ${eventId}`;
}

export function getLeadSharing(db: Database, eventId: string, userId: string): Promise<LeadSharing> {
  return queryRow(
    db,
    sql`SELECT EXISTS (${LEAD_SCANNING_EVENT_IDS} AND event_id = ${eventId}) AS has_lead_scanning,
          ${userId}::uuid NOT IN (${selectOptedOutUserIds(eventId)}) AS is_sharing`,
  );
}

/** Does nothing when the event or the user does not exist. */
export async function saveLeadSharing(
  db: Database,
  eventId: string,
  userId: string,
  isSharing: boolean,
): Promise<void> {
  await executeStatement(
    db,
    isSharing
      ? sql`DELETE FROM lead_opt_outs
            WHERE event_id = ${eventId} AND (user_id = ${userId}
              OR user_id IN (SELECT alias_id FROM ticket_holder_aliases WHERE user_id = ${userId}))`
      : sql`INSERT INTO lead_opt_outs (event_id, user_id)
            SELECT events.id, users.id FROM events, users WHERE events.id = ${eventId} AND users.id = ${userId}
            ON CONFLICT DO NOTHING`,
  );
}

export function selectUnannouncedEventIds(now: Date): Sql {
  return sql`
    SELECT id FROM events
    WHERE id IN (${LEAD_SCANNING_EVENT_IDS}) AND status = 'published' AND ends_at > ${now}
      AND NOT EXISTS (SELECT FROM lead_announcements WHERE event_id = events.id)`;
}

/** Returns false when the event's announcement was already claimed. */
export async function claimLeadAnnouncement(db: Database, eventId: string): Promise<boolean> {
  return (
    (await executeStatement(
      db,
      sql`INSERT INTO lead_announcements VALUES (${eventId}) ON CONFLICT DO NOTHING`,
    )) > 0
  );
}

/** Once an event has no lead scanning, its ticket emails omit the notice, so turning it on again needs a new announcement. */
export async function resetLeadAnnouncement(db: Database, eventId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM lead_announcements
        WHERE event_id = ${eventId} AND NOT EXISTS (${LEAD_SCANNING_EVENT_IDS} AND event_id = ${eventId})`,
  );
}

export function listTicketHolders(db: Database, eventId: string): Promise<Pick<User, 'id' | 'email'>[]> {
  return queryRows(
    db,
    sql`SELECT id, email FROM users
        WHERE id IN (SELECT holder_user_id FROM tickets WHERE event_id = ${eventId} AND status <> 'void')`,
  );
}
