import type { Page } from '@playwright/test';

/** Everything the page has stored, as one text: cookies, local storage and IndexedDB, bytes included. */
export const storedText = (page: Page): Promise<string> =>
  page.evaluate(`(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const parts = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const records = database.transaction(store).objectStore(store);
        parts.push(await Promise.all([settled(records.getAllKeys()), settled(records.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(parts, (_, value) => (value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value));
  })()`);
