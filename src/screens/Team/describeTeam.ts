import {ROLE_LABELS} from '../../../domain/api/organizations';
import type {RoleChange, TeamMember} from '../../../domain/api/team';
import type {Role} from '../../../domain/roles';

export function getMemberName({name, email}: TeamMember): string {
  return name || email || 'Team member';
}

export function describeRoleChange({
  memberName,
  actorName,
  isByMember,
  previousRole,
  role,
  eventTitle,
}: RoleChange): string {
  const actor = actorName ?? 'A former member';
  const member = memberName ?? 'a former member';
  const describeRole = (changedRole: Role) =>
    ROLE_LABELS[changedRole].toLowerCase() + (eventTitle ? ` for ${eventTitle}` : '');
  if (role) {
    return previousRole
      ? `${actor} changed ${member} to ${describeRole(role)}`
      : `${actor} invited ${member} as ${describeRole(role)}`;
  }
  const formerRole = previousRole ? ` as ${describeRole(previousRole)}` : '';
  return isByMember ? `${member} stepped down${formerRole}` : `${actor} removed ${member}${formerRole}`;
}
