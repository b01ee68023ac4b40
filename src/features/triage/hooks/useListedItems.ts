import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Item } from '@/domain/item';
import { filterTest, isDecidable, placeAmong, type ItemFilter } from '@/domain/itemFilter';
import { itemCountQuery, useLiveCount } from '@/queries/itemCounts';
import { itemsEditedSince, liveItem } from '@/queries/itemLedger';
import { itemList, listAskedAt } from '@/queries/itemLists';
import { useMe } from '@/queries/useAccount';
import { useLedger } from '@/queries/useLedger';
import { usePagedQuery, type PagedList } from '@/queries/usePagedQuery';

/** The forge's list with the edits made since it was read. `held` rows stay although they no longer belong. */
export function useListedItems(filter: ItemFilter, held: Item[]): PagedList<Item> {
  const myId = useMe().id;
  const list = usePagedQuery(itemList(filter));
  const ledger = useLedger();
  const { rows: read, hasMore } = list;

  const rows = useMemo(() => {
    const matches = filterTest(filter, myId);
    const heldIds = new Set(held.map(({ id }) => id));
    const kept: Item[] = [];
    for (const row of read) {
      const live = liveItem(row, ledger);
      // The forge's word stands for a row that is unchanged, or that these tests misjudge.
      if (live === row || matches(live) || !matches(row) || heldIds.has(row.id)) kept.push(live);
    }
    const edited = isDecidable(filter) ? itemsEditedSince(listAskedAt(filter), ledger).filter(matches) : [];
    if (edited.length + held.length === 0) return kept;

    const ids = new Set(kept.map(({ id }) => id));
    const isNew = ({ id }: Item) => !ids.has(id) && ids.add(id);
    const staying = held.filter(isNew).map((item) => liveItem(item, ledger));
    return placeAmong(placeAmong(kept, staying, true), edited.filter(isNew), !hasMore);
  }, [filter, hasMore, held, ledger, myId, read]);

  // Reading the list's first page sets the count.
  const count = useQuery({ ...itemCountQuery(filter), enabled: false });
  const mayBelong = ({ id }: Item) => isDecidable(filter) || rows.some((row) => row.id === id);
  const total = useLiveCount(filter, count, mayBelong) ?? list.total;
  // Rows edited here show ahead of a list that is still on its way.
  return { ...list, rows, total, loadingMore: list.loadingMore || (list.loading && rows.length > 0) };
}
