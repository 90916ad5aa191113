import type {PaymentMethod, PaymentPurpose, RefundStatus} from '../../../domain/api/payments';
import type {RevenueTotals} from '../../../domain/api/reports';
import {queryRows, queryValues, sql, type Database} from '../../db/query';

export interface LedgerEntry {
  kind: 'payment' | 'refund' | 'dispute';
  status: RefundStatus;
  occurredAt: string;
  source: PaymentPurpose;
  method: PaymentMethod;
  description: string;
  payerName: string;
  payerEmail: string | null;
  paymentId: string;
  reference: string;
  /** The effect on net revenue: negative for a refund, and 0 for one that failed. */
  netCents: number;
  owedCents: number;
}

const PAYMENT_COLUMNS = sql`payments.event_id, purpose AS source, method, description, payer_name, payer_email,
  payments.id AS payment_id`;

/** Every succeeded payment and its refunds. All revenue figures and the CSV derive from this. */
const LEDGER = sql`(
  SELECT id, ${PAYMENT_COLUMNS}, 'payment' AS kind, status, coalesce(succeeded_at, created_at) AS occurred_at,
    id::text AS reference, amount_cents AS net_cents, 0 AS owed_cents
  FROM payments WHERE status = 'succeeded'
  UNION ALL
  SELECT refunds.id, ${PAYMENT_COLUMNS}, CASE origin WHEN 'dispute' THEN 'dispute' ELSE 'refund' END, refunds.status,
    refunds.created_at, processor_reference,
    CASE refunds.status WHEN 'failed' THEN 0 ELSE -refunds.amount_cents END,
    CASE refunds.status WHEN 'failed' THEN refunds.amount_cents ELSE 0 END
  FROM refunds JOIN payments ON payments.id = refunds.payment_id WHERE payments.status = 'succeeded') AS ledger`;

const LEDGER_ORDER = sql`ORDER BY occurred_at, net_cents DESC`;

export function listLedgerEntryIds(db: Database, eventId: string): Promise<string[]> {
  return queryValues(db, sql`SELECT id FROM ${LEDGER} WHERE event_id = ${eventId} ${LEDGER_ORDER}`);
}

export function listLedgerEntries(db: Database, entryIds: readonly string[]): Promise<LedgerEntry[]> {
  return queryRows(db, sql`SELECT * FROM ${LEDGER} WHERE id = ANY(${entryIds}) ${LEDGER_ORDER}`);
}

export type RevenueGroup = RevenueTotals & Pick<LedgerEntry, 'source' | 'method'>;

export function listRevenueGroups(db: Database, eventId: string): Promise<RevenueGroup[]> {
  return queryRows(
    db,
    sql`SELECT source, method, count(*) FILTER (WHERE kind = 'payment') AS payment_count,
          sum(greatest(net_cents, 0)) AS gross_cents, -sum(least(net_cents, 0)) AS refunded_cents,
          sum(net_cents) AS net_cents, sum(owed_cents) AS failed_refund_cents,
          -coalesce(sum(net_cents) FILTER (WHERE status = 'pending'), 0) AS pending_refund_cents
        FROM ${LEDGER} WHERE event_id = ${eventId} GROUP BY source, method`,
  );
}
