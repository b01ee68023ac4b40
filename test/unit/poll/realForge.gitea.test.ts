import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_OVER_MS } from '@/poll/poll';

import { eventually } from '../../forge/client';
import type { Forge } from '../../forge/forge';
import { startGitea } from '../../forge/gitea';
import { bumpThread, untilUnread } from '../../forge/inbox';
import { createPollWorld, type PollWorld } from './harness';

let forge: Forge;
let world: PollWorld;

beforeAll(async () => void (forge = await startGitea()));
afterAll(() => forge.stop());
beforeEach(async () => void (world = await createPollWorld(forge)));
afterEach(() => world.stop());

async function openIssues(count: number) {
  await Promise.all(Array.from({ length: count }, (_, index) => world.asBob.createIssue(`Bed ${index}`)));
  await untilUnread(world.alice, count);
}

async function expectCheapPoll(mostRequests = 3) {
  world.home.requests.length = world.away.requests.length = 0;
  expect(await world.gateway.trigger()).toEqual([]);
  const { requests } = world.home;
  expect(requests.length).toBeLessThanOrEqual(mostRequests);
  expect(requests.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(10_000);
  expect(world.away.requests).toEqual([]);
}

test.each([0, 1, 2, 25])(
  'after %i new threads, a poll that finds nothing stays in its budget',
  async (count) => {
    await world.setUp();
    await openIssues(count);
    expect(await world.gateway.trigger()).toHaveLength(Math.min(count, 11));
    await expectCheapPoll();
  },
);

test('the first poll after setup stays in its budget, however much was unread', async () => {
  await openIssues(25);
  await world.setUp();
  await expectCheapPoll();
});

test('a row of other activity costs the next poll one more request, within the same bytes', async () => {
  const feed = () => world.alice.get(`/users/${world.alice.login}/activities/feeds`);
  // A push reaches the feed in the background, and rows of one second are in no order.
  await eventually(async () => (await feed()).some(({ content }) => content.includes('Commits')));
  await sleep(SECOND_OVER_MS);
  await world.setUp();
  await world.repo.comment(1, 'Watered');
  await expectCheapPoll(4);
  await expectCheapPoll();
});

test('a release notifies once, although its tag shares its second', async () => {
  await world.setUp();
  await world.release('First harvest');
  expect([...(await world.gateway.trigger()), ...(await world.gateway.trigger())]).toEqual([
    'Release: First harvest',
  ]);
});

test('my own reply and my own marks stay quiet, and a review does not', async () => {
  const app = await world.setUp();
  await world.asBob.createPull('Add a sensor');
  await untilUnread(world.alice, 1);
  expect(await world.gateway.trigger()).toHaveLength(1);

  await world.repo.comment(2, 'Looking');
  expect(await world.gateway.trigger()).toEqual([]);

  const rows = await app.fetchWholeInbox({ statuses: ['unread'] });
  await bumpThread(world.alice, 'Add a sensor', () => app.markThread(rows[0].id, 'read'));
  await app.markUnreadQuietly(rows);
  expect(await world.gateway.trigger()).toEqual([]);

  await bumpThread(world.alice, 'Add a sensor', () =>
    world.bob.post(`${world.repo.path}/pulls/2/reviews`, { event: 'COMMENT', body: 'One more thing' }),
  );
  expect(await world.gateway.trigger()).toEqual(['Pull request: Add a sensor']);
});
