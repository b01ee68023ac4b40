import { useEffect, useRef, useState } from 'react';

import { showNote, showUndoNote } from '@/components';
import { isFailure } from '@/domain/failure';
import type { Item } from '@/domain/item';
import { showsChange, type ItemChange } from '@/domain/itemChange';
import { failureSentence } from '@/locales/failures';
import { editItem, type ItemEdit } from '@/queries/itemEdits';

import { t } from '../strings';

interface Failed {
  item: Item;
  reason: string;
}

interface Started {
  item: Item;
  edit: ItemEdit;
}

/** The change for one item, or why there is none. */
export type ChangeFor = (item: Item) => ItemChange | string;

export const failureLine = ({ item, reason }: Failed) => `${item.repo}#${item.number}: ${reason}`;

export type BulkEdit = ReturnType<typeof useBulkEdit>;

/** Edits several items together, and keeps the progress and the failures for the list to show. */
export function useBulkEdit() {
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [failed, setFailed] = useState<Failed[]>([]);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  /** Resolves to the edits that landed. */
  async function follow(started: Started[], failures: Failed[] = []): Promise<Started[]> {
    const landed: Started[] = [];
    setProgress(({ done, total }) =>
      done < total ? { done, total: total + started.length } : { done: 0, total: started.length },
    );
    await Promise.all(
      started.map(async (one) => {
        try {
          await one.edit.done;
          landed.push(one);
        } catch (error) {
          if (!isFailure(error, 'cancelled'))
            failures.push({ item: one.item, reason: failureSentence(error) });
        }
        setProgress(({ done, total }) => ({ done: done + 1, total }));
      }),
    );
    setFailed((earlier) => [...earlier, ...failures]);
    if (failures.length > 0 && !mounted.current) {
      const detail = failures.map(failureLine).join('\n');
      showNote(t('failedMany', { count: failures.length }), { detail, failed: true });
    }
    return landed;
  }

  function undo(landed: Started[]): void {
    void follow(
      landed.flatMap(({ item, edit }) => {
        const inverse = edit.undo();
        return inverse ? [{ item, edit: inverse }] : [];
      }),
    );
  }

  async function run(
    items: Item[],
    changeFor: ChangeFor,
    words: 'closedMany' | 'reopenedMany' | 'changedMany',
  ) {
    const started: Started[] = [];
    const impossible: Failed[] = [];
    for (const item of items) {
      const change = changeFor(item);
      if (typeof change === 'string') impossible.push({ item, reason: change });
      else if (!showsChange(item, change)) started.push({ item, edit: editItem(item, change) });
    }
    setFailed([]);
    const landed = await follow(started, impossible);
    if (landed.length > 0) showUndoNote(t(words, { count: landed.length }), () => undo(landed));
  }

  return {
    run,
    progress: progress.done < progress.total ? progress : null,
    failed,
    forgetFailures: () => setFailed([]),
  };
}
