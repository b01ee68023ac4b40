import { numberedLines } from '../forge/checkout';
import { writeHead } from '../relay/exchange';
import { diff, expectAccessibleInBoth, line, proposeWithGit, tab, test } from './pulls/support';
import { button, expect } from './support';

const plan = (days: number) => `/** How often each bed is watered. */
export function waterEvery(bed: Bed): number {
  if (bed.crop === 'beans') return ${days};
  return bed.covered ? estimateFromSoil(bed.soil, bed.depth, { season: currentSeason() }) : 1;
}
`;

test("the file list, colours, marks, folds and git's odd cases", async ({ forge, repo, bob, signIn }) => {
  const kept = numberedLines(20, 'kept');
  const before = {
    'app/plan.ts': plan(2),
    'b old.txt': kept,
    'c.sh': 'echo\n',
    'end.txt': 'last\n',
    'gone.txt': 'farewell\n',
  };
  const after = {
    'app/plan.ts': plan(3),
    'b old.txt': null,
    'b "новый" <b>.txt': kept,
    'd.png': Buffer.from([0, 1, 2]),
    'empty.txt': '',
    'end.txt': 'last',
    'gone.txt': null,
    'latin.txt': Buffer.from('caf\xe9\r\n', 'latin1'),
    'long.js': `${'x=1;'.repeat(24_999)}end;\n`,
    'many.txt': numberedLines(501, 'seed'),
    'yarn.lock': 'pinned\n',
  };
  const page = await signIn(await proposeWithGit(forge, repo, bob, before, after, { executable: ['c.sh'] }));
  await tab(page, 'Files changed').click();
  const frame = diff(page);

  const added = frame.locator('.line.added').first();
  await expect(frame.getByRole('heading', { name: '11 files changed' })).toBeVisible();
  await expect(added).toBeInViewport();
  await expect(added.locator('i')).toHaveText(['', '3']);
  await expect(added.locator('mark')).toHaveText('3');
  await expect(added.locator('.hljs-string')).toHaveText("'beans'");
  for (const fact of [
    'Renamed from b old.txt',
    'Mode changed from 100644 to 100755',
    'Binary file, open in browser',
    'Empty file',
    'No newline at end of file',
  ])
    await expect(frame.getByText(fact)).toBeAttached();
  await expect(frame.getByRole('heading', { name: 'Renamed b "новый" <b>.txt' })).toBeAttached();
  await expect(line(page, 'caf\ufffd')).toBeAttached();
  await expectAccessibleInBoth(page);

  const overflows = () => frame.locator('html').evaluate((html) => html.scrollWidth > html.clientWidth);
  expect(await overflows()).toBe(false);
  await button(page, 'Wrap lines').click();
  await expect.poll(overflows).toBe(true);
  await button(page, 'Wrap lines').click();

  await frame.getByRole('button', { name: 'Show all 11 files' }).click();
  await frame.getByRole('listitem').getByRole('button', { name: 'Added long.js 1 added, 0 removed' }).click();
  await expect(frame.getByRole('heading', { name: 'long.js' })).toBeInViewport();
  await frame.getByRole('button', { name: 'Show all 100,000 characters' }).click();
  await expect(frame.locator('.line.long')).toContainText('x=1;end;');

  await button(page, 'Go to file').click();
  await page.getByRole('radio', { name: 'many.txt' }).click();
  await expect(line(page, 'pinned')).toHaveCount(0);
  await frame.getByRole('button', { name: 'Lock file. Show changes' }).click();
  await expect(line(page, 'pinned')).toBeVisible();
  await expect(line(page, 'seed 1')).toHaveCount(0);
  await frame.getByRole('button', { name: '501 changed lines. Show changes' }).click();
  await expect(line(page, 'seed 1')).toBeVisible();
});

test('a long diff shows while it arrives, draws only what is near, and opens again offline', async ({
  forge,
  repo,
  bob,
  home,
  signIn,
}) => {
  const files = Object.fromEntries(
    Array.from({ length: 40 }, (_, at) => [`part${at + 10}.txt`, numberedLines(250, `row${at}`)]),
  );
  const route = await proposeWithGit(forge, repo, bob, { 'a.txt': '' }, files);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  home.fail(
    async (exchange) => {
      const reply = await exchange.forward();
      writeHead(exchange, reply);
      exchange.response.write(reply.body.subarray(0, 20_000));
      await held;
      exchange.response.end(reply.body.subarray(20_000));
    },
    { path: '.diff' },
  );
  const page = await signIn(route);
  await expect.poll(() => home.seen({ path: '.diff' }).length, 'read ahead').toBe(1);

  await tab(page, 'Files changed').click();
  await expect(line(page, 'row0 1')).toBeInViewport();
  release();
  await button(page, 'Go to file').click();
  await page.getByRole('searchbox').fill('part49');
  await page.getByRole('radio', { name: 'part49.txt' }).click();
  await expect(line(page, 'row39 1')).toBeInViewport();
  expect(await diff(page).locator('.line').count()).toBeLessThan(400);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('row39 250'))).toBe(true);
  await home.refuse();
  await page.reload();
  await tab(page, 'Files changed').click();
  await expect(line(page, 'row0 1')).toBeInViewport();
  expect(home.seen({ path: '.diff' })).toHaveLength(1);
});

test('past 100,000 lines the diff is not downloaded', async ({ forge, repo, bob, home, signIn }) => {
  const page = await signIn(
    await proposeWithGit(forge, repo, bob, { 'a.txt': '' }, { 'huge.txt': numberedLines(100_001) }),
  );
  await tab(page, 'Files changed').click();
  await expect(page.getByText('Too large, open in browser')).toBeVisible();
  await expect(diff(page).getByRole('listitem')).toHaveText([/huge\.txt\+100,001/]);
  expect(home.seen({ path: '.diff' })).toEqual([]);
  await expectAccessibleInBoth(page);
});

test('past 10 MB the download stops', async ({ forge, repo, bob, signIn }) => {
  const page = await signIn(
    await proposeWithGit(
      forge,
      repo,
      bob,
      { 'a.txt': '' },
      { 'wide.txt': numberedLines(1100, 'w'.repeat(10_000)) },
    ),
  );
  await tab(page, 'Files changed').click();
  await expect(page.getByText('Too large, open in browser')).toBeVisible({ timeout: 60_000 });
  await expect(diff(page).getByRole('listitem')).toHaveText([/wide\.txt\+1,100/]);
});
