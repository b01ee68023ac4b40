import { eventually } from '../../forge/client';
import { createAccount, unique } from '../../forge/seed';
import { faults } from '../../relay/relay';
import { createWorld, launchApp, startForge, type World } from './harness';

let forge, app, world: World;
let news: string[];
const key = () => app.commentDraftKey(world.item);
const comment = (text) => (app.saveDraft(key(), text), app.postComment(world.item, text));
const told = (...wanted) => eventually(async () => news.join() === wanted.join());

function launch() {
  app?.stopWatchingStrays();
  app = launchApp();
  Object.assign(require('@/api/timings').timings, { secondLook: 20, strayLook: 100 });
  app.onStray((heard) => news.push(heard));
}

/** Applies a fault to the next write, on whichever address it takes. */
function onNextWrite(fault) {
  let isUsed = false;
  for (const relay of [world.home, world.away]) {
    relay.fail(
      async (exchange) =>
        isUsed ? exchange.send(await exchange.forward()) : ((isUsed = true), fault(exchange)),
      { method: 'POST' },
    );
  }
}

/** Leaves a send unconfirmed, and resolves to the function that lets it reach the forge after all. */
async function hold(send: () => Promise<unknown>) {
  let deliver;
  onNextWrite((exchange) => ((deliver = exchange.forward), faults.badGateway()(exchange)));
  await expect(send()).rejects.toMatchObject({ kind: 'unconfirmed' });
  return deliver;
}

/** Waits until the app has dealt with a look that began after now. */
async function afterALook() {
  const looks = () =>
    [world.home, world.away].flatMap((relay) => relay.seen({ method: 'GET', path: '/comments' }));
  const before = looks().length;
  await eventually(async () => looks().length >= before + 2);
}

beforeAll(async () => (forge = await startForge()));
afterAll(() => forge.stop());
beforeEach(async () => {
  world = await createWorld(forge);
  await world.signIn();
  news = [];
  launch();
});
afterEach(() => (app.stopWatchingStrays(), jest.restoreAllMocks(), world.stop()));

describe('a send that arrives after "Send again"', () => {
  const ids = async () => (await world.alice.get(`${world.repo.path}/issues/1/comments`)).map(({ id }) => id);

  test('is withdrawn, also if the app restarted in between', async () => {
    const deliver = await hold(() => comment('Done'));
    launch();
    const { id } = await comment('Done');
    await deliver();
    await told('withdrawn');
    expect(await ids()).toEqual([id]);
  });

  test('is withdrawn once for each lost send, and the same words on purpose stay', async () => {
    const held = [await hold(() => comment('Done')), await hold(() => comment('Done'))];
    const meant = [(await comment('Done')).id, (await comment('Done')).id];
    for (const deliver of held) await deliver();
    await told('withdrawn', 'withdrawn');
    meant.push((await world.repo.comment(1, 'Done')).id, (await comment('Done')).id);
    expect(await ids()).toEqual(meant);
  });

  test('is not mistaken for a later send of the same words that is itself unconfirmed', async () => {
    await hold(() => comment('Done'));
    await comment('Done');
    const deliver = await hold(() => comment('Done'));
    await deliver();
    await afterALook();
    await comment('Done');
    expect([await world.comments(), news]).toEqual([['Done', 'Done'], []]);
  });

  test('is not mistaken for the same words from another device, in answer to something else', async () => {
    await hold(() => comment('Yes'));
    await comment('Yes');
    await world.repo.comment(1, 'And the peas?');
    await world.repo.comment(1, 'Yes');
    await told('stays');
    expect(await world.comments()).toEqual(['Yes', 'And the peas?', 'Yes']);
  });

  test('is no longer expected after five minutes', async () => {
    await hold(() => comment('Done'));
    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 301_000);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    onNextWrite(async ({ forward, send }) => {
      const reply = await forward();
      await world.repo.comment(1, 'Done');
      for (const relay of [world.home, world.away])
        relay.fail(async (look) => look.send(await look.forward()).then(release), { path: '/comments' });
      await send(reply);
    });
    await comment('Done');
    await released;
    await comment('And the peas');
    expect([await world.comments(), news]).toEqual([['Done', 'Done', 'And the peas'], []]);
  });

  const openIssue = () =>
    app.openIssue({ repo: world.repo.fullName, title: 'Slugs', body: '', assignees: [], labels: [] });
  const issueNumbers = async () =>
    (await world.alice.get(`${world.repo.path}/issues?state=open`)).map(({ number }) => number).sort();

  test('is withdrawn if it is an issue', async () => {
    const deliver = await hold(openIssue);
    await openIssue();
    await deliver();
    await told('withdrawn');
    expect(await issueNumbers()).toEqual([1, 2]);
  });

  test('stays, and is reported, if it is an issue that has been answered', async () => {
    const deliver = await hold(openIssue);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    onNextWrite(async ({ forward, send }) => {
      for (const relay of [world.home, world.away])
        relay.fail((look) => released.then(look.forward).then(look.send), { path: 'created_by' });
      await send(await forward());
    });
    await openIssue();
    await deliver();
    await world.repo.comment(3, 'Try copper tape').then(release);
    await told('stays');
    expect(await issueNumbers()).toEqual([1, 2, 3]);
  });
});

describe('text that is changed after an unconfirmed send', () => {
  test.each([
    ['edited', 'Done today', () => {}],
    ['erased and written anew', 'Finished', () => app.clearDraft(key())],
    ['erased and typed again', 'Done', () => app.clearDraft(key())],
  ])('%s: it waits for a second tap if the first arrived', async (_, text, change) => {
    const deliver = await hold(() => comment('Done'));
    await deliver();
    change();
    launch();
    await expect(comment(text)).rejects.toMatchObject({ kind: 'earlierArrived' });
    expect([await world.comments(), app.readDraft(key())]).toEqual([['Done'], text]);
    await comment(text);
    expect(await world.comments()).toEqual(['Done', text]);
  });

  test('is sent if the first did not arrive, which is reported and kept if it comes late', async () => {
    const deliver = await hold(() => comment('Done'));
    await comment('Done today');
    await deliver();
    await told('stays');
    expect(await world.comments()).toEqual(['Done today', 'Done']);
  });

  test('and changed back is still the first send', async () => {
    const deliver = await hold(() => comment('Done'));
    await hold(() => comment('Done today'));
    await deliver();
    await comment('Done');
    expect(await world.comments()).toEqual(['Done']);
  });
});

describe('a review', () => {
  let path, commit, pull;
  const line = (body) => ({ path: 'shelf.txt', side: 'new', line: 1, code: ['+oak'], commit, body });
  const submit = (verdict, ...lines) =>
    app.submitReview(pull, { verdict, body: 'Sturdy', commit, comments: lines.map(line) });
  const reviews = async () =>
    (await world.alice.get(path)).map(({ state, dismissed, comments_count }) => [
      state,
      dismissed,
      comments_count,
    ]);
  const sendTwice = () => onNextWrite(async ({ forward, send }) => send(await forward().then(forward)));

  beforeEach(async () => {
    const bob = await createAccount(forge, unique('bob'));
    const repo = await world.alice.createRepo('shed');
    await repo.addCollaborator(bob);
    commit = (await repo.as(bob).createPull('Add a shelf', { 'shelf.txt': 'oak\n' })).head.sha;
    pull = { repo: repo.fullName, number: 1 };
    path = `${repo.path}/pulls/1/reviews`;
  });

  test('that the HTTP stack sent twice counts once', async () => {
    sendTwice();
    await submit('approve', 'Nice wood');
    await told('quiet');
    expect(await reviews()).toEqual([['APPROVED', false, 1]]);
  });

  test('whose late copy dismissed it still counts', async () => {
    const deliver = await hold(() => submit('approve'));
    await submit('approve');
    await deliver();
    await told('withdrawn');
    expect(await reviews()).toEqual([['APPROVED', false, 0]]);
  });

  test('that alone holds the comments begun elsewhere is never deleted', async () => {
    const comments = [{ path: 'shelf.txt', new_position: 1, body: 'From my desk' }];
    await world.alice.post(path, { event: 'PENDING', body: 'Draft', comments });
    sendTwice();
    await submit('approve');
    await told('stays');
    expect((await reviews()).map(([, , count]) => count)).toEqual([1, 0]);
  });

  test('with a line comment added since is not taken for the one that arrived', async () => {
    const deliver = await hold(() => submit('comment', 'Nice wood'));
    await hold(() => submit('comment', 'Nice wood', 'Oil it'));
    await deliver();
    await expect(submit('comment', 'Nice wood', 'Oil it')).rejects.toMatchObject({ kind: 'earlierArrived' });
  });
});
