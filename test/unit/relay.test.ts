import { createServer } from 'node:http';
import { eventually } from '../forge/client';
import { close, listen } from '../forge/loopback';
import { faults, type Relay, startRelay } from '../relay/relay';

const body = 'x'.repeat(40_000);
let received: string[];
let relay: Relay;
let originUrl: string;
const origin = createServer((request, response) => {
  received.push(`${request.method} ${request.url}`);
  response.end(body);
});

const call = (init?: RequestInit) => fetch(`${relay.url}/api?page=1`, { redirect: 'manual', ...init });
const status = async (init?: RequestInit) => (await call(init)).status;

beforeAll(async () => {
  originUrl = `http://127.0.0.1:${await listen(origin)}`;
});
beforeEach(async () => {
  received = [];
  relay = await startRelay(originUrl, { subPath: '/git', link: { roundTripMs: 1, bitsPerSecond: 1e9 } });
});
afterEach(() => relay.stop());
afterAll(() => close(origin));

test('strips its sub-path and records the request', async () => {
  expect(await (await call({ method: 'POST', body: 'hello' })).text()).toBe(body);
  expect(received).toEqual(['POST /api?page=1']);
  expect(relay.requests).toMatchObject([
    { path: '/api?page=1', body: 'hello', bytes: 40_000, foreign: false },
  ]);
  expect((await fetch(new URL('/api', relay.url))).status).toBe(404);
});

test('faults only the next matching requests', async () => {
  relay.fail(faults.badGateway(), { method: 'POST', path: /^\/api/, times: 1 });
  expect([await status(), await status({ method: 'POST' }), await status({ method: 'POST' })]).toEqual([
    200, 502, 200,
  ]);
});

test('refuses, then reopens the same port', async () => {
  await relay.refuse();
  await expect(call()).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  await relay.heal();
  expect(await status()).toBe(200);
});

test('cuts a body short', async () => {
  relay.fail(faults.resetMidBody());
  await expect(call().then((response) => response.text())).rejects.toThrow('terminated');
});

test('trickles the whole body', async () => {
  relay.fail(faults.trickle(40));
  expect(await (await call()).text()).toBe(body);
});

test.each(['garble', 'close'] as const)('loses a reply by "%s" after the write has landed', async (how) => {
  relay.fail(faults.loseReply(how));
  await expect(call({ method: 'POST' })).rejects.toThrow('fetch failed');
  expect(received).toHaveLength(1);
});

test('delivers a request after its sender has left', async () => {
  relay.fail(faults.deliverLate());
  const sender = new AbortController();
  const sent = call({ method: 'POST', signal: sender.signal }).catch(() => {});
  await eventually(async () => relay.requests[0]);
  expect(received).toEqual([]);
  sender.abort();
  await sent;
  expect(await eventually(async () => received[0])).toBe('POST /api?page=1');
});

test('marks what a sign-in proxy turned away as foreign', async () => {
  relay.fail(faults.requireHeader('X-Gate', 'open'));
  expect([await status(), await status({ headers: { 'X-Gate': 'open' } })]).toEqual([401, 200]);
  expect(relay.requests.map((request) => request.foreign)).toEqual([true, false]);
});
