import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import type {PaymentRecord, Purchase} from './types';

/** Polls queued by one scan. Keeps a backlog at a slow processor from occupying the job worker. */
const REFUND_POLL_BATCH_SIZE = 2;

const PAYMENT_COLUMNS = sql`id, purpose, purchase_id, org_id, event_id, user_id, payer_name, payer_email, description,
  amount_cents, goods_value_cents, currency, method, status, is_fulfilled, checkout_url, expires_at, succeeded_at,
  created_at`;

interface PaymentChanges extends Partial<
  Pick<PaymentRecord, 'status' | 'isFulfilled' | 'checkoutUrl' | 'amountCents'>
> {
  currency?: string;
  expiresAt?: Date;
  succeededAt?: Date;
  nextReconciliationAt?: Date | null;
}

export function insertPayment(
  db: Database,
  payment: Purchase & PaymentChanges & Pick<PaymentRecord, 'method'> & {createdAt: Date},
): Promise<PaymentRecord> {
  return queryRow(db, sql`INSERT INTO payments ${buildInsertValues(payment)} RETURNING ${PAYMENT_COLUMNS}`);
}

export function updatePayment(
  db: Database,
  paymentId: string,
  changes: PaymentChanges,
): Promise<PaymentRecord> {
  return queryRow(
    db,
    sql`UPDATE payments SET ${buildAssignments(changes)} WHERE id = ${paymentId} RETURNING ${PAYMENT_COLUMNS}`,
  );
}

function selectPayments(condition: Sql): Sql {
  return sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE ${condition}`;
}

export function getPayment(db: Database, paymentId: string): Promise<PaymentRecord> {
  return queryRow(db, selectPayments(sql`id = ${paymentId}`));
}

export function findOrganizationPayment(
  db: Database,
  orgId: string,
  paymentId: string,
): Promise<PaymentRecord | undefined> {
  return queryOptionalRow(db, selectPayments(sql`id = ${paymentId} AND org_id = ${orgId}`));
}

export function findUndecidedPayment(db: Database, purchaseId: string): Promise<PaymentRecord | undefined> {
  return queryOptionalRow(
    db,
    selectPayments(sql`purchase_id = ${purchaseId} AND status IN ('open', 'processing')`),
  );
}

export function findFulfilledPayment(db: Database, purchaseId: string): Promise<PaymentRecord | undefined> {
  return queryOptionalRow(db, selectPayments(sql`purchase_id = ${purchaseId} AND is_fulfilled`));
}

/** Makes the purchase's undecided payment due for cancellation at the processor. */
export async function expireUndecidedPayment(db: Database, purchaseId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE payments SET expires_at = ${now}, next_reconciliation_at = ${now}
        WHERE purchase_id = ${purchaseId} AND status IN ('open', 'processing')`,
  );
}

export function selectDuePaymentIds(now: Date): Sql {
  return sql`SELECT id FROM payments WHERE next_reconciliation_at <= ${now} AND status <> 'succeeded'`;
}

export function selectRefundPollPaymentIds(now: Date): Sql {
  return sql`SELECT id FROM payments WHERE next_reconciliation_at <= ${now} AND status = 'succeeded'
    ORDER BY next_reconciliation_at, id LIMIT ${REFUND_POLL_BATCH_SIZE}`;
}
