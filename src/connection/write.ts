import type { Attempt } from '@/domain/attempt';

export interface Stored {
  id: string | number;
  /** By the server's clock. A write that can be withdrawn must give it. */
  createdAt?: string;
}

/** What was known when a write first left. `knownIds` is missing from the look that finds them. */
export type Outset = Partial<Pick<Attempt, 'since' | 'knownIds'>>;

export interface Write<Record extends Stored, Payload> {
  /** The key of the draft that this write sends, or any key of its own if it has no text. */
  key: string;
  /** What makes this write itself, as plain JSON. A changed payload is another version of it. */
  payload: Payload;
  /** Resolves to what the forge stored, or to nothing where the reply does not say. */
  send(): Promise<Record | void>;
  /** A time on the server's clock before this write, to keep `lookalikes` small. A resend gets the first one. */
  since?: string;
  /** The "did it land" check: the records that look like this or an earlier payload, oldest first. */
  lookalikes(payload: Payload, outset: Outset): Promise<Record[]>;
  /** Makes one record of two, unless that would lose something. Resolves to whether it did. */
  withdraw?(copy: Record, kept: Record): Promise<boolean>;
}

/** The records that have come to look like an attempt since it first left. */
export async function arrivalsOf<Record extends Stored, Payload>(
  write: Write<Record, Payload>,
  attempt: Attempt,
): Promise<Record[]> {
  const records = await write.lookalikes(JSON.parse(attempt.fingerprint) as Payload, attempt);
  return records.filter(({ id }) => !attempt.knownIds.includes(id));
}
