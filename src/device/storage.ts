import { createMMKV } from 'react-native-mmkv';

import { escapeForUrl } from '@/domain/text';

const PAGE_BYTES = 16_384;

export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

export function openStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id });
  // Keys hold users' text, and MMKV refuses some characters in the browser.
  return {
    get: (key) => mmkv.getString(escapeForUrl(key)),
    set: (key, value) => mmkv.set(escapeForUrl(key), value),
    remove: (key) => void mmkv.remove(escapeForUrl(key)),
    keys: () => mmkv.getAllKeys().map(decodeURIComponent),
    clear() {
      // Clearing keeps the file's first page as it was, so that page is written over.
      mmkv.clearAll();
      mmkv.set('filler', ' '.repeat(PAGE_BYTES));
      mmkv.clearAll();
    },
  };
}
