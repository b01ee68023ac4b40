import fc from 'fast-check';
import { anchorAt, rowIndexOf } from '@/domain/lineAnchor';
import { rowsOf } from '@/domain/parseDiff';
import { createCheckout } from '../../forge/checkout';
import { readDiff, shownLines } from './shown';

const paths = [
  'plain.ts',
  'with space.txt',
  'a b/c b/d.md',
  'say "hi".txt',
  "it's.py",
  'сад/庭 🌱.go',
  'tab\there',
  'back\\slash',
  'ends in space ',
];

// Content that a careless parser would take for the diff's own syntax.
const awkward = [
  '',
  ' ',
  '-- a/x',
  '++ b/x',
  '@@ -1 +1 @@',
  'diff --git a/x b/x',
  '\\ No newline at end of file',
  '- ',
  '}',
  '<b>&amp;</b>',
  'é 庭 🌱',
  '\tindented',
  'a\u2028b',
];
const line = fc.oneof(
  fc.constantFrom(...awkward),
  fc.nat(999).map((n) => `const value${n} = water(${n % 7});`),
);

const edit = fc.record({ at: fc.nat(), remove: fc.nat(4), insert: fc.array(line, { maxLength: 4 }) });
const style = fc.record({ ending: fc.constantFrom('\n', '\n', '\r\n'), finalNewline: fc.boolean() });
const change = fc.record({
  fate: fc.constantFrom('edit', 'edit', 'edit', 'add', 'delete', 'rename'),
  lines: fc.array(line, { maxLength: 120, size: 'max' }),
  edits: fc.array(edit, { maxLength: 6 }),
  before: style,
  after: fc.option(style, { freq: 2 }),
});

const join = (lines: string[], { ending, finalNewline }) =>
  lines.join(ending) + (finalNewline && lines.length > 0 ? ending : '');
const split = (text = '') =>
  text === ''
    ? []
    : text
        .replace(/\n$/, '')
        .split('\n')
        .map((one) => one.replace(/\r$/, ''));

function versionsOf(changes) {
  const before: Record<string, string> = {};
  const after: Record<string, string> = {};
  changes.forEach(({ fate, lines, edits, ...styles }, at) => {
    const edited = [...lines];
    for (const { at: place, remove, insert } of edits)
      edited.splice(place % (edited.length + 1), remove, ...insert);
    if (fate !== 'add') before[paths[at]] = join(lines, styles.before);
    if (fate !== 'delete')
      after[fate === 'rename' ? `moved/${paths[at]}` : paths[at]] = join(
        edited,
        styles.after ?? styles.before,
      );
  });
  return { before, after };
}

test('every line number shown is that line in the old or the new version of the file', () => {
  const checkout = createCheckout();
  const nothing = Object.fromEntries(
    paths.flatMap((path) => [
      [path, null],
      [`moved/${path}`, null],
    ]),
  );
  let linesChecked = 0;

  const property = fc.property(
    fc.array(change, { minLength: 1, maxLength: paths.length, size: 'max' }),
    fc.integer({ min: 1, max: 3000 }),
    fc.integer({ min: 3, max: 50 }),
    fc.boolean(),
    (changes, chunkSize, blockSize, quotesPaths) => {
      const { before, after } = versionsOf(changes);
      checkout.commit({ ...nothing, ...before });
      checkout.commit({ ...nothing, ...after });
      const files = readDiff(
        checkout.git('-c', `core.quotepath=${quotesPaths}`, 'diff', '-M', 'HEAD~', 'HEAD'),
        chunkSize,
      );

      const differing = Object.keys({ ...before, ...after }).filter((path) => before[path] !== after[path]);
      expect(files.flatMap(({ path, oldPath }) => (oldPath ? [oldPath, path] : [path])).sort()).toEqual(
        differing.sort(),
      );

      for (const file of files) {
        const oldLines = split(before[file.oldPath ?? file.path]);
        const newLines = split(after[file.path]);
        const shown = shownLines(file, blockSize);
        expect(rowsOf(file)).toHaveLength(file.rowCount);
        expect(shown.map(({ old, text }) => old && text.replace(/␍$/, ''))).toEqual(
          shown.map(({ old }) => old && oldLines[old - 1]),
        );
        expect(shown.map((one) => one.new && one.text.replace(/␍$/, ''))).toEqual(
          shown.map((one) => one.new && newLines[one.new - 1]),
        );

        // Nothing is left out: without the lines shown as changed, the two versions are the same.
        const removed = shown.filter(({ sign }) => sign === '−').map(({ old }) => old);
        const added = shown.filter(({ sign }) => sign === '+').map((one) => one.new);
        expect(oldLines.filter((_, at) => !removed.includes(at + 1))).toEqual(
          newLines.filter((_, at) => !added.includes(at + 1)),
        );
        expect([file.additions, file.deletions]).toEqual([added.length, removed.length]);

        const anchors = shown.map(({ row }) => anchorAt(file, row, 'head')!);
        expect(anchors.map(({ side, line }) => [side, line])).toEqual(
          shown.map((one) => (one.new ? ['new', one.new] : ['old', one.old])),
        );
        expect(anchors.map((anchor) => rowIndexOf(anchor, file, 'head'))).toEqual(
          shown.map(({ row }) => row),
        );
        linesChecked += shown.length;
      }
    },
  );

  try {
    fc.assert(property, { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 40) });
  } finally {
    checkout.remove();
  }
  expect(linesChecked).toBeGreaterThan(2000);
});
