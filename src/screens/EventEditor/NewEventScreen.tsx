import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {suggestNextPeriod} from '../../../domain/eventSetup';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {useManagementOverview} from '../../api/management';
import {Banner} from '../../components/Banner';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {SelectField} from '../../components/form/SelectField';
import {QueryView} from '../../components/QueryView';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useOrganizerOrganizations} from '../Manage/useOrganizerOrganizations';
import {EventFields} from './EventFields';
import {
  buildEventValues,
  buildNewEventValues,
  eventFormSchema,
  type EventFormValues,
} from './eventFormValues';

function NewEventForm({
  title,
  defaultValues,
  sourceEventId,
}: {
  title: string;
  defaultValues: EventFormValues;
  sourceEventId?: string;
}) {
  const navigation = useAppNavigation();
  const organizations = useOrganizerOrganizations();
  const [createEvent] = eventEditorApi.useCreateEventMutation();
  const form = useForm({resolver: zodResolver(eventFormSchema), defaultValues});
  return (
    <EntityFormScreen
      form={form}
      title={title}
      submitLabel="Create draft"
      saveValues={values => createEvent({body: {...values, sourceEventId}}).unwrap()}
      onSaved={({id}) => {
        navigation.popTo('Home', {screen: 'Manage'});
        navigation.navigate('ManageEvent', {eventId: id});
      }}>
      {sourceEventId && (
        <Banner message="Tickets, promo codes, questions, the map, rooms and tracks are copied. Registrations aren’t." />
      )}
      {!sourceEventId && organizations.length > 1 && (
        <FormField form={form} name="orgId">
          {field => (
            <SelectField
              {...field}
              label="Hosted by"
              options={organizations.map(({id, name}) => ({value: id, label: name}))}
            />
          )}
        </FormField>
      )}
      <EventFields form={form} />
    </EntityFormScreen>
  );
}

export function NewEventScreen({route}: ScreenProps<'NewEvent'>) {
  const {orgId} = route.params;
  const latestEvent = useManagementOverview()
    .data?.events.filter(event => event.orgId === orgId)
    .at(-1);
  return (
    <NewEventForm
      title="New event"
      defaultValues={buildNewEventValues(orgId, latestEvent?.currency ?? 'USD', useCurrentTime())}
    />
  );
}

export function DuplicateEventScreen({route}: ScreenProps<'DuplicateEvent'>) {
  const currentTimeMs = useCurrentTime();
  const title = 'Duplicate event';
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={title}>
      {event => (
        <NewEventForm
          title={title}
          sourceEventId={event.id}
          defaultValues={{
            ...buildEventValues(event),
            ...suggestNextPeriod(event, currentTimeMs),
            version: undefined,
          }}
        />
      )}
    </QueryView>
  );
}
