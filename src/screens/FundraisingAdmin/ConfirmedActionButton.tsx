import {Button, type ButtonProps} from '../../components/Button';
import {requestConfirmation, type ConfirmationOptions} from '../../components/confirmation';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';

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
