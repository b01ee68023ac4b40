import pLimit from 'p-limit';

import { fetchInboxItem, fetchWholeInbox, markThread } from '@/api/inbox';
import { newestOf, type InboxItem } from '@/domain/inbox';
import type { OwnMark } from '@/stores/pollState';

import { takeTurn } from './turn';

/** Up to this many threads are read one by one, and more as a list. */
const FEW = 4;

const aFewAtATime = pLimit(FEW);

/** Lets every mark finish before reporting a failure, so that none lands unobserved. */
export async function markEach(rows: InboxItem[], status: 'read' | 'unread'): Promise<void> {
  const failures: unknown[] = [];
  await aFewAtATime.map(rows, async ({ id }) => {
    if (failures.length === 0) await markThread(id, status).catch((error: unknown) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}

async function readAgain(rows: InboxItem[]): Promise<InboxItem[]> {
  if (rows.length <= FEW) return Promise.all(rows.map(({ id }) => fetchInboxItem(id)));
  const changed = await fetchWholeInbox({ statuses: ['unread', 'pinned'], since: newestOf(rows) });
  const byId = new Map(changed.map((row) => [row.id, row]));
  return rows.map((row) => byId.get(row.id) ?? { ...row, unread: false });
}

const isUntouched = (row: InboxItem, mark?: OwnMark) =>
  mark?.commentId === row.commentId && mark.status === row.status;

/**
 * Marks threads unread without the poll taking their new times for activity, and resolves to those
 * that nothing else has touched. The marks are saved first, in case the app never hears back.
 */
export const markUnreadQuietly = (rows: InboxItem[]) =>
  takeTurn(async ({ save }) => {
    // A thread that is unread already has real activity, which must still notify.
    const read = (await readAgain(rows)).filter(({ unread, pinned }) => !unread && !pinned);
    const marks: Record<number, OwnMark> = {};
    for (const { id, commentId, status } of read) marks[id] = { commentId, status, updatedAt: null };
    save(({ ownMarks }) => ({ ownMarks: { ...ownMarks, ...marks } }));

    async function settle(): Promise<InboxItem[]> {
      const now = await readAgain(read);
      const marked = now.filter((row) => row.unread && isUntouched(row, marks[row.id]));
      save((state) => {
        const ownMarks = { ...state.ownMarks };
        for (const { id } of now) delete ownMarks[id];
        for (const { id, commentId, status, updatedAt } of marked)
          ownMarks[id] = { commentId, status, updatedAt };
        return { ownMarks };
      });
      return marked;
    }

    const marking = markEach(read, 'unread');
    await marking.catch(() => undefined);
    // What cannot be settled now, the next poll settles.
    const marked = await settle().catch(() => []);
    await marking;
    return marked;
  });
