import { versionOf, type FrameBlock } from '@/components/frame';
import { foldReason, type ChangedFile, type DiffFile } from '@/domain/diff';
import { rowIndexOf, type LineAnchor } from '@/domain/lineAnchor';
import { revisionKey, type Revision } from '@/domain/pull';
import { byLine, type LineComment } from '@/domain/review';
import type { DraftComment } from '@/domain/reviewDraft';
import {
  renderAllFilesButton,
  renderFileHeading,
  renderFileList,
  renderTotals,
  renderUnlisted,
} from '@/markup/diff/files';
import { renderLines } from '@/markup/diff/lines';
import { renderDraftRemark, renderRemarks } from '@/markup/diff/remarks';
import { html, type SafeHtml } from '@/markup/html';
import { t } from '../strings';

const ROWS_PER_BLOCK = 40;
const ROW_HEIGHT = 24;
const FILE_HEIGHT = 44;
/** A longer list starts cut to `FIRST_FILES`, so that the first lines are on the first screen. */
const SHORT_LIST = 4;
const FIRST_FILES = 3;

/** What the reader has opened and closed. */
export interface Unfolding {
  allFiles: boolean;
  /** By the file's position, where it differs from how the file starts. */
  folded: Record<number, boolean>;
  /** Rows of long lines, by the file's position. */
  whole: Record<number, number[]>;
}

interface DiffView extends Unfolding {
  repo: string;
  revision: Revision;
  files: readonly DiffFile[];
  /** Set while more files are on their way. */
  expected?: Totals;
  comments: readonly LineComment[];
  drafts: readonly DraftComment[];
  selected: LineAnchor | null;
}

interface Totals extends Pick<ChangedFile, 'additions' | 'deletions'> {
  fileCount: number;
}

/** A draft comment, or the forge's comments on one line. */
interface Remark {
  anchor: LineAnchor;
  version: string;
  html(awayFromLine: boolean): SafeHtml;
}

export const fileBlockKey = (position: number) => `file:${position}`;

export const isFolded = (file: DiffFile, position: number, { folded }: Unfolding) =>
  folded[position] ?? foldReason(file) !== null;

function runsOf(count: number, length: number): [start: number, end: number][] {
  return Array.from({ length: Math.ceil(count / length) }, (_, at) => [
    at * length,
    Math.min((at + 1) * length, count),
  ]);
}

const totalsOf = (files: readonly ChangedFile[]): Totals => ({
  fileCount: files.length,
  additions: files.reduce((sum, file) => sum + file.additions, 0),
  deletions: files.reduce((sum, file) => sum + file.deletions, 0),
});

function listBlocks(
  files: readonly ChangedFile[],
  totals: Totals,
  edition: string,
  leadsToLines: boolean,
): FrameBlock[] {
  const heading = {
    key: 'totals',
    version: versionOf(totals.fileCount, totals.additions, totals.deletions),
    estimatedHeight: 40,
    html: () => renderTotals(totals.fileCount, totals),
  };
  const runs = runsOf(files.length, ROWS_PER_BLOCK).map(([start, end]) => ({
    key: `list:${start}`,
    version: `${edition}.${end}`,
    estimatedHeight: (end - start) * FILE_HEIGHT,
    html: () => renderFileList(files.slice(start, end), leadsToLines ? start : undefined),
  }));
  return [heading, ...runs];
}

/** The file list alone, for a diff that is too large to show. */
export function fileListBlocks(
  files: readonly ChangedFile[],
  totals: Totals,
  revision: Revision,
): FrameBlock[] {
  const unlisted = totals.fileCount - files.length;
  const blocks = listBlocks(
    files,
    unlisted > 0 ? totals : totalsOf(files),
    versionOf(revisionKey(revision)),
    false,
  );
  return unlisted > 0
    ? [...blocks, { key: 'unlisted', version: unlisted, html: () => renderUnlisted(unlisted) }]
    : blocks;
}

function remarksByPath({ comments, drafts, repo }: DiffView): Map<string, Remark[]> {
  const look = (away: boolean) => ({ withCode: away, outdated: away });
  const remarks = [
    ...byLine(comments).map((group): Remark => ({
      anchor: group[0],
      version: versionOf(
        ...group.flatMap(({ id, body, resolvedBy, pending }) => [id, body, resolvedBy ?? '', pending]),
      ),
      html: (away) => renderRemarks(group, repo, look(away)),
    })),
    ...drafts.map((draft, position): Remark => ({
      anchor: draft,
      version: versionOf(position, draft.side, draft.line, draft.body),
      html: (away) => renderDraftRemark(draft, position, repo, look(away)),
    })),
  ];
  const byPath = new Map<string, Remark[]>();
  for (const remark of remarks)
    byPath.set(remark.anchor.path, [...(byPath.get(remark.anchor.path) ?? []), remark]);
  return byPath;
}

const strayBlock = (key: string, remarks: Remark[]): FrameBlock => ({
  key,
  version: remarks.map(({ version }) => version).join(),
  html: () => html`${remarks.map((remark) => remark.html(true))}`,
});

function fileBlocks(
  file: DiffFile,
  position: number,
  remarks: Remark[],
  edition: string,
  view: DiffView,
): FrameBlock[] {
  const key = fileBlockKey(position);
  const folded = isFolded(file, position, view);
  const heading: FrameBlock = {
    key,
    version: `${edition}.${folded}.${remarks.length}`,
    estimatedHeight: FILE_HEIGHT * (folded ? 2 : 1) + 14,
    html: () => renderFileHeading(file, position, folded, remarks.length),
  };
  if (folded) return [heading];

  const rowOf = (anchor: LineAnchor) => rowIndexOf(anchor, file, view.revision.head);
  const placed = remarks.map((remark) => ({ ...remark, row: rowOf(remark.anchor) }));
  const selected = view.selected ? rowOf(view.selected) : -1;
  const whole = view.whole[position];
  const blocks = runsOf(file.rowCount, ROWS_PER_BLOCK).map(([start, end]): FrameBlock => {
    const isHere = (row: number) => row >= start && row < end;
    const here = placed.filter(({ row }) => isHere(row));
    const marks = [
      isHere(selected) ? selected : '',
      whole?.filter(isHere),
      here.map(({ version }) => version),
    ];
    const below = (at: number) => html`${here.map((remark) => remark.row === at && remark.html(false))}`;
    return {
      key: `${key}:${start}`,
      version: `${edition}.${marks.join('.')}`,
      estimatedHeight: (end - start) * ROW_HEIGHT,
      html: () =>
        renderLines({
          file,
          position,
          start,
          end,
          selected,
          whole,
          below: here.length > 0 ? below : undefined,
        }),
    };
  });
  const strays = placed.filter(({ row }) => row < 0);
  return [heading, ...blocks, ...(strays.length > 0 ? [strayBlock(`${key}:outdated`, strays)] : [])];
}

/** Cheap for any size: only files with comments are parsed before the frame asks for their lines. */
export function diffBlocks(view: DiffView): FrameBlock[] {
  const { files, expected } = view;
  const edition = versionOf(view.repo, revisionKey(view.revision));
  const totals = expected ?? totalsOf(files);
  const isCut = !view.allFiles && totals.fileCount > SHORT_LIST;
  const blocks = listBlocks(isCut ? files.slice(0, FIRST_FILES) : files, totals, edition, true);
  if (isCut && files.length > 0) {
    const html = () => renderAllFilesButton(totals.fileCount);
    blocks.push({ key: 'allFiles', version: totals.fileCount, estimatedHeight: FILE_HEIGHT, html });
  }

  const remarks = remarksByPath(view);
  files.forEach((file, position) => {
    blocks.push(...fileBlocks(file, position, remarks.get(file.path) ?? [], edition, view));
    remarks.delete(file.path);
  });

  if (expected)
    blocks.push({ key: 'loading', version: 0, html: () => html`<p class="aside">${t('loadingFiles')}</p>` });
  // These are on files that the pull request no longer changes.
  else if (remarks.size > 0) blocks.push(strayBlock('outdated', [...remarks.values()].flat()));
  return blocks;
}
