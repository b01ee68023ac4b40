import { queryOptions, useQuery } from '@tanstack/react-query';

import { countUnread } from '@/api/counts';
import { searchRepositories } from '@/api/repositories';
import type { ItemKind } from '@/domain/item';
import { currentServer } from '@/stores/server';

import { itemCountQuery, useLiveCount } from './itemCounts';
import { afterInboxWrites } from './inboxWrites';
import { callOptions } from './prefetch';
import { useForgeQuery } from './useForgeQuery';

export const openCountQuery = (kind: ItemKind) => itemCountQuery({ kind, state: 'open' });

export const unreadCountQuery = queryOptions({
  queryKey: ['count', 'unread'],
  queryFn: (context) => afterInboxWrites(() => countUnread(callOptions(context))),
});

export const repositoryCountQuery = queryOptions({
  queryKey: ['count', 'repositories'],
  async queryFn(context) {
    const mine = { userId: currentServer().user.id, among: 'mine' } as const;
    return (await searchRepositories(mine, { page: 1, limit: 1 }, callOptions(context))).total ?? 0;
  },
});

/** Each count is undefined until it is known. */
export const useOpenCount = (kind: ItemKind) =>
  useLiveCount({ kind, state: 'open' }, useForgeQuery(openCountQuery(kind)));
export const useRepositoryCount = () => useForgeQuery(repositoryCountQuery).data;
export const useUnreadCount = () => useQuery(unreadCountQuery).data;
