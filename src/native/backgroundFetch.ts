import BackgroundFetch from 'react-native-background-fetch';
import type {AppServices} from '../services/types';
import {keyValueStore} from '../store/keyValueStore';
import {createAppStore} from '../store/store';
import {runBackgroundFetch} from '../sync/backgroundFetch';

const FETCH_INTERVAL_MINUTES = 15;

export function registerBackgroundFetch(services: AppServices): void {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  const runTask = async (taskId: string) => {
    await runBackgroundFetch(() => createAppStore(services, keyValueStore)).catch(console.warn);
    finishTask(taskId);
  };
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => (timeout ? finishTask : runTask)(taskId));
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    finishTask,
  ).catch(status => console.warn(`background fetch is unavailable: status=${status}`));
}
