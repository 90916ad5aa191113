import {
  combineSlices,
  configureStore,
  weakMapMemoize,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';
import {createHttpClient} from '../api/httpClient';
import type {AppServices} from '../services/types';
import {authSlice, clearAuthSession} from './authSlice';
import type {StoreDependencies} from './dependencies';
import {deviceSlice} from './deviceSlice';
import {kioskSlice} from './kioskSlice';
import {localRecordsSlice} from './localRecordsSlice';
import {RecordStorage, type KeyValueStore} from './recordStorage';
import {scheduleSlice} from './scheduleSlice';

const combinedReducer = combineSlices(baseApi, {
  auth: authSlice.reducer,
  device: deviceSlice.reducer,
  kiosk: kioskSlice.reducer,
  localRecords: localRecordsSlice.reducer,
  schedule: scheduleSlice.reducer,
});

/** Signing out resets every slice but the device's. */
function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(clearAuthSession.match(action) ? {device: state?.device} : state, action);
}

const resetApiOnSignOut: Middleware = store => next => action => {
  const result = next(action);
  if (clearAuthSession.match(action)) {
    store.dispatch(baseApi.util.resetApiState());
  }
  return result;
};

export function createAppStore(services: AppServices, keyValueStore: KeyValueStore) {
  const extraArgument: StoreDependencies = {
    services,
    httpClient: createHttpClient(services.serverUrl),
    deviceStorage: new RecordStorage(keyValueStore, 'device'),
    getUserStorage: weakMapMemoize((userId: string) => new RecordStorage(keyValueStore, userId)),
  };
  return configureStore({
    reducer: reduceRootState,
    // Both checks walk the whole state on every action, which is too slow with a large program or ticket list.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(
        baseApi.middleware,
        resetApiOnSignOut,
      ),
  });
}

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
