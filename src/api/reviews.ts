import type { ItemRef } from '@/domain/item';
import { trimCode } from '@/domain/lineAnchor';
import { readAllPages } from '@/domain/paging';
import type { Person } from '@/domain/person';
import { VERDICTS, type LineComment, type Review, type Verdict } from '@/domain/review';
import type { DraftComment } from '@/domain/reviewDraft';
import { encodePath, splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import { isForgejo, lastLineOf } from './forgejo';
import * as forge from './generated/forge';
import { toPage, toPerson, toRows } from './mappers';
import { request } from './request';

// The forge takes "APPROVE" too, and then leaves a pending review that approves nothing.
const events: Record<Verdict, string> = {
  approve: 'APPROVED',
  requestChanges: 'REQUEST_CHANGES',
  comment: 'COMMENT',
};

function toReview(review: forge.PullReview): Review {
  const verdict = VERDICTS.find((name) => events[name] === review.state);
  const team = review.user ? undefined : review.team?.name;
  return {
    id: review.id ?? 0,
    author: team ? { id: 0, login: team, avatarPath: null } : toPerson(review.user),
    team: Boolean(team),
    state: verdict ?? (review.state === 'REQUEST_REVIEW' ? 'requested' : 'pending'),
    body: review.body ?? '',
    commit: review.commit_id ?? '',
    stale: review.stale ?? false,
    dismissed: review.dismissed ?? false,
    official: review.official ?? false,
    commentCount: review.comments_count ?? 0,
    createdAt: review.submitted_at ?? '',
  };
}

export async function fetchReviews(item: ItemRef, userId: number, options?: CallOptions): Promise<Review[]> {
  const reviews = await readAllPages(async (page) =>
    toPage(await forge.repoListPullReviews(...splitRepo(item.repo), item.number, page, options), toReview),
  );
  // A site administrator is sent everyone's pending reviews.
  return reviews.filter(({ state, author }) => state !== 'pending' || author.id === userId);
}

function placeOf({ position, original_position = 0, diff_hunk = '' }: forge.PullReviewComment) {
  const side = position ? 'new' : 'old';
  return {
    side,
    line: (isForgejo() && lastLineOf(diff_hunk, side)) || position || original_position,
  } as const;
}

export async function fetchLineComments(
  item: ItemRef,
  review: Review,
  options?: CallOptions,
): Promise<LineComment[]> {
  if (review.commentCount === 0) return [];
  const { data } = await forge.repoGetPullReviewComments(
    ...splitRepo(item.repo),
    item.number,
    review.id,
    options,
  );
  return toRows(data, (comment): LineComment => ({
    id: comment.id ?? 0,
    reviewId: review.id,
    author: toPerson(comment.user),
    body: comment.body ?? '',
    path: comment.path ?? '',
    ...placeOf(comment),
    code: trimCode((comment.diff_hunk ?? '').split('\n').filter((line) => /^[-+ ]/.test(line))),
    commit: review.commit,
    pending: review.state === 'pending',
    resolvedBy: comment.resolver?.login ?? null,
  })).sort((one, other) => one.id - other.id);
}

export interface NewReview {
  verdict: Verdict;
  body: string;
  commit: string;
  comments: DraftComment[];
}

export async function createReview(
  item: ItemRef,
  { verdict, body, commit, comments }: NewReview,
): Promise<Review> {
  const { data } = await forge.repoCreatePullReview(...splitRepo(item.repo), item.number, {
    event: events[verdict],
    body,
    commit_id: commit,
    comments: comments.map(({ path, side, line, body }) => ({
      path,
      body,
      ...(side === 'new' ? { new_position: line } : { old_position: line }),
    })),
  });
  return toReview(data ?? {});
}

/** Its line comments, and the answers to them, go with it. */
export async function deleteReview({ repo, number }: ItemRef, id: number): Promise<void> {
  const url = `/repos/${encodePath(repo)}/pulls/${number}/reviews/${id}`;
  await request({ url, method: 'DELETE' }, { repeatable: true, expect: [404] });
}

export async function fetchPossibleReviewers(repo: string, options?: CallOptions): Promise<Person[]> {
  return toRows((await forge.repoGetReviewers(...splitRepo(repo), options)).data, toPerson);
}

export async function setReviewRequest(item: ItemRef, login: string, requested: boolean): Promise<void> {
  const send = requested ? forge.repoCreatePullReviewRequests : forge.repoDeletePullReviewRequests;
  await send(...splitRepo(item.repo), item.number, { reviewers: [login] }, { repeatable: true });
}
