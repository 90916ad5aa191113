import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {offlineDonationInputSchema} from '../../../domain/api/donations';
import {OFFLINE_PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {fundraisingApi} from '../../api/fundraising';
import {ChipField} from '../../components/form/ChipField';
import {SwitchField} from '../../components/form/ChoiceFields';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {NAME_INPUT_PROPS, OptionalEmailField, TextField} from '../../components/form/TextField';
import type {ScreenProps} from '../../navigation/types';

/** Records cash or a check as a donation or, given `item`, as the sale of that auction item. */
export function OfflinePaymentScreen({route}: ScreenProps<'OfflinePayment'>) {
  const {eventId, currency, item} = route.params;
  const [recordDonation] = fundraisingApi.useRecordOfflineDonationMutation();
  const [recordSale] = fundraisingApi.useRecordOfflineSaleMutation();
  const form = useForm({
    resolver: zodResolver(offlineDonationInputSchema),
    defaultValues: {
      amountCents: item?.minimumBidCents,
      method: 'cash' as const,
      payerName: '',
      payerEmail: null,
      note: '',
      isAnonymous: false,
    },
  });
  return (
    <EntityFormScreen
      form={form}
      title="Cash or check"
      subtitle={item?.title}
      submitLabel={item ? 'Record sale and end bidding' : 'Record gift'}
      successMessage={item ? 'Sale recorded' : 'Gift recorded'}
      saveValues={(body): Promise<unknown> =>
        (item
          ? recordSale({params: {id: item.id}, body})
          : recordDonation({params: {id: eventId}, body})
        ).unwrap()
      }>
      <FormField form={form} name="amountCents">
        {field => <MoneyField {...field} currency={currency} label="Amount" />}
      </FormField>
      <FormField form={form} name="method">
        {field => <ChipField {...field} label="Paid by" optionLabels={OFFLINE_PAYMENT_METHOD_LABELS} />}
      </FormField>
      <FormField form={form} name="payerName">
        {field => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            autoComplete="off"
            label={item ? 'Buyer’s name' : 'Donor’s name'}
          />
        )}
      </FormField>
      <FormField form={form} name="payerEmail">
        {field => (
          <OptionalEmailField
            {...field}
            label="Email"
            hint="We’ll send their receipt here. They don’t need an account."
          />
        )}
      </FormField>
      {!item && (
        <>
          <FormField form={form} name="note">
            {field => (
              <TextField {...field} isOptional label="Note" placeholder="Check number or dedication" />
            )}
          </FormField>
          <FormField form={form} name="isAnonymous">
            {field => (
              <SwitchField {...field} label="Anonymous gift" hint="Guests won’t see the donor’s name." />
            )}
          </FormField>
        </>
      )}
    </EntityFormScreen>
  );
}
