import {useHasPainted} from '../hooks/useHasPainted';
import {useCheckInSync} from './checkIn/useCheckInSync';
import {useLeadSync} from './leadQueue';
import {useNotificationSync} from './useNotificationSync';
import {useProfileSync} from './useProfileSync';
import {useProgramSync} from './useProgramSync';
import {usePushRegistration} from './usePushRegistration';
import {useTicketSync} from './useTicketSync';

function SyncEffects() {
  useCheckInSync();
  useLeadSync();
  useNotificationSync();
  useProfileSync();
  usePushRegistration();
  useProgramSync();
  useTicketSync();
  return null;
}

/** Runs, from the second frame on, the work that continues on every screen while a user is signed in. */
export function BackgroundSync() {
  return useHasPainted() ? <SyncEffects /> : null;
}
