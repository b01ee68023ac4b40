import type { Item, Label, Milestone } from '@/domain/item';
import type { Page } from '@/domain/paging';
import type { Person } from '@/domain/person';

import type { Reply } from './call';
import type * as wire from './generated/forge';

/** Maps a list that the forge may send as null, dropping rows that `toRow` cannot read. */
export const toRows = <Wire, Row>(rows: Wire[] | null | undefined, toRow: (row: Wire) => Row | null): Row[] =>
  (rows ?? []).flatMap((row) => (row ? (toRow(row) ?? []) : []));

export function toPage<Wire, Row>(
  { data, total }: Pick<Reply<Wire[] | null | undefined>, 'data' | 'total'>,
  toRow: (row: Wire) => Row | null,
): Page<Row> {
  return { rows: toRows(data, toRow), total, received: data?.length ?? 0 };
}

export function toPerson(user: wire.User | null | undefined): Person {
  return {
    id: user?.id ?? -1,
    login: user?.login ?? 'Ghost',
    // Avatars on other hosts, such as Gravatar, are never loaded.
    avatarPath: /\/avatars\/\w+(?=\?|$)/.exec(user?.avatar_url ?? '')?.[0] ?? null,
  };
}

export function toLabel(label: wire.Label): Label {
  const digits = /^#?([\da-f]{6}|[\da-f]{3})$/i.exec(label.color ?? '')?.[1] ?? '888888';
  return {
    id: label.id ?? 0,
    name: label.name ?? '',
    color: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`,
    exclusive: label.exclusive ?? false,
  };
}

export const toMilestone = (milestone: wire.Milestone): Milestone => ({
  id: milestone.id ?? 0,
  title: milestone.title ?? '',
});

export function toItem(issue: wire.Issue): Item {
  return {
    id: issue.id ?? 0,
    repo: issue.repository?.full_name ?? '',
    number: issue.number ?? 0,
    kind: issue.pull_request ? 'pull' : 'issue',
    title: issue.title ?? '',
    state: issue.state === 'closed' ? 'closed' : 'open',
    merged: issue.pull_request?.merged ?? false,
    draft: issue.pull_request?.draft ?? false,
    locked: issue.is_locked ?? false,
    author: toPerson(issue.user),
    assignees: toRows(issue.assignees, toPerson),
    labels: toRows(issue.labels, toLabel),
    milestone: issue.milestone ? toMilestone(issue.milestone) : null,
    commentsCount: issue.comments ?? 0,
    createdAt: issue.created_at ?? '',
    updatedAt: issue.updated_at ?? '',
  };
}
