/** What a diff is made from. The same revision always gives the same diff. */
export interface Revision {
  head: string;
  mergeBase: string;
}

export interface Pull {
  revision: Revision;
  /** The branch's newest commit. After a push it is ahead of the revision until the forge catches up. */
  tip: string;
  open: boolean;
  merged: boolean;
  draft: boolean;
  /** False in a conflict, and also while the forge is still checking. */
  mergeable: boolean;
  from: {
    branch: string;
    /** `owner/name`, when the branch is in another repository. */
    fork: string | null;
    deleted: boolean;
    /** Whether this user may delete the branch. */
    deletable: boolean;
  };
  into: string;
  /** That branch has commits which this one lacks. */
  behind: boolean;
  additions: number;
  deletions: number;
  fileCount: number;
}

export type CheckState = 'passed' | 'failed' | 'running' | 'warning' | 'skipped';

export interface Check {
  name: string;
  state: CheckState;
  description: string;
  /** As the CI system posted it, so it may be relative. */
  link: string;
}

/** The protection of the branch that a pull request merges into. */
export interface MergeRules {
  mayMerge: boolean;
  requiredApprovals: number;
}

export const shortSha = (sha: string) => sha.slice(0, 7);

export const revisionKey = ({ head, mergeBase }: Revision) => `${mergeBase}..${head}`;

export const isCatchingUp = (pull: Pull) => pull.open && pull.tip !== pull.revision.head;

export const hasMovedFrom = (pull: Pull, seen: Revision) =>
  pull.revision.head !== seen.head || isCatchingUp(pull);
