import Users from 'lucide-react-native/icons/users';
import {useEffect} from 'react';
import {useManagementOverview} from '../../api/management';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {ScreenProps} from '../../navigation/types';

/** The target of an invitation's link. The Manage tab exists only once the user's new role has loaded. */
export function ManageLinkScreen({navigation}: ScreenProps<'ManageLink'>) {
  const {data, error, isFetching, refetch} = useManagementOverview();
  const hasRole = Boolean(data?.organizations.length);
  useEffect(() => {
    if (hasRole) {
      navigation.popTo('Home', {screen: 'Manage'});
    }
  }, [navigation, hasRole]);

  return (
    <Screen title="Manage">
      <QueryView
        query={{data: isFetching || error || hasRole ? undefined : data, error, isFetching, refetch}}>
        {() => (
          <EmptyState
            icon={Users}
            title="You’re not on a team"
            message="Ask the organizer to invite you again."
          />
        )}
      </QueryView>
    </Screen>
  );
}
