import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSettled } from '@/components/item';
import { knownBases } from '@/connection/addresses';
import type { Item } from '@/domain/item';
import { filterTest, isDecidable, type ItemFilter } from '@/domain/itemFilter';
import { answersLookup, lookupIn, newestCopies, wordsTest } from '@/domain/itemSearch';
import { joinRows } from '@/domain/paging';
import { liveItem } from '@/queries/itemLedger';
import { itemList, savedLists } from '@/queries/itemLists';
import { lookupQuery } from '@/queries/itemLookup';
import { useIsOffline, useMe } from '@/queries/useAccount';
import { useLedger } from '@/queries/useLedger';
import { usePagedQuery, type PagedList } from '@/queries/usePagedQuery';

export interface FoundItems extends PagedList<Item> {
  /** How far the search got: the forge has yet to answer, has answered, or cannot. */
  reach: 'asking' | 'forge' | 'saved';
  /** The text names items by number or link, whatever the filters say. */
  isLookup: boolean;
}

const NONE: Item[] = [];
/** Never read. It keeps the idle search off the key of any real list. */
const NO_SEARCH: ItemFilter = { kind: 'issue', state: 'open', text: ' ' };

/** As good as the order of creation, without parsing thousands of dates at each key. */
const highestIdFirst = (one: Item, other: Item) => other.id - one.id;

/** Matches among saved rows at once, and beneath them what the forge adds. Null while nothing is typed. */
export function useFoundItems(
  filter: ItemFilter,
  text: string,
  listed: Item[],
  held: Item[],
): FoundItems | null {
  const myId = useMe().id;
  const offline = useIsOffline();
  const ledger = useLedger();
  const asked = useSettled(text);
  const isTyped = text !== '';
  const isAsked = isTyped && asked === text;

  const lookup = useMemo(() => {
    const named = text ? lookupIn(text, knownBases()) : undefined;
    return named && { number: named.number, repo: named.repo ?? filter.repo };
  }, [filter.repo, text]);
  const isLookup = lookup !== undefined;

  // Each text is a query of its own, so a late reply can only fill a list that is no longer shown.
  const byWords = usePagedQuery({
    ...itemList(asked ? { ...filter, text: asked } : NO_SEARCH),
    enabled: isAsked && !isLookup,
  });
  const byNumber = useQuery({ ...lookupQuery(lookup ?? { number: 0 }), enabled: isAsked && isLookup });
  const answered = isLookup ? (byNumber.data ?? NONE) : isAsked ? byWords.rows : NONE;

  const saved = useMemo(() => {
    if (!isTyped) return NONE;
    if (!isLookup && !isDecidable(filter)) return listed;
    return newestCopies([listed, ...savedLists(isLookup ? undefined : filter.kind)]);
  }, [filter, isLookup, isTyped, listed]);

  const rows = useMemo(() => {
    const matches = filterTest(filter, myId);
    const hasWords = wordsTest(text);
    const isHeld = (item: Item) => held.some(({ id }) => id === item.id);
    const fresh = new Map(answered.map((item) => [item.id, item]));
    const live = (item: Item) => liveItem(fresh.get(item.id) ?? item, ledger);
    const local = saved
      .map(live)
      .filter((item) =>
        lookup ? answersLookup(item, lookup) : hasWords(item) && (matches(item) || isHeld(item)),
      );
    const added = answered
      .filter((item) => lookup || matches(live(item)) || !matches(item) || isHeld(item))
      .map(live);
    return joinRows(({ id }) => id, local.sort(highestIdFirst), added);
  }, [answered, filter, held, ledger, lookup, myId, saved, text]);

  if (!isTyped) return null;
  const error = isAsked ? (isLookup ? byNumber.error : byWords.error) : null;
  const waiting = !isAsked || (isLookup ? byNumber.isPending : byWords.loading);
  const pages = isAsked && !isLookup;
  const unread = pages && byWords.hasMore ? Math.max(0, (byWords.total ?? 0) - answered.length) : 0;
  return {
    rows,
    isLookup,
    reach: offline || error ? 'saved' : waiting ? 'asking' : 'forge',
    // Saved matches may be among the forge's unread pages, so they cannot simply be added to its total.
    total: Math.max(rows.length, answered.length + unread),
    loading: waiting && !offline && rows.length === 0,
    error: offline ? null : error,
    hasMore: pages && byWords.hasMore,
    loadingMore: pages && byWords.loadingMore,
    loadMore: () => pages && byWords.loadMore(),
    refresh: async () => isAsked && (isLookup ? byNumber.refetch() : byWords.refresh()),
  };
}
