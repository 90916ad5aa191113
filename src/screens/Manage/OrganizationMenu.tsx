import Plus from 'lucide-react-native/icons/plus';
import type {ManagedOrganization} from '../../../domain/api/management';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {organizationApi} from '../../api/organizations';
import {Avatar} from '../../components/Avatar';
import {requestConfirmation} from '../../components/confirmation';
import {MenuSheet, type MenuItem} from '../../components/Sheet';
import {showErrorToast} from '../../components/toast';
import {useAppNavigation} from '../../navigation/types';

export function OrganizationMenu({
  organizations,
  onClose,
}: {
  organizations: readonly ManagedOrganization[];
  onClose(): void;
}) {
  const navigation = useAppNavigation();
  const [deleteMembership] = organizationApi.useDeleteMembershipMutation();

  const leaveOrganization = async ({name, membershipIds}: ManagedOrganization) => {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${name}?`,
      message: 'You’ll lose your roles for its events. Your own tickets stay valid.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(membershipIds.map(id => deleteMembership({params: {id}}).unwrap())).catch(
        showErrorToast,
      );
    }
  };
  const buildMenuItem = (organization: ManagedOrganization): MenuItem => ({
    title: organization.name,
    leading: <Avatar name={organization.name} imageUrl={organization.logoUrl} />,
    ...(hasAnyRole(organization.roles, ORGANIZER_ROLES)
      ? {
          subtitle: 'Details, team, payouts and plan',
          onPress: () => navigation.navigate('Organization', {orgId: organization.id}),
        }
      : {subtitle: 'Leave this team', onPress: () => leaveOrganization(organization)}),
  });

  return (
    <MenuSheet
      title="Your organizations"
      onClose={onClose}
      items={[
        ...organizations.map(buildMenuItem),
        {title: 'New organization', icon: Plus, onPress: () => navigation.navigate('NewOrganization')},
      ]}
    />
  );
}
