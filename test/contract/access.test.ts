import { createClient } from '../forge/client';
import { createAccount, readScopes, unique } from '../forge/seed';
import { onBothForges, pluck, refusal } from './bothForges';

onBothForges(
  (world) => {
    const withToken = (token: string) => createClient(world.forge.url, `token ${token}`);

    test('wants a sign-in even for its version, and refuses wrong and revoked tokens', async () => {
      const { alice, forge } = world;
      expect(await createClient(forge.url).request('GET', '/version')).toMatchObject(
        refusal(403, 'Only signed in user'),
      );
      expect(await withToken(alice.token).get('/version')).toEqual({
        version: expect.stringMatching(/^\d+\./),
      });
      expect(await withToken(alice.token).get('/user')).toMatchObject({ id: alice.id, login: alice.login });
      await alice.revokeToken(alice.token);
      expect(await withToken(alice.token).request('GET', '/user')).toMatchObject(
        refusal(401, 'invalid username'),
      );
    });

    test('answers the write probes by scope', async () => {
      const probes = [
        ['PATCH', '/repos/-/-', 404, 'write:repository'],
        ['POST', '/repos/-/-/issues', 404, 'write:issue'],
        ['PATCH', '/notifications/threads/0', 404, 'write:notification'],
        ['POST', '/user/repos', 422, 'write:user'],
      ] as const;
      const reader = withToken(await world.alice.createToken(readScopes));
      for (const [method, path, status, scope] of probes) {
        expect(await withToken(world.alice.token).request(method, path, {})).toMatchObject({ status });
        expect(await reader.request(method, path, {})).toMatchObject(
          refusal(403, `scope(s), required=[${scope}]`),
        );
      }
    });

    test('has no token or projects route', async () => {
      for (const path of ['/token', `${world.repo.path}/projects`]) {
        expect(await world.alice.request('GET', path)).toMatchObject({
          status: 404,
          body: '404 page not found\n',
        });
      }
    });

    test('cuts pages to its cap and gives the total', async () => {
      for (const title of ['One', 'Two', 'Three']) await world.repo.createIssue(title);
      const page = (number: number) =>
        world.alice.request('GET', `/repos/issues/search?limit=30&page=${number}`);
      const [first, second] = [await page(1), await page(2)];
      expect([first.total, first.body.length, second.body.length]).toEqual([3, 2, 1]);
    });

    test('hides a private repository, and limits a reader', async () => {
      const { repo, alice, bob } = world;
      const carol = await createAccount(world.forge, unique('carol'));
      await repo.createIssue('Mine');
      expect((await carol.request('GET', repo.path)).status).toBe(404);

      await repo.addCollaborator(carol, 'read');
      expect((await carol.get(repo.path)).permissions).toEqual({ admin: false, push: false, pull: true });
      expect(pluck(await carol.get(`${repo.path}/assignees`), 'login').sort()).toEqual([
        alice.login,
        bob.login,
      ]);
      expect(await repo.as(carol).createIssue('Hers', { assignees: [bob.login] })).toMatchObject({
        assignees: null,
      });
      const close = await carol.request('PATCH', `${repo.path}/issues/1`, { state: 'closed' });
      expect(close).toMatchObject({ status: 403, body: '' });

      await alice.put(`${repo.path}/issues/1/lock`, {});
      const comment = await carol.request('POST', `${repo.path}/issues/1/comments`, { body: 'Hi' });
      expect(comment).toMatchObject(refusal(403, 'locked'));
    });

    test('redirects writes to a renamed repository and refuses those to an archived one', async () => {
      const { alice, repo } = world;
      await alice.patch(repo.path, { name: 'yard' });
      const moved = await alice.request('POST', `${repo.path}/issues`, { title: 'Hi' });
      const path = `/repos/${alice.login}/yard`;
      expect([moved.status, moved.headers.get('location')]).toEqual([301, `/git/api/v1${path}/issues`]);
      expect((await alice.patch(path, { archived: true })).html_url).toBe(
        `http://127.0.0.1:1/git/${alice.login}/yard`,
      );
      expect((await alice.request('POST', `${path}/issues`, { title: 'Hi' })).status).toBe(423);
    });
  },
  { requireSignIn: true, pageCap: 2, rootUrl: 'http://127.0.0.1:1/git/' },
);
