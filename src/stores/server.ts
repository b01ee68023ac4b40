import { ForgeError } from '@/domain/failure';
import type { Server } from '@/domain/server';

import { createSavedStore } from './savedStore';

export const serverStore = createSavedStore<{ server: Server | null }>({
  name: 'server',
  version: 1,
  initial: { server: null },
  // Signing out clears it, but changing to another account replaces it without a moment signed out.
  replacedByOwner: true,
});

export function currentServer(): Server {
  const { server } = serverStore.getState();
  if (!server) throw new ForgeError('cancelled');
  return server;
}

export function updateServer(change: (server: Server) => Partial<Server>): void {
  serverStore.setState(({ server }) => ({ server: server && { ...server, ...change(server) } }));
}
