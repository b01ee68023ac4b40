import { createMMKV } from 'react-native-mmkv';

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
    get: (key) => mmkv.getString(encodeURIComponent(key)),
    set: (key, value) => mmkv.set(encodeURIComponent(key), value),
    remove: (key) => void mmkv.remove(encodeURIComponent(key)),
    keys: () => mmkv.getAllKeys().map(decodeURIComponent),
    clear: () => mmkv.clearAll(),
  };
}
