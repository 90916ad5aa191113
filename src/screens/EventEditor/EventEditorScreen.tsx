import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Palette from 'lucide-react-native/icons/palette';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import {formatCount} from '../../../domain/text';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {requestConfirmation} from '../../components/confirmation';
import {Divider} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {ReasonSheet} from '../../components/ReasonSheet';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCanManageOrganization} from '../Manage/useOrganizerOrganizations';

function describeCancellation({sold, features}: EventDetail): string {
  return [
    sold > 0
      ? `This cancels ${formatCount(sold, 'ticket')}, refunds buyers and any sponsors, and tells everyone registered.`
      : 'This closes registration and refunds any sponsors.',
    features.includes('fundraising') &&
      'Unpaid auction items are withdrawn and an undrawn raffle is refunded. You keep gifts and paid items unless you refund them.',
    'You return cash and checks yourself. It can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

function EventSettings({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const [cancelEvent] = eventEditorApi.useCancelEventMutation();
  const [deleteEvent] = eventEditorApi.useDeleteEventMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const canManageOrganization = useCanManageOrganization(event.orgId);
  const {id: eventId, orgId} = event;
  const params = {id: eventId};

  const deletion = useAsyncAction(async () => {
    if (
      await requestConfirmation({
        title: `Delete “${event.title}”?`,
        message: 'The draft and everything you set up for it are deleted for good.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await deleteEvent({params}).unwrap();
      navigation.popTo('Home', {screen: 'Manage'});
    }
  });

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title="Event details"
        subtitle="Title, dates, venue, cover and approval"
        onPress={() => navigation.navigate('EventDetails', {eventId})}
      />
      <ListRow
        icon={Tags}
        title="Tickets and promo codes"
        subtitle={formatCount(event.tiers.length, 'ticket type')}
        onPress={() => navigation.navigate('TicketSetup', {eventId})}
      />
      <ListRow
        icon={ListChecks}
        title="Registration questions"
        subtitle={formatCount(event.customFields.length, 'question')}
        onPress={() => navigation.navigate('CustomFieldList', {eventId})}
      />
      <ListRow
        icon={MapPinned}
        title="Map and rooms"
        subtitle="Place rooms on a floor plan"
        onPress={() => navigation.navigate('RoomEditor', {eventId})}
      />
      <ListRow
        icon={Palette}
        title="Tracks"
        subtitle="Group sessions by theme"
        onPress={() => navigation.navigate('TrackEditor', {eventId})}
      />
      <Divider />
      <ListRow
        icon={Eye}
        title="Preview as an attendee"
        onPress={() => navigation.navigate('Event', {idOrCode: eventId})}
      />
      {canManageOrganization && (
        <>
          <ListRow
            icon={CopyPlus}
            title="Duplicate event"
            subtitle="Start the next one from this setup"
            onPress={() => navigation.navigate('DuplicateEvent', {eventId})}
          />
          <ListRow
            icon={Building}
            title={event.organizationName}
            subtitle="Team, payouts and plan"
            onPress={() => navigation.navigate('Organization', {orgId})}
          />
        </>
      )}
      {event.status === 'draft' && (
        <ListRow icon={Trash} tone="danger" title="Delete draft" onPress={deletion.run} />
      )}
      {event.status === 'published' && (
        <ListRow
          icon={Ban}
          tone="danger"
          title="Cancel event"
          subtitle="Refunds and tells everyone"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <ReasonSheet
          isDestructive
          title={`Cancel “${event.title}”?`}
          message={describeCancellation(event)}
          confirmLabel="Cancel event and refund"
          onConfirm={async reason => {
            await cancelEvent({params, body: {reason}}).unwrap();
            navigation.goBack();
            showToast('Event cancelled');
          }}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

export function EventEditorScreen({route}: ScreenProps<'EventEditor'>) {
  const query = useEvent(route.params.eventId);
  return (
    <Screen title="Edit event" subtitle={query.data?.title}>
      <QueryView query={query}>{event => <EventSettings event={event} />}</QueryView>
    </Screen>
  );
}
