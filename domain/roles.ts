export const ROLES = ['owner', 'admin', 'staff', 'reviewer', 'sponsor'] as const;
export type Role = (typeof ROLES)[number];

export const ORGANIZER_ROLES: readonly Role[] = ['owner', 'admin'];
export const CHECK_IN_ROLES: readonly Role[] = ['owner', 'admin', 'staff'];

export function hasAnyRole(heldRoles: readonly Role[], allowedRoles: readonly Role[]): boolean {
  return heldRoles.some(role => allowedRoles.includes(role));
}
