import { createMerge, fetchPull, type MergeOrder } from '@/api/pulls';
import { ForgeError, isFailure } from '@/domain/failure';
import { itemKey, type ItemRef } from '@/domain/item';
import type { Pull } from '@/domain/pull';
import { defineStrings } from '@/locales/defineStrings';

import { sendOnce } from '../sendOnce';

const t = defineStrings('mergePull', {
  mergedOthers: 'The pull request is already merged, with other commits than the ones you saw.',
});

export const mergeKey = (item: ItemRef) => `merge:${itemKey(item)}`;

const mergesOf = (pull: Pull, head: string) =>
  pull.merged && pull.revision.head === head ? [{ id: head, pull }] : [];

/** Resolves to the pull request as it is after the merge, whoever made it. */
export async function mergePull(item: ItemRef, order: MergeOrder): Promise<Pull> {
  // The forge merges first, and may then refuse to delete the branch. And Forgejo gives no reason for
  // refusing what is already merged.
  async function lookBehind(refusal: unknown) {
    if (!isFailure(refusal, 'refused', 'forbidden', 'notFound')) throw refusal;
    const pull = await fetchPull(item).catch(() => null);
    if (!pull?.merged) throw refusal;
    const [merge] = mergesOf(pull, order.head);
    if (!merge) throw new ForgeError('refused', refusal.status, t('mergedOthers'));
    return merge;
  }

  const { pull } = await sendOnce({
    key: mergeKey(item),
    // Another style does not make it another merge.
    payload: order.head,
    lookalikes: async (head) => mergesOf(await fetchPull(item), head),
    send: () => createMerge(item, order).catch(lookBehind),
  });
  return pull;
}
