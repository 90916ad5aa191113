import type {RefundStatus} from '../../../domain/api/payments';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {buildAttemptClaim} from '../../jobs/job';

export interface RefundRecord {
  id: string;
  paymentId: string;
  amountCents: number;
  status: RefundStatus;
  origin: 'turnout' | 'processor' | 'dispute';
  processorReference: string;
}

interface NewRefund extends Omit<RefundRecord, 'id' | 'processorReference'> {
  processorReference?: string;
  requestedBy?: string | null;
  nextAttemptAt?: Date;
  createdAt: Date;
}

const REFUND_COLUMNS = sql`id, payment_id, amount_cents, status, origin, processor_reference`;

export function insertRefund(db: Database, refund: NewRefund): Promise<RefundRecord> {
  return queryRow(db, sql`INSERT INTO refunds ${buildInsertValues(refund)} RETURNING ${REFUND_COLUMNS}`);
}

export function listRefunds(db: Database, paymentId: string): Promise<RefundRecord[]> {
  return queryRows(
    db,
    sql`SELECT ${REFUND_COLUMNS} FROM refunds WHERE payment_id = ${paymentId} ORDER BY created_at`,
  );
}

export function selectDueRefundIds(now: Date): Sql {
  return sql`SELECT id FROM refunds WHERE next_attempt_at <= ${now}`;
}

export function claimRefund(db: Database, refundId: string, now: Date): Promise<RefundRecord | undefined> {
  return queryOptionalRow(
    db,
    sql`UPDATE refunds SET ${buildAttemptClaim(now)} WHERE id = ${refundId} AND next_attempt_at <= ${now}
        RETURNING ${REFUND_COLUMNS}`,
  );
}

/** Matches on the reference too, so that the answer to an earlier attempt cannot settle a retried refund. */
export async function settleRefund(
  db: Database,
  refund: RefundRecord,
  status: 'succeeded' | 'failed',
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE refunds SET status = ${status}, next_attempt_at = NULL
        WHERE id = ${refund.id} AND processor_reference = ${refund.processorReference}`,
  );
}

/** Lowers a refund by `reductionCents`, and deletes it when nothing remains. */
export async function reduceRefund(
  db: Database,
  refund: RefundRecord,
  reductionCents: number,
): Promise<void> {
  await executeStatement(
    db,
    reductionCents < refund.amountCents
      ? sql`UPDATE refunds SET amount_cents = amount_cents - ${reductionCents} WHERE id = ${refund.id}`
      : sql`DELETE FROM refunds WHERE id = ${refund.id}`,
  );
}
