import type {Receipt} from '../../../domain/api/receipts';
import {
  executeStatement,
  queryRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {EVENT_SUMMARY_JSON} from '../events/queries';

const IS_UNNUMBERED = sql`status = 'succeeded' AND receipt_number IS NULL`;

/** The goods value of an order counts only the seats that were not refunded. */
function selectReceipts(condition: Sql): Sql {
  return sql`
    SELECT payments.id AS payment_id, receipt_number AS number, purpose, purchase_id, payments.status, is_fulfilled,
      method, ${EVENT_SUMMARY_JSON} AS event, coalesce(issuer_name, organizations.name) AS organization_name,
      issuer_tax_id AS organization_tax_id,
      contact_email AS organization_email, payer_name, payer_email, payments.description, amount_cents,
      payments.currency, coalesce(succeeded_at, payments.created_at) AS date,
      coalesce((SELECT unit_goods_value_cents * seat_count FROM orders WHERE orders.id = purchase_id),
        goods_value_cents) AS goods_value_cents,
      (SELECT coalesce(json_agg(json_build_object('amountCents', refunds.amount_cents, 'status', refunds.status)
         ORDER BY refunds.created_at), '[]') FROM refunds WHERE payment_id = payments.id) AS refunds,
      (SELECT nullif(thank_you_message, '') FROM fundraising_settings
       WHERE fundraising_settings.event_id = events.id AND purpose = 'donation') AS thank_you_message
    FROM payments JOIN events ON events.id = payments.event_id JOIN organizations ON organizations.id = events.org_id
    WHERE ${condition}`;
}

export function getReceipt(db: Database, paymentId: string): Promise<Receipt> {
  return queryRow(db, selectReceipts(sql`payments.id = ${paymentId}`));
}

export function listUserReceipts(db: Database, userId: string): Promise<Receipt[]> {
  return queryRows(
    db,
    sql`${selectReceipts(sql`payments.user_id = ${userId} AND payments.status = 'succeeded'`)} ORDER BY date DESC`,
  );
}

export function selectUnnumberedOrgIds(): Sql {
  return sql`SELECT DISTINCT org_id AS id FROM payments WHERE ${IS_UNNUMBERED}`;
}

/** Continues the organization's sequence, and returns the numbered payments' IDs. The caller holds the sequence's lock. */
export function updateReceiptNumbers(db: Database, orgId: string): Promise<string[]> {
  return queryValues(
    db,
    sql`UPDATE payments SET receipt_number = numbered.number, is_receipt_email_due = payer_email IS NOT NULL,
          (issuer_name, issuer_tax_id) = (SELECT name, nullif(tax_id, '') FROM organizations WHERE id = ${orgId})
        FROM (
          SELECT id, row_number() OVER (ORDER BY succeeded_at, id)
            + (SELECT coalesce(max(receipt_number), 0) FROM payments
               WHERE org_id = ${orgId} AND receipt_number IS NOT NULL) AS number
          FROM payments WHERE org_id = ${orgId} AND ${IS_UNNUMBERED}) AS numbered
        WHERE payments.id = numbered.id RETURNING payments.id`,
  );
}

export function selectEmailDuePaymentIds(): Sql {
  return sql`SELECT id FROM payments WHERE is_receipt_email_due`;
}

/** Returns true for exactly one caller. */
export async function claimReceiptEmail(db: Database, paymentId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`UPDATE payments SET is_receipt_email_due = false WHERE id = ${paymentId} AND is_receipt_email_due`,
  );
  return rowCount > 0;
}
