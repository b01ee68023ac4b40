import {
  changedLines,
  MAX_DIFF_BYTES,
  MAX_DIFF_LINES,
  type ChangedFile,
  type DiffFile,
  type FileStatus,
} from '@/domain/diff';
import { ForgeError } from '@/domain/failure';
import type { ItemRef } from '@/domain/item';
import { DiffReader } from '@/domain/parseDiff';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toRows } from './mappers';

// A phone decodes text in JavaScript, so it gets small pieces and a rest between them.
const SLICE_BYTES = 16_384;
const TURN_MS = 12;
const MAX_LISTED_FILES = 300;

/** Downloads a pull request's diff, and tells `onFiles` of the files that have arrived so far. */
export async function downloadDiff(
  item: ItemRef,
  onFiles: (files: DiffFile[]) => void,
  options?: CallOptions,
): Promise<DiffFile[]> {
  let reader = new DiffReader();
  let lineCount = 0;

  async function onChunk(chunk: Uint8Array, offset: number): Promise<void> {
    if (offset === 0) [reader, lineCount] = [new DiffReader(), 0];
    const own = reader;
    let restAt = Date.now() + TURN_MS;
    for (let at = 0; at < chunk.length && own === reader; at += SLICE_BYTES) {
      const known = own.files.length;
      own.push(chunk.subarray(at, at + SLICE_BYTES));
      for (const file of own.files.slice(known)) lineCount += changedLines(file);
      if (lineCount > MAX_DIFF_LINES) throw new ForgeError('tooLarge');
      if (own.files.length > known) onFiles(own.files);
      if (Date.now() < restAt) continue;
      await new Promise((resolve) => setTimeout(resolve));
      restAt = Date.now() + TURN_MS;
    }
  }

  await forge.repoDownloadPullDiffOrPatch(...splitRepo(item.repo), item.number, 'diff', undefined, {
    ...options,
    as: 'bytes',
    maxBytes: MAX_DIFF_BYTES,
    onChunk,
  });
  return reader.finish();
}

const fileStatuses: Record<string, FileStatus> = {
  added: 'added',
  deleted: 'deleted',
  renamed: 'renamed',
  copied: 'copied',
};

const toChangedFile = (file: forge.ChangedFile): ChangedFile => ({
  path: file.filename ?? '',
  oldPath: file.previous_filename || null,
  status: fileStatuses[file.status ?? ''] ?? 'modified',
  additions: file.additions ?? 0,
  deletions: file.deletions ?? 0,
});

/** The first files of a diff that is too large to download. Each page costs the forge a whole diff. */
export async function fetchChangedFiles(item: ItemRef, options?: CallOptions): Promise<ChangedFile[]> {
  const files: ChangedFile[] = [];
  for (let page = 1; files.length < MAX_LISTED_FILES; page++) {
    const query = { page, limit: 50 };
    const { data, total } = await forge.repoGetPullRequestFiles(
      ...splitRepo(item.repo),
      item.number,
      query,
      options,
    );
    files.push(...toRows(data, toChangedFile));
    if (!data?.length || files.length >= (total ?? Infinity)) break;
  }
  return files;
}
