import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {emailSchema} from '../../domain/api/primitives';
import {useFormSubmit} from '../hooks/useFormSubmit';
import {FormField} from './form/FormField';
import {FormSheet} from './form/FormSheet';
import {EMAIL_INPUT_PROPS, TextField} from './form/TextField';
import {SubmitButton} from './SubmitButton';
import {showToast} from './toast';

const invitationSchema = z.object({email: emailSchema});

interface InvitationSheetProps {
  title: string;
  hint: string;
  /** The sheet closes when this resolves. */
  onInvite(email: string): Promise<unknown>;
  onClose(): void;
}

export function InvitationSheet({title, hint, onInvite, onClose}: InvitationSheetProps) {
  const form = useForm({resolver: zodResolver(invitationSchema), defaultValues: {email: ''}});
  const submission = useFormSubmit(form, async ({email}) => {
    await onInvite(email);
    onClose();
    showToast('Invitation sent');
  });
  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Send invitation" />}>
      <FormField form={form} name="email">
        {field => <TextField {...field} {...EMAIL_INPUT_PROPS} autoFocus label="Email" hint={hint} />}
      </FormField>
    </FormSheet>
  );
}
