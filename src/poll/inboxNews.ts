import { fetchComments } from '@/api/comments';
import { fetchWholeInbox } from '@/api/inbox';
import { isFailure } from '@/domain/failure';
import { fromSeconds, INBOX_LAG_SECONDS, itemOf, toSeconds, type InboxItem } from '@/domain/inbox';
import { pollStore, type InboxCursor, type Sighting } from '@/stores/pollState';
import { currentServer } from '@/stores/server';

import type { Findings, News } from './findings';
import { threadMessage } from './messages';
import type { Turn } from './turn';

const SEEN_LIMIT = 500;

const typeBySubject: Record<string, News['type']> = {
  Pull: 'notifyPR',
  Issue: 'notifyIssue',
  Release: 'notifyRelease',
};

const sightingOf = ({ updatedAt, commentId }: InboxItem): Sighting => ({ updatedAt, commentId });

/** More may yet happen in the cursor's own second, so it is read again and its threads are remembered. */
export function cursorAt(since: number, rows: InboxItem[]): InboxCursor {
  const seen = rows.filter((row) => row.updatedAt >= since).map((row) => [row.id, sightingOf(row)] as const);
  // Forgetting some of a second's threads would repeat them, so such a second is left behind whole.
  return seen.length > SEEN_LIMIT
    ? { since: since + 1, seen: {} }
    : { since, seen: Object.fromEntries(seen) };
}

/** The latest comment changes without news too: with the user's own reply, or on a muted thread. */
async function hasReplyAfter(commentId: number, row: InboxItem): Promise<boolean> {
  const item = itemOf(row);
  if (!item || row.commentId <= commentId) return false;
  const since = fromSeconds(row.updatedAt - INBOX_LAG_SECONDS);
  const comments = await fetchComments(item, since).catch((error: unknown) => {
    if (isFailure(error, 'notFound', 'forbidden', 'scope')) return [];
    throw error;
  });
  const me = currentServer().user.id;
  return comments.some(
    ({ id, author, createdAt }) =>
      id > commentId && author.id !== me && toSeconds(createdAt) <= row.updatedAt,
  );
}

/** A new time is news unless this app caused it. A known time may still hide a reply in the same second. */
async function isNews(row: InboxItem, { seen }: InboxCursor): Promise<boolean> {
  const sighting = seen[row.id];
  const mark = pollStore.getState().ownMarks[row.id];
  const isMarkTime =
    mark?.updatedAt === null ? mark.status === row.status : mark?.updatedAt === row.updatedAt;
  if (!isMarkTime && sighting?.updatedAt !== row.updatedAt) return true;
  return hasReplyAfter(Math.max(sighting?.commentId ?? 0, mark?.commentId ?? 0), row);
}

/** With `closing`, the cursor's second is known to be over, and is not read again. */
export async function findInboxNews(cursor: InboxCursor, turn: Turn, closing = false): Promise<Findings> {
  const rows = await fetchWholeInbox({ statuses: ['unread'], since: cursor.since });
  const verdicts = await Promise.all(rows.map((row) => isNews(row, cursor)));
  const seen = { ...cursor.seen };

  return {
    news: rows
      .filter((_, index) => verdicts[index])
      .map((row) => ({
        type: typeBySubject[row.subjectType] ?? 'notifyOther',
        message: threadMessage(row),
        remember() {
          seen[row.id] = sightingOf(row);
          turn.save(() => ({ inbox: { since: cursor.since, seen: { ...seen } } }));
        },
      })),
    finish() {
      // The first row was read first. Whatever changed during the later pages is at least as new.
      const since = Math.max(rows[0]?.updatedAt ?? 0, cursor.since + (closing ? 1 : 0));
      turn.save(() => ({ inbox: cursorAt(since, rows), ownMarks: {} }));
    },
  };
}
