import { openSession, reconnect } from '@/connection/session';
import type { LocalNotification } from '@/device/notifier';
import { ForgeError, isFailure } from '@/domain/failure';
import { pollStore, type InboxCursor } from '@/stores/pollState';
import { preferencesStore } from '@/stores/preferences';
import { serverStore } from '@/stores/server';

import { feedCursor, inboxCursor } from './baseline';
import type { Findings, News } from './findings';
import type { NotificationGateway } from './gateway';
import { findInboxNews } from './inboxNews';
import { rejectedTokenMessage, summaryMessage } from './messages';
import { findReleaseNews } from './releaseNews';
import { takeTurn, type Turn } from './turn';

const MAX_SINGLE_POSTS = 10;
/** Each thread in the cursor's second adds 2.5 kB to every later poll, until that second is closed. */
const MAX_THREADS_REREAD = 2;
export const SECOND_OVER_MS = 1200;

const newsListeners = new Set<() => void>();

/** Hears of each poll that found the inbox changed. Returns the stop function. */
export function onInboxNews(listener: () => void): () => void {
  newsListeners.add(listener);
  return () => void newsListeners.delete(listener);
}

const isCrowded = ({ seen }: InboxCursor) => Object.keys(seen).length > MAX_THREADS_REREAD;
const untilSecondIsOver = () => new Promise((resolve) => setTimeout(resolve, SECOND_OVER_MS));

/** Makes up for a baseline that setup could not take, and readies it for a cheap first poll. Posts nothing. */
export async function takeBaseline(): Promise<void> {
  const { inbox, feed } = pollStore.getState();
  if (inbox && feed && !isCrowded(inbox)) return;
  await takeTurn(async (turn) => {
    await Promise.allSettled([inboxCursor(turn), feedCursor(turn)]);
    const cursor = pollStore.getState().inbox;
    if (!cursor || !isCrowded(cursor)) return;
    await untilSecondIsOver();
    const findings = await findInboxNews(cursor, turn, true);
    if (findings.news.length === 0) findings.finish();
  }).catch(() => undefined);
}

/** One poll: it posts up to ten notifications, and a summary for the rest. */
class Run {
  private posted = 0;
  private summarised: News[] = [];

  constructor(
    private readonly gateway: NotificationGateway,
    private readonly turn: Turn,
  ) {}

  async read(): Promise<void> {
    const { turn } = this;
    // Opened first, because a locked key store and a missing token are not "offline".
    await openSession();
    if (!(await reconnect())) throw new ForgeError('offline');

    // One source failing, as for a missing scope, does not silence the other.
    const outcomes = await Promise.allSettled([
      feedCursor(turn).then((cursor) => findReleaseNews(cursor, turn)),
      inboxCursor(turn).then((cursor) => this.readInbox(cursor, false)),
    ]);
    await this.deliver(outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : [])));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;

    const cursor = await inboxCursor(turn);
    if (!isCrowded(cursor)) return;
    await untilSecondIsOver();
    await this.deliver([await this.readInbox(cursor, true)]);
  }

  async fail(error: unknown): Promise<void> {
    const { kind = null, detail = '' } = error instanceof ForgeError ? error : {};
    this.turn.save(() => ({ failure: { at: Date.now(), kind, detail } }));
    if (!isFailure(error, 'unauthorized') || pollStore.getState().toldOfRejectedToken) return;
    await this.post(rejectedTokenMessage());
    this.turn.save(() => ({ toldOfRejectedToken: true }));
  }

  private async readInbox(cursor: InboxCursor, closing: boolean): Promise<Findings> {
    const findings = await findInboxNews(cursor, this.turn, closing);
    if (findings.news.length > 0) newsListeners.forEach((listener) => listener());
    return findings;
  }

  private post({ title, body, deepLink, key }: LocalNotification): Promise<void> {
    this.turn.check();
    return this.gateway.post(title, body, deepLink, key);
  }

  private async deliver(findings: Findings[]): Promise<void> {
    const preferences = preferencesStore.getState();
    const wanted = findings.flatMap(({ news }) => news).filter(({ type }) => preferences[type]);
    const rest = wanted.splice(MAX_SINGLE_POSTS - this.posted);
    for (const { message, remember } of wanted) {
      await this.post(message);
      this.posted++;
      remember();
    }
    if (rest.length > 0) {
      this.summarised = this.summarised.concat(rest);
      const onlyReleases = this.summarised.every(({ type }) => type === 'notifyRelease');
      await this.post(summaryMessage(this.summarised.length, onlyReleases));
    }
    for (const { finish } of findings) finish();
  }
}

/** Looks for new activity and posts it. Runs wait for each other. Resolves to false if this one failed. */
export async function poll(gateway: NotificationGateway): Promise<boolean> {
  if (!serverStore.getState().server) return true;
  return takeTurn(async (turn) => {
    if ((await gateway.permission()) !== 'granted') return true;
    const run = new Run(gateway, turn);
    try {
      await run.read();
    } catch (error) {
      await run.fail(error);
      return false;
    }
    turn.save(() => ({ lastCheckedAt: Date.now(), failure: null, toldOfRejectedToken: false }));
    return true;
  }).catch(() => false);
}
