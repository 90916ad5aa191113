import {pendingItemSchema, type PendingItem} from '../../../domain/checkIn/pendingItems';
import type {RecordFormat, RecordStorage} from '../../store/recordStorage';

const PENDING_ITEM_RECORD: RecordFormat<PendingItem> = {name: 'pendingCheckIn', kind: 'queue', version: 1};

export async function listQueuedEventIds(storage: RecordStorage): Promise<string[]> {
  return [
    ...new Set(
      (await storage.listRecordIds(PENDING_ITEM_RECORD)).map(recordId => recordId.replace(/\/.*/, '')),
    ),
  ];
}

/** One event's unsent scans and undos. Each is a record of its own, so a write is small and cannot damage another. */
export class CheckInQueue {
  items: PendingItem[] = [];
  unreadableRecordIds: string[] = [];
  readonly itemsByTicketId = new Map<string, PendingItem[]>();

  constructor(
    private readonly storage: RecordStorage,
    private readonly eventId: string,
  ) {}

  async loadItems(): Promise<void> {
    const recordIds = (await this.storage.listRecordIds(PENDING_ITEM_RECORD)).filter(recordId =>
      recordId.startsWith(this.eventId),
    );
    const items = await Promise.all(recordIds.map(recordId => this.readItem(recordId)));
    this.unreadableRecordIds = recordIds.filter((_, index) => !items[index]);
    this.replaceItems(
      items
        .filter(item => item !== undefined)
        .sort((left, right) => Date.parse(left.at) - Date.parse(right.at)),
    );
  }

  /** Rejects unless the item can be read back from storage. */
  async addItem(item: PendingItem): Promise<void> {
    const recordId = this.getRecordId(item);
    try {
      await this.storage.writeRecord(PENDING_ITEM_RECORD, item, recordId);
      if (!(await this.readItem(recordId))) {
        throw new Error(`pending item is unreadable after its write: recordId=${recordId}`);
      }
    } catch (error) {
      this.storage.removeRecord(PENDING_ITEM_RECORD, recordId).catch(console.warn);
      throw error;
    }
    this.indexItem(item);
  }

  async removeItems(itemIds: ReadonlySet<string>): Promise<void> {
    await this.storage.removeRecords(
      PENDING_ITEM_RECORD,
      Array.from(itemIds, id => this.getRecordId({id})),
    );
    this.replaceItems(this.items.filter(({id}) => !itemIds.has(id)));
  }

  async removeUnreadableRecords(): Promise<void> {
    await this.storage.removeRecords(PENDING_ITEM_RECORD, this.unreadableRecordIds);
    this.unreadableRecordIds = [];
  }

  private getRecordId({id}: {id: string}): string {
    return `${this.eventId}/${id}`;
  }

  private async readItem(recordId: string): Promise<PendingItem | undefined> {
    return pendingItemSchema.safeParse(await this.storage.readRecord(PENDING_ITEM_RECORD, recordId)).data;
  }

  private indexItem(item: PendingItem): void {
    this.items.push(item);
    this.itemsByTicketId.set(item.ticketId, [...(this.itemsByTicketId.get(item.ticketId) ?? []), item]);
  }

  private replaceItems(items: readonly PendingItem[]): void {
    this.items = [];
    this.itemsByTicketId.clear();
    items.forEach(item => this.indexItem(item));
  }
}
