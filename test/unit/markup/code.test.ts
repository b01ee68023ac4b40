import { execFileSync } from 'node:child_process';
import { languageOf, leadIn, linesOf } from '@/markup/code';

test.each([
  ['src/App.TSX', 'tsx'],
  ['deploy/Dockerfile', 'dockerfile'],
  ['Dockerfile.dev', 'dockerfile'],
  ['etc/nginx.conf', 'nginx'],
  ['.env', 'ini'],
  ['constructor', 'constructor'],
])('%s is %s', (path, language) => expect(languageOf(path)).toBe(language));

test('lines lose their endings and the byte-order mark', () => {
  expect(linesOf('\uFEFFa\r\n\r\nb\n')).toEqual(['a', '', 'b']);
  expect(linesOf('')).toEqual(['']);
});

test('the lead-in is the whole start of a short file, and begins at a statement in a long one', () => {
  expect(leadIn(['a', 'b', 'c'], 2)).toBe('a\nb');
  const lines = [...Array(5000).fill('  inner();'), '', 'function last() {', '  inner();'];
  expect(leadIn(lines, lines.length - 1)).toBe('function last() {');
});

test("the frame's committed bundles match their source", () => {
  expect(() => execFileSync(process.execPath, ['scripts/build-frame.mjs', '--check'])).not.toThrow();
});
