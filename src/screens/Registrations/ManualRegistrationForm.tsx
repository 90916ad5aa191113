import {zodResolver} from '@hookform/resolvers/zod';
import Ticket from 'lucide-react-native/icons/ticket';
import {useForm, useWatch, type DefaultValues} from 'react-hook-form';
import type {z} from 'zod';
import type {CustomField} from '../../../domain/api/customFields';
import type {EventDetail} from '../../../domain/api/events';
import {OFFLINE_PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {manualRegistrationInputSchema, type ManualRegistration} from '../../../domain/api/registrations';
import {getRemainingCapacity} from '../../../domain/availability';
import {MAX_TICKETS_PER_ORDER} from '../../../domain/limits';
import {formatMoney, formatPrice} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {registrationApi} from '../../api/registrations';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AnswerField} from '../../components/form/AnswerField';
import {ChipField} from '../../components/form/ChipField';
import {RadioField} from '../../components/form/ChoiceFields';
import {FormField} from '../../components/form/FormField';
import {NAME_INPUT_PROPS, OptionalEmailField, TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {Stepper} from '../../components/Stepper';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';

const PAYMENT_LABELS = {...OFFLINE_PAYMENT_METHOD_LABELS, complimentary: 'Complimentary'};

type InputSchema = typeof manualRegistrationInputSchema;

interface ManualRegistrationFormProps {
  event: EventDetail;
  title: string;
  submitLabel: string;
  /** Must leave the screen. */
  onRegistered(registration: ManualRegistration): unknown;
}

function buildDefaultValues(event: EventDetail): DefaultValues<z.input<InputSchema>> {
  const blankAnswers = Object.fromEntries(event.customFields.map(field => [field.id, '']));
  return {
    buyerName: '',
    buyerEmail: null,
    tierId: event.tiers.find(tier => getRemainingCapacity(event, tier) > 0)?.id,
    qty: 1,
    paymentMethod: 'cash',
    answers: blankAnswers,
    holderNames: Array.from({length: MAX_TICKETS_PER_ORDER}, () => ''),
    ticketAnswers: Array.from({length: MAX_TICKETS_PER_ORDER}, () => ({...blankAnswers})),
  };
}

/** A whole screen on which the team registers someone who pays nothing, or pays in cash or by check. */
export function ManualRegistrationForm({
  event,
  title,
  submitLabel,
  onRegistered,
}: ManualRegistrationFormProps) {
  const [createRegistration] = registrationApi.useCreateManualRegistrationMutation();
  const form = useForm<z.input<InputSchema>, unknown, z.output<InputSchema>>({
    resolver: zodResolver(manualRegistrationInputSchema),
    defaultValues: buildDefaultValues(event),
  });
  const [tierId, qty, paymentMethod, buyerName] = useWatch({
    control: form.control,
    name: ['tierId', 'qty', 'paymentMethod', 'buyerName'],
  });
  const subtotalCents = (event.tiers.find(tier => tier.id === tierId)?.priceCents ?? 0) * qty;
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async body => {
    const registration = await createRegistration({params: {id: event.id}, body}).unwrap();
    disableGuard();
    await onRegistered(registration);
  });

  const renderAnswerFields = (scope: CustomField['scope'], path: 'answers' | `ticketAnswers.${number}`) =>
    event.customFields
      .filter(customField => customField.scope === scope)
      .map(customField => (
        <FormField key={customField.id} form={form} name={`${path}.${customField.id}`}>
          {field => <AnswerField {...field} customField={{...customField, required: false}} />}
        </FormField>
      ));

  if (event.status !== 'published' || event.tiers.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Ticket}
          title="Registration isn’t open"
          message="People can be added while the event is published and has a ticket type."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          {subtotalCents > 0 && paymentMethod !== 'complimentary' && (
            <ValueRow
              isEmphasized
              label="Amount to collect"
              value={formatMoney(subtotalCents, event.currency)}
            />
          )}
          <SubmitButton action={submission} label={submitLabel} />
        </>
      }>
      <FormField form={form} name="buyerName">
        {field => <TextField {...field} {...NAME_INPUT_PROPS} autoComplete="off" label="Full name" />}
      </FormField>
      <FormField form={form} name="buyerEmail">
        {field => (
          <OptionalEmailField {...field} label="Email" hint="We’ll send the tickets and receipt here." />
        )}
      </FormField>
      <FormField form={form} name="tierId">
        {field => (
          <RadioField
            {...field}
            label="Ticket"
            options={event.tiers.map(tier => ({
              value: tier.id,
              label: tier.name,
              description: joinDetails(
                formatPrice(tier.priceCents, event.currency),
                getRemainingCapacity(event, tier) <= 0 && 'Sold out',
              ),
            }))}
          />
        )}
      </FormField>
      <FormField form={form} name="qty">
        {field => (
          <Row>
            <AppText variant="label" grow>
              Quantity
            </AppText>
            <Stepper
              label="quantity"
              min={1}
              max={MAX_TICKETS_PER_ORDER}
              value={field.value}
              onChange={field.onChange}
            />
          </Row>
        )}
      </FormField>
      {subtotalCents > 0 && (
        <FormField form={form} name="paymentMethod">
          {field => <ChipField {...field} label="Payment" optionLabels={PAYMENT_LABELS} />}
        </FormField>
      )}
      {qty === 1
        ? renderAnswerFields('ticket', 'ticketAnswers.0')
        : Array.from({length: qty}, (_, index) => (
            <Card key={index}>
              <FormField form={form} name={`holderNames.${index}`}>
                {field => (
                  <TextField
                    {...field}
                    {...NAME_INPUT_PROPS}
                    autoComplete="off"
                    isOptional
                    label={`Name on ticket ${index + 1}`}
                    placeholder={buyerName}
                  />
                )}
              </FormField>
              {renderAnswerFields('ticket', `ticketAnswers.${index}`)}
            </Card>
          ))}
      {renderAnswerFields('order', 'answers')}
    </Screen>
  );
}
