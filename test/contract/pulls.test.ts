import { eventually } from '../forge/client';
import { onBothForges, pluck, refusal } from './bothForges';

onBothForges((world) => {
  let path: string;
  let head: string;
  const review = (body: object, reviewer = world.alice) => reviewer.request('POST', `${path}/reviews`, body);

  beforeEach(async () => {
    const { repo, alice, bob } = world;
    const files = { 'README.md': '# yard\n\n', 'src/rain.txt': 'one\ntwo' };
    head = (await repo.as(bob).createPull('Rain', files, { head: 'rain', reviewers: [alice.login] })).head
      .sha;
    path = `${repo.path}/pulls/1`;
  });

  test('describes the change, with the same diff as git', async () => {
    const { alice } = world;
    expect(await alice.get(path)).toMatchObject({
      additions: 3,
      deletions: 1,
      changed_files: 2,
      merged: false,
      head: { ref: 'rain' },
      requested_reviewers: [{ login: alice.login }],
    });
    expect(await alice.get(`${path}/files`)).toMatchObject([
      { filename: 'README.md', status: 'changed' },
      { filename: 'src/rain.txt', status: 'added', additions: 2 },
    ]);
    expect((await alice.get(`${path}.diff`)).replace(/^index .*\n/gm, '').split('\n')).toEqual([
      ...['diff --git a/README.md b/README.md', '--- a/README.md', '+++ b/README.md'],
      ...['@@ -1,2 +1,2 @@', '-# garden', '+# yard', ' '],
      ...[
        'diff --git a/src/rain.txt b/src/rain.txt',
        'new file mode 100644',
        '--- /dev/null',
        '+++ b/src/rain.txt',
      ],
      ...['@@ -0,0 +1,2 @@', '+one', '+two', '\\ No newline at end of file', ''],
    ]);
    expect(await alice.get('/repos/issues/search?review_requested=true')).toMatchObject([
      { title: 'Rain', pull_request: { merged: false } },
    ]);

    expect(await alice.get(`${world.repo.path}/git/refs/pull/1/head`)).toMatchObject([
      { ref: 'refs/pull/1/head', object: { sha: head } },
    ]);

    const status = `${world.repo.path}/commits/${head}/status`;
    expect(await alice.get(status)).toMatchObject({ state: '', statuses: null });
    await alice.post(`${world.repo.path}/statuses/${head}`, { state: 'failure', context: 'lint' });
    expect(await alice.get(status)).toMatchObject({
      state: 'failure',
      statuses: [{ status: 'failure', context: 'lint' }],
    });
  });

  test('deletes a review, and leaves what it dismissed dismissed', async () => {
    const { alice } = world;
    const { body: first } = await review({ event: 'APPROVED' });
    const { body: second } = await review({ event: 'APPROVED' });
    await alice.delete(`${path}/reviews/${second.id}`);
    const approvals = (await alice.get(`${path}/reviews`)).filter(({ state }) => state === 'APPROVED');
    expect(approvals).toMatchObject([{ id: first.id, dismissed: true }]);
    expect((await alice.request('DELETE', `${path}/reviews/${second.id}`)).status).toBe(404);
  });

  test('holds reviews to their rules', async () => {
    const { alice, bob, repo } = world;
    expect(await review({ event: 'APPROVED' }, bob)).toMatchObject(refusal(422, 'approve your own pull'));
    expect(await review({ event: 'REQUEST_CHANGES', body: ' ' })).toMatchObject(
      refusal(422, 'requires a body'),
    );

    const comments = [{ path: 'src/rain.txt', body: 'Why two?', new_position: 2 }];
    const { body: sent } = await review({ event: 'REQUEST_CHANGES', body: 'Not yet', comments });
    expect(sent).toMatchObject({
      state: 'REQUEST_CHANGES',
      commit_id: head,
      stale: false,
      comments_count: 1,
    });
    expect(await alice.get(`${path}/reviews/${sent.id}/comments`)).toMatchObject([
      { position: 2, original_position: 0 },
    ]);
    const timeline = await alice.get(`${repo.path}/issues/1/timeline`);
    expect(timeline.at(-1)).toMatchObject({ type: 'review', body: 'Not yet', review_id: sent.id });
    expect(await alice.get(`${path}/reviews`)).toMatchObject([
      { state: 'REQUEST_REVIEW', dismissed: false },
      { state: 'REQUEST_CHANGES', dismissed: false },
    ]);
    expect(pluck((await alice.get(path)).requested_reviewers, 'login')).toEqual([alice.login]);
    expect(await alice.get('/repos/issues/search?review_requested=true')).toEqual([]);

    expect(await review({ event: 'APPROVE', body: 'Fine' })).toMatchObject({
      status: 200,
      body: { state: 'PENDING' },
    });
  });

  test('merges only the head that was seen, once', async () => {
    const { alice, repo } = world;
    const merge = (head_commit_id: string) =>
      eventually(async () => {
        const reply = await alice.request('POST', `${path}/merge`, { Do: 'merge', head_commit_id });
        return reply.body?.message !== 'Please try again later' && reply;
      });
    expect(await merge((await alice.get(path)).base.sha)).toMatchObject(refusal(409, 'head out of date'));
    expect(await merge(head)).toMatchObject({ status: 200, body: '' });
    expect(await merge(head)).toMatchObject(refusal(405, 'already merged'));
    expect(await alice.get(path)).toMatchObject({ state: 'closed', merged: true });
    expect(await alice.get(`${repo.path}/raw/src/rain.txt`)).toBe('one\ntwo');
    expect((await alice.request('PATCH', `${repo.path}/issues/1`, { state: 'open' })).status).toBe(412);
  });
});
