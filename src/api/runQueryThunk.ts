import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk, StoreDependencies} from '../store/dependencies';
import {isApiError, type ApiError} from './apiError';

/** Runs a thunk that rejects with an `ApiError` as the `queryFn` of an endpoint. */
export async function runQueryThunk<Data, State>(
  dispatch: ThunkDispatch<NoInfer<State>, StoreDependencies, UnknownAction>,
  thunk: AppThunk<Promise<Data>, State>,
): Promise<{data: Data} | {error: ApiError}> {
  try {
    return {data: await dispatch(thunk)};
  } catch (error) {
    if (!isApiError(error)) {
      throw error;
    }
    return {error};
  }
}
