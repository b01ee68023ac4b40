export const MAX_DIFF_LINES = 100_000;
export const MAX_DIFF_BYTES = 10_000_000;
const FOLD_ABOVE_LINES = 500;

const LOCK_FILE =
  /(^|\/)(.+\.(lock|lockb|lockfile)|.+[-.]lock\.(json|ya?ml|hcl)|npm-shrinkwrap\.json|go(\.work)?\.sum|Package\.resolved)$/;

export type FileStatus = 'added' | 'deleted' | 'modified' | 'renamed' | 'copied';

export interface ChangedFile {
  path: string;
  /** The path that a renamed or copied file had. */
  oldPath: string | null;
  status: FileStatus;
  additions: number;
  deletions: number;
}

export interface DiffFile extends ChangedFile {
  binary: boolean;
  modeChange: [from: string, to: string] | null;
  /** The file's hunks as git wrote them. They are parsed only when they are shown. */
  patch: string;
  /** How many rows the patch has, known without parsing it. */
  rowCount: number;
}

export type Diff = { tooLarge: false; files: DiffFile[] } | { tooLarge: true; files: ChangedFile[] };

export type Side = 'old' | 'new';

export interface DiffRow {
  kind: 'hunk' | 'context' | 'added' | 'removed' | 'noNewline';
  /** Without its sign, and with its carriage return if it has one. */
  text: string;
  old?: number;
  new?: number;
}

export const changedLines = (counts: Pick<ChangedFile, 'additions' | 'deletions'>) =>
  counts.additions + counts.deletions;

export function foldReason(file: ChangedFile): 'lockFile' | 'large' | null {
  if (changedLines(file) === 0) return null;
  if (LOCK_FILE.test(file.path)) return 'lockFile';
  return changedLines(file) > FOLD_ABOVE_LINES ? 'large' : null;
}
