import { itemKey } from './item';
import { PAGE_SIZE } from './paging';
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

/** A generous bound on how long after an event the forge updates its thread. */
export const INBOX_LAG_SECONDS = 60;

export const toSeconds = (time: string | undefined) => Math.floor(Date.parse(time ?? '') / 1000) || 0;
export const fromSeconds = (seconds: number) => new Date(seconds * 1000).toISOString();

export const itemOf = ({ target }: InboxItem) => (target?.type === 'item' ? target : null);

/** A thread about an issue or a pull request has that item's key. */
export function subjectKey(row: InboxItem): string {
  const item = itemOf(row);
  return item ? itemKey(item) : `thread:${row.id}`;
}

export const isSubjectKey = (key: string) => /^(thread:|[^:]+#)\d+$/.test(key);

export const newestOf = (rows: InboxItem[]) => rows.reduce((time, row) => Math.max(time, row.updatedAt), 0);
export const oldestOf = (rows: InboxItem[]) =>
  rows.reduce((time, row) => Math.min(time, row.updatedAt), Infinity);

/**
 * Orders rows by repository, a page at a time: joining an earlier group would put a later page's rows
 * above the reader, unseen. A page starts with the repository that the last one ended on.
 */
export function orderByRepository(rows: InboxItem[]): InboxItem[] {
  const ordered: InboxItem[] = [];
  for (let start = 0; start < rows.length; start += PAGE_SIZE) {
    const last = ordered.at(-1);
    const groups = new Map<string, InboxItem[]>(last ? [[last.repo, []]] : []);
    for (const row of rows.slice(start, start + PAGE_SIZE)) {
      groups.set(row.repo, [...(groups.get(row.repo) ?? []), row]);
    }
    ordered.push(...[...groups.values()].flat());
  }
  return ordered;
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
