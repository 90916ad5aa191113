import {executeStatement, queryRows, sql, type Database} from '../../db/query';

export async function upsertDiscountRequest(
  db: Database,
  orgId: string,
  evidence: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO discount_requests (org_id, status, evidence, created_at) VALUES (${orgId}, 'pending', ${evidence}, ${now})
        ON CONFLICT (org_id) DO UPDATE
        SET status = 'pending', evidence = excluded.evidence, rejection_reason = NULL, created_at = excluded.created_at`,
  );
}

export function listPendingDiscountRequests(db: Database): Promise<Record<string, string | null>[]> {
  return queryRows(
    db,
    sql`SELECT id, name, type, tax_id, contact_email, evidence, request.created_at AS requested_at
        FROM discount_requests AS request JOIN organizations ON id = org_id
        WHERE status = 'pending' ORDER BY request.created_at`,
  );
}

/** Approves when `rejectionReason` is null. Returns false when no request is pending. */
export async function settleDiscountRequest(
  db: Database,
  orgId: string,
  rejectionReason: string | null,
): Promise<boolean> {
  const isPending = sql`org_id = ${orgId} AND status = 'pending'`;
  const statement =
    rejectionReason === null
      ? sql`WITH approved AS (DELETE FROM discount_requests WHERE ${isPending} RETURNING org_id)
            UPDATE organizations SET discount_verified = true FROM approved WHERE id = org_id`
      : sql`UPDATE discount_requests SET status = 'rejected', rejection_reason = ${rejectionReason} WHERE ${isPending}`;
  return (await executeStatement(db, statement)) > 0;
}
