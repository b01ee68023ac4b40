import { secureStore } from '@/device/secureStore';
import { ForgeError } from '@/domain/failure';
import type { Secrets } from '@/domain/server';

const KEY = 'forge-secrets';
const VERSION = 1;

interface SavedSecrets extends Secrets {
  version: number;
  serverId: string;
}

const unreadable = (): never => {
  throw new ForgeError('keyStore');
};

/** Null when none are there, as after restoring a phone from a backup. Throws if the store is locked. */
export async function readSecrets(serverId: string): Promise<Secrets | null> {
  const text = await secureStore.read(KEY).catch(unreadable);
  const saved = text ? (JSON.parse(text) as SavedSecrets) : null;
  return saved?.serverId === serverId ? { token: saved.token, headers: saved.headers } : null;
}

export function writeSecrets(serverId: string, secrets: Secrets): Promise<void> {
  const saved: SavedSecrets = { version: VERSION, serverId, ...secrets };
  return secureStore.write(KEY, JSON.stringify(saved)).catch(unreadable);
}

export const removeSecrets = () => secureStore.remove(KEY).catch(unreadable);
