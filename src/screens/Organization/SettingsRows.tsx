import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import type {Organization} from '../../../domain/api/organizations';
import {Chip, type ChipProps} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/types';

const PAYOUT_STATUS_CHIPS: Record<Organization['payoutStatus'], ChipProps> = {
  none: {label: 'Not set up'},
  pending: {label: 'Pending', tone: 'warning'},
  active: {label: 'Active', tone: 'success'},
};

export function DetailsRow({organization}: {organization: Organization}) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Building}
      title="Organization details"
      onPress={() => navigation.navigate('EditOrganization', {orgId: organization.id})}
    />
  );
}

export function TeamRow({organization}: {organization: Organization}) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Users}
      title="Team"
      onPress={() => navigation.navigate('Team', {orgId: organization.id})}
    />
  );
}

export function PayoutsRow({organization}: {organization: Organization}) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Landmark}
      title="Payouts"
      trailing={<Chip {...PAYOUT_STATUS_CHIPS[organization.payoutStatus]} />}
      onPress={() => navigation.navigate('Payouts', {orgId: organization.id})}
    />
  );
}
