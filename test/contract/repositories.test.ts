import { toBase64 } from '../forge/seed';
import { onBothForges, pluck, refusal } from './bothForges';

onBothForges((world) => {
  test('creates, finds, stars and edits repositories', async () => {
    const { alice, bob, repo } = world;
    const names = async (query: string) => pluck((await bob.get(`/repos/search?${query}`)).data, 'name');
    const create = (name: string) => alice.request('POST', '/user/repos', { name });
    expect([(await create('GARDEN')).status, (await create('a.git')).status]).toEqual([409, 422]);

    await bob.createRepo('notes', { description: 'Shopping', auto_init: false });
    expect(await names(`uid=${bob.id}`)).toEqual(['garden', 'notes']);
    expect(await names(`uid=${bob.id}&exclusive=true`)).toEqual(['notes']);
    expect(await names(`uid=${bob.id}&q=shop&includeDesc=true`)).toEqual(['notes']);

    const star = `/user/starred/${repo.fullName}`;
    expect((await bob.request('GET', star)).status).toBe(404);
    await bob.put(star);
    expect(await names(`starredBy=${bob.id}`)).toEqual(['garden']);

    const edited = await alice.patch(repo.path, { description: 'Beds', default_branch: 'unknown' });
    expect(edited).toMatchObject({
      description: 'Beds',
      default_branch: 'main',
      stars_count: 1,
      private: true,
    });
    expect((await bob.request('PATCH', repo.path, {})).status).toBe(403);
  });

  test('answers oddly for an empty repository', async () => {
    const { alice } = world;
    const { path } = await alice.createRepo('bare', { auto_init: false });
    expect(await alice.get(path)).toMatchObject({ empty: true });
    expect(await alice.request('GET', `${path}/commits`)).toMatchObject(refusal(409, 'empty'));
    expect((await alice.request('GET', `${path}/contents`)).status).toBe(404);
    expect(await alice.get(`${path}/branches`)).toBeNull();
  });

  test('reads and writes files, and refuses a stale save', async () => {
    const { alice, repo } = world;
    const path = `${repo.path}/contents/docs/${encodeURIComponent('a #1.md')}`;
    const { content: file } = await alice.post(path, { content: toBase64('one\n'), message: 'Add it' });
    expect(file).toMatchObject({
      path: 'docs/a #1.md',
      size: 4,
      sha: '5626abf0f72e58d7a153368ba57db4c673c0e171',
    });
    expect(await alice.request('POST', path, { content: '' })).toMatchObject(refusal(422, 'already exists'));

    const save = { content: toBase64('two\n'), sha: file.sha, message: 'Edit it' };
    const { commit } = await alice.put(path, save);
    expect(await alice.request('PUT', path, save)).toMatchObject(refusal(422, 'sha does not match'));
    expect(await alice.get(path)).toMatchObject({ type: 'file', content: save.content });

    const root = await alice.get(`${repo.path}/contents`);
    expect(root).toMatchObject([
      { name: 'README.md', content: null },
      { name: 'docs', type: 'dir' },
    ]);
    expect((await alice.get(`${repo.path}/git/trees/${root[1].sha}`)).tree).toMatchObject([
      { path: 'a #1.md', type: 'blob' },
    ]);
    expect(await alice.get(`${repo.path}/media/README.md?ref=main`)).toBe('# garden\n\n');

    const commits = await alice.get(`${repo.path}/commits`);
    expect(commits.map((row) => row.commit.message)).toEqual(['Edit it\n', 'Add it\n', 'Initial commit\n']);
    expect((await alice.get(`${repo.path}/git/commits/${commit.sha}`)).files).toEqual([
      { filename: 'docs/a #1.md', status: 'modified' },
    ]);
    expect(await alice.get(`${repo.path}/git/commits/${commit.sha}.diff`)).toContain(
      '@@ -1 +1 @@\n-one\n+two\n',
    );
    expect(await alice.get(`${repo.path}/branches/main`)).toMatchObject({
      user_can_push: true,
      commit: { id: commit.sha },
    });
  });

  test('keeps wiki pages under escaped names', async () => {
    const { alice, repo } = world;
    const path = `${repo.path}/wiki`;
    const create = (title: string) =>
      alice.request('POST', `${path}/new`, { title, content_base64: toBase64('Hi') });
    expect((await alice.request('GET', `${path}/pages`)).status).toBe(404);
    await create('Seed list');
    await create('a b-c');
    expect((await create('Seed list')).status).toBe(400);
    expect(pluck(await alice.get(`${path}/pages`), 'sub_url')).toEqual(['Seed-list', 'a+b-c.-']);
    expect(await alice.get(`${path}/page/a+b-c.-`)).toMatchObject({
      title: 'a b-c',
      content_base64: toBase64('Hi'),
    });
    expect(await alice.patch(`${path}/page/Seed-list`, { content_base64: '' })).toMatchObject({
      title: 'unnamed',
    });
  });
});
