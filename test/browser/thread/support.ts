import type { Page } from '@playwright/test';
import type { Account, Repo } from '../../forge/seed';
import { button, field, htmlFrame } from '../support';

export const composer = (page: Page) => field(page, 'Write a comment');

/** The comment in the thread that holds this text. */
export const comment = (page: Page, text: string) =>
  htmlFrame(page).getByRole('article').filter({ hasText: text });

export async function chooseForComment(page: Page, text: string, command: string) {
  await comment(page, text)
    .getByRole('button', { name: /^Options for/ })
    .click();
  await button(page, command).click();
}

export async function storedComments(account: Account, repo: Repo, number = 1): Promise<string[]> {
  return (await account.get(`${repo.path}/issues/${number}/comments`)).map(({ body }) => body);
}

/** One red pixel. */
export const png = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** Attaches a file to the issue or comment at an API path. */
export async function attach(forgeUrl: string, account: Account, path: string, name: string, bytes: Buffer) {
  const form = new FormData();
  form.append('attachment', new Blob([new Uint8Array(bytes)]), name);
  const reply = await fetch(`${forgeUrl}/api/v1${path}/assets`, {
    method: 'POST',
    headers: { authorization: `token ${account.token}` },
    body: form,
  });
  if (!reply.ok) throw new Error(`Attaching ${name} gave ${reply.status}`);
  return reply.json();
}
