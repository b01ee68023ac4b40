import type { ReadMark } from '@/domain/timeline';

import { createSavedStore } from './savedStore';

const KEPT_MARKS = 500;

/** By item id, most recently read last. */
const marksStore = createSavedStore<{ marks: [number, ReadMark][] }>({
  name: 'readMarks',
  version: 1,
  initial: { marks: [] },
});

export const readMark = (itemId: number): ReadMark =>
  marksStore.getState().marks.find(([id]) => id === itemId)?.[1] ?? {};

export function advanceMark(itemId: number, part: keyof ReadMark, entryId: number): void {
  const mark = readMark(itemId);
  if (entryId <= (mark[part] ?? -1)) return;
  const others = marksStore.getState().marks.filter(([id]) => id !== itemId);
  marksStore.setState({ marks: [...others.slice(1 - KEPT_MARKS), [itemId, { ...mark, [part]: entryId }]] });
}
