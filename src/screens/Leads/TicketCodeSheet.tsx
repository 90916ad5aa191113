import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {parseTicketReference} from '../../../domain/leads';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/useFormSubmit';

const codeFormSchema = z.object({
  code: z
    .string()
    .refine(
      text => parseTicketReference(text) !== null,
      'Enter all 8 characters. Codes have no 0, O, 1, I or L.',
    ),
});

export function TicketCodeSheet({
  onSubmit,
  onClose,
}: {
  onSubmit(code: string): Promise<void>;
  onClose(): void;
}) {
  const form = useForm({resolver: zodResolver(codeFormSchema), defaultValues: {code: ''}});
  const submission = useFormSubmit(form, ({code}) => onSubmit(code).then(onClose));
  return (
    <Sheet
      title="Type a code"
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Add lead" />}>
      <FormField form={form} name="code">
        {field => (
          <TextField
            {...field}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            label="Ticket code"
            placeholder="ABCD-2345"
            hint="It’s under the QR code on their ticket."
            onSubmitEditing={() => submission.run()}
          />
        )}
      </FormField>
    </Sheet>
  );
}
