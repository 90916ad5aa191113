import Heart from 'lucide-react-native/icons/heart';
import {useWatch} from 'react-hook-form';
import {Platform} from 'react-native';
import type {DonationFields} from '../../../domain/api/donations';
import type {Fundraising} from '../../../domain/api/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {formatDay} from '../../../domain/time';
import {fundraisingApi} from '../../api/fundraising';
import {Avatar} from '../../components/Avatar';
import {Section} from '../../components/Card';
import {SwitchField} from '../../components/form/ChoiceFields';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {usePurchasePayment} from '../../hooks/usePurchasePayment';
import {useAppNavigation} from '../../navigation/types';
import {CardPaymentButton} from './CardPaymentButton';
import type {FundraisingTabProps} from './GoalCard';
import {SuggestedAmounts} from './SuggestedAmounts';
import type {useDonationForm} from './useDonationForm';

/** App Review Guideline 3.2.2(iv): an iOS app collects donations outside the app. */
const DONATION_PRESENTATION = Platform.OS === 'ios' ? 'browser' : 'sheet';

function RecentDonors({fundraising: {recentDonors, event}}: {fundraising: Fundraising}) {
  return recentDonors.length === 0 ? null : (
    <Section title="Recent supporters">
      {recentDonors.map(({name, donatedAt}, index) => (
        <ListRow
          key={index}
          leading={<Avatar name={name ?? 'Anonymous'} />}
          title={name ?? 'Anonymous'}
          subtitle={`Gave on ${formatDay(donatedAt, event.timezone)}`}
        />
      ))}
    </Section>
  );
}

export function DonateTab({
  fundraising,
  header,
  form,
}: FundraisingTabProps & {form: ReturnType<typeof useDonationForm>}) {
  const navigation = useAppNavigation();
  const {id: eventId, currency, organizationName} = fundraising.event;
  const amountCents = useWatch({control: form.control, name: 'amountCents'});
  const [createDonation] = fundraisingApi.useCreateDonationMutation();
  const payDonation = usePurchasePayment(
    async (fields: DonationFields) =>
      (await createDonation({body: {...fields, eventId}}).unwrap()).paymentIntentId,
    DONATION_PRESENTATION,
  );
  const submission = useFormSubmit(form, async fields => {
    const paymentId = await payDonation(fields);
    if (paymentId) {
      form.reset();
      navigation.navigate('Receipt', {paymentId});
    }
  });

  if (!fundraising.acceptsDonations) {
    return (
      <Screen title="Give">
        {header}
        <EmptyState
          icon={Heart}
          title="Giving has closed"
          message={`${organizationName} isn’t taking gifts for this event right now.`}
        />
      </Screen>
    );
  }
  const label = amountCents > 0 ? `Donate ${formatShortMoney(amountCents, currency)}` : 'Donate';
  return (
    <Screen
      title="Give"
      footer={<CardPaymentButton fundraising={fundraising} action={submission} icon={Heart} label={label} />}>
      {header}
      <FormField form={form} name="amountCents">
        {field => (
          <Section title="Choose your gift">
            <SuggestedAmounts fundraising={fundraising} value={field.value} onChange={field.onChange} />
            <MoneyField
              {...field}
              selectTextOnFocus
              currency={currency}
              label="Or enter any amount"
              hint={DONATION_PRESENTATION === 'browser' ? 'The card page opens in your browser.' : undefined}
            />
          </Section>
        )}
      </FormField>
      <FormField form={form} name="note">
        {field => (
          <TextField {...field} isOptional label="Note to the organizers" placeholder="In honor of…" />
        )}
      </FormField>
      <FormField form={form} name="isAnonymous">
        {field => (
          <SwitchField
            {...field}
            label="Give anonymously"
            hint="Other guests won’t see your name. The organizers still will."
          />
        )}
      </FormField>
      <RecentDonors fundraising={fundraising} />
    </Screen>
  );
}
