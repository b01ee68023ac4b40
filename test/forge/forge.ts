export interface Forge {
  /** The forge's own port, with no relay in front. */
  url: string;
  stop(): Promise<void>;
}

export interface ForgeOptions {
  requireSignIn?: boolean;
  /** The most rows that a page holds, whatever the client asks for. */
  pageCap?: number;
  /** The address that the forge writes into its replies. It may end in a sub-path. */
  rootUrl?: string;
}

/** Both forges start with this site administrator, whose only job is to create accounts. */
export const siteAdmin = 'caretaker';

/** The password of every account. */
export const password = 'practice-only-1';
