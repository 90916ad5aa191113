import {useEffect} from 'react';
import {useHasPainted} from '../hooks/useHasPainted';
import {useAppDispatch} from '../store/hooks';
import {attachBackgroundFetch} from './backgroundFetch';
import {useCheckInSync} from './checkIn/useCheckInSync';
import {useLeadSync} from './leadQueue';
import {useNotificationSync} from './useNotificationSync';
import {useProfileSync} from './useProfileSync';
import {useProgramSync} from './useProgramSync';
import {usePushRegistration} from './usePushRegistration';
import {useTicketSync} from './useTicketSync';

function SyncEffects() {
  const dispatch = useAppDispatch();
  useEffect(() => attachBackgroundFetch(dispatch), [dispatch]);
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
