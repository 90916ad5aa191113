import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {offlineDonationInputSchema} from '../../../domain/api/donations';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {fundraisingApi} from '../../api/fundraising';
import {ChipField} from '../../components/form/ChipField';
import {SwitchField} from '../../components/form/ChoiceFields';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import type {ScreenProps} from '../../navigation/types';
import {useEditorSubmit} from './useEditorSubmit';

const METHOD_LABELS = {cash: PAYMENT_METHOD_LABELS.cash, check: PAYMENT_METHOD_LABELS.check};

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
  const submission = useEditorSubmit(form, item ? 'Sale recorded' : 'Gift recorded', body =>
    (item
      ? recordSale({params: {id: item.id}, body})
      : recordDonation({params: {id: eventId}, body})
    ).unwrap(),
  );
  return (
    <Screen
      title="Cash or check"
      subtitle={item?.title}
      footer={
        <SubmitButton action={submission} label={item ? 'Record sale and end bidding' : 'Record gift'} />
      }>
      <FormField form={form} name="amountCents">
        {field => <MoneyField {...field} currency={currency} label="Amount" />}
      </FormField>
      <FormField form={form} name="method">
        {field => <ChipField {...field} label="Paid by" optionLabels={METHOD_LABELS} />}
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
          <TextField
            {...field}
            {...EMAIL_INPUT_PROPS}
            isOptional
            autoComplete="off"
            label="Email"
            hint="We’ll send their receipt here. They don’t need an account."
            onChange={text => field.onChange(text.trim() || null)}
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
    </Screen>
  );
}
