export type FailureKind =
  /** No address answered, and nothing was changed. */
  | 'offline'
  /** A write left the phone and its reply was lost. */
  | 'unconfirmed'
  /** An unconfirmed write turned out to have landed, so its changed text was not sent. */
  | 'earlierArrived'
  | 'unauthorized'
  /** The token lacks a scope, as opposed to the user lacking a right. */
  | 'scope'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  /** The forge understood the call and declined it; `detail` says why. */
  | 'refused'
  | 'server'
  | 'tooLarge'
  | 'keyStore'
  | 'cancelled';

/** Every failure that leaves api/. It never holds the request, whose headers carry the token. */
export class ForgeError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status: number | null = null,
    /** The forge's own words, where it gave any. */
    readonly detail = '',
  ) {
    super(detail ? `${kind}: ${detail}` : kind);
    this.name = 'ForgeError';
  }
}

export const isFailure = (error: unknown, ...kinds: FailureKind[]): error is ForgeError =>
  error instanceof ForgeError && kinds.includes(error.kind);
