import { tests as examples } from 'commonmark-spec';
import { render } from './render';

/** Drops what the app adds to every text by design: heading ids, resolved addresses and void-tag slashes. */
const comparable = (html: string) =>
  html
    .replace(/(<h\d) id="[^"]*"/g, '$1')
    .replace(/ (href|src|data-image)="[^"]*"/g, '')
    .replace(/ class="language-([^"]*)"/g, ' data-language="$1"')
    .replace(/ alt=""/g, ' alt="Image"')
    .replace(/&#39;/g, "'")
    .replace(/ ?\/>/g, '>')
    .replace(/<blockquote>\n</g, '<blockquote><')
    .trim();

const differing = examples.filter(({ markdown, html }) => {
  const [source, expected] = [markdown, html].map((text) => text.replace(/→/g, '\t'));
  return comparable(render(source, { mode: 'file' })) !== comparable(expected);
});

const deliberate = {
  'raw HTML is sanitized': [
    150, 152, 153, 154, 156, 157, 158, 163, 164, 169, 170, 171, 172, 173, 176, 177, 178, 179, 180, 181, 182,
    183, 201, 308, 309, 491, 524, 536, 613, 614, 615, 616, 617, 623, 625, 626, 627, 628, 629,
  ],
  'an image always has alternative text': [475],
  'a language is one plain word': [24, 34, 144],
  'bare addresses are links': [602, 608, 611, 612],
  '[[Page]] is a link': [548, 590],
};

test('only the documented CommonMark examples differ', () => {
  expect(examples).toHaveLength(652);
  expect(new Set(differing.map(({ number }) => number))).toEqual(new Set(Object.values(deliberate).flat()));
});
