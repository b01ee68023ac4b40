import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { setNetwork } from '../../fakes/phone';
import { eventually } from '../../forge/client';
import { faults } from '../../relay/relay';
import { createWorld, launchApp, startForge, withToken, type World } from './harness';

const numRuns = Number(process.env.SCHEDULES ?? 20);
const seed = Number(process.env.SEED ?? 1);
const SPEED_UP = 50;

const side = fc.constantFrom('home', 'away');
const fault = fc.constantFrom(
  'hang',
  'resetMidBody',
  'delay',
  'deliverLate',
  'garble',
  'close',
  'badGateway',
);
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('fault'),
      side,
      fault,
      on: fc.constantFrom('all', 'writes', 'fromNextWrite'),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      do: fc.constant('comment'),
      words: fc.constantFrom('Yes', 'No'),
      taps: fc.integer({ min: 1, max: 3 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ do: fc.constantFrom('refuse', 'heal', 'meetStranger'), side }) },
  { weight: 2, arbitrary: fc.record({ do: fc.constantFrom('read', 'changeNetwork', 'restart') }) },
);

let forge, world: World;
beforeAll(async () => (world = await createWorld((forge = await startForge()))));
afterAll(() => world.stop().then(forge.stop));

async function play(steps, survivor: 'home' | 'away') {
  const { home, away } = world;
  await Promise.all([home.heal(), away.heal()]);
  const { id, number } = await world.repo.createIssue('Schedule');
  const item = { id, number, repo: world.repo.fullName };
  let app = await world.signIn({ speedUp: SPEED_UP });
  let stopWatching = app.watchConnection();
  const key = app.commentDraftKey(item);
  const meant = [];

  // What is still on its way arrives before the user's next move: no client can see a write that has not.
  const travelling = [];
  const tracked = (made) => (exchange) => {
    const run = Promise.resolve(made(exchange));
    if (exchange.request.method === 'POST') travelling.push(run.catch(() => {}));
    return run;
  };
  const faultNamed = (name) =>
    tracked(
      {
        delay: faults.delay(150),
        deliverLate: faults.deliverLate(60),
        garble: faults.loseReply('garble'),
        close: faults.loseReply('close'),
      }[name] ?? faults[name](),
    );

  async function send(taps = 1) {
    const words = app.readDraft(key);
    const tries = await Promise.allSettled(Array.from({ length: taps }, () => app.postComment(item, words)));
    await Promise.all(travelling);
    await sleep(20);
    expect(app.readDraft(key)).toBe(tries[0].status === 'fulfilled' ? undefined : words);
  }

  try {
    for (const move of steps) {
      const relay = world[move.side];
      if (move.do === 'fault') {
        const made = faultNamed(move.fault);
        const thenSilence = (exchange) => (relay.fail(faults.hang()), made(exchange));
        if (move.on === 'all') relay.fail(made);
        else relay.fail(move.on === 'writes' ? made : thenSilence, { method: 'POST', times: 1 });
      } else if (move.do === 'comment') {
        if (app.readDraft(key) === undefined) app.saveDraft(key, meant[meant.push(move.words) - 1]);
        await send(move.taps);
      } else if (move.do === 'meetStranger') {
        // Leaving a network ends its connections.
        await relay.refuse();
        setNetwork({ isConnected: false });
        await sleep(20);
        await relay.heal();
        relay.fail(faults.foreignPage());
        setNetwork({ isConnected: true });
      } else if (move.do === 'restart') {
        stopWatching();
        app.closeSession();
        app = launchApp(SPEED_UP);
        stopWatching = app.watchConnection();
      } else if (move.do === 'read') {
        const outcome = await app.fetchRepository(item.repo).then(
          ({ fullName }) => fullName,
          ({ kind }) => kind,
        );
        expect([item.repo, 'offline']).toContain(outcome);
      } else if (move.do === 'changeNetwork') setNetwork({});
      else await relay[move.do]();
    }

    await world[survivor].heal();
    await world[survivor === 'home' ? 'away' : 'home'].refuse();
    await eventually(() => app.fetchRepository(item.repo).catch(() => null));
    expect(app.currentServer().activeEndpoint).toBe(survivor === 'home' ? 'primary' : 'fallback');
    expect(app.linkStore.getState().tokenRejected).toBe(false);
    await eventually(async () => app.readDraft(key) === undefined || (await send()));

    expect(await world.comments(item.number)).toEqual(meant);
    expect([...withToken(home), ...withToken(away)].filter(({ foreign }) => foreign)).toEqual([]);
  } finally {
    stopWatching();
    app.closeSession();
  }
}

test(
  'under random faults no write is doubled, no text lost, no token shown to a stranger, and an address is found',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), side, play), {
      numRuns,
      seed,
      endOnFailure: true,
    }),
  numRuns * 10_000,
);
