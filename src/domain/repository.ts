export const MERGE_STYLES = ['merge', 'rebase', 'rebase-merge', 'squash', 'fast-forward-only'] as const;
export type MergeStyle = (typeof MERGE_STYLES)[number];

export interface Repository {
  id: number;
  /** `owner/name` */
  fullName: string;
  description: string;
  website: string;
  private: boolean;
  archived: boolean;
  empty: boolean;
  stars: number;
  defaultBranch: string;
  updatedAt: string;
  isAdmin: boolean;
  canPush: boolean;
  hasIssues: boolean;
  hasPulls: boolean;
  hasWiki: boolean;
  hasReleases: boolean;
  hasProjects: boolean;
  externalTrackerUrl: string | null;
  externalWikiUrl: string | null;
  /** The styles that the repository allows, its default first. */
  mergeStyles: MergeStyle[];
  deletesBranchAfterMerge: boolean;
}
