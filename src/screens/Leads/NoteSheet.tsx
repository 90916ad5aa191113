import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {leadNoteSchema} from '../../../domain/api/leads';
import {FormField} from '../../components/form/FormField';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useFormSubmit} from '../../hooks/useFormSubmit';

const noteFormSchema = z.object({note: leadNoteSchema});

interface NoteSheetProps {
  title: string;
  /** The text to edit. Without it, the sheet collects a new note. */
  initialNote?: string;
  onSave(note: string): Promise<unknown>;
  onClose(): void;
  secondaryAction?: ReactNode;
  children?: ReactNode;
}

export function NoteSheet({title, initialNote, onSave, onClose, secondaryAction, children}: NoteSheetProps) {
  const form = useForm({resolver: zodResolver(noteFormSchema), defaultValues: {note: initialNote ?? ''}});
  const {isDirty} = form.formState;
  const submission = useFormSubmit(form, async ({note}) => {
    if (isDirty) {
      await onSave(note);
      showToast('Note saved');
    }
    onClose();
  });
  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Save note" />}>
      {children}
      <FormField form={form} name="note">
        {field => (
          <TextField
            {...field}
            multiline
            autoFocus={initialNote === undefined}
            label="Note"
            placeholder="What you talked about, and what to send them"
          />
        )}
      </FormField>
      {secondaryAction}
    </FormSheet>
  );
}
