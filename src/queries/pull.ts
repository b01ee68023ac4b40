import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { fetchChecks, fetchMergeRules, fetchPull } from '@/api/pulls';
import { fetchLineComments, fetchPossibleReviewers, fetchReviews } from '@/api/reviews';
import { itemKey, type ItemRef } from '@/domain/item';
import type { Pull } from '@/domain/pull';
import { currentServer } from '@/stores/server';

import { queryClient, savedQueries } from './client';
import { callOptions, prefetchOf, type Prefetch } from './prefetch';

const COMMENT_READS_AT_ONCE = { asked: 4, ahead: 2 };
/** Reading ahead does not repeat what it has only just read. */
const justRead = { staleTime: 10_000 };

const keyOf = (item: ItemRef) => ['pull', itemKey(item)] as const;
const checksKey = (item: ItemRef) => [...keyOf(item), 'checks'];

export const pullQuery = (item: ItemRef) =>
  queryOptions({
    queryKey: [...keyOf(item), 'state'],
    queryFn: (context) => fetchPull(item, callOptions(context)),
  });

export const reviewsQuery = (item: ItemRef) =>
  queryOptions({
    queryKey: [...keyOf(item), 'reviews'],
    queryFn: (context) => fetchReviews(item, currentServer().user.id, callOptions(context)),
  });

/** The line comments of all reviews. The forge gives them one review at a time. */
export const lineCommentsQuery = (item: ItemRef) =>
  queryOptions({
    queryKey: [...keyOf(item), 'lineComments'],
    async queryFn(context) {
      const options = callOptions(context);
      const isAhead = options.onBytes !== undefined;
      const reviews = await queryClient.fetchQuery({ ...reviewsQuery(item), ...(isAhead && justRead) });
      const comments = await pLimit(COMMENT_READS_AT_ONCE[isAhead ? 'ahead' : 'asked']).map(
        reviews,
        (review) => fetchLineComments(item, review, options),
      );
      return comments.flat();
    },
  });

export const checksQuery = (item: ItemRef, commit: string) =>
  queryOptions({
    queryKey: [...checksKey(item), commit],
    queryFn: ({ signal }) =>
      fetchChecks(item.repo, commit, callOptions({ queryKey: checksKey(item), signal })),
    enabled: commit !== '',
  });

export const mergeRulesQuery = (repo: string, branch: string) =>
  queryOptions({
    queryKey: ['mergeRules', repo.toLowerCase(), branch],
    queryFn: (context) => fetchMergeRules(repo, branch, callOptions(context)),
  });

export const possibleReviewersQuery = (repo: string) =>
  queryOptions({
    queryKey: ['possibleReviewers', repo.toLowerCase()],
    queryFn: (context) => fetchPossibleReviewers(repo, callOptions(context)),
  });

export const refreshPull = (item: ItemRef) => queryClient.invalidateQueries({ queryKey: keyOf(item) });

/** The checks belong to a commit, which is known only once the pull request has been read. */
const checksPrefetch = (item: ItemRef): Prefetch => ({
  queryKey: checksKey(item),
  async run() {
    const head = savedQueries.read<Pull>(pullQuery(item).queryKey)?.revision.head;
    if (head) await queryClient.prefetchQuery({ ...checksQuery(item, head), ...justRead });
  },
});

/** All that a pull request adds to its conversation, so that nothing moves once that is open. */
export const pullPrefetch = (item: ItemRef): Prefetch[] => [
  prefetchOf({ ...pullQuery(item), ...justRead }),
  prefetchOf({ ...reviewsQuery(item), ...justRead }),
  checksPrefetch(item),
  prefetchOf({ ...lineCommentsQuery(item), ...justRead }),
];
