import {notificationApi} from '../api/notifications';
import {useServices} from '../services/context';
import {useAsyncAction} from './useAsyncAction';

/** `enablePush` shows the system prompt or, after a refusal, opens the system settings. */
export function usePushPermission() {
  const {push} = useServices();
  const {data: permission, refetch} = notificationApi.useGetPushPermissionQuery();
  const {run: enablePush} = useAsyncAction(async () => {
    await (permission === 'denied' ? push.openSettings() : push.requestPermission());
    refetch();
  });
  return {permission, enablePush};
}
