import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { activeBase, activeUrl } from '@/connection/addresses';
import { serverStore } from '@/stores/server';

export function useAvatarSource(
  path: string | null | undefined,
  unsavedBase?: string,
): { uri: string } | null {
  const base = useStore(serverStore, ({ server }) => (server ? activeBase(server) : unsavedBase));
  return base && path ? { uri: base + path } : null;
}

/** Opens one of the forge's own pages in the system browser, under the address in use. */
export const openOnForge = (path: string) => void Linking.openURL(activeUrl(path));
