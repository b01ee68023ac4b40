import { button, expect, htmlFrame, test } from './support';

test('a touch presses once, and each thread opened by one gets a working frame', async ({
  page,
  signIn,
  repo,
}) => {
  for (const crop of ['Beans', 'Peas']) await repo.createIssue(crop, { body: `Water the ${crop}` });
  await signIn('/issues');
  const chip = button(page, 'Created by me');
  for (const pressed of ['true', 'false', 'true']) {
    await chip.tap();
    await expect(chip).toHaveAttribute('aria-pressed', pressed);
  }

  for (const [crop, number] of [
    ['Beans', 1],
    ['Peas', 2],
  ]) {
    // The frame that was loaded ahead is the page's only other one.
    await expect
      .poll(() =>
        page
          .locator('iframe')
          .count()
          .then((inPage) => page.frames().length - inPage),
      )
      .toBe(2);
    await page.getByRole('button', { name: String(crop) }).tap();
    await expect(htmlFrame(page).getByText(`Water the ${crop}`)).toBeVisible();
    await expect(page).toHaveURL(`${repo.path}/issues/${number}`);
    await button(page, 'Back').tap();
    await expect(page).toHaveURL('/issues');
  }
});

test('a row dragged with a mouse is not opened as well', async ({ page, signIn, repo }) => {
  await repo.createIssue('Beans');
  await signIn('/issues');
  const row = page.getByRole('button', { name: 'Beans' });
  await row.hover();
  const { y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(110, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Close #1').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(page).toHaveURL('/issues');
});
