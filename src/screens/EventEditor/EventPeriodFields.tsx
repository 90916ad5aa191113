import {useWatch} from 'react-hook-form';
import {changePeriodTimezone, movePeriodStart} from '../../../domain/eventSetup';
import type {EventPeriod} from '../../../domain/time';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormField} from '../../components/form/FormField';
import type {EventFormHandle} from './eventFormValues';
import {TimezoneField} from './TimezoneField';

export function EventPeriodFields({form}: {form: EventFormHandle}) {
  const [startsAt, endsAt, timezone] = useWatch({
    control: form.control,
    name: ['startsAt', 'endsAt', 'timezone'],
  });
  const period = {startsAt, endsAt, timezone};
  const setPeriod = (nextPeriod: EventPeriod) => {
    for (const name of ['timezone', 'startsAt', 'endsAt'] as const) {
      form.setValue(name, nextPeriod[name], {shouldDirty: true, shouldValidate: form.formState.isSubmitted});
    }
  };
  return (
    <>
      <FormField form={form} name="startsAt">
        {field => (
          <DateTimeField
            {...field}
            label="Starts"
            timezone={timezone}
            onChange={value =>
              value && endsAt > startsAt ? setPeriod(movePeriodStart(period, value)) : field.onChange(value)
            }
          />
        )}
      </FormField>
      <FormField form={form} name="endsAt">
        {field => <DateTimeField {...field} label="Ends" timezone={timezone} />}
      </FormField>
      <FormField form={form} name="timezone">
        {field => (
          <TimezoneField
            {...field}
            label="Time zone"
            instant={startsAt}
            onChange={value => setPeriod(changePeriodTimezone(period, value))}
          />
        )}
      </FormField>
    </>
  );
}
