import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {baseVersionSchema} from '../../../domain/api/editing';
import type {EventDetail} from '../../../domain/api/events';
import {tierInputSchema} from '../../../domain/api/tiers';
import {formatCount} from '../../../domain/text';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {DateTimeField} from '../../components/form/DateTimeField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {IntegerField, MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {useEditedItem} from '../../hooks/useEditedItem';
import type {ScreenProps} from '../../navigation/types';

const tierFormSchema = tierInputSchema.extend({version: baseVersionSchema});

const NEW_TIER_VALUES = {
  name: '',
  description: '',
  priceCents: NaN,
  goodsValueCents: null,
  capacity: null,
  salesEnd: null,
};

function TierForm({event, tierId}: {event: EventDetail; tierId?: string}) {
  const tier = useEditedItem(event.tiers, tierId);
  const [createTier] = eventEditorApi.useCreateTierMutation();
  const [updateTier] = eventEditorApi.useUpdateTierMutation();
  const [archiveTier] = eventEditorApi.useArchiveTierMutation();
  const form = useForm({resolver: zodResolver(tierFormSchema), defaultValues: tier ?? NEW_TIER_VALUES});
  const [priceCents, goodsValueCents] = useWatch({
    control: form.control,
    name: ['priceCents', 'goodsValueCents'],
  });
  return (
    <EntityFormScreen
      form={form}
      serverValues={tier}
      title={tier ? 'Edit ticket' : 'New ticket'}
      saveValues={body =>
        (tier
          ? updateTier({params: {id: tier.id}, body})
          : createTier({params: {id: event.id}, body})
        ).unwrap()
      }
      removal={
        tier && {
          label: 'Remove this ticket',
          confirmation: {
            title: `Remove “${tier.name}”?`,
            message: `It will no longer be offered.${tier.sold > 0 ? ` The ${formatCount(tier.sold, 'ticket')} already taken will stay valid.` : ''}`,
            confirmLabel: 'Remove',
          },
          removeEntity: () => archiveTier({params: {id: tier.id}}).unwrap(),
        }
      }>
      <FormField form={form} name="name">
        {field => <TextField {...field} label="Name" placeholder="General admission" />}
      </FormField>
      <FormField form={form} name="priceCents">
        {field => (
          <MoneyField
            {...field}
            currency={event.currency}
            label="Price"
            hint={
              tier?.sold ? 'A new price applies to new registrations only.' : 'Enter 0 for a free ticket.'
            }
          />
        )}
      </FormField>
      <FormField form={form} name="capacity">
        {field => <IntegerField {...field} isOptional label="Capacity" placeholder="No limit" />}
      </FormField>
      <FormField form={form} name="salesEnd">
        {field => (
          <DateTimeField
            {...field}
            isOptional
            label="Sales end"
            placeholder="When the event ends"
            timezone={event.timezone}
            suggestedValue={event.startsAt}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {field => <TextField {...field} isOptional label="Description" placeholder="What’s included" />}
      </FormField>
      {(priceCents > 0 || goodsValueCents !== null) && (
        <FormField form={form} name="goodsValueCents">
          {field => (
            <MoneyField
              {...field}
              isOptional
              currency={event.currency}
              label="Value of goods received"
              hint="The fair value of a meal or gifts per ticket. Receipts show the rest of the price as a contribution."
            />
          )}
        </FormField>
      )}
    </EntityFormScreen>
  );
}

export function TierEditorScreen({route: {params}}: ScreenProps<'TierEditor'>) {
  return (
    <QueryView query={useEvent(params.eventId)} screenTitle="Ticket">
      {event => <TierForm event={event} tierId={params.tierId} />}
    </QueryView>
  );
}
