import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { fromSeconds, itemOf, type InboxItem } from '@/domain/inbox';
import { prefetchWhenIdle } from '@/queries/prefetch';
import { threadPrefetch } from '@/queries/thread';
import type { TrailStop } from '@/stores/trail';

const TOP_ROWS = 5;

export const stopsOf = (rows: InboxItem[]): TrailStop[] =>
  rows.flatMap((row) => {
    const item = itemOf(row);
    return item ? { ...item, updatedAt: fromSeconds(row.updatedAt) } : [];
  });

/** Reads the top rows' threads while the inbox is in view and idle. That marks nothing read. */
export function useReadAhead(rows: InboxItem[]): void {
  const top = useRef<InboxItem[]>([]);
  useLayoutEffect(() => {
    top.current = rows.slice(0, TOP_ROWS);
  });
  const version = rows
    .slice(0, TOP_ROWS)
    .map(({ id, updatedAt }) => `${id}@${updatedAt}`)
    .join();

  useFocusEffect(
    useCallback(
      () => (version ? prefetchWhenIdle(stopsOf(top.current).flatMap(threadPrefetch)) : undefined),
      [version],
    ),
  );
}
