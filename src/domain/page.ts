export const PAGE_SIZE = 30;

export interface Page<Row> {
  rows: Row[];
  /** The size of the whole list, where the forge reports it. */
  total: number | null;
  /** How many rows the forge sent, before any were dropped as unreadable. */
  received: number;
}

/** A server may cap pages below the size asked for, so only the total or an empty page ends a list. */
export function hasMorePages(pages: readonly Page<unknown>[]): boolean {
  const last = pages.at(-1);
  if (!last || last.received === 0) return false;
  return last.total === null || pages.reduce((sum, page) => sum + page.received, 0) < last.total;
}
