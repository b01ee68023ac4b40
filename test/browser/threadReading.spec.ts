import { password, siteAdmin } from '../forge/forge';
import { createClient } from '../forge/client';
import { toBase64 } from '../forge/seed';
import {
  button,
  createAccount,
  eventually,
  expect,
  expectAccessible,
  faults,
  htmlFrame,
  shown,
  test,
  unique,
} from './support';
import { comment, composer } from './thread/support';

test('the whole timeline shows, with small events folded and a deleted user as Ghost', async ({
  page,
  signIn,
  forge,
  repo,
  alice,
  bob,
}) => {
  const issue = `${repo.path}/issues/1`;
  const carol = await createAccount(forge, unique('carol'));
  await repo.addCollaborator(carol);
  const bug = await repo.createLabel('bug', '#d73a4a');
  const spring = await alice.post(`${repo.path}/milestones`, { title: 'Spring' });
  await repo.as(bob).createIssue('Hose drips', { body: 'Since the **frost**.' });
  await alice.post(`${issue}/labels`, { labels: [bug.id] });
  await alice.patch(issue, { assignees: [bob.login], milestone: spring.id, title: 'Hose leaks' });
  await repo.as(carol).comment(1, 'Mine does too.');
  await repo.createIssue('Buy a hose', { body: 'Because of #1' });
  await alice.patch(issue, { state: 'closed' });
  const sha = await repo.commit({ 'hose.txt': 'New\n' }, { message: 'Replace the hose of #1' });
  await eventually(async () =>
    (await alice.get(`${issue}/timeline`)).some(({ type }) => type === 'commit_ref'),
  );
  const admin = createClient(forge.url, `Basic ${toBase64(`${siteAdmin}:${password}`)}`);
  await admin.delete(`/admin/users/${carol.login}`);

  await signIn(issue);
  await expect(page.getByRole('heading', { name: 'Hose leaks' })).toBeVisible();
  for (const fact of ['Closed', 'bug', 'Spring', `Assigned to ${bob.login}`]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expect(shown(page, new RegExp(`^${bob.login} opened this`))).toBeVisible();

  const thread = htmlFrame(page);
  await expect(thread.locator('strong', { hasText: 'frost' })).toBeVisible();
  await expect(comment(page, 'Mine does too.')).toContainText('Ghost');
  await expect(thread.getByText('closed this')).toBeVisible();
  await expect(thread.getByRole('link', { name: '#2 Buy a hose' })).toBeVisible();
  await expect(thread.getByRole('link', { name: sha.slice(0, 7) })).toHaveAttribute(
    'href',
    `/${repo.fullName}/commit/${sha}`,
  );
  await expect(thread.getByText('added bug')).toBeHidden();
  await thread.getByText(`4 updates by ${alice.login}`).click();
  for (const event of ['added bug', `assigned ${bob.login}`, 'to Spring', 'from Hose drips to Hose leaks']) {
    await expect(thread.getByText(event)).toBeVisible();
  }
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await composer(page).fill('Ask @');
  await expectAccessible(page);
});

test('either route opens either kind, also under a former name, and a missing item says so', async ({
  page,
  signIn,
  repo,
  alice,
  home,
}) => {
  await repo.createIssue('Hose leaks', { body: 'At the joint.' });
  await repo.createPull('Replace the hose', undefined, { head: 'hose' });
  const sha = await repo.commit({ 'more.txt': 'More\n' }, { branch: 'hose' });
  await eventually(async () =>
    JSON.stringify(await alice.get(`${repo.path}/issues/2/timeline`)).includes(sha),
  );
  await eventually(async () => {
    return (await alice.request('POST', `${repo.path}/pulls/2/merge`, { Do: 'merge' })).status === 200;
  });

  await signIn(`${repo.path}/issues/2`);
  await expect(shown(page, 'Merged').first()).toBeVisible();
  await expect(htmlFrame(page).getByText('merged this')).toBeVisible();
  await expect(htmlFrame(page).getByText(`pushed ${sha.slice(0, 7)}`)).toBeVisible();
  await expect(button(page, 'Reopen')).toHaveCount(0);

  await page.goto(`${repo.path}/pulls/1`);
  await expect(comment(page, 'At the joint.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Files changed' })).toHaveCount(0);
  await composer(page).fill('Typed before the rename');

  await alice.patch(repo.path, { name: 'allotment' });
  await page.reload();
  await expect(shown(page, `${alice.login}/allotment`)).toBeVisible();
  await button(page, 'Send').click();
  await expect(comment(page, 'Typed before the rename').getByRole('button')).toBeVisible();

  const novel = { id: 1, type: 'moon_landing', user: null, created_at: new Date().toISOString() };
  home.fail(faults.json(200, [novel]), { path: '/allotment/issues/1/timeline' });
  await button(page, 'Refresh item').click();
  await expect(htmlFrame(page).getByText('Ghost updated this (moon landing)')).toBeVisible();
  await home.heal();

  await page.goto(`/repos/${alice.login}/allotment/issues/99`);
  await expect(shown(page, 'Not found or no access')).toBeVisible();
});

test('a long thread draws only what is near, and reopens at the first comment not yet seen', async ({
  page,
  signIn,
  repo,
  bob,
}) => {
  await repo.createIssue('Watering rota', { body: 'Who can take which day?' });
  for (let day = 1; day <= 60; day++) await repo.as(bob).comment(1, `I can take day ${day}.`);
  await signIn(`${repo.path}/issues/1`);
  await expect(comment(page, 'day 1.')).toBeInViewport();
  await expect(comment(page, 'day 60.')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('newest');

  await repo.as(bob).comment(1, 'Rain is forecast.');
  await page.reload();
  await expect(comment(page, 'Rain is forecast.')).toBeInViewport();
  await expect(comment(page, 'Rain is forecast.')).toContainText('Unread');

  // Away from the top, the header is one line until it is tapped.
  await expect(shown(page, /opened this/)).toBeHidden();
  await page.getByRole('button', { name: /Watering rota/ }).click();
  await expect(shown(page, /opened this/)).toBeVisible();

  await page.reload();
  await expect(comment(page, 'Who can take which day?')).toBeInViewport();
});

test('locked, archived and no-permission items say so before one types', async ({
  page,
  signIn,
  alice,
  bob,
}) => {
  const shed = await bob.createRepo('shed');
  await shed.addCollaborator(alice, 'read');
  await shed.createIssue('Door sticks');
  await shed.createIssue('Paint colour');
  await shed.as(alice).createIssue('Roof leaks');
  await bob.put(`${shed.path}/issues/2/lock`, { lock_reason: 'Resolved' });

  await signIn(`${shed.path}/issues/1`);
  await expect(shown(page, 'Needs write access to this repository')).toBeVisible();
  for (const name of ['Close', 'Assign', 'Labels']) await expect(button(page, name)).toBeDisabled();
  await expect(composer(page)).toBeEditable();

  await page.goto(`${shed.path}/issues/2`);
  await expect(shown(page, /is locked\. Only collaborators can comment/)).toBeVisible();
  await expect(composer(page)).not.toBeEditable();

  await page.goto(`${shed.path}/issues/3`);
  await expect(button(page, 'Assign')).toBeDisabled();
  await expect(button(page, 'Close')).toBeEnabled();

  await bob.patch(shed.path, { archived: true });
  await button(page, 'Refresh item').click();
  await expect(shown(page, /This repository is archived/)).toBeVisible();
  await expect(button(page, 'Close')).toBeDisabled();
  await expect(composer(page)).not.toBeEditable();
});

test('at 320 wide, a long title and many labels leave room to read and to answer', async ({
  page,
  signIn,
  repo,
}) => {
  const labels = [];
  for (let at = 0; at < 12; at++) labels.push((await repo.createLabel(`a rather long label ${at}`)).id);
  await repo.createIssue('Unbroken'.repeat(30), { body: `Wide ${'word'.repeat(80)}`, labels });
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(`${repo.path}/issues/1`);

  await expect(comment(page, 'Wide')).toBeInViewport();
  await composer(page).fill('A line\n'.repeat(30));
  for (const name of ['Back', 'More actions', 'Close', 'Labels', 'Send']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  expect((await composer(page).boundingBox())!.height).toBeLessThanOrEqual(164);
  expect((await page.locator('iframe:visible').boundingBox())!.height).toBeGreaterThan(60);
  expect(
    await htmlFrame(page)
      .locator('html')
      .evaluate((root) => root.scrollWidth),
  ).toBeLessThanOrEqual(320);
  await expectAccessible(page);
});
