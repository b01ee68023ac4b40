import { createHttp } from '@/api/http';
import { probeHeaders } from '@/api/probe';
import { timings } from '@/api/timings';

import { phone, setNetwork } from '../../fakes/phone';
import { eventually } from '../../forge/client';
import { faults } from '../../relay/relay';
import { createWorld, launchApp, startForge, withToken, type World } from './harness';

let forge, app, home, away, world: World;
const active = () => app.currentServer().activeEndpoint;
const read = () => app.fetchRepository(world.repo.fullName);

beforeAll(async () => (forge = await startForge()));
afterAll(() => forge.stop());
beforeEach(async () => {
  world = await createWorld(forge);
  ({ home, away } = world);
  app = await world.signIn({ speedUp: 4 });
});
afterEach(() => world.stop());

test('the transport is the fetch adapter, with redirects and cookies off and the specified waits', () => {
  expect(createHttp().defaults).toMatchObject({ adapter: 'fetch', maxRedirects: 0, withCredentials: false });
  expect(timings).toMatchObject({ silence: 5000, giveUp: 60_000 });
});

test('an address is probed without the token before it gets the token', async () => {
  await read();
  expect(home.requests.map(({ path, headers }) => [path, Boolean(headers.authorization)])).toEqual([
    ['/api/v1/version', false],
    [`/api/v1${world.repo.path}`, true],
  ]);
});

test('no request may be kept in a system HTTP cache', async () => {
  await read();
  expect(home.requests.map(({ headers }) => headers['cache-control'])).toEqual(['no-store', 'no-store']);
});

test('on Android a change of signal is no change of network, but a new IP address is', async () => {
  require('react-native').Platform.OS = 'android';
  const listener = jest.fn();
  require('@/device/lifecycle').onNetworkChange(listener);
  for (const ipAddress of ['192.0.2.7', '192.0.2.7', '192.0.2.7', '192.0.2.8']) {
    phone.ipAddress = ipAddress;
    setNetwork({});
    await new Promise(setImmediate);
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a probe carries extra headers over https only', () => {
  const headers = { 'X-Gate': 'secret' };
  expect(probeHeaders({ url: 'https://git.example', headers })).toEqual(headers);
  expect(probeHeaders({ url: 'http://git.example', headers })).toEqual({});
});

test.each([
  ['refuses', () => home.refuse()],
  ['hangs', () => home.fail(faults.hang())],
  ['breaks off mid-body', () => home.fail(faults.resetMidBody())],
  ['answers 502', () => home.fail(faults.badGateway())],
  ['serves a foreign page', () => home.fail(faults.foreignPage())],
  ["answers with a proxy's 401", () => home.fail(faults.proxySignIn())],
  ["answers with a proxy's 401 in JSON", () => home.fail(faults.json(401, { message: 'Unauthorized' }))],
  ['redirects elsewhere', () => home.fail(faults.redirect(forge.url))],
])('requests in flight move together when the primary %s', async (_, breakHome) => {
  await read();
  await breakHome();
  const switches = [];
  app.serverStore.subscribe(({ server }) => switches.push(server.activeEndpoint));

  const results = await Promise.all([read(), read(), read()]);

  expect(results.map(({ fullName }) => fullName)).toEqual(Array(3).fill(world.repo.fullName));
  expect(switches).toEqual(['fallback']);
  expect(app.linkStore.getState()).toEqual({ offline: false, tokenRejected: false });
  expect(withToken(away).map(({ headers }) => headers['x-gate'])).toEqual(Array(3).fill('away-secret'));
  expect(home.requests.filter(({ headers }) => headers['x-gate'])).toEqual([]);
  expect(app.activeUrl('/a')).toBe(`${away.url}/a`);
});

test.each([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [409, 'conflict'],
  [500, 'server'],
])("the forge's own %i never switches, and the error holds no token", async (status, kind) => {
  await read();
  home.fail(faults.json(status, { message: 'no' }), { path: '/repos/' });
  const error = await read().catch((reason) => reason);
  expect(error).toMatchObject({ kind, status });
  expect(require('node:util').inspect(error, { depth: 9, showHidden: true })).not.toContain(
    world.alice.token,
  );
  expect(active()).toBe('primary');
  expect(app.linkStore.getState().tokenRejected).toBe(status === 401);
});

test('a slow reply is awaited while the address answers probes, and given up in the end', async () => {
  await read();
  home.fail(faults.delay(2500), { path: '/repos/', times: 1 });
  await read();
  expect(withToken(away)).toEqual([]);

  app = launchApp(20);
  await read();
  home.fail(faults.hang(), { path: '/repos/' });
  away.fail(faults.hang(), { path: '/repos/' });
  await expect(read()).rejects.toMatchObject({ kind: 'offline' });
});

test('arriving bytes keep a download alive, and a size limit stops it', async () => {
  await read();
  home.fail(faults.hang(), { path: '/version' });
  home.fail(faults.trickle(2500), { path: '/repos/', times: 1 });
  const { data } = await app.request({ url: world.repo.path }, { as: 'text' });
  expect(JSON.parse(data).name).toBe('garden');
  await expect(app.request({ url: world.repo.path }, { as: 'bytes', maxBytes: 100 })).rejects.toMatchObject({
    kind: 'tooLarge',
  });
  expect(active()).toBe('primary');
});

test('on a new network a stranger at the home address gets no token, and home is found again', async () => {
  const stop = app.watchConnection();
  await read();
  home.requests.length = 0;
  home.fail(faults.foreignPage());
  setNetwork({ type: 'WIFI', isInternetReachable: false });
  await read();
  expect(active()).toBe('fallback');
  expect(withToken(home)).toEqual([]);

  await home.heal();
  await eventually(async () => active() === 'primary');
  stop();
});

test('offline begins when neither address answers, and ends by itself', async () => {
  const stop = app.watchConnection();
  await Promise.all([home.refuse(), away.refuse()]);
  await expect(read()).rejects.toMatchObject({ kind: 'offline' });
  await eventually(async () => app.linkStore.getState().offline);
  await away.heal();
  await eventually(async () => !app.linkStore.getState().offline);
  expect(active()).toBe('fallback');
  stop();
});

test.each([
  ['another account', faults.json(200, { id: 9999, login: 'mallory' })],
  ['a forge that rejects the token', faults.json(401, { message: 'invalid username, password or token' })],
])('an address that leads to %s on first contact is disabled', async (_, fault) => {
  app = await world.signIn({ speedUp: 4, reachable: world.addresses.slice(0, 1) });
  away.fail(fault, { path: /\/user$/ });
  await home.refuse();
  await expect(read()).rejects.toMatchObject({ kind: 'offline' });
  await expect(read()).rejects.toMatchObject({ kind: 'offline' });
  expect(withToken(away).map(({ path }) => path)).toEqual(['/api/v1/user']);
  expect(app.currentServer().trust.fallback).toBe('mismatch');
  expect(app.linkStore.getState().tokenRejected).toBe(false);

  await away.heal();
  await app.testAgain(() => {});
  expect(app.currentServer()).toMatchObject({ activeEndpoint: 'fallback', trust: { fallback: 'verified' } });
});

test('a renamed repository still reads and takes a comment', async () => {
  await world.alice.patch(world.repo.path, { name: 'orchard' });
  expect((await read()).fullName).toBe(`${world.alice.login}/orchard`);
  await app.postComment(world.item, 'Still here');
  const stored = await world.alice.get(`/repos/${world.alice.login}/orchard/issues/1/comments`);
  expect(stored.map(({ body }) => body)).toEqual(['Still here']);
});

test.each(['/repos/a/../../admin', '/repos/%2e%2E/x', '/repos\\x', '@stranger.example/x'])(
  'the path %s is never sent',
  async (url) => {
    await expect(app.request({ url }, { root: true })).rejects.toMatchObject({ kind: 'notFound' });
    expect(home.requests).toEqual([]);
  },
);

test('a locked key store fails the call, keeps the account, and is tried again', async () => {
  phone.keychainLocked = true;
  await expect(read()).rejects.toMatchObject({ kind: 'keyStore' });
  phone.keychainLocked = false;
  expect((await read()).fullName).toBe(world.repo.fullName);
});
