import { toBase64 } from '../forge/seed';
import { button, expect, field, htmlFrame, shown, startRelay, storedText, test } from './support';

test('a walk through the whole app contacts only the two addresses, and leaves the token nowhere in the clear', async ({
  page,
  context,
  baseURL,
  forge,
  signIn,
  alice,
  bob,
  repo,
  home,
  away,
}) => {
  const stranger = await startRelay(forge.url);
  const body = `Tracking ![pixel](${stranger.url}/pixel.png) <img src="${stranger.url}/raw.png"> <link rel="stylesheet" href="${stranger.url}/a.css">`;
  const sha = await repo.commit({ 'README.md': body, 'bed.ts': 'export const rows = 3;\n' });
  await repo.as(bob).createIssue('Slugs', { body });
  await repo.as(bob).createPull('Add a fence', { 'fence.txt': 'Tracking\n' }, { body });
  await alice.post(`${repo.path}/releases`, { tag_name: 'v1', body });
  await alice.post(`${repo.path}/wiki/new`, { title: 'Home', content_base64: toBase64(body) });

  const urls: string[] = [];
  const logged: string[] = [];
  context.on('request', (request) => urls.push(request.url()));
  context.on('console', (message) => logged.push(message.text()));
  await context.grantPermissions(['notifications']);
  await signIn();

  const frames: string[] = [];
  async function read(route: string, words = 'Tracking') {
    await page.goto(repo.path + route);
    await expect(htmlFrame(page).getByText(words).first()).toBeVisible();
    frames.push(await htmlFrame(page).locator('html').innerHTML());
  }
  async function open(route: string, landmark: string) {
    await page.goto(route);
    await expect(shown(page, landmark).first()).toBeVisible();
  }

  await open('/issues', 'Slugs');
  await open('/pulls', 'Add a fence');
  await open('/inbox', 'Slugs');
  await open('/repos', 'Starred');
  await open(`${repo.path}/commits/${sha}`, 'bed.ts');
  await open(`${repo.path}/settings`, 'Description');
  await open('/new-issue', 'Title');
  await open('/new-repository', 'Description');
  for (const route of ['', '/releases', '/wiki?page=Home', '/pulls/2']) await read(route);
  await page.getByRole('tab', { name: 'Files changed' }).click();
  await expect(htmlFrame(page).getByText('Tracking').first()).toBeVisible();
  await read('/file?path=bed.ts', 'rows');

  await home.refuse();
  await read('/issues/1');
  await field(page, 'Write a comment').fill('Copper tape');
  await button(page, 'Send').click();
  await expect.poll(async () => (await alice.get(`${repo.path}/issues/1/comments`)).length).toBe(1);
  await open('/settings', 'Test again');
  await button(page, 'Test again').click();
  await alice.revokeToken(alice.token);
  await open('/', 'Token invalid or revoked');

  const origins = new Set(urls.filter((url) => url.startsWith('http')).map((url) => new URL(url).origin));
  expect(origins).toEqual(new Set([baseURL, home.url, away.url]));
  expect(stranger.requests).toEqual([]);
  const places = { urls, logged, frames, stored: await storedText(page) };
  expect(places.stored).toContain('Slugs');
  expect(Object.keys(places).filter((place) => String(places[place]).includes(alice.token))).toEqual([]);
  await stranger.stop();
});
