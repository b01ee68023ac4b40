import {
  commitMessageProblem,
  contentFromBytes,
  contentFromListing,
  findReadme,
  newFilePath,
} from '@/domain/file';
import { setTextAside } from '@/domain/fileDraft';
import { repositoryNameProblem, websiteFrom } from '@/domain/repository';
import { wikiTitleProblem } from '@/domain/wiki';

const file = (name: string, size = 2000) => ({ name, size, kind: 'file' as const, sha: '' });

test.each([
  [' my_notes-2.0 ', undefined],
  ['a'.repeat(100), undefined],
  ['a'.repeat(101), 'nameTooLong'],
  [' ', 'nameMissing'],
  ['café', 'nameCharacters'],
  ['a..b', 'nameDots'],
  ...['.', '-', 'a.GIT', 'a.wiki', 'a.rss', 'a.atom'].map((name) => [name, 'nameReserved']),
])('the repository name "%s" gives %s', (name, problem) => {
  expect(repositoryNameProblem(name!)).toBe(problem);
});

test.each([
  ['', ''],
  [' garden.example/beds ', 'https://garden.example/beds'],
  ['nas:8080', 'https://nas:8080'],
  ['http://garden.example', 'http://garden.example'],
  ['javascript:alert(1)', undefined],
  ['two words', undefined],
])('the website "%s" is %s', (typed, website) => {
  expect(websiteFrom(typed)).toBe(website);
});

test.each([
  [' plan.md ', { path: 'docs/plan.md' }],
  ['./a//b', { path: 'docs/a/b' }],
  ['/top.md', { path: 'top.md' }],
  ['../top.md', { path: 'top.md' }],
  ['.gitignore', { path: 'docs/.gitignore' }],
  ['../../out', { problem: 'pathOutside' }],
  ['folder/', { problem: 'pathMissing' }],
  ['..', { problem: 'pathMissing' }],
  ['a\\b', { problem: 'pathBackslash' }],
  ['.GIT/config', { problem: 'pathReserved' }],
])('a new file named "%s" gives %j', (typed, expected) => {
  expect(newFilePath('docs', typed)).toEqual(expected);
});

test('a commit message has 1 to 500 characters', () => {
  expect([' ', '🌱'.repeat(500), 'a'.repeat(501)].map(commitMessageProblem)).toEqual([
    'messageMissing',
    undefined,
    'messageTooLong',
  ]);
});

test('a wiki title that the forge would refuse or rename is refused first', () => {
  expect(['_edit', '..', 'я'.repeat(50), 'a-b'].map(wikiTitleProblem)).toEqual([
    'titleReserved',
    'titleReserved',
    'titleTooLong',
    undefined,
  ]);
});

test.each([
  [['README.de.md', 'readme.txt', 'Readme.MD'], 'Readme.MD'],
  [['README.de.md', 'README.rst'], 'README.rst'],
  [['readme'], 'readme'],
  [['readme-old.md'], undefined],
])('among %j the README is %s', (names, name) => {
  expect(findReadme(names.map((one) => file(one)))?.name).toBe(name);
});

test('the listing decides on size and on well-known kinds', () => {
  const entries = [file('a.txt', 2 ** 20), file('a.txt', 2 ** 20 + 1), file('a.PDF'), file('a.png')];
  expect(entries.map((entry) => contentFromListing(entry)?.type)).toEqual([
    undefined,
    'tooLarge',
    'binary',
    'image',
  ]);
});

test.each([
  ['a.txt', Buffer.from('\uFEFFhello', 'utf16le'), 'utf16'],
  ['a.txt', Buffer.from('café', 'latin1'), 'notUtf8'],
  ['a.txt', Buffer.from('a real \uFFFD'), 'text'],
  ['a.png', Buffer.from([0x89, 0x50, 0]), 'image'],
])('%s holding %j is %s', (name, bytes, type) => {
  expect(contentFromBytes(file(name), bytes).type).toBe(type);
});

test('a second reload keeps the first text too', () => {
  const first = setTextAside({ text: 'one', sha: 'a', message: 'Tidy' });
  expect(setTextAside({ ...first, text: 'two', sha: 'b' })).toEqual({
    message: 'Tidy',
    setAside: ['one', 'two'],
  });
});
