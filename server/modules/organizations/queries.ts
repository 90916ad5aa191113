import type {Membership, Organization, OrganizationInput} from '../../../domain/api/organizations';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

export function selectOrganizationScope(orgId: string): Sql {
  return sql`SELECT id AS org_id, NULL::uuid AS event_id, NULL::uuid AS owner_id FROM organizations WHERE id = ${orgId}`;
}

export async function insertOrganization(
  db: Database,
  organization: OrganizationInput & {id: string; createdAt: Date},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO organizations ${buildInsertValues(organization)}`);
}

export function getOrganization(db: Database, orgId: string): Promise<Organization> {
  return queryRow(
    db,
    sql`SELECT id, name, type, contact_email, tax_id, build_file_url(logo_file_id) AS logo_url, discount_verified,
          plan, trial_ends_at, payout_account_id, payout_status, version
        FROM organizations WHERE id = ${orgId}`,
  );
}

/** Serializes edits to the organization and its team. */
export function lockOrganization(db: Database, orgId: string): Promise<Pick<Organization, 'version'>> {
  return queryRow(db, sql`SELECT version FROM organizations WHERE id = ${orgId} FOR NO KEY UPDATE`);
}

export async function updateOrganizationRow(
  db: Database,
  orgId: string,
  changes: Partial<OrganizationInput>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE organizations SET ${buildAssignments(changes)}, version = version + 1 WHERE id = ${orgId}`,
  );
}

export function upsertMembership(
  db: Database,
  membership: Omit<Membership, 'id'> & {createdAt: Date},
): Promise<Membership> {
  return queryRow(
    db,
    sql`INSERT INTO memberships ${buildInsertValues(membership)}
        ON CONFLICT (user_id, org_id, event_id, role) DO UPDATE SET created_at = memberships.created_at
        RETURNING id, user_id, org_id, event_id, role`,
  );
}
