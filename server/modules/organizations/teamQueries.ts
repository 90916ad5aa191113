import type {Membership} from '../../../domain/api/organizations';
import type {RoleChange, TeamMember} from '../../../domain/api/team';
import {ORGANIZER_ROLES, ROLES} from '../../../domain/roles';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

/** The scope has no event, so that only a role for the whole organization manages the team. */
export function selectMembershipScope(membershipId: string): Sql {
  return sql`SELECT org_id, NULL::uuid AS event_id, user_id AS owner_id FROM memberships WHERE id = ${membershipId}`;
}

function selectMembers(condition: Sql): Sql {
  return sql`
    SELECT memberships.id, user_id, memberships.org_id, event_id, role, users.name, email,
      auth_provider IS NOT NULL AS has_signed_in, events.title AS event_title
    FROM memberships JOIN users ON users.id = user_id LEFT JOIN events ON events.id = event_id
    WHERE ${condition}
    ORDER BY array_position(${ROLES}::text[], role), memberships.created_at`;
}

export function listMembers(db: Database, orgId: string): Promise<TeamMember[]> {
  return queryRows(db, selectMembers(sql`memberships.org_id = ${orgId}`));
}

export function findMember(db: Database, membershipId: string): Promise<TeamMember | undefined> {
  return queryOptionalRow(db, selectMembers(sql`memberships.id = ${membershipId}`));
}

/** The owners and admins of the whole organization and, given `eventId`, the admins of that event. */
export function listOrganizerIds(
  db: Database,
  orgId: string,
  eventId: string | null = null,
): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT DISTINCT user_id FROM memberships
        WHERE org_id = ${orgId} AND (event_id IS NULL OR event_id = ${eventId}) AND role = ANY(${ORGANIZER_ROLES})`,
  );
}

/** An invited owner who has never signed in does not count: the address may be mistyped. */
export function selectOtherActiveOwners(orgId: string | Sql, userId: string): Sql {
  return sql`SELECT FROM memberships JOIN users ON users.id = user_id
             WHERE org_id = ${orgId} AND role = 'owner' AND user_id <> ${userId} AND auth_provider IS NOT NULL`;
}

export async function hasOtherActiveOwner(db: Database, {orgId, userId}: Membership): Promise<boolean> {
  return (await executeStatement(db, selectOtherActiveOwners(orgId, userId))) > 0;
}

/** Also deletes another membership that the change would duplicate. */
export async function saveMembership(
  db: Database,
  {id, userId, orgId, eventId, role}: Membership,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM memberships
        WHERE user_id = ${userId} AND org_id = ${orgId} AND event_id IS NOT DISTINCT FROM ${eventId}
          AND role = ${role} AND id <> ${id}`,
  );
  await executeStatement(
    db,
    sql`UPDATE memberships SET user_id = ${userId}, event_id = ${eventId}, role = ${role} WHERE id = ${id}`,
  );
}

export async function deleteMembershipRow(db: Database, membershipId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM memberships WHERE id = ${membershipId}`);
}

export async function insertRoleChange(
  db: Database,
  {orgId, eventId, userId}: Membership,
  change: Pick<RoleChange, 'previousRole' | 'role'> & {actorId: string; createdAt: Date},
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO membership_audit_entries ${buildInsertValues({...change, orgId, eventId, memberId: userId})}`,
  );
}

export function listRoleChanges(db: Database, orgId: string): Promise<RoleChange[]> {
  return queryRows(
    db,
    sql`SELECT entries.id, coalesce(nullif(members.name, ''), members.email) AS member_name, actors.name AS actor_name,
          coalesce(member_id = actor_id, false) AS is_by_member, previous_role, role, events.title AS event_title,
          entries.created_at
        FROM membership_audit_entries AS entries
          LEFT JOIN users AS members ON members.id = member_id
          LEFT JOIN users AS actors ON actors.id = actor_id
          LEFT JOIN events ON events.id = event_id
        WHERE entries.org_id = ${orgId} ORDER BY entries.id DESC LIMIT 100`,
  );
}
