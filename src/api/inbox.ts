import { ForgeError } from '@/domain/failure';
import { fromSeconds, toSeconds, type InboxItem, type Reason } from '@/domain/inbox';
import { itemKey } from '@/domain/item';
import { joinRows, readAllPages, type Page, type PageRequest } from '@/domain/paging';
import { encodePath, type Target } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toItem, toPage } from './mappers';
import { request } from './request';

const MAX_REREADS = 3;
const SEARCH_LIMIT = 50;

// A reply's URLs may name another host, so only their last segment is used.
const lastSegment = (url = '') => url.slice(url.lastIndexOf('/') + 1);

function targetOf(repo: string, subject: forge.NotificationSubject): Target | null {
  const last = lastSegment(subject.url);
  if (!repo) return null;
  if (subject.type === 'Issue' || subject.type === 'Pull') {
    const kind = subject.type === 'Pull' ? 'pull' : 'issue';
    return Number(last) > 0 ? { type: 'item', repo, number: Number(last), kind } : null;
  }
  if (subject.type === 'Commit' && /^[\da-f]{7,64}$/.test(last)) return { type: 'commit', repo, sha: last };
  return { type: subject.type === 'Release' ? 'releases' : 'repository', repo };
}

function toInboxItem(thread: forge.NotificationThread): InboxItem {
  const repo = thread.repository?.full_name ?? '';
  const subject = thread.subject ?? {};
  const state = String(subject.state);
  return {
    id: thread.id ?? 0,
    repo,
    subjectType: subject.type ?? '',
    title: subject.title ?? '',
    status: state === 'closed' || state === 'merged' ? state : 'open',
    target: targetOf(repo, subject),
    commentId: Number(lastSegment(subject.latest_comment_url)) || 0,
    unread: Boolean(thread.unread && !thread.pinned),
    pinned: thread.pinned ?? false,
    updatedAt: toSeconds(thread.updated_at),
  };
}

export interface InboxFilter {
  statuses: ('unread' | 'pinned' | 'read')[];
  /** Inclusive. Zero means from the beginning. */
  since?: number;
  repo?: string;
}

/** The most recently updated come first. */
export async function fetchInbox(
  { statuses, since, repo }: InboxFilter,
  page: PageRequest,
  options?: CallOptions,
): Promise<Page<InboxItem>> {
  const params = { 'status-types': statuses, since: since ? fromSeconds(since) : undefined, ...page };
  const url = `${repo ? `/repos/${encodePath(repo)}` : ''}/notifications`;
  return toPage(await request<forge.NotificationThread[] | null>({ url, params }, options), toInboxItem);
}

/** Reads every page. A row that leaves meanwhile pulls another onto a page already read, so that starts over. */
export async function fetchWholeInbox(filter: InboxFilter, options?: CallOptions): Promise<InboxItem[]> {
  for (let attempt = 0; attempt <= MAX_REREADS; attempt++) {
    let total = 0;
    let shrank = false;
    const rows = await readAllPages(async (pageRequest) => {
      const page = await fetchInbox(filter, pageRequest, options);
      shrank ||= (page.total ?? 0) < total;
      total = page.total ?? 0;
      return page;
    });
    if (!shrank) return joinRows((row) => row.id, rows);
  }
  throw new ForgeError('conflict');
}

export async function fetchInboxItem(id: number): Promise<InboxItem> {
  return toInboxItem((await forge.notifyGetThread(String(id))).data);
}

// Both marks are answered with a 205, whose body browsers and Android drop.
export async function markThread(id: number, status: 'read' | 'unread'): Promise<void> {
  await forge.notifyReadThread(String(id), { 'to-status': status }, { repeatable: true });
}

/** Spares pinned threads, and those updated after that second. */
export async function markReadUpTo(seconds: number): Promise<void> {
  await forge.notifyReadList({ last_read_at: fromSeconds(seconds) }, { repeatable: true, dropsBody: true });
}

const reasonFilters: Record<Reason, forge.IssueSearchIssuesParams> = {
  reviewRequested: { review_requested: true },
  assigned: { assigned: true },
  mentioned: { mentioned: true },
  mine: { created: true },
};

/** The keys of the items that concern the user for a reason: the newest, and those active since a time. */
export async function fetchConcerns(reason: Reason, since: number, options?: CallOptions): Promise<string[]> {
  const search = async (params?: forge.IssueSearchIssuesParams) =>
    toPage(
      await forge.issueSearchIssues(
        { ...reasonFilters[reason], state: 'all', limit: SEARCH_LIMIT, ...params },
        options,
      ),
      (issue) => itemKey(toItem(issue)),
    );
  const newest = await search();
  if ((newest.total ?? 0) <= newest.received) return newest.rows;

  const active = { since: fromSeconds(since) };
  const first = await search(active);
  // A forge that caps its pages lower takes several to give as many rows.
  const pages = Math.ceil(Math.min(first.total ?? 0, SEARCH_LIMIT) / (first.received || SEARCH_LIMIT));
  const rest = Array.from({ length: pages - 1 }, (_, index) => search({ ...active, page: index + 2 }));
  return [newest, first, ...(await Promise.all(rest))].flatMap(({ rows }) => rows);
}
