import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { itemKey, type Item } from '@/domain/item';
import { applyChange, type ItemChange } from '@/domain/itemChange';
import { onAccountEnd } from '@/stores/accountEnd';

import { queryClient, savedQueries } from './client';

const SAVED_KEY = ['itemLedger'];
const KEPT = 300;

interface PendingEdit {
  key: string;
  item: Item;
  change: ItemChange;
}

/** An edit that the forge has confirmed. A new issue has no `before`. */
interface LandedEdit {
  before: Item | null;
  after: Item;
  at: number;
}

/**
 * What is known of items beyond what the cached lists and threads say. Those are never patched: this is
 * laid over them as they are shown, so no late reply and no list on disk can take an edit back.
 */
export interface Ledger {
  /** The newest copy from the forge by item key, least recently noted first, with when it was current. */
  copies: Record<string, { item: Item; at: number }>;
  pending: PendingEdit[];
  landed: LandedEdit[];
}

const blank: Ledger = { copies: {}, pending: [], landed: [] };

export const ledgerStore = createStore<Ledger>(() => ({
  ...blank,
  ...savedQueries.read<Partial<Ledger>>(SAVED_KEY),
}));

ledgerStore.subscribe(({ copies, landed }, before) => {
  if (copies !== before.copies && copies !== blank.copies)
    queryClient.setQueryData(SAVED_KEY, { copies, landed });
});
// Set again and again, and large: comparing it with its last value would be wasted.
queryClient.setQueryDefaults(SAVED_KEY, { structuralSharing: false });

onAccountEnd(() => ledgerStore.setState(blank, true));

const ageGap = (one: Item, other: Item) => Date.parse(one.updatedAt) - Date.parse(other.updatedAt);

/** The newest that the forge has said of an item. */
export function confirmedItem(item: Item, ledger: Ledger, key = itemKey(item)): Item {
  const copy = ledger.copies[key]?.item;
  return copy && ageGap(copy, item) >= 0 ? copy : item;
}

// Each edit passes every row of a list through here, and building thousands of keys would show.
const keys = new WeakMap<Item, string>();

function keyOf(item: Item): string {
  const key = keys.get(item) ?? itemKey(item);
  if (!keys.has(item)) keys.set(item, key);
  return key;
}

/** The item as it should show. It is the same object where nothing differs, so its row need not redraw. */
export function liveItem(item: Item, ledger = ledgerStore.getState()): Item {
  const key = keyOf(item);
  let live = confirmedItem(item, ledger, key);
  for (const edit of ledger.pending) if (edit.key === key) live = applyChange(live, edit.change);
  return live === item ? item : replaceEqualDeep(item, live);
}

export function withCopy({ copies }: Ledger, item: Item, at: number): Ledger['copies'] {
  const key = itemKey(item);
  const others = Object.entries(copies).filter(([other]) => other !== key);
  return Object.fromEntries([...others.slice(1 - KEPT), [key, { item, at }]]);
}

export function withLanded(ledger: Ledger, before: Item | null, after: Item): Partial<Ledger> {
  const at = Date.now();
  return {
    copies: withCopy(ledger, after, at),
    landed: [...ledger.landed.slice(1 - KEPT), { before, after, at }],
  };
}

/** Whether a copy that was asked for at this time is news. A pending edit will bring a newer one. */
export function isNews({ copies, pending }: Ledger, item: Item, askedAt: number): boolean {
  const key = itemKey(item);
  if (pending.some((edit) => edit.key === key)) return false;
  const held = copies[key];
  if (!held) return true;
  // The forge's times are in whole seconds, so they cannot always tell.
  const isLater = askedAt >= held.at || ageGap(item, held.item) > 0;
  return isLater && replaceEqualDeep(held.item, item) !== held.item;
}

/** Whether a read that began at this time may have missed an edit. */
export function isEditedSince(time: number): boolean {
  const { pending, landed } = ledgerStore.getState();
  return pending.length > 0 || (landed.at(-1)?.at ?? 0) > time;
}

/** The items with an edit that a read from this time lacks, as they should show. */
export function itemsEditedSince(time: number, ledger: Ledger): Item[] {
  const landed = ledger.landed.flatMap(({ after, at }) => (at > time ? [after] : []));
  const edited = [...ledger.pending.map(({ item }) => item), ...landed];
  return [...new Map(edited.map((item) => [itemKey(item), item])).values()].map((item) =>
    liveItem(item, ledger),
  );
}

/** By how much the edits since a time, pending ones included, move a count of the items that pass a test. */
export function countShift(time: number, ledger: Ledger, passes: (item: Item) => boolean): number {
  const weight = (item: Item | null) => Number(item !== null && passes(item));
  let shift = 0;
  for (const { before, after, at } of ledger.landed) if (at > time) shift += weight(after) - weight(before);
  for (const item of new Map(ledger.pending.map((edit) => [edit.key, edit.item])).values()) {
    shift += weight(liveItem(item, ledger)) - weight(confirmedItem(item, ledger));
  }
  return shift;
}
