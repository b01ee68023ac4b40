import type { ItemRef } from '@/domain/item';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';

const repeatable = { repeatable: true };

/** The forge does not tell a muted thread from one that the user never followed. */
export async function fetchIsMuted({ repo, number }: ItemRef, options?: CallOptions): Promise<boolean> {
  return !(await forge.issueCheckSubscription(...splitRepo(repo), number, options)).data.subscribed;
}

export async function setMuted({ repo, number }: ItemRef, login: string, muted: boolean): Promise<void> {
  const call = muted ? forge.issueDeleteSubscription : forge.issueAddSubscription;
  await call(...splitRepo(repo), number, login, repeatable);
}

export async function fetchIsWatching(repo: string, options?: CallOptions): Promise<boolean> {
  const reply = await forge.userCurrentCheckSubscription(...splitRepo(repo), { ...options, expect: [404] });
  return reply.status !== 404;
}

export async function setWatching(repo: string, watching: boolean): Promise<void> {
  const call = watching ? forge.userCurrentPutSubscription : forge.userCurrentDeleteSubscription;
  await call(...splitRepo(repo), repeatable);
}
