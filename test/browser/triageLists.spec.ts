import type { Page } from '@playwright/test';
import { button, eventually, expect, expectAccessible, faults, field, test, unique, shown } from './support';
import { choice, row, rowTitles, tab } from './support/rows';

const expectRows = (page: Page, ...titles: string[]) => expect.poll(() => rowTitles(page)).toEqual(titles);

async function pick(page: Page, chip: string, option: string) {
  await button(page, chip).click();
  await choice(page, option).click();
}

test('rows say what there is to know, in light and dark and on a narrow phone', async ({
  repo,
  alice,
  bob,
  signIn,
}) => {
  const bug = await repo.createLabel('bug', '#d73a4a');
  await repo.createIssue('Hose <b>leaks</b>', { labels: [bug.id], assignees: [bob.login] });
  await repo.comment(1, 'Still dripping');
  await repo.createPull('WIP: Drip feed');
  await repo.createPull('Add a timer');
  await repo.createIssue('Gate squeaks');
  await eventually(
    async () => (await bob.request('POST', `${repo.path}/pulls/3/merge`, { Do: 'merge' })).status === 200,
  );
  const page = await signIn('/issues');

  const hose = row(page, 'Hose <b>leaks</b>');
  await expect(hose).toHaveAccessibleName(
    new RegExp(`^Open Hose <b>leaks</b> ${repo.fullName} #1 • .* 1 comment bug Assigned to ${bob.login}$`),
  );
  await expect(shown(page, '2 open issues')).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await repo.as(bob).comment(4, 'Needs oil');
  await eventually(async () =>
    (await alice.get('/notifications')).some(({ subject }: any) => subject.title === 'Gate squeaks'),
  );
  await page.reload();
  await expect(row(page, 'Gate squeaks')).toHaveAccessibleName(/^Open Unread/);

  await hose.click();
  await field(page, 'Write a comment').fill('Half a thought');
  await button(page, 'Back').click();
  await expect(hose).toContainText('Unsent comment');

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(tab(page, 'Closed')).toBeInViewport({ ratio: 1 });
  await expect(hose).toBeInViewport({ ratio: 1 });

  await tab(page, 'Pull requests').click();
  await expect(row(page, 'WIP: Drip feed')).toHaveAccessibleName(/^Draft/);
  await tab(page, 'Closed').click();
  await expect(row(page, 'Add a timer')).toHaveAccessibleName(/^Merged/);
  await expect(button(page, 'Reopen #3')).toHaveCount(0);
});

test('filters narrow the list, outlive a restart and clear with one tap', async ({
  repo,
  alice,
  bob,
  signIn,
}) => {
  const org = unique('allotment');
  await alice.post('/orgs', { username: org, visibility: 'private' });
  const shed = await alice.createRepo('shed', { org });
  const urgent = await alice.post(`/orgs/${org}/labels`, { name: 'urgent', color: '#ff0000' });
  const bug = await repo.createLabel('bug');
  await repo.createLabel('slugs, snails');
  await repo.createIssue('Mine', { labels: [bug.id] });
  await repo.as(bob).createIssue('For me', { assignees: [alice.login] });
  await repo.as(bob).createIssue('About me', { body: `Ask @${alice.login}` });
  await shed.createIssue('Roof', { labels: [urgent.id] });
  await repo.as(bob).createPull('Please look', undefined, { reviewers: [alice.login] });
  await repo.as(bob).createPull('No hurry');
  const page = await signIn('/issues');
  const clear = () => button(page, 'Clear filters').click();

  const toggles = {
    'Created by me': ['Roof', 'Mine'],
    'Assigned to me': ['For me'],
    Mentioned: ['About me'],
  };
  for (const [name, titles] of Object.entries(toggles)) {
    await button(page, name).click();
    await expectRows(page, ...titles);
    await pick(page, 'Repository', repo.fullName);
    await expectRows(page, titles.at(-1)!);
    await clear();
  }

  await pick(page, 'Owner', org);
  await button(page, 'Updated this week').click();
  await page.reload();
  await expectRows(page, 'Roof');
  await expect(shown(page, '1 open issue')).toBeVisible();
  await tab(page, 'Dashboard').click();
  await button(page, 'Open issues').click();
  await expect(shown(page, '4 open issues')).toBeVisible();

  await button(page, 'Label').click();
  await expect(choice(page, 'slugs, snails')).toBeDisabled();
  await choice(page, 'bug').click();
  await expectRows(page, 'Mine');
  // The forge would list everything for a label that this repository lacks.
  await pick(page, 'Repository', shed.fullName);
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await expect(button(page, 'Owner')).toBeDisabled();
  await clear();
  await pick(page, 'Label', 'urgent');
  await expectRows(page, 'Roof');
  await pick(page, 'Repository', shed.fullName);
  await expect(shown(page, 'The label filter was cleared')).toBeVisible();

  await tab(page, 'Pull requests').click();
  await button(page, 'Review requested').click();
  await expectRows(page, 'Please look');
  await expect(button(page, 'Repository')).toBeDisabled();
  await clear();
  await pick(page, 'Repository', repo.fullName);
  await expect(button(page, 'Review requested')).toBeDisabled();
});

test('search finds prefixes, bodies, numbers and links, also offline', async ({
  repo,
  alice,
  home,
  away,
  signIn,
}) => {
  await repo.createIssue('Authentication fails');
  await repo.createIssue('Gate', { body: 'The hinge is rusty' });
  await repo.createIssue('Old fence', { closed: true });
  await repo.createIssue('Pond', { body: 'Frogs' });
  await eventually(async () => (await alice.get('/repos/issues/search?q=frogs')).length);
  const page = await signIn('/issues');
  const search = field(page, 'Search');
  await expect(row(page, 'Gate')).toBeVisible();

  const cases = [
    [' AUTH ', 'Authentication fails'],
    ['#3', 'Old fence'],
    [`${repo.fullName}#2`, 'Gate'],
    [`${away.url}/${repo.fullName}/issues/3#issuecomment-1`, 'Old fence'],
    ['rusty', 'Gate'],
  ];
  for (const [text, title] of cases) {
    await search.fill(text);
    await expect(shown(page, '1 found')).toBeVisible();
    await expectRows(page, title);
  }
  await search.fill(`${repo.fullName}#99`);
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  home.fail(faults.delay(1000), { path: 'q=hinge' });
  await search.fill('hinge');
  const late = await eventually(async () => home.seen({ path: 'q=hinge' })[0]);
  await search.fill('frogs');
  await eventually(async () => late.forwarded);
  await expectRows(page, 'Pond');

  await Promise.all([home.refuse(), away.refuse()]);
  await page.reload();
  await search.fill('auth');
  await expect(shown(page, '1 found in saved data')).toBeVisible();
  await expectRows(page, 'Authentication fails');
  await expect(button(page, 'New issue')).toBeDisabled();
});

test('a long list pages without gaps while it changes, and keeps its place on a tablet', async ({
  repo,
  alice,
  home,
  signIn,
}) => {
  for (let number = 1; number <= 70; number++) await repo.createIssue(`Bed ${number}`);
  home.fail(faults.json(500, { message: '' }), { path: /type=issues/ });
  const page = await signIn('/issues');
  await expect(shown(page, 'The server ran into an error')).toBeVisible();
  await home.heal();
  await button(page, 'Try again').click();
  await expect(shown(page, '70 open issues')).toBeVisible();

  for (const number of [70, 69, 68]) await alice.patch(`${repo.path}/issues/${number}`, { state: 'closed' });
  const seen = new Set<string>();
  await page.mouse.move(200, 500);
  while (!seen.has('Bed 1')) {
    const titles = await rowTitles(page);
    expect(new Set(titles).size).toBe(titles.length);
    expect(titles.length).toBeLessThan(25);
    // Scrolling may outrun drawing on a busy machine, and then goes back for the rows that it passed.
    const joins = seen.size === 0 || titles.some((title) => seen.has(title));
    if (joins) titles.forEach((title) => seen.add(title));
    await page.mouse.wheel(0, joins ? 300 : -300);
  }
  const stillOpen = Array.from({ length: 67 }, (_, index) => `Bed ${index + 1}`);
  expect(stillOpen.filter((title) => !seen.has(title))).toEqual([]);

  await page.setViewportSize({ width: 1024, height: 768 });
  await row(page, 'Bed 4').click();
  await field(page, 'Write a comment').fill('Needs mulch');
  await page.setViewportSize({ width: 700, height: 768 });
  await expect(button(page, 'Back')).toBeVisible();
  await expect(field(page, 'Write a comment')).toHaveValue('Needs mulch');
  await expect(row(page, 'Bed 4')).toBeHidden();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(row(page, 'Bed 4')).toHaveAttribute('aria-pressed', 'true');
  await expect(field(page, 'Write a comment')).toHaveValue('Needs mulch');

  await page.setViewportSize({ width: 700, height: 768 });
  await button(page, 'Back').click();
  await expect(row(page, 'Bed 4')).toBeInViewport();
  await expect(page).toHaveURL(/\/issues$/);
});

test("a repository's own list holds only its items, and starts new issues there", async ({
  repo,
  alice,
  signIn,
}) => {
  await repo.createIssue('Hose');
  await repo.createPull('Add a timer');
  await (await alice.createRepo('shed')).createIssue('Roof');
  const page = await signIn(repo.path);
  const sections = page.getByRole('tablist', { name: 'Repository sections' });

  await sections.getByRole('tab', { name: /^(PRs|Pull requests)$/ }).click();
  await expectRows(page, 'Add a timer');
  await expect(button(page, 'Review requested')).toBeDisabled();
  await sections.getByRole('tab', { name: 'Issues' }).click();
  await expectRows(page, 'Hose');
  await button(page, 'New issue').click();
  await expect(button(page, 'Repository')).toContainText(repo.fullName);
});
