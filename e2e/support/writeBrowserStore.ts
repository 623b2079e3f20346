import type { Page } from '@playwright/test';

/** Writes to one of the preview's IndexedDB stores. `page` must be at the app's origin. */
export async function writeBrowserStore(
  page: Page,
  databaseName: 'sugi-key-value' | 'sugi-secure',
  entries: Map<string, string>
): Promise<void> {
  await page.evaluate(
    ({ name, pairs }) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(name);
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = () => reject(new Error(`Cannot open IndexedDB database ${name}`));
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          for (const [key, value] of pairs) transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { name: databaseName, pairs: [...entries] }
  );
}
