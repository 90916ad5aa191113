import type {InboxNotification} from '../../../domain/api/notifications';
import {queryOptionalRow, queryRows, queryValues, sql, type Database} from '../../db/query';
import type {EmailMessage} from '../../templates/email';

export interface NotificationContent extends Pick<
  InboxNotification,
  'eventId' | 'kind' | 'title' | 'body' | 'linkPath'
> {
  /** A user gets at most one notification per key, which makes a repeated job harmless. */
  deduplicationKey?: string;
}

/** Returns the email address of each user for whom a row was inserted. */
export function insertNotifications(
  db: Database,
  userIds: readonly string[],
  content: NotificationContent,
  now: Date,
): Promise<string[]> {
  return queryValues(
    db,
    sql`WITH inserted AS (
          INSERT INTO notifications (user_id, event_id, kind, title, body, link_path, deduplication_key, created_at)
          SELECT id, ${content.eventId}, ${content.kind}, ${content.title}, ${content.body}, ${content.linkPath},
            ${content.deduplicationKey ?? null}, ${now}
          FROM users WHERE id = ANY(${userIds})
          ON CONFLICT DO NOTHING RETURNING user_id)
        SELECT email FROM inserted JOIN users ON users.id = user_id WHERE email IS NOT NULL`,
  );
}

export function listNotifications(db: Database, userId: string): Promise<InboxNotification[]> {
  return queryRows(
    db,
    sql`SELECT id, event_id, kind, title, body, link_path, created_at, read_at
        FROM notifications WHERE user_id = ${userId} ORDER BY created_at DESC LIMIT 200`,
  );
}

export function findEmailOrganization(
  db: Database,
  eventId: string | null,
): Promise<EmailMessage['organization']> {
  return queryOptionalRow(
    db,
    sql`SELECT name, contact_email FROM organizations WHERE id = (SELECT org_id FROM events WHERE id = ${eventId})`,
  );
}
