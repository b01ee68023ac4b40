import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { changeItem } from '@/connection/writes/changeItem';
import { ForgeError } from '@/domain/failure';
import { itemKey, type Item } from '@/domain/item';
import { inverseOf, type ItemChange } from '@/domain/itemChange';

import { afterDraw } from './afterDraw';
import { queryClient } from './client';
import { confirmedItem, isNews, ledgerStore, liveItem, withCopy, withLanded } from './itemLedger';

export interface ItemEdit {
  /** Settles with the forge's answer. By the time it rejects, the edit has been taken off every screen. */
  done: Promise<void>;
  /** Takes the edit back with another edit. Null if there is nothing to take back. */
  undo(): ItemEdit | null;
}

const inTurn = pLimit(4);
const lastEditOf = new Map<string, Promise<unknown>>();

/** Shows a change everywhere at once, and sends it after the item's earlier changes. */
export function editItem(given: Item, change: ItemChange): ItemEdit {
  const key = itemKey(given);
  // What a screen hands over already shows the pending edits, which may yet fail.
  const item = ledgerStore.getState().pending.find((other) => other.key === key)?.item ?? given;
  const edit = { key, item, change };
  const isOthers = (other: unknown) => other !== edit;
  // Signing out empties the ledger, and what it held must not reach the next account.
  const isWanted = () => ledgerStore.getState().pending.includes(edit);
  let inverse = inverseOf(liveItem(item), change);
  ledgerStore.setState(({ pending }) => ({ pending: [...pending, edit] }));

  async function send(): Promise<void> {
    try {
      if (!isWanted()) throw new ForgeError('cancelled');
      const shown = confirmedItem(item, ledgerStore.getState());
      const { before, after } = await changeItem(shown, change);
      inverse = inverseOf(before, change);
      if (!isWanted()) return;
      ledgerStore.setState((ledger) => ({
        ...withLanded(ledger, shown, after),
        pending: ledger.pending.filter(isOthers),
      }));
    } catch (error) {
      inverse = null;
      ledgerStore.setState(({ pending }) => ({ pending: pending.filter(isOthers) }));
      throw error;
    }
  }

  // As a mutation it keeps prefetching out of its way.
  const mutation = queryClient.getMutationCache().build(queryClient, { mutationFn: send, gcTime: 0 });
  const done = (lastEditOf.get(key) ?? afterDraw()).then(() => inTurn(() => mutation.execute(undefined)));
  const settled: Promise<unknown> = done
    .catch(() => {})
    .then(() => lastEditOf.get(key) === settled && lastEditOf.delete(key));
  lastEditOf.set(key, settled);

  return { done, undo: () => inverse && editItem(item, inverse) };
}

/**
 * Feeds a freshly fetched item to every list. `askedAt` is `Date.now()` from before the request: it tells
 * a change made in the same second as an edit here from a reply that the edit overtook.
 */
export function noteItem(item: Item, askedAt: number): void {
  const ledger = ledgerStore.getState();
  if (isNews(ledger, item, askedAt)) ledgerStore.setState({ copies: withCopy(ledger, item, askedAt) });
}

/** Shows a change that was made some other way, such as a merge, in the lists and counts. */
export function noteChange(before: Item | null, after: Item): void {
  ledgerStore.setState((ledger) => withLanded(ledger, before, after));
}

/** The item with pending and confirmed edits applied. */
export function useLiveItem<Given extends Item | undefined>(item: Given): Given {
  const key = item ? itemKey(item) : '';
  const copy = useStore(ledgerStore, ({ copies }) => copies[key]);
  const pending = useStore(ledgerStore, (ledger) =>
    ledger.pending.some((edit) => edit.key === key) ? ledger.pending : undefined,
  );
  return useMemo(
    () => item && liveItem(item, { copies: copy ? { [key]: copy } : {}, pending: pending ?? [], landed: [] }),
    [item, key, copy, pending],
  ) as Given;
}
