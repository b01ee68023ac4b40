import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showNote } from '@/components';
import { watchConnection } from '@/connection/watchConnection';
import { accountText } from '@/locales/account';
import { refreshOnReturn } from '@/queries/refreshOnReturn';
import { serverStore } from '@/stores/server';

const noteSwitches = () =>
  serverStore.subscribe(({ server }, { server: before }) => {
    if (server && server.id === before?.id && server.activeEndpoint !== before.activeEndpoint) {
      showNote(accountText(server.activeEndpoint));
    }
  });

/** Keeps the signed-in account connected and its screens fresh. Returns the server's id, if there is one. */
export function useConnection(): string | undefined {
  const serverId = useStore(serverStore, ({ server }) => server?.id);
  useEffect(() => {
    if (!serverId) return;
    const stops = [watchConnection(), refreshOnReturn(), noteSwitches()];
    return () => stops.forEach((stop) => stop());
  }, [serverId]);
  return serverId;
}
