import { queryOptions } from '@tanstack/react-query';

import { searchItems } from '@/api/items';
import type { Item } from '@/domain/item';
import { filterTest, type ItemFilter } from '@/domain/itemFilter';
import { currentServer } from '@/stores/server';

import { countShift, isEditedSince, ledgerStore } from './itemLedger';
import { callOptions } from './prefetch';
import { useMe } from './useAccount';
import { useLedger } from './useLedger';

const editsAtRest = () =>
  new Promise<void>((resolve) => {
    const check = () => ledgerStore.getState().pending.length === 0 && (stop(), resolve());
    const stop = ledgerStore.subscribe(check);
    check();
  });

/** A count cannot say which edits it includes, so one that was read while an edit was under way is read again. */
export const itemCountQuery = (filter: ItemFilter) =>
  queryOptions({
    queryKey: ['count', 'items', filter],
    meta: { save: filter.text ? false : undefined },
    async queryFn(context) {
      for (;;) {
        await editsAtRest();
        const askedAt = Date.now();
        const { login } = currentServer().user;
        const { total } = await searchItems(filter, login, { page: 1, limit: 1 }, callOptions(context));
        if (!isEditedSince(askedAt)) return total ?? 0;
      }
    },
  });

/** A count with the edits made since it was read. `mayBelong` stands in for what only the forge can tell. */
export function useLiveCount(
  filter: ItemFilter,
  count: { data?: number; dataUpdatedAt: number },
  mayBelong: (item: Item) => boolean = () => true,
): number | undefined {
  const matches = filterTest(filter, useMe().id);
  const { data, dataUpdatedAt } = count;
  return useLedger((ledger) =>
    data === undefined
      ? undefined
      : Math.max(0, data + countShift(dataUpdatedAt, ledger, (item) => matches(item) && mayBelong(item))),
  );
}
