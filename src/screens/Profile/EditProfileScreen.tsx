import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {profileUpdateSchema} from '../../../domain/api/accounts';
import {FormField} from '../../components/form/FormField';
import {PhoneField} from '../../components/form/PhoneField';
import {NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useSaveProfile} from '../../hooks/useSaveProfile';
import type {ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const {name, phone} = useCurrentUser();
  const saveProfile = useSaveProfile();
  const form = useForm({resolver: zodResolver(profileUpdateSchema), defaultValues: {name, phone}});
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async changes => {
    await saveProfile(changes);
    disableGuard();
    navigation.goBack();
    showToast('Profile saved');
  });

  return (
    <Screen title="Name and phone" footer={<SubmitButton action={submission} label="Save" />}>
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
    </Screen>
  );
}
