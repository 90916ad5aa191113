import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {auctionItemInputSchema} from '../../../domain/api/auctions';
import {getFileId} from '../../../domain/api/files';
import {fundraisingApi} from '../../api/fundraising';
import {DateTimeField} from '../../components/form/DateTimeField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {ImageField} from '../../components/form/ImageField';
import {MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {Column, Row} from '../../components/Layout';
import type {ScreenProps} from '../../navigation/types';

export function AuctionItemEditorScreen({route}: ScreenProps<'AuctionItemEditor'>) {
  const {event, item, previousItem} = route.params;
  const {currency} = event;
  const [createItem] = fundraisingApi.useCreateAuctionItemMutation();
  const [updateItem] = fundraisingApi.useUpdateAuctionItemMutation();
  const form = useForm({
    resolver: zodResolver(auctionItemInputSchema),
    defaultValues: {
      title: '',
      description: '',
      valueCents: null,
      startCents: undefined,
      incrementCents: previousItem?.incrementCents,
      closesAt: previousItem?.closesAt ?? event.endsAt,
      ...item,
      photoFileId: getFileId(item?.photoUrl),
    },
  });
  const fixedFieldProps = item?.bidCount ? {readOnly: true, hint: 'Fixed after the first bid.'} : {};
  return (
    <EntityFormScreen
      form={form}
      title={item ? 'Edit item' : 'New item'}
      submitLabel="Save item"
      successMessage="Item saved"
      saveValues={body =>
        (item
          ? updateItem({params: {id: item.id}, body})
          : createItem({params: {id: event.id}, body})
        ).unwrap()
      }>
      <FormField form={form} name="title">
        {field => <TextField {...field} label="Title" placeholder="Weekend at a lake cabin" />}
      </FormField>
      <FormField form={form} name="photoFileId">
        {field => <ImageField {...field} isOptional label="Photo" aspectRatio={1.25} />}
      </FormField>
      <Row align="flex-start">
        <Column grow>
          <FormField form={form} name="startCents">
            {field => <MoneyField {...field} {...fixedFieldProps} currency={currency} label="Starting bid" />}
          </FormField>
        </Column>
        <Column grow>
          <FormField form={form} name="incrementCents">
            {field => <MoneyField {...field} currency={currency} label="Bids go up by" />}
          </FormField>
        </Column>
      </Row>
      <FormField form={form} name="closesAt">
        {field => <DateTimeField {...field} timezone={event.timezone} label="Bidding closes" />}
      </FormField>
      <FormField form={form} name="valueCents">
        {field => (
          <MoneyField
            {...field}
            isOptional
            currency={currency}
            label="Fair market value"
            hint="Bidders see it. Only what the winner pays above it may be tax-deductible."
            {...fixedFieldProps}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {field => (
          <TextField
            {...field}
            isOptional
            multiline
            label="Description"
            placeholder="What’s included, who donated it, and any restrictions"
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}
