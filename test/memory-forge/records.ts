import type { ForgeOptions } from '../forge/forge';

export interface MemoryForgeOptions extends ForgeOptions {
  version?: string;
  /** Serves Gitea 28's projects API. Off by default, as on 1.25.5. */
  projects?: boolean;
}

/** A record that is kept just as the API sends it. */
export type Wire = Record<string, any>;

export interface Commit {
  sha: string;
  parents: Commit[];
  message: string;
  author: Wire;
  date: string;
  files: Map<string, Buffer>;
}

export interface Pull {
  head: string;
  base: string;
  /** The branch's last commit while the pull request was open. */
  tip: Commit;
  merge?: { by: Wire; at: string; sha: string; base: Commit };
  reviews: Wire[];
  reviewComments: Wire[];
}

export interface Issue {
  repo: Repo;
  id: number;
  number: number;
  user: Wire;
  title: string;
  body: string;
  state: string;
  is_locked: boolean;
  labels: Wire[];
  assignees: Wire[];
  milestone: Wire | null;
  created_at: string;
  updated_at: string;
  closed_at: string | null;
  timeline: Wire[];
  mentioned: Set<Wire>;
  /** True for those who subscribed, false for those who muted it. */
  subscribers: Map<Wire, boolean>;
  pull?: Pull;
}

export interface Repo {
  id: number;
  owner: Wire;
  /** The fields that `PATCH` may change. */
  settings: Wire;
  formerNames: string[];
  collaborators: Map<Wire, string>;
  stars: Set<Wire>;
  watchers: Set<Wire>;
  branches: Map<string, Commit>;
  tags: Map<string, Commit>;
  commits: Map<string, Commit>;
  issues: Issue[];
  labels: Wire[];
  milestones: Wire[];
  statuses: Wire[];
  releases: Wire[];
  wiki: Wire[];
  projects: Wire[];
}

export interface Thread {
  id: number;
  user: Wire;
  issue: Issue;
  status: string;
  updated_at: string;
}

export type Store = ReturnType<typeof createStore>;

export function createStore(root: string, options: MemoryForgeOptions) {
  let lastId = 0;
  const clock = { aheadMs: 0 };
  return {
    root,
    options,
    clock,
    users: [] as Wire[],
    tokens: [] as { id: number; sha1: string; user: Wire; scopes: string[] }[],
    /** An organisation's owner and labels. */
    orgs: new Map<Wire, { owner: Wire; labels: Wire[] }>(),
    repos: [] as Repo[],
    threads: [] as Thread[],
    activity: [] as Wire[],
    nextId: () => ++lastId,
    /** In whole seconds, like the real forge. */
    now: () => new Date(Date.now() + clock.aheadMs).toISOString().replace(/\.\d+/, ''),
  };
}
