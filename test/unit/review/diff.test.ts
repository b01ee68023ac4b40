import { foldReason } from '@/domain/diff';
import { anchorAt, rowIndexOf } from '@/domain/lineAnchor';
import { rowsOf } from '@/domain/parseDiff';
import { renderFileHeading } from '@/markup/diff/files';
import { renderLines } from '@/markup/diff/lines';
import { createCheckout, numberedLines } from '../../forge/checkout';
import { fileOf, readDiff, shownLines } from './shown';

describe("git's odd cases", () => {
  let files;
  const at = (path: string) => files.find((file) => file.path === path);
  const heading = (path: string) => renderFileHeading(at(path), 0, false, 0).toString();

  beforeAll(() => {
    const checkout = createCheckout();
    const kept = numberedLines(20, 'kept');
    checkout.commit({
      'run b/it.sh': 'echo\n',
      'old "name".txt': kept,
      'logo.png': Buffer.from([0, 1]),
      'dos.txt': 'one\r\ntwo\r\n',
      'to-dos.txt': 'one two\n',
      'end.txt': 'last\n',
      'code.c': `int main() {\n${numberedLines(9, ' ')}`,
    });
    const after = {
      'old "name".txt': null,
      'новое имя.txt': kept,
      'logo.png': Buffer.from([0, 2]),
      'empty <i>.txt': '',
      'dos.txt': 'one\r\nthree\r\n',
      'to-dos.txt': 'one two\r\n',
      'end.txt': 'last',
      'latin.txt': Buffer.from('caf\xe9\nnext\n', 'latin1'),
      'code.c': `int main() {\n${numberedLines(10, ' ')}`,
    };
    checkout.commit(after, { executable: ['run b/it.sh'] });
    files = readDiff(checkout.git('diff', '-M', 'HEAD~', 'HEAD'), 1);
    checkout.remove();
  });

  test('files without lines say what happened to them', () => {
    expect(heading('run b/it.sh')).toContain('Mode changed from 100644 to 100755');
    expect(heading('новое имя.txt')).toContain('Renamed from old &quot;name&quot;.txt');
    expect(heading('logo.png')).toContain('Binary file');
    expect(heading('empty <i>.txt')).toMatch(/Added.*empty &lt;i&gt;\.txt.*Empty file/);
  });

  test('a carriage return shows only where it is the change', () => {
    expect(shownLines(at('dos.txt')).map(({ text }) => text)).toEqual(['one', 'two', 'three']);
    expect(shownLines(at('to-dos.txt')).map(({ marks }) => marks)).toEqual([[], ['␍']]);
  });

  test('a missing final newline is a note, not a line', () => {
    expect(rowsOf(at('end.txt')).map(({ kind }) => kind)).toEqual(['hunk', 'removed', 'added', 'noNewline']);
  });

  test('text that is not UTF-8 keeps its lines', () => {
    expect(shownLines(at('latin.txt')).map(({ text }) => text)).toEqual(['caf\ufffd', 'next']);
  });

  test('a hunk keeps the name of its function', () => {
    expect(rowsOf(at('code.c'))[0].text).toBe('@@ -8,3 +8,4 @@ int main() {');
  });
});

test('a patch that was cut short says so', () => {
  const [file] = readDiff(Buffer.from('diff --git a/a b/a\n@@ -1,5 +1,5 @@\n one\n-tw'));
  expect(renderLines({ file, position: 0, start: 0, end: 40 }).toString()).toContain('could not be read');
});

test('changed words are marked, unless the lines have little in common', () => {
  const file = fileOf(['-let size = 10;', '-nothing alike here', '+let size = 12;', '+return {};', '+extra']);
  expect(shownLines(file, 2).map(({ marks }) => marks)).toEqual([['10'], [], ['12'], [], []]);
});

test('characters that reorder or hide code are spelled out', () => {
  expect(shownLines(fileOf(['+admin\u202e\x1b\rx']))[0].text).toBe('admin<U+202E>␛␍x');
});

test('a very long line is cut until it is asked for', () => {
  const view = { file: fileOf([`+${'x'.repeat(100_000)}`]), position: 0, start: 0, end: 2 };
  expect(renderLines(view).toString().length).toBeLessThan(2000);
  expect(renderLines({ ...view, whole: [1] }).toString()).toContain('x'.repeat(100_000));
});

test.each([
  ['web/package-lock.json', 2, 'lockFile'],
  ['Cargo.lock', 2, 'lockFile'],
  ['pnpm-lock.yaml', 2, 'lockFile'],
  ['go.sum', 2, 'lockFile'],
  ['src/clock.json', 2, null],
  ['src/lock.ts', 500, null],
  ['src/lock.ts', 501, 'large'],
])('%s with %i changed lines folds as %s', (path, additions, reason) => {
  expect(foldReason({ path, additions, deletions: 0, status: 'modified', oldPath: null })).toBe(reason);
});

describe('a comment after new commits', () => {
  const then = fileOf([' first block {', '+  water(the, beans);', '+}']);
  const [call, brace] = [anchorAt(then, 2, 'old')!, anchorAt(then, 3, 'old')!];

  test('stays where its line has the same number and code', () => {
    const now = fileOf(['+other block {', '+  water(the, beans);', '+}', '+more']);
    expect([rowIndexOf(call, now, 'new'), rowIndexOf(brace, now, 'new')]).toEqual([2, 3]);
  });

  test('leaves a line that holds other code, and a brace that closes something else', () => {
    const now = fileOf([' first block {', '+  weed();', '+}']);
    expect([rowIndexOf(call, now, 'new'), rowIndexOf(brace, now, 'new')]).toEqual([-1, -1]);
  });

  test('without its code, is trusted on its own commit alone', () => {
    const bare = { ...call, code: [] };
    expect([rowIndexOf(bare, then, 'old'), rowIndexOf(bare, then, 'new')]).toEqual([2, -1]);
  });
});
