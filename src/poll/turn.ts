import pLimit from 'p-limit';

import { ForgeError } from '@/domain/failure';
import { pollStore, type PollState } from '@/stores/pollState';
import { currentServer, serverStore } from '@/stores/server';

/** Sole use of the poll state, for the account that was signed in when the turn was asked for. */
export interface Turn {
  /** Throws once that account has gone. */
  check(): void;
  save(change: (state: PollState) => Partial<PollState>): void;
}

const oneAtATime = pLimit(1);

export async function takeTurn<Result>(work: (turn: Turn) => Promise<Result>): Promise<Result> {
  const { id } = currentServer();
  function check(): void {
    if (serverStore.getState().server?.id !== id) throw new ForgeError('cancelled');
  }
  return oneAtATime(() => {
    check();
    return work({ check, save: (change) => (check(), pollStore.setState(change)) });
  });
}
