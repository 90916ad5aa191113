import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import {useBroadcasts} from '../../api/broadcasts';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {ScreenProps} from '../../navigation/types';
import {BroadcastCard} from './BroadcastCard';
import {BroadcastSheet} from './BroadcastSheet';

const SENDING_POLLING_INTERVAL_MS = 1000;
const IDLE_POLLING_INTERVAL_MS = 5000;

function BroadcastList({event}: {event: EventDetail}) {
  const isSending = useBroadcasts(event.id).data?.items.some(({status}) => status === 'sending');
  const query = useBroadcasts(event.id, isSending ? SENDING_POLLING_INTERVAL_MS : IDLE_POLLING_INTERVAL_MS);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedBroadcast = query.data?.items.find(({id}) => id === selectedId);
  return (
    <>
      <QueryView query={query}>
        {({items}) => (
          <ItemList
            data={items}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <BroadcastCard event={event} broadcast={item} onPress={() => setSelectedId(item.id)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Send}
                title="No broadcasts yet"
                message="Reach your attendees by email, SMS or push, now or at a time you set."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {selectedBroadcast && (
        <BroadcastSheet event={event} broadcast={selectedBroadcast} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function BroadcastListScreen({route, navigation}: ScreenProps<'BroadcastList'>) {
  const {eventId} = route.params;
  return (
    <QueryView query={useEvent(eventId)} screenTitle="Broadcasts">
      {event => (
        <Screen
          title="Broadcasts"
          subtitle={event.title}
          layout="fill"
          footer={
            <Button
              icon={Plus}
              label="New broadcast"
              onPress={() => navigation.navigate('BroadcastEditor', {eventId})}
            />
          }>
          <BroadcastList event={event} />
        </Screen>
      )}
    </QueryView>
  );
}
