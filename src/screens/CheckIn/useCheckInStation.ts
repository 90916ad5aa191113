import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import type {CheckInMethod} from '../../../domain/api/checkIns';
import {getSearchText} from '../../../domain/checkIn/ticketSearch';
import {SCAN_TONES} from '../../components/scanner/scanTones';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import type {CheckInStore, ScanResult} from '../../sync/checkIn/CheckInStore';
import {getCheckInSynchronizer} from '../../sync/checkIn/checkInThunks';
import type {TicketCacheHeader} from '../../sync/checkIn/TicketCache';
import {usePeriodicThunk} from '../../sync/checkIn/useCheckInSync';
import {useBadgePrintQueue} from '../Badges/useBadgePrintQueue';
import {completeScanResult, getTierName, RESULT_TONES} from './describeScan';

const POLLING_INTERVAL_MS = 2500;
const SEARCH_INDEX_BATCH_SIZE = 500;

export type CheckInStation = ReturnType<typeof useCheckInStation>;

/** The props of a view that is shown once the event's tickets are on the device. */
export interface StationProps {
  station: CheckInStation;
  header: TicketCacheHeader;
}

/** Builds the search texts in batches between frames, so that the first keystroke does not have to. */
function startSearchIndexing({cache}: CheckInStore): () => void {
  const entries = [...cache.entries.values()];
  const timer = setInterval(() => {
    entries.splice(-SEARCH_INDEX_BATCH_SIZE).forEach(getSearchText);
    if (entries.length === 0) {
      clearInterval(timer);
    }
  }, 16);
  return () => clearInterval(timer);
}

/** What the staff scanner and the kiosk share: syncing, deciding scans, vibration and badges. */
export function useCheckInStation(eventId: string) {
  const dispatch = useAppDispatch();
  const {camera, display} = useServices();
  const printQueue = useBadgePrintQueue();
  const [synchronizer] = useState(() => dispatch(getCheckInSynchronizer(eventId)));
  const {store} = synchronizer;
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [result, setResult] = useState<ScanResult | null>(null);
  const hasTickets = state.header !== null;

  const syncCheckIns = useCallback(() => synchronizer.syncCheckIns(), [synchronizer]);
  usePeriodicThunk(
    useCallback(() => syncCheckIns, [syncCheckIns]),
    POLLING_INTERVAL_MS,
  );
  useEffect(() => (hasTickets ? startSearchIndexing(store) : undefined), [hasTickets, store]);
  useEffect(() => display.preventSleep(), [display]);

  const printBadge = (ticketId: string) => {
    const ticket = store.getTicket(ticketId);
    const {holderName, code: ticketCode} = ticket;
    const {header} = store.getState();
    const content =
      header && holderName && ticketCode
        ? {holderName, ticketCode, tierName: getTierName(header, ticket), eventTitle: header.event.title}
        : null;
    // A failure shows through the job's status.
    printQueue.printBadge(ticketId, content).catch(() => undefined);
  };

  const presentResult = (newResult: ScanResult) => {
    const {kind, ticket} = newResult;
    setResult(newResult);
    camera.playVibration(SCAN_TONES[RESULT_TONES[kind]].vibrationPattern);
    // Deferred, so that the result is drawn first.
    setTimeout(async () => {
      const needsBadge = kind === 'admitted' && printQueue.getState().settings.printsOnCheckIn;
      if (needsBadge) {
        printBadge(ticket.id);
      }
      await syncCheckIns();
      if (needsBadge && !ticket.code && store.getTicket(ticket.id).status === 'checked_in') {
        printBadge(ticket.id);
      }
    }, 50);
    return newResult;
  };

  return {
    ...state,
    store,
    /** Changes identity only with a new scan. */
    initialResult: result,
    result: result && completeScanResult(result, result.ticket && store.getTicket(result.ticket.id)),
    syncCheckIns,
    printBadge,
    clearResult: () => setResult(null),
    scanCode: (text: string, method: CheckInMethod) => store.scanCode(text, method).then(presentResult),
    checkInTicket: (ticketId: string, method: CheckInMethod) =>
      store.checkInTicket(ticketId, method).then(presentResult),
  };
}
