import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {getLocalRecordKey, loadLocalRecord} from '../store/localRecordsSlice';
import type {RecordFormat} from '../store/recordStorage';

/** Returns undefined while the record is being read, and null when nothing is stored. Write with `saveLocalRecord`. */
export function useLocalRecord<Value>(
  format: RecordFormat<Value>,
  recordId?: string,
): Value | null | undefined {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.localRecords[getLocalRecordKey(format, recordId)]);
  const isLoaded = value !== undefined;
  useEffect(() => {
    if (!isLoaded) {
      dispatch(loadLocalRecord(format, recordId));
    }
  }, [dispatch, format, recordId, isLoaded]);
  return value as Value | null | undefined;
}
