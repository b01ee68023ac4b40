/** Every wait of the transport, in milliseconds. */
export const timings = {
  /** An address that shows no sign of life for this long is taken for dead. */
  silence: 5000,
  /** A slow call to a living address ends here. */
  giveUp: 60_000,
  /** How long the primary has to itself before the fallback is tried too. */
  headStart: 400,
  /** An address that worked on this network gets longer, so one slow answer does not cause a switch. */
  recheckHeadStart: 1500,
  /** How long an address may have been quiet before it is probed again, by what is at stake. */
  quietBeforeRead: 60_000,
  quietBeforeRepeatableWrite: 10_000,
  quietBeforeWrite: 1000,
  /** How long a write whose reply was lost gets to arrive before the second look. */
  secondLook: 1000,
  /** The longest wait between two looks for a late copy of a write. */
  strayLook: 30_000,
  /** Lets the first screen have the network before the user's name is read again. */
  userCheck: 3000,
  offlineRetry: 3000,
  primaryRetry: 15_000,
};
