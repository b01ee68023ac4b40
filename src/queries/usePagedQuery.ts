import { hashKey, queryOptions, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { CallOptions } from '@/api/call';
import {
  joinRows,
  keepTail,
  KEPT_PAGES,
  readFirstPages,
  readNextPage,
  type Listing,
  type Page,
  type PageRequest,
  type PageSource,
} from '@/domain/paging';

import { afterDraw } from './afterDraw';
import { queryClient } from './client';
import { callOptions } from './prefetch';
import { useForgeQuery } from './useForgeQuery';

/** Describes a list. Its data in the query cache is a `Listing<Row>`. */
export interface ListSpec<Row> {
  queryKey: QueryKey;
  fetchPage(page: PageRequest, options: CallOptions): Promise<Page<Row>>;
  keyOf(row: Row): string | number;
  enabled?: boolean;
  /** False keeps the list off the disk, as for search results. */
  save?: false;
}

export interface PagedList<Row> {
  rows: Row[];
  total: number | null;
  /** Nothing to show yet. */
  loading: boolean;
  /** Why the last read failed. Saved rows may be showing all the same. */
  error: Error | null;
  hasMore: boolean;
  loadMore(): void;
  loadingMore: boolean;
  refresh(): Promise<unknown>;
}

const NO_ROWS: never[] = [];

const sourceOf = <Row>(spec: ListSpec<Row>, options: CallOptions): PageSource<Row> => ({
  fetchPage: (page) => spec.fetchPage(page, options),
  keyOf: spec.keyOf,
});

function firstPagesOf<Row>(listing: Listing<Row>): Listing<Row> {
  if (listing.pages <= KEPT_PAGES) return listing;
  return {
    ...listing,
    rows: listing.rows.slice(0, KEPT_PAGES * listing.pageSize),
    pages: KEPT_PAGES,
    done: false,
  };
}

export function listQuery<Row>(spec: ListSpec<Row>) {
  const held = () => queryClient.getQueryData<Listing<Row>>(spec.queryKey);
  return queryOptions({
    queryKey: spec.queryKey,
    enabled: spec.enabled,
    meta: { save: spec.save ?? firstPagesOf },
    async queryFn(context) {
      const source = sourceOf(spec, callOptions(context));
      if (held()) await afterDraw();
      const fresh = await readFirstPages(source, Math.min(held()?.pages ?? 1, KEPT_PAGES));
      return keepTail(source, fresh, held());
    },
  });
}

/** Changes a cached list in place, without making it look fresher than it is. */
export function updateListing<Row>(
  queryKey: QueryKey,
  change: (listing: Listing<Row>) => Listing<Row>,
): void {
  const state = queryClient.getQueryState<Listing<Row>>(queryKey);
  if (state?.data) queryClient.setQueryData(queryKey, change(state.data), { updatedAt: state.dataUpdatedAt });
}

const extending = new Map<string, Promise<void>>();

/** Appends the next page to a cached list. Callers at the same time share one read. */
export function extendList<Row>(spec: ListSpec<Row>): Promise<void> {
  const hash = hashKey(spec.queryKey);
  const held = queryClient.getQueryData<Listing<Row>>(spec.queryKey);
  const underWay = extending.get(hash);
  if (underWay || !held || held.done) return underWay ?? Promise.resolve();

  const reading = readNextPage(sourceOf(spec, {}), held)
    .then((longer) =>
      updateListing<Row>(spec.queryKey, (now) =>
        // A refresh may have replaced the rows meanwhile, or cut the list short.
        now.pages === held.pages
          ? { ...longer, rows: joinRows(spec.keyOf, now.rows, longer.rows.slice(held.rows.length)) }
          : now,
      ),
    )
    .finally(() => extending.delete(hash));
  extending.set(hash, reading);
  return reading;
}

export function usePagedQuery<Row>(spec: ListSpec<Row>): PagedList<Row> {
  const { data, error, refetch } = useForgeQuery(listQuery(spec));
  const hash = hashKey(spec.queryKey);
  // Tied to the data it failed on, so that any later read clears it.
  const [more, setMore] = useState<{ hash: string; failed?: { error: Error; data: unknown } } | null>(null);
  const moreHere = more?.hash === hash ? more : null;

  return {
    rows: data?.rows ?? NO_ROWS,
    total: data?.total ?? null,
    loading: !data && !error && spec.enabled !== false,
    error: error ?? (moreHere?.failed?.data === data ? (moreHere?.failed?.error ?? null) : null),
    hasMore: data ? !data.done : false,
    loadingMore: moreHere !== null && !moreHere.failed,
    loadMore() {
      if (!data || data.done) return;
      setMore({ hash });
      extendList(spec).then(
        () => setMore(null),
        (reason: Error) => setMore({ hash, failed: { error: reason, data } }),
      );
    },
    async refresh() {
      setMore(null);
      const result = await refetch();
      // The reader is at the top, so the rows that were not read again can go.
      if (result.isSuccess) updateListing(spec.queryKey, firstPagesOf);
    },
  };
}
