import { test as base, expect, type Page } from '@playwright/test';
import { type Account, createAccount, type Repo, unique } from '../../forge/seed';
import { type Relay, startRelay } from '../../relay/relay';
import { connect } from './connect';

interface Fixtures {
  /** The run's forge, with no relay in front. */
  forge: { url: string };
  /** A fresh user, the one that signs in. Logins have a random ending: use `alice.login`. */
  alice: Account;
  /** A fresh user who may write to `repo`. */
  bob: Account;
  /** Alice's private repository "garden", with a README. */
  repo: Repo;
  /** The primary address. */
  home: Relay;
  /** The fallback address. */
  away: Relay;
  /** Connects as Alice through both addresses, then loads `route` if given. Seed first. */
  signIn: (route?: string) => Promise<Page>;
  /** Uncaught errors of the page. Any left at the end fail the test. */
  pageErrors: Error[];
}

async function provideRelay({ forge }: Pick<Fixtures, 'forge'>, provide: (relay: Relay) => Promise<void>) {
  const relay = await startRelay(forge.url);
  await provide(relay);
  await relay.stop();
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.TEST_APP_URL,
  forge: { url: process.env.TEST_FORGE_URL! },
  alice: async ({ forge }, provide) => provide(await createAccount(forge, unique('alice'))),
  bob: async ({ forge }, provide) => provide(await createAccount(forge, unique('bob'))),
  repo: async ({ alice, bob }, provide) => {
    const repo = await alice.createRepo('garden');
    await repo.addCollaborator(bob);
    await provide(repo);
  },
  home: provideRelay,
  away: provideRelay,
  signIn: ({ page, alice, home, away }, provide) =>
    provide(async (route) => {
      await connect(page, { address: home.url, fallback: away.url, token: alice.token });
      if (route) await page.goto(route);
      return page;
    }),
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (error) => errors.push(error.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
