import type { Page } from '@playwright/test';

/** The IndexedDB databases that back the dev entry's key-value store, keychain and files. */
type StoreName = 'consort-records' | 'consort-keychain' | 'consort-files';

/** Returns all values of a store, joined into one string. */
export function readStoreText(page: Page, storeName: StoreName) {
  return page.evaluate(
    (databaseName) =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result
            .transaction('entries')
            .objectStore('entries')
            .getAll();
          readRequest.onsuccess = () => resolve(readRequest.result.join('\n'));
        };
      }),
    storeName,
  );
}

/** Deletes the entries whose key contains `keyPart`, by default all of them. */
export function deleteStoreEntries(page: Page, storeName: StoreName, keyPart = '') {
  return page.evaluate(
    ([databaseName, substring]) =>
      new Promise<void>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('entries', 'readwrite');
          const store = transaction.objectStore('entries');
          const keysRequest = store.getAllKeys();
          keysRequest.onsuccess = () => {
            for (const key of keysRequest.result as string[])
              if (key.includes(substring)) store.delete(key);
          };
          transaction.oncomplete = () => resolve();
        };
      }),
    [storeName, keyPart] as const,
  );
}

export function writeStoreEntry(page: Page, storeName: StoreName, key: string, value: string) {
  return page.evaluate(
    (entry) =>
      new Promise<void>((resolve) => {
        const openRequest = indexedDB.open(entry.storeName);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { storeName, key, value },
  );
}
