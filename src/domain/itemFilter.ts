import type { Item, ItemKind, ItemState } from './item';
import { splitRepo } from './target';

/** What narrows a list. An unused filter is left out, so that equal lists have equal keys. */
export interface Narrowing {
  created?: true;
  assigned?: true;
  mentioned?: true;
  reviewRequested?: true;
  thisWeek?: true;
  owner?: string;
  repo?: string;
  /** A name, since each repository has labels of its own. */
  label?: string;
}

export interface ItemFilter extends Narrowing {
  kind: ItemKind;
  state: ItemState;
  /** Words for the forge to search for. */
  text?: string;
}

/** Midnight a week ago, which stays the same while a list is paged through. */
export function weekAgo(): Date {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - 7);
}

export const isSameName = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

export const hasLabel = (item: Item, name: string) =>
  item.labels.some((label) => isSameName(label.name, name));

/** The forge splits its label filter at commas, and has no way to escape one. */
export const canFilterByLabel = (name: string) => !name.includes(',');

/** Whether an item's own fields settle if it belongs. Mentions, review requests and text take the forge. */
export const isDecidable = (filter: ItemFilter) =>
  !filter.mentioned && !filter.reviewRequested && !filter.text;

/** Tests the parts of a filter that an item's own fields can answer. */
export function filterTest(filter: ItemFilter, myId: number): (item: Item) => boolean {
  const { kind, state, created, assigned, thisWeek, owner, repo, label } = filter;
  const since = weekAgo().getTime();
  return (item) =>
    item.kind === kind &&
    item.state === state &&
    (!created || item.author.id === myId) &&
    (!assigned || item.assignees.some(({ id }) => id === myId)) &&
    (!thisWeek || Date.parse(item.updatedAt) >= since) &&
    (!owner || isSameName(splitRepo(item.repo)[0], owner)) &&
    (!repo || isSameName(item.repo, repo)) &&
    (!label || hasLabel(item, label));
}

/** The forge's order. */
const newestFirst = (one: Item, other: Item) =>
  Date.parse(other.createdAt) - Date.parse(one.createdAt) || other.id - one.id;

/** Puts items where the forge would list them. Those past the end of an unfinished list are left out. */
export function placeAmong(rows: Item[], extras: Item[], complete: boolean): Item[] {
  const placed = [...rows];
  for (const extra of extras) {
    const comesAfter = (row: Item) => newestFirst(extra, row) < 0;
    if (placed.slice(-1).some(comesAfter)) placed.splice(placed.findIndex(comesAfter), 0, extra);
    else if (complete) placed.push(extra);
  }
  return placed;
}
