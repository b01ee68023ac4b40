import type { Page } from '@playwright/test';
import type { Account, Repo } from '../forge/seed';
import { button, expect, faults, field, htmlFrame, test } from './support';
import { card, expectAccessibleInBothSchemes, fileRoute, openSection, phrase } from './support/repository';

const conflict = (page: Page) => page.getByRole('dialog', { name: 'File changed on server' });

async function stored(alice: Account, repo: Repo, path: string, ref = 'main') {
  return Buffer.from(
    (await alice.get(`${repo.path}/contents/${path}?ref=${ref}`)).content,
    'base64',
  ).toString();
}

async function edit(page: Page, text: string, message = 'Tidy up') {
  await button(page, 'Edit').click();
  await field(page, 'File content').fill(text);
  await field(page, 'Commit message').fill(message);
}

async function chooseBranch(page: Page, name: string) {
  await button(page, 'Branch').click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 5: an edit shows in the viewer and heads the commits', async ({ signIn, repo }) => {
  const page = await signIn(repo.path);
  await openSection(page, 'Commits');
  await expect(card(page, /Initial commit/)).toBeVisible();
  await openSection(page, 'Files');
  await card(page, /README\.md/).click();
  await button(page, 'Edit').click();
  await expect(field(page, 'File content')).toHaveAttribute('autocorrect', 'off');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Nothing has changed', 'Enter a commit message']);
  await expectAccessibleInBothSchemes(page);

  await field(page, 'File content').fill('# Beans\n');
  await field(page, 'Commit message').fill('m'.repeat(501));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 500 characters');
  await field(page, 'Commit message').fill('Name the crop');
  await button(page, 'Save').click();
  await expect(htmlFrame(page).getByText('# Beans')).toBeVisible();

  await button(page, 'Back').click();
  await openSection(page, 'Commits');
  await expect(card(page, /Name the crop|Initial commit/)).toHaveText([/Name the crop/, /Initial commit/]);
  await openSection(page, 'README');
  await expect(htmlFrame(page).getByRole('heading', { name: 'Beans' })).toBeVisible();
});

test('acceptance check 6: a conflict asks, and loses neither text', async ({ signIn, alice, bob, repo }) => {
  const page = await signIn(fileRoute(repo, 'README.md'));
  await edit(page, 'Mine');
  await repo.as(bob).commit({ 'README.md': 'Theirs' });
  await button(page, 'Save').click();
  await expect(conflict(page)).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Cancel').click();
  await expect(field(page, 'File content')).toHaveValue('Mine');

  // A restored draft still knows the version that it started from.
  await page.goto(fileRoute(repo, 'README.md'));
  await expect(htmlFrame(page).getByText('Theirs')).toBeVisible();
  await button(page, 'Continue editing').click();
  await field(page, 'File content').fill('Mine again');
  await button(page, 'Save').click();
  await button(conflict(page), 'Reload').click();
  await expect(field(page, 'File content')).toHaveValue('Theirs');
  expect(await stored(alice, repo, 'README.md')).toBe('Theirs');

  await page.reload();
  await button(page, 'Restore my text').click();
  await expect(field(page, 'File content')).toHaveValue('Mine again');
  await button(page, 'Save').click();
  await expect.poll(() => stored(alice, repo, 'README.md')).toBe('Mine again');
});

test("Forgejo's 409 and a deleted file are conflicts too", async ({ signIn, alice, repo, home }) => {
  await repo.commit({ 'plan.txt': 'one\r\n' });
  const page = await signIn(fileRoute(repo, 'plan.txt'));
  await edit(page, 'one\ntwo\n');
  home.fail(faults.json(409, { message: 'sha does not match' }), { method: 'PUT', times: 1 });
  await button(page, 'Save').click();
  await button(conflict(page), 'Cancel').click();

  await repo.commit({ 'plan.txt': null });
  await page.goto(fileRoute(repo, 'plan.txt'));
  await expect(phrase(page, 'Not found or no access')).toBeVisible();
  await button(page, 'Continue editing').click();
  await button(page, 'Save').click();
  await button(conflict(page), 'Reload').click();
  await expect(phrase(page, 'This file is not on main')).toBeVisible();
  await button(page, 'Save').click();
  await expect(htmlFrame(page).getByText('two')).toBeVisible();
  expect(await stored(alice, repo, 'plan.txt')).toBe('one\r\ntwo\r\n');
});

test('typing changes only what was typed, and a lost reply commits once', async ({
  signIn,
  alice,
  repo,
  home,
}) => {
  const original = '\uFEFFпервый\r\n二\nlone\rlast 🌱';
  await repo.commit({ 'mixed%20.txt': original });
  const page = await signIn(fileRoute(repo, 'mixed%20.txt'));
  await button(page, 'Edit').click();
  await field(page, 'File content').press('Control+Home');
  await field(page, 'File content').pressSequentially('"a" -- ');
  await field(page, 'Commit message').fill('Quote');
  home.fail(faults.loseReply(), { method: 'PUT', times: 1 });
  await button(page, 'Save').click();
  await expect(htmlFrame(page).getByText('"a" -- первый')).toBeVisible();
  await expect(button(page, 'Continue editing')).toBeHidden();
  expect(await stored(alice, repo, 'mixed%2520.txt')).toBe(original.replace('первый', '"a" -- первый'));
  expect(await alice.get(`${repo.path}/commits`)).toHaveLength(3);
});

test('another branch is never overwritten, and a protected one is explained', async ({
  signIn,
  alice,
  repo,
}) => {
  await repo.commit({ 'README.md': 'Different' }, { branch: 'other', from: 'main' });
  await repo.commit({ 'a.txt': 'a' }, { branch: 'fix/same', from: 'main' });
  await alice.post(`${repo.path}/branch_protections`, { rule_name: 'main' });
  const page = await signIn(fileRoute(repo, 'README.md'));
  await edit(page, 'Mine');
  await expect(phrase(page, 'main is protected')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Permission denied');

  await chooseBranch(page, 'other');
  await button(page, 'Save').click();
  await button(conflict(page), 'Cancel').click();
  expect(await stored(alice, repo, 'README.md', 'other')).toBe('Different');

  await chooseBranch(page, 'fix/same');
  await button(page, 'Save').click();
  await expect(htmlFrame(page).getByText('Mine')).toBeVisible();
  await expect(phrase(page, /^fix\/same •/)).toBeVisible();
  expect(await stored(alice, repo, 'README.md')).toContain('# garden');
});

test('a new file never replaces one, and its draft can be discarded', async ({ signIn, alice, repo }) => {
  await repo.commit({ 'docs/plan.md': 'Old' });
  const page = await signIn(fileRoute(repo, 'docs'));
  await button(page, 'New file').click();
  await field(page, 'File name').fill('plan.md');
  await field(page, 'File content').fill('New');
  await field(page, 'Commit message').fill('Plan');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This file already exists on that branch');
  expect(await stored(alice, repo, 'docs/plan.md')).toBe('Old');

  await button(page, 'Dismiss').click();
  await button(page, 'New file').click();
  await expect(field(page, 'File content')).toHaveValue('New');
  await button(page, 'Discard changes').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'File content')).toHaveValue('');
});

test('a file of 65,000 lines is edited in parts and saved whole', async ({ signIn, alice, repo }) => {
  const lines = Array.from({ length: 65_000 }, (_, at) => `bed ${at + 1}`);
  await repo.commit({ 'beds.txt': lines.join('\r\n') });
  const page = await signIn(fileRoute(repo, 'beds.txt'));
  const content = field(page, 'File content');
  await button(page, 'Edit').click();
  await expect(content).toHaveValue(lines.slice(0, 500).join('\n'));
  await content.press('ControlOrMeta+End');
  await content.pressSequentially('!\nbeans');

  await button(page, 'Part').click();
  await field(page, 'Filter choices').fill('64,501');
  await page.getByRole('radio', { name: 'Lines 64,501–65,000' }).click();
  await expect(content).toHaveValue(/^bed 64500\n[^]*\nbed 64999$/);
  await content.fill('squash');
  await field(page, 'Commit message').fill('Replant');
  await button(page, 'Save').click();
  await expect(content).toBeHidden();
  const wanted = [
    ...lines.slice(0, 499),
    'bed 500!',
    'beans',
    ...lines.slice(500, 64_499),
    'squash',
    'bed 65000',
  ];
  expect((await stored(alice, repo, 'beds.txt')) === wanted.join('\r\n')).toBe(true);
});
