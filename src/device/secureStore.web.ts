import { del, get, set } from 'idb-keyval';

interface Sealed {
  cryptoKey: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  bytes: ArrayBuffer;
}

const name = 'AES-GCM';

export const secureStore = {
  async read(key: string): Promise<string | null> {
    const sealed = await get<Sealed>(key);
    if (!sealed) return null;
    const bytes = await crypto.subtle.decrypt({ name, iv: sealed.iv }, sealed.cryptoKey, sealed.bytes);
    return new TextDecoder().decode(bytes);
  },
  async write(key: string, value: string): Promise<void> {
    const cryptoKey = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = await crypto.subtle.encrypt({ name, iv }, cryptoKey, new TextEncoder().encode(value));
    await set(key, { cryptoKey, iv, bytes } satisfies Sealed);
  },
  remove: (key: string) => del(key),
};
