import { useStore } from 'zustand';

import type { Person } from '@/domain/person';
import type { Scope } from '@/domain/scopes';
import { failureText } from '@/locales/failures';
import { linkStore } from '@/stores/link';
import { serverStore } from '@/stores/server';

// Signed-in screens draw once more while they are being removed.
const nobody: Person = { id: 0, login: '', avatarPath: null };

export const useServer = () => useStore(serverStore, ({ server }) => server);

export const useMe = () => useStore(serverStore, ({ server }) => server?.user ?? nobody);

export const useIsOffline = () => useStore(linkStore, (link) => link.offline);

/** Why a control that writes with these scopes is disabled just now, if it is. */
export function useWriteBlock(...scopes: Scope[]): string | undefined {
  const hasScopes = useStore(serverStore, ({ server }) => scopes.every((scope) => server?.access[scope]));
  const offline = useIsOffline();
  if (!hasScopes) return failureText('needsWriteScope');
  return offline ? failureText('needsConnection') : undefined;
}
