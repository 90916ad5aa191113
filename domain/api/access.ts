import {ORGANIZER_ROLES, type Role} from '../roles';

export interface RoleAccessRule {
  kind: 'role';
  roles: readonly Role[];
  /** The resource whose organization and event the role must cover; a server module registers its lookup. */
  resource: string;
  /** The path parameter or, when the path has none of that name, the body field that holds the resource's ID. */
  idField: string;
  /** Also admits the user who owns the resource, such as an order's buyer. */
  allowsResourceOwner: boolean;
}

export type AccessRule =
  {kind: 'public'} | {kind: 'authenticated'} | {kind: 'credential'; description: string} | RoleAccessRule;

/** Anyone. A bearer token, when sent, identifies the caller. */
export const PUBLIC_ACCESS = {kind: 'public'} as const;

/** Any signed-in user. The handler scopes its queries by the caller's ID. */
export const AUTHENTICATED_ACCESS = {kind: 'authenticated'} as const;

/** The request carries its own proof, such as a signature or a link token, which the handler verifies. */
export function requireCredential(description: string): {kind: 'credential'; description: string} {
  return {kind: 'credential', description};
}

type RoleAccessOptions = Partial<Pick<RoleAccessRule, 'idField' | 'allowsResourceOwner'>>;

export function requireRole(
  roles: readonly Role[],
  resource: string,
  options?: RoleAccessOptions,
): RoleAccessRule {
  return {kind: 'role', roles, resource, idField: 'id', allowsResourceOwner: false, ...options};
}

export function requireOrganizer(resource: string, options?: RoleAccessOptions): RoleAccessRule {
  return requireRole(ORGANIZER_ROLES, resource, options);
}
