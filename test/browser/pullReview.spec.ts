import {
  changedBeds,
  commentOn,
  conversation,
  diff,
  expectAccessibleInBoth,
  expectSubmitted,
  line,
  proposeBeans,
  pushToPull,
  radio,
  reviewsOf,
  tab,
  test,
} from './pulls/support';
import { button, expect, faults, field } from './support';

test('Request changes needs a summary, and each verdict reaches the forge and the conversation', async ({
  repo,
  bob,
  signIn,
}) => {
  const { head, route } = await proposeBeans(repo, bob);
  const page = await signIn(route);

  await tab(page, 'Review').click();
  await radio(page, 'Request changes').click();
  await field(page, 'Review summary').fill('  ');
  await expect(button(page, 'Submit review')).toBeDisabled();
  await expect(page.getByText('Say in the summary what should change')).toBeVisible();
  await field(page, 'Review summary').fill('Too close to the **fence**');
  await button(page, 'Submit review').dblclick();
  await expectSubmitted(page);
  await expect(conversation(page).locator('article', { hasText: 'Too close to the fence' })).toContainText(
    'Requested changes',
  );

  await tab(page, 'Review').click();
  await expect(field(page, 'Review summary')).toHaveValue('');
  await radio(page, 'Approve').click();
  await button(page, 'Submit review').click();
  await expectSubmitted(page);
  await expect(conversation(page).locator('.glance')).toContainText('Approved');
  await expect(conversation(page).locator('article', { hasText: 'Too close' })).toContainText('Dismissed');

  expect(await reviewsOf(repo, bob)).toEqual([
    { state: 'REQUEST_CHANGES', body: 'Too close to the **fence**', commit: head, comments: [] },
    { state: 'APPROVED', body: '', commit: head, comments: [] },
  ]);
});

test('line comments survive a restart, half-typed too, and land on their lines', async ({
  repo,
  bob,
  signIn,
}) => {
  const { head, route } = await proposeBeans(repo, bob);
  const page = await signIn(route);
  await tab(page, 'Files changed').click();
  await commentOn(page, 'bed 10', 'Why drop this bed?');
  await commentOn(page, 'squash', 'A slip');
  await line(page, 'squash').click();
  await field(page, 'Line comment').fill('Squash needs room');
  // Tapping another line keeps what was typed.
  await line(page, 'bed 12').click();
  await field(page, 'Line comment').fill('Half a thou');
  await expect(diff(page).locator('.remarks')).toHaveText([/Draft.*Why drop/s, /Draft.*Squash needs room/s]);
  await expectAccessibleInBoth(page);

  await page.reload();
  await tab(page, 'Files changed').click();
  await expect(field(page, 'Line comment')).toHaveValue('Half a thou');
  await tab(page, 'Review').click();
  await button(page, 'Delete comment on beds.txt • Line 11').click();
  await button(page, 'Undo').click();
  await expectAccessibleInBoth(page);
  await button(page, 'Submit review').click();
  await expectSubmitted(page);

  const comments = [
    ['beds.txt', 10, 0, 'Why drop this bed?'],
    ['beds.txt', 0, 11, 'Squash needs room'],
    ['beds.txt', 0, 13, 'Half a thou'],
  ];
  expect(await reviewsOf(repo, bob)).toEqual([{ state: 'COMMENT', body: '', commit: head, comments }]);
  await expect(conversation(page).locator('.remarks', { hasText: 'Squash needs room' })).toContainText(
    '+squash',
  );

  await tab(page, 'Files changed').click();
  await expect(line(page, 'bed 10').locator('+ .remarks')).toContainText('Why drop this bed?');
  await expect(line(page, 'bed 12').locator('+ .remarks')).toContainText('Half a thou');
  await expect(diff(page).getByText('Draft')).toHaveCount(0);
});

test('new commits are named before submitting, and no comment lands on other code', async ({
  repo,
  bob,
  signIn,
}) => {
  const { head, route } = await proposeBeans(repo, bob);
  const page = await signIn(route);
  await tab(page, 'Files changed').click();
  await commentOn(page, 'beans', 'Stays put');
  await commentOn(page, 'squash', 'About the squash');
  await pushToPull(repo, bob, { 'beds.txt': changedBeds.replace('squash', 'peas\nsquash') });

  await button(page, 'Refresh item').click();
  await expect(page.getByText('New commits arrived', { exact: true })).toBeVisible();
  await page.reload();
  await tab(page, 'Files changed').click();
  await expect(button(page, 'Show new commits')).toBeVisible();
  await expect(line(page, 'squash').locator('+ .remarks')).toContainText('About the squash');
  await expect(line(page, 'peas')).toHaveCount(0);

  await tab(page, 'Review').click();
  await radio(page, 'Approve').click();
  await button(page, 'Submit review').click();
  await expect(page.getByText('New commits arrived since you loaded the diff')).toBeVisible();
  await expect(page.getByText('1 comment is on a line that has moved')).toBeVisible();
  expect(await reviewsOf(repo, bob)).toEqual([]);
  await button(page, 'Submit anyway').click();
  await expectSubmitted(page);

  const [review] = await reviewsOf(repo, bob);
  expect(review).toMatchObject({
    state: 'APPROVED',
    commit: head,
    comments: [['beds.txt', 0, 10, 'Stays put']],
  });
  expect(review.body).toMatch(
    new RegExp(`beds.txt, line 11 at ${head.slice(0, 7)}.*\\+squash\n\`{3}\n\nAbout the squash$`, 's'),
  );
  await expect(conversation(page).locator('.glance')).toContainText('Stale');

  await tab(page, 'Files changed').click();
  await button(page, 'Show new commits').click();
  await expect(line(page, 'peas')).toBeVisible();
});

test('a diff that changed during its download is shown under its own commit', async ({
  repo,
  bob,
  home,
  signIn,
}) => {
  const { route } = await proposeBeans(repo, bob);
  let pushed = '';
  const pushFirst = async ({ forward, send }) => {
    pushed = await pushToPull(repo, bob, { 'beds.txt': `pushed late\n${changedBeds}` });
    await send(await forward());
  };
  home.fail(pushFirst, { path: '.diff', times: 1 });
  const page = await signIn(route);
  await tab(page, 'Files changed').click();
  await expect.poll(() => home.seen({ path: '.diff' }).length).toBeGreaterThan(1);
  await commentOn(page, 'pushed late', 'Seen');
  await tab(page, 'Review').click();
  await button(page, 'Submit review').click();
  await expectSubmitted(page);
  expect(await reviewsOf(repo, bob)).toMatchObject([
    { commit: pushed, comments: [['beds.txt', 0, 1, 'Seen']] },
  ]);
});

test("one's own pull request: the refusal is shown as it comes, and a lost reply doubles nothing", async ({
  repo,
  alice,
  bob,
  home,
  signIn,
}) => {
  const { route } = await proposeBeans(repo, alice);
  const page = await signIn(route);
  await tab(page, 'Review').click();
  await radio(page, 'Approve').click();
  await field(page, 'Review summary').fill('Looks right to me');
  await button(page, 'Submit review').click();
  await expect(page.getByText('approve your own pull is not allowed')).toBeVisible();
  await expect(field(page, 'Review summary')).toHaveValue('Looks right to me');

  await radio(page, 'Comment').click();
  home.fail(faults.loseReply(), { method: 'POST', path: '/reviews', times: 1 });
  await button(page, 'Submit review').click();
  await expectSubmitted(page);
  expect(await reviewsOf(repo, bob)).toMatchObject([{ state: 'COMMENT', body: 'Looks right to me' }]);
});

test('a pending review is shown before it goes out, and a reply that is still pending is a failure', async ({
  repo,
  alice,
  bob,
  home,
  signIn,
}) => {
  const { route } = await proposeBeans(repo, bob);
  const page = await signIn(route);
  await tab(page, 'Files changed').click();
  await commentOn(page, 'squash', 'From the phone');
  await tab(page, 'Review').click();
  await radio(page, 'Approve').click();
  await field(page, 'Review summary').fill('Fine');

  const begun = {
    event: 'PENDING',
    body: 'Notes',
    comments: [{ path: 'beds.txt', new_position: 10, body: 'From the desk' }],
  };
  await alice.post(`${repo.path}/pulls/1/reviews`, begun);
  await button(page, 'Submit review').click();
  await expect(page.getByText('You have a pending review on the server')).toBeVisible();
  await expect(page.getByText('From the desk')).toBeVisible();
  expect(await reviewsOf(repo, bob)).toEqual([]);

  const keepPending = async (exchange) => {
    const stored = await alice.post(`${repo.path}/pulls/1/reviews`, {
      ...JSON.parse(exchange.request.body),
      event: 'PENDING',
    });
    await faults.json(200, stored)(exchange);
  };
  home.fail(keepPending, { method: 'POST', path: '/reviews', times: 1 });
  await expect(button(page, 'Submit review')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Submit review').click();
  await expect(page.getByText('The server kept the review as pending')).toBeVisible();
  await expect(page.getByText('From the phone')).toHaveCount(2);

  await button(page, 'Submit review').click();
  await expectSubmitted(page);
  const comments = [
    ['beds.txt', 0, 10, 'From the desk'],
    ['beds.txt', 0, 11, 'From the phone'],
  ];
  expect(await reviewsOf(repo, bob)).toMatchObject([{ state: 'APPROVED', body: 'Fine', comments }]);
  await expect(conversation(page).locator('article', { hasText: 'From the desk' })).toHaveCount(1);
});
