import {useEffect, useRef, useState} from 'react';
import {isTransientError} from '../api/apiError';
import {showErrorToast, showRetryToast} from '../components/toast';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Ignored while the action is running. Never rejects. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  error: unknown;
  clearError(): void;
}

export type ErrorDisplay = 'toast' | 'inline';

/** Tracks one user-initiated action. A failure shows as a toast, unless the screen shows `error` inline. */
export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
  errorDisplay: ErrorDisplay = 'toast',
): AsyncAction<Args> {
  const [state, setState] = useState<{isRunning: boolean; error?: unknown}>({isRunning: false});
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);
  // A retry repeats the failed call's arguments and callbacks, so a later call or an unmount withdraws it.
  const hideRetryToastRef = useRef<() => void>(undefined);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      hideRetryToastRef.current?.();
    };
  }, []);
  const run = async (...args: Args): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    hideRetryToastRef.current?.();
    setState({isRunning: true});
    try {
      await action(...args);
      setState({isRunning: false});
    } catch (error) {
      setState({isRunning: false, error});
      if (errorDisplay === 'inline') {
        return;
      }
      if (isMountedRef.current && isTransientError(error)) {
        hideRetryToastRef.current = showRetryToast(error, () => run(...args));
      } else {
        showErrorToast(error);
      }
    } finally {
      isRunningRef.current = false;
    }
  };
  return {
    run,
    isRunning: state.isRunning,
    error: state.error,
    clearError: () => setState(({isRunning}) => ({isRunning})),
  };
}
