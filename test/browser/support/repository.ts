import { expect, type Page } from '@playwright/test';
import type { Repo } from '../../forge/seed';
import { expectAccessible } from './accessibility';

export const openSection = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Repository sections' }).getByRole('tab', { name, exact: true }).click();

export const fileRoute = (repo: Repo, path: string, ref = '') =>
  `${repo.path}/file?path=${encodeURIComponent(path)}${ref && `&ref=${encodeURIComponent(ref)}`}`;

/** The first visible text that contains these words. */
export const phrase = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const card = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export async function expectAccessibleInBothSchemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(() => expectAccessible(page)).toPass();
  }
}

/** The address that an action opens in the system browser. */
export async function addressOpenedBy(page: Page, action: () => Promise<void>) {
  await page.evaluate(() => {
    window.open = (url) => ((document.body.dataset.opened = String(url)), null);
    delete document.body.dataset.opened;
  });
  await action();
  return page.locator('body[data-opened]').getAttribute('data-opened');
}
