import type { Page } from '@playwright/test';
import { bumpThread, threadTitled, unreadTitles, untilUnread } from '../forge/inbox';
import { button, connect, expect, expectAccessible, faults, readScopes, swipe, test } from './support';

const row = (page: Page, title: string) => page.getByRole('button').filter({ hasText: title });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const expectCount = (page: Page, count: number) =>
  expect(tab(page, 'Inbox')).toHaveText(new RegExp(`^\\D*${count || ''}\\D*$`));

test('groups threads, says why they concern me, and agrees with the tab and the tile', async ({
  page,
  alice,
  bob,
  repo,
  home,
  signIn,
}) => {
  const shed = await alice.createRepo('shed');
  await shed.addCollaborator(bob);
  await repo.as(bob).createIssue('Slugs again');
  await shed.as(bob).createIssue('Oil the hinges', { assignees: [alice.login] });
  await repo.as(bob).createIssue('Which beans?', { body: `@${alice.login} any idea?` });
  await repo.as(bob).createPull('Add a rain sensor', undefined, { reviewers: [alice.login] });
  await repo.createIssue('Plan the beds');
  await repo.as(bob).comment(4, 'Gladly');
  await untilUnread(alice, 5);

  await signIn();
  await expect(button(page, 'Unread inbox')).toContainText('5');
  await button(page, 'Unread inbox').click();
  await expectCount(page, 5);
  await expect(page.getByRole('heading', { name: repo.fullName })).toHaveCount(1);
  await expect(page.getByRole('heading', { name: shed.fullName })).toHaveCount(1);
  await expect(row(page, 'Add a rain sensor')).toContainText(/#3 • .*Review requested/);
  await expect(row(page, 'Oil the hinges')).toContainText('Assigned');
  await expect(row(page, 'Which beans?')).toContainText('Mentioned');
  await expect(row(page, 'Plan the beds')).toContainText('Mine');
  expect(home.seen({ path: /issues\/search.*state=all/ })).toHaveLength(4);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await expect.poll(() => home.seen({ path: '/timeline' }).length).toBeGreaterThan(0);
  expect(await unreadTitles(alice), 'reading ahead marks nothing read').toHaveLength(5);

  await row(page, 'Which beans?').click();
  await expect(page).toHaveURL(`${repo.path}/issues/2`);
  await untilUnread(alice, 4);
  await button(page, 'Back').click();
  await expect(row(page, 'Which beans?')).toBeHidden();
  await expectCount(page, 4);

  await button(page, 'Needs me').click();
  await expect(row(page, 'Slugs again')).toBeHidden();
  await button(page, 'Mark all read').click();
  await expect.poll(() => unreadTitles(alice)).toEqual(['Slugs again']);
  await expectCount(page, 1);

  await button(page, 'All').click();
  await expect(row(page, 'Which beans?')).toBeVisible();
  await repo.as(bob).createIssue('Late frost');
  await untilUnread(alice, 2);
  await button(page, 'Refresh').click();
  await expect(row(page, 'Late frost')).toBeVisible();
  await expectCount(page, 2);
});

test('a swipe marks read and can be undone, and a failure puts the row back', async ({
  page,
  alice,
  bob,
  repo,
  home,
  signIn,
}) => {
  await repo.as(bob).createIssue('Slugs again');
  await untilUnread(alice, 1);
  await signIn('/inbox');

  await swipe(row(page, 'Slugs again'), 'left');
  await expect(shown(page, 'All caught up')).toBeVisible();
  await untilUnread(alice, 0);
  await expectCount(page, 0);
  await button(page, 'Undo').click();
  await untilUnread(alice, 1);
  await expectCount(page, 1);

  home.fail(faults.json(500, { message: '' }), { method: 'PATCH', path: '/notifications' });
  await swipe(row(page, 'Slugs again'), 'left');
  await expect(shown(page, 'The server ran into an error')).toBeVisible();
  await expect(row(page, 'Slugs again')).toBeVisible();
  await expectCount(page, 1);
});

test('Mark all read takes unread pages too, spares the pinned and the new, and can be undone', async ({
  page,
  alice,
  bob,
  repo,
  home,
  signIn,
}) => {
  for (let number = 1; number <= 66; number++) await repo.as(bob).createIssue(`Weed bed ${number}.`);
  await untilUnread(alice, 66);
  await alice.patch(
    `/notifications/threads/${(await threadTitled(alice, 'Weed bed 66.')).id}?to-status=pinned`,
  );
  await signIn();
  await tab(page, 'Inbox').click();
  await expect(row(page, 'Weed bed 66.')).toContainText('Pinned');
  await expectCount(page, 65);
  // Reading ahead and the reasons both follow the tab's own refresh.
  await expect.poll(() => home.seen({ path: 'review_requested=true' }).length).toBeGreaterThan(0);
  await expect.poll(() => home.seen({ path: '/timeline' }).length).toBeGreaterThan(1);

  await repo.as(bob).createIssue('Late frost');
  await bumpThread(alice, 'Weed bed 65.', () => repo.as(bob).comment(65, 'More nettles'));
  await untilUnread(alice, 66);
  await button(page, 'Mark all read').click();
  await expect.poll(() => unreadTitles(alice)).toEqual(['Late frost', 'Weed bed 65.']);
  await expectCount(page, 2);
  await button(page, 'Undo').click();
  await untilUnread(alice, 66);
  await expectCount(page, 66);
  expect((await alice.get('/notifications?status-types=pinned')).length).toBe(1);
});

test('pages past rows that are of an unknown type or lead nowhere', async ({
  page,
  alice,
  bob,
  repo,
  home,
  signIn,
}) => {
  for (let number = 1; number <= 35; number++) await repo.as(bob).createIssue(`Weed bed ${number}.`);
  await untilUnread(alice, 35);
  const last = (await alice.get('/notifications?page=2&limit=30')).at(-1).subject.title;
  home.fail(
    async ({ forward, send }) => {
      const reply = await forward();
      const [first, second, third, , ...rest] = JSON.parse(reply.body.toString());
      const odd = [
        { ...first, subject: { type: 'Harvest', title: 'A new kind' } },
        { ...second, repository: null },
        { ...third, subject: null },
        null,
      ];
      const { 'content-length': _length, ...headers } = reply.headers;
      await send({ ...reply, headers, body: Buffer.from(JSON.stringify([...odd, ...rest])) });
    },
    { path: /\/notifications\?.*pinned.*page=1&limit=30/ },
  );
  await signIn('/inbox');

  await expect(row(page, 'A new kind')).toContainText('Notification');
  await page.mouse.move(200, 400);
  for (const wanted of [page.getByRole('heading', { name: 'Unavailable repository' }), row(page, last)]) {
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(wanted).toBeVisible({ timeout: 300 });
    }).toPass();
  }
});

test('mutes a thread, and watches or unwatches its repository', async ({
  page,
  alice,
  bob,
  repo,
  signIn,
}) => {
  await repo.as(bob).createIssue('Slugs again');
  await untilUnread(alice, 1);
  await signIn('/inbox');
  const follows = async () => (await alice.get(`${repo.path}/issues/1/subscriptions/check`)).subscribed;
  const watches = async () => (await alice.request('GET', `${repo.path}/subscription`)).status === 200;

  for (const [command, look, expected] of [
    ['Mute', follows, false],
    ['Unmute', follows, true],
    ['Unwatch repository', watches, false],
    ['Watch repository', watches, true],
  ] as const) {
    await button(page, 'More for #1').click();
    await button(page, command).click();
    await expect.poll(look).toBe(expected);
  }
});

test('a token that cannot write notifications still opens items', async ({
  page,
  alice,
  bob,
  repo,
  home,
}) => {
  await repo.as(bob).createIssue('Slugs again');
  await untilUnread(alice, 1);
  await connect(page, { address: home.url, token: await alice.createToken(readScopes) });
  await tab(page, 'Inbox').click();

  await expect(button(page, 'Mark all read')).toBeDisabled();
  await row(page, 'Slugs again').click();
  await expect(page).toHaveURL(`${repo.path}/issues/1`);
  await expect(button(page, 'Open in browser')).toBeVisible();
  await expect(shown(page, 'Permission denied')).toBeHidden();
  await expectCount(page, 1);
});

test('a tablet shows the item beside the list, and keeps its row while it is open', async ({
  page,
  alice,
  bob,
  repo,
  signIn,
}) => {
  await repo.as(bob).createIssue('Slugs again');
  await untilUnread(alice, 1);
  await page.setViewportSize({ width: 1024, height: 768 });
  await signIn('/inbox');

  await row(page, 'Slugs again').click();
  await expect(button(page, 'Open in browser')).toBeVisible();
  await untilUnread(alice, 0);
  await repo.as(bob).createIssue('Late frost');
  await untilUnread(alice, 1);
  await button(page, 'Refresh').click();
  await expect(row(page, 'Late frost')).toBeVisible();
  await expect(row(page, 'Slugs again')).toHaveAttribute('aria-pressed', 'true');
  await expect(page).toHaveURL('/inbox');
});

test('an issue list shows unread activity that is past the first page of the inbox', async ({
  page,
  alice,
  bob,
  repo,
  signIn,
}) => {
  const shed = await alice.createRepo('shed');
  await shed.addCollaborator(bob);
  await shed.as(bob).createIssue('Oil the hinges', { assignees: [alice.login] });
  const { updated_at } = await threadTitled(alice, 'Oil the hinges');
  await expect.poll(Date.now).toBeGreaterThan(Date.parse(updated_at) + 2000);
  for (let number = 1; number <= 32; number++) await repo.as(bob).createIssue(`Weed bed ${number}.`);
  await untilUnread(alice, 33);
  await signIn('/issues');

  await button(page, 'Assigned to me').click();
  await expect(row(page, 'Oil the hinges').getByRole('img', { name: /unread/i })).toBeVisible();
  await row(page, 'Oil the hinges').click();
  await untilUnread(alice, 32);
  await expectCount(page, 32);
});
