import { fetchActivity } from '@/api/activity';
import type { Activity } from '@/domain/activity';
import { toSeconds } from '@/domain/inbox';
import { joinRows, type Page, type PageRequest } from '@/domain/paging';
import type { FeedCursor } from '@/stores/pollState';
import { currentServer } from '@/stores/server';

import type { Findings } from './findings';
import { releaseMessage } from './messages';
import type { Turn } from './turn';

const SMALL_PAGE = 5;
const LARGE_PAGE = 50;

export type FeedReader = (page: PageRequest) => Promise<Page<Activity>>;

export const readMyFeed: FeedReader = (page) => fetchActivity(currentServer().user.login, page);
export const timeOf = (row: Activity | undefined) => toSeconds(row?.createdAt);
export const headOf = ({ rows, total }: Page<Activity>) => `${rows[0]?.id ?? 0}/${total}`;
export const highestId = (rows: Activity[], floor = 0) =>
  rows.reduce((id, row) => Math.max(id, row.id), floor);

/** The rows from a second on. Within a second they are in no order, so only an older row ends the reading. */
export async function readSince(read: FeedReader, since: number): Promise<Activity[]> {
  const isEnough = (page: Page<Activity>, received: number) =>
    page.received === 0 ||
    received >= (page.total ?? Infinity) ||
    page.rows.some((row) => timeOf(row) < since);
  const recent = (rows: Activity[]) => rows.filter((row) => timeOf(row) >= since);

  const glance = await read({ page: 1, limit: SMALL_PAGE });
  if (isEnough(glance, glance.received)) return recent(glance.rows);

  const rows: Activity[] = [];
  for (let number = 1, received = 0; ; number++) {
    const page = await read({ page: number, limit: LARGE_PAGE });
    rows.push(...page.rows);
    received += page.received;
    if (isEnough(page, received)) return recent(joinRows((row) => row.id, rows));
  }
}

/**
 * Reads just as many rows as the feed has grown by, and one more. Null unless that one is known and all
 * before it are new, since rows may also have been deleted.
 */
async function readAdded(top: Page<Activity>, { head, lastId }: FeedCursor): Promise<Activity[] | null> {
  const added = (top.total ?? NaN) - Number(head.split('/')[1]);
  if (!(added > 0 && added < LARGE_PAGE)) return null;
  const page = await readMyFeed(added === 1 ? { page: 2, limit: 1 } : { page: 1, limit: added + 1 });
  const rows = joinRows((row) => row.id, top.rows, page.rows);
  const isWhole = page.total === top.total && rows.findIndex((row) => row.id <= lastId) === added;
  return isWhole ? rows : null;
}

/** The forge creates no inbox row for a release, so these come from the activity feed. */
export async function findReleaseNews(cursor: FeedCursor, turn: Turn): Promise<Findings> {
  const top = await readMyFeed({ page: 1, limit: 1 });
  if (headOf(top) === cursor.head) return { news: [], finish() {} };

  // Rows that arrive from here on are left to the next poll, which will see a new head.
  const until = top.rows.length > 0 ? timeOf(top.rows[0]) : cursor.since;
  const all =
    top.received === 0 ? [] : ((await readAdded(top, cursor)) ?? (await readSince(readMyFeed, cursor.since)));
  const rows = all.filter((row) => row.id > cursor.lastId && (top.rows.length === 0 || timeOf(row) <= until));
  const me = currentServer().user.id;

  return {
    news: rows
      .filter(({ action, actor }) => action === 'publish_release' && actor.id !== me)
      .sort((one, other) => one.id - other.id)
      .map((row) => ({
        type: 'notifyRelease',
        message: releaseMessage(row),
        remember: () => turn.save(() => ({ feed: { ...cursor, lastId: row.id } })),
      })),
    finish: () =>
      turn.save(() => ({
        feed: {
          since: Math.max(until, cursor.since),
          lastId: highestId(rows, cursor.lastId),
          head: headOf(top),
        },
      })),
  };
}
