import { button, eventually, expect, expectAccessible, faults, shown, storedText, test } from './support';

test('tiles count and open their lists, and activity opens its target', async ({
  page,
  signIn,
  alice,
  bob,
  repo,
}) => {
  await repo.as(bob).createIssue('Slugs in bed | three');
  await repo.as(bob).createPull('Add a fence');
  await eventually(async () => (await alice.get('/notifications/new')).new === 2);
  await signIn();

  await expect(button(page, 'My repositories')).toContainText('1');
  await expect(button(page, 'Unread inbox')).toContainText('2');
  await expect(shown(page, `${bob.login} opened pull request #2`)).toBeVisible();
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  await shown(page, 'Slugs in bed | three').click();
  await expect(page).toHaveURL(`${repo.path}/issues/1`);
  for (const [tile, route] of [
    ['My repositories', '/repos'],
    ['Open pull requests', '/pulls'],
    ['Open issues', '/issues'],
    ['Unread inbox', '/inbox'],
  ]) {
    await page.goto('/');
    await button(page, tile).click();
    await expect(page).toHaveURL(route);
  }

  await button(page, 'All').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await button(page, 'Unread inbox').hover();
  await page.mouse.down();
  await expect(button(page, 'Unread inbox')).toHaveCSS('transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)');
  await page.mouse.up();
  await expect(button(page, 'Unread')).toHaveAttribute('aria-pressed', 'true');
});

for (const failure of ['refuses', 'hangs'] as const) {
  test(`acceptance 3: when the primary ${failure}, a refresh loads through the fallback`, async ({
    page,
    signIn,
    alice,
    home,
    away,
  }) => {
    await signIn();
    await expect(button(page, 'My repositories')).toContainText('0');
    await alice.createRepo('shed');
    if (failure === 'refuses') await home.refuse();
    else home.fail(faults.hang());

    await button(page, 'Refresh').click();
    await expect(button(page, 'My repositories')).toContainText('1', { timeout: 15_000 });
    await expect(shown(page, 'Using remote address')).toHaveCount(2);
    await expect(shown(page, 'Using remote address')).toHaveCount(1, { timeout: 15_000 });
    await expect(page.locator(`img[src^="${away.url}/avatars/"]`).first()).toBeVisible();
  });
}

test('offline, saved data opens a week later, and the bar clears by itself', async ({
  page,
  context,
  signIn,
  alice,
  repo,
  home,
  away,
}) => {
  await repo.createIssue('Stake the tomatoes');
  await signIn();
  await expect.poll(() => storedText(page)).toContain('Stake the tomatoes');

  await context.setOffline(true);
  await expect(shown(page, 'Offline, showing saved data')).toBeVisible();
  await expect(button(page, 'New issue')).toBeDisabled();
  await context.setOffline(false);
  await expect(shown(page, 'Offline, showing saved data')).toHaveCount(0);

  for (const relay of [home, away]) relay.fail(faults.hang());
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 3_600_000);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Updating saved data' })).toBeVisible();
  await expect(shown(page, 'Offline, showing saved data')).toBeVisible();
  await expect(shown(page, 'Stake the tomatoes')).toBeVisible();

  await alice.createRepo('shed');
  await away.heal();
  await expect(button(page, 'My repositories')).toContainText('2', { timeout: 15_000 });
  await expect(shown(page, 'Offline, showing saved data')).toHaveCount(0);
});

test('activity from one second is listed newest first', async ({ page, signIn, home, repo }) => {
  const row = (id: number, op_type: string) => ({
    id,
    op_type,
    content: '1|',
    created: '2026-05-01T10:00:00Z',
    act_user: { id: 1, login: 'carol' },
    repo: { full_name: repo.fullName },
  });
  await signIn();
  await expect(shown(page, 'Latest activity')).toBeVisible();
  home.fail(faults.json(200, [row(1, 'close_issue'), row(2, 'reopen_issue')]), { path: '/activities/feeds' });
  await page.reload();
  await expect(page.getByRole('button', { name: /^carol/ })).toHaveText([/reopened/, /closed/]);
});
