import { parseTag, stripCommentTag } from 'xss';
import { escapeHtml } from './html';
import { type MarkdownContext, resolveAddress } from './links';
import { t } from './strings';

// No class, style, role or data attribute is listed, so nobody's text can pass for the app's controls.
const plainTags =
  `abbr b bdi blockquote br caption center cite code dd del dfn div dl dt em figcaption figure h1 h2 h3 h4
  h5 h6 hr i ins kbd li mark p picture pre q rp rt ruby s samp small span strike strong sub summary sup table tbody
  tfoot thead tr tt u ul var wbr`.split(/\s+/);
const allowedAttributes = new Map<string, string[]>([
  ...plainTags.map((tag): [string, string[]] => [tag, []]),
  ['a', []],
  ['details', ['open']],
  ['img', ['width', 'height']],
  ['ol', ['start', 'reversed']],
  ['td', ['colspan', 'rowspan']],
  ['th', ['colspan', 'rowspan']],
]);
const sharedAttributes = ['align', 'title', 'dir'];
// Shown as text, these would only be noise: <picture> falls back to its <img>.
const droppedTags = new Set(['source', 'col', 'colgroup', 'font']);

// xss's own attribute parser takes quadratic time on a tag with many spaces.
const attributePattern = /([^\s"'<>/=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+)))?/g;

type Attributes = Map<string, string>;

const attribute = (name: string, value: string | undefined) =>
  value === undefined ? '' : ` ${name}="${escapeHtml(value)}"`;

/** An id that cannot collide with one of the app's. */
export const anchorId = (name: string) => `user-content-${name.replace(/^user-content-/, '')}`;

function particularAttributes(tag: string, given: Attributes, context: MarkdownContext): string {
  if (tag === 'a') {
    const href = given.get('href');
    return attribute('href', href === undefined ? undefined : resolveAddress(href, context, 'link'));
  }
  if (tag !== 'img') return '';
  const src = given.get('src');
  const address = src ? resolveAddress(src, context, 'image') : undefined;
  // The page loads nothing by itself: it asks the app for the bytes behind `data-image`.
  const source = attribute(address?.startsWith('data:') ? 'src' : 'data-image', address);
  return source + attribute('alt', given.get('alt') || t('image'));
}

/** Writes an allowed tag afresh, with only its allowed attributes. */
export function openTag(tag: string, given: Attributes, context: MarkdownContext): string {
  const kept = [...sharedAttributes, ...(allowedAttributes.get(tag) ?? [])];
  const name = given.get('id') ?? given.get('name');
  return `<${tag}${particularAttributes(tag, given, context)}${attribute('id', name && anchorId(name))}${kept
    .map((key) => attribute(key, given.get(key)))
    .join('')}>`;
}

const escapeAngles = (text: string) => text.replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Keeps the allowed tags of some raw HTML and turns the rest into text. */
export function sanitize(raw: string, context: MarkdownContext, decode: (text: string) => string): string {
  return parseTag(
    stripCommentTag(raw),
    (_sourceAt, _at, tag, source, isClosing) => {
      if (droppedTags.has(tag)) return '';
      if (!allowedAttributes.has(tag)) return escapeAngles(source);
      if (isClosing) return `</${tag}>`;
      const given: Attributes = new Map();
      for (const [, name = '', double, single, bare] of source
        .slice(tag.length + 1)
        .matchAll(attributePattern)) {
        given.set(name.toLowerCase(), decode(double ?? single ?? bare ?? ''));
      }
      return openTag(tag, given, context);
    },
    escapeAngles,
  );
}
