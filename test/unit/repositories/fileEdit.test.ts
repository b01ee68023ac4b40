import fc from 'fast-check';

import { contentFromBytes } from '@/domain/file';
import { applyEdit, toEditable } from '@/domain/fileEdit';

const piece = fc.oneof(
  fc.constantFrom('\n', '\r\n', '\r', '\uFEFF', 'a', ' '),
  fc.string({ unit: 'grapheme' }),
);
const anyText = fc.array(piece, { maxLength: 30 }).map((pieces) => pieces.join(''));

/** The whole way: bytes, a text field, an edit, bytes. */
function edited(original: string, edit: (text: string) => string) {
  const content = contentFromBytes({ kind: 'file', name: 'a.txt' }, new TextEncoder().encode(original));
  if (content.type !== 'text') throw new Error(`Read as ${content.type}`);
  return Buffer.from(
    new TextEncoder().encode(applyEdit(content.text, edit(toEditable(content.text)))),
  ).toString();
}

test('text that is not touched comes back byte for byte', () => {
  fc.assert(fc.property(anyText, (original) => edited(original, (text) => text) === original));
});

test('typing anywhere adds just what was typed', () => {
  fc.assert(
    fc.property(anyText, fc.nat(), (original, position) => {
      const result = edited(original, (text) => {
        const characters = [...text];
        characters.splice(position % (characters.length + 1), 0, '<typed>');
        return characters.join('');
      });
      expect(result.replace('<typed>', '')).toBe(original);
    }),
    { numRuns: 1000 },
  );
});

test('lines that stay keep their endings, whatever happens around them', () => {
  const line = fc.record({
    ending: fc.constantFrom('\n', '\r\n', '\r'),
    fate: fc.constantFrom('stays', 'goes', 'changes', 'gains'),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const original = lines.map(({ ending }, at) => `<${at}>${ending}`).join('');
      const after = (at: number) => ({ stays: `<${at}>\n`, goes: '', changes: 'x\n', gains: `<${at}>\ny\n` });
      const result = edited(original, () => lines.map(({ fate }, at) => after(at)[fate]).join(''));
      lines.forEach(({ fate, ending }, at) => {
        if (fate === 'stays' || fate === 'gains')
          expect(result).toMatch(new RegExp(`<${at}>${ending}(?!\n)`));
      });
    }),
  );
});

test('the saved file reads as the field did', () => {
  fc.assert(
    fc.property(anyText, anyText, (original, typed) => {
      const text = toEditable(`x${typed}`);
      expect(toEditable(edited(original, () => text))).toBe(text);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['a new line takes the usual ending', 'a\r\nb\r\nc\n', 'a\nnew\nb\nc\n', 'a\r\nnew\r\nb\r\nc\n'],
  ['lines that repeat are not mixed up', 'a\na\ra\r\nb\n', 'x\na\na\ny\n', 'x\na\ra\r\ny\n'],
  ['no final newline appears', '\uFEFFa\r\nb', 'a\nb\nc', '\uFEFFa\r\nb\r\nc'],
  ['a final newline can be removed', 'a\r\nb\n', 'a\nb', 'a\r\nb'],
  ['pasted endings follow the file', 'a\n', 'a\nb\r\nc\r\n', 'a\nb\nc\n'],
  ['an empty line after a lone CR stays a line', 'a\rb\nc\n', 'a\n\nb\nc\n', 'a\r\r\nb\nc\n'],
])('%s', (_name, original, typed, expected) => {
  expect(edited(original, () => typed)).toBe(expected);
});

test('a very large paste leaves the other lines alone', () => {
  const pasted = 'new\n'.repeat(5000);
  expect(edited('a\r\nb\nb\rc\nd\n', (text) => pasted + text)).toBe(`${pasted}a\r\nb\nb\rc\nd\n`);
});
