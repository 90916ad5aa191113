import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {FIELD_SCOPE_LABELS, FIELD_TYPE_LABELS} from '../../../domain/api/customFields';
import type {EventDetail} from '../../../domain/api/events';
import {formatCount, joinDetails} from '../../../domain/text';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {Section} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {CustomFieldPreview} from './CustomFieldPreview';
import {ReorderableList} from './ReorderableList';
import {useReordering} from './useReordering';

function CustomFieldSection({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const [reorderCustomFields] = eventEditorApi.useReorderCustomFieldsMutation();
  const {listProps, toggleButton} = useReordering(event.customFields, ids =>
    reorderCustomFields({params: {id: event.id}, body: {ids}}).unwrap(),
  );
  if (event.customFields.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title="No questions yet"
        message="We already ask for each attendee’s name. Add anything else you need, such as a meal choice."
      />
    );
  }
  // The registration form asks each ticket's questions before the order's.
  const previewedFields = ['ticket', 'order'].flatMap(scope =>
    listProps.items.filter(field => field.scope === scope),
  );
  return (
    <>
      <Section title={formatCount(event.customFields.length, 'question')} trailing={toggleButton}>
        <ReorderableList
          {...listProps}
          getRowProps={({id, label, type, scope, required}) => ({
            title: label,
            subtitle: joinDetails(FIELD_TYPE_LABELS[type], FIELD_SCOPE_LABELS[scope], required && 'Required'),
            onPress: () => navigation.navigate('CustomFieldEditor', {eventId: event.id, fieldId: id}),
          })}
        />
      </Section>
      <CustomFieldPreview fields={previewedFields} />
    </>
  );
}

export function CustomFieldListScreen({navigation, route: {params}}: ScreenProps<'CustomFieldList'>) {
  const query = useEvent(params.eventId);
  return (
    <Screen
      title="Questions"
      subtitle={query.data?.title}
      footer={
        <Button
          icon={Plus}
          label="Add a question"
          onPress={() => navigation.navigate('CustomFieldEditor', params)}
        />
      }>
      <QueryView query={query}>{event => <CustomFieldSection event={event} />}</QueryView>
    </Screen>
  );
}
