export interface Person {
  id: number;
  login: string;
  /** Relative to the active address, because a reply's host may be out of reach. */
  avatarPath: string | null;
}
