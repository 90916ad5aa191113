import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {useManagementOverview} from '../../api/management';
import {Avatar} from '../../components/Avatar';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/types';
import {ManagedEventCard} from './ManagedEventCard';

export function ManageScreen() {
  const navigation = useAppNavigation();
  const query = useManagementOverview();
  return (
    <Screen variant="tab" title="Manage" layout="fill">
      <QueryView query={query}>
        {({events, organizations}) => (
          <ItemList
            data={events}
            keyExtractor={event => event.id}
            renderItem={({item}) => (
              <ManagedEventCard
                event={item}
                onPress={() => navigation.navigate('ManageEvent', {eventId: item.id})}
              />
            )}
            ListHeaderComponent={
              <Column>
                {organizations
                  .filter(({roles}) => hasAnyRole(roles, ORGANIZER_ROLES))
                  .map(({id, name, logoUrl}) => (
                    <ListRow
                      key={id}
                      title={name}
                      leading={<Avatar name={name} imageUrl={logoUrl} />}
                      onPress={() => navigation.navigate('Organization', {orgId: id})}
                    />
                  ))}
              </Column>
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
