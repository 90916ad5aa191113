import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import type {CheckInMethod} from '../../../domain/api/checkIns';
import {getSearchText} from '../../../domain/checkIn/ticketSearch';
import {prepareSignatureVerification} from '../../../domain/ticketToken';
import {SCAN_TONES} from '../../components/scanner/scanTones';
import {usePeriodicThunk} from '../../hooks/usePeriodicThunk';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import type {CheckInStore, ScanResult} from '../../sync/checkIn/CheckInStore';
import {getCheckInSynchronizer} from '../../sync/checkIn/checkInThunks';
import type {TicketCacheHeader} from '../../sync/checkIn/TicketCache';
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

/** Does the one-time work of searching and verifying between frames, ahead of the first keystroke and scan. */
function startPrecomputation({cache}: CheckInStore): () => void {
  const entries = [...cache.entries.values()];
  const timer = setInterval(() => {
    entries.splice(-SEARCH_INDEX_BATCH_SIZE).forEach(getSearchText);
    if (entries.length === 0) {
      clearInterval(timer);
      prepareSignatureVerification();
    }
  }, 16);
  return () => clearInterval(timer);
}

/** What the staff scanner and the kiosk share: syncing, deciding scans, vibration and badges. */
export function useCheckInStation(eventId: string, onReprintError: (error: unknown) => void) {
  const dispatch = useAppDispatch();
  const {camera, display} = useServices();
  const printQueue = useBadgePrintQueue();
  const [synchronizer] = useState(() => dispatch(getCheckInSynchronizer(eventId)));
  const {store} = synchronizer;
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const result = state.latestResult;
  const hasTickets = state.header !== null;

  const syncCheckIns = useCallback(() => synchronizer.syncCheckIns(), [synchronizer]);
  usePeriodicThunk(
    useCallback(() => syncCheckIns, [syncCheckIns]),
    POLLING_INTERVAL_MS,
  );
  useEffect(() => (hasTickets ? startPrecomputation(store) : undefined), [hasTickets, store]);
  useEffect(() => store.clearResult, [store]);
  useEffect(() => display.preventSleep(), [display]);

  const printBadge = (ticketId: string) => {
    const ticket = store.getTicket(ticketId);
    const {holderName, code: ticketCode} = ticket;
    const {header} = store.getState();
    const content =
      header && holderName && ticketCode
        ? {holderName, ticketCode, tierName: getTierName(header, ticket), eventTitle: header.event.title}
        : null;
    return printQueue.printBadge(ticketId, content);
  };
  // A failure shows through the job's status.
  const printBadgeSilently = (ticketId: string) => printBadge(ticketId).catch(() => undefined);

  const presentResult = (newResult: ScanResult) => {
    const {kind, ticket} = newResult;
    camera.playVibration(SCAN_TONES[RESULT_TONES[kind]].vibrationPattern);
    // Deferred, so that the result is drawn first.
    setTimeout(async () => {
      const needsBadge = kind === 'admitted' && printQueue.getState().settings.printsOnCheckIn;
      if (needsBadge) {
        printBadgeSilently(ticket.id);
      }
      await syncCheckIns();
      if (needsBadge && !ticket.code && store.getTicket(ticket.id).status === 'checked_in') {
        printBadgeSilently(ticket.id);
      }
    }, 50);
    return newResult;
  };

  return {
    ...state,
    store,
    result: result && completeScanResult(result, result.ticket && store.getTicket(result.ticket.id)),
    syncCheckIns,
    printBadge: (ticketId: string) => printBadge(ticketId).catch(onReprintError),
    scanCode: (text: string, method: CheckInMethod) => store.scanCode(text, method).then(presentResult),
    checkInTicket: (ticketId: string, method: CheckInMethod) =>
      store.checkInTicket(ticketId, method).then(presentResult),
  };
}
