import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {baseVersionSchema} from '../../../domain/api/editing';
import {getFileId} from '../../../domain/api/files';
import {
  ORGANIZATION_TYPE_LABELS,
  organizationInputSchema,
  type Organization,
} from '../../../domain/api/organizations';
import {organizationApi, useOrganization} from '../../api/organizations';
import {AppText} from '../../components/AppText';
import {ChipField} from '../../components/form/ChipField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {ImageField} from '../../components/form/ImageField';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';

const organizationFormSchema = organizationInputSchema.extend({version: baseVersionSchema});
const EDIT_TITLE = 'Organization details';

function OrganizationForm({organization}: {organization?: Organization}) {
  const navigation = useAppNavigation();
  const {email} = useCurrentUser();
  const [createOrganization] = organizationApi.useCreateOrganizationMutation();
  const [updateOrganization] = organizationApi.useUpdateOrganizationMutation();
  const serverValues = organization && {...organization, logoFileId: getFileId(organization.logoUrl)};
  const form = useForm({
    resolver: zodResolver(organizationFormSchema),
    defaultValues: serverValues ?? {
      name: '',
      type: 'nonprofit',
      contactEmail: email,
      taxId: null,
      logoFileId: null,
    },
  });
  return (
    <EntityFormScreen
      form={form}
      serverValues={serverValues}
      title={organization ? EDIT_TITLE : 'Who’s hosting?'}
      submitLabel={organization ? 'Save' : 'Continue'}
      saveValues={body =>
        (organization
          ? updateOrganization({params: {id: organization.id}, body})
          : createOrganization({body})
        ).unwrap()
      }
      onSaved={({id}) => (organization ? navigation.goBack() : navigation.replace('NewEvent', {orgId: id}))}>
      {!organization && (
        <AppText color="textMuted">
          Your organization’s name appears on event pages, tickets and receipts. You can change all of this
          later.
        </AppText>
      )}
      <FormField form={form} name="name">
        {field => <TextField {...field} label="Organization name" autoCapitalize="words" />}
      </FormField>
      <FormField form={form} name="type">
        {field => <ChipField {...field} label="Type" optionLabels={ORGANIZATION_TYPE_LABELS} />}
      </FormField>
      <FormField form={form} name="logoFileId">
        {field => <ImageField {...field} isOptional label="Logo" />}
      </FormField>
      <FormField form={form} name="contactEmail">
        {field => (
          <TextField
            {...field}
            {...EMAIL_INPUT_PROPS}
            label="Contact email"
            hint="Shown on your event pages. Replies to our emails go here."
          />
        )}
      </FormField>
      <FormField form={form} name="taxId">
        {field => (
          <TextField
            {...field}
            isOptional
            label="Tax ID"
            hint="Printed on donation receipts."
            autoCorrect={false}
            onChange={text => field.onChange(text || null)}
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}

export function NewOrganizationScreen() {
  return <OrganizationForm />;
}

export function EditOrganizationScreen({route}: ScreenProps<'EditOrganization'>) {
  return (
    <QueryView query={useOrganization(route.params.orgId)} screenTitle={EDIT_TITLE}>
      {organization => <OrganizationForm organization={organization} />}
    </QueryView>
  );
}
