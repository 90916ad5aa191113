import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import type {EventDetail} from '../../../domain/api/events';
import {promoCodeUpdateSchema, type PromoCode} from '../../../domain/api/promoCodes';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {AppText} from '../../components/AppText';
import {ChipField} from '../../components/form/ChipField';
import {DateTimeField} from '../../components/form/DateTimeField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {IntegerField, MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {useEditedItem} from '../../hooks/useEditedItem';
import type {ScreenProps} from '../../navigation/types';

const SCREEN_TITLE = 'Promo code';
const DISCOUNT_KIND_LABELS = {percent: 'Percentage', amount: 'Fixed amount'};

const NEW_PROMO_VALUES = {code: '', percentOff: NaN, amountOffCents: null, maxUses: null, expiresAt: null};

function PromoCodeForm({
  event,
  promoCodes,
  promoId,
}: {
  event: EventDetail;
  promoCodes: PromoCode[];
  promoId?: string;
}) {
  const promo = useEditedItem(promoCodes, promoId);
  const [createPromoCode] = eventEditorApi.useCreatePromoCodeMutation();
  const [updatePromoCode] = eventEditorApi.useUpdatePromoCodeMutation();
  const [archivePromoCode] = eventEditorApi.useArchivePromoCodeMutation();
  const form = useForm({
    resolver: zodResolver(promoCodeUpdateSchema),
    defaultValues: promo ?? NEW_PROMO_VALUES,
  });
  // The field of the chosen kind is NaN while it is empty, and the other one is null.
  const isPercent = useWatch({control: form.control, name: 'percentOff'}) !== null;
  const changeDiscountKind = (kind: keyof typeof DISCOUNT_KIND_LABELS) => {
    if ((kind === 'percent') !== isPercent) {
      form.setValue('percentOff', isPercent ? null : NaN, {shouldDirty: true});
      form.setValue('amountOffCents', isPercent ? NaN : null, {shouldDirty: true});
    }
  };
  return (
    <EntityFormScreen
      form={form}
      serverValues={promo}
      title={SCREEN_TITLE}
      saveValues={body =>
        (promo
          ? updatePromoCode({params: {id: promo.id}, body})
          : createPromoCode({params: {id: event.id}, body})
        ).unwrap()
      }
      removal={
        promo && {
          label: 'Remove this code',
          confirmation: {
            title: `Remove ${promo.code}?`,
            message: 'It will stop working. People who already used it keep their discount.',
            confirmLabel: 'Remove',
          },
          removeEntity: () => archivePromoCode({params: {id: promo.id}}).unwrap(),
        }
      }>
      <FormField form={form} name="code">
        {field => (
          <TextField
            {...field}
            label="Code"
            placeholder="EARLY25"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormField>
      <ChipField
        label="Discount"
        optionLabels={DISCOUNT_KIND_LABELS}
        value={isPercent ? 'percent' : 'amount'}
        onChange={changeDiscountKind}
      />
      <FormField form={form} name="percentOff">
        {field =>
          isPercent && (
            <IntegerField
              {...field}
              label="Percent off"
              trailing={<AppText color="textMuted">%</AppText>}
              onChange={value => field.onChange(value ?? NaN)}
            />
          )
        }
      </FormField>
      <FormField form={form} name="amountOffCents">
        {field =>
          !isPercent && (
            <MoneyField
              {...field}
              currency={event.currency}
              label="Amount off"
              hint="Taken off once per order."
              onChange={value => field.onChange(value ?? NaN)}
            />
          )
        }
      </FormField>
      <FormField form={form} name="maxUses">
        {field => (
          <IntegerField
            {...field}
            isOptional
            label="Number of uses"
            placeholder="No limit"
            hint="One order counts as one use."
          />
        )}
      </FormField>
      <FormField form={form} name="expiresAt">
        {field => (
          <DateTimeField
            {...field}
            isOptional
            mode="endOfDay"
            label="Expires"
            placeholder="Never"
            timezone={event.timezone}
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}

export function PromoCodeEditorScreen({route: {params}}: ScreenProps<'PromoCodeEditor'>) {
  const promoQuery = eventEditorApi.useListPromoCodesQuery({params: {id: params.eventId}});
  return (
    <QueryView query={useEvent(params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => (
        <QueryView query={promoQuery} screenTitle={SCREEN_TITLE}>
          {({items}) => <PromoCodeForm event={event} promoCodes={items} promoId={params.promoId} />}
        </QueryView>
      )}
    </QueryView>
  );
}
