import { gitPush } from '../forge/gitPush';
import { button, expect, htmlFrame, test } from './support';
import {
  addressOpenedBy,
  card,
  expectAccessibleInBothSchemes,
  fileRoute,
  openSection,
  phrase,
} from './support/repository';

const MEGABYTE = 1024 * 1024;

test('files that cannot be edited say what they are', async ({ signIn, forge, alice, repo, home }) => {
  const sha = await repo.commit({
    'big.log': 'x'.repeat(MEGABYTE + 1),
    'backup.zip': Buffer.alloc(5000),
    tool: Buffer.from([1, 0, 2]),
    'latin.txt': Buffer.from('café au lait', 'latin1'),
    'empty.txt': '',
    'src/main.py': 'def water():\n    return 1\n',
  });
  gitPush(forge, repo, {
    shortcut: { linksTo: 'src/main.py' },
    vendor: { submoduleAt: sha },
    'film.mp4': `version https://git-lfs.github.com/spec/v1\noid sha256:${'a'.repeat(64)}\nsize 9000000\n`,
  });
  const page = await signIn(repo.path);
  await openSection(page, 'Files');
  await expect(card(page, /^(src|backup\.zip|README\.md)/)).toHaveText([/^src/, /^backup/, /^README/]);
  await expectAccessibleInBothSchemes(page);

  for (const [name, words] of [
    ['big.log', 'Too large, open in browser'],
    ['backup.zip', 'Binary file, open in browser'],
    ['tool', 'Binary file, open in browser'],
    ['film.mp4', 'Stored with Git LFS'],
    ['vendor', `another repository at commit ${sha.slice(0, 7)}`],
    ['shortcut', 'It points to src/main.py'],
  ]) {
    await card(page, new RegExp(`^${name}`)).click();
    await expect(phrase(page, words)).toBeVisible();
    await expect(button(page, 'Edit')).toBeHidden();
    await button(page, 'Back').click();
  }
  const { tree } = await alice.get(`${repo.path}/git/trees/main`);
  for (const entry of tree.filter(({ path }: { path: string }) => /^(big|backup)/.test(path))) {
    expect(home.seen({ path: new RegExp(`${entry.sha}|${entry.path}`) })).toEqual([]);
  }

  await card(page, /^latin\.txt/).click();
  await expect(htmlFrame(page).getByText('au lait')).toBeVisible();
  await expect(button(page, 'Edit')).toBeDisabled();
  await expect(phrase(page, 'This file is not UTF-8')).toBeVisible();
  await button(page, 'Back').click();
  await card(page, /^empty\.txt/).click();
  await expect(phrase(page, 'This file is empty')).toBeVisible();
  await expect(button(page, 'Edit')).toBeEnabled();
  await button(page, 'Back').click();

  await card(page, /^shortcut/).click();
  await button(page, 'Open what it points to').click();
  await expect(htmlFrame(page).locator('[data-number="2"] .hljs-keyword')).toHaveText('return');
  await expectAccessibleInBothSchemes(page);

  await page.goto(repo.path);
  await openSection(page, 'Commits');
  await expect(card(page, /Import/)).toContainText('Carol Stranger');
});

test('any path opens on any branch, tag or commit, here and on the forge', async ({ signIn, alice }) => {
  const repo = await alice.createRepo('open', { private: false });
  const [folder, name, branch] = ['a b/ü+#', '100%25 ?&=.txt', 'fix/50%25#é'];
  const path = `${folder}/${name}`;
  const sha = await repo.commit({ [path]: 'Found it' }, { branch, from: 'main' });
  await alice.post(`${repo.path}/tags`, { tag_name: 'v1', target: sha });
  await repo.commit({ [path]: 'Found it' });
  const page = await signIn(fileRoute(repo, 'a b', branch));
  await card(page, /^ü\+#/).click();
  await card(page, /^100%25/).click();
  await expect(htmlFrame(page).getByText('Found it')).toBeVisible();

  for (const [ref, editable] of [
    ['', true],
    [branch, true],
    ['v1', false],
    [sha, false],
    [sha.slice(0, 8), false],
  ] as const) {
    await page.goto(fileRoute(repo, path, ref));
    await expect(htmlFrame(page).getByText('Found it')).toBeVisible();
    await expect(button(page, 'Edit')).toBeEnabled({ enabled: editable });
    const address = await addressOpenedBy(page, () => button(page, 'Open in browser').click());
    expect(await (await fetch(address!)).text(), `the forge's page at "${ref}"`).toContain('Found it');
  }

  // As a link to the forge's page is read: the branch seems to end at its slash.
  await page.goto(fileRoute(repo, `50%25#é/${path}`, 'fix'));
  await expect(htmlFrame(page).getByText('Found it')).toBeVisible();
  await page.goto(fileRoute(repo, 'a b/missing.txt'));
  await expect(phrase(page, 'Not found or no access')).toBeVisible();

  await page.goto(repo.path);
  await openSection(page, 'Commits');
  const commits = await addressOpenedBy(page, () => button(page, 'Open in browser').click());
  expect(await (await fetch(commits!)).text()).toContain('Initial commit');
});

test('a folder of 1,200 entries and a file of 1 MB open whole', async ({ signIn, forge, repo, home }) => {
  const seeds = Array.from({ length: 1200 }, (_, at) => [
    `many/seed-${String(at).padStart(4, '0')}`,
    `${at}`,
  ]);
  gitPush(forge, repo, {
    ...Object.fromEntries(seeds),
    'many/zone/last.txt': 'Last',
    'full.js': 'const bean = 1;\n'.repeat(MEGABYTE / 16),
  });
  const page = await signIn(repo.path);
  await openSection(page, 'Files');
  await card(page, /^many/).click();
  // The forge lists this folder last, on its second page.
  await expect(card(page, /^(zone|seed-0000)/)).toHaveText([/^zone/, /^seed-0000/]);
  expect(home.seen({ path: '/contents' })).toEqual([]);

  await button(page, 'Back').click();
  await card(page, /^full\.js/).click();
  await expect(htmlFrame(page).locator('[data-number="1"]')).toHaveText('const bean = 1;');
  await expect(button(page, 'Edit')).toBeEnabled();
});
