import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showNote } from '@/components';
import { onStray } from '@/connection/strays';
import { watchConnection } from '@/connection/watchConnection';
import { accountText } from '@/locales/account';
import { failureText } from '@/locales/failures';
import { queryClient } from '@/queries/client';
import { refreshOnReturn } from '@/queries/refreshOnReturn';
import { serverStore } from '@/stores/server';

const noteSwitches = () =>
  serverStore.subscribe(({ server }, { server: before }) => {
    if (server && server.id === before?.id && server.activeEndpoint !== before.activeEndpoint) {
      showNote(accountText(server.activeEndpoint));
    }
  });

const noteStrays = () =>
  onStray((news) => {
    void queryClient.invalidateQueries();
    if (news === 'withdrawn') showNote(failureText('strayWithdrawn'));
    if (news === 'stays')
      showNote(failureText('strayStays'), { detail: failureText('strayStaysDetail'), failed: true });
  });

/** Keeps the signed-in account connected and its screens fresh. Returns the server's id, if there is one. */
export function useConnection(): string | undefined {
  const serverId = useStore(serverStore, ({ server }) => server?.id);
  useEffect(() => {
    if (!serverId) return;
    const stops = [watchConnection(), refreshOnReturn(), noteSwitches(), noteStrays()];
    return () => stops.forEach((stop) => stop());
  }, [serverId]);
  return serverId;
}
