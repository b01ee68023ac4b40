import { eventually } from '../forge/client';
import { onBothForges, pluck } from './bothForges';

onBothForges((world) => {
  const titles = async (path: string) => pluck(await world.alice.get(path), 'title').sort();
  const search = (query: string) => titles(`/repos/issues/search?${query}`);
  const inbox = (count: number) =>
    eventually(async () => {
      const threads = await world.alice.get('/notifications');
      return threads.length === count && threads;
    });

  test('searches by state, type, person, label and whole words', async () => {
    const { repo, alice, bob } = world;
    const [bug, docs] = [await repo.createLabel('bug'), await repo.createLabel('docs')];
    await repo.createIssue('Authentication fails', { labels: [bug.id, docs.id] });
    await repo.as(bob).createIssue('Leak', { assignees: [alice.login], labels: [bug.id] });
    await repo.as(bob).createIssue('Ping', { body: `Over to @${alice.login}` });
    await repo.createIssue('Done', { closed: true });

    expect(await search('state=closed')).toEqual(['Done']);
    expect(await search('type=pulls')).toEqual([]);
    expect(await search('created=true')).toEqual(['Authentication fails']);
    expect(await search('assigned=true')).toEqual(['Leak']);
    expect(await search('mentioned=true')).toEqual(['Ping']);
    expect(await search('created=true&assigned=true')).toEqual([]);
    expect(await search('labels=bug,docs')).toEqual(['Authentication fails', 'Leak']);
    expect(await search('labels=unknown')).toHaveLength(3);
    expect(await titles(`${repo.path}/issues?labels=bug,docs`)).toEqual(['Authentication fails']);
    expect(await titles(`${repo.path}/issues?created_by=${bob.login}`)).toEqual(['Leak', 'Ping']);
    expect(await eventually(async () => (await search('q=AUTHENTICATION'))[0])).toBe('Authentication fails');
    expect(await search('q=auth')).toEqual([]);
  });

  test('edits an issue and records it in the timeline', async () => {
    const { repo, alice, bob } = world;
    const path = `${repo.path}/issues/1`;
    expect(await repo.createIssue('Leak')).toMatchObject({
      number: 1,
      assignees: null,
      pull_request: null,
      repository: { owner: alice.login, full_name: repo.fullName },
    });
    expect(await alice.get(`${path}/timeline`)).toBeNull();

    const milestone = await alice.post(`${repo.path}/milestones`, { title: 'Spring' });
    await repo.comment(1, 'Same');
    await repo.comment(1, 'Same');
    await alice.patch(path, { assignees: [bob.login] });
    await alice.patch(path, { milestone: milestone.id });
    expect(await alice.request('PATCH', path, { state: 'closed' })).toMatchObject({
      status: 201,
      body: {
        state: 'closed',
        comments: 2,
        assignees: [{ login: bob.login }],
        milestone: { title: 'Spring' },
      },
    });
    expect(await alice.get(`${path}/timeline`)).toMatchObject([
      { type: 'comment', body: 'Same', user: { login: alice.login } },
      { type: 'comment', body: 'Same' },
      { type: 'assignees', assignee: { login: bob.login }, removed_assignee: false },
      { type: 'milestone', milestone: { title: 'Spring' } },
      { type: 'close' },
    ]);
  });

  test('adds and removes labels, keeping one of an exclusive scope', async () => {
    const { repo, alice } = world;
    const path = `${repo.path}/issues/1/labels`;
    const bug = await repo.createLabel('bug', '#d73a4a');
    const [low, high] = [
      await repo.createLabel('priority/low', '#cccccc', { exclusive: true }),
      await repo.createLabel('priority/high', '#cccccc', { exclusive: true }),
    ];
    await repo.createIssue('Leak', { labels: [bug.id, low.id] });
    expect(await alice.post(path, { labels: [high.id] })).toMatchObject([
      { color: 'd73a4a' },
      { name: 'priority/high' },
    ]);
    await alice.delete(`${path}/${bug.id}`);
    expect(pluck(await alice.get(path), 'name')).toEqual(['priority/high']);
  });

  test('lists Markdown templates', async () => {
    const { repo, alice } = world;
    expect(await alice.get(`${repo.path}/issue_templates`)).toBeNull();
    const template = '---\nname: Bug\nabout: It broke\ntitle: "[Bug] "\nlabels: [bug]\n---\nSteps\n';
    await repo.commit({ '.gitea/ISSUE_TEMPLATE/bug.md': template });
    expect(await alice.get(`${repo.path}/issue_templates`)).toMatchObject([
      { name: 'Bug', about: 'It broke', title: '[Bug] ', labels: ['bug'], content: 'Steps\n' },
    ]);
  });

  test('keeps one notification per issue, which a reply makes unread again', async () => {
    const { repo, alice, bob } = world;
    await repo.as(bob).createIssue('Leak');
    const [thread] = await inbox(1);
    expect(thread).toMatchObject({
      unread: true,
      repository: { full_name: repo.fullName },
      subject: { type: 'Issue', title: 'Leak', state: 'open', url: expect.stringMatching(/\/issues\/1$/) },
    });
    expect(await alice.get(`/notifications?since=${encodeURIComponent(thread.updated_at)}`)).toHaveLength(1);
    expect((await alice.request('PATCH', `/notifications/threads/${thread.id}`)).status).toBe(205);
    expect(await alice.get('/notifications/new')).toEqual({ new: 0 });

    await repo.as(bob).comment(1, 'Still dripping');
    expect(await inbox(1)).toMatchObject([{ id: thread.id, unread: true }]);
  });

  test('marking all read spares pinned and newer threads', async () => {
    const { repo, alice, bob } = world;
    for (const title of ['One', 'Two']) await repo.as(bob).createIssue(title);
    const [pinned] = await inbox(2);
    await alice.patch(`/notifications/threads/${pinned.id}?to-status=pinned`);
    await alice.put('/notifications?last_read_at=2001-01-01T00:00:00Z');
    expect(await alice.get('/notifications/new')).toEqual({ new: 1 });
    await alice.put('/notifications');
    expect(await alice.get('/notifications')).toMatchObject([{ id: pinned.id, pinned: true, unread: false }]);
  });

  test('mutes a thread and watches a repository', async () => {
    const { repo, alice, bob } = world;
    const path = `${repo.path}/issues/1/subscriptions`;
    await repo.createIssue('Leak');
    expect(await alice.get(`${path}/check`)).toMatchObject({ subscribed: true });
    expect((await alice.request('DELETE', `${path}/${alice.login}`)).status).toBe(201);
    expect(await alice.get(`${path}/check`)).toMatchObject({ subscribed: false, ignored: true });

    expect((await bob.request('GET', `${repo.path}/subscription`)).status).toBe(404);
    expect(await bob.put(`${repo.path}/subscription`)).toMatchObject({ subscribed: true });
  });

  test('reports a release in the feed, not in the inbox', async () => {
    const { repo, alice, bob } = world;
    await bob.post(`${repo.path}/releases`, { tag_name: 'v1', name: 'First', target_commitish: 'main' });
    await repo.createIssue('Leak');
    const feed = await alice.get(`/users/${alice.login}/activities/feeds`);
    const row = (type: string) => feed.find(({ op_type }) => op_type === type);
    expect(row('publish_release')).toMatchObject({
      content: 'First',
      ref_name: 'refs/tags/v1',
      act_user: { login: bob.login },
    });
    expect(row('create_issue')).toMatchObject({ content: '1|Leak', repo: { full_name: repo.fullName } });
    expect(await alice.get('/notifications')).toEqual([]);
    expect(await alice.get(`${repo.path}/releases`)).toMatchObject([{ tag_name: 'v1', draft: false }]);
  });
});
