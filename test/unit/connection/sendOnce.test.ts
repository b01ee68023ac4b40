import { eventually } from '../../forge/client';
import { faults } from '../../relay/relay';
import { createWorld, launchApp, startForge, type World } from './harness';

let forge, app, world: World;
const posts = { method: 'POST', times: 1 };
const draft = () => app.readDraft(app.commentDraftKey(world.item));
const type = (text) => app.saveDraft(app.commentDraftKey(world.item), text);
const send = () => app.postComment(world.item, draft());

beforeAll(async () => (forge = await startForge()));
afterAll(() => forge.stop());
beforeEach(async () => {
  world = await createWorld(forge);
  app = await world.signIn({ speedUp: 4 });
  type('Done');
});
afterEach(() => world.stop());

test('many taps send once, and the same words can be sent again on purpose', async () => {
  await Promise.all([send(), send(), send()]);
  expect([await world.comments(), draft()]).toEqual([['Done'], undefined]);
  type('Done');
  await send();
  expect(await world.comments()).toEqual(['Done', 'Done']);
});

test.each(['garble', 'close'] as const)('a write whose reply is lost (%s) is a success', async (how) => {
  world.home.fail(faults.loseReply(how), posts);
  expect(await send()).toMatchObject({ body: 'Done' });
  expect([await world.comments(), draft()]).toEqual([['Done'], undefined]);
});

test('a write that never left moves to the other address by itself', async () => {
  await app.reconnect();
  await world.home.refuse();
  await send();
  expect(await world.comments()).toEqual(['Done']);
});

test.each([
  ['a gateway error', faults.badGateway()],
  ['a foreign page', faults.foreignPage()],
  ['foreign JSON', faults.json(200, { status: 'ok' })],
  ['a redirect', faults.redirect('http://127.0.0.1:9', 302)],
])('%s is no success, even with the same words already in the thread', async (_, fault) => {
  await world.repo.comment(1, 'Done');
  world.home.fail(fault, posts);
  await expect(send()).rejects.toMatchObject({ kind: 'unconfirmed' });
  expect([await world.comments(), draft()]).toEqual([['Done'], 'Done']);
  await send();
  expect([await world.comments(), draft()]).toEqual([['Done', 'Done'], undefined]);
});

test('sending again looks first, also after a restart', async () => {
  let deliver;
  const released = new Promise((resolve) => (deliver = resolve));
  world.home.fail((exchange) => {
    world.home.fail(faults.hang());
    return faults.deliverLate(released)(exchange);
  }, posts);
  await expect(send()).rejects.toMatchObject({ kind: 'unconfirmed' });
  deliver();
  await eventually(async () => (await world.comments()).length === 1);

  app = launchApp(4);
  await send();
  expect([await world.comments(), draft()]).toEqual([['Done'], undefined]);
});

test('a copy that the HTTP stack made by itself is withdrawn', async () => {
  world.home.fail(async ({ forward, send: reply }) => reply(await forward().then(forward)), posts);
  const { id } = await send();
  await eventually(async () => (await world.comments()).length === 1);
  expect(await world.alice.get(`${world.repo.path}/issues/1/comments`)).toMatchObject([{ id }]);
});

test('the draft survives a revoked token, and words typed while sending', async () => {
  const sending = send();
  type('Done. And the peas.');
  await sending;
  await world.alice.revokeToken(world.alice.token);
  await expect(send()).rejects.toMatchObject({ kind: 'unauthorized' });
  app = launchApp();
  expect(draft()).toBe('Done. And the peas.');
});

test('a write that outlives its account neither holds up nor touches the next one', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  world.home.fail((exchange) => released.then(() => faults.badGateway()(exchange)), posts);
  const first = send().catch((error) => error.kind);
  await eventually(async () => world.home.seen({ method: 'POST' }).length === 1);
  await app.signOut();
  await app.signIn(world.addresses, await app.checkToken(world.addresses, world.alice.token));

  expect(await app.postComment(world.item, 'Done')).toMatchObject({ body: 'Done' });
  release();
  expect(await first).toBe('cancelled');
});
