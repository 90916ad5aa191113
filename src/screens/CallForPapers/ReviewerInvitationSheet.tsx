import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {membershipInputSchema} from '../../../domain/api/organizations';
import {cfpApi} from '../../api/callForPapers';
import {FormField} from '../../components/form/FormField';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenParams} from '../../navigation/types';

const invitationSchema = membershipInputSchema.pick({email: true});

export function ReviewerInvitationSheet({
  eventId,
  orgId,
  onClose,
}: ScreenParams['Reviewers'] & {onClose(): void}) {
  const [inviteReviewer] = cfpApi.useInviteReviewerMutation();
  const form = useForm({resolver: zodResolver(invitationSchema), defaultValues: {email: ''}});
  const submission = useFormSubmit(form, async ({email}) => {
    await inviteReviewer({params: {id: orgId}, body: {email, role: 'reviewer', eventId}}).unwrap();
    onClose();
    showToast('Invitation sent');
  });
  return (
    <Sheet
      title="Invite a reviewer"
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Send invitation" />}>
      <FormField form={form} name="email">
        {field => (
          <TextField
            {...field}
            {...EMAIL_INPUT_PROPS}
            autoFocus
            label="Email"
            hint="They see this event’s abstracts without the authors’ names."
          />
        )}
      </FormField>
    </Sheet>
  );
}
