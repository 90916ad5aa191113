import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import type {AppServices} from '../services/types';
import type {AuthState} from './authSlice';
import type {DeviceState} from './deviceSlice';
import type {RecordStorage} from './recordStorage';

/** The extra argument of every thunk. */
export interface StoreDependencies {
  services: AppServices;
  httpClient: AxiosInstance;
  deviceStorage: RecordStorage;
  getUserStorage(userId: string): RecordStorage;
}

/** The part of the state that code below the root reducer can depend on without an import cycle. */
export interface CoreState {
  auth: AuthState;
  device: DeviceState;
}

export type AppThunk<Result = void, State = CoreState> = ThunkAction<
  Result,
  State,
  StoreDependencies,
  UnknownAction
>;

export type CoreDispatch = ThunkDispatch<CoreState, StoreDependencies, UnknownAction>;
