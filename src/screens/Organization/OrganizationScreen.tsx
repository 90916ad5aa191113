import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import {ORGANIZATION_TYPE_LABELS, type Organization} from '../../../domain/api/organizations';
import {useOrganization} from '../../api/organizations';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Chip, type ChipProps} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {PlanRow} from '../Plan/PlanRows';

const PAYOUT_STATUS_CHIPS: Record<Organization['payoutStatus'], ChipProps> = {
  none: {label: 'Not set up'},
  pending: {label: 'Pending', tone: 'warning'},
  active: {label: 'Active', tone: 'success'},
};

export function OrganizationScreen({navigation, route: {params}}: ScreenProps<'Organization'>) {
  const query = useOrganization(params.orgId);
  return (
    <Screen title="Organization" onRefresh={query.refetch}>
      <QueryView query={query}>
        {organization => (
          <>
            <Card>
              <Row gap="md">
                <Avatar name={organization.name} imageUrl={organization.logoUrl} size={60} />
                <Column gap="none" grow>
                  <AppText variant="title">{organization.name}</AppText>
                  <AppText variant="detail" color="textMuted">
                    {ORGANIZATION_TYPE_LABELS[organization.type]}
                  </AppText>
                </Column>
              </Row>
            </Card>
            <ListRow
              icon={Building}
              title="Organization details"
              onPress={() => navigation.navigate('EditOrganization', params)}
            />
            <ListRow icon={Users} title="Team" onPress={() => navigation.navigate('Team', params)} />
            <ListRow
              icon={Landmark}
              title="Payouts"
              trailing={<Chip {...PAYOUT_STATUS_CHIPS[organization.payoutStatus]} />}
              onPress={() => navigation.navigate('Payouts', params)}
            />
            <PlanRow orgId={organization.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
