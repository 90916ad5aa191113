import {useAppNavigation} from '../../navigation/types';
import {useOrganizerOrganizations} from './useOrganizerOrganizations';

/** Opens the form for a new event, after the one for a new organization when the user runs none. */
export function useHostEvent(): () => void {
  const navigation = useAppNavigation();
  const [organization] = useOrganizerOrganizations();
  return () =>
    organization
      ? navigation.navigate('NewEvent', {orgId: organization.id})
      : navigation.navigate('NewOrganization');
}
