import { button, eventually, expect, htmlFrame, shown, test } from './support';
import { comment, composer } from './thread/support';

const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });

test('Next and Previous step through the list, past its first page, in one frame', async ({
  page,
  signIn,
  repo,
}) => {
  for (let plot = 1; plot <= 31; plot++)
    await repo.createIssue(`Plot ${plot}`, { body: `Weed bed ${plot}.` });
  await signIn(`${repo.path}/issues/31`);
  await expect(button(page, 'Close')).toBeVisible();
  await expect(button(page, 'Next')).toHaveCount(0);

  await page.goto('/issues');
  await button(page, 'Created by me').click();
  await shown(page, 'Plot 31').click();
  await expect(button(page, 'Previous')).toBeDisabled();
  await composer(page).fill('Mine to weed');
  await htmlFrame(page)
    .locator('body')
    .evaluate((body) => body.setAttribute('data-kept', 'yes'));

  await button(page, 'Close').click();
  await button(page, 'Next').click();
  await expect(comment(page, 'Weed bed 30.')).toBeVisible();
  await expect(composer(page)).toHaveValue('');
  await button(page, 'Previous').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await expect(composer(page)).toHaveValue('Mine to weed');

  for (let plot = 30; plot >= 1; plot--) {
    await button(page, 'Next').click();
    await expect(heading(page, `Plot ${plot}`)).toBeVisible();
  }
  await expect(comment(page, 'Weed bed 1.')).toBeVisible();
  await expect(htmlFrame(page).locator('body')).toHaveAttribute('data-kept', 'yes');
  await expect(button(page, 'Next')).toBeDisabled();
  await expect(page).toHaveURL(`${repo.path}/issues/1`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/issues');
});

test('beside a tablet’s list, the thread keeps its place and its draft when turned', async ({
  page,
  signIn,
  repo,
}) => {
  await repo.createIssue('Compost', { body: 'Turn it weekly.' });
  await repo.createIssue('Watering rota');
  for (let day = 1; day <= 30; day++)
    await repo.comment(2, `I can take day ${day}. ${'Gladly. '.repeat(20)}`);
  await page.setViewportSize({ width: 1180, height: 820 });
  await signIn('/issues');
  await button(page, 'Created by me').click();
  await shown(page, 'Watering rota').click();
  await composer(page).fill('And the rest?');
  await comment(page, 'day 10.').evaluate((article) => article.scrollIntoView());
  await expect(shown(page, /opened this/)).toBeHidden();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(comment(page, 'day 10.')).toBeInViewport();
  await expect(comment(page, 'day 8.')).not.toBeInViewport();
  await expect(composer(page)).toHaveValue('And the rest?');
  await expect(button(page, 'Back')).toHaveCount(0);

  await button(page, 'Next').click();
  await expect(comment(page, 'Turn it weekly.')).toBeInViewport();
  await expect(page).toHaveURL('/issues');
});

test('opening an item marks it read, and its menu mutes it', async ({ page, signIn, repo, alice, bob }) => {
  await repo.as(bob).createIssue('Hose leaks');
  const unread = async () => (await alice.get('/notifications/new')).new;
  await eventually(unread);
  await signIn(`${repo.path}/issues/1`);
  await expect.poll(unread).toBe(0);

  await button(page, 'More actions').click();
  await button(page, 'Mute').click();
  await expect(shown(page, /^Muted/)).toBeVisible();
  expect((await alice.get(`${repo.path}/issues/1/subscriptions/check`)).subscribed).toBe(false);
  await button(page, 'More actions').click();
  await expect(button(page, 'Unmute')).toBeEnabled();
});
