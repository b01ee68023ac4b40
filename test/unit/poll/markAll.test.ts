import { phone } from '../../fakes/phone';
import { threadTitled } from '../../forge/inbox';
import { startMemoryForge } from '../../memory-forge/server';
import { createPollWorld, type PollWorld } from './harness';

// The lists' hooks import it, and none of them runs here.
jest.mock('expo-router', () => ({}));

const BEDS = 120;

let forge: Awaited<ReturnType<typeof startMemoryForge>>;
let world: PollWorld;
let app;

const unreadTitles = async () =>
  (await app.fetchWholeInbox({ statuses: ['unread'] })).map(({ title }) => title).sort();
const threadPath = async (title) => `/notifications/threads/${(await threadTitled(world.alice, title)).id}`;

beforeEach(async () => {
  forge = await startMemoryForge();
  world = await createPollWorld(forge);
  for (let number = 1; number <= BEDS; number++) {
    forge.advanceClock(1);
    await world.asBob.createIssue(`Bed ${number}`);
  }
  forge.advanceClock(1);
  app = await world.setUp();
});
afterEach(() => Promise.all([world.stop(), forge.stop()]));

async function loadList() {
  const { queryClient } = require('@/queries/client');
  const { unreadList } = require('@/queries/inboxLists');
  queryClient.setQueryData(unreadList.queryKey, await require('@/domain/paging').readFirstPages(unreadList));
  await queryClient.fetchQuery(require('@/queries/counts').unreadCountQuery);
  return () => require('@/queries/inboxMarks').markAllRead(unreadList);
}

test.each([
  ['is unread', async () => {}],
  ['is pinned', async () => world.alice.patch(`${await threadPath('Bed 117')}?to-status=pinned`)],
])(
  'marks a long inbox whose first row %s without downloading it, and undoes just that',
  async (_, prepare) => {
    await prepare();
    const markAll = await loadList();
    forge.advanceClock(1);
    await world.alice.patch(await threadPath('Bed 118'));
    const before = await unreadTitles();
    await world.asBob.comment(3, 'Weeds');
    await world.asBob.createIssue('Late frost');
    const [marked, spared] = [2, 3].map((number) => `${world.repo.fullName}#${number}`);
    for (const identifier of [marked, spared, 'token']) phone.tray.set(identifier, { identifier });

    world.home.requests.length = 0;
    const { count, undo } = await markAll();
    const downloaded = world.home.seen({ method: 'GET' }).reduce((sum, { bytes }) => sum + bytes, 0);
    expect(downloaded).toBeLessThan(30_000);
    expect([count, await unreadTitles()]).toEqual([before.length - 1, ['Bed 2', 'Late frost']]);
    expect([...phone.tray.keys()]).toEqual([spared, 'token']);

    await undo();
    expect(await unreadTitles()).toEqual([...before, 'Late frost'].sort());
  },
);
