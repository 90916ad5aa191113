import NetInfo from '@react-native-community/netinfo';
import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import {systemRoutes} from '../../domain/api/system';
import {updateDeviceState} from '../store/deviceSlice';
import type {AppStore} from '../store/store';

/** Keeps the device slice current, and has queries refetch on reconnect and on return to the foreground. */
export function monitorDevice(store: AppStore, serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl + systemRoutes.getHealth.path,
    reachabilityTest: async response => response.status === 200,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
  });
  return setupListeners(store.dispatch, (dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({isInternetReachable}) => {
      const isOffline = !isInternetReachable;
      if (typeof isInternetReachable === 'boolean' && isOffline !== store.getState().device.isOffline) {
        dispatch(updateDeviceState({isOffline}));
        dispatch(isOffline ? onOffline() : onOnline());
      }
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      const isForeground = appState === 'active';
      dispatch(updateDeviceState({isForeground}));
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  });
}
