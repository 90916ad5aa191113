import {checkInRoutes, type TicketChanges} from '../../../domain/api/checkIns';
import type {RouteResponse} from '../../../domain/api/route';
import {HOUR_MS} from '../../../domain/time';
import {isAccessError} from '../../api/apiError';
import {sendRequest} from '../../api/sendRequest';
import type {KioskDispatch} from '../../store/kioskSlice';
import {reconcileStaffPin} from '../../store/kioskThunks';
import {SerialExecutor} from '../../utils/SerialExecutor';
import type {CheckInStore} from './CheckInStore';

/** About 40 KB, which a weak connection uploads within the request timeout. */
const UPLOAD_BATCH_SIZE = 200;
const FULL_DOWNLOAD_TIMEOUT_MS = 120_000;

type BatchResponse = RouteResponse<typeof checkInRoutes.mergeCheckIns>;

/** Exchanges one event's queue and ticket changes with the server, for as long as one AuthSession lasts. */
export class CheckInSynchronizer {
  private readonly executor = new SerialExecutor();
  private activeSync: Promise<void> | undefined;

  constructor(
    readonly store: CheckInStore,
    private readonly dispatch: KioskDispatch,
    private readonly isAuthSessionActive: () => boolean,
  ) {}

  /** Uploads the whole queue and downloads changes. Joins a sync in progress. A failure becomes the store's `syncError`. */
  syncCheckIns(): Promise<void> {
    this.activeSync ??= this.executor.runTask(async () => {
      try {
        await this.store.loadRecords();
        await this.exchangeBatches();
      } catch (syncError) {
        if (isAccessError(syncError)) {
          await this.store.eraseTickets().catch(console.warn);
        }
        this.store.publishState({syncError});
      } finally {
        this.activeSync = undefined;
      }
    });
    return this.activeSync;
  }

  eraseTickets(): Promise<void> {
    return this.executor.runTask(() => this.store.eraseTickets());
  }

  private async exchangeBatches(): Promise<void> {
    const {store} = this;
    while (this.isAuthSessionActive()) {
      const {items, changes} = await (store.queue.items.length > 0
        ? this.uploadBatch()
        : this.downloadChanges());
      if (!this.isAuthSessionActive()) {
        return;
      }
      await store.applyResponse(items, changes);
      if (!this.isAuthSessionActive()) {
        // The sign-out cleared storage before the response was written.
        return store.eraseTickets();
      }
      if (changes) {
        await this.dispatch(reconcileStaffPin(changes.event, changes.staffPinHash)).catch(console.warn);
        if (store.queue.items.length === 0) {
          return;
        }
      }
    }
  }

  /** The delta of an old list, such as one stored before sales opened, can be as large as the whole list. */
  private getRequestTimeoutMs(): number | undefined {
    return this.store.getCacheAgeMs() < HOUR_MS ? undefined : FULL_DOWNLOAD_TIMEOUT_MS;
  }

  private async uploadBatch(): Promise<BatchResponse> {
    const {eventId, cache, queue} = this.store;
    const items = queue.items.slice(0, UPLOAD_BATCH_SIZE);
    const body = {
      eventId,
      cursor: cache.cursor,
      checkIns: items.filter(({kind}) => kind === 'scan'),
      undos: items.filter(({kind}) => kind === 'undo'),
    };
    const {data} = await this.dispatch(
      sendRequest({route: checkInRoutes.mergeCheckIns, body, timeoutMs: this.getRequestTimeoutMs()}),
    );
    return data as BatchResponse;
  }

  private async downloadChanges(): Promise<BatchResponse> {
    const {cursor} = this.store.cache;
    const {data} = await this.dispatch(
      sendRequest({
        route: checkInRoutes.listTicketChanges,
        params: {id: this.store.eventId},
        query: {cursor},
        timeoutMs: this.getRequestTimeoutMs(),
      }),
    );
    return {items: [], changes: data as TicketChanges};
  }
}
