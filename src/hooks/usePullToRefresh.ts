import {useAsyncAction} from './useAsyncAction';

/** Props for a `RefreshControl` or a `FlashList`. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const {isRunning, run} = useAsyncAction(async () => refresh?.());
  return {refreshing: isRunning, onRefresh: run};
}
