import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getCurrentUserStorage} from './authThunks';
import type {AppThunk} from './dependencies';
import type {RecordFormat} from './recordStorage';

/** Mirrors the user's stored records that screens read. A key is absent until read, and null when nothing is stored. */
export const localRecordsSlice = createSlice({
  name: 'localRecords',
  initialState: {} as Record<string, unknown>,
  reducers: {
    setValue(state, {payload}: PayloadAction<{key: string; value: unknown}>) {
      state[payload.key] = payload.value;
    },
  },
});

export function getLocalRecordKey(format: RecordFormat<unknown>, recordId = ''): string {
  return `${format.name}/${recordId}`;
}

export function loadLocalRecord<Value>(
  format: RecordFormat<Value>,
  recordId?: string,
): AppThunk<Promise<Value | null>> {
  return async dispatch => {
    const storage = dispatch(getCurrentUserStorage());
    const value = (await storage?.readRecord(format, recordId).catch(() => null)) ?? null;
    if (storage && storage === dispatch(getCurrentUserStorage())) {
      dispatch(localRecordsSlice.actions.setValue({key: getLocalRecordKey(format, recordId), value}));
    }
    return value;
  };
}

/** Writes to storage first and to the state after, so the state never shows an unsaved value. Null removes. */
export function saveLocalRecord<Value>(
  format: RecordFormat<Value>,
  value: Value | null,
  recordId?: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const storage = dispatch(getCurrentUserStorage());
    await (value === null
      ? storage?.removeRecord(format, recordId)
      : storage?.writeRecord(format, value, recordId));
    if (storage && storage === dispatch(getCurrentUserStorage())) {
      dispatch(localRecordsSlice.actions.setValue({key: getLocalRecordKey(format, recordId), value}));
    }
  };
}
