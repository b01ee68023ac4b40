import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { CallOptions } from '@/api/call';
import { fetchWholeInbox, type InboxFilter } from '@/api/inbox';
import { fetchIsMuted, fetchIsWatching, setMuted, setWatching } from '@/api/subscriptions';
import { notifier } from '@/device/notifier';
import { newestOf, subjectKey, toSeconds, type InboxItem } from '@/domain/inbox';
import { itemKey, type ItemRef } from '@/domain/item';
import { joinRows } from '@/domain/paging';
import type { Scope } from '@/domain/scopes';
import { currentServer } from '@/stores/server';

import { queryClient } from './client';
import { listingOf, unreadList, unreadStore } from './inboxLists';
import { markRead } from './inboxMarks';
import { afterInboxWrites } from './inboxWrites';
import { callOptions } from './prefetch';
import { useWriteBlock } from './useAccount';
import { extendList } from './usePagedQuery';

const IDLE_CHECK_MS = 1000;

/** Whether an item has unread activity. One that is older than the inbox's pages sends for another. */
export function useIsUnread(item: ItemRef & { updatedAt: string }): boolean {
  const key = itemKey(item);
  const answer = useStore(unreadStore, ({ keys, unknownUntil }) => {
    if (keys.has(key)) return true;
    return unknownUntil > 0 && toSeconds(item.updatedAt) <= unknownUntil ? unknownUntil : false;
  });

  useEffect(() => {
    if (typeof answer === 'boolean') return;
    const timer = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      clearInterval(timer);
      extendList(unreadList).catch(() => undefined);
    }, IDLE_CHECK_MS);
    return () => clearInterval(timer);
  }, [answer]);

  return answer === true;
}

/** Asks only for what the inbox, or an earlier look at this repository, cannot know. */
async function lookUpThreads(repo: string): Promise<InboxItem[]> {
  const queryKey = ['inbox', 'repository', repo.toLowerCase()];
  const listing = listingOf(unreadList);
  const known = queryClient.getQueryData<InboxItem[]>(queryKey) ?? (listing?.done ? listing.rows : []);
  const since = newestOf(known);
  const queryFn = async () => {
    const statuses: InboxFilter['statuses'] = since ? ['unread', 'pinned', 'read'] : ['unread'];
    const changed = await afterInboxWrites(() => fetchWholeInbox({ repo, since, statuses }));
    return joinRows(unreadList.keyOf, changed, known);
  };
  return queryClient.fetchQuery({ queryKey, queryFn, meta: { save: false } });
}

async function markItemRead(ref: ItemRef): Promise<void> {
  const isUnreadThread = (row: InboxItem) => row.unread && subjectKey(row) === itemKey(ref);
  const row =
    listingOf(unreadList)?.rows.find(isUnreadThread) ?? (await lookUpThreads(ref.repo)).find(isUnreadThread);
  if (row) await markRead(row);
}

/** Reading an item clears its notification and its inbox row. If that fails, the row simply stays. */
export function useMarkReadOnOpen({ repo, number }: ItemRef): void {
  const blocked = Boolean(useWriteBlock('notification'));
  useFocusEffect(
    useCallback(() => {
      const ref = { repo, number };
      void Promise.allSettled([notifier.dismiss(itemKey(ref)), blocked || markItemRead(ref)]);
    }, [repo, number, blocked]),
  );
}

interface Switch {
  queryKey: QueryKey;
  scope: Scope;
  enabled: boolean;
  read(options: CallOptions): Promise<boolean>;
  write(on: boolean): Promise<void>;
}

function useSwitch({ queryKey, scope, enabled, read, write }: Switch) {
  const { data: on } = useQuery({ queryKey, enabled, queryFn: (context) => read(callOptions(context)) });

  async function set(next: boolean): Promise<void> {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, next);
    await write(next).catch((error: unknown) => {
      queryClient.setQueryData(queryKey, !next);
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    });
  }

  return { on, set, blockedBy: useWriteBlock(scope) };
}

/** `muted` is undefined until known. `setMuted` shows at once, and rolls back and rejects on a failure. */
export function useMute(item: ItemRef, enabled = true) {
  const { on, set, blockedBy } = useSwitch({
    queryKey: ['muted', itemKey(item)],
    scope: 'issue',
    enabled,
    read: (options) => fetchIsMuted(item, options),
    write: (muted) => setMuted(item, currentServer().user.login, muted),
  });
  return { muted: on, setMuted: set, blockedBy };
}

/** As `useMute`, for hearing of everything in a repository. */
export function useWatch(repo: string, enabled = true) {
  const { on, set, blockedBy } = useSwitch({
    queryKey: ['watching', repo.toLowerCase()],
    scope: 'repository',
    enabled,
    read: (options) => fetchIsWatching(repo, options),
    write: (watching) => setWatching(repo, watching),
  });
  return { watching: on, setWatching: set, blockedBy };
}
