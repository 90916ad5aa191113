import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {splitIntoBatches} from '../../domain/collections';

/** At three UTF-8 bytes for each UTF-16 unit, a chunk stays under 1 MB. */
const CHUNK_LENGTH = 300_000;
/** The limit of SQLite's variables in one statement, up to Android 11. */
const MAX_KEYS_PER_CALL = 999;

export interface RecordFormat<Value> {
  name: string;
  /** A `cache` can be downloaded again. A `queue` is unsent work: it outlives a 401, and is removed when empty. */
  kind: 'cache' | 'queue';
  version: number;
  /** Converts a value that an earlier `version` stored. */
  migrate?(value: unknown, storedVersion: number): Value;
}

export type KeyValueStore = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + Number(splitsSurrogatePair);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Versioned JSON records of one owner, a user or the device. A record is stored as `<version>:<chunk
 * count>:<first chunk>` under its key, with further chunks under `<key>#<index>`, in one atomic write.
 * Operations on one record run in the order of their calls.
 */
export class RecordStorage {
  private readonly pendingOperations = new Map<string, Promise<unknown>>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly ownerId: string,
  ) {}

  /** Returns undefined for a record that is absent or corrupt. Rejects when the store itself fails. */
  readRecord<Value>(format: RecordFormat<Value>, recordId = ''): Promise<Value | undefined> {
    return this.runInOrder(format, recordId, async key => {
      const head = (await this.store.getItem(key)) ?? '';
      const [prefix, storedVersion, chunkCount] = /^(\d+):(\d{1,4}):/.exec(head) ?? [];
      if (!prefix) {
        return undefined;
      }
      const chunkKeys = Array.from({length: Number(chunkCount) - 1}, (_, index) => `${key}#${index + 1}`);
      const chunks = chunkKeys.length > 0 ? await this.store.getMany(chunkKeys) : {};
      if (chunkKeys.some(chunkKey => !chunks[chunkKey])) {
        console.warn(`stored record lacks a chunk: name=${format.name}`);
        return undefined;
      }
      try {
        const value: unknown = JSON.parse(
          head.slice(prefix.length) + chunkKeys.map(chunkKey => chunks[chunkKey]).join(''),
        );
        return Number(storedVersion) === format.version
          ? (value as Value)
          : format.migrate?.(value, Number(storedVersion));
      } catch {
        console.warn(`stored record is corrupt: name=${format.name}`);
        return undefined;
      }
    });
  }

  writeRecord<Value>(format: RecordFormat<Value>, value: Value, recordId = ''): Promise<void> {
    const chunks = splitIntoChunks(JSON.stringify(value));
    return this.runInOrder(format, recordId, key =>
      this.store.setMany(
        Object.fromEntries(
          chunks.map((chunk, index) =>
            index === 0 ? [key, `${format.version}:${chunks.length}:${chunk}`] : [`${key}#${index}`, chunk],
          ),
        ),
      ),
    );
  }

  removeRecord(format: RecordFormat<unknown>, recordId = ''): Promise<void> {
    return this.runInOrder(format, recordId, async key =>
      this.removeKeys([key, ...(await this.listKeys(`${key}#`))]),
    );
  }

  /** Removes many records with one listing of the store's keys. */
  async removeRecords(format: RecordFormat<unknown>, recordIds: readonly string[]): Promise<void> {
    const keys = new Set(recordIds.map(recordId => this.buildKey(format, recordId)));
    await Promise.all(Array.from(keys, key => this.pendingOperations.get(key)));
    const storedKeys = await this.listKeys(this.buildKey(format, ''));
    await this.removeKeys(storedKeys.filter(key => keys.has(key.replace(/#\d+$/, ''))));
  }

  async listRecordIds(format: RecordFormat<unknown>): Promise<string[]> {
    const prefix = this.buildKey(format, '');
    return (await this.listKeys(prefix))
      .filter(key => !key.includes('#'))
      .map(key => key.slice(prefix.length));
  }

  async hasUnsentWork(): Promise<boolean> {
    return (await this.listKeys(`${this.ownerId}/queue/`)).length > 0;
  }

  async removeRecordsOfKind(kind: RecordFormat<unknown>['kind']): Promise<void> {
    // A caller can start its next write when the previous one completes.
    while (this.pendingOperations.size > 0) {
      await Promise.all(this.pendingOperations.values());
    }
    await this.removeKeys(await this.listKeys(`${this.ownerId}/${kind}/`));
  }

  private buildKey({kind, name}: RecordFormat<unknown>, recordId: string): string {
    return `${this.ownerId}/${kind}/${name}/${recordId}`;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batchKeys of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      await this.store.removeMany(batchKeys);
    }
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  private runInOrder<Result>(
    format: RecordFormat<unknown>,
    recordId: string,
    operation: (key: string) => Promise<Result>,
  ): Promise<Result> {
    const key = this.buildKey(format, recordId);
    const result = Promise.resolve(this.pendingOperations.get(key)).then(() => operation(key));
    const removeIfLast = () => {
      if (this.pendingOperations.get(key) === completion) {
        this.pendingOperations.delete(key);
      }
    };
    const completion: Promise<void> = result.then(removeIfLast, removeIfLast);
    this.pendingOperations.set(key, completion);
    return result;
  }
}
