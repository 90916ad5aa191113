import {ORGANIZATION_TYPE_LABELS} from '../../../domain/api/organizations';
import {useOrganization} from '../../api/organizations';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {ORGANIZATION_ROWS} from './organizationRows';

export function OrganizationScreen({route}: ScreenProps<'Organization'>) {
  const query = useOrganization(route.params.orgId);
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
            {ORGANIZATION_ROWS.map((SettingsRow, index) => (
              <SettingsRow key={index} organization={organization} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
