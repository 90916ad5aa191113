import type {Organization} from '../../../domain/api/organizations';
import type {FailedRefund, PayoutBalance} from '../../../domain/api/payouts';
import {
  executeStatement,
  queryOptionalValue,
  queryRows,
  queryValue,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export function selectRefundScope(refundId: string): Sql {
  return sql`SELECT org_id, event_id, NULL::uuid AS owner_id
    FROM refunds JOIN payments ON payments.id = payment_id WHERE refunds.id = ${refundId}`;
}

export function selectDuePayoutAccountIds(now: Date): Sql {
  return sql`SELECT id FROM organizations LEFT JOIN payout_account_polls ON org_id = id
    WHERE payout_status = 'pending' AND coalesce(next_poll_at <= ${now}, true)`;
}

/** The interval is a tenth of the time since the first poll, from 30 seconds to 15 minutes. */
export async function scheduleNextPoll(db: Database, orgId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO payout_account_polls AS polls (org_id, first_polled_at, next_poll_at)
        VALUES (${orgId}, ${now}, ${now}::timestamptz + interval '30 seconds')
        ON CONFLICT (org_id) DO UPDATE SET next_poll_at = greatest(excluded.next_poll_at,
          ${now}::timestamptz + least((${now}::timestamptz - polls.first_polled_at) / 10, interval '15 minutes'))`,
  );
}

export function listBalances(db: Database, orgId: string): Promise<PayoutBalance[]> {
  return queryRows(
    db,
    sql`SELECT currency, is_card, sum(amount_cents) AS collected_cents, sum(refunded_cents) AS refunded_cents,
          sum(amount_cents - refunded_cents) AS net_cents
        FROM (
          SELECT currency, method = 'card' AS is_card, payments.amount_cents,
            coalesce(sum(refunds.amount_cents), 0) AS refunded_cents
          FROM payments LEFT JOIN refunds ON payment_id = payments.id AND refunds.status <> 'failed'
          WHERE org_id = ${orgId} AND payments.status = 'succeeded' GROUP BY payments.id) AS settled_payments
        GROUP BY currency, is_card ORDER BY is_card DESC, currency`,
  );
}

export function listFailedRefunds(db: Database, orgId: string): Promise<FailedRefund[]> {
  return queryRows(
    db,
    sql`SELECT refunds.id, refunds.amount_cents, currency, payer_name, description
        FROM refunds JOIN payments ON payments.id = payment_id
        WHERE org_id = ${orgId} AND refunds.status = 'failed' ORDER BY refunds.created_at LIMIT 100`,
  );
}

export function findFailedRefundPaymentId(db: Database, refundId: string): Promise<string | undefined> {
  return queryOptionalValue(
    db,
    sql`SELECT payment_id FROM refunds WHERE id = ${refundId} AND status = 'failed'`,
  );
}

/** The processor would answer the old reference with the old failure. Returns false unless the refund had failed. */
export async function reopenFailedRefund(
  db: Database,
  refundId: string,
  requestedBy: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`UPDATE refunds SET status = 'pending', processor_reference = DEFAULT, requested_by = ${requestedBy},
          attempt_count = 0, next_attempt_at = ${now}
        WHERE id = ${refundId} AND status = 'failed'`,
  );
  return rowCount > 0;
}

/** Stores `accountId` unless the organization already has one, and returns the one in force. */
export function claimPayoutAccount(db: Database, orgId: string, accountId: string): Promise<string> {
  return queryValue(
    db,
    sql`UPDATE organizations
        SET payout_account_id = coalesce(payout_account_id, ${accountId}),
          payout_status = CASE payout_status WHEN 'none' THEN 'pending' ELSE payout_status END
        WHERE id = ${orgId} RETURNING payout_account_id`,
  );
}

export async function updatePayoutStatus(
  db: Database,
  orgId: string,
  status: Organization['payoutStatus'],
): Promise<void> {
  await executeStatement(db, sql`UPDATE organizations SET payout_status = ${status} WHERE id = ${orgId}`);
}
