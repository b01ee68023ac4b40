import { withTemplateText } from '@/domain/issueDraft';
import { applyChange, inverseOf, titleLength } from '@/domain/itemChange';
import { placeAmong } from '@/domain/itemFilter';
import { lookupIn, wordsTest } from '@/domain/itemSearch';

const label = (id: number, name: string, exclusive = false) => ({ id, name, color: '#000000', exclusive });
const item = (fields = {}): any => ({ id: 1, number: 1, title: '', labels: [], assignees: [], ...fields });

describe('labels', () => {
  const low = label(1, 'priority/low', true);
  const high = label(2, 'priority/high', true);

  test('an exclusive label displaces only the exclusive ones of its own scope', () => {
    const others = [label(3, 'priority/note'), label(4, 'priority/old/low', true), label(5, 'size/s', true)];
    const changed = applyChange(item({ labels: [low, ...others] }), { type: 'labels', add: [high] });
    expect(changed.labels).toEqual([high, ...others]);
  });

  test('the inverse restores what was displaced, and is nothing where nothing changed', () => {
    const before = item({ labels: [low] });
    expect(inverseOf(before, { type: 'labels', add: [high] })).toEqual({
      type: 'labels',
      add: [low],
      remove: [high],
    });
    expect(inverseOf(before, { type: 'labels', add: [low] })).toBeNull();
  });
});

test.each([
  ['#12', { number: 12 }],
  ['# 12', { number: 12 }],
  ['alice/my.garden#12', { number: 12, repo: 'alice/my.garden' }],
  ['https://forge.example/git/alice/garden/pulls/12/files', { number: 12, repo: 'alice/garden' }],
  ['forge.example/git/alice/garden/issues/12#issuecomment-3', { number: 12, repo: 'alice/garden' }],
  ['https://other.example/alice/garden/issues/12', undefined],
  ['12', undefined],
  ['C#12', undefined],
])('the search text %s', (text, lookup) => {
  expect(lookupIn(text, ['https://forge.example/git'])).toEqual(lookup);
});

test('words match parts of the title in any order, as plain text', () => {
  const row = item({ number: 7, title: 'Authentication (LDAP) fails 认证' });
  const finds = (text: string) => wordsTest(text)(row);
  expect(['FAIL auth', '(ldap', '认', '7', 'a.th', 'auth oauth'].map(finds)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('an item goes past the end of a list only if the list is complete', () => {
  const day = (id: number) => item({ id, createdAt: `2026-01-0${id}T00:00:00Z` });
  const ids = (complete: boolean) =>
    placeAmong([day(4), day(2)], [day(1), day(3), day(5)], complete).map(({ id }) => id);
  expect(ids(false)).toEqual([5, 4, 3, 2]);
  expect(ids(true)).toEqual([5, 4, 3, 2, 1]);
});

test('a title is measured in characters, not in code units', () => {
  expect(titleLength(` ${'🌱'.repeat(127)}a `)).toBe(255);
});

test('a template that is chosen twice is added once', () => {
  const template: any = { title: 'Bug: ', body: '## Steps\n' };
  const once = withTemplateText({ title: 'Mine', body: 'Words' } as any, template, [template]);
  expect(withTemplateText(once, template, [template])).toEqual({
    title: 'Mine',
    body: 'Words\n\n## Steps\n',
  });
});
