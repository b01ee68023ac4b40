import { hashKey, queryOptions, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { CallOptions } from '@/api/call';
import { downloadDiff, fetchChangedFiles } from '@/api/diffs';
import { fetchDiffHead, fetchPull } from '@/api/pulls';
import { changedLines, MAX_DIFF_LINES, type Diff, type DiffFile } from '@/domain/diff';
import { ForgeError, isFailure } from '@/domain/failure';
import { itemKey, type ItemRef } from '@/domain/item';
import { revisionKey, type Pull, type Revision } from '@/domain/pull';

import { queryClient } from './client';
import { callOptions, prefetchOf, type Prefetch } from './prefetch';
import { pullQuery } from './pull';

/** Larger diffs are read when asked for: they would use up the budget for reading ahead. */
const READ_AHEAD_LINES = 15_000;
/** Writing a larger diff to the disk in one piece would stall the screen. */
const SAVED_LINES = 30_000;
const SHOW_MORE_MS = 300;

/** The first files of each diff that is still downloading, by query. */
const arriving = createStore<Record<string, DiffFile[] | undefined>>(() => ({}));

/** Shows the first files early, once the forge has said that they belong to `head`. */
async function downloadShowing(item: ItemRef, head: string, hash: string, options: CallOptions) {
  let files: DiffFile[] = [];
  let mayShow = false;
  let isOver = false;
  let shownAt = 0;
  function show(): void {
    if (!mayShow || isOver || files.length === 0 || Date.now() - shownAt < SHOW_MORE_MS) return;
    shownAt = Date.now();
    arriving.setState({ [hash]: [...files] });
  }

  fetchDiffHead(item, options).then(
    (found) => ((mayShow = found === head), show()),
    () => undefined,
  );
  try {
    return await downloadDiff(item, (arrived) => ((files = arrived), show()), options);
  } finally {
    isOver = true;
    if (mayShow && files.length > 0) arriving.setState({ [hash]: [...files] });
  }
}

/**
 * The diff call takes no commit, so the revision is read again after the download. If it has moved,
 * the query fails with `conflict`, and nothing is saved under a commit that it may not belong to.
 */
export function diffQuery(item: ItemRef, revision: Revision, lineCount: number) {
  const queryKey = ['diff', itemKey(item), revisionKey(revision)];
  const hash = hashKey(queryKey);

  async function read(options: CallOptions): Promise<Diff> {
    try {
      if (lineCount <= MAX_DIFF_LINES)
        return { tooLarge: false, files: await downloadShowing(item, revision.head, hash, options) };
    } catch (error) {
      if (!isFailure(error, 'tooLarge')) throw error;
    }
    return { tooLarge: true, files: await fetchChangedFiles(item, options) };
  }

  const dropFirstFiles = () => arriving.setState({ [hash]: undefined });

  return queryOptions<Diff>({
    queryKey,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    structuralSharing: false,
    gcTime: 60_000,
    meta: lineCount > SAVED_LINES && lineCount <= MAX_DIFF_LINES ? { save: false } : undefined,
    async queryFn(context) {
      const options = callOptions(context);
      try {
        const diff = await read(options);
        const pull = await fetchPull(item, options);
        if (revisionKey(pull.revision) !== revisionKey(revision)) {
          queryClient.setQueryData(pullQuery(item).queryKey, pull);
          throw new ForgeError('conflict');
        }
        // After the result has reached the screen, so that the lines never blink.
        setTimeout(dropFirstFiles, SHOW_MORE_MS);
        return diff;
      } catch (error) {
        // They may belong to another commit, so a second try must not show them.
        dropFirstFiles();
        throw error;
      }
    },
  });
}

/** A revision's diff, and its first files while the rest is on its way. */
export function useDiff(item: ItemRef, revision: Revision, pull: Pull) {
  const options = diffQuery(item, revision, changedLines(pull));
  // The forge has only its newest diff to give, so an older one shows only if it was saved.
  const isNewest = revision.head === pull.revision.head;
  const { data, error, refetch } = useQuery({ ...options, enabled: isNewest });
  const firstFiles = useStore(arriving, (byQuery) => byQuery[hashKey(options.queryKey)]);
  return {
    diff: data,
    firstFiles: isNewest && !error ? firstFiles : undefined,
    isGone: !data && !isNewest,
    error,
    retry: () => void refetch(),
  };
}

export const diffPrefetch = (item: ItemRef, pull: Pull): Prefetch[] =>
  changedLines(pull) <= READ_AHEAD_LINES
    ? [prefetchOf(diffQuery(item, pull.revision, changedLines(pull)))]
    : [];
