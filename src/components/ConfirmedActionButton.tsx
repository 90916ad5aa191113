import {useAsyncAction} from '../hooks/useAsyncAction';
import {Button, type ButtonProps} from './Button';
import {requestConfirmation, type ConfirmationOptions} from './confirmation';
import {showToast} from './toast';

interface ConfirmedActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  confirmation: ConfirmationOptions;
  successMessage: string;
  onConfirm(): Promise<unknown>;
}

export function ConfirmedActionButton({
  confirmation,
  successMessage,
  onConfirm,
  ...buttonProps
}: ConfirmedActionButtonProps) {
  const action = useAsyncAction(async () => {
    if (await requestConfirmation({isDestructive: buttonProps.variant === 'dangerText', ...confirmation})) {
      await onConfirm();
      showToast(successMessage);
    }
  });
  return <Button {...buttonProps} isLoading={action.isRunning} onPress={action.run} />;
}
