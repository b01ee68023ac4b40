import { addLabels, fetchItem, patchItem, removeLabel } from '@/api/items';
import { ForgeError } from '@/domain/failure';
import type { Item } from '@/domain/item';
import { applyChange, showsChange, type ItemChange } from '@/domain/itemChange';
import { defineStrings } from '@/locales/defineStrings';

const t = defineStrings('changeItem', {
  dropped: 'It did not keep the change. You may lack write access to this repository.',
});

export interface ChangeOutcome {
  /** The item just before the change, read afresh where that matters. */
  before: Item;
  after: Item;
}

async function write(item: Item, change: ItemChange): Promise<ChangeOutcome> {
  switch (change.type) {
    case 'state':
      return { before: item, after: await patchItem(item, { state: change.state }) };
    case 'title':
      return { before: item, after: await patchItem(item, { title: change.title.trim() }) };
    case 'milestone':
      return { before: item, after: await patchItem(item, { milestone: change.milestone?.id ?? 0 }) };
    case 'assignees': {
      // The forge takes only the whole list, so it is read at the last moment.
      const before = await fetchItem(item);
      const assignees = applyChange(before, change).assignees.map(({ login }) => login);
      return { before, after: await patchItem(item, { assignees }) };
    }
    case 'labels': {
      // Undo must know which labels were really there.
      const before = await fetchItem(item);
      const added = (change.add ?? []).map(({ id }) => id);
      if (added.length > 0) await addLabels(item, added);
      for (const { id } of change.remove ?? []) await removeLabel(item, id);
      return { before, after: await fetchItem(item) };
    }
  }
}

/** Sends one change. The forge answers "created" even where it ignores a field, which counts as a refusal. */
export async function changeItem(item: Item, change: ItemChange): Promise<ChangeOutcome> {
  const outcome = await write(item, change);
  if (!showsChange(outcome.after, change)) throw new ForgeError('refused', null, t('dropped'));
  return outcome;
}
