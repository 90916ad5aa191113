import {useState, type ReactNode} from 'react';
import {MAX_REASON_LENGTH} from '../../domain/api/editing';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {AppText} from './AppText';
import {FormSheet} from './form/FormSheet';
import {TextField} from './form/TextField';
import {SubmitButton} from './SubmitButton';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** The sheet closes when this resolves. */
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms a decision about attendees, with an optional reason that is sent to them. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  disabled,
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps) {
  const [reason, setReason] = useState('');
  const submission = useAsyncAction(async () => {
    await onConfirm(reason);
    onClose();
  }, 'inline');

  return (
    <FormSheet
      title={title}
      isDirty={reason.trim() !== ''}
      onClose={onClose}
      footer={
        <SubmitButton
          action={submission}
          label={confirmLabel}
          disabled={disabled}
          variant={isDestructive ? 'danger' : 'primary'}
        />
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <TextField
        isOptional
        multiline
        label="Reason"
        hint="Included in the message we send."
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChange={setReason}
      />
    </FormSheet>
  );
}
