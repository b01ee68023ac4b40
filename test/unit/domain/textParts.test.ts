import fc from 'fast-check';
import { fitsField, lineCount, partAt, splitIntoParts } from '@/domain/textParts';

const stretch = fc
  .tuple(
    fc.constantFrom('\n', 'bean\n', 'a', '🌱'),
    fc.constantFrom(1, 499, 500, 501, 12_500, 25_000, 60_000),
  )
  .map(([piece, times]) => piece.repeat(times));

test('the parts fit a field, keep characters whole, and cover all but the line feeds between them', () => {
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 4 }), (stretches) => {
      const text = stretches.join('');
      const parts = splitIntoParts(text);
      const pieces = parts.map(({ start, end }) => text.slice(start, end));
      const joined = pieces.map((piece, at) => (at > 0 && parts[at].column === 1 ? '\n' : '') + piece);
      expect(joined.join('') === text).toBe(true);
      expect(pieces.every((piece) => fitsField(piece) && !/[\ud800-\udfff]/u.test(piece))).toBe(true);
      const { start, line, column } = parts.at(-1);
      const before = text.slice(0, start);
      expect([line, column]).toEqual([lineCount(before), start - before.lastIndexOf('\n')]);
    }),
    { numRuns: 40 },
  );
});

test('a text of 1,000 lines is one part, and a longer one has parts of 500', () => {
  expect(splitIntoParts('a\n'.repeat(999))).toHaveLength(1);
  expect(splitIntoParts('a\n'.repeat(1000)).map(({ line }) => line)).toEqual([1, 501, 1001]);
  expect(partAt('a\n'.repeat(1000), 1500)).toEqual({ start: 1000, end: 1999, line: 501, column: 1 });
});
