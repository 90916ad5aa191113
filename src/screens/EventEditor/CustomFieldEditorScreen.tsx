import {type z} from 'zod';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {
  customFieldSchema,
  customFieldUpdateSchema,
  FIELD_SCOPE_LABELS,
  FIELD_TYPE_LABELS,
} from '../../../domain/api/customFields';
import type {EventDetail} from '../../../domain/api/events';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {ChipField} from '../../components/form/ChipField';
import {SwitchField} from '../../components/form/ChoiceFields';
import {ChoiceListField} from '../../components/form/ChoiceListField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {useEditedItem} from '../../hooks/useEditedItem';
import type {ScreenProps} from '../../navigation/types';
import {CustomFieldPreview} from './CustomFieldPreview';

function removeBlankLines(lines: readonly string[]): string[] {
  return lines.map(line => line.trim()).filter(Boolean);
}

/** `options` holds the lines of a text field. */
const fieldFormSchema = customFieldSchema
  .omit({id: true, eventId: true})
  .partial({version: true})
  .transform((values): z.input<typeof customFieldUpdateSchema> => ({
    ...values,
    options: values.type === 'choice' ? removeBlankLines(values.options) : [],
  }))
  .pipe(customFieldUpdateSchema);

const NEW_FIELD_VALUES: z.input<typeof fieldFormSchema> = {
  label: '',
  type: 'text',
  scope: 'order',
  required: false,
  options: [],
};

function CustomFieldForm({event, fieldId}: {event: EventDetail; fieldId?: string}) {
  const customField = useEditedItem(event.customFields, fieldId);
  const [createCustomField] = eventEditorApi.useCreateCustomFieldMutation();
  const [updateCustomField] = eventEditorApi.useUpdateCustomFieldMutation();
  const [archiveCustomField] = eventEditorApi.useArchiveCustomFieldMutation();
  const form = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: customField ?? NEW_FIELD_VALUES,
  });
  const [label, type, required, options] = useWatch({
    control: form.control,
    name: ['label', 'type', 'required', 'options'],
  });
  return (
    <EntityFormScreen
      form={form}
      serverValues={customField}
      title={customField ? 'Edit question' : 'New question'}
      saveValues={body =>
        (customField
          ? updateCustomField({params: {id: customField.id}, body})
          : createCustomField({params: {id: event.id}, body})
        ).unwrap()
      }
      removal={
        customField && {
          label: 'Remove this question',
          confirmation: {
            title: `Remove “${customField.label}”?`,
            message:
              'It will no longer be asked. Answers you already have stay in registrations and exports.',
            confirmLabel: 'Remove',
          },
          removeEntity: () => archiveCustomField({params: {id: customField.id}}).unwrap(),
        }
      }>
      <FormField form={form} name="label">
        {field => <TextField {...field} label="Question" placeholder="Any dietary needs?" />}
      </FormField>
      <FormField form={form} name="type">
        {field => <ChipField {...field} label="Answer" optionLabels={FIELD_TYPE_LABELS} />}
      </FormField>
      {type === 'choice' && (
        <FormField form={form} name="options">
          {field => <ChoiceListField {...field} itemErrors={form.formState.errors.options} />}
        </FormField>
      )}
      <FormField form={form} name="scope">
        {field => <ChipField {...field} label="Ask" optionLabels={FIELD_SCOPE_LABELS} />}
      </FormField>
      <FormField form={form} name="required">
        {field => <SwitchField {...field} label="Required" />}
      </FormField>
      <CustomFieldPreview
        fields={[
          {
            id: type,
            type,
            required,
            label: label.trim() || 'Your question',
            options: [...new Set(removeBlankLines(options))],
          },
        ]}
      />
    </EntityFormScreen>
  );
}

export function CustomFieldEditorScreen({route: {params}}: ScreenProps<'CustomFieldEditor'>) {
  return (
    <QueryView query={useEvent(params.eventId)} screenTitle="Question">
      {event => <CustomFieldForm event={event} fieldId={params.fieldId} />}
    </QueryView>
  );
}
