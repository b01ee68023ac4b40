import type { LineAnchor } from './lineAnchor';
import type { Person } from './person';

export const VERDICTS = ['approve', 'requestChanges', 'comment'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Review {
  id: number;
  /** For a request that went to a team, `login` is the team's name. */
  author: Person;
  team: boolean;
  /** A pending review was begun and not submitted, and only its author sees it. */
  state: Verdict | 'requested' | 'pending';
  body: string;
  commit: string;
  stale: boolean;
  dismissed: boolean;
  /** Whether it counts towards a protected branch's approvals. */
  official: boolean;
  commentCount: number;
  createdAt: string;
}

export interface LineComment extends LineAnchor {
  id: number;
  reviewId: number;
  author: Person;
  body: string;
  pending: boolean;
  resolvedBy: string | null;
}

/** Where each reviewer stands. A remark does not undo an earlier verdict or request. */
export function standings(reviews: Review[], authorId: number): Review[] {
  const latest = new Map<string, Review>();
  for (const review of [...reviews].sort((one, other) => one.id - other.id)) {
    if (review.state === 'pending' || (review.state === 'comment' && review.author.id === authorId)) continue;
    const key = `${review.team}:${review.author.login}`;
    if (review.state !== 'comment' || !latest.has(key)) latest.set(key, review);
  }
  return [...latest.values()];
}

export const countApprovals = (reviews: Review[]) =>
  reviews.filter(({ state, official, dismissed }) => state === 'approve' && official && !dismissed).length;

/** Gathers the comments on each line, in the order in which the lines were first commented on. */
export function byLine(comments: readonly LineComment[]): [LineComment, ...LineComment[]][] {
  const groups = new Map<string, [LineComment, ...LineComment[]]>();
  for (const comment of comments) {
    const key = JSON.stringify([comment.path, comment.side, comment.line, comment.code.at(-1)]);
    if (!groups.get(key)?.push(comment)) groups.set(key, [comment]);
  }
  return [...groups.values()];
}
