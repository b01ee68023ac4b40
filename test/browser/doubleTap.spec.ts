import type { Locator, Page } from '@playwright/test';
import { button, eventually, expect, shown, test } from './support';

async function centreOf(control: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/** Taps twice in one place. Timers of a double tap's length are stretched, so any machine is quick enough. */
async function doubleTap(page: Page, [x, y]: readonly [number, number], between: Locator) {
  const real = await page.evaluateHandle(() => window.setTimeout);
  await real.evaluate((set) => {
    const stretched = (run, ms, ...rest) => set(run, ms > 300 && ms < 400 ? 60_000 : ms, ...rest);
    Object.assign(window, { setTimeout: stretched });
  });
  await page.touchscreen.tap(x, y);
  await real.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
  await expect(between).toBeVisible();
  await page.touchscreen.tap(x, y);
}

test('the second of two quick taps misses whatever came under the finger', async ({
  page,
  signIn,
  repo,
  alice,
  home,
}) => {
  for (let number = 1; number <= 14; number++) await repo.createIssue(`Bed ${number}`);
  for (const name of ['dry', 'shady', 'weedy']) await repo.createLabel(name);
  await signIn(`${repo.path}/issues/1`);
  await expect(button(page, 'Labels')).toBeEnabled();

  await doubleTap(page, await centreOf(button(page, 'Close')), button(page, 'Reopen'));
  await eventually(async () => (await alice.get(`${repo.path}/issues/1`)).state === 'closed');
  await expect(shown(page, 'Closed #1')).toBeVisible();

  await button(page, 'Labels').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expect(button(page, 'Done')).not.toBeFocused();
  await button(page, 'Done').tap();
  await doubleTap(page, await centreOf(button(page, 'Labels')), page.getByRole('checkbox').first());
  await button(page, 'Done').tap();

  await page.getByRole('tab', { name: 'Issues' }).tap();
  await page.getByRole('button', { name: 'Bed 14' }).tap();
  await expect(button(page, 'Next')).toBeEnabled();
  const [close, next] = [await centreOf(button(page, 'Close')), await centreOf(button(page, 'Next'))];
  await button(page, 'Back').tap();
  await page.getByRole('button', { name: 'Bed 14' }).tap({ trial: true });
  await doubleTap(page, close, button(page, 'Close'));
  await expect(button(page, 'Close')).toBeEnabled();

  const opened = Number(page.url().split('/').at(-1));
  const stepped = page.locator('body', { has: page.getByRole('heading', { name: `Bed ${opened - 1}` }) });
  await doubleTap(page, next, stepped.getByRole('button', { name: 'Next', disabled: false }));
  await expect(page).toHaveURL(`${repo.path}/issues/${opened - 2}`);
  const edits = home.requests.filter(({ method, path }) => method !== 'GET' && /issues\/[1-9]/.test(path));
  expect(edits.map(({ body }) => JSON.parse(body))).toEqual([{ state: 'closed' }]);
});
