import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {raffleInputSchema} from '../../../domain/api/raffles';
import {fundraisingApi} from '../../api/fundraising';
import {Banner} from '../../components/Banner';
import {CheckboxField, SwitchField} from '../../components/form/ChoiceFields';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import type {ScreenProps} from '../../navigation/types';

export function RaffleEditorScreen({route}: ScreenProps<'RaffleEditor'>) {
  const {event, raffle} = route.params;
  const readOnly = raffle?.hasFixedTerms;
  const [saveRaffle] = fundraisingApi.useSaveRaffleMutation();
  const form = useForm({
    resolver: zodResolver(raffleInputSchema),
    defaultValues: {
      prize: raffle?.prize ?? '',
      priceCents: raffle?.priceCents,
      rules: raffle?.rules ?? '',
      isOnSale: raffle?.status !== 'paused',
      isConfirmedLawful: raffle !== undefined,
    },
  });
  return (
    <EntityFormScreen
      form={form}
      title="Raffle"
      submitLabel={raffle ? 'Save' : 'Open the raffle'}
      successMessage="Raffle saved"
      saveValues={body => saveRaffle({params: {id: event.id}, body}).unwrap()}>
      {raffle && (
        <FormField form={form} name="isOnSale">
          {field => (
            <SwitchField {...field} label="Tickets are on sale" hint="The draw closes sales by itself." />
          )}
        </FormField>
      )}
      {readOnly && <Banner message="Tickets have been sold, so the prize, price and rules can’t change." />}
      <FormField form={form} name="prize">
        {field => <TextField {...field} readOnly={readOnly} label="Prize" placeholder="Dinner for two" />}
      </FormField>
      <FormField form={form} name="priceCents">
        {field => (
          <MoneyField {...field} readOnly={readOnly} currency={event.currency} label="Price per ticket" />
        )}
      </FormField>
      <FormField form={form} name="rules">
        {field => (
          <TextField
            {...field}
            multiline
            readOnly={readOnly}
            label="Rules"
            hint="Guests read these before they buy. Say who can enter, when you draw, how the prize is claimed, and your license number if you have one."
          />
        )}
      </FormField>
      <FormField form={form} name="isConfirmedLawful">
        {field => (
          <CheckboxField
            {...field}
            label="This raffle is lawful where we hold it"
            hint="Many places require a license, or forbid selling raffle tickets online. Your organization is responsible for checking."
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}
