import type {ScannerConfig, StaffTicket, TicketChanges} from '../../../domain/api/checkIns';
import type {TicketSearchEntry} from '../../../domain/checkIn/ticketSearch';
import type {RecordFormat, RecordStorage} from '../../store/recordStorage';
import {generateId} from '../../utils/generateId';

const MAX_SEGMENT_COUNT = 500;

export interface TicketCacheHeader extends ScannerConfig {
  /** In server time. */
  syncedAtMs: number;
}

interface Segment {
  id: string;
  previousId: string | null;
  cursor: string;
  tickets: StaffTicket[];
}

export const CACHE_HEADER_RECORD: RecordFormat<TicketCacheHeader> = {
  name: 'ticketCacheHeader',
  kind: 'cache',
  version: 1,
};
const SEGMENT_RECORD: RecordFormat<Segment> = {name: 'ticketCacheSegment', kind: 'cache', version: 1};

/**
 * One event's tickets. They are stored as a chain of segments: the whole list, then one segment per delta, until
 * the chain is compacted. Each segment has its own cursor, so a chain that breaks off only makes the next delta larger.
 */
export class TicketCache {
  header: TicketCacheHeader | null = null;
  cursor: string | undefined;
  statusCounts = {valid: 0, checked_in: 0, void: 0};
  readonly entries = new Map<string, TicketSearchEntry>();
  readonly ticketIdsByCode = new Map<string, string>();
  private readonly unsavedTickets = new Map<string, StaffTicket>();
  private segmentIds: string[] = [];

  constructor(
    private readonly storage: RecordStorage,
    private readonly eventId: string,
  ) {}

  async loadTickets(): Promise<void> {
    this.clearMemory();
    const header = await this.storage.readRecord(CACHE_HEADER_RECORD, this.eventId);
    if (!header?.verificationKey) {
      return;
    }
    const segments = await Promise.all(
      (await this.listSegmentRecordIds()).map((_, index) =>
        this.storage.readRecord(SEGMENT_RECORD, `${this.eventId}/${index}`),
      ),
    );
    for (const segment of segments) {
      if (!segment || segment.previousId !== (this.segmentIds.at(-1) ?? null)) {
        break;
      }
      segment.tickets.forEach(ticket => this.setTicket(ticket));
      this.segmentIds.push(segment.id);
      this.cursor = segment.cursor;
      this.header = header;
    }
  }

  /** Changes only the memory; `saveChanges` stores the result. */
  applyChanges({items, cursor, event, verificationKey, tierNames}: TicketChanges, syncedAtMs: number): void {
    for (const ticket of items) {
      this.setTicket(ticket);
      if (this.segmentIds.length > 0) {
        this.unsavedTickets.set(ticket.id, ticket);
      }
    }
    this.cursor = cursor;
    this.header = {event, verificationKey, tierNames, syncedAtMs};
  }

  /** After a failure, the next call stores the same tickets again. Must not overlap `applyChanges`. */
  async saveChanges(): Promise<void> {
    const {header, cursor} = this;
    if (!header || !cursor) {
      return;
    }
    // The header comes first, because stored lists are found by it when they must be erased.
    await this.storage.writeRecord(CACHE_HEADER_RECORD, header, this.eventId);
    const previousIds = this.segmentIds.length < MAX_SEGMENT_COUNT ? this.segmentIds : [];
    const isWholeList = previousIds.length === 0;
    if (isWholeList || this.unsavedTickets.size > 0) {
      const tickets = isWholeList
        ? Array.from(this.entries.values(), ({ticket}) => ticket)
        : [...this.unsavedTickets.values()];
      const segment = {id: generateId(), previousId: previousIds.at(-1) ?? null, cursor, tickets};
      await this.storage.writeRecord(SEGMENT_RECORD, segment, `${this.eventId}/${previousIds.length}`);
      this.segmentIds = [...previousIds, segment.id];
      this.unsavedTickets.clear();
    }
  }

  async eraseTickets(): Promise<void> {
    this.clearMemory();
    await this.storage.removeRecords(SEGMENT_RECORD, await this.listSegmentRecordIds());
    await this.storage.removeRecord(CACHE_HEADER_RECORD, this.eventId);
  }

  private setTicket(ticket: StaffTicket): void {
    const previousTicket = this.entries.get(ticket.id)?.ticket;
    if (previousTicket) {
      this.statusCounts[previousTicket.status]--;
      this.ticketIdsByCode.delete(previousTicket.code);
    }
    this.statusCounts[ticket.status]++;
    this.ticketIdsByCode.set(ticket.code, ticket.id);
    this.entries.set(ticket.id, {ticket, searchText: undefined});
  }

  private clearMemory(): void {
    [this.entries, this.ticketIdsByCode, this.unsavedTickets].forEach(map => map.clear());
    this.header = null;
    this.cursor = undefined;
    this.statusCounts = {valid: 0, checked_in: 0, void: 0};
    this.segmentIds = [];
  }

  private async listSegmentRecordIds(): Promise<string[]> {
    return (await this.storage.listRecordIds(SEGMENT_RECORD)).filter(recordId =>
      recordId.startsWith(this.eventId),
    );
  }
}
