import {useEffect} from 'react';
import type {AppThunk} from '../store/dependencies';
import {useAppDispatch, useIsForeground, useIsOffline} from '../store/hooks';
import type {RootState} from '../store/store';

/**
 * Runs a thunk every `intervalMs` in the foreground, and at once when connectivity changes. It also runs while the
 * device seems offline, because reachability is only a hint on a weak network.
 */
export function usePeriodicThunk(
  createThunk: () => AppThunk<Promise<void>, RootState>,
  intervalMs: number,
): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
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
