import type { Page } from '@playwright/test';

/** A list's row, by its title. */
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** The titles of the rows that are mounted, from top to bottom. Recycled rows are in no order in the page. */
export const rowTitles = (page: Page) =>
  page
    .getByRole('button')
    .filter({ hasText: /#\d+ •/ })
    .evaluateAll((rows) =>
      rows
        .map((one) => ({
          top: one.getBoundingClientRect().top,
          title: (one as HTMLElement).innerText.split('\n')[0],
        }))
        .sort((one, other) => one.top - other.top)
        .map(({ title }) => title),
    );

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const choice = (page: Page, name: string) =>
  page.getByRole('dialog').getByLabel(name, { exact: true });
