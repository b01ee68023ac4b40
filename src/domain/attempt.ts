/** A write that was sent, and whose outcome is not known. */
export interface Attempt {
  /** Its payload, as JSON. */
  fingerprint: string;
  /** The records that already looked like this write before it was sent. */
  knownIds: (string | number)[];
  since?: string;
  /** When each send left that the forge never answered, by the phone's clock. */
  unanswered: number[];
  /** When the user erased its draft. */
  abandonedAt?: number;
}

/** How long the network is taken to hold a write at most. The same words any later are meant. */
const MAX_DELAY_MS = 5 * 60_000;

export const areClose = (one: number, other: number) => Math.abs(one - other) <= MAX_DELAY_MS;
export const isRecent = (time: number) => areClose(time, Date.now());
