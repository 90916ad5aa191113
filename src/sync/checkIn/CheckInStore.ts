import type {CheckInMethod, CheckInResult, TicketChanges} from '../../../domain/api/checkIns';
import {
  resolveLocalTicket,
  type LocalTicket,
  type PendingCheckIn,
} from '../../../domain/checkIn/pendingItems';
import {
  decideScan,
  decideTicket,
  type ScanDecision,
  type TicketLookup,
} from '../../../domain/checkIn/scanDecision';
import type {RecordFormat, RecordStorage} from '../../store/recordStorage';
import {generateId} from '../../utils/generateId';
import {ObservableState} from '../../utils/ObservableState';
import {SerialExecutor} from '../../utils/SerialExecutor';
import {CheckInQueue} from './CheckInQueue';
import {TicketCache, type TicketCacheHeader} from './TicketCache';

export const MAX_RECENT_SCAN_COUNT = 100;

export interface RecentScan extends Pick<PendingCheckIn, 'id' | 'ticketId' | 'at' | 'method'> {
  outcome: 'admitted' | 'duplicate' | 'undone';
}

/** `unsaved` stands for an admission or duplicate that could not be stored, and so did not happen. */
export type ScanResult = ScanDecision | {kind: 'unsaved'; ticket: LocalTicket};

export interface CheckInState {
  /** Null until the event's tickets are on this device. */
  header: TicketCacheHeader | null;
  ticketCount: number;
  checkedInCount: number;
  queueSize: number;
  unreadableItemCount: number;
  /** This device's scans, newest first. */
  recentScans: RecentScan[];
  /** As it was decided; it changes only with a new scan. */
  latestResult?: ScanResult;
  syncError?: unknown;
}

interface CheckInStoreDependencies {
  storage: RecordStorage;
  loadDeviceId(): Promise<string>;
  /** This device's clock plus its last known offset from the server's. */
  getServerTimeMs(): number;
}

const RECENT_SCANS_RECORD: RecordFormat<RecentScan[]> = {name: 'recentScans', kind: 'cache', version: 1};

/** Decides and stores one event's scans, without the network. It is outside Redux so that no change copies the list. */
export class CheckInStore extends ObservableState<CheckInState> implements TicketLookup {
  readonly cache: TicketCache;
  readonly queue: CheckInQueue;
  private readonly executor = new SerialExecutor();
  private deviceId = '';

  constructor(
    readonly eventId: string,
    private readonly dependencies: CheckInStoreDependencies,
  ) {
    super({
      header: null,
      ticketCount: 0,
      checkedInCount: 0,
      queueSize: 0,
      unreadableItemCount: 0,
      recentScans: [],
    });
    this.cache = new TicketCache(dependencies.storage, eventId);
    this.queue = new CheckInQueue(dependencies.storage, eventId);
  }

  /** Does nothing once it has succeeded. */
  async loadRecords(): Promise<void> {
    if (!this.deviceId) {
      const [deviceId, recentScans] = await Promise.all([
        this.dependencies.loadDeviceId(),
        this.dependencies.storage.readRecord(RECENT_SCANS_RECORD, this.eventId),
        this.cache.loadTickets(),
        this.queue.loadItems(),
      ]);
      this.deviceId = deviceId;
      this.publishState({recentScans: Array.isArray(recentScans) ? recentScans : []});
    }
  }

  /** The time since the last sync; infinite without cached tickets. */
  getCacheAgeMs(): number {
    return this.dependencies.getServerTimeMs() - (this.cache.header?.syncedAtMs ?? -Infinity);
  }

  getTicket(ticketId: string, signedRevision?: number): LocalTicket {
    return resolveLocalTicket(
      ticketId,
      this.cache.entries.get(ticketId)?.ticket,
      this.queue.itemsByTicketId.get(ticketId) ?? [],
      signedRevision,
    );
  }

  findTicketByCode(code: string): LocalTicket | undefined {
    const ticketId = this.cache.ticketIdsByCode.get(code);
    return ticketId ? this.getTicket(ticketId) : undefined;
  }

  scanCode(text: string, method: CheckInMethod): Promise<ScanResult> {
    return this.executor.runTask(async () => {
      if (!this.cache.header) {
        throw new Error(`scanCode was called without cached tickets: eventId=${this.eventId}`);
      }
      return this.storeDecision(decideScan(text, this.cache.header.verificationKey, this), method);
    });
  }

  checkInTicket(ticketId: string, method: CheckInMethod): Promise<ScanResult> {
    return this.executor.runTask(() => this.storeDecision(decideTicket(this.getTicket(ticketId)), method));
  }

  /** Queues an undo for each recent scan of the ticket, since a repeat scan would otherwise take over. */
  undoCheckIn(ticketId: string): Promise<void> {
    return this.executor.runTask(async () => {
      const scans = this.getState().recentScans.filter(
        scan => scan.ticketId === ticketId && scan.outcome !== 'undone',
      );
      for (const {id: checkInId, at: scannedAt} of scans) {
        await this.queue.addItem({...this.createItemFields(ticketId), kind: 'undo', checkInId, scannedAt});
        this.saveRecentScans(
          this.getState().recentScans.map(scan =>
            scan.id === checkInId ? {...scan, outcome: 'undone'} : scan,
          ),
        );
      }
    });
  }

  /** Takes in a response. The tickets are updated before their items leave the queue, so no scan is ever in neither. */
  async applyResponse(results: readonly CheckInResult[], changes: TicketChanges | undefined): Promise<void> {
    const storedTimes = new Map(results.map(({id, at}) => [id, at]));
    if (results.length > 0) {
      this.saveRecentScans(
        this.getState().recentScans.map(scan => ({...scan, at: storedTimes.get(scan.id) ?? scan.at})),
      );
    }
    if (changes) {
      this.cache.applyChanges(changes, this.dependencies.getServerTimeMs());
      await this.cache.saveChanges().catch(console.warn);
    }
    if (results.length > 0) {
      await this.queue.removeItems(new Set(storedTimes.keys()));
    }
    this.publishState({syncError: undefined});
  }

  /** Keeps the queue, which holds no names. */
  async eraseTickets(): Promise<void> {
    await Promise.all([
      this.cache.eraseTickets(),
      this.dependencies.storage.removeRecord(RECENT_SCANS_RECORD, this.eventId),
    ]);
    this.publishState({recentScans: []});
  }

  async discardUnreadableItems(): Promise<void> {
    await this.queue.removeUnreadableRecords();
    this.publishState();
  }

  readonly clearResult = (): void => this.updateState({latestResult: undefined});

  publishState(changes?: Partial<CheckInState>): void {
    const counts = {...this.cache.statusCounts};
    for (const ticketId of this.queue.itemsByTicketId.keys()) {
      counts[this.cache.entries.get(ticketId)?.ticket.status ?? 'void']--;
      counts[this.getTicket(ticketId).status]++;
    }
    this.updateState({
      // A list without its queue would admit a ticket twice.
      header: this.deviceId ? this.cache.header : null,
      ticketCount: counts.valid + counts.checked_in,
      checkedInCount: counts.checked_in,
      queueSize: this.queue.items.length,
      unreadableItemCount: this.queue.unreadableRecordIds.length,
      ...changes,
    });
  }

  private async storeDecision(decision: ScanDecision, method: CheckInMethod): Promise<ScanResult> {
    if (decision.kind !== 'admitted' && decision.kind !== 'duplicate') {
      return this.publishResult(decision);
    }
    const {kind: outcome, ticket} = decision;
    const {deviceId, ...scan} = {...this.createItemFields(ticket.id), method};
    try {
      await this.queue.addItem({...scan, kind: 'scan', deviceId, revision: ticket.revision});
    } catch (error) {
      console.warn(error);
      return this.publishResult({kind: 'unsaved', ticket});
    }
    this.saveRecentScans(
      [{...scan, outcome}, ...this.getState().recentScans].slice(0, MAX_RECENT_SCAN_COUNT),
    );
    return this.publishResult(decision);
  }

  private publishResult(latestResult: ScanResult): ScanResult {
    this.updateState({latestResult});
    return latestResult;
  }

  /** A time is never before the last sync, so a clock that was reset while offline cannot produce the earliest scan. */
  private createItemFields(ticketId: string) {
    const timeMs = Math.max(this.dependencies.getServerTimeMs(), this.cache.header?.syncedAtMs ?? 0);
    return {id: generateId(), ticketId, at: new Date(timeMs).toISOString(), deviceId: this.deviceId};
  }

  private saveRecentScans(recentScans: RecentScan[]): void {
    this.publishState({recentScans});
    this.dependencies.storage.writeRecord(RECENT_SCANS_RECORD, recentScans, this.eventId).catch(console.warn);
  }
}
