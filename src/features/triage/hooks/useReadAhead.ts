import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { itemKey, type Item } from '@/domain/item';
import type { ItemFilter } from '@/domain/itemFilter';
import { assigneesQuery, labelsQuery } from '@/queries/itemChoices';
import { itemList } from '@/queries/itemLists';
import { prefetchOf, prefetchWhenIdle } from '@/queries/prefetch';
import { threadPrefetch } from '@/queries/thread';
import { listQuery } from '@/queries/usePagedQuery';

const TOP_ROWS = 6;
/** Going back and forth between the list and its items does not read these again each time. */
const staleTime = 60_000;

/** While the list is in view and idle, reads what the next tap is likely to need. */
export function useReadAhead(filter: ItemFilter, rows: Item[]): void {
  const top = useRef<Item[]>([]);
  useLayoutEffect(() => {
    top.current = rows.slice(0, TOP_ROWS);
  });
  const version = rows
    .slice(0, TOP_ROWS)
    .map((item) => itemKey(item) + item.updatedAt)
    .join();

  useFocusEffect(
    useCallback(() => {
      const otherState = itemList({ ...filter, state: filter.state === 'open' ? 'closed' : 'open' });
      const [first = [], ...others] = version ? top.current.map(threadPrefetch) : [];
      const repos = [...new Set(top.current.map(({ repo }) => repo))];
      return prefetchWhenIdle([
        ...first,
        prefetchOf({ ...listQuery(otherState), staleTime }),
        ...others.flat(),
        ...repos.flatMap((repo) => [
          prefetchOf({ ...labelsQuery(repo), staleTime }),
          prefetchOf({ ...assigneesQuery(repo), staleTime }),
        ]),
      ]);
    }, [filter, version]),
  );
}
