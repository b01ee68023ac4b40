// The forge cannot recognise a repeated request. So after a write has landed, this looks for copies that
// the HTTP stack made, and for earlier sends that the network was still holding.
import { timings } from '@/api/timings';
import { areClose, isRecent, type Attempt } from '@/domain/attempt';
import { isFailure } from '@/domain/failure';
import { onAccountEnd } from '@/stores/accountEnd';

import { arrivalsOf, type Stored, type Write } from './write';

/** How long the last look is tried while the forge is out of reach. */
const GIVE_UP_MS = 3_600_000;

/** A late copy was removed, or a stray stays, or the screens only need reading again. */
type StrayNews = 'withdrawn' | 'stays' | 'quiet';

const listeners = new Set<(news: StrayNews) => void>();

/** Returns the stop function. */
export function onStray(listener: (news: StrayNews) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const reportStray = (news: StrayNews) => listeners.forEach((listener) => listener(news));

interface Watch {
  key: string;
  /** What later writes under the same key stored, and so the user meant. */
  meantIds: Stored['id'][];
  /** The fingerprints of later writes that have left and not been found. */
  inDoubt: Set<string>;
  timer?: ReturnType<typeof setTimeout>;
}

const watches = new Set<Watch>();

export function stopWatchingStrays(): void {
  for (const { timer } of watches) clearTimeout(timer);
  watches.clear();
}
onAccountEnd(stopWatchingStrays);

const watchesOf = (key: string) => [...watches].filter((watch) => watch.key === key);

export function noteLeaving(key: string, { fingerprint }: Attempt): void {
  for (const { inDoubt } of watchesOf(key)) inDoubt.add(fingerprint);
}

function noteLanded(key: string, { fingerprint }: Attempt, { id }: Stored): void {
  for (const { inDoubt, meantIds } of watchesOf(key)) {
    inDoubt.delete(fingerprint);
    meantIds.push(id);
  }
}

const timeOf = ({ createdAt = '' }: Stored) => Date.parse(createdAt);
const areTwins = (one: Stored, other: Stored) => areClose(timeOf(one), timeOf(other));

/** Looks at once and then less and less often, until `look` says that nothing more can come. */
async function keepLooking(watch: Watch, look: () => Promise<boolean>): Promise<void> {
  watches.add(watch);
  const end = Date.now() + GIVE_UP_MS;
  for (let wait = timings.secondLook; ; wait = Math.min(wait * 2, timings.strayLook)) {
    const isOver = await look().catch((error: unknown) => !isFailure(error, 'offline', 'server', 'keyStore'));
    if (isOver || !watches.has(watch) || Date.now() > end) break;
    await new Promise((resolve) => (watch.timer = setTimeout(resolve, wait)));
  }
  watches.delete(watch);
}

/** Null while a later send is in doubt, since an arrival may then be that send's. */
async function readStrays<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  attempt: Attempt,
  watch: Watch,
): Promise<Record[] | null> {
  const records = await arrivalsOf(write, attempt);
  if (watch.inDoubt.size > 0 || !watches.has(watch)) return null;
  return records.filter(({ id }) => !watch.meantIds.includes(id));
}

/** Withdraws what arrived just before `stored`, and after it at most one copy for each send that is owed. */
function watchCopies<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  attempt: Attempt,
  stored: Record,
): void {
  const watch: Watch = { key: write.key, meantIds: [], inDoubt: new Set() };
  const handled = new Set<Stored['id']>();
  let kept = stored;
  let owed = attempt.unanswered.filter(isRecent).length;

  async function look(): Promise<boolean> {
    const isOverdue = !attempt.unanswered.some(isRecent);
    const records = await readStrays(write, attempt, watch);
    if (!records) return isOverdue;
    // A review gives way to its later copy.
    const survivor = records.find(({ id }) => id === kept.id) ?? records.find(({ id }) => handled.has(id));
    if (!survivor) return true;
    kept = survivor;

    const copy = records.find(
      (record) => record !== kept && !handled.has(record.id) && areTwins(record, kept),
    );
    if (!copy) return owed <= 0 || isOverdue;
    const isLate = records.indexOf(copy) > records.indexOf(kept);
    // With no send owed, a later one is the same words again on purpose.
    if (isLate && owed <= 0) return true;
    const isGone = await write.withdraw?.(copy, kept);
    handled.add(copy.id);
    owed--;
    if (!watches.has(watch)) return true;
    reportStray(isGone ? (isLate ? 'withdrawn' : 'quiet') : 'stays');
    return look();
  }

  void keepLooking(watch, look);
}

/** An earlier version has words of its own, so it is reported and never removed. */
function watchVersion<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  attempt: Attempt,
  stored: Record,
): void {
  const watch: Watch = { key: write.key, meantIds: [stored.id], inDoubt: new Set() };
  void keepLooking(watch, async () => {
    const isOverdue = !attempt.unanswered.some(isRecent);
    const records = await readStrays(write, attempt, watch);
    if (!records?.length) return isOverdue;
    reportStray('stays');
    return true;
  });
}

export interface Landing<Record> {
  stored: Record;
  /** `unanswered` holds the sends besides the one that `stored` came from. */
  attempt: Attempt;
  /** Other versions of the text that were sent and have not arrived. */
  replaced: Attempt[];
}

export function watchStrays<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  { stored, attempt, replaced }: Landing<Record>,
): void {
  noteLanded(write.key, attempt, stored);
  if (write.withdraw) watchCopies(write, attempt, stored);
  for (const version of replaced) watchVersion(write, version, stored);
}
