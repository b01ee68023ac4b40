import { resetPhone } from '../../fakes/phone';
import { RecordingGateway } from '../../fakes/recordingGateway';
import type { Forge } from '../../forge/forge';
import { createAccount, unique } from '../../forge/seed';
import { createWorld, launchApp } from '../connection/harness';

const pollModules = () => ({
  ...require('@/api/inbox'),
  ...require('@/poll/baseline'),
  ...require('@/poll/markUnread'),
  ...require('@/poll/poll'),
  ...require('@/stores/pollState'),
  ...require('@/stores/preferences'),
});

export const relaunch = () => ({ ...launchApp(), ...pollModules() });

export type PollWorld = Awaited<ReturnType<typeof createPollWorld>>;

/** Alice's repository, where Bob writes. Her own issue is #1, so his start at #2. */
export async function createPollWorld(forge: Forge) {
  const world = await createWorld(forge);
  const bob = await createAccount(forge, unique('bob'));
  await world.repo.addCollaborator(bob);
  await world.repo.commit({ 'README.md': 'Beans\n' });

  return {
    ...world,
    bob,
    asBob: world.repo.as(bob),
    gateway: new RecordingGateway(),
    release: (name: string, by = bob) =>
      by.post(`${world.repo.path}/releases`, { tag_name: unique('v'), name }),

    /** Signs in and takes the baseline, as the app does after setup. */
    async setUp(token = world.alice.token) {
      resetPhone();
      const app = relaunch();
      await app.signInWithBaseline(world.addresses, await app.checkToken(world.addresses, token));
      await app.takeBaseline();
      return app;
    },
  };
}
