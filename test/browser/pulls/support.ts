import { expect, type Page } from '@playwright/test';
import { createCheckout, numberedLines, type Tree } from '../../forge/checkout';
import { eventually } from '../../forge/client';
import type { Account, Repo } from '../../forge/seed';
import { button, connect, expectAccessible, field, test as base } from '../support';

/** Signs in with the primary address alone, so that a slow probe cannot lead a call past its faults. */
export const test = base.extend({
  signIn: ({ page, alice, home }, provide) =>
    provide(async (route) => {
      await connect(page, { address: home.url, token: alice.token });
      if (route) await page.goto(route);
      return page;
    }),
});

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const conversation = (page: Page) => page.frameLocator('iframe[title="Conversation"]');
export const diff = (page: Page) => page.frameLocator('iframe[title="Files changed"]');

/** The diff's row that shows exactly this code. */
export const line = (page: Page, code: string) =>
  diff(page)
    .locator('.line')
    .filter({ has: diff(page).getByText(code, { exact: true }) });

export async function commentOn(page: Page, code: string, words: string) {
  await line(page, code).click();
  await field(page, 'Line comment').fill(words);
  await button(page, 'Add to review').click();
}

export const beds = numberedLines(30, 'bed');
export const changedBeds = beds.replace('bed 10\n', 'beans\nsquash\n');

/** Pull request #1 by `author`, which replaces line 10 of beds.txt with two lines. */
export async function proposeBeans(repo: Repo, author: Account, fields = {}) {
  await repo.commit({ 'beds.txt': beds });
  const pull = await repo
    .as(author)
    .createPull('Plant beans', { 'beds.txt': changedBeds }, { head: 'beans', ...fields });
  return { head: pull.head.sha as string, route: `${repo.path}/pulls/1` };
}

/** Pull request #1 from two commits of real git. */
export async function proposeWithGit(
  forge: { url: string },
  repo: Repo,
  author: Account,
  before: Tree,
  after: Tree,
  options = {},
) {
  const checkout = createCheckout();
  const url = `${forge.url}/${repo.fullName}.git`;
  checkout.commit(before);
  checkout.push(url, author.token, 'trunk');
  checkout.commit(after, options);
  checkout.push(url, author.token, 'change');
  checkout.remove();
  const proposal = { title: 'Rework the garden', base: 'trunk', head: 'change' };
  await eventually(async () => (await author.request('POST', `${repo.path}/pulls`, proposal)).status === 201);
  return `${repo.path}/pulls/1`;
}

/** Pushes to the pull request, and waits until its diff has the commit. */
export async function pushToPull(repo: Repo, reader: Account, files: Tree) {
  const sha = await repo.commit(files, { branch: 'beans' });
  await eventually(async () => (await reader.get(`${repo.path}/git/refs/pull/1/head`))[0].object.sha === sha);
  return sha;
}

export const whenMergeable = (repo: Repo, reader: Account) =>
  eventually(async () => (await reader.get(`${repo.path}/pulls/1`)).mergeable);

/** The reviews of pull request #1 as `reader` gets them, each with its line comments. */
export async function reviewsOf(repo: Repo, reader: Account) {
  const path = `${repo.path}/pulls/1/reviews`;
  return Promise.all(
    (await reader.get(path)).map(async ({ id, state, body, commit_id }) => ({
      state,
      body,
      commit: commit_id,
      comments: (await reader.get(`${path}/${id}/comments`))
        .sort((one, other) => one.id - other.id)
        .map((comment) => [comment.path, comment.original_position, comment.position, comment.body]),
    })),
  );
}

export async function expectSubmitted(page: Page) {
  await expect(tab(page, 'Conversation')).toHaveAttribute('aria-selected', 'true');
}

export async function expectAccessibleInBoth(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}
