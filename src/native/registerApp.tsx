import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import type {AppServices} from '../services/types';
import {registerBackgroundFetch} from './backgroundFetch';
import {BadgeRasterizerHost} from './badgeRasterizer';

export function registerApp(services: AppServices): void {
  registerBackgroundFetch(services);
  AppRegistry.registerComponent(appName, () => () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <BadgeRasterizerHost />
      <App services={services} />
    </SafeAreaProvider>
  ));
}
