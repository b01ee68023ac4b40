import type { DiffFile, DiffRow, Side } from '@/domain/diff';
import { rowsOf } from '@/domain/parseDiff';

import { languageOf, maxUnwrappedLine } from '../code';
import { escapeHtml, html, SafeHtml } from '../html';
import { t } from './strings';
import { markWords, pairRows, reveal, type Piece } from './words';

/** Taps in a diff. The value is a file's position, and for a line `file:row`. */
export const LINE_ACTION = 'line';
export const WHOLE_LINE_ACTION = 'whole-line';

interface LinesView {
  file: DiffFile;
  position: number;
  /** Rows `start` up to `end`. */
  start: number;
  end: number;
  selected?: number;
  /** Long lines that the reader asked to see whole. */
  whole?: readonly number[];
  below?: (row: number) => SafeHtml | undefined;
}

/** How far back the highlighter reads, to know whether a block starts inside a comment or string. */
const LEAD_IN_ROWS = 100;

const signs = { added: '+', removed: '−', context: '' };
const sides = { added: 'new', removed: 'old', context: '' };

const pairings = new WeakMap<DiffRow[], Map<number, number>>();

function partnerOf(rows: DiffRow[], index: number): number | undefined {
  const pairs = pairings.get(rows) ?? pairRows(rows);
  pairings.set(rows, pairs);
  return pairs.get(index);
}

/** A carriage return shows only where it is what changed. */
function textOf({ text }: DiffRow, partner?: DiffRow): string {
  const hidesEnding = text.endsWith('\r') && (!partner || partner.text.endsWith('\r'));
  return reveal(hidesEnding ? text.slice(0, -1) : text);
}

const piecesHtml = (pieces: Piece[]) =>
  pieces
    .map(({ text, changed }) => (changed ? `<mark>${escapeHtml(text)}</mark>` : escapeHtml(text)))
    .join('');

function leadIn(rows: DiffRow[], start: number, side: Side): string {
  const near = rows.slice(Math.max(start - LEAD_IN_ROWS, 0), start);
  return near
    .slice(near.findLastIndex(({ kind }) => kind === 'hunk') + 1)
    .filter((row) => row[side] && row.text.length <= maxUnwrappedLine)
    .map((row) => textOf(row))
    .join('\n');
}

/** Some of a file's rows. Each hunk is coloured by itself, since the code between hunks is missing. */
export function renderLines({ file, position, start, end, selected, whole, below }: LinesView): SafeHtml {
  const rows = rowsOf(file);
  if (rows.length === 0) return html`${start === 0 && html`<p class="aside">${t('unreadable')}</p>`}`;
  const marked = new Map<number, Piece[] | undefined>();

  function codeOf(row: DiffRow, index: number): string {
    const other = partnerOf(rows, index);
    const partner = other === undefined ? undefined : rows[other];
    const text = textOf(row, partner);
    if (partner && other !== undefined && !marked.has(index)) {
      const partnerText = textOf(partner, row);
      const both = index < other ? markWords(text, partnerText) : markWords(partnerText, text);
      marked.set(Math.min(index, other), both?.[0]).set(Math.max(index, other), both?.[1]);
    }
    const pieces = marked.get(index);
    return pieces ? piecesHtml(pieces) : escapeHtml(text);
  }

  const opening = (from: number) =>
    html`<div data-language="${languageOf(file.path)}" data-before="${leadIn(rows, from, 'new')}" data-before-old="${leadIn(rows, from, 'old')}">`;

  // Plain strings, as this runs for every line: all that is not a number or a fixed word is escaped.
  const parts = rows.slice(start, end).map((row, offset) => {
    const index = start + offset;
    if (row.kind === 'hunk')
      return `</div>${html`<p class="hunk">${reveal(row.text)}</p>`}${opening(index + 1)}`;
    if (row.kind === 'noNewline') return html`<p class="hunk ending">${t('noNewline')}</p>`.toString();

    const isLong = row.text.length > maxUnwrappedLine;
    const isCut = isLong && !whole?.includes(index);
    const code = isCut ? `${escapeHtml(reveal(row.text.slice(0, maxUnwrappedLine)))}…` : codeOf(row, index);
    const value = `${position}:${index}`;
    const rest =
      isCut &&
      html`<button class="aside" data-action="${WHOLE_LINE_ACTION}" data-value="${value}">${t('wholeLine', { length: row.text.length.toLocaleString() })}</button>`;
    return (
      `<div class="line ${row.kind}${isLong ? ' long' : ''}${index === selected ? ' selected' : ''}" role="button" ` +
      `tabindex="0" data-action="${LINE_ACTION}" data-value="${value}"><i>${row.old ?? ''}</i><i>${row.new ?? ''}</i>` +
      `<b>${signs[row.kind]}</b><span data-line="${sides[row.kind]}">${code}</span></div>${rest || ''}${below?.(index) ?? ''}`
    );
  });

  const last = rows.findLast((row) => row.old ?? row.new);
  const digits = Math.max(String(Math.max(last?.old ?? 0, last?.new ?? 0)).length, 2);
  const pin = html`<div class="pin" aria-hidden="true"><span><bdi>${reveal(file.path)}</bdi></span></div>`;
  return new SafeHtml(
    `<div class="lines" style="--digits:${digits}">${pin}${opening(start)}${parts.join('')}</div></div>`,
  );
}
