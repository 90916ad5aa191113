import {showToast} from '../../components/toast';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import type {CheckInStation} from './useCheckInStation';

export function useUndoCheckIn({store, syncCheckIns}: CheckInStation): AsyncAction<[string]> {
  return useAsyncAction(async ticketId => {
    await store.undoCheckIn(ticketId);
    store.clearResult();
    showToast('Scan undone');
    syncCheckIns().then(() => {
      if (
        store.getTicket(ticketId).checkedInAt &&
        !store.getState().recentScans.some(scan => scan.ticketId === ticketId && scan.outcome !== 'undone')
      ) {
        showToast('Your scan is undone, but another scan keeps this guest checked in.', {tone: 'warning'});
      }
    });
  });
}
