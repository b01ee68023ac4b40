import { html } from '@/markup/html';
import { serverStore } from '@/stores/server';
import { render, valuesOf } from './render';

const links = (text: string, context = {}) => valuesOf('href', render(text, context));
const images = (text: string, context = {}) => valuesOf('data-image', render(text, context));
const inFile = { mode: 'file', path: 'docs/50% a#b/guide.md', ref: 'feature/x' };
const uuid = '0b5f4d6e-1c2a-4b3c-8d4e-5f6a7b8c9d0e';

test('a single newline breaks the line only in comments', () => {
  expect(render('a\nb')).toBe('<p>a<br>\nb</p>');
  expect(render('a\r\nb', { mode: 'file' })).toBe('<p>a\nb</p>');
  expect(render('a\nb', { mode: 'wiki' })).toBe('<p>a\nb</p>');
});

test.each([
  ['#12, (!3) and bob/shed#4.', ['/alice/garden/issues/12', '/alice/garden/pulls/3', '/bob/shed/issues/4']],
  ['#1 #2', ['/alice/garden/issues/1', '/alice/garden/issues/2']],
  ['Thanks @bob.', ['/bob']],
  ['in 1a2b3c4 and bob/shed@abcdef0', ['/alice/garden/commit/1a2b3c4', '/bob/shed/commit/abcdef0']],
  ['see http://www.example.test/a.', ['http://www.example.test/a']],
  ['[see #1](https://example.test)', ['https://example.test']],
  ['`#1` <code>#2</code> a#3 #4b 20240101 defaced main.rs', []],
])('references in %j', (text, expected) => expect(links(text)).toEqual(expected));

test('files link only references that name a repository', () => {
  expect(links('#1 bob/shed#2', { mode: 'file' })).toEqual(['/bob/shed/issues/2']);
});

test('a bare link to an issue of this forge is shortened', () => {
  serverStore.setState({ server: { primaryUrl: 'http://home.test', trust: {}, rootUrl: '' } });
  const text = render('http://home.test/alice/garden/issues/7 http://home.test/bob/shed/pulls/8');
  expect(text.replace(/<[^>]+>/g, '')).toBe('#7 bob/shed#8');
});

test('relative addresses start from the folder of a file, and from the root after a slash', () => {
  expect(links('[a](b.md#c) [d](../e.md) [f](/g.md)', inFile)).toEqual([
    '/alice/garden/src/branch/feature%2Fx/docs/50%25%20a%23b/b.md#c',
    '/alice/garden/src/branch/feature%2Fx/docs/e.md',
    '/alice/garden/src/branch/feature%2Fx/g.md',
  ]);
  expect(images('<img src="../my logo.png">', inFile)).toEqual([
    '/alice/garden/media/branch/feature%2Fx/docs/my%20logo.png',
  ]);
});

test('attachments and wiki pages resolve', () => {
  const attachment = `/alice/garden/attachments/${uuid}`;
  expect(images(`![](/attachments/${uuid}) ![](attachments/${uuid})`)).toEqual([attachment, attachment]);
  expect(links('[[Getting started]] [b](Home)', { mode: 'wiki' })).toEqual([
    '/alice/garden/wiki/Getting-started',
    '/alice/garden/wiki/Home',
  ]);
});

test('tasks, alerts, emoji and headings', () => {
  expect(render('- [x] **a**\n- [ ] b').match(/<input[^>]*>/g)).toEqual([
    expect.stringContaining('checked'),
    expect.not.stringContaining('checked'),
  ]);
  expect(render('> [!WARNING]\n> Hot')).toMatch(/class="alert alert-warning".*Warning<\/strong>Hot/s);
  expect(render(':tada: :constructor: 10:30:45')).toBe('<p>🎉 :constructor: 10:30:45</p>');
  expect(valuesOf('id', render('# Größe & `x`\n# A\n# A'))).toEqual(
    ['größe--x', 'a', 'a-1'].map((name) => `user-content-${name}`),
  );
});

test('math, diagrams and front matter show as code, and prices stay text', () => {
  expect(render('$a*b*c$ costs $5 or $6')).toBe('<p><code>a*b*c</code> costs $5 or $6</p>');
  const text = '---\ntitle: A\n---\n$$\nx_1\n$$\n```mermaid\na-->b\n```';
  expect(valuesOf('data-language', render(text, { mode: 'file' }))).toEqual(['yaml', 'math', 'mermaid']);
});

test('text over 1 MB is refused, counted in bytes', () => {
  expect(render('é'.repeat(600_000))).toContain('Too large, open in browser');
  expect(render('a'.repeat(1024 * 1024))).not.toContain('Too large');
});

test('the html template escapes values, and nests its own results', () => {
  const item = html`<li title="${'"><b>'}">${"<i>&'"}</li>`;
  expect(String(html`${[item, false, null, undefined, 0]}`)).toBe(
    '<li title="&quot;&gt;&lt;b&gt;">&lt;i&gt;&amp;&#39;</li>0',
  );
});
