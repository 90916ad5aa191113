import {useEffect} from 'react';
import {HOUR_MS} from '../../../domain/time';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../store/hooks';
import type {KioskThunk} from '../../store/kioskSlice';
import {eraseStaleTicketCaches, flushCheckInQueues} from './checkInThunks';

const FLUSH_INTERVAL_MS = 10_000;

/**
 * Runs a thunk every `intervalMs` in the foreground, and at once when connectivity changes. It also runs while the
 * device seems offline, because reachability is only a hint on a weak network.
 */
export function usePeriodicThunk(createThunk: () => KioskThunk<Promise<void>>, intervalMs: number): void {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const runThunk = () => dispatch(createThunk()).catch(console.warn);
    runThunk();
    const timer = setInterval(runThunk, intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, createThunk, intervalMs, isForeground, isOffline]);
}

/** Uploads queued scans and erases stale ticket lists, whichever screen is open. */
export function useCheckInSync(): void {
  usePeriodicThunk(flushCheckInQueues, FLUSH_INTERVAL_MS);
  usePeriodicThunk(eraseStaleTicketCaches, HOUR_MS);
}
