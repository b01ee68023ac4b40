import { countUnread } from '@/api/counts';
import { fetchInbox, fetchInboxItem, fetchWholeInbox, markReadUpTo, markThread } from '@/api/inbox';
import { isSubjectKey, newestOf, oldestOf, subjectKey, type InboxItem } from '@/domain/inbox';
import { markEach } from '@/poll/markUnread';

/** The threads that were marked read in one go. */
export interface Sweep {
  count: number;
  /** Whether a subject's key is among them. */
  covers(key: string): boolean;
  find(): Promise<InboxItem[]>;
}

type IsMeant = (row: InboxItem) => boolean;

/** One call takes everything older than the oldest thread to be spared, and with it all before `floor`. */
async function markMeant(unread: InboxItem[], isMeant: IsMeant, floor = 0): Promise<void> {
  const meant = unread.filter(isMeant);
  const sparedFrom = oldestOf(unread.filter((row) => !isMeant(row)));
  const upTo = Math.max(newestOf(meant.filter((row) => row.updatedAt < sparedFrom)), floor - 1);
  if (upTo > 0) await markReadUpTo(upTo);
  await markEach(
    meant.filter((row) => row.updatedAt >= sparedFrom),
    'read',
  );
}

/** Downloads every unread thread, and marks those that are meant. */
export async function sweepSeen(isMeant: IsMeant): Promise<Sweep> {
  const unread = await fetchWholeInbox({ statuses: ['unread'] });
  await markMeant(unread, isMeant);
  const meant = unread.filter(isMeant);
  const keys = new Set(meant.map(subjectKey));
  return { count: meant.length, covers: (key) => keys.has(key), find: async () => meant };
}

/**
 * Marks all threads before the second `since` without downloading them, and the later ones that are meant.
 * A mark moves a thread's time, so one thread is marked first, and those read from its time on are the rest.
 */
export async function sweepUnseen(isMeant: IsMeant, since: number): Promise<Sweep> {
  const [recent, total] = await Promise.all([
    fetchWholeInbox({ statuses: ['unread'], since }),
    countUnread(),
  ]);
  const spared = recent.filter((row) => !isMeant(row));
  const oldest = async () => (await fetchInbox({ statuses: ['unread'] }, { page: total, limit: 1 })).rows;
  const first = recent.find(isMeant) ?? (await oldest()).find((row) => row.updatedAt < since);
  if (!first) return sweepSeen(isMeant);

  await markThread(first.id, 'read');
  const { updatedAt: start } = await fetchInboxItem(first.id);
  const readSinceStart = () => fetchWholeInbox({ statuses: ['read'], since: start });
  const readBefore = (await readSinceStart()).filter(({ id }) => id !== first.id);
  await markMeant(
    recent.filter((row) => row !== first),
    isMeant,
    since,
  );

  const otherIds = new Set([...spared, ...readBefore].map(({ id }) => id));
  const sparedKeys = new Set(spared.map(subjectKey));
  return {
    count: total - spared.length,
    covers: (key) => isSubjectKey(key) && !sparedKeys.has(key),
    find: async () => (await readSinceStart()).filter(({ id }) => !otherIds.has(id)),
  };
}
