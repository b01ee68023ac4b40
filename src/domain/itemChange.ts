import type { Item, ItemState, Label, Milestone } from './item';
import type { Person } from './person';
import { isSameText } from './text';

/** The forge cuts a longer title short without saying so. */
export const TITLE_LIMIT = 255;

/** As Gitea counts: beyond Latin-1, all but marks and joiners count twice. */
export const titleLength = (title: string) =>
  [...title.trim()].length + (title.trim().match(/[^\x00-\xff\p{M}\p{Cf}]/gu)?.length ?? 0);

/** Labels and assignees name only what comes and goes, so that what others added meanwhile stays. */
export type ItemChange =
  | { type: 'state'; state: ItemState }
  | { type: 'labels'; add?: Label[]; remove?: Label[] }
  | { type: 'assignees'; add?: Person[]; remove?: Person[] }
  | { type: 'milestone'; milestone: Milestone | null }
  | { type: 'title'; title: string };

export const without = <Row extends { id: number }>(rows: readonly Row[], gone: readonly Row[] = []) =>
  rows.filter((row) => !gone.some(({ id }) => id === row.id));

/** An exclusive label such as `priority/high` displaces the others of its scope, `priority`. */
const scopeOf = ({ name, exclusive }: Label) => (exclusive ? /^(.+)\/[^/]+$/.exec(name)?.[1] : undefined);

export function withLabel(labels: Label[], label: Label): Label[] {
  if (labels.some(({ id }) => id === label.id)) return labels;
  const scope = scopeOf(label);
  const kept = scope ? labels.filter((other) => scopeOf(other) !== scope) : labels;
  return [...kept, label].sort((one, other) => (one.name < other.name ? -1 : 1));
}

export function applyChange(item: Item, change: ItemChange): Item {
  switch (change.type) {
    case 'state':
      return { ...item, state: change.state };
    case 'labels':
      return { ...item, labels: (change.add ?? []).reduce(withLabel, without(item.labels, change.remove)) };
    case 'assignees': {
      const kept = without(item.assignees, change.remove);
      return { ...item, assignees: [...kept, ...without(change.add ?? [], kept)] };
    }
    case 'milestone':
      return { ...item, milestone: change.milestone };
    case 'title':
      return { ...item, title: change.title.trim() };
  }
}

/** The additions and removals that lead from one set to another, or null if they are the same. */
export function stepsBetween<Row extends { id: number }>(from: Row[], to: Row[]) {
  const steps = { add: without(to, from), remove: without(from, to) };
  return steps.add.length + steps.remove.length > 0 ? steps : null;
}

/** The change of this type that leads from one version of an item to another, if they differ. */
export function changeBetween(from: Item, to: Item, type: ItemChange['type']): ItemChange | null {
  switch (type) {
    case 'state':
      return from.state === to.state ? null : { type, state: to.state };
    case 'labels': {
      const steps = stepsBetween(from.labels, to.labels);
      return steps && { type, ...steps };
    }
    case 'assignees': {
      const steps = stepsBetween(from.assignees, to.assignees);
      return steps && { type, ...steps };
    }
    case 'milestone':
      return from.milestone?.id === to.milestone?.id ? null : { type, milestone: to.milestone };
    case 'title':
      return isSameText(from.title, to.title) ? null : { type, title: to.title };
  }
}

/** What takes a change back, displaced labels included. Null if the change makes no difference. */
export const inverseOf = (before: Item, change: ItemChange) =>
  changeBetween(applyChange(before, change), before, change.type);

export const showsChange = (item: Item, change: ItemChange) => inverseOf(item, change) === null;
