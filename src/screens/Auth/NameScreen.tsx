import {zodResolver} from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import {useForm} from 'react-hook-form';
import {profileUpdateSchema} from '../../../domain/api/accounts';
import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useSaveProfile} from '../../hooks/useSaveProfile';
import {useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/signOut';
import {AuthLayout} from './AuthLayout';

export function NameScreen() {
  const dispatch = useAppDispatch();
  const form = useForm({resolver: zodResolver(profileUpdateSchema), defaultValues: {name: ''}});
  const submission = useFormSubmit(form, useSaveProfile());
  return (
    <AuthLayout
      title="What’s your name?"
      message="It goes on your tickets and name badges. You can change it later.">
      <FormField form={form} name="name">
        {field => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            autoFocus
            label="Full name"
            icon={User}
            onSubmitEditing={submission.run}
          />
        )}
      </FormField>
      <SubmitButton action={submission} label="Continue" />
      <Button variant="text" label="Use another account" onPress={() => dispatch(signOut())} />
    </AuthLayout>
  );
}
