import { isFailure } from './failure';
import type { MergeRules, Pull } from './pull';
import type { MergeStyle } from './repository';
import { countApprovals, type Review } from './review';

type MergeObstacle = 'moved' | 'draft' | 'conflict' | 'notAllowed' | 'noStyle' | 'approvals' | 'behind';

interface Known {
  pull: Pull;
  moved: boolean;
  /** Undefined while the repository's styles are not known, and null if it allows none. */
  style?: MergeStyle | null;
  rules?: MergeRules;
  reviews?: Review[];
}

/** What is known to stand in a merge's way before it is tried. */
export function obstacleBefore({ pull, moved, style, rules, reviews }: Known): MergeObstacle | null {
  if (moved) return 'moved';
  // A draft is never mergeable, conflict or not.
  if (pull.draft) return 'draft';
  if (!pull.mergeable) return 'conflict';
  if (rules && !rules.mayMerge) return 'notAllowed';
  if (style === null) return 'noStyle';
  if (style === 'fast-forward-only' && pull.behind) return 'behind';
  return rules && reviews && countApprovals(reviews) < rules.requiredApprovals ? 'approvals' : null;
}

const obstacleByWords: [RegExp, MergeObstacle][] = [
  [/head out of date/i, 'moved'],
  [/work in progress/i, 'draft'],
  [/try again later|conflict/i, 'conflict'],
  [/not allowed to merge/i, 'notAllowed'],
  [/enough approvals/i, 'approvals'],
  [/diverg|behind the base/i, 'behind'],
];

/** The obstacle that the forge's refusal names, where its own words are not plain. */
export function obstacleIn(error: unknown): MergeObstacle | null {
  if (!isFailure(error, 'conflict', 'refused', 'server')) return null;
  return obstacleByWords.find(([words]) => words.test(error.detail))?.[1] ?? null;
}
