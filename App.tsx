import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {OverlayHost} from './src/components/OverlayHost';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ServicesContext} from './src/services/context';
import type {AppServices} from './src/services/types';
import {restoreAuthSession} from './src/store/authThunks';
import {keyValueStore} from './src/store/keyValueStore';
import {createAppStore} from './src/store/store';
import {monitorDevice} from './src/sync/monitorDevice';

export function App({services}: {services: AppServices}) {
  const [store] = useState(() => createAppStore(services, keyValueStore));

  useEffect(() => {
    store.dispatch(restoreAuthSession());
    return monitorDevice(store, services.serverUrl);
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <RootNavigator />
          <OverlayHost />
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
