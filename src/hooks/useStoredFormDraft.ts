import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useAppDispatch} from '../store/hooks';
import {saveLocalRecord} from '../store/localRecordsSlice';
import type {RecordFormat} from '../store/recordStorage';

/**
 * Stores the values of `form` on the phone after every edit. Read them back with `useLocalRecord`, as the
 * form's default values. The returned function removes the record.
 */
export function useStoredFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  format: RecordFormat<Values>,
  recordId: string,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = form.watch((_values, {type}) => {
      if (type === 'change') {
        // The store freezes what it receives, and the form mutates its values in place.
        const snapshot: Values = JSON.parse(JSON.stringify(form.getValues()));
        dispatch(saveLocalRecord(format, snapshot, recordId)).catch(console.warn);
      }
    });
    return subscription.unsubscribe;
  }, [dispatch, form, format, recordId]);
  return () => dispatch(saveLocalRecord(format, null, recordId)).catch(console.warn);
}
