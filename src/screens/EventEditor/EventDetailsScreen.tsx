import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import type {EventDetail} from '../../../domain/api/events';
import {isEventOpen} from '../../../domain/availability';
import {detectEventChanges} from '../../../domain/eventSetup';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {Banner} from '../../components/Banner';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {QueryView} from '../../components/QueryView';
import {showToast} from '../../components/toast';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {ScreenProps} from '../../navigation/types';
import {EventFields} from './EventFields';
import {buildEventValues, eventFormSchema, type EventFormOutput} from './eventFormValues';

const SCREEN_TITLE = 'Event details';

function EventDetailsForm({event}: {event: EventDetail}) {
  const [updateEvent] = eventEditorApi.useUpdateEventMutation();
  const serverValues = buildEventValues(event);
  const form = useForm({resolver: zodResolver(eventFormSchema), defaultValues: serverValues});
  const hasAttendees = isEventOpen(event, useCurrentTime()) && event.sold > 0;
  const saveValues = async (body: EventFormOutput) => {
    await updateEvent({params: {id: event.id}, body}).unwrap();
    const isAnnounced = hasAttendees && Object.values(detectEventChanges(event, body)).includes(true);
    showToast(isAnnounced ? 'Saved. We’re telling your attendees.' : 'Event saved');
  };
  return (
    <EntityFormScreen form={form} serverValues={serverValues} title={SCREEN_TITLE} saveValues={saveValues}>
      {hasAttendees && (
        <Banner message="If you change the time or place, we update every ticket and tell your attendees." />
      )}
      <EventFields form={form} isCurrencyFixed={event.sold > 0} />
    </EntityFormScreen>
  );
}

export function EventDetailsScreen({route}: ScreenProps<'EventDetails'>) {
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => <EventDetailsForm event={event} />}
    </QueryView>
  );
}
