import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { fetchChecks, fetchMergeRules, fetchPull } from '@/api/pulls';
import { fetchLineComments, fetchPossibleReviewers, fetchReviews } from '@/api/reviews';
import { itemKey, type ItemRef } from '@/domain/item';
import { currentServer } from '@/stores/server';

import { queryClient } from './client';
import { callOptions, prefetchOf, type Prefetch } from './prefetch';

const COMMENT_READS_AT_ONCE = 4;

const keyOf = (item: ItemRef) => ['pull', itemKey(item)] as const;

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
      const reviews = await queryClient.fetchQuery(reviewsQuery(item));
      const options = callOptions(context);
      const comments = await pLimit(COMMENT_READS_AT_ONCE).map(reviews, (review) =>
        fetchLineComments(item, review, options),
      );
      return comments.flat();
    },
  });

export const checksQuery = (item: ItemRef, commit: string) =>
  queryOptions({
    queryKey: [...keyOf(item), 'checks', commit],
    queryFn: (context) => fetchChecks(item.repo, commit, callOptions(context)),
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

/** What the top of a pull request's conversation shows. */
export const pullPrefetch = (item: ItemRef): Prefetch[] => [
  prefetchOf(pullQuery(item)),
  prefetchOf(reviewsQuery(item)),
];
