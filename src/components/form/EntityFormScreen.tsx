import {useContext, useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {isApiError} from '../../api/apiError';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppNavigation} from '../../navigation/types';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {requestConfirmation, type ConfirmationOptions} from '../confirmation';
import {QueryRefetchContext} from '../queryRefetchContext';
import {Screen} from '../Screen';
import {SubmitButton} from '../SubmitButton';
import {showToast} from '../toast';
import {UploadListenerContext} from './uploadContext';

interface EntityFormScreenProps<Values extends FieldValues, Output, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The form values of the entity as the server last sent it, including its `version`. */
  serverValues?: NoInfer<Values>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** Shown as a toast after a save. */
  successMessage?: string;
  saveValues(values: Output): Promise<Result>;
  /** Leaves the screen; by default it goes back. */
  onSaved?(result: Result): void;
  removal?: {
    label: string;
    confirmation: Omit<ConfirmationOptions, 'isDestructive'>;
    removeEntity(): Promise<unknown>;
    onRemoved?(): void;
  };
  children: ReactNode;
}

/**
 * A screen that creates or edits one entity. After an edit conflict, the user can load the other person's
 * changes into the fields that they have not edited themselves.
 */
export function EntityFormScreen<Values extends FieldValues, Output, Result>({
  form,
  serverValues,
  submitLabel = 'Save',
  successMessage,
  saveValues,
  onSaved,
  removal,
  children,
  ...screenProps
}: EntityFormScreenProps<Values, Output, Result>) {
  const navigation = useAppNavigation();
  // `keepDirtyValues` needs a subscription to `dirtyFields`.
  const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;
  const [isUploading, setIsUploading] = useState(false);
  const disableGuard = useDiscardGuard(hasEdits || isUploading);
  const refetchEntity = useContext(QueryRefetchContext);
  const [isLoadRequested, setIsLoadRequested] = useState(false);
  const submission = useFormSubmit(form, async values => {
    setIsLoadRequested(false);
    const result = await saveValues(values);
    disableGuard();
    (onSaved ?? (() => navigation.goBack()))(result);
    if (successMessage) {
      showToast(successMessage);
    }
  });
  const removalAction = useAsyncAction(async () => {
    if (removal && (await requestConfirmation({...removal.confirmation, isDestructive: true}))) {
      await removal.removeEntity();
      disableGuard();
      (removal.onRemoved ?? navigation.goBack)();
    }
  });

  const loadAction = useAsyncAction(async () => {
    const {error} = await refetchEntity();
    if (error) {
      throw error;
    }
    setIsLoadRequested(true);
    submission.clearError();
  }, 'inline');
  const loadServerValues = useEffectEvent(() => {
    if ((isLoadRequested || !hasEdits) && serverValues?.version !== form.getValues().version) {
      form.reset(serverValues, {keepDirtyValues: true});
      setIsLoadRequested(false);
      submission.clearError();
    }
  });
  useEffect(() => loadServerValues(), [serverValues?.version, isLoadRequested]);

  const footer =
    isApiError(submission.error) && submission.error.code === 'edit_conflict' ? (
      <>
        {!loadAction.error && (
          <Banner
            tone="danger"
            message={`${submission.error.message} Load their changes, then save again. What you typed is kept, even where they changed the same thing.`}
          />
        )}
        <SubmitButton action={loadAction} label="Load their changes" />
      </>
    ) : (
      <SubmitButton action={submission} label={submitLabel} disabled={isUploading} />
    );
  return (
    <Screen {...screenProps} footer={footer}>
      <UploadListenerContext value={setIsUploading}>{children}</UploadListenerContext>
      {removal && (
        <Button
          variant="dangerText"
          label={removal.label}
          isLoading={removalAction.isRunning}
          onPress={removalAction.run}
        />
      )}
    </Screen>
  );
}
