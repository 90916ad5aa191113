import type {ReactNode} from 'react';
import {isTransientError} from '../api/apiError';
import type {AsyncAction} from '../hooks/useAsyncAction';
import {ErrorBanner} from './Banner';
import {Button, type ButtonProps} from './Button';
import {Column, Row} from './Layout';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading' | 'grow'> {
  action: AsyncAction;
  /** Shown to the left of the button, such as a total. */
  summary?: ReactNode;
}

/** Runs `action` with a spinner, shows its failure above, and reads "Retry" when the server did not answer. */
export function SubmitButton({action, label, summary, ...props}: SubmitButtonProps) {
  return (
    <Column>
      <ErrorBanner error={action.error} />
      <Row gap="xl">
        {summary}
        <Button
          {...props}
          grow
          label={isTransientError(action.error) ? 'Retry' : label}
          isLoading={action.isRunning}
          onPress={action.run}
        />
      </Row>
    </Column>
  );
}
