import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {isApiError} from '../api/apiError';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

/**
 * Validates `form` and submits it. The server's field errors appear under their fields; any other failure
 * becomes the action's `error`, for `SubmitButton` to show.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): AsyncAction {
  return useAsyncAction(async () => {
    try {
      await form.handleSubmit(submit)();
    } catch (error) {
      const fieldErrors = Object.entries((isApiError(error) && error.fieldErrors) || {}).filter(
        ([path]) => (path.split('.')[0] ?? '') in form.getValues(),
      );
      if (fieldErrors.length === 0) {
        throw error;
      }
      fieldErrors.forEach(([path, message]) => form.setError(path as Path<Values>, {message}));
    }
  }, 'inline');
}
