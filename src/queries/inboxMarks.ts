import { fetchWholeInbox, markReadUpTo, markThread } from '@/api/inbox';
import { notifier } from '@/device/notifier';
import { newestOf, oldestOf, predates, subjectKey, type InboxItem } from '@/domain/inbox';
import { markEach, markUnreadQuietly } from '@/poll/markUnread';
import { SUMMARY_KEY } from '@/poll/messages';
import { onAccountEnd } from '@/stores/accountEnd';
import { currentServer, serverStore } from '@/stores/server';

import { queryClient } from './client';
import { unreadCountQuery } from './counts';
import { fullList, INBOX_LISTS, listingOf, refreshInbox, unreadList } from './inboxLists';
import { inboxWrites } from './inboxWrites';
import { updateListing, type ListSpec } from './usePagedQuery';

const countKey = unreadCountQuery.queryKey;

/** Threads as this app's own marks left them, whose new times a list may not have yet. */
const remarked = new Map<number, InboxItem>();
onAccountEnd(() => remarked.clear());

function show(rows: InboxItem[], unread: boolean, countChange: number): void {
  const ids = new Set(rows.map(({ id }) => id));
  for (const list of [unreadList, fullList]) {
    updateListing<InboxItem>(list.queryKey, (listing) => {
      const listed = new Set(listing.rows.map(({ id }) => id));
      const missing = unread && list === unreadList ? rows.filter(({ id }) => !listed.has(id)) : [];
      return {
        ...listing,
        total: listing.total === null ? null : listing.total + missing.length,
        rows: [...missing, ...listing.rows].map((row) => (ids.has(row.id) ? { ...row, unread } : row)),
      };
    });
  }
  queryClient.setQueryData(countKey, (count) =>
    count === undefined ? count : Math.max(0, count + countChange),
  );
}

interface Mark<Result> {
  rows: InboxItem[];
  unread: boolean;
  /** How many threads change, where that is more than the rows at hand. */
  count?: number;
  /** The lists cannot be put right without asking the forge. */
  refreshes?: boolean;
  write(): Promise<Result>;
}

/** Shows a mark at once, and takes it back if the forge does not accept it. */
async function mark<Result>({ rows, unread, count = rows.length, refreshes, write }: Mark<Result>) {
  const { id } = currentServer();
  const isSameAccount = () => serverStore.getState().server?.id === id;
  const reads = [{ queryKey: INBOX_LISTS }, { queryKey: countKey }];
  const interrupts = reads.some((read) => queryClient.isFetching(read) > 0);
  for (const read of reads) void queryClient.cancelQueries(read);
  show(rows, unread, unread ? count : -count);

  const writing = inboxWrites(async () => {
    try {
      return await write();
    } catch (error) {
      if (isSameAccount()) show(rows, !unread, unread ? -count : count);
      void refreshInbox();
      throw error;
    }
  });
  // These reads wait their turn behind the write.
  if (refreshes || interrupts) void refreshInbox();
  return writing;
}

const clearFromTray = (keys: string[]) => Promise.allSettled(keys.map(notifier.dismiss));

export async function markRead(row: InboxItem): Promise<void> {
  const isListed = listingOf(unreadList)?.rows.some(({ id, unread }) => id === row.id && unread);
  await mark({ rows: [row], unread: false, refreshes: !isListed, write: () => markThread(row.id, 'read') });
  await clearFromTray([subjectKey(row)]);
}

export async function markUnread(rows: InboxItem[]): Promise<void> {
  await mark({
    rows,
    unread: true,
    refreshes: true,
    async write() {
      for (const row of await markUnreadQuietly(rows)) remarked.set(row.id, row);
    },
  });
}

/**
 * Marks a list read, unread pages included, and resolves to the threads that Undo must restore.
 * It spares what is pinned, what `isShown` hides, and what has happened since the list was read.
 */
export async function markAllRead(list: ListSpec<InboxItem>, isShown?: (row: InboxItem) => boolean) {
  const { rows: listed = [], done = true } = listingOf(list) ?? {};
  const wanted = (row: InboxItem) => row.unread && (isShown?.(row) ?? true);
  const rows = listed.filter(wanted);
  const wasListed = predates(listed, done);

  async function write(): Promise<InboxItem[]> {
    const wasRemarked = predates(
      rows.flatMap(({ id }) => remarked.get(id) ?? []),
      true,
    );
    const isMeant = (row: InboxItem) => wanted(row) && (wasListed(row) || wasRemarked(row));
    const unread = await fetchWholeInbox({ statuses: ['unread'] });
    const meant = unread.filter(isMeant);

    // One call takes everything older than the oldest thread to be spared.
    const sparedFrom = oldestOf(unread.filter((row) => !isMeant(row)));
    const older = meant.filter((row) => row.updatedAt < sparedFrom);
    if (older.length > 0) await markReadUpTo(newestOf(older));
    await markEach(
      meant.filter((row) => row.updatedAt >= sparedFrom),
      'read',
    );
    return meant;
  }

  const count = isShown ? rows.length : queryClient.getQueryData(countKey);
  const marked = await mark({ rows, unread: false, count, refreshes: true, write });
  await clearFromTray([...marked.map(subjectKey), SUMMARY_KEY]);
  return marked;
}
