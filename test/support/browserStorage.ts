import {expect, type Page} from '@playwright/test';

/** Writes `entries` to the IndexedDB database behind the preview's AsyncStorage, and returns all of its keys. */
function runStorageTransaction(page: Page, entries) {
  return page.evaluate(
    newEntries =>
      new Promise<string[]>((resolve, reject) => {
        const openRequest = indexedDB.open('turnout');
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const store = openRequest.result.transaction('entries', 'readwrite').objectStore('entries');
          newEntries.forEach(([key, value]) => store.put(value, key));
          const keysRequest = store.getAllKeys();
          store.transaction.oncomplete = () => resolve(keysRequest.result.map(String));
        };
      }),
    entries,
  );
}

export function listStoredKeys(page: Page) {
  return runStorageTransaction(page, []);
}

export function waitForStoredKey(page: Page, keyPattern: RegExp) {
  return expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringMatching(keyPattern));
}

export async function overwriteStoredValues(page: Page, keys, value) {
  await runStorageTransaction(
    page,
    keys.map(key => [key, value]),
  );
}

/** While `isFull` is true, every write throws the error of an exhausted quota. */
export function setStorageFull(page: Page, isFull) {
  return page.evaluate(shouldThrow => {
    const {prototype} = IDBObjectStore;
    prototype.originalPut ??= prototype.put;
    const throwQuotaError = () => {
      throw new DOMException('storage quota exceeded', 'QuotaExceededError');
    };
    prototype.put = shouldThrow ? throwQuotaError : prototype.originalPut;
  }, isFull);
}
