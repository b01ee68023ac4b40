import { isFailure } from '@/domain/failure';
import type { Item } from '@/domain/item';
import type { ItemChange } from '@/domain/itemChange';
import { failureSentence } from '@/locales/failures';
import { afterDraw } from '@/queries/afterDraw';
import { editItem, type ItemEdit } from '@/queries/itemEdits';

import { showNote, showUndoNote, withdrawUndoNote } from '../notes';
import { t } from './strings';

function describe({ number }: Item, change: ItemChange): string {
  switch (change.type) {
    case 'state':
      return t(change.state === 'closed' ? 'closed' : 'reopened', { number });
    case 'labels': {
      const [words, labels] = change.add?.length
        ? (['labelled', change.add] as const)
        : (['unlabelled', change.remove ?? []] as const);
      return t(words, { number, names: labels.map(({ name }) => name).join(', ') });
    }
    case 'assignees': {
      const [words, people] = change.add?.length
        ? (['assigned', change.add] as const)
        : (['unassigned', change.remove ?? []] as const);
      return t(words, { number, names: people.map(({ login }) => login).join(', ') });
    }
    case 'milestone':
      return change.milestone
        ? t('milestoneSet', { number, names: change.milestone.title })
        : t('milestoneCleared', { number });
    case 'title':
      return t('renamed', { number });
  }
}

/** Makes a change with a note that offers Undo, or that says why it failed. Resolves to whether it landed. */
export function editWithUndo(item: Item, change: ItemChange): Promise<boolean> {
  // Asked for first, so that it is up before the edit can fail and withdraw it.
  void afterDraw().then(() => showUndoNote(describe(item, change), undo));
  const edit = editItem(item, change);
  const undo = () => void watch(edit.undo());

  async function watch(watched: ItemEdit | null): Promise<boolean> {
    try {
      await watched?.done;
      return true;
    } catch (error) {
      withdrawUndoNote(undo);
      if (!isFailure(error, 'cancelled')) {
        showNote(t('notChanged', { number: item.number }), { detail: failureSentence(error), failed: true });
      }
      return false;
    }
  }

  return watch(edit);
}
