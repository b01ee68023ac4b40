import type { StateBlock, StateCore, StateInline, Token } from 'markdown-it';
import { html, type SafeHtml } from './html';
import { anchorId } from './sanitize';
import { t } from './strings';

const alertKinds = ['note', 'tip', 'important', 'warning', 'caution'] as const;

function appHtml(state: StateCore, content: SafeHtml): Token {
  return Object.assign(new state.Token('app_html', '', 0), { content: content.toString() });
}

function markTask(state: StateCore, item: Token, inline: Token): void {
  const [marker, sign] = /^\[([ xX])\](?:\s+|$)/.exec(inline.content) ?? [];
  if (!marker) return;
  const [checked, label] = sign === ' ' ? [false as const, t('notDone')] : [html`checked`, t('done')];
  item.attrSet('class', 'task');
  inline.content = inline.content.slice(marker.length);
  inline.children = [
    appHtml(state, html`<input type="checkbox" disabled ${checked} aria-label="${label}" />`),
  ];
}

function markAlert(state: StateCore, quote: Token, inline: Token): void {
  const [marker = '', name] = /^\[!(\w+)\][ \t]*(?:\n|$)/.exec(inline.content) ?? [];
  const kind = alertKinds.find((known) => known === name?.toLowerCase());
  if (!kind) return;
  quote.attrSet('class', `alert alert-${kind}`);
  inline.content = inline.content.slice(marker.length);
  inline.children = [appHtml(state, html`<strong class="alert-title">${t(kind)}</strong>`)];
}

/** Finds task list items and alerts, before their first paragraph is parsed. */
export function markTasksAndAlerts(state: StateCore): void {
  state.tokens.forEach((token, at, tokens) => {
    const inline = tokens[at + 2];
    if (!inline || tokens[at + 1]?.type !== 'paragraph_open') return;
    if (token.type === 'list_item_open') markTask(state, token, inline);
    if (token.type === 'blockquote_open') markAlert(state, token, inline);
  });
}

/** Gives each heading the id that the forge gives it, so that tables of contents work. */
export function nameHeadings(state: StateCore): void {
  const uses = new Map<string, number>();
  state.tokens.forEach((token, at, tokens) => {
    if (token.type !== 'heading_open') return;
    const words = (tokens[at + 1]?.children ?? []).filter(({ type }) => /^(text|code_inline)$/.test(type));
    const text = words.map(({ content }) => content).join('');
    const slug =
      text
        .trim()
        .toLowerCase()
        .replace(/[^\p{L}\p{N}\s_-]/gu, '')
        .replace(/\s/g, '-') || 'heading';
    const count = uses.get(slug) ?? 0;
    uses.set(slug, count + 1);
    token.attrSet('id', anchorId(count > 0 ? `${slug}-${count}` : slug));
  });
}

const lineAt = (state: StateBlock, line: number) =>
  state.src.slice((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0), state.eMarks[line]).trimEnd();

/** Shows the lines between two marker lines as code, if the second comes within a reasonable distance. */
function fenceBetween(state: StateBlock, start: number, end: number, marker: string, info: string): boolean {
  if (lineAt(state, start) !== marker) return false;
  for (let line = start + 1; line < Math.min(end, start + 200); line++) {
    if (lineAt(state, line) !== marker) continue;
    const content = state.getLines(start + 1, line, state.blkIndent, true);
    Object.assign(state.push('fence', 'code', 0), { content, info });
    state.line = line + 1;
    return true;
  }
  return false;
}

export const mathBlock = (state: StateBlock, start: number, end: number) =>
  fenceBetween(state, start, end, '$$', 'math');

export const frontMatter = (state: StateBlock, start: number, end: number) =>
  start === 0 && /^---\s*\n[\w"'-]+:/.test(state.src) && fenceBetween(state, start, end, '---', 'yaml');

/** `$a*b*c$` shows as code, so that its signs are not read as emphasis. Prices stay text. */
export function inlineMath(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== '$' || /\w/.test(state.src[state.pos - 1] ?? '')) return false;
  const ahead = state.src.slice(state.pos, Math.min(state.posMax, state.pos + 500));
  const [whole, , content] = /^(\$\$?)([^\s$`](?:[^$`\n]*[^\s$`\\])?)\1(?![\w$])/.exec(ahead) ?? [];
  if (!whole) return false;
  if (!silent) Object.assign(state.push('code_inline', 'code', 0), { content });
  state.pos += whole.length;
  return true;
}
