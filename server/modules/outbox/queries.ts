import {executeStatement, queryOptionalRow, queryValues, sql, type Database, type Sql} from '../../db/query';
import {buildAttemptClaim} from '../../jobs/job';

export function insertDeliveries(
  db: Database,
  encryptedMessages: Buffer[],
  now: Date,
  expiresAt: Date,
): Promise<string[]> {
  return queryValues(
    db,
    sql`INSERT INTO email_deliveries (id, encrypted_message, next_attempt_at, expires_at)
        SELECT gen_random_uuid(), message, ${now}, ${expiresAt} FROM unnest(${encryptedMessages}::bytea[]) AS message
        RETURNING id`,
  );
}

export function selectDueDeliveryIds(now: Date): Sql {
  return sql`SELECT id FROM email_deliveries WHERE next_attempt_at <= ${now}`;
}

export function claimDelivery(
  db: Database,
  deliveryId: string,
  now: Date,
): Promise<{encryptedMessage: Buffer; isExpired: boolean} | undefined> {
  return queryOptionalRow(
    db,
    sql`UPDATE email_deliveries SET ${buildAttemptClaim(now)}
        WHERE id = ${deliveryId} AND next_attempt_at <= ${now}
        RETURNING encrypted_message, attempt_count > 1 AND expires_at <= ${now} AS is_expired`,
  );
}

export async function deleteDelivery(db: Database, deliveryId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM email_deliveries WHERE id = ${deliveryId}`);
}
