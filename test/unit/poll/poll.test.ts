import { phone } from '../../fakes/phone';
import { threadTitled } from '../../forge/inbox';
import { startMemoryForge } from '../../memory-forge/server';
import { faults } from '../../relay/relay';
import { createPollWorld, type PollWorld, relaunch } from './harness';

let forge: Awaited<ReturnType<typeof startMemoryForge>>;
let world: PollWorld;

beforeEach(async () => {
  forge = await startMemoryForge({ pageCap: 10 });
  world = await createPollWorld(forge);
});
afterEach(() => Promise.all([world.stop(), forge.stop()]));

async function openIssues(count: number) {
  for (let number = 1; number <= count; number++) {
    forge.advanceClock(1);
    await world.asBob.createIssue(`Bed ${number}`);
  }
}

test('what was there at setup stays quiet, and what follows in the same moment does not', async () => {
  await world.asBob.createIssue('Old');
  await world.release('Old harvest');
  await world.setUp();
  await world.asBob.createIssue('New');
  await world.release('New harvest');
  await world.release('My own', world.alice);

  expect(await world.gateway.trigger()).toEqual(['Release: New harvest', 'Issue: New']);
  expect(await world.gateway.trigger()).toEqual([]);
});

test('a baseline that failed at setup loses nothing when it is made up for', async () => {
  const app = await world.signIn({ speedUp: 1 });
  app.updateServer(() => ({ addedAt: new Date(Date.now() - 3_600_000).toISOString() }));
  await world.asBob.createIssue('Since setup');
  expect(await world.gateway.trigger()).toEqual(['Issue: Since setup']);
});

test('a baseline that is made up for keeps what happened in the second of setup', async () => {
  const app = await world.signIn({ speedUp: 1 });
  await world.asBob.createIssue('Same second');
  const { updated_at } = await threadTitled(world.alice, 'Same second');
  app.updateServer(() => ({ addedAt: updated_at }));
  expect(await world.gateway.trigger()).toEqual(['Issue: Same second']);
});

test('finds a release although the feed has grown by less than was added', async () => {
  await world.setUp();
  await world.release('Behind the count');
  forge.advanceClock(1);
  await world.repo.comment(1, 'Noted');
  const before = relaunch().pollStore.getState().feed.head.split('/')[1];
  world.home.fail(
    async ({ forward, send }) => {
      const reply = await forward();
      await send({ ...reply, headers: { ...reply.headers, 'x-total-count': String(Number(before) + 1) } });
    },
    { path: /feeds.*limit=1$/ },
  );
  expect(await world.gateway.trigger()).toEqual(['Release: Behind the count']);
});

test('reads every page after three days, and sums up what is past ten', async () => {
  await world.setUp();
  await world.release('Far down the feed');
  await openIssues(26);
  forge.advanceClock(3 * 86_400);

  const bodies = await world.gateway.trigger();
  expect(bodies).toHaveLength(11);
  expect(bodies).toContain('Release: Far down the feed');
  expect(world.gateway.posted.at(-1)).toMatchObject({ body: '17 more updates', deepLink: '/inbox' });
  expect(await world.gateway.trigger()).toEqual([]);
});

test('misses nothing when a thread is read elsewhere between two pages', async () => {
  await world.setUp();
  await openIssues(12);
  const { id } = await threadTitled(world.alice, 'Bed 12');
  world.home.fail(
    async ({ forward, send }) => {
      await world.alice.patch(`/notifications/threads/${id}`);
      await send(await forward());
    },
    { path: /notifications.*page=2/, times: 1 },
  );

  const bodies = await world.gateway.trigger();
  expect(bodies).toContain('Issue: Bed 2');
  expect(bodies.at(-1)).toBe('1 more update');
});

test('overlapping runs post once', async () => {
  await world.setUp();
  await openIssues(2);
  await Promise.all([world.gateway.trigger(), world.gateway.trigger(), world.gateway.trigger()]);
  expect(world.gateway.posted).toHaveLength(2);
});

test('a type that is off stays quiet, also once it is on again', async () => {
  const { preferencesStore } = await world.setUp();
  preferencesStore.setState({ notifyIssue: false, notifyRelease: false });
  await openIssues(1);
  await world.release('Quiet');
  await world.asBob.createPull('Add a sensor');
  expect(await world.gateway.trigger()).toEqual(['Pull request: Add a sensor']);

  preferencesStore.setState({ notifyIssue: true, notifyRelease: true });
  expect(await world.gateway.trigger()).toEqual([]);
});

test('a reply that arrives while a thread is being marked unread still notifies', async () => {
  const app = await world.setUp();
  await openIssues(1);
  await world.gateway.trigger();
  const [row] = await app.fetchWholeInbox({ statuses: ['unread'] });
  await app.markThread(row.id, 'read');
  world.home.fail(
    async ({ forward, send }) => {
      await world.asBob.comment(2, 'Meanwhile');
      await send(await forward());
    },
    { method: 'PATCH' },
  );

  await app.markUnreadQuietly([row]);
  expect(await world.gateway.trigger()).toEqual(['Issue: Bed 1']);
});

test('marking many unread stays quiet, even if the app never learns their new times', async () => {
  const app = await world.setUp();
  await openIssues(12);
  const rows = await app.fetchWholeInbox({ statuses: ['unread'] });
  await world.alice.put('/notifications');
  forge.advanceClock(5);
  world.home.fail(
    async ({ forward, send }) => {
      world.home.fail(faults.json(500, { message: '' }), { method: 'GET', path: '/notifications' });
      await send(await forward());
    },
    { method: 'PATCH' },
  );
  await app.markUnreadQuietly(rows);
  await world.home.heal();

  relaunch();
  expect(await world.gateway.trigger()).toEqual([]);
  await world.asBob.comment(2, 'Now for real');
  expect(await world.gateway.trigger()).toEqual(['Issue: Bed 1']);
});

test('releases still notify with a token that cannot read notifications', async () => {
  const app = await world.setUp(await world.alice.createToken(['read:user', 'read:repository']));
  await world.release('First harvest');
  expect(await world.gateway.trigger()).toEqual(['Release: First harvest']);
  expect(app.pollStore.getState().failure.kind).toBe('scope');
});

test('without permission it asks the forge nothing, and catches up once granted', async () => {
  await world.setUp();
  await openIssues(1);
  world.gateway.allowed = 'denied';
  world.home.requests.length = 0;
  expect(await world.gateway.trigger()).toEqual([]);
  expect(world.home.requests).toEqual([]);

  await world.gateway.requestPermission();
  expect(await world.gateway.trigger()).toEqual(['Issue: Bed 1']);
});

test('signing out during a run posts nothing and leaves no state', async () => {
  const app = await world.setUp();
  await openIssues(1);
  world.home.fail(
    async ({ forward, send }) => {
      await app.signOut();
      await send(await forward());
    },
    { path: '/notifications' },
  );
  expect(await world.gateway.trigger()).toEqual([]);
  expect(phone.storage.get('account')!.has('poll')).toBe(false);
});

test('opens the poll state as version 1 stored it', async () => {
  await world.setUp();
  const state = {
    inbox: { since: 1_800_000_000, seen: { 7: { updatedAt: 1_800_000_000, commentId: 12 } } },
    feed: { since: 1_800_000_000, lastId: 31, head: '31/9' },
    ownMarks: { 8: { commentId: 0, status: 'open', updatedAt: null } },
    lastCheckedAt: 1_800_000_005_000,
    failure: { at: 1_800_000_905_000, kind: 'offline', detail: '' },
    toldOfRejectedToken: false,
    permissionPrompt: 'answered',
  };
  phone.storage.get('account')!.set('poll', JSON.stringify({ state, version: 1 }));
  expect(relaunch().pollStore.getState()).toEqual(state);
});
