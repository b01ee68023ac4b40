import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { close, listen } from '../forge/loopback';
import { test as staged } from './frame/fixture';
import { expect, expectAccessible } from './support';

const sample = readFileSync(join(__dirname, 'frame/sample.md'), 'utf8');
const context = { mode: 'file', repo: 'alice/garden', path: 'README.md', ref: 'main' };
const square = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';
const png = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const test = staged.extend({
  /** A host that is not the forge, and the headers of each request that it got. */
  otherHost: async ({ page: _page }, provide) => {
    const requests = [];
    const server = createServer((request, response) => {
      requests.push(request.headers);
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end(square);
    });
    await provide({ url: `http://127.0.0.1:${await listen(server)}`, requests });
    await close(server);
  },
});

for (const scheme of ['light', 'dark']) {
  test(`a README is accessible and fits a narrow screen in ${scheme}`, async ({ stage, page }) => {
    await page.setViewportSize({ width: 320, height: 844 });
    await stage.call('markdown', { text: sample, context, scheme });
    await expect(stage.frame.locator('.hljs-keyword').first()).toHaveText('export');
    await expect(stage.frame.getByRole('table')).toHaveAttribute('tabindex', '0');
    expect(await stage.frame.locator('html').evaluate((html) => html.scrollWidth)).toBe(320);
    await expectAccessible(page);
  });
}

test('unbalanced tags stay inside their comment', async ({ stage }) => {
  const texts = [
    '</div></div></div>Out',
    '<li><div><li></li></div></li>Out',
    '<table><tr><td><a href="b"><b>Out',
  ];
  await stage.call('thread', { comments: texts.map((text, at) => ({ key: `c${at}`, text })) });
  await expect(stage.frame.locator('.comment > .markdown')).toHaveText(['Out', 'Out', 'Out']);
  await expect(stage.frame.locator('[data-block] > .comment > button')).toHaveCount(3);
});

test('the policy stops what a fault in the sanitizer would let through', async ({ stage, otherHost }) => {
  const raw = `<img alt="Probe" src="${otherHost.url}/a" onerror="this.alt='Ran'"><link rel="stylesheet" href="${otherHost.url}/b">`;
  await stage.call('thread', { comments: [{ key: 'a', raw }] });
  await expect(stage.frame.locator('img')).toHaveJSProperty('complete', true);
  await expect(stage.frame.locator('img')).toHaveAttribute('alt', 'Probe');
  expect(otherHost.requests).toEqual([]);
});

test('links open in the app or outside, and footnotes scroll', async ({ stage, home, alice, otherHost }) => {
  await stage.call('signIn', { url: home.url, token: alice.token });
  const links = `#12 ${home.url}/bob/shed/pulls/3 @bob [web](${otherHost.url}/a) [call](tel:123) note[^a]`;
  const text = `${links}\n\n${'Filler\n\n'.repeat(60)}[^a]: Second note`;
  const first = { key: 'a', text: 'A[^a]\n\n[^a]: First note' };
  await stage.call('thread', { comments: [first, { key: 'b', text }] });
  for (const name of ['#12', 'bob/shed#3', '@bob', 'web', 'call']) {
    await stage.frame.getByText(name, { exact: true }).click();
  }
  await stage.frame.getByRole('link', { name: '[1]' }).last().click();
  await expect(stage.frame.getByText('Second note')).toBeInViewport();
  expect(await stage.log()).toMatchObject({
    routes: ['/repos/alice/garden/issues/12', '/repos/bob/shed/pulls/3'],
    opened: [`${home.url}/bob`, `${otherHost.url}/a`],
  });
});

test('private pictures load, and those of other hosts wait for a tap', async ({
  stage,
  home,
  alice,
  repo,
  otherHost,
}) => {
  await repo.commit({ 'docs/a b.png': png, 'logo.svg': square }, { branch: 'art/new', from: 'main' });
  await repo.createIssue('Pictures');
  const body = new FormData();
  body.set('attachment', new Blob([png]), 'shot.png');
  const headers = { authorization: `token ${alice.token}` };
  const upload = await fetch(`${home.url}/api/v1${repo.path}/issues/1/assets`, {
    method: 'POST',
    headers,
    body,
  });
  const { uuid, browser_download_url: byRootUrl } = await upload.json();

  await stage.call('signIn', { url: home.url, token: alice.token });
  const whole = `${home.url}/${repo.fullName}/raw/branch/art/new/docs/a%20b.png`;
  const addresses = ['a%20b.png', '/logo.svg', `/attachments/${uuid}`, byRootUrl, whole];
  await stage.call('markdown', {
    text: `${addresses.map((address, at) => `![own ${at}](${address})`).join(' ')} ![Gone](gone.png) ![Badge](${otherHost.url}/b)`,
    context: { mode: 'file', repo: repo.fullName, path: 'docs/guide.md', ref: 'art/new' },
  });
  for (const [at, width] of [1, 40, 1, 1, 1].entries()) {
    await expect(stage.frame.getByAltText(`own ${at}`)).toHaveJSProperty('naturalWidth', width);
  }
  await expect(stage.frame.getByRole('button', { name: 'Gone Image not loaded' })).toBeVisible();

  expect(otherHost.requests).toEqual([]);
  await stage.frame.getByRole('button', { name: 'Badge Load image from 127.0.0.1' }).click();
  await expect(stage.frame.getByAltText('Badge')).toHaveJSProperty('naturalWidth', 40);
  expect(otherHost.requests).toEqual([expect.not.objectContaining({ authorization: expect.anything() })]);
});

test('an avatar that cannot load leaves its initial', async ({ stage, home, alice, otherHost }) => {
  await stage.call('signIn', { url: home.url, token: alice.token });
  const avatars = [`${home.url}/avatars/missing`, `${otherHost.url}/bob.png`];
  const failed = stage.frame.owner().page().waitForRequest(avatars[0]);
  await stage.call('thread', {
    comments: avatars.map((avatar, at) => ({ key: `c${at}`, text: 'Hi', avatar })),
  });
  await (await failed).response();
  await expect(stage.frame.locator('.avatar')).toHaveText(['B', 'B']);
  await expect(stage.frame.locator('img')).toHaveCount(0);
  expect(otherHost.requests).toEqual([]);
});

test('a long README keeps links between its two ends, and follows a change', async ({ stage }) => {
  const text = `[To the end][end]\n\n${'Beans climb well in the sun.\n\n'.repeat(1000)}# Harvest\n\n[end]: #harvest`;
  await stage.call('markdown', { text, context });
  await stage.frame.getByRole('link', { name: 'To the end' }).click();
  await expect(stage.frame.getByRole('heading', { name: 'Harvest' })).toBeInViewport();
  await stage.call('markdown', { text: text.replace('# Harvest', '# Frost'), context });
  await expect(stage.frame.getByRole('heading')).toHaveText('Frost');
});
