import { itemKey } from './item';
import type { Target } from './target';

/** One notification thread. The forge keeps one for each issue or pull request, for good. */
export interface InboxItem {
  id: number;
  /** Empty when the repository is gone or out of reach. */
  repo: string;
  /** `Issue`, `Pull`, `Commit`, `Repository`, or whatever a newer forge adds. */
  subjectType: string;
  title: string;
  status: 'open' | 'closed' | 'merged';
  /** Null when there is nothing left to open. */
  target: Target | null;
  /** The newest comment, whoever wrote it, or 0. */
  commentId: number;
  unread: boolean;
  pinned: boolean;
  /** By the server's clock, in whole seconds. Marking a thread moves it too. */
  updatedAt: number;
}

/** Why a thread concerns the user, the most pressing first. */
export const REASONS = ['reviewRequested', 'assigned', 'mentioned', 'mine'] as const;
export type Reason = (typeof REASONS)[number];

export const toSeconds = (time: string | undefined) => Math.floor(Date.parse(time ?? '') / 1000) || 0;
export const fromSeconds = (seconds: number) => new Date(seconds * 1000).toISOString();

export const itemOf = ({ target }: InboxItem) => (target?.type === 'item' ? target : null);

/** A thread about an issue or a pull request has that item's key. */
export function subjectKey(row: InboxItem): string {
  const item = itemOf(row);
  return item ? itemKey(item) : `thread:${row.id}`;
}

export const newestOf = (rows: InboxItem[]) => rows.reduce((time, row) => Math.max(time, row.updatedAt), 0);
export const oldestOf = (rows: InboxItem[]) =>
  rows.reduce((time, row) => Math.min(time, row.updatedAt), Infinity);

/** Groups come in the order of their first rows. */
export function groupByRepository(rows: InboxItem[]): Map<string, InboxItem[]> {
  const groups = new Map<string, InboxItem[]>();
  for (const row of rows) {
    const group = groups.get(row.repo);
    if (group) group.push(row);
    else groups.set(row.repo, [row]);
  }
  return groups;
}

/** Tells whether a thread is still as a list had it, or lay beyond the pages that the list had read. */
export function predates(listed: InboxItem[], isComplete: boolean): (row: InboxItem) => boolean {
  const byId = new Map(listed.map((row) => [row.id, row]));
  const edge = isComplete ? -Infinity : oldestOf(listed);
  return (row) => {
    const known = byId.get(row.id);
    if (!known) return row.updatedAt <= edge;
    return known.unread && known.updatedAt === row.updatedAt && known.commentId === row.commentId;
  };
}
