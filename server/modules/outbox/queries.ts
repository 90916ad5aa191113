import {
  executeStatement,
  queryOptionalRow,
  queryValues,
  raw,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {buildAttemptClaim} from '../../jobs/job';

export type OutboxTable = 'email_deliveries' | 'sms_deliveries';

export function insertDeliveries(
  db: Database,
  table: OutboxTable,
  encryptedMessages: Buffer[],
  now: Date,
  expiresAt: Date,
): Promise<string[]> {
  return queryValues(
    db,
    sql`INSERT INTO ${raw(table)} (id, encrypted_message, next_attempt_at, expires_at)
        SELECT gen_random_uuid(), message, ${now}, ${expiresAt} FROM unnest(${encryptedMessages}::bytea[]) AS message
        RETURNING id`,
  );
}

export function selectDueDeliveryIds(table: OutboxTable, now: Date): Sql {
  return sql`SELECT id FROM ${raw(table)} WHERE next_attempt_at <= ${now}`;
}

export function claimDelivery(
  db: Database,
  table: OutboxTable,
  deliveryId: string,
  now: Date,
): Promise<{encryptedMessage: Buffer; isExpired: boolean} | undefined> {
  return queryOptionalRow(
    db,
    sql`UPDATE ${raw(table)} SET ${buildAttemptClaim(now)}
        WHERE id = ${deliveryId} AND next_attempt_at <= ${now}
        RETURNING encrypted_message, attempt_count > 1 AND expires_at <= ${now} AS is_expired`,
  );
}

export async function deleteDelivery(db: Database, table: OutboxTable, deliveryId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM ${raw(table)} WHERE id = ${deliveryId}`);
}

export async function hasSmsOptOut(db: Database, phone: string): Promise<boolean> {
  return (await executeStatement(db, sql`SELECT FROM sms_opt_outs WHERE phone = ${phone}`)) > 0;
}

/** Returns false when `phone` had already opted out. */
export async function insertSmsOptOut(db: Database, phone: string): Promise<boolean> {
  return (
    (await executeStatement(db, sql`INSERT INTO sms_opt_outs VALUES (${phone}) ON CONFLICT DO NOTHING`)) > 0
  );
}

export async function deleteSmsOptOut(db: Database, phone: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM sms_opt_outs WHERE phone = ${phone}`);
}
