import createParser, { type MarkdownIt, type Token } from 'markdown-it';
import footnotes from 'markdown-it-footnote';
import { knownBases } from '@/connection/addresses';
import { targetOfLink } from '@/domain/forgeLink';
import { frontMatter, inlineMath, markTasksAndAlerts, mathBlock, nameHeadings } from './extensions';
import { html, SafeHtml } from './html';
import { pauseBetweenBlocks, renderInSteps } from './inSteps';
import type { MarkdownContext } from './links';
import { linkReferences } from './references';
import { openTag, sanitize } from './sanitize';
import { t } from './strings';

const maxBytes = 1024 * 1024;

const contextOf = (env: unknown) => (env as { context: MarkdownContext }).context;
const attributesOf = (token: Token) => new Map(token.attrs?.map(([name, value]) => [name, String(value)]));

/** A bare link to an issue of this forge reads `#12`, as it does on the forge. */
function shortenItemLinks(tokens: Token[], { repo }: MarkdownContext): void {
  tokens.forEach((token, at) => {
    const label = tokens[at + 1];
    if (token.type !== 'link_open' || token.info !== 'auto' || !label || !/\/\d+$/.test(label.content))
      return;
    const target = targetOfLink(String(token.attrGet('href')), knownBases());
    if (target?.type === 'item')
      label.content = `${target.repo === repo ? '' : target.repo}#${target.number}`;
  });
}

function addSyntax(parser: MarkdownIt): void {
  // The plugin's types describe the previous major version of the parser.
  parser.use(footnotes as unknown as (parser: MarkdownIt) => void).disable('footnote_inline');
  parser.block.ruler.before('fence', 'math', mathBlock);
  parser.block.ruler.before(
    'table',
    'front_matter',
    (state, start, end) => contextOf(state.env).mode !== 'comment' && frontMatter(state, start, end),
  );
  parser.block.ruler.before('table', 'pause', pauseBetweenBlocks);
  parser.inline.ruler.after('escape', 'math', inlineMath);
  parser.core.ruler.before('inline', 'tasks_and_alerts', markTasksAndAlerts);
  parser.core.ruler.push('heading_ids', nameHeadings);
  parser.core.ruler.push('references', (state) => {
    for (const { children } of state.tokens) if (children) shortenItemLinks(children, contextOf(state.env));
    linkReferences(state, contextOf(state.env));
  });
  // "main.rs" and "setup.py" are files far more often than hosts, so a bare link needs its scheme.
  parser.linkify.set({ fuzzyLink: false });
}

function addRenderers({ renderer, options, utils }: MarkdownIt): void {
  const decode = (text: string) => utils.unescapeAll(text.replace(/\\/g, '\\\\'));
  const rawHtml = (token: Token, context: MarkdownContext) => sanitize(token.content, context, decode);
  const rules: Record<string, (token: Token, context: MarkdownContext) => string> = {
    app_html: (token) => token.content,
    html_block: rawHtml,
    html_inline: rawHtml,
    softbreak: (_token, { mode }) => (mode === 'comment' ? '<br>\n' : '\n'),
    link_open: (token, context) => openTag('a', attributesOf(token), context),
    image: (token, context) => {
      const alt = renderer.renderInlineAsText(token.children ?? [], options, {});
      return openTag('img', attributesOf(token).set('alt', alt), context);
    },
    fence: ({ info, content }) => {
      const language = /^[\w+#-]+/.exec(info.trim())?.[0];
      return html`<pre><code${language && html` data-language="${language}"`}>${content}</code></pre>\n`.toString();
    },
  };
  for (const [type, rule] of Object.entries(rules)) {
    renderer.rules[type] = (tokens, at, _options, env) => rule(tokens[at] as Token, contextOf(env));
  }
}

let sharedParser: MarkdownIt | undefined;

function buildParser(): MarkdownIt {
  const parser = createParser({ html: true, linkify: true, maxNesting: 40 });
  addSyntax(parser);
  addRenderers(parser);
  return parser;
}

const isTooLarge = (text: string) =>
  text.length > maxBytes || (text.length * 3 > maxBytes && new TextEncoder().encode(text).length > maxBytes);

const withoutMark = (text: string) => text.replace(/^\uFEFF/, '');
const enclose = (body: string) => new SafeHtml(`<template class="markdown">${body}</template>`);

/**
 * Someone's Markdown as sanitized HTML for the frame. It comes inside a <template>, which the page unwraps:
 * no stray or unclosed tag reaches past that element, whatever the HTML parser makes of it.
 */
export function renderMarkdown(text: string, context: MarkdownContext): SafeHtml {
  if (isTooLarge(text)) return html`<p class="notice">${t('tooLarge')}</p>`;
  sharedParser ??= buildParser();
  return enclose(sharedParser.render(withoutMark(text), { context }));
}

/** The same for a long text, in short steps, between which the thread is free. */
export function* renderLongMarkdown(text: string, context: MarkdownContext): Generator<undefined, SafeHtml> {
  if (isTooLarge(text)) return renderMarkdown(text, context);
  sharedParser ??= buildParser();
  return enclose(yield* renderInSteps(sharedParser, withoutMark(text), { context }));
}
