import { fetchActivity } from '@/api/activity';
import type { CallOptions } from '@/api/call';
import { createDirectClient } from '@/api/client';
import { fetchInbox, fetchWholeInbox } from '@/api/inbox';
import { probe } from '@/api/probe';
import { signIn, type CheckedToken } from '@/connection/signIn';
import { newestOf, toSeconds } from '@/domain/inbox';
import type { Address } from '@/domain/server';
import { pollStore, type FeedCursor, type InboxCursor } from '@/stores/pollState';
import { currentServer, serverStore } from '@/stores/server';

import { cursorAt } from './inboxNews';
import { headOf, highestId, readMyFeed, readSince, timeOf, type FeedReader } from './releaseNews';
import type { Turn } from './turn';

const TOP_ROW = { page: 1, limit: 1 };
/** Allows for two clocks that are both right. */
const CLOCK_SLACK_SECONDS = 2;

/**
 * For a baseline that is made up for later: the second of setup, if the newest row is from then or
 * later. The phone's clock is believed only if that row falls between setup and now.
 */
function missedSince(addedAt: string | null, newest: number): number | null {
  if (addedAt === null) return null;
  const setup = toSeconds(addedAt);
  return newest >= setup && newest <= Date.now() / 1000 + CLOCK_SLACK_SECONDS ? setup : null;
}

async function inboxBaseline(addedAt: string | null, options?: CallOptions): Promise<InboxCursor> {
  const newest = newestOf((await fetchInbox({ statuses: ['unread'] }, TOP_ROW, options)).rows);
  const missed = missedSince(addedAt, newest);
  if (missed !== null || newest === 0) return { since: missed ?? 0, seen: {} };
  const rows = await fetchWholeInbox({ statuses: ['unread'], since: newest }, options);
  const sameSecond = rows.filter((row) => row.updatedAt === newest);
  return cursorAt(newest, sameSecond);
}

async function feedBaseline(addedAt: string | null, read: FeedReader): Promise<FeedCursor> {
  const top = await read(TOP_ROW);
  const newest = timeOf(top.rows[0]);
  const missed = missedSince(addedAt, newest);
  if (missed !== null || newest === 0) return { since: missed ?? 0, lastId: 0, head: '' };
  const sameSecond = (await readSince(read, newest)).filter((row) => timeOf(row) === newest);
  return { since: newest, lastId: highestId(sameSecond), head: headOf(top) };
}

/** Notes what is already there just before signing in, so that it stays quiet and all that follows notifies. */
export async function signInWithBaseline(addresses: Address[], checked: CheckedToken): Promise<void> {
  const { via, token, account } = checked;
  // The network may have changed since the token was checked.
  const options = (await probe(via)).ok ? { client: createDirectClient(via, token) } : null;
  const [inbox = null, feed = null] = options
    ? await Promise.all([
        inboxBaseline(null, options).catch(() => null),
        feedBaseline(null, (page) => fetchActivity(account.user.login, page, options)).catch(() => null),
      ])
    : [];
  // Signing in erases the poll state, and the first screen looks at it straight after.
  const stop = serverStore.subscribe(() => (stop(), pollStore.setState({ inbox, feed })));
  await signIn(addresses, checked).finally(stop);
}

export async function inboxCursor(turn: Turn): Promise<InboxCursor> {
  const inbox = pollStore.getState().inbox ?? (await inboxBaseline(currentServer().addedAt));
  turn.save(() => ({ inbox }));
  return inbox;
}

export async function feedCursor(turn: Turn): Promise<FeedCursor> {
  const feed = pollStore.getState().feed ?? (await feedBaseline(currentServer().addedAt, readMyFeed));
  turn.save(() => ({ feed }));
  return feed;
}
