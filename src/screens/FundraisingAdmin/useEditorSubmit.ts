import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {showToast} from '../../components/toast';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppNavigation} from '../../navigation/types';

/** Guards the form's unsaved input, and leaves the screen after `save` succeeds. */
export function useEditorSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  successMessage: string,
  save: (values: Output) => Promise<unknown>,
): AsyncAction {
  const navigation = useAppNavigation();
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  return useFormSubmit(form, async values => {
    await save(values);
    disableGuard();
    navigation.goBack();
    showToast(successMessage);
  });
}
