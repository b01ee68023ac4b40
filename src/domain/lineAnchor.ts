import type { DiffFile, DiffRow, Side } from './diff';
import { rowsOf } from './parseDiff';

/** The line that a comment is about. */
export interface LineAnchor {
  path: string;
  side: Side;
  line: number;
  /** The line and a few before it, each with its sign. Empty where the forge kept none. */
  code: string[];
  /** The head commit at the time. */
  commit: string;
}

const CODE_LINES = 4;
const CODE_LINE_LENGTH = 300;
/** A line shorter than this, such as a brace, says too little to be recognised by itself. */
const TELLING_LENGTH = 12;

const signs: Partial<Record<DiffRow['kind'], string>> = { added: '+', removed: '-', context: ' ' };

export const trimCode = (lines: string[]) =>
  lines.slice(-CODE_LINES).map((line) => line.replace(/\r$/, '').slice(0, CODE_LINE_LENGTH));

function codeUpTo(rows: DiffRow[], index: number): string[] {
  const near = rows.slice(Math.max(index - CODE_LINES, 0), index + 1);
  const inHunk = near.slice(near.findLastIndex((row) => row.kind === 'hunk') + 1);
  return trimCode(inHunk.flatMap(({ kind, text }) => (signs[kind] ? signs[kind] + text : [])));
}

/** The anchor for a tap on a row. An unchanged line counts as the new side's, as on the forge. */
export function anchorAt(file: DiffFile, index: number, commit: string): LineAnchor | null {
  const rows = rowsOf(file);
  const side = rows[index]?.kind === 'removed' ? 'old' : 'new';
  const line = rows[index]?.[side];
  return line ? { path: file.path, side, line, code: codeUpTo(rows, index), commit } : null;
}

const textsOn = (side: Side, code: string[]) =>
  code.filter((line) => line[0] !== (side === 'old' ? '+' : '-')).map((line) => line.slice(1));

/** The row at the anchor's line number in the diff of `head`, or -1 if other code stands there now. */
export function rowIndexOf(anchor: LineAnchor, file: DiffFile, head: string): number {
  if (file.path !== anchor.path) return -1;
  const rows = rowsOf(file);
  const index = rows.findIndex((row) => row[anchor.side] === anchor.line);
  if (index < 0 || anchor.code.length === 0) return anchor.commit === head ? index : -1;

  const [then, thenBefore] = textsOn(anchor.side, anchor.code).reverse();
  const [now = '', nowBefore] = textsOn(anchor.side, codeUpTo(rows, index)).reverse();
  const neighboursDiffer = thenBefore !== undefined && nowBefore !== undefined && thenBefore !== nowBefore;
  return then === now && !(neighboursDiffer && now.trim().length < TELLING_LENGTH) ? index : -1;
}

export const isSamePlace = (one: Omit<LineAnchor, 'code' | 'commit'>, other: typeof one) =>
  one.path === other.path && one.side === other.side && one.line === other.line;
