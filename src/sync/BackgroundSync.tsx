import {useCheckInSync} from './checkIn/useCheckInSync';
import {useNotificationSync} from './useNotificationSync';
import {useProfileSync} from './useProfileSync';
import {useProgramSync} from './useProgramSync';
import {usePushRegistration} from './usePushRegistration';
import {useTicketSync} from './useTicketSync';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundSync() {
  useCheckInSync();
  useNotificationSync();
  useProfileSync();
  usePushRegistration();
  useProgramSync();
  useTicketSync();
  return null;
}
