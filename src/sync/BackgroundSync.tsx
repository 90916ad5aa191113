import {useCheckInSync} from './checkIn/useCheckInSync';
import {useNotificationSync} from './useNotificationSync';
import {useProfileSync} from './useProfileSync';
import {useProgramSync} from './useProgramSync';
import {useTicketSync} from './useTicketSync';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundSync() {
  useCheckInSync();
  useNotificationSync();
  useProfileSync();
  useProgramSync();
  useTicketSync();
  return null;
}
