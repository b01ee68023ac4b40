import { timings } from '@/api/timings';
import type { Attempt } from '@/domain/attempt';
import { ForgeError, isFailure } from '@/domain/failure';
import { onAccountEnd } from '@/stores/accountEnd';
import { clearDraft, readAttempts, readDraft, saveAttempts } from '@/stores/drafts';
import { serverStore } from '@/stores/server';

import { noteLeaving, reportStray, watchStrays, type Landing } from './strays';
import { arrivalsOf, type Stored, type Write } from './write';

const running = new Map<string, Promise<Stored>>();
onAccountEnd(() => running.clear());

const accountId = () => serverStore.getState().server?.id;

const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** The record accounts for one of the attempt's sends. */
const landing = <Record>(stored: Record, attempt: Attempt, replaced: Attempt[]): Landing<Record> => ({
  stored,
  replaced,
  attempt: { ...attempt, unanswered: attempt.unanswered.slice(0, -1) },
});

/** Stops a write whose text was changed after a version that turns out to have landed. */
async function stopIfAnyLanded<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  versions: Attempt[],
): Promise<void> {
  for (const version of versions) {
    const arrivals = await arrivalsOf(write, version).catch((error: unknown) => {
      // It may have been meant for a repository that is now out of reach.
      if (isFailure(error, 'notFound', 'forbidden')) return [];
      throw error;
    });
    const stored = arrivals.at(-1);
    if (!stored) continue;
    const others = readAttempts(write.key).filter(({ fingerprint }) => fingerprint !== version.fingerprint);
    saveAttempts(write.key, others);
    watchStrays(write, landing(stored, version, []));
    reportStray('quiet');
    throw new ForgeError('earlierArrived');
  }
}

async function deliver<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
): Promise<Landing<Record>> {
  const { key, payload, since } = write;
  const account = accountId();
  const fingerprint = JSON.stringify(payload);
  const versions = readAttempts(key);
  const earlier = versions.find((version) => version.fingerprint === fingerprint);
  const replaced = versions.filter((version) => version !== earlier);

  // Words that were erased and typed again may be meant twice, so their arrival is told, not assumed.
  const isResend = earlier !== undefined && earlier.abandonedAt === undefined;
  const arrived = isResend ? (await arrivalsOf(write, earlier)).at(-1) : undefined;
  if (earlier && arrived) return landing(arrived, earlier, replaced);
  await stopIfAnyLanded(write, isResend ? replaced : versions);

  const before: Attempt = earlier ?? {
    fingerprint,
    since,
    knownIds: (await write.lookalikes(payload, { since })).map(({ id }) => id),
    unanswered: [],
  };
  const attempt = { ...before, abandonedAt: undefined, unanswered: [...before.unanswered, Date.now()] };
  // Saved before sending, so that even a killed app looks first next time.
  saveAttempts(key, [...replaced, attempt]);
  noteLeaving(key, attempt);

  let failure: unknown = new ForgeError('unconfirmed');
  try {
    const stored = await write.send();
    if (stored?.id) return landing(stored, attempt, replaced);
  } catch (error) {
    failure = error;
  }

  // After a sign-out, looking would ask the next account's forge about this one's repository.
  const look = async () =>
    accountId() === account ? (await arrivalsOf(write, attempt).catch(() => [])).at(-1) : undefined;
  const isUnanswered = isFailure(failure, 'unconfirmed', 'cancelled');
  const mayHaveLanded = isUnanswered || isFailure(failure, 'server');
  const outcome = isUnanswered ? attempt : { ...attempt, unanswered: before.unanswered };

  // A refusal can be the answer to a second copy, or to a resend that the first send overtook.
  let found = mayHaveLanded || isFailure(failure, 'conflict', 'refused') ? await look() : undefined;
  if (!found && isFailure(failure, 'unconfirmed')) found = await pause(timings.secondLook).then(look);
  if (found) return landing(found, outcome, replaced);

  if (accountId() === account) saveAttempts(key, mayHaveLanded ? [...replaced, outcome] : versions);
  throw failure;
}

/**
 * Sends a write that must not happen twice, and clears its draft once it has landed. Fails with
 * `unconfirmed` when that cannot be told. Calling again then looks before it sends, and fails once with
 * `earlierArrived` if the payload has changed and the earlier one is there.
 */
export function sendOnce<Record extends Stored, Payload>(write: Write<Record, Payload>): Promise<Record> {
  const { key } = write;
  const underWay = running.get(key);
  if (underWay) return underWay as Promise<Record>;

  const draft = readDraft(key);
  const sending: Promise<Record> = deliver(write)
    .then((landed) => {
      saveAttempts(key, []);
      // Words typed while it was on its way were not sent.
      if (readDraft(key) === draft) clearDraft(key);
      watchStrays(write, landed);
      return landed.stored;
    })
    .finally(() => running.get(key) === sending && running.delete(key));
  running.set(key, sending);
  return sending;
}
