import type {InboxNotification} from '../../../domain/api/notifications';
import {buildSequencePageClause} from '../../db/pagination';
import {executeStatement, queryOptionalRow, queryRows, sql, type Database} from '../../db/query';
import type {EmailMessage} from '../../templates/email';
import {buildSmsConsentCondition} from './preferenceQueries';

/** `title` and `body` name no other user, since a notification outlives that user's account. */
export interface NotificationContent extends Pick<
  InboxNotification,
  'eventId' | 'kind' | 'title' | 'body' | 'linkPath'
> {
  /** A user gets at most one notification per key, which makes a repeated job harmless. */
  deduplicationKey?: string;
}

/** Returns each user for whom a row was inserted. `phone` is null unless they accept SMS. */
export function insertNotifications(
  db: Database,
  userIds: readonly string[],
  content: NotificationContent,
  now: Date,
): Promise<{id: string; email: string | null; phone: string | null}[]> {
  return queryRows(
    db,
    sql`WITH inserted AS (
          INSERT INTO notifications (user_id, event_id, kind, title, body, link_path, deduplication_key, created_at)
          SELECT id, ${content.eventId}, ${content.kind}, ${content.title}, ${content.body}, ${content.linkPath},
            ${content.deduplicationKey ?? null}, ${now}
          FROM users WHERE id = ANY(${userIds})
          ON CONFLICT DO NOTHING RETURNING user_id)
        SELECT id, email, CASE WHEN ${buildSmsConsentCondition(sql`users.id`, sql`users.phone`)} THEN phone END AS phone
        FROM inserted JOIN users ON users.id = user_id`,
  );
}

export function listNotifications(
  db: Database,
  userId: string,
  cursor?: number,
): Promise<InboxNotification[]> {
  return queryRows(
    db,
    sql`SELECT id, sequence_number, event_id, kind, title, body, link_path, created_at, read_at
        FROM notifications WHERE user_id = ${userId} ${buildSequencePageClause(cursor)}`,
  );
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  notificationIds: readonly string[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE notifications SET read_at = ${now}
        WHERE user_id = ${userId} AND read_at IS NULL AND id = ANY(${notificationIds})`,
  );
}

export function findEmailOrganization(
  db: Database,
  eventId: string | null,
): Promise<(EmailMessage['organization'] & {id: string}) | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id, name, contact_email FROM organizations WHERE id = (SELECT org_id FROM events WHERE id = ${eventId})`,
  );
}
