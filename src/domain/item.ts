import type { Person } from './person';

export type ItemKind = 'issue' | 'pull';
export type ItemState = 'open' | 'closed';
export type ItemStatus = ItemState | 'merged' | 'draft';

/** Names an issue or a pull request. `repo` is `owner/name`, here and everywhere. */
export interface ItemRef {
  repo: string;
  number: number;
}

export interface Label {
  id: number;
  name: string;
  /** Six hex digits with a leading `#`. */
  color: string;
  exclusive: boolean;
}

export interface Milestone {
  id: number;
  title: string;
}

/** An issue or a pull request, trimmed to what a list row shows. */
export interface Item extends ItemRef {
  id: number;
  kind: ItemKind;
  title: string;
  state: ItemState;
  merged: boolean;
  draft: boolean;
  locked: boolean;
  author: Person;
  assignees: Person[];
  labels: Label[];
  milestone: Milestone | null;
  commentsCount: number;
  createdAt: string;
  updatedAt: string;
}

export const itemKey = ({ repo, number }: ItemRef) => `${repo.toLowerCase()}#${number}`;

export function itemStatus(item: Pick<Item, 'state' | 'merged' | 'draft'>): ItemStatus {
  if (item.merged) return 'merged';
  return item.draft && item.state === 'open' ? 'draft' : item.state;
}
