import { createStore } from 'zustand/vanilla';

import { itemKey, type ItemKind, type ItemRef } from '@/domain/item';

import { onAccountEnd } from './accountEnd';

/** A row of a list. A whole `Item` will do. */
export interface TrailStop extends ItemRef {
  kind: ItemKind;
  updatedAt?: string;
}

/** Reads the list's next page, and resolves to the rows that it then holds. */
type LoadMore = () => Promise<readonly TrailStop[]>;

interface Trail {
  stops: readonly TrailStop[];
  loadMore?: LoadMore;
}

/** The list that an item was opened from, as it stood then: closing an item does not take it off. */
export const trailStore = createStore<Trail>(() => ({ stops: [] }));

/** Call it when a row opens. Leave out `loadMore` when the list is complete. */
export function setTrail(stops: readonly TrailStop[], loadMore?: LoadMore): void {
  trailStore.setState({ stops, loadMore });
}

/** Adds the list's next page. */
export async function extendTrail(): Promise<void> {
  const { stops, loadMore } = trailStore.getState();
  if (!loadMore) return;
  const rows = await loadMore();
  if (trailStore.getState().stops !== stops) return;
  const known = new Set(stops.map(itemKey));
  const added = rows.filter((row) => !known.has(itemKey(row)));
  if (added.length > 0) setTrail([...stops, ...added], loadMore);
  else setTrail(stops);
}

onAccountEnd(() => setTrail([]));
