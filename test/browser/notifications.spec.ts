import type { Page } from '@playwright/test';
import { bumpThread, untilUnread } from '../forge/inbox';
import { button, eventually, expect, expectAccessible, faults, test } from './support';
import { recordNotifications } from './support/tray';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function checkNow(page: Page, outcome: string | RegExp = 'Last checked just now') {
  await tab(page, 'Settings').click();
  await button(page, 'Check now').click();
  await expect(button(page, 'Check now')).toContainText(outcome);
}

test('a new pull request notifies once, opens on a tap, and notifies again on a reply', async ({
  page,
  alice,
  bob,
  repo,
  signIn,
}) => {
  await repo.as(bob).createIssue('Unread before setup');
  await untilUnread(alice, 1);
  const tray = await recordNotifications(page);
  await signIn();
  await expect(button(page, 'Allow notifications')).toBeHidden();

  await repo.as(bob).createPull('Add a rain sensor');
  await untilUnread(alice, 2);
  const message = `${repo.fullName} | Pull request: Add a rain sensor`;
  await checkNow(page);
  expect(await tray.posted()).toEqual([message]);
  await expect(tab(page, 'Inbox')).toContainText('2');
  await checkNow(page);
  expect(await tray.posted()).toEqual([message]);

  await bumpThread(alice, 'Add a rain sensor', () => repo.as(bob).comment(2, 'Ready now'));
  await checkNow(page);
  expect(await tray.posted()).toEqual([message, message]);
  expect(await tray.showing()).toEqual([message]);

  await tray.clickLast();
  await expect(page).toHaveURL(`${repo.path}/pulls/2`);
  await untilUnread(alice, 1);
  await button(page, 'Back').click();
  await expect(button(page, 'Check now')).toBeVisible();
});

test('reading clears a notification, Undo does not bring one, and signing out clears the rest', async ({
  page,
  alice,
  bob,
  repo,
  signIn,
}) => {
  const tray = await recordNotifications(page);
  await signIn();
  for (const title of ['Slugs again', 'Late frost']) await repo.as(bob).createIssue(title);
  await untilUnread(alice, 2);
  await checkNow(page);

  await tab(page, 'Issues').click();
  await page.getByRole('button').filter({ hasText: 'Slugs again' }).click();
  await expect.poll(tray.showing).toEqual([`${repo.fullName} | Issue: Late frost`]);
  await untilUnread(alice, 1);

  await tab(page, 'Inbox').click();
  await button(page, 'Mark all read').click();
  await button(page, 'Undo').click();
  await untilUnread(alice, 1);
  await checkNow(page);
  expect(await tray.posted()).toHaveLength(2);

  await bumpThread(alice, 'Late frost', () => repo.as(bob).comment(2, 'Tonight'));
  await checkNow(page);
  expect(await tray.showing()).toHaveLength(1);
  await button(page, 'Sign out').click();
  await button(page, 'Confirm sign out').click();
  await expect.poll(tray.showing).toEqual([]);
});

test('asks once on the Dashboard, honours the toggles, and tells of releases and failures', async ({
  page,
  alice,
  bob,
  repo,
  home,
  signIn,
}) => {
  const tray = await recordNotifications(page, 'default');
  await signIn();
  await expect(button(page, 'Allow notifications')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not now').click();
  await page.reload();
  await expect(button(page, 'Unread inbox')).toBeVisible();
  await expect(button(page, 'Not now')).toBeHidden();

  await repo.as(bob).createIssue('Slugs again');
  await bob.post(`${repo.path}/releases`, { tag_name: 'v1.0', name: 'First harvest' });
  await untilUnread(alice, 1);
  await eventually(async () =>
    (await alice.get(`/users/${alice.login}/activities/feeds`)).some(
      (row) => row.op_type === 'publish_release',
    ),
  );
  await tab(page, 'Settings').click();
  await button(page, 'Allow notifications').click();
  await expect(page.getByRole('switch', { name: 'Releases' })).toContainText('watched repositories');
  await page.getByRole('switch', { name: 'Issues' }).click();
  await checkNow(page);
  expect(await tray.posted()).toEqual([`${repo.fullName} | Release: First harvest`]);

  home.fail(faults.json(500, { message: '' }), { path: '/notifications?' });
  await checkNow(page, 'failed: The server ran into an error');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await tray.clickLast();
  await expect(page).toHaveURL(`${repo.path}/releases`);
});

test('polls by itself while the app is open', async ({ page, alice, bob, repo, signIn }) => {
  const tray = await recordNotifications(page);
  await page.clock.install();
  await signIn();
  await expect(button(page, 'Unread inbox')).toContainText('0');
  await repo.as(bob).createIssue('Slugs again');
  await untilUnread(alice, 1);

  await page.clock.fastForward('16:00');
  await expect.poll(tray.posted).toEqual([`${repo.fullName} | Issue: Slugs again`]);
  await expect(button(page, 'Unread inbox')).toContainText('1');
});

test('points to the system settings when notifications are denied', async ({ page, signIn }) => {
  await recordNotifications(page, 'denied');
  await signIn('/settings');
  await expect(button(page, 'Enable in system settings')).toBeVisible();
  await expect(button(page, 'Check now')).toBeDisabled();
});
