import type {NotificationPreferences} from '../../../domain/api/notifications';
import {executeStatement, queryOptionalValue, queryRow, sql, type Database, type Sql} from '../../db/query';

export function buildSmsConsentCondition(userId: Sql, phone: Sql): Sql {
  return sql`(NOT EXISTS (SELECT FROM sms_opt_outs WHERE sms_opt_outs.phone = ${phone})
    AND NOT EXISTS (
      SELECT FROM notification_preferences WHERE notification_preferences.user_id = ${userId} AND NOT allows_sms))`;
}

export function buildEmailConsentCondition(orgId: Sql | string, email: Sql): Sql {
  return sql`NOT EXISTS (
    SELECT FROM email_opt_outs WHERE email_opt_outs.org_id = ${orgId} AND email_hash = hash_email(${email}))`;
}

export function getPreferences(db: Database, userId: string): Promise<NotificationPreferences> {
  const allowsEmail = buildEmailConsentCondition(sql`organizations.id`, sql`users.email`);
  return queryRow(
    db,
    sql`SELECT coalesce(allows_sms, true) AS allows_sms,
          EXISTS (SELECT FROM sms_opt_outs WHERE sms_opt_outs.phone = users.phone) AS has_replied_stop,
          (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'allowsEmail', ${allowsEmail}) ORDER BY name), '[]')
           FROM organizations WHERE id IN (
             SELECT org_id FROM tickets JOIN events ON events.id = event_id WHERE holder_user_id = users.id)) AS organizations
        FROM users LEFT JOIN notification_preferences ON user_id = users.id WHERE users.id = ${userId}`,
  );
}

export async function setSmsPreference(db: Database, userId: string, allowsSms: boolean): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO notification_preferences (user_id, allows_sms) VALUES (${userId}, ${allowsSms})
        ON CONFLICT (user_id) DO UPDATE SET allows_sms = excluded.allows_sms`,
  );
}

export async function setEmailPreference(
  db: Database,
  orgId: string,
  emailHash: Buffer,
  allowsEmail: boolean,
): Promise<void> {
  await executeStatement(
    db,
    allowsEmail
      ? sql`DELETE FROM email_opt_outs WHERE org_id = ${orgId} AND email_hash = ${emailHash}`
      : sql`INSERT INTO email_opt_outs (org_id, email_hash)
            SELECT id, ${emailHash} FROM organizations WHERE id = ${orgId} ON CONFLICT DO NOTHING`,
  );
}

export function findOrganizationName(db: Database, orgId: string): Promise<string | undefined> {
  return queryOptionalValue(db, sql`SELECT name FROM organizations WHERE id = ${orgId}`);
}
