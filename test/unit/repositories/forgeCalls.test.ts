import { toBase64 } from '../../forge/seed';
import { faults } from '../../relay/relay';
import { onBothForges, pluck } from '../../contract/bothForges';
import { createWorld, type World } from '../connection/harness';

onBothForges(
  (shared) => {
    let world: World;
    let app;
    let repo: string;
    beforeEach(async () => {
      world = await createWorld(shared.forge);
      await world.signIn({ speedUp: 1 });
      repo = world.repo.fullName;
      app = {
        ...require('@/api/files'),
        ...require('@/api/commits'),
        ...require('@/api/wiki'),
        ...require('@/domain/paging'),
        ...require('@/connection/writes/saveFile'),
      };
    });
    afterEach(() => world.stop());

    const create = (path: string, text = 'x') =>
      app.saveFile('draft', { repo, path, text, branch: 'main', message: 'Update' });

    test('an empty repository has no commits or branches, and takes a first file', async () => {
      expect((await app.fetchCommits({ repo }, { page: 1, limit: 30 })).rows).toEqual([]);
      expect(await app.fetchBranches(repo)).toEqual([]);
      const { sha } = await create('a.txt', 'é');
      expect(Buffer.from(await app.fetchBlob(repo, sha)).toString()).toBe('é');
    });

    test('a folder is one request, even when its name is as long as a hash', async () => {
      const path = `docs/${'f'.repeat(40 - 'HEAD:docs/'.length)}`;
      await create(`${path}/a.txt`);
      expect(pluck(await app.fetchFolder({ repo, path }), 'name')).toEqual(['a.txt']);
      expect(world.home.seen({ path: '/git/trees/' })).toHaveLength(1);
    });

    test('a folder opens behind a proxy that refuses escaped slashes', async () => {
      await create('a/b/c.txt');
      world.home.fail(faults.json(404, { message: 'Not Found' }), { path: '%2F' });
      expect(pluck(await app.fetchFolder({ repo, path: 'a/b' }), 'name')).toEqual(['c.txt']);
      await expect(app.fetchFolder({ repo, path: 'a/none' })).rejects.toMatchObject({ kind: 'notFound' });
    });

    test('a bad path is not taken for a conflict', async () => {
      await create('a.txt');
      await expect(create('.git/x')).rejects.toMatchObject({ kind: 'refused' });
      await expect(create('a.txt', 'y')).rejects.toMatchObject({ kind: 'conflict' });
    });

    test("someone else's commit with the same message is not taken for a lost save", async () => {
      const { sha } = await create('a.txt');
      const save = {
        repo,
        path: 'a.txt',
        text: 'mine',
        branch: 'main',
        message: 'Update',
        sha,
        origin: { sha },
      };
      world.home.fail(faults.badGateway(), { method: 'PUT', times: 1 });
      await expect(app.saveFile('draft', save)).rejects.toMatchObject({ kind: 'unconfirmed' });
      await world.repo.commit({ 'a.txt': 'theirs' }, { message: 'Update' });
      await expect(app.saveFile('draft', save)).rejects.toMatchObject({ kind: 'conflict' });
    });

    test('every wiki page is listed and read, under a low page cap', async () => {
      const titles = ['a b', 'a-b', 'a-b c', 'd/e 50%'];
      for (const title of titles) {
        await world.alice.post(`${world.repo.path}/wiki/new`, { title, content_base64: toBase64(title) });
      }
      const entries = await app.readAllPages((page) => app.fetchWikiEntries(repo, page));
      const pages = await Promise.all(entries.map(({ id }) => app.fetchWikiPage(repo, id)));
      expect(pluck(pages, 'text').sort()).toEqual(titles);
    });
  },
  { pageCap: 3 },
);
