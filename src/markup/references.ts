import type { StateCore, Token } from 'markdown-it';
import emoji from 'markdown-it-emoji/lib/data/full.mjs';
import { webPathTo } from '@/domain/target';
import { html, type SafeHtml } from './html';
import { type MarkdownContext, resolveAddress } from './links';

const repoName = String.raw`[\w.-]{1,40}\/[\w.-]{1,100}`;
const before = String.raw`(^|[\s(\['"])`;
const after = String.raw`(?=$|[\s)\]'"]|[:;,.?!](?:\s|$))`;
const referencePattern = new RegExp(
  [
    String.raw`${before}(?:(${repoName})?([#!])([1-9]\d{0,14})|(?:(${repoName})@)?([\da-f]{7,64})|@(\w(?:[\w.-]{0,38}\w)?))${after}`,
    String.raw`:([\w+-]{1,50}):`,
    String.raw`\[\[([^[\]]{1,255})\]\]`,
  ].join('|'),
  'g',
);
const forgeEmoji = new Set(['git', 'gitea', 'codeberg', 'gitlab', 'github', 'gogs']);

const link = (href: string, label: SafeHtml | string) => html`<a href="${href}">${label}</a>`;

function emojiFor(name: string): SafeHtml | undefined {
  if (forgeEmoji.has(name)) {
    return html`<img class="emoji" data-image="/assets/img/emoji/${name}.png" alt=":${name}:" />`;
  }
  return Object.hasOwn(emoji, name) ? html`${emoji[name]}` : undefined;
}

function pageLink(text: string, context: MarkdownContext): SafeHtml | undefined {
  const [label = '', name = label] = text.split('|').map((part) => part.trim());
  const href = resolveAddress(name.includes('/') ? name : name.replace(/ /g, '-'), context, 'link');
  return label && href ? link(href, label) : undefined;
}

function referenceFor(match: RegExpMatchArray, context: MarkdownContext): SafeHtml | undefined {
  const [whole, lead = '', itemRepo, sign, number, commitRepo, sha, login, emojiName, page] = match;
  const label = whole.slice(lead.length);
  if (page) return pageLink(page, context);
  if (login) return link(`/${login}`, label);
  if (emojiName) return emojiFor(emojiName);
  if (sha) {
    // Only the server knows which commits exist, so plain numbers and words such as "defaced" stay text.
    if (!commitRepo && !(/\d/.test(sha) && /[a-f]/.test(sha))) return undefined;
    const href = webPathTo({ type: 'commit', repo: commitRepo ?? context.repo, sha });
    return link(href, html`<code>${commitRepo && `${commitRepo}@`}${sha.slice(0, 10)}</code>`);
  }
  if (!itemRepo && context.mode === 'file') return undefined;
  const kind = sign === '!' ? 'pull' : 'issue';
  return link(
    webPathTo({ type: 'item', repo: itemRepo ?? context.repo, number: Number(number), kind }),
    label,
  );
}

function withReferences(text: string, context: MarkdownContext, inLink: boolean): string | undefined {
  const parts: (SafeHtml | string)[] = [];
  let done = 0;
  for (const match of text.matchAll(referencePattern)) {
    const isEmoji = match[0].startsWith(':');
    const reference = inLink && !isEmoji ? undefined : referenceFor(match, context);
    if (!reference) continue;
    parts.push(text.slice(done, match.index + (match[1]?.length ?? 0)), reference);
    done = match.index + match[0].length;
  }
  return done > 0 ? html`${parts}${text.slice(done)}`.toString() : undefined;
}

function markReferences(tokens: Token[], context: MarkdownContext): void {
  let inLink = false;
  let verbatim = false;
  for (const token of tokens) {
    if (token.tag === 'a') {
      inLink = token.nesting > 0;
      verbatim = inLink && token.info === 'auto';
    } else if (token.type === 'html_inline') {
      const [, slash, tag] = /^<(\/?)(a|code|pre)[\s>]/i.exec(token.content) ?? [];
      if (tag) verbatim = !slash;
    } else if (token.type === 'text' && !verbatim) {
      const marked = withReferences(token.content, context, inLink);
      if (marked !== undefined) Object.assign(token, { type: 'app_html', content: marked });
    }
  }
}

/** Links `#12`, `owner/repo#12`, `@name`, commits and `[[Page]]`, and draws `:emoji:`. */
export function linkReferences(state: StateCore, context: MarkdownContext): void {
  for (const token of state.tokens) if (token.children) markReferences(token.children, context);
}
