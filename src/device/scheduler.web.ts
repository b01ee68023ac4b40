import type { scheduler as phoneScheduler } from './scheduler';

/** A closed page cannot be woken, so a browser has only the poll that runs while the app is open. */
export const scheduler: typeof phoneScheduler = { define: () => {}, schedule: async () => {} };
