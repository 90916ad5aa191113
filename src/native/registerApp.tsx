import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import type {AppServices} from '../services/types';

export function registerApp(services: AppServices): void {
  AppRegistry.registerComponent(appName, () => () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
