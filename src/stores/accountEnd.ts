type Cleanup = () => unknown;

const cleanups = new Set<Cleanup>();

/** Registers what to erase or stop when the user signs out or changes to another account. */
export function onAccountEnd(cleanup: Cleanup): void {
  cleanups.add(cleanup);
}

/** Runs every cleanup, even if one of them fails. */
export async function endAccount(): Promise<void> {
  await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup()));
}
