import { fetch } from 'expo/fetch';
import { type StandIn, startStandIn } from '../memory-forge/standIn';
import type { Relay } from '../relay/relay';

let standIn: StandIn;

const get = (address: Relay, path: string, signal?: AbortSignal) =>
  fetch(`${address.url}/api/v1${path}`, {
    headers: { authorization: `token ${standIn.alice.token}` },
    signal,
  });

beforeEach(async () => {
  standIn = await startStandIn({ projects: true });
});
afterEach(() => standIn.stop());

test('starts with its fixed records', async () => {
  expect(await (await get(standIn.home, '/notifications')).json()).toMatchObject([
    { subject: { type: 'Pull', title: 'Add a rain sensor' } },
    { subject: { type: 'Issue', title: 'The valve sticks open' } },
  ]);
});

test.each([401, 403, 409] as const)('answers %i when told to', async (status) => {
  standIn.answer(status);
  expect((await get(standIn.away, '/user')).status).toBe(status);
  await standIn.heal();
  expect((await get(standIn.away, '/user')).status).toBe(200);
});

test('times out when told to', async () => {
  standIn.timeOut();
  await expect(get(standIn.home, '/user', AbortSignal.timeout(100))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('fails on the primary address only when told to', async () => {
  await standIn.failPrimary();
  await expect(get(standIn.home, '/user')).rejects.toThrow('fetch failed');
  expect((await get(standIn.away, '/user')).status).toBe(200);
});

test('serves projects when they are switched on', async () => {
  const path = `${standIn.repo.path}/projects`;
  await standIn.alice.post(path, { title: 'Spring' });
  expect(await standIn.alice.get(path)).toMatchObject([{ title: 'Spring', state: 'open' }]);
});
