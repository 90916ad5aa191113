import type {Broadcast} from '../../../domain/api/broadcasts';
import type {EventSummary} from '../../../domain/api/events';
import {executeStatement, queryRows, sql, type Database, type Sql} from '../../db/query';
import {buildAttemptClaim} from '../../jobs/job';
import {buildAudienceTables, buildConsentCondition} from './audienceQueries';

export interface Delivery {
  id: number;
  userId: string | null;
  address: string;
  attemptCount: number;
  hasConsent: boolean;
}

/** A `deferred` delivery falls due again. */
export type DeliveryOutcome = 'sent' | 'skipped' | 'failed' | 'deferred';

const NEXT_ATTEMPT_TIME = sql`(SELECT min(next_attempt_at) FROM broadcast_deliveries WHERE broadcast_id = broadcasts.id)`;

/** Resolves the audience into one row for each distinct address. */
export async function insertDeliveries(
  db: Database,
  event: EventSummary,
  broadcast: Broadcast,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`WITH ${buildAudienceTables(event, broadcast)},
          inserted AS (
            INSERT INTO broadcast_deliveries (broadcast_id, user_id, address, next_attempt_at)
            SELECT ${broadcast.id}, user_id, address, ${now} FROM reachable ON CONFLICT DO NOTHING RETURNING id)
        UPDATE broadcasts SET status = 'sending', recipient_count = (SELECT count(*) FROM audience),
          skipped_count = (SELECT count(*) FROM audience) - (SELECT count(*) FROM inserted)
        WHERE id = ${broadcast.id}`,
  );
}

/** Broadcasts that have a delivery due, or none left and so only need finishing. */
function selectActiveBroadcasts(now: Date): Sql {
  return sql`SELECT * FROM broadcasts WHERE status = 'sending' AND coalesce(${NEXT_ATTEMPT_TIME} <= ${now}, true)`;
}

export function selectActiveChannels(now: Date): Sql {
  return sql`SELECT DISTINCT channel AS id FROM (${selectActiveBroadcasts(now)}) AS active`;
}

/** The order is random, so that a slow broadcast cannot starve another. */
export function listActiveBroadcasts(db: Database, channel: string, now: Date): Promise<Broadcast[]> {
  return queryRows(db, sql`${selectActiveBroadcasts(now)} AND channel = ${channel} ORDER BY random()`);
}

export function claimDeliveries(
  db: Database,
  event: EventSummary,
  broadcast: Broadcast,
  limit: number,
  now: Date,
): Promise<Delivery[]> {
  return queryRows(
    db,
    sql`UPDATE broadcast_deliveries AS recipient SET ${buildAttemptClaim(now)}
        WHERE id = ANY(ARRAY(
          SELECT id FROM broadcast_deliveries WHERE broadcast_id = ${broadcast.id} AND next_attempt_at <= ${now}
          ORDER BY next_attempt_at LIMIT ${limit} FOR UPDATE SKIP LOCKED))
        RETURNING id, user_id, address, attempt_count, ${buildConsentCondition(event, broadcast.channel)} AS has_consent`,
  );
}

export async function recordOutcomes(
  db: Database,
  broadcastId: string,
  {sent, skipped, failed}: Record<DeliveryOutcome, number[]>,
): Promise<void> {
  await executeStatement(
    db,
    sql`WITH sent AS (DELETE FROM broadcast_deliveries WHERE id = ANY(${sent}) RETURNING id),
          skipped AS (DELETE FROM broadcast_deliveries WHERE id = ANY(${skipped}) RETURNING id),
          failed AS (UPDATE broadcast_deliveries SET next_attempt_at = NULL WHERE id = ANY(${failed}) RETURNING id)
        UPDATE broadcasts SET sent_count = sent_count + (SELECT count(*) FROM sent),
          skipped_count = skipped_count + (SELECT count(*) FROM skipped),
          failed_count = failed_count + (SELECT count(*) FROM failed)
        WHERE id = ${broadcastId}`,
  );
}

/** Does nothing while a delivery is pending. A recipient whose account was deleted meanwhile counts as skipped. */
export async function finishBroadcast(db: Database, broadcastId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE broadcasts SET failed_count = row_count, skipped_count = recipient_count - sent_count - row_count,
          status = CASE WHEN sent_count = 0 AND row_count > 0 THEN 'failed' ELSE 'sent' END
        FROM (SELECT count(*) AS row_count FROM broadcast_deliveries WHERE broadcast_id = ${broadcastId}) AS remaining
        WHERE id = ${broadcastId} AND ${NEXT_ATTEMPT_TIME} IS NULL`,
  );
}

export async function resetFailedDeliveries(db: Database, broadcastId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`WITH reset AS (
          UPDATE broadcast_deliveries SET attempt_count = 0, next_attempt_at = ${now}
          WHERE broadcast_id = ${broadcastId} AND next_attempt_at IS NULL)
        UPDATE broadcasts SET status = 'sending', failed_count = 0 WHERE id = ${broadcastId} AND failed_count > 0`,
  );
}
