import { button, expect, expectAccessible, faults, field, htmlFrame, test, shown } from './support';
import { choice, row, tab } from './support/rows';

test('acceptance check 7: a new issue appears in the list with its assignee', async ({
  repo,
  bob,
  signIn,
}) => {
  await repo.createLabel('bug');
  const page = await signIn('/issues');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'New issue').click();
  await button(page, 'Repository').click();
  await field(page, 'Filter choices').fill(repo.fullName.slice(0, -2).toUpperCase());
  await choice(page, repo.fullName).click();

  await button(page, 'Create issue').click();
  await expect(shown(page, 'Enter a title')).toBeVisible();
  await field(page, 'Title').fill('x'.repeat(256));
  await expect(shown(page, 'Use at most 255 characters; this has 256')).toBeVisible();
  await field(page, 'Title').fill('Hose leaks');
  await field(page, 'Description').fill('At the **tap**');
  await button(page, 'Assignees').click();
  await choice(page, bob.login).click();
  await button(page, 'Labels').click();
  await choice(page, 'bug').click();
  await page.reload();
  await tab(page, 'Preview').click();
  await expect(htmlFrame(page).locator('strong')).toHaveText('tap');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await button(page, 'Create issue').click();

  await expect(page).toHaveURL(new RegExp(`${repo.path}/issues/1`));
  await tab(page, 'Issues').click();
  await expect(row(page, 'Hose leaks')).toHaveAccessibleName(new RegExp(`bug Assigned to ${bob.login}`));
  await expect(shown(page, '1 open issue')).toBeVisible();
  await button(page, 'New issue').click();
  await expect(button(page, 'Repository')).toContainText(repo.fullName);
  await expect(field(page, 'Title')).toHaveValue('');
});

test('templates never overwrite typed text, and a reader cannot assign', async ({
  repo,
  alice,
  bob,
  signIn,
}) => {
  await repo.createLabel('bug');
  await repo.commit({
    '.gitea/ISSUE_TEMPLATE/bug.md':
      '---\nname: Bug\nabout: It broke\ntitle: "Bug: "\nlabels: [bug]\n---\n\n## Steps\n',
    '.gitea/ISSUE_TEMPLATE/idea.md': '---\nname: Idea\nabout: A wish\n---\n\n## Why\n',
  });
  const theirs = await bob.createRepo('theirs');
  await theirs.addCollaborator(alice, 'read');
  const page = await signIn(`/new-issue?repo=${repo.fullName}`);
  async function applyTemplate(name: string) {
    await button(page, 'Template').click();
    await choice(page, name).click();
  }

  await applyTemplate('Bug');
  await expect(field(page, 'Title')).toHaveValue('Bug: ');
  await expect(button(page, 'Labels')).toContainText('bug');
  await applyTemplate('Idea');
  await expect(field(page, 'Description')).toHaveValue('## Why\n');
  await expect(button(page, 'Labels')).toContainText('None');
  await field(page, 'Title').fill('My title');
  await field(page, 'Description').fill('My words');
  await applyTemplate('Bug');
  await expect(field(page, 'Title')).toHaveValue('My title');
  await expect(field(page, 'Description')).toHaveValue('My words\n\n## Steps\n');

  await page.goto(`/new-issue?repo=${theirs.fullName}`);
  await expect(shown(page, `This draft was started for ${repo.fullName}`)).toBeVisible();
  await expect(button(page, 'Assignees')).toBeDisabled();
  await expect(button(page, 'Labels')).toContainText('Needs write access to this repository');
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('an issue is created once, whatever happens to the reply', async ({ repo, alice, home, signIn }) => {
  const bug = await repo.createLabel('bug');
  const page = await signIn(`/new-issue?repo=${repo.fullName}`);
  const creation = { method: 'POST', path: `${repo.path}/issues`, times: 1 };
  const titles = async () =>
    (await alice.get(`${repo.path}/issues?state=all`)).map(({ title }: { title: string }) => title);

  home.fail(faults.badGateway(), creation);
  await field(page, 'Title').fill('First');
  await button(page, 'Labels').click();
  await choice(page, 'bug').click();
  await button(page, 'Create issue').click();
  await expect(shown(page, 'The server did not confirm this')).toBeVisible();
  await alice.delete(`${repo.path}/labels/${bug.id}`);
  await button(page, 'Send again').click();
  await expect(shown(page, 'Created #1 without bug')).toBeVisible();

  for (const how of ['garble', 'close'] as const) {
    await page.goto('/new-issue');
    home.fail(faults.loseReply(how), creation);
    await field(page, 'Title').fill(how);
    await button(page, 'Create issue').click();
    await expect(page).toHaveURL(/\/issues\/\d+/);
  }
  await expect.poll(titles).toEqual(['close', 'garble', 'First']);
});
