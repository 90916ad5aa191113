import {zodResolver} from '@hookform/resolvers/zod';
import Award from 'lucide-react-native/icons/award';
import {useForm} from 'react-hook-form';
import {OFFLINE_PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {offlineSponsorInputSchema} from '../../../domain/api/sponsors';
import {sponsorApi} from '../../api/sponsors';
import {ChipField} from '../../components/form/ChipField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {OptionalEmailField, TextField} from '../../components/form/TextField';
import {ListRow} from '../../components/ListRow';
import type {ScreenProps} from '../../navigation/types';

export function OfflineSponsorScreen({navigation, route}: ScreenProps<'OfflineSponsor'>) {
  const {event, sponsorPackage} = route.params;
  const [recordSponsor] = sponsorApi.useRecordOfflineSponsorMutation();
  const form = useForm({
    resolver: zodResolver(offlineSponsorInputSchema),
    defaultValues: {
      profile: {name: ''},
      amountCents: sponsorPackage.priceCents,
      method: 'check' as const,
      payerName: '',
      payerEmail: null,
    },
  });
  /** `payerName` follows the sponsor's name until it is edited. */
  const copyNameToPayer = (name: string) => {
    if (form.getValues('payerName') === form.getValues('profile.name')) {
      form.setValue('payerName', name, {shouldValidate: form.formState.isSubmitted});
    }
  };
  return (
    <EntityFormScreen
      form={form}
      title="Add a sponsor"
      submitLabel="Record as paid"
      saveValues={body => recordSponsor({params: {id: sponsorPackage.id}, body}).unwrap()}
      onSaved={({id}) => navigation.replace('Sponsor', {eventId: event.id, sponsorId: id})}>
      <ListRow
        icon={Award}
        title={sponsorPackage.name}
        subtitle="Their name goes on the event page now. You or they can add a logo next."
      />
      <FormField form={form} name="profile.name">
        {field => (
          <TextField
            {...field}
            label="Sponsor name"
            onChange={name => {
              copyNameToPayer(name);
              field.onChange(name);
            }}
            autoCapitalize="words"
          />
        )}
      </FormField>
      <FormField form={form} name="amountCents">
        {field => <MoneyField {...field} currency={event.currency} label="Amount received" />}
      </FormField>
      <FormField form={form} name="method">
        {field => <ChipField {...field} label="Paid by" optionLabels={OFFLINE_PAYMENT_METHOD_LABELS} />}
      </FormField>
      <FormField form={form} name="payerName">
        {field => <TextField {...field} autoCapitalize="words" label="Name on the receipt" />}
      </FormField>
      <FormField form={form} name="payerEmail">
        {field => (
          <OptionalEmailField
            {...field}
            label="Contact’s email"
            hint="We’ll send the receipt, and invite them as the first rep."
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}
