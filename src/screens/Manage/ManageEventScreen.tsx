import {baseApi} from '../../api/baseApi';
import {useEvent} from '../../api/events';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {EditEventButton} from './EditEventButton';
import {EventOverview} from './EventOverview';

export function ManageEventScreen({route}: ScreenProps<'ManageEvent'>) {
  const query = useEvent(route.params.eventId);
  const dispatch = useAppDispatch();
  const refreshDashboard = () => {
    dispatch(baseApi.util.invalidateTags(['Order', 'Program', 'Cfp', 'Fundraising', 'Sponsor', 'Broadcast']));
    return query.refetch();
  };
  return (
    <Screen
      title="Manage event"
      width="wide"
      headerRight={query.data && <EditEventButton event={query.data} />}
      onRefresh={refreshDashboard}>
      <QueryView query={query}>{event => <EventOverview event={event} />}</QueryView>
    </Screen>
  );
}
