import type {RoleAccessRule} from '../../domain/api/access';
import {hasAnyRole, type Role} from '../../domain/roles';
import {queryOptionalRow, raw, sql, type Database, type Sql} from '../db/query';
import {ForbiddenError, NotFoundError} from './errors';

/** Selects `org_id`, `event_id` and `owner_id` of the resource with `resourceId`. */
export type ResourceScopeQuery = (resourceId: string) => Sql;

export interface AccessGrant {
  orgId: string;
  /** Null when the resource is the organization itself. */
  eventId: string | null;
  /** The caller's roles that cover the resource. */
  roles: Role[];
  isResourceOwner: boolean;
}

/** For a table with an `event_id` column and, optionally, a column that holds the owning user's ID. */
export function createEventResourceQuery(tableName: string, ownerColumn?: string): ResourceScopeQuery {
  return resourceId => sql`
    SELECT events.org_id, resource.event_id, ${raw(ownerColumn ? `resource.${ownerColumn}` : 'NULL::uuid')} AS owner_id
    FROM ${raw(tableName)} AS resource JOIN events ON events.id = resource.event_id
    WHERE resource.id = ${resourceId}`;
}

/** An array of the roles through which `userId` covers an event, or the whole organization when `eventId` is NULL. */
export function selectRoles(userId: string | null, orgId: Sql, eventId: Sql): Sql {
  return sql`ARRAY(
    SELECT role FROM memberships
    WHERE memberships.user_id = ${userId} AND memberships.org_id = ${orgId}
      AND (memberships.event_id IS NULL OR memberships.event_id = ${eventId}))`;
}

/** `selectRoles` for the enclosing query's `events` row. */
export function selectEventRoles(userId: string | null): Sql {
  return selectRoles(userId, sql`events.org_id`, sql`events.id`);
}

/** Throws 404 for a caller unrelated to the resource, and 403 for one whose roles do not suffice. */
export async function authorizeAccess(
  db: Database,
  rule: RoleAccessRule,
  scopeQuery: Sql,
  userId: string,
): Promise<AccessGrant> {
  const grant = await queryOptionalRow<AccessGrant>(
    db,
    sql`SELECT org_id, event_id, owner_id IS NOT DISTINCT FROM ${userId} AS is_resource_owner,
          ${selectRoles(userId, sql`scope.org_id`, sql`scope.event_id`)} AS roles
        FROM (${scopeQuery}) AS scope`,
  );
  if (!grant || (grant.roles.length === 0 && !grant.isResourceOwner)) {
    throw new NotFoundError();
  }
  if (!hasAnyRole(grant.roles, rule.roles) && !(rule.allowsResourceOwner && grant.isResourceOwner)) {
    throw new ForbiddenError();
  }
  return grant;
}
