import { markThread } from '@/api/inbox';
import { notifier } from '@/device/notifier';
import { newestOf, predates, subjectKey, type InboxItem } from '@/domain/inbox';
import { markUnreadQuietly } from '@/poll/markUnread';
import { SUMMARY_KEY } from '@/poll/messages';
import { onAccountEnd } from '@/stores/accountEnd';
import { currentServer, serverStore } from '@/stores/server';

import { queryClient } from './client';
import { unreadCountQuery } from './counts';
import { fullList, INBOX_LISTS, listingOf, refreshInbox, unreadList } from './inboxLists';
import { sweepSeen, sweepUnseen, type Sweep } from './inboxSweep';
import { inboxWrites } from './inboxWrites';
import { updateListing, type ListSpec } from './usePagedQuery';

const ONE_PAGE = 50;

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

/** Shows `rows` as unread at once, of the `count` threads that `find` comes up with. */
const restore = (rows: InboxItem[], count: number, find: Sweep['find']) =>
  mark({
    rows,
    count,
    unread: true,
    refreshes: true,
    async write() {
      for (const row of await markUnreadQuietly(await find())) remarked.set(row.id, row);
    },
  });

export const markUnread = (row: InboxItem) => restore([row], 1, async () => [row]);

/**
 * Marks a list read, unread pages included, and resolves to how many threads that was and how to undo it.
 * It spares what is pinned, what `isShown` hides, and what has happened since the list was read.
 */
export async function markAllRead(list: ListSpec<InboxItem>, isShown?: (row: InboxItem) => boolean) {
  const { rows: listed = [], done = true } = listingOf(list) ?? {};
  const wanted = (row: InboxItem) => row.unread && (isShown?.(row) ?? true);
  const rows = listed.filter(wanted);
  const wasListed = predates(listed, done);
  const count = isShown ? rows.length : queryClient.getQueryData(countKey);

  function write(): Promise<Sweep> {
    const wasRemarked = predates(
      rows.flatMap(({ id }) => remarked.get(id) ?? []),
      true,
    );
    const isMeant = (row: InboxItem) => wanted(row) && (wasListed(row) || wasRemarked(row));
    // A chip has to see each row, and one page of them is cheaper than working without.
    const isMany = !isShown && (count ?? 0) > ONE_PAGE;
    return isMany ? sweepUnseen(isMeant, newestOf(listed)) : sweepSeen(isMeant);
  }

  const sweep = await mark({ rows, unread: false, count, refreshes: true, write });
  const showing = await notifier.showing().catch(() => []);
  await clearFromTray([...showing.filter(sweep.covers), SUMMARY_KEY]);

  const undo = () =>
    restore(
      rows.filter((row) => sweep.covers(subjectKey(row))),
      sweep.count,
      sweep.find,
    );
  return { count: sweep.count, undo };
}
