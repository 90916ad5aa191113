import {useEffect, useEffectEvent} from 'react';
import {accountApi} from '../api/accounts';
import {usePushPermission} from '../hooks/usePushPermission';
import {useUpcomingEventIds} from '../hooks/useUpcomingEventIds';
import {useServices} from '../services/context';
import {useCurrentUser} from '../store/hooks';

/** Asks for permission once the user holds a ticket, and keeps the server's `pushToken` in step with it. */
export function usePushRegistration(): void {
  const {push} = useServices();
  const {pushToken: storedToken} = useCurrentUser();
  const {permission, enablePush} = usePushPermission();
  const shouldPrompt = useUpcomingEventIds().length > 0 && permission === 'undetermined';
  const [updateProfile] = accountApi.useUpdateProfileMutation();

  const updateRegistration = useEffectEvent(async () => {
    if (shouldPrompt) {
      await enablePush();
    } else if (permission) {
      const pushToken = await push.register();
      const isGranted = permission === 'granted';
      if (isGranted !== (pushToken === storedToken)) {
        updateProfile({body: {pushToken: isGranted ? pushToken : null}});
      }
    }
  });
  useEffect(() => {
    updateRegistration().catch(console.warn);
  }, [permission, shouldPrompt]);
}
