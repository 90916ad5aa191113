import {EVENT_KIND_LABELS} from '../../../domain/api/events';
import {CURRENCIES, CURRENCY_CODES} from '../../../domain/currencies';
import {Section} from '../../components/Card';
import {ChipField} from '../../components/form/ChipField';
import {SwitchField} from '../../components/form/ChoiceFields';
import {FormField} from '../../components/form/FormField';
import {ImageField} from '../../components/form/ImageField';
import {IntegerField} from '../../components/form/NumberFields';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {Divider} from '../../components/Layout';
import type {EventFormHandle} from './eventFormValues';
import {EventLocationFields} from './EventLocationFields';
import {EventPeriodFields} from './EventPeriodFields';

const CURRENCY_OPTIONS = CURRENCY_CODES.map(code => ({
  value: code,
  label: `${CURRENCIES[code].name} (${code})`,
}));

export function EventFields({form, isCurrencyFixed}: {form: EventFormHandle; isCurrencyFixed?: boolean}) {
  return (
    <>
      <FormField form={form} name="title">
        {field => <TextField {...field} label="Title" autoCapitalize="words" />}
      </FormField>
      <FormField form={form} name="kind">
        {field => <ChipField {...field} label="Kind of event" optionLabels={EVENT_KIND_LABELS} />}
      </FormField>
      <Divider />
      <Section title="When">
        <EventPeriodFields form={form} />
      </Section>
      <Divider />
      <Section title="Where">
        <EventLocationFields form={form} />
      </Section>
      <Divider />
      <Section title="Event page">
        <FormField form={form} name="coverFileId">
          {field => <ImageField {...field} isOptional label="Cover" aspectRatio={1.6} />}
        </FormField>
        <FormField form={form} name="description">
          {field => <TextField {...field} isOptional multiline label="Description" />}
        </FormField>
      </Section>
      <Divider />
      <Section title="Registration">
        <FormField form={form} name="currency">
          {field => (
            <SelectField<string>
              {...field}
              label="Currency"
              options={CURRENCY_OPTIONS}
              disabled={isCurrencyFixed}
              hint="Can’t change after the first registration."
            />
          )}
        </FormField>
        <FormField form={form} name="capacity">
          {field => (
            <IntegerField
              {...field}
              isOptional
              label="Overall capacity"
              placeholder="No limit"
              hint="Counts all ticket types together."
            />
          )}
        </FormField>
        <FormField form={form} name="requiresApproval">
          {field => (
            <SwitchField
              {...field}
              label="Require approval"
              hint="You review each registration before it’s confirmed or paid."
            />
          )}
        </FormField>
      </Section>
    </>
  );
}
