import type {Organization} from '../../../domain/api/organizations';
import type {Plan, SubscriptionStatus} from '../../../domain/api/plans';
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

interface PlanRecord
  extends
    Pick<Plan, 'plan' | 'trialEndsAt' | 'subscription' | 'upcomingEventCount' | 'discountRejectionReason'>,
    Pick<Organization, 'id' | 'name' | 'type' | 'contactEmail' | 'discountVerified'> {
  purchaseToken: string | null;
  discountRequestStatus: 'pending' | 'rejected' | null;
}

/** The plan of the `organizations` row at `now`. The `plan` column is a copy that `syncStoredPlan` keeps. */
function selectCurrentPlan(now: Date): Sql {
  return sql`CASE WHEN trial_ends_at > ${now} OR EXISTS (
      SELECT FROM subscriptions WHERE org_id = organizations.id AND status = 'active' AND expires_at > ${now})
    THEN 'paid' ELSE 'free' END`;
}

function selectPlanRecords(condition: Sql, now: Date): Sql {
  return sql`
    SELECT id, name, type, contact_email, discount_verified, trial_ends_at, ${selectCurrentPlan(now)} AS plan,
      purchase_token, request.status AS discount_request_status, rejection_reason AS discount_rejection_reason,
      CASE WHEN subscription.org_id IS NOT NULL THEN json_build_object(
        'source', CASE WHEN purchase_token IS NULL THEN 'operator' ELSE 'store' END,
        'status', CASE WHEN expires_at > ${now} THEN subscription.status ELSE 'expired' END,
        'expiresAt', format_timestamp(expires_at)) END AS subscription,
      (SELECT count(*) FROM events WHERE org_id = organizations.id AND status = 'published' AND ends_at > ${now})
        AS upcoming_event_count
    FROM organizations
      LEFT JOIN subscriptions AS subscription ON subscription.org_id = organizations.id
      LEFT JOIN discount_requests AS request ON request.org_id = organizations.id
    WHERE ${condition} ORDER BY name`;
}

export function getPlanRecord(db: Database, orgId: string, now: Date): Promise<PlanRecord> {
  return queryRow(db, selectPlanRecords(sql`id = ${orgId}`, now));
}

/** Matches part of an organization's ID, name or contact address. */
export function searchPlanRecords(db: Database, searchText: string, now: Date): Promise<PlanRecord[]> {
  return queryRows(
    db,
    selectPlanRecords(
      sql`strpos(lower(concat_ws(' ', id, name, contact_email)), lower(${searchText})) > 0`,
      now,
    ),
  );
}

/** Returns the new plan when the stored one was out of date. */
export function syncStoredPlan(
  db: Database,
  orgId: string,
  now: Date,
): Promise<Pick<Plan, 'plan'> | undefined> {
  const currentPlan = selectCurrentPlan(now);
  return queryOptionalRow(
    db,
    sql`UPDATE organizations SET plan = ${currentPlan} WHERE id = ${orgId} AND plan <> ${currentPlan} RETURNING plan`,
  );
}

export function selectExpiredPlanIds(now: Date): Sql {
  return sql`SELECT id FROM organizations WHERE plan = 'paid' AND ${selectCurrentPlan(now)} = 'free'
    UNION SELECT org_id FROM subscriptions WHERE status <> 'expired' AND expires_at <= ${now}`;
}

/** Returns false when the organization has already had its trial. */
export async function setTrialEndOnce(db: Database, orgId: string, trialEndsAt: Date): Promise<boolean> {
  return (
    (await executeStatement(
      db,
      sql`UPDATE organizations SET trial_ends_at = ${trialEndsAt} WHERE id = ${orgId} AND trial_ends_at IS NULL`,
    )) > 0
  );
}

export async function upsertSubscription(
  db: Database,
  subscription: {orgId: string; status: SubscriptionStatus; purchaseToken: string | null; expiresAt: string},
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO subscriptions ${buildInsertValues(subscription)} ON CONFLICT (org_id) DO UPDATE
        SET status = excluded.status, purchase_token = excluded.purchase_token, expires_at = excluded.expires_at`,
  );
}
