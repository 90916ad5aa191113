import Building from 'lucide-react-native/icons/building';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {ManagedEvent} from '../../../domain/api/management';
import {hasEventEnded} from '../../../domain/availability';
import {useEvent} from '../../api/events';
import {useManagementOverview} from '../../api/management';
import {IconButton} from '../../components/Button';
import {Section} from '../../components/Card';
import {DetailPane} from '../../components/DetailPane';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {EditEventButton} from './EditEventButton';
import {EventOverview} from './EventOverview';
import {ManagedEventCard} from './ManagedEventCard';
import {OrganizationMenu} from './OrganizationMenu';
import {useHostEvent} from './useHostEvent';
import {useOrganizerOrganizations} from './useOrganizerOrganizations';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;
type Period = (typeof PERIOD_OPTIONS)[number]['value'];

/** A draft stays upcoming whatever its dates. Past events are listed latest first. */
function filterEvents(
  events: readonly ManagedEvent[],
  period: Period,
  currentTimeMs: number,
): ManagedEvent[] {
  const isUpcoming = ({status, endsAt}: ManagedEvent) =>
    status === 'draft' || !hasEventEnded({endsAt}, currentTimeMs);
  return period === 'upcoming'
    ? events.filter(isUpcoming)
    : events.filter(event => !isUpcoming(event)).reverse();
}

function EventOverviewPane({eventId}: {eventId: string}) {
  return (
    <QueryView query={useEvent(eventId)}>
      {event => (
        <DetailPane>
          <Section title="Manage event" trailing={<EditEventButton event={event} />}>
            <EventOverview event={event} />
          </Section>
        </DetailPane>
      )}
    </QueryView>
  );
}

export function ManageScreen() {
  const navigation = useAppNavigation();
  const query = useManagementOverview();
  const hostEvent = useHostEvent();
  const isSplit = useIsSplitLayout();
  const canCreateEvents = useOrganizerOrganizations().length > 0;
  const [period, setPeriod] = useState<Period>('upcoming');
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const events = filterEvents(query.data?.events ?? [], period, useCurrentTime());
  const selectedEvent = events.find(({id}) => id === selectedEventId) ?? events[0];
  const openEvent = (eventId: string) =>
    isSplit ? setSelectedEventId(eventId) : navigation.navigate('ManageEvent', {eventId});

  const emptyState =
    period === 'past' ? (
      <EmptyState icon={CalendarPlus} title="No past events" message="Events move here once they’re over." />
    ) : (
      <EmptyState
        icon={CalendarPlus}
        title="No upcoming events"
        message={
          query.data?.events.length
            ? 'Events that are over are under Past.'
            : canCreateEvents
              ? 'Add the details and a ticket, then share the link.'
              : 'Events you help with will appear here.'
        }
        action={canCreateEvents ? {label: 'Create an event', onPress: hostEvent} : undefined}
      />
    );
  return (
    <Screen
      variant="tab"
      title="Manage"
      layout="fill"
      width={isSplit ? 'wide' : 'narrow'}
      headerRight={
        <>
          <IconButton
            variant="translucent"
            icon={Building}
            label="Organizations"
            onPress={() => setIsMenuOpen(true)}
          />
          {canCreateEvents && (
            <IconButton variant="translucent" icon={Plus} label="New event" onPress={hostEvent} />
          )}
        </>
      }>
      <QueryView query={query}>
        {() => (
          <SplitView
            list={
              <ItemList
                data={events}
                keyExtractor={event => event.id}
                renderItem={({item}) => <ManagedEventCard event={item} onPress={() => openEvent(item.id)} />}
                ListHeaderComponent={
                  <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
                }
                ListEmptyComponent={emptyState}
                onRefresh={query.refetch}
              />
            }
            detail={selectedEvent && <EventOverviewPane key={selectedEvent.id} eventId={selectedEvent.id} />}
          />
        )}
      </QueryView>
      {isMenuOpen && (
        <OrganizationMenu
          organizations={query.data?.organizations ?? []}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
