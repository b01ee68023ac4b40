import type { Locator, Page } from '@playwright/test';

/** The visible button with exactly this name. */
export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

/** The visible field with exactly this label. Screens lower in a stack stay mounted, hence the filter. */
export const field = (within: Page | Locator, name: string) =>
  within.getByLabel(name, { exact: true }).filter({ visible: true });

/** The sandboxed frame that shows Markdown, code or a diff on the screen in front. */
export const htmlFrame = (page: Page) => page.locator('iframe:visible').last().contentFrame();

/** Visible text that is exactly this, or matches the pattern. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });
