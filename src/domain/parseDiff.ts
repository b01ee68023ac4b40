import { parsePatch } from 'diff/lib/patch/parse.js';

import type { DiffFile, DiffRow, FileStatus } from './diff';

// Every line of a file's content has a sign in front, so this can only be a header.
const FILE_START = '\ndiff --git ';

function countOf(text: string, needle: string): number {
  let count = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) count++;
  return count;
}

function statusOf(header: ReturnType<typeof parsePatch>[number] | undefined): FileStatus {
  if (header?.isCreate) return 'added';
  if (header?.isDelete) return 'deleted';
  if (header?.isRename) return 'renamed';
  return header?.isCopy ? 'copied' : 'modified';
}

function toFile(section: string): DiffFile {
  const firstHunk = section.indexOf('\n@@ ');
  const patch = firstHunk < 0 ? '' : section.slice(firstHunk + 1);
  // The parser trims the names on the --- and +++ lines, and a name may end in a space.
  const [headerText] = (firstHunk < 0 ? section : section.slice(0, firstHunk)).split('\n--- ');
  const [header] = parsePatch(FILE_START.slice(1) + headerText);
  const { oldFileName = '', newFileName = '', oldMode, newMode } = header ?? {};
  return {
    path: newFileName.slice(2),
    oldPath: header?.isRename || header?.isCopy ? oldFileName.slice(2) : null,
    status: statusOf(header),
    additions: countOf(patch, '\n+'),
    deletions: countOf(patch, '\n-'),
    binary: header?.isBinary ?? false,
    modeChange: oldMode && newMode ? [oldMode, newMode] : null,
    patch,
    rowCount: patch ? countOf(patch, '\n') + 1 : 0,
  };
}

/** Cuts a git diff into files as its bytes arrive. Bytes that are not UTF-8 become U+FFFD. */
export class DiffReader {
  /** The files that have arrived whole. */
  readonly files: DiffFile[] = [];
  private readonly decoder = new TextDecoder();
  /** The file that is arriving, or null before the first header. */
  private parts: string[] | null = null;
  /** Held back because a header may begin in it. */
  private tail = '\n';

  push(bytes: Uint8Array): void {
    const pieces = (this.tail + this.decoder.decode(bytes, { stream: true })).split(FILE_START);
    const last = pieces.pop() ?? '';
    pieces.forEach((piece) => this.endFile(piece));
    this.parts?.push(last.slice(0, -FILE_START.length));
    this.tail = last.slice(-FILE_START.length);
  }

  finish(): DiffFile[] {
    this.endFile(this.tail.replace(/\n$/, ''));
    return this.files;
  }

  private endFile(rest: string): void {
    if (this.parts) this.files.push(toFile(this.parts.join('') + rest));
    this.parts = [];
  }
}

function parseRows(patch: string): DiffRow[] {
  // The parser drops the function name that git puts after a hunk's numbers.
  const headings = `\n${patch}`.match(/\n@@ [^\n]*/g) ?? [];
  const rows: DiffRow[] = [];
  parsePatch(patch)[0]?.hunks.forEach(({ oldStart, newStart, lines }, index) => {
    rows.push({ kind: 'hunk', text: headings[index]?.slice(1) ?? '' });
    for (const line of lines) {
      const text = line.slice(1);
      if (line[0] === '+') rows.push({ kind: 'added', text, new: newStart++ });
      else if (line[0] === '-') rows.push({ kind: 'removed', text, old: oldStart++ });
      else if (line[0] === '\\') rows.push({ kind: 'noNewline', text: '' });
      else rows.push({ kind: 'context', text, old: oldStart++, new: newStart++ });
    }
  });
  return rows;
}

const parsed = new WeakMap<DiffFile, DiffRow[]>();

/** A file's rows, parsed on first use. There are none if the forge cut the patch short. */
export function rowsOf(file: DiffFile): DiffRow[] {
  let rows = parsed.get(file);
  try {
    rows ??= parseRows(file.patch);
  } catch {
    rows = [];
  }
  parsed.set(file, rows);
  return rows;
}
