import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { itemKey, type ItemRef } from '@/domain/item';
import type { Pull } from '@/domain/pull';
import { standings } from '@/domain/review';
import type { ReviewEntry, TimelineEntry } from '@/domain/timeline';
import { remarkCss } from '@/markup/diff/css';
import { checksQuery, lineCommentsQuery, reviewsQuery } from '@/queries/pull';
import { timelineQuery } from '@/queries/thread';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { serverStore } from '@/stores/server';
import { glanceBlock, glanceCss } from '../page/glance';
import { reviewBlock } from '../page/reviewRow';

/** A review that was pending for a while has several rows, and is shown at its last. */
const lastRowByReview = (entries: TimelineEntry[]): Record<number, number> =>
  Object.fromEntries(
    entries.flatMap((entry) =>
      entry.type === 'review' && !entry.dismissal ? [[entry.reviewId, entry.id]] : [],
    ),
  );

/** What a pull request adds to the conversation's page. */
export function useConversationParts(
  ref: ItemRef,
  pull: Pull | undefined,
  authorId: number | undefined,
  mayRequest: boolean,
) {
  const { repo } = ref;
  const reviews = useForgeQuery(reviewsQuery(ref)).data;
  const { data: comments, isError: commentsFailed } = useForgeQuery(lineCommentsQuery(ref));
  const checks = useForgeQuery(checksQuery(ref, pull?.revision.head ?? '')).data;
  const lastRows = useQuery({ ...timelineQuery(ref), enabled: false, select: lastRowByReview }).data;
  const rootUrl = useStore(serverStore, ({ server }) => server?.rootUrl ?? '');

  const leadingBlocks = useMemo(() => {
    const reviewers = reviews && standings(reviews, authorId ?? 0);
    return pull
      ? [
          glanceBlock(`${itemKey(ref)}:glance`, {
            repo: ref.repo,
            rootUrl,
            pull,
            reviewers,
            checks,
            mayRequest,
          }),
        ]
      : [];
  }, [ref, rootUrl, pull, reviews, authorId, checks, mayRequest]);

  const renderReview = useCallback(
    (entry: ReviewEntry) => {
      const review = reviews?.find(({ id }) => id === entry.reviewId);
      if (!review || entry.dismissal) return undefined;
      if ((lastRows?.[review.id] ?? entry.id) > entry.id) return null;
      const own = comments?.filter(({ reviewId }) => reviewId === review.id) ?? [];
      return reviewBlock({ entry, review, repo, comments: own, commentsFailed });
    },
    [reviews, comments, commentsFailed, lastRows, repo],
  );

  return { leadingBlocks, renderReview, css: remarkCss + glanceCss };
}
