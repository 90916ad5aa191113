import type {AsyncAction} from '../../hooks/useAsyncAction';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {SubmitButton} from '../SubmitButton';

interface DraftSubmitButtonsProps {
  submission: AsyncAction;
  draftSubmission: AsyncAction;
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** "Save draft" beside a `SubmitButton`. Each is disabled while the other's action runs. */
export function DraftSubmitButtons({
  submission,
  draftSubmission,
  submitLabel,
  isSubmitDisabled,
}: DraftSubmitButtonsProps) {
  return (
    <>
      <ErrorBanner error={!submission.error && draftSubmission.error} />
      <SubmitButton
        action={submission}
        label={submitLabel}
        disabled={isSubmitDisabled || draftSubmission.isRunning}
        summary={
          <Button
            variant="secondary"
            label="Save draft"
            disabled={submission.isRunning}
            isLoading={draftSubmission.isRunning}
            onPress={draftSubmission.run}
          />
        }
      />
    </>
  );
}
