import type { Forge, ForgeOptions } from '../forge/forge';
import { startGitea } from '../forge/gitea';
import { findGitea } from '../forge/programs';
import { type Account, createAccount, type Repo, unique } from '../forge/seed';
import { startMemoryForge } from '../memory-forge/server';

/** Fresh for each test: alice's private repository "garden", where bob may write. */
export interface World {
  forge: Forge;
  alice: Account;
  bob: Account;
  repo: Repo;
}

// `npm test` says so when there is no Gitea, and fails under CI.
const forges = Object.entries({
  'in-memory forge': startMemoryForge,
  ...(findGitea() && { Gitea: startGitea }),
});

/** Runs the same tests against the in-memory forge and a real Gitea. */
export function onBothForges(define: (world: World) => void, options?: ForgeOptions) {
  describe.each(forges)('%s', (_name, start) => {
    const world = {} as World;
    beforeAll(async () => {
      world.forge = await start(options);
    });
    beforeEach(async () => {
      world.alice = await createAccount(world.forge, unique('alice'));
      world.bob = await createAccount(world.forge, unique('bob'));
      world.repo = await world.alice.createRepo('garden');
      await world.repo.addCollaborator(world.bob);
    });
    afterAll(() => world.forge?.stop());
    define(world);
  });
}

/** An error reply, for `toMatchObject`. */
export const refusal = (status: number, words: string) => ({
  status,
  body: { message: expect.stringContaining(words) },
});

export const pluck = (rows: Record<string, unknown>[], key: string) => rows.map((row) => row[key]);
