import { changeItem } from '@/connection/writes/changeItem';
import { ForgeError } from '@/domain/failure';
import { applyChange } from '@/domain/itemChange';
import { editItem, noteItem } from '@/queries/itemEdits';
import { countShift, ledgerStore, liveItem } from '@/queries/itemLedger';
import { endAccount } from '@/stores/accountEnd';

jest.mock('@/connection/writes/changeItem');

const updatedAt = '2026-01-01T10:00:00Z';
const row: any = { id: 1, repo: 'alice/garden', number: 1, state: 'open', title: 'Hose', updatedAt };
const close = { type: 'state', state: 'closed' } as const;
const reopen = { type: 'state', state: 'open' } as const;

/** The writes that have left, each waiting for the test to answer it. The forge's clock stands still. */
let sent: { accept(): void; refuse(): void }[];
const settle = () => new Promise((resolve) => setTimeout(resolve, 5));
const openShift = (since = 0) => countShift(since, ledgerStore.getState(), (item) => item.state === 'open');

beforeEach(() => {
  sent = [];
  jest.mocked(changeItem).mockImplementation(
    (before, change) =>
      new Promise((resolve, reject) =>
        sent.push({
          accept: () => resolve({ before, after: applyChange(before, change) }),
          refuse: () => reject(new ForgeError('forbidden')),
        }),
      ),
  );
});
afterEach(endAccount);

test('a read that an edit overtook does not take it back, but a later one does', async () => {
  const askedAt = Date.now();
  const { done } = editItem(row, close);
  await settle();
  sent[0].accept();
  await done;

  noteItem(row, askedAt);
  expect([liveItem(row).state, openShift(askedAt), openShift(Date.now())]).toEqual(['closed', -1, 0]);
  noteItem(row, Date.now());
  expect(liveItem(row)).toBe(row);
});

test('edits to one item go in order, and a refused one does not spoil the count', async () => {
  const first = editItem(row, close);
  const second = editItem(liveItem(row), reopen);
  await settle();
  expect([sent.length, liveItem(row).state, openShift()]).toEqual([1, 'open', 0]);

  sent[0].refuse();
  await expect(first.done).rejects.toMatchObject({ kind: 'forbidden' });
  await settle();
  sent[1].accept();
  await second.done;
  expect([liveItem(row).state, openShift(), first.undo()]).toEqual(['open', 0, null]);
});

test('after signing out, waiting edits are not sent and late replies are not kept', async () => {
  editItem(row, close);
  const waiting = editItem(row, { type: 'title', title: 'Pipe' });
  await settle();
  await endAccount();
  sent[0].accept();

  await expect(waiting.done).rejects.toMatchObject({ kind: 'cancelled' });
  expect(sent).toHaveLength(1);
  expect(liveItem(row)).toBe(row);
});
