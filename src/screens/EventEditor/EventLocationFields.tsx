import {useWatch} from 'react-hook-form';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import type {EventFormHandle} from './eventFormValues';

/** An event needs a venue or a join link. The usual one for its kind comes first. */
export function EventLocationFields({form}: {form: EventFormHandle}) {
  const isWebinar = useWatch({control: form.control, name: 'kind'}) === 'webinar';
  const joinUrlField = (
    <FormField form={form} name="joinUrl">
      {field => (
        <TextField
          {...field}
          isOptional={!isWebinar}
          label="Join link"
          hint="For an online event. Only ticket holders see it."
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChange={text => field.onChange(text.trim() || null)}
        />
      )}
    </FormField>
  );
  return (
    <>
      {isWebinar && joinUrlField}
      <FormField form={form} name="venue">
        {field => <TextField {...field} isOptional={isWebinar} label="Venue" autoCapitalize="words" />}
      </FormField>
      <FormField form={form} name="address">
        {field => <TextField {...field} isOptional label="Address" autoCapitalize="words" />}
      </FormField>
      {!isWebinar && joinUrlField}
    </>
  );
}
