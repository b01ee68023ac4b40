export interface Release {
  id: number;
  tag: string;
  /** The tag, where the release has no title. */
  title: string;
  notes: string;
  draft: boolean;
  prerelease: boolean;
  /** Null for a draft. */
  publishedAt: string | null;
}
