import { fetchActivity } from '@/api/activity';
import type { Activity } from '@/domain/activity';
import { toSeconds } from '@/domain/inbox';
import { joinRows, type Page, type PageRequest } from '@/domain/paging';
import type { FeedCursor } from '@/stores/pollState';
import { currentServer } from '@/stores/server';

import { missedSince, type Findings } from './findings';
import { releaseMessage } from './messages';
import type { Turn } from './turn';

const SMALL_PAGE = 5;
const LARGE_PAGE = 50;

const readPage = (page: PageRequest) => fetchActivity(currentServer().user.login, page);
const timeOf = (row: Activity | undefined) => toSeconds(row?.createdAt);
const headOf = ({ rows, total }: Page<Activity>) => `${rows[0]?.id ?? 0}/${total}`;
const highestId = (rows: Activity[], floor = 0) => rows.reduce((id, row) => Math.max(id, row.id), floor);

/** The rows from a second on. Within a second they are in no order, so only an older row ends the reading. */
async function readSince(since: number): Promise<Activity[]> {
  const isEnough = (page: Page<Activity>, received: number) =>
    page.received === 0 ||
    received >= (page.total ?? Infinity) ||
    page.rows.some((row) => timeOf(row) < since);
  const recent = (rows: Activity[]) => rows.filter((row) => timeOf(row) >= since);

  const glance = await readPage({ page: 1, limit: SMALL_PAGE });
  if (isEnough(glance, glance.received)) return recent(glance.rows);

  const rows: Activity[] = [];
  for (let number = 1, received = 0; ; number++) {
    const page = await readPage({ page: number, limit: LARGE_PAGE });
    rows.push(...page.rows);
    received += page.received;
    if (isEnough(page, received)) return recent(joinRows((row) => row.id, rows));
  }
}

export async function feedBaseline(): Promise<FeedCursor> {
  const top = await readPage({ page: 1, limit: 1 });
  const newest = timeOf(top.rows[0]);
  const missed = missedSince(currentServer().addedAt, newest);
  if (missed !== null || newest === 0) return { since: missed ?? 0, lastId: 0, head: '' };
  const rows = (await readSince(newest)).filter((row) => timeOf(row) === newest);
  return { since: newest, lastId: highestId(rows), head: headOf(top) };
}

/** The forge creates no inbox row for a release, so these come from the activity feed. */
export async function findReleaseNews(cursor: FeedCursor, turn: Turn): Promise<Findings> {
  const top = await readPage({ page: 1, limit: 1 });
  if (headOf(top) === cursor.head) return { news: [], finish() {} };

  // Rows that arrive from here on are left to the next poll, which will see a new head.
  const until = top.rows.length > 0 ? timeOf(top.rows[0]) : cursor.since;
  const all = top.received === 0 ? [] : await readSince(cursor.since);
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
