export const PAGE_SIZE = 30;
/** How much of a long list is saved, and read again by a refresh. */
export const KEPT_PAGES = 3;

export interface PageRequest {
  page: number;
  limit: number;
}

export interface Page<Row> {
  rows: Row[];
  /** The size of the whole list, where the forge reports it. */
  total: number | null;
  /** How many rows the forge sent, before any were dropped as unreadable. */
  received: number;
}

/** The pages of a list that have been read so far, joined. */
export interface Listing<Row> {
  rows: Row[];
  total: number | null;
  /** A server may cap pages below the size asked for. */
  pageSize: number;
  pages: number;
  done: boolean;
}

export interface PageSource<Row> {
  fetchPage(request: PageRequest): Promise<Page<Row>>;
  keyOf(row: Row): string | number;
}

function isLast(page: Page<unknown>, number: number, pageSize: number): boolean {
  if (page.received === 0) return true;
  return page.total === null ? page.received < pageSize : number * pageSize >= page.total;
}

export function joinRows<Row>(keyOf: PageSource<Row>['keyOf'], ...runs: Row[][]): Row[] {
  const seen = new Set<string | number>();
  return runs.flat().filter((row) => !seen.has(keyOf(row)) && seen.add(keyOf(row)));
}

/** Reads the first `count` pages side by side. */
export async function readFirstPages<Row>(source: PageSource<Row>, count = 1): Promise<Listing<Row>> {
  const read = (page: number) => source.fetchPage({ page, limit: PAGE_SIZE });
  const [first, ...rest] = await Promise.all([
    read(1),
    ...Array.from({ length: count - 1 }, (_, index) => read(index + 2)),
  ]);
  const pageSize = first.received || PAGE_SIZE;
  return {
    rows: joinRows(source.keyOf, first.rows, ...rest.map((page) => page.rows)),
    total: first.total,
    pageSize,
    pages: count,
    done: isLast(rest.at(-1) ?? first, count, pageSize),
  };
}

/** Puts freshly read first pages over a longer list, so a reader far down it keeps their place. */
export function keepTail<Row>(
  source: PageSource<Row>,
  fresh: Listing<Row>,
  held?: Listing<Row>,
): Listing<Row> {
  if (!held || held.pages <= fresh.pages || fresh.done) return fresh;
  const freshKeys = new Set(fresh.rows.map(source.keyOf));
  const seam = held.rows.findLastIndex((row) => freshKeys.has(source.keyOf(row)));
  if (seam < 0) return fresh;
  return { ...held, total: fresh.total, rows: [...fresh.rows, ...held.rows.slice(seam + 1)] };
}

/**
 * Reads the next page. Rows that left the list meanwhile pull later ones onto pages already read,
 * so the single row before the page is read too: if it is unknown, the gap is filled from behind.
 */
export async function readNextPage<Row>(source: PageSource<Row>, held: Listing<Row>): Promise<Listing<Row>> {
  const known = new Set(held.rows.map(source.keyOf));
  const isKnown = (row: Row) => known.has(source.keyOf(row));
  const number = held.pages + 1;
  const [next, before] = await Promise.all([
    source.fetchPage({ page: number, limit: PAGE_SIZE }),
    source.fetchPage({ page: held.pages * held.pageSize, limit: 1 }),
  ]);

  let added = next.rows;
  let joined = before.rows.some(isKnown) || added.some(isKnown);
  for (let page = held.pages; page >= 1 && !joined; page--) {
    const { rows } = await source.fetchPage({ page, limit: PAGE_SIZE });
    const seam = rows.findLastIndex(isKnown);
    added = [...rows.slice(seam + 1), ...added];
    joined = seam >= 0;
  }

  const listing = {
    ...held,
    rows: joinRows(source.keyOf, held.rows, added),
    total: next.total,
    pages: number,
    done: isLast(next, number, held.pageSize),
  };
  return listing.done || listing.rows.length > held.rows.length ? listing : readNextPage(source, listing);
}

/** Reads a whole list, for pickers and checks that need every row. */
export async function readAllPages<Row>(fetchPage: PageSource<Row>['fetchPage'], limit = 50): Promise<Row[]> {
  const first = await fetchPage({ page: 1, limit });
  const rows = [...first.rows];
  for (let page = first, number = 1; !isLast(page, number, first.received);) {
    page = await fetchPage({ page: ++number, limit });
    rows.push(...page.rows);
  }
  return rows;
}
