import type { Page } from '@playwright/test';
import type { Account, Repo } from '../forge/seed';
import { button, expect, expectAccessible, faults, longPress, swipe, test, shown } from './support';
import { choice, row, rowTitles, tab } from './support/rows';

const expectRows = (page: Page, ...titles: string[]) => expect.poll(() => rowTitles(page)).toEqual(titles);

function onForge(account: Account, repo: Repo, number: number) {
  return expect.poll(async () => {
    const { state, labels, assignees } = await account.get(`${repo.path}/issues/${number}`);
    return {
      state,
      labels: labels.map(({ name }: { name: string }) => name).sort(),
      assignees: (assignees ?? []).map(({ login }: { login: string }) => login).sort(),
    };
  });
}

test('a swipe closes at once on every list and count, and Undo takes it back', async ({
  repo,
  alice,
  home,
  away,
  signIn,
}) => {
  for (const title of ['One', 'Two', 'Three']) await repo.createIssue(title);
  const page = await signIn('/issues');
  await expectRows(page, 'Three', 'Two', 'One');
  const below = await row(page, 'One').boundingBox();

  let letThrough = () => {};
  const gate = new Promise<void>((resolve) => (letThrough = resolve));
  home.fail(async ({ forward, send }) => gate.then(forward).then(send), { method: 'PATCH', times: 1 });
  await swipe(row(page, 'Two'), 'left');
  await expect(row(page, 'Two')).toHaveAccessibleName(/^Closed/);
  await expect(shown(page, '2 open issues')).toBeVisible();
  expect(await row(page, 'One').boundingBox()).toEqual(below);
  await tab(page, 'Closed').click();
  await expectRows(page, 'Two');
  await tab(page, 'Dashboard').click();
  await expect(button(page, 'Open issues')).toContainText('2');
  await onForge(alice, repo, 2).toMatchObject({ state: 'open' });

  // Undo goes after the close, however slow that is.
  await button(page, 'Undo').click();
  await expect(button(page, 'Open issues')).toContainText('3');
  letThrough();
  await expect
    .poll(() => home.seen({ method: 'PATCH', path: '/issues/2' }).filter((call) => call.bytes))
    .toHaveLength(2);
  await onForge(alice, repo, 2).toMatchObject({ state: 'open' });

  await button(page, 'Open issues').click();
  await expectRows(page, 'Three', 'Two', 'One');
  await button(page, 'Close #3').press('Enter');
  await onForge(alice, repo, 3).toMatchObject({ state: 'closed' });
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toMatch(/"after":\{[^}]*"title":"Three","state":"closed"/);
  await Promise.all([home.refuse(), away.refuse()]);
  await page.reload();
  await expectRows(page, 'Two', 'One');
  await expect(shown(page, '2 open issues')).toBeVisible();
  await tab(page, 'Closed').click();
  await expectRows(page, 'Three');
});

test('edits keep what others added, and roll back with the reason', async ({
  repo,
  alice,
  bob,
  home,
  away,
  signIn,
}) => {
  const low = await repo.createLabel('priority/low', '#00aa00', { exclusive: true });
  await repo.createLabel('priority/high', '#aa0000', { exclusive: true });
  const bug = await repo.createLabel('bug');
  await repo.createIssue('Hose', { labels: [low.id] });
  const theirs = await bob.createRepo('theirs');
  await theirs.addCollaborator(alice, 'read');
  await theirs.createIssue('Not mine');
  await theirs.as(alice).createIssue('Reported');
  // While the rights in a repository are unknown, the forge decides.
  for (const relay of [home, away]) relay.fail(faults.json(500, { message: 'Busy' }), { path: /\/theirs$/ });
  const page = await signIn('/issues');
  await expect(row(page, 'Hose')).toBeVisible();

  await bob.patch(`${repo.path}/issues/1`, { assignees: [bob.login] });
  await swipe(row(page, 'Hose'), 'right');
  await onForge(alice, repo, 1).toMatchObject({ assignees: [alice.login, bob.login] });
  await button(page, 'Undo').click();
  await onForge(alice, repo, 1).toMatchObject({ assignees: [bob.login] });

  await swipe(row(page, 'Not mine'), 'left');
  await expect(shown(page, 'Permission denied')).toBeVisible();
  await expect(row(page, 'Not mine')).toHaveAccessibleName(/^Open/);
  await expect(button(page, 'Undo')).toHaveCount(0);
  await swipe(row(page, 'Reported'), 'right');
  await expect(shown(page, /did not keep the change/)).toBeVisible();
  await expect(row(page, 'Reported')).not.toContainText('Assigned');

  await row(page, 'Hose').click();
  await button(page, 'Labels').click();
  await expect(choice(page, 'priority/low')).toBeChecked();
  await expectAccessible(page);
  await bob.post(`${repo.path}/issues/1/labels`, { labels: [bug.id] });
  await choice(page, 'priority/high').click();
  await onForge(alice, repo, 1).toMatchObject({ labels: ['bug', 'priority/high'] });
  await button(page, 'Undo').click();
  await onForge(alice, repo, 1).toMatchObject({ labels: ['bug', 'priority/low'] });
  await button(page, 'Back').click();
  await expect(row(page, 'Hose')).toHaveAccessibleName(/bug priority\/low/);
});

test('a long press selects several, to label, assign and close together', async ({
  repo,
  alice,
  bob,
  home,
  signIn,
}) => {
  await repo.createLabel('weeds');
  const shed = await alice.createRepo('shed');
  for (const title of ['One', 'Two']) await repo.createIssue(title);
  await shed.createIssue('Roof');
  const page = await signIn('/issues');

  await longPress(row(page, 'One'));
  await row(page, 'Roof').click();
  await expect(shown(page, '2 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Label selected').click();
  await choice(page, 'weeds').click();
  await expect(shown(page, `${shed.fullName}#1: Its repository has no label “weeds”`)).toBeVisible();
  await onForge(alice, repo, 1).toMatchObject({ labels: ['weeds'] });
  await button(page, 'Got it').click();

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Assign selected').click();
  await choice(page, bob.login).click();
  await expect(shown(page, '1 item was not changed')).toBeVisible();
  await onForge(alice, repo, 2).toMatchObject({ assignees: [bob.login] });
  await expect(row(page, 'Roof')).not.toContainText('Assigned');

  home.fail(faults.delay(1500), { method: 'PATCH', path: shed.path, times: 1 });
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Close selected').click();
  await expect(shown(page, /^Saving \d of 3$/)).toBeVisible();
  await expect(shown(page, 'Closed 3 items')).toBeVisible();
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Undo').click();
  await expectRows(page, 'Roof', 'Two', 'One');
  await onForge(alice, shed, 1).toMatchObject({ state: 'open' });
});
