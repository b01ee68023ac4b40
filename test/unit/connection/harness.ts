import { resetPhone, restartApp } from '../../fakes/phone';
import type { Forge } from '../../forge/forge';
import { startGitea } from '../../forge/gitea';
import { findGitea } from '../../forge/programs';
import { createAccount, unique } from '../../forge/seed';
import { startMemoryForge } from '../../memory-forge/server';
import { startRelay } from '../../relay/relay';

// `npm test` says so when there is no Gitea, and fails under CI.
export const startForge = () => (findGitea() ? startGitea() : startMemoryForge());

/** Starts the app's headless layers as a new process would, with every wait `speedUp` times shorter. */
export function launchApp(speedUp = 1) {
  restartApp();
  const { timings } = require('@/api/timings');
  for (const name of Object.keys(timings)) timings[name] /= speedUp;
  return {
    ...require('@/api/account'),
    ...require('@/api/inbox'),
    ...require('@/api/repositories'),
    ...require('@/api/request'),
    ...require('@/api/wiki'),
    ...require('@/connection/addresses'),
    ...require('@/connection/editServer'),
    ...require('@/connection/session'),
    ...require('@/connection/signIn'),
    ...require('@/connection/strays'),
    ...require('@/connection/watchConnection'),
    ...require('@/connection/writes/mergePull'),
    ...require('@/connection/writes/openIssue'),
    ...require('@/connection/writes/postComment'),
    ...require('@/connection/writes/submitReview'),
    ...require('@/domain/comment'),
    ...require('@/stores/drafts'),
    ...require('@/stores/link'),
    ...require('@/stores/server'),
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A user with one issue, and two addresses in front of the forge. */
export async function createWorld(forge: Forge) {
  const alice = await createAccount(forge, unique('alice'));
  const repo = await alice.createRepo('garden', { auto_init: false });
  const issue = await repo.createIssue('Water the beans');
  const home = await startRelay(forge.url);
  const away = await startRelay(forge.url, { subPath: '/git' });
  const addresses = [
    { endpoint: 'primary', url: home.url, headers: {} },
    { endpoint: 'fallback', url: away.url, headers: { 'X-Gate': 'away-secret' } },
  ];

  return {
    alice,
    repo,
    home,
    away,
    addresses,
    item: { id: issue.id, repo: repo.fullName, number: issue.number },
    comments: async (number = issue.number) =>
      (await alice.get(`${repo.path}/issues/${number}/comments`)).map(({ body }) => body),

    /** A fresh install, signed in. `reachable` are the addresses that answered during setup. */
    async signIn({ speedUp = 10, token = alice.token, reachable = addresses } = {}) {
      resetPhone();
      const setup = launchApp();
      await setup.signIn(addresses, await setup.checkToken(reachable, token));
      home.requests.length = away.requests.length = 0;
      return launchApp(speedUp);
    },

    stop: () => Promise.all([home.stop(), away.stop()]),
  };
}

export const withToken = (relay) => relay.requests.filter(({ headers }) => headers.authorization);
