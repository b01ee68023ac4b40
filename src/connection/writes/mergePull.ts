import { createMerge, fetchPull, type MergeOrder } from '@/api/pulls';
import { isFailure } from '@/domain/failure';
import { itemKey, type ItemRef } from '@/domain/item';
import type { Pull } from '@/domain/pull';

import { sendOnce } from '../sendOnce';

export const mergeKey = (item: ItemRef) => `merge:${itemKey(item)}`;

/** Resolves to the pull request as it is after the merge. */
export async function mergePull(item: ItemRef, order: MergeOrder): Promise<Pull> {
  async function lookalikes() {
    const pull = await fetchPull(item);
    return pull.merged && pull.revision.head === order.head ? [{ id: order.head, pull }] : [];
  }

  const { pull } = await sendOnce({
    key: mergeKey(item),
    payload: order,
    lookalikes,
    send: () =>
      createMerge(item, order).catch(async (error: unknown) => {
        // The forge merges first, and may then refuse to delete the branch.
        const [merged] =
          order.deleteBranch && isFailure(error, 'forbidden', 'notFound') ? await lookalikes() : [];
        if (!merged) throw error;
        return merged;
      }),
  });
  return pull;
}
