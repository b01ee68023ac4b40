import { hashKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { Item } from '@/domain/item';
import type { ItemFilter } from '@/domain/itemFilter';
import { joinRows } from '@/domain/paging';
import { ledgerStore } from '@/queries/itemLedger';

import { useFoundItems } from './useFoundItems';
import { useListedItems } from './useListedItems';

const NONE: Item[] = [];

/**
 * The rows for a filter and a search text. One that is edited while the list is in view keeps its place,
 * so that the next row does not slide under the thumb, until the user refreshes, filters or leaves.
 */
export function useItemRows(filter: ItemFilter, text: string) {
  const scope = hashKey([filter, text]);
  const [holding, setHolding] = useState<{ scope: string; items: Item[] } | null>(null);
  if (holding && holding.scope !== scope) setHolding(null);
  const held = holding?.scope === scope ? holding.items : NONE;

  const listed = useListedItems(filter, held);
  const found = useFoundItems(filter, text, listed.rows, held);
  const list = found ?? listed;

  const shown = useRef({ scope, rows: list.rows });
  useLayoutEffect(() => {
    shown.current = { scope, rows: list.rows };
  });
  useFocusEffect(
    useCallback(() => {
      const stop = ledgerStore.subscribe(({ pending }, before) => {
        const item = pending.length > before.pending.length ? pending.at(-1)?.item : undefined;
        const { scope, rows } = shown.current;
        if (!item || !rows.some(({ id }) => id === item.id)) return;
        setHolding((last) => ({ scope, items: joinRows(({ id }) => id, last?.items ?? [], [item]) }));
      });
      return () => {
        stop();
        setHolding(null);
      };
    }, []),
  );

  async function refresh() {
    setHolding(null);
    await list.refresh();
  }

  return { list: { ...list, refresh }, found, scope };
}
