import { createAccount } from '../forge/seed';
import { faults, startRelay } from '../relay/relay';
import type { MemoryForgeOptions } from './records';
import { startMemoryForge } from './server';

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

const refusals = {
  401: 'invalid username, password or token',
  403: 'user should have a permission to write to a repo',
  409: 'sha does not match',
};

/**
 * The in-memory forge behind two addresses, with fixed records: alice/garden, where bob may write, has the
 * label "bug", and bob's issue #1 and pull request #2, both unread for alice.
 */
export async function startStandIn(options?: MemoryForgeOptions) {
  const forge = await startMemoryForge(options);
  const alice = await createAccount(forge, 'alice');
  const bob = await createAccount(forge, 'bob');
  const repo = await alice.createRepo('garden', { description: 'Waters the beds' });
  await repo.addCollaborator(bob);
  const bug = await repo.createLabel('bug', '#d73a4a');
  await repo
    .as(bob)
    .createIssue('The valve sticks open', { body: 'It stays **open** all night.', labels: [bug.id] });
  await repo.as(bob).createPull('Add a rain sensor', { 'rain.txt': 'threshold = 4\n' }, { head: 'rain' });

  const home = await startRelay(forge.url);
  const away = await startRelay(forge.url);
  const both = [home, away];
  return {
    forge,
    alice,
    bob,
    repo,
    home,
    away,
    timeOut: () => both.forEach((relay) => relay.fail(faults.hang())),
    /** Answers with an error on both addresses. The version call is spared: it tells a forge from a stranger. */
    answer(status: keyof typeof refusals, match: Parameters<typeof home.fail>[1] = {}) {
      const fault = faults.json(status, { message: refusals[status] });
      both.forEach((relay) => relay.fail(fault, { path: /^(?!\/api\/v1\/version)/, ...match }));
    },
    failPrimary: () => home.refuse(),
    heal: () => Promise.all(both.map((relay) => relay.heal())),
    stop: () => Promise.all([...both, forge].map((server) => server.stop())),
  };
}
