import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {profileUpdateSchema} from '../../../domain/api/accounts';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {PhoneField} from '../../components/form/PhoneField';
import {NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {useSaveProfile} from '../../hooks/useSaveProfile';
import {useCurrentUser} from '../../store/hooks';

export function EditProfileScreen() {
  const {name, phone} = useCurrentUser();
  const saveProfile = useSaveProfile();
  const form = useForm({resolver: zodResolver(profileUpdateSchema), defaultValues: {name, phone}});

  return (
    <EntityFormScreen
      form={form}
      title="Name and phone"
      successMessage="Profile saved"
      saveValues={saveProfile}>
      <FormField form={form} name="name">
        {field => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            label="Full name"
            hint="Tickets you already have keep their names."
          />
        )}
      </FormField>
      <FormField form={form} name="phone">
        {field => (
          <PhoneField
            {...field}
            isOptional
            label="Mobile number"
            hint="For text messages about events you attend, such as a change of venue."
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}
