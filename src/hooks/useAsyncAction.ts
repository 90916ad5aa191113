import {useRef, useState} from 'react';
import {showRetryableErrorToast} from '../components/toast';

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
  const run = async (...args: Args): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({isRunning: true});
    try {
      await action(...args);
      setState({isRunning: false});
    } catch (error) {
      setState({isRunning: false, error});
      if (errorDisplay === 'toast') {
        showRetryableErrorToast(error, () => run(...args));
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
