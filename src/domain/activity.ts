import type { Person } from './person';
import type { Target } from './target';

/** One row of the user's activity feed: their own actions, and those in repositories they watch. */
export interface Activity {
  id: number;
  /** The forge's name for what happened, such as `close_issue`. */
  action: string;
  actor: Person;
  repo: string;
  /** A branch or tag, without its `refs/…/` prefix. */
  ref: string;
  /** A title, or the first line of a comment or commit message. */
  summary: string;
  /** How many commits a push held. */
  commits: number;
  target: Target;
  createdAt: string;
}
