import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { orderByRepository, subjectKey, type InboxItem } from '@/domain/inbox';
import { fullList, unreadList } from '@/queries/inboxLists';
import { useReasons } from '@/queries/inboxReasons';
import { listQuery, usePagedQuery } from '@/queries/usePagedQuery';

export const VIEWS = ['unread', 'all', 'needsMe'] as const;
export type InboxView = (typeof VIEWS)[number];

/** Fewer rows than this may not fill the screen, and then no scrolling would ask for the next page. */
const SCREENFUL = 15;

/** Puts a row back in its place after a refresh has dropped it as read. */
function useKeptRow(rows: InboxItem[], key: string | null): InboxItem[] {
  const [kept, setKept] = useState<InboxItem | null>(null);
  const listed = key === null ? undefined : rows.find((row) => subjectKey(row) === key);
  if (listed && listed !== kept) setKept(listed);

  return useMemo(() => {
    if (listed || !kept || subjectKey(kept) !== key) return rows;
    const newer = rows.filter((row) => row.updatedAt > kept.updatedAt);
    const others = rows.filter((row) => row.updatedAt <= kept.updatedAt);
    return [...newer, { ...kept, unread: false }, ...others];
  }, [rows, key, kept, listed]);
}

/** The rows of one chip, in the order shown. The row with `keptKey` stays although it has been read. */
export function useInboxRows(view: InboxView, keptKey: string | null) {
  const spec = view === 'all' ? fullList : unreadList;
  const list = usePagedQuery(spec);
  // Other screens' unread dots come from this list, so it stays fresh under every chip.
  useQuery({ ...listQuery(unreadList), notifyOnChangeProps: [] });
  const reasons = useReasons(list.rows);
  const { byItem } = reasons;
  const narrows = view === 'needsMe';

  const matches = useMemo(
    () => (narrows ? (row: InboxItem) => Boolean(byItem?.[subjectKey(row)]) : undefined),
    [narrows, byItem],
  );
  const visibleOf = useMemo(() => {
    const isCurrent = (row: InboxItem) =>
      view === 'all' || row.unread || row.pinned || subjectKey(row) === keptKey;
    return (rows: InboxItem[]) =>
      orderByRepository(rows).filter((row) => isCurrent(row) && (matches?.(row) ?? true));
  }, [view, keptKey, matches]);
  const held = useKeptRow(list.rows, keptKey);
  const rows = useMemo(() => visibleOf(held), [visibleOf, held]);

  const error = list.error ?? (narrows ? reasons.error : null);
  const awaitsReasons = narrows && reasons.pending;
  const wantsMore = rows.length < SCREENFUL && list.hasMore && !error;
  const readOn = useEffectEvent(() => list.loadMore());
  useEffect(() => {
    if (wantsMore && !awaitsReasons && !list.loadingMore) readOn();
  }, [wantsMore, awaitsReasons, list.loadingMore, list.rows]);

  return {
    ...list,
    spec,
    rows,
    error,
    matches,
    visibleOf,
    reasons: byItem,
    loading: list.loading || (rows.length === 0 && (wantsMore || awaitsReasons)),
    refresh: () => Promise.all([list.refresh(), reasons.refresh()]),
  };
}
