import { ForgeError, isFailure } from '@/domain/failure';
import { clearDraft, readAttempt, readDraft, saveAttempt } from '@/stores/drafts';

/** How long a write whose reply was lost gets to arrive before the second look. */
const SECOND_LOOK_MS = 1000;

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
  /** The "did it land" check: the records on the forge that look like this write, however old. */
  lookalikes(): Promise<Record[]>;
  /** Removes a copy. A platform's HTTP stack may re-send by itself when a kept-alive connection breaks. */
  withdraw?(copy: Record): Promise<unknown>;
}

const running = new Map<string, Promise<Stored>>();

const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function deliver<Record extends Stored>(write: Write<Record>): Promise<Record> {
  const { key } = write;
  const fingerprint = JSON.stringify(write.payload);
  const earlier = readAttempt(key);
  const isResend = earlier?.fingerprint === fingerprint;
  const existing = await write.lookalikes();
  const knownIds = isResend ? earlier.knownIds : existing.map(({ id }) => id);
  const arrivals = (records: Record[]) => records.filter(({ id }) => !knownIds.includes(id));
  const look = () => write.lookalikes().then(arrivals, (): Record[] => []);

  async function keepOne(kept: Record, found: Record[]): Promise<void> {
    const copies = found.filter(({ id }) => id !== kept.id);
    await Promise.allSettled(copies.map(async (copy) => write.withdraw?.(copy)));
  }

  let found = arrivals(existing);
  let failure: unknown = new ForgeError('unconfirmed');
  if (found.length === 0) {
    // Saved before sending, so that even a killed app looks first next time.
    saveAttempt(key, { fingerprint, knownIds });
    try {
      const stored = await write.send();
      if (stored?.id) {
        if (write.withdraw) void look().then((records) => keepOne(stored, records));
        return stored;
      }
    } catch (error) {
      failure = error;
    }

    const mayHaveLanded = isFailure(failure, 'unconfirmed', 'server', 'cancelled');
    // A refusal can be the answer to a second copy, or to a resend that the first send overtook.
    if (mayHaveLanded || isFailure(failure, 'conflict', 'refused')) found = await look();
    if (found.length === 0 && isFailure(failure, 'unconfirmed'))
      found = await pause(SECOND_LOOK_MS).then(look);
    if (found.length === 0 && !mayHaveLanded && !isResend) saveAttempt(key, undefined);
  }

  const [first] = found;
  if (!first) throw failure;
  await keepOne(first, found);
  return first;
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
  const sending = deliver(write)
    .then((stored) => {
      // Words typed while it was on its way were not sent.
      if (readDraft(key) === draft) clearDraft(key);
      else saveAttempt(key, undefined);
      return stored;
    })
    .finally(() => running.delete(key));
  running.set(key, sending);
  return sending;
}
