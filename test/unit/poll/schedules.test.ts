import fc from 'fast-check';
import { threadTitled } from '../../forge/inbox';
import { startMemoryForge } from '../../memory-forge/server';
import { faults } from '../../relay/relay';
import { createPollWorld, relaunch } from './harness';

const RUNS = Number(process.env.POLL_SCHEDULES ?? 25);

const failures = {
  serverError: () => faults.json(500, { message: '' }),
  gateway: faults.badGateway,
  lostReply: faults.loseReply,
  foreignPage: faults.foreignPage,
};

const step = fc.record({
  act: fc.constantFrom(
    ...[
      'issue',
      'issue',
      'burst',
      'reply',
      'reply',
      'replyAroundPoll',
      'ownReply',
      'release',
      'read',
      'read',
    ],
    ...['undo', 'undo', 'poll', 'poll', 'poll', 'twoPolls', 'cutPoll', 'fail', 'heal', 'restart', 'skew'],
  ),
  pick: fc.nat(1000),
  /** Mostly none, so that much happens within one of the forge's seconds. */
  wait: fc.constantFrom(0, 0, 0, 0, 1, 2, 900, 3 * 86_400),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

afterEach(() => jest.restoreAllMocks());

async function play(steps: Step[], firstSkew: number) {
  // Both clocks stand still unless a step moves them, so a schedule plays the same each time.
  let phoneNow = Math.floor(new Date().getTime() / 1000) * 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => phoneNow);
  const forge = await startMemoryForge({ pageCap: 4 });
  const world = await createPollWorld(forge);
  const { alice, asBob, gateway, home, away } = world;
  const skew = (seconds: number) => ((phoneNow += seconds * 1000), forge.advanceClock(-seconds));

  /** The bodies that a poll has yet to post. */
  const owed = new Set<string>();
  const issues: { number: number; title: string; body: string }[] = [];
  let serial = 0;
  async function openIssue() {
    const { number, title } = await asBob.createIssue(`Bed ${++serial}`);
    issues.push({ number, title, body: `Issue: ${title}` });
    owed.add(`Issue: ${title}`);
  }

  await openIssue();
  owed.clear();
  forge.advanceClock(firstSkew === 0 ? 0 : 1);
  skew(firstSkew);
  let app = await world.setUp();

  const realTimeout = setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(((run, ms, ...values) => {
    if (ms !== app.SECOND_OVER_MS) return realTimeout(run, ms, ...values);
    forge.advanceClock(1);
    return realTimeout(run, 0);
  }) as typeof setTimeout);

  async function poll(runs = 1) {
    await Promise.all(Array.from({ length: runs }, () => gateway.trigger()));
    for (const { body, key } of gateway.posted.splice(0)) {
      if (key !== 'summary') expect([body, owed.delete(body)]).toEqual([body, true]);
      else {
        // A source that failed in this run is not in the summary.
        const sources = ['', 'Issue', 'Release'].map((type) => [...owed].filter((it) => it.startsWith(type)));
        const covered = sources.find((bodies) => bodies.length === parseInt(body, 10));
        expect(covered).toBeDefined();
        covered!.forEach((it) => owed.delete(it));
      }
    }
  }

  const heal = () => Promise.all([home.heal(), away.heal()]);

  const acts: Record<string, (issue: (typeof issues)[number], pick: number) => unknown> = {
    issue: openIssue,
    async burst(_, pick) {
      for (let left = 3 + (pick % 9); left > 0; left--) await openIssue();
    },
    reply: ({ number, body }) => (owed.add(body), asBob.comment(number, 'Any news?')),
    async replyAroundPoll(issue, pick) {
      await acts.reply(issue, pick);
      await poll();
      await acts.reply(issue, pick);
    },
    ownReply: ({ number }) => world.repo.comment(number, 'Not yet'),
    release: () => (owed.add(`Release: Crop ${++serial}`), world.release(`Crop ${serial}`)),
    async read(issue) {
      await alice.patch(`/notifications/threads/${(await threadTitled(alice, issue.title)).id}`);
      owed.delete(issue.body);
    },
    undo: async (issue) => app.markUnreadQuietly([await threadTitled(alice, issue.title)]).catch(() => {}),
    poll: () => poll(),
    twoPolls: () => poll(2),
    async cutPoll(_, pick) {
      gateway.postsLeft = pick % 3;
      await poll();
      gateway.postsLeft = Infinity;
      app = relaunch();
    },
    fail(_, pick) {
      const fault = Object.values(failures)[pick % 4]();
      const path = ['', '/notifications', '/feeds', 'page=2', '/comments'][pick % 5];
      for (const relay of pick % 3 ? [home, away] : [home])
        relay.fail(fault, { path, times: 1 + (pick % 7) });
    },
    heal,
    restart: () => (app = relaunch()),
    skew: (_, pick) => skew((pick - 500) * 1000),
  };

  try {
    for (const { act, pick, wait } of steps) {
      forge.advanceClock(wait);
      // Most steps go to the first few threads, so that they meet.
      await acts[act](issues[pick % Math.min(issues.length, pick % 2 ? 2 : Infinity)], pick);
    }
    await heal();
    await poll();
    expect([...owed]).toEqual([]);
    expect(await gateway.trigger()).toEqual([]);
  } finally {
    jest.restoreAllMocks();
    await Promise.all([world.stop(), forge.stop()]);
  }
}

test(
  'random activity, failures and clock changes: nothing is missed and nothing is repeated',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 25, maxLength: 40 }),
        fc.constantFrom(0, -86_400, 86_400),
        play,
      ),
      { seed: 20_270_106, numRuns: RUNS, endOnFailure: true },
    ),
  RUNS * 10_000,
);
