import { changedLines, foldReason, type ChangedFile, type DiffFile } from '@/domain/diff';

import { html, type SafeHtml } from '../html';
import { t } from './strings';
import { reveal } from './words';

/** The value of the first two is a file's position in the diff. */
export const FOLD_ACTION = 'fold';
export const GO_TO_FILE_ACTION = 'go-to-file';
export const ALL_FILES_ACTION = 'all-files';
export const BROWSER_ACTION = 'browser';

type Counts = Pick<ChangedFile, 'additions' | 'deletions'>;

export const countsHtml = ({ additions, deletions }: Counts) =>
  html`<span class="counts" role="img" aria-label="${t('counts', { additions, deletions })}"><ins>+${additions.toLocaleString()}</ins> <del>−${deletions.toLocaleString()}</del></span>`;

export const fileCountText = (count: number) => t('files', { count });

function fileHtml(file: ChangedFile): SafeHtml {
  const path = reveal(file.path);
  const nameAt = path.lastIndexOf('/') + 1;
  const status = t(file.status);
  return html`<span class="status ${file.status}" role="img" aria-label="${status}">${status[0]}</span><span class="path">${path.slice(0, nameAt)}<b>${path.slice(nameAt)}</b></span>${changedLines(file) > 0 && countsHtml(file)}`;
}

export const renderTotals = (fileCount: number, counts: Counts) =>
  html`<h2 class="totals">${fileCountText(fileCount)} ${countsHtml(counts)}</h2>`;

/** Rows of the file list. With `firstPosition` each leads to its file's lines. */
export function renderFileList(files: readonly ChangedFile[], firstPosition?: number): SafeHtml {
  const rows = files.map((file, at) =>
    firstPosition === undefined
      ? html`<li><div class="file">${fileHtml(file)}</div></li>`
      : html`<li><button class="file" data-action="${GO_TO_FILE_ACTION}" data-value="${firstPosition + at}">${fileHtml(file)}</button></li>`,
  );
  return html`<ul class="file-list">${rows}</ul>`;
}

export const renderAllFilesButton = (count: number) =>
  html`<button class="aside" data-action="${ALL_FILES_ACTION}">${t('allFiles', { count })}</button>`;

export const renderUnlisted = (count: number) => html`<p class="aside">${t('unlisted', { count })}</p>`;

function factsOf({ status, oldPath, modeChange, binary, rowCount }: DiffFile): string[] {
  const facts = [];
  if (oldPath) facts.push(t(status === 'copied' ? 'copiedFrom' : 'renamedFrom', { path: reveal(oldPath) }));
  if (modeChange) facts.push(t('modeChange', { from: modeChange[0], to: modeChange[1] }));
  if (facts.length === 0 && !binary && rowCount === 0) facts.push(t('empty'));
  return facts;
}

/** A file's name and all that is known of it besides its lines. */
export function renderFileHeading(
  file: DiffFile,
  position: number,
  folded: boolean,
  commentCount: number,
): SafeHtml {
  const fold = html`data-action="${FOLD_ACTION}" data-value="${position}"`;
  const name =
    file.rowCount > 0
      ? html`<button class="file" ${fold} aria-expanded="${String(!folded)}">${fileHtml(file)}</button>`
      : html`<div class="file">${fileHtml(file)}</div>`;
  const invitation = t(foldReason(file) ?? 'folded', { lines: changedLines(file).toLocaleString() });
  const comments = commentCount > 0 && ` (${t('comments', { count: commentCount })})`;
  return html`<h3 class="heading">${name}</h3>${[
    factsOf(file).map((fact) => html`<p class="aside">${fact}</p>`),
    file.binary && html`<button class="aside" data-action="${BROWSER_ACTION}">${t('binary')}</button>`,
    folded && html`<button class="aside" ${fold}>${invitation}${comments}</button>`,
  ]}`;
}
