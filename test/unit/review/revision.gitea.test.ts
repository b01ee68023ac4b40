import { eventually } from '../../forge/client';
import { startGitea } from '../../forge/gitea';
import { faults } from '../../relay/relay';
import { createWorld, type World } from '../connection/harness';

let forge;
let world: World;
const item = () => ({ repo: world.repo.fullName, number: 2 });

beforeAll(async () => {
  forge = await startGitea();
  world = await createWorld(forge);
  const { alice, repo } = world;
  await alice.post(`${repo.path}/contents/a.txt`, { content: '', new_branch: 'main' });
  const files = Object.fromEntries(['b', 'c', 'd'].map((name) => [`${name}.txt`, `${name}\n`.repeat(300)]));
  await eventually(async () => !(await alice.get(repo.path)).empty);
  await repo.createPull('Rain', files, { head: 'rain' });
  await world.signIn({ speedUp: 1 });
});
afterAll(() => Promise.all([world.stop(), forge.stop()]));

test('a download that breaks starts again on the other address, with no file twice', async () => {
  world.home.fail(faults.resetMidBody(), { path: '.diff' });
  const files = await require('@/api/diffs').downloadDiff(item(), () => {});
  expect(files.map(({ path, additions }) => `${path} ${additions}`)).toEqual([
    'b.txt 300',
    'c.txt 300',
    'd.txt 300',
  ]);
});

test("the revision is the diff's commit, also when the branch has gone on without it", async () => {
  const { alice, repo } = world;
  const closed = await alice.patch(`${repo.path}/pulls/2`, { state: 'closed' });
  const tip = await repo.commit({ 'later.txt': 'Later\n' }, { branch: 'rain' });

  expect((await alice.get(`${repo.path}/pulls/2`)).head.sha).toBe(tip);
  expect(await alice.get(`${repo.path}/pulls/2.diff`)).not.toContain('later.txt');
  expect(await require('@/api/pulls').fetchPull(item())).toMatchObject({
    tip,
    revision: { head: closed.head.sha },
  });
});
