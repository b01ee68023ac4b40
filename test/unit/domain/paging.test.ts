import fc from 'fast-check';

import { keepTail, readAllPages, readFirstPages, readNextPage } from '@/domain/paging';

const countdown = (from) => Array.from({ length: from }, (_, index) => from - index);

function serve(list: { rows: number[] }, cap = 50, reportsTotal = true) {
  return {
    keyOf: (row) => row,
    async fetchPage({ page, limit }) {
      const size = Math.min(limit, cap);
      const rows = list.rows.slice((page - 1) * size, page * size);
      return { rows, received: rows.length, total: reportsTotal ? list.rows.length : null };
    },
  };
}

test('rows that stay in a changing list are each shown once, in order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 200 }),
      fc.constantFrom(7, 10, 50),
      fc.boolean(),
      fc.array(fc.record({ removed: fc.array(fc.nat(200), { maxLength: 40 }), added: fc.nat(40) })),
      async (size, cap, reportsTotal, changes) => {
        const list = { rows: countdown(size) };
        const source = serve(list, cap, reportsTotal);
        let newest = 1000;
        let listing = await readFirstPages(source);
        while (!listing.done) {
          const { removed, added } = changes.pop() ?? { removed: [], added: 0 };
          const fresh = Array.from({ length: added }, () => ++newest).reverse();
          list.rows = [...fresh, ...list.rows.filter((row) => !removed.includes(row))];
          listing = await readNextPage(source, listing);
        }
        const stayed = list.rows.filter((row) => row <= size);
        expect(listing.rows.filter((row) => stayed.includes(row))).toEqual(stayed);
      },
    ),
    { seed: 1, numRuns: 500 },
  ));

test('a refresh keeps the rows below what it read again', async () => {
  const list = { rows: countdown(100) };
  const source = serve(list);
  const held = await readFirstPages(source, 3);
  list.rows = [101, ...list.rows.filter((row) => row !== 95)];
  expect(keepTail(source, await readFirstPages(source), held).rows).toEqual(list.rows.slice(0, 90));
});

test.each([true, false])(
  'a whole list is read past a low page cap (total reported: %s)',
  async (reportsTotal) => {
    expect(await readAllPages(serve({ rows: countdown(25) }, 10, reportsTotal).fetchPage)).toEqual(
      countdown(25),
    );
  },
);
