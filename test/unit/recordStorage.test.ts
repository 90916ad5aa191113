import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {RecordStorage} from '../../src/store/recordStorage';
import {createMemoryStorage} from '../support/memoryStorage';
import {suppressWarnings} from '../support/suppressWarnings';

const CACHE_RECORD = {name: 'list', kind: 'cache', version: 1};
const QUEUE_RECORD = {name: 'pending', kind: 'queue', version: 1};

function createRecordStorage() {
  const store = createMemoryStorage();
  return {store, storage: new RecordStorage(store, 'user-1')};
}

test.each(['王', '🎟'])(
  'writeRecord splits 400,000 × %s into well-formed values under 1 MB',
  async character => {
    const {store, storage} = createRecordStorage();
    const text = character.repeat(400_000);
    await storage.writeRecord(CACHE_RECORD, text);
    expect(
      [...store.values.values()].every(value => value.isWellFormed() && Buffer.byteLength(value) < 1e6),
    ).toBe(true);
    expect((await storage.readRecord(CACHE_RECORD)) === text).toBe(true);
    await storage.writeRecord(CACHE_RECORD, 'short');
    expect(await storage.readRecord(CACHE_RECORD)).toBe('short');
    await storage.removeRecord(CACHE_RECORD);
    expect(store.values.size).toBe(0);
  },
);

test('readRecord returns undefined for a record with a missing chunk', async () => {
  const {store, storage} = createRecordStorage();
  suppressWarnings();
  await storage.writeRecord(CACHE_RECORD, 'a'.repeat(700_000));
  store.values.delete([...store.values.keys()][1]);
  expect(typeof (await storage.readRecord(CACHE_RECORD))).toBe('undefined');
});

test('readRecord migrates an earlier version, and returns undefined without migrate', async () => {
  const {storage} = createRecordStorage();
  await storage.writeRecord(CACHE_RECORD, 'value');
  const format = {...CACHE_RECORD, version: 2};
  expect(await storage.readRecord(format)).toBeUndefined();
  expect(await storage.readRecord({...format, migrate: (...args) => args})).toEqual(['value', 1]);
});

test('writeRecord rejects on a full store, keeps the earlier value and accepts the next write', async () => {
  const {store, storage} = createRecordStorage();
  await storage.writeRecord(CACHE_RECORD, 1);
  vi.spyOn(store, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(storage.writeRecord(CACHE_RECORD, 2)).rejects.toThrow('SQLITE_FULL');
  expect(
    await Promise.all([
      storage.readRecord(CACHE_RECORD),
      storage.writeRecord(CACHE_RECORD, 3),
      storage.readRecord(CACHE_RECORD),
    ]),
  ).toEqual([1, undefined, 3]);
});

test('removeRecordsOfKind("cache") removes a write in progress and keeps queues and other owners’ records', async () => {
  const {store, storage} = createRecordStorage();
  const otherStorage = new RecordStorage(store, 'user-10');
  await otherStorage.writeRecord(CACHE_RECORD, 'other');
  await storage.writeRecord(QUEUE_RECORD, 'unsent');
  await Promise.all([storage.writeRecord(CACHE_RECORD, 'own'), storage.removeRecordsOfKind('cache')]);
  expect(
    await Promise.all([
      storage.readRecord(CACHE_RECORD),
      storage.readRecord(QUEUE_RECORD),
      otherStorage.readRecord(CACHE_RECORD),
    ]),
  ).toEqual([undefined, 'unsent', 'other']);
});

test('removeRecordsOfKind removes a write that starts when the write in progress completes', async () => {
  const {store, storage} = createRecordStorage();
  const {setMany} = store;
  store.setMany = entries => sleep(1).then(() => setMany(entries));
  await Promise.all([
    storage.writeRecord(CACHE_RECORD, 'header').then(() => storage.writeRecord(CACHE_RECORD, 'segment', '0')),
    storage.removeRecordsOfKind('cache'),
  ]);
  expect(await store.getAllKeys()).toEqual([]);
});

test('RecordStorage retains no entry for a record whose operations have settled', async () => {
  const {storage} = createRecordStorage();
  await Promise.all([
    storage.writeRecord(QUEUE_RECORD, 'scan', 'first'),
    storage.readRecord(QUEUE_RECORD, 'first'),
    storage.writeRecord(QUEUE_RECORD, 'scan', 'second'),
  ]);
  expect(storage.pendingOperations.size).toBe(0);
});

test('removeRecordsOfKind removes 2,500 records in calls of at most 999 keys', async () => {
  const {store, storage} = createRecordStorage();
  await Promise.all(
    Array.from({length: 2500}, (_, index) => storage.writeRecord(QUEUE_RECORD, index, String(index))),
  );
  const removeMany = vi.spyOn(store, 'removeMany');
  await storage.removeRecordsOfKind('queue');
  expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([999, 999, 502]);
  expect(store.values.size).toBe(0);
});
