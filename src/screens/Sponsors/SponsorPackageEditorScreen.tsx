import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {sponsorPackageInputSchema} from '../../../domain/api/sponsors';
import {sponsorApi} from '../../api/sponsors';
import {SwitchField} from '../../components/form/ChoiceFields';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {IntegerField, MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import type {ScreenProps} from '../../navigation/types';

export function SponsorPackageEditorScreen({route}: ScreenProps<'SponsorPackageEditor'>) {
  const {event, sponsorPackage} = route.params;
  const [createPackage] = sponsorApi.useCreateSponsorPackageMutation();
  const [updatePackage] = sponsorApi.useUpdateSponsorPackageMutation();
  const [archivePackage] = sponsorApi.useArchiveSponsorPackageMutation();
  const form = useForm({
    resolver: zodResolver(sponsorPackageInputSchema),
    defaultValues: sponsorPackage ?? {
      name: '',
      priceCents: undefined,
      quantity: null,
      benefits: '',
      goodsValueCents: null,
      leadScanning: false,
    },
  });
  return (
    <EntityFormScreen
      form={form}
      title={sponsorPackage ? 'Edit package' : 'New package'}
      submitLabel="Save package"
      saveValues={body =>
        (sponsorPackage
          ? updatePackage({params: {id: sponsorPackage.id}, body})
          : createPackage({params: {id: event.id}, body})
        ).unwrap()
      }
      removal={
        sponsorPackage && {
          label: 'Remove package',
          confirmation: {
            title: `Remove “${sponsorPackage.name}”?`,
            message: 'It goes off sale. Sponsors who bought it keep it.',
            confirmLabel: 'Remove',
          },
          removeEntity: () => archivePackage({params: {id: sponsorPackage.id}}).unwrap(),
        }
      }>
      <FormField form={form} name="name">
        {field => <TextField {...field} label="Name" placeholder="Gold" />}
      </FormField>
      <FormField form={form} name="priceCents">
        {field => <MoneyField {...field} currency={event.currency} label="Price" />}
      </FormField>
      <FormField form={form} name="benefits">
        {field => (
          <TextField
            {...field}
            isOptional
            multiline
            label="Benefits"
            hint="One on each line."
            placeholder="A table by the entrance"
          />
        )}
      </FormField>
      <FormField form={form} name="leadScanning">
        {field => (
          <SwitchField
            {...field}
            label="Lead scanning"
            hint="Reps scan a guest’s ticket to get their name and email. We tell every guest, and they can turn it off."
          />
        )}
      </FormField>
      <FormField form={form} name="quantity">
        {field => <IntegerField {...field} isOptional label="Quantity" placeholder="No limit" />}
      </FormField>
      <FormField form={form} name="goodsValueCents">
        {field => (
          <MoneyField
            {...field}
            isOptional
            currency={event.currency}
            label="Value of the benefits"
            hint="For the receipt: only what a sponsor pays above it may be tax-deductible."
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}
