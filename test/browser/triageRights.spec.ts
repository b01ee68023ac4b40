import { button, expect, shown, swipe, test } from './support';
import { choice, row, tab } from './support/rows';

test('a reader is told why before anything is sent, and a triage team may act', async ({
  alice,
  bob,
  home,
  signIn,
}) => {
  const shed = await bob.createRepo('shed');
  await shed.addCollaborator(alice, 'read');
  await shed.createIssue('Roof');
  const org = `${bob.login}-club`;
  await bob.request('POST', '/orgs', { username: org });
  const plots = await bob.createRepo('plots', { org });
  const units_map = { 'repo.code': 'read', 'repo.issues': 'write' };
  const team = await bob.post(`/orgs/${org}/teams`, {
    name: 'triage',
    units_map,
    includes_all_repositories: true,
  });
  await bob.put(`/teams/${team.id}/members/${alice.login}`);
  await bob.post(`/orgs/${org}/labels`, { name: 'urgent', color: '#aa0000' });
  await plots.createIssue('Gate');
  const page = await signIn('/issues');

  await row(page, 'Gate').click();
  await button(page, 'Labels').click();
  await choice(page, 'urgent').click();
  await expect.poll(() => bob.get(`${plots.path}/issues/1/labels`)).toMatchObject([{ name: 'urgent' }]);
  await button(page, 'Back').click();
  await row(page, 'Roof').click();
  await expect(button(page, 'Close')).toBeDisabled();
  await button(page, 'Back').click();

  await swipe(row(page, 'Roof'), 'left');
  await expect(shown(page, 'Needs write access to this repository')).toBeVisible();
  await page.reload();
  await button(page, 'Select').click();
  await row(page, 'Roof').click();
  for (const deed of ['Close', 'Label', 'Assign'])
    await expect(button(page, `${deed} selected`)).toBeDisabled();
  await row(page, 'Gate').click();
  await button(page, 'Close selected').click();
  await expect(shown(page, `${shed.fullName}#1: Needs write access to this repository`)).toBeVisible();
  await expect.poll(() => bob.get(`${plots.path}/issues/1`)).toMatchObject({ state: 'closed' });
  expect(home.seen({ method: 'PATCH', path: `${shed.path}/issues` })).toEqual([]);
});

test("both lists have the same controls, and a row's own can be reached", async ({ repo, alice, signIn }) => {
  await repo.createIssue('Hose');
  const page = await signIn('/issues');
  await expect(button(page, 'Review requested')).toBeDisabled();
  // Focus slides the card off the button.
  await button(page, 'Close #1').focus();
  await button(page, 'Close #1').click();
  await expect.poll(() => alice.get(`${repo.path}/issues/1`)).toMatchObject({ state: 'closed' });
  await tab(page, 'Pull requests').click();
  await expect(button(page, 'New issue')).toBeEnabled();

  await page.goto('/new-issue?repo=one&repo=two');
  await expect(button(page, 'Create issue')).toBeVisible();
});
