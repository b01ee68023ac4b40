import { timings } from '@/api/timings';
import { ForgeError, isFailure } from '@/domain/failure';
import { onAccountEnd } from '@/stores/accountEnd';
import { clearDraft, readAttempt, readDraft, saveAttempt } from '@/stores/drafts';
import { serverStore } from '@/stores/server';

interface Stored {
  id: string | number;
}

export interface Write<Record extends Stored> {
  /** The key of the draft that this write sends, or any key of its own if it has no text. */
  key: string;
  /** Everything that is sent. A changed payload is another write. */
  payload: unknown;
  /** Resolves to what the forge stored, or to nothing where the reply does not say. */
  send(): Promise<Record | void>;
  /** A time on the server's clock before this write, to keep `lookalikes` small. A resend gets the first one. */
  since?: string;
  /** The "did it land" check: the records on the forge that look like this write, oldest first. */
  lookalikes(since?: string): Promise<Record[]>;
  /** Removes a copy. A platform's HTTP stack may re-send by itself when a kept-alive connection breaks. */
  withdraw?(copy: Record): Promise<unknown>;
}

const running = new Map<string, Promise<Stored>>();
onAccountEnd(() => running.clear());

const accountId = () => serverStore.getState().server?.id;

const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function deliver<Record extends Stored>(write: Write<Record>): Promise<Record> {
  const { key } = write;
  const account = accountId();
  const fingerprint = JSON.stringify(write.payload);
  const earlier = readAttempt(key);
  const isResend = earlier?.fingerprint === fingerprint;
  const since = isResend ? earlier.since : write.since;
  const existing = await write.lookalikes(since);
  const knownIds = isResend ? earlier.knownIds : existing.map(({ id }) => id);
  const arrivals = (records: Record[]) => records.filter(({ id }) => !knownIds.includes(id));
  // After a sign-out, looking would ask the next account's forge about this one's repository.
  const look = async () =>
    accountId() === account ? write.lookalikes(since).then(arrivals, (): Record[] => []) : [];

  // Only earlier arrivals are copies: a later one may be the same words sent again on purpose.
  async function withdrawBefore(kept: Record, records: Record[]): Promise<void> {
    const position = records.findIndex(({ id }) => id === kept.id);
    await Promise.allSettled(
      records.slice(0, Math.max(position, 0)).map(async (copy) => write.withdraw?.(copy)),
    );
  }

  let found = arrivals(existing);
  let failure: unknown = new ForgeError('unconfirmed');
  if (found.length === 0) {
    // Saved before sending, so that even a killed app looks first next time.
    saveAttempt(key, { fingerprint, knownIds, since });
    try {
      const stored = await write.send();
      if (stored?.id) {
        if (write.withdraw) void look().then((records) => withdrawBefore(stored, records));
        return stored;
      }
    } catch (error) {
      failure = error;
    }

    const mayHaveLanded = isFailure(failure, 'unconfirmed', 'server', 'cancelled');
    // A refusal can be the answer to a second copy, or to a resend that the first send overtook.
    if (mayHaveLanded || isFailure(failure, 'conflict', 'refused')) found = await look();
    if (found.length === 0 && isFailure(failure, 'unconfirmed'))
      found = await pause(timings.secondLook).then(look);
    if (found.length === 0 && !mayHaveLanded && !isResend) saveAttempt(key, undefined);
  }

  const latest = found.at(-1);
  if (!latest) throw failure;
  await withdrawBefore(latest, found);
  return latest;
}

/**
 * Sends a write that must not happen twice, and clears its draft once it has landed. Fails with
 * `unconfirmed` when that cannot be told; calling again with the same payload then looks before it sends.
 */
export function sendOnce<Record extends Stored>(write: Write<Record>): Promise<Record> {
  const { key } = write;
  const underWay = running.get(key);
  if (underWay) return underWay as Promise<Record>;

  const draft = readDraft(key);
  const sending: Promise<Record> = deliver(write)
    .then((stored) => {
      // Words typed while it was on its way were not sent.
      if (readDraft(key) === draft) clearDraft(key);
      else saveAttempt(key, undefined);
      return stored;
    })
    .finally(() => running.get(key) === sending && running.delete(key));
  running.set(key, sending);
  return sending;
}
