import {HOUR_MS} from '../../../domain/time';
import {usePeriodicThunk} from '../../hooks/usePeriodicThunk';
import {eraseStaleTicketCaches, flushCheckInQueues} from './checkInThunks';

const FLUSH_INTERVAL_MS = 10_000;

/** Uploads queued scans and erases stale ticket lists, whichever screen is open. */
export function useCheckInSync(): void {
  usePeriodicThunk(flushCheckInQueues, FLUSH_INTERVAL_MS);
  usePeriodicThunk(eraseStaleTicketCaches, HOUR_MS);
}
