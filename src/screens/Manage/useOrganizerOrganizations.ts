import type {ManagedOrganization} from '../../../domain/api/management';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {useManagementOverview} from '../../api/management';

/** The organizations for the whole of which the user is an owner or admin. */
export function useOrganizerOrganizations(): ManagedOrganization[] {
  const organizations = useManagementOverview().data?.organizations ?? [];
  return organizations.filter(({roles}) => hasAnyRole(roles, ORGANIZER_ROLES));
}

export function useCanManageOrganization(orgId: string): boolean {
  return useOrganizerOrganizations().some(({id}) => id === orgId);
}
