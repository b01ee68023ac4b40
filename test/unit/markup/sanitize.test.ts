import fc from 'fast-check';
import { render } from './render';

test.each([
  ['<script>run()</script>', '&lt;script&gt;run()&lt;/script&gt;'],
  ['<style>p{}</style>', '&lt;style&gt;p{}&lt;/style&gt;'],
  [
    '<div><form><button>Merge</button></form>',
    '<div>&lt;form&gt;&lt;button&gt;Merge&lt;/button&gt;&lt;/form&gt;',
  ],
  ['<div></template>', '<div>&lt;/template&gt;'],
  ['<div class="avatar" style="top:0" data-action="merge" role="button" onclick="run()">', '<div>'],
  ['<div id="main">', '<div id="user-content-main">'],
  ["<div title='\"><b>'>", '<div title="&quot;&gt;&lt;b&gt;">'],
  ['<div><!-- hint --></div>', '<div></div>'],
  ['<details open><summary>More</summary>', '<details open=""><summary>More</summary>'],
  [
    '<img src="https://example.test/a?b&amp;c" srcset="x">',
    '<img data-image="https://example.test/a?b&amp;c" alt="Image">',
  ],
  ['<img data-image="/api/v1/user">', '<img alt="Image">'],
  ['<a href="java&#9;script:run()">', '<a>'],
  ['<a href=" JAVASCRIPT&colon;run()">', '<a>'],
  ['[a](tel:123) [b](intent://c)', '<p><a>a</a> <a>b</a></p>'],
  ['```"><b>\n<b>\n```', '<pre><code>&lt;b&gt;\n</code></pre>'],
])('%s', (text, expected) => expect(render(text)).toBe(expected));

test('no mix of fragments gives a tag or attribute outside the list', () => {
  const fragments = [
    ...`< > </ /> " ' = \` [ ]( ) ![ <!-- --> & \\ a div img script template svg`.split(' '),
    ...[
      ' ',
      '\n',
      '\n\n',
      ' href=',
      ' src=',
      ' onerror=',
      ' class=',
      ' data-action=',
      'javascript:',
      '<a ',
      '<img ',
    ],
  ];
  const texts = fc
    .array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));
  const allowed =
    /<\/?(a|p|br|div|img|code|pre|blockquote|h1)( (href="(\/|#)[^"<>]*"|(alt|title|id|data-image|data-language)="[^"<>]*"))*>/g;
  fc.assert(
    fc.property(texts, (text) => {
      expect(render(text).replace(allowed, '')).not.toMatch(/[<>]/);
    }),
    { seed: 5, numRuns: 5000 },
  );
});
