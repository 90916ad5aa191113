import {useEvent} from '../../api/events';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {EditEventButton} from './EditEventButton';
import {EventOverview} from './EventOverview';

export function ManageEventScreen({route}: ScreenProps<'ManageEvent'>) {
  const query = useEvent(route.params.eventId);
  return (
    <Screen
      title="Manage event"
      headerRight={query.data && <EditEventButton event={query.data} />}
      onRefresh={query.refetch}>
      <QueryView query={query}>{event => <EventOverview event={event} />}</QueryView>
    </Screen>
  );
}
