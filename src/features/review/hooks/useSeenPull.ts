import { useEffect, useState } from 'react';
import { itemKey, type ItemRef } from '@/domain/item';
import { hasMovedFrom, isCatchingUp, type Pull, type Revision } from '@/domain/pull';
import { reviewDraftKey, type ReviewDraft } from '@/domain/reviewDraft';
import { queryClient } from '@/queries/client';
import { pullQuery } from '@/queries/pull';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { readDraft, saveDraft } from '@/stores/drafts';
import { useDraftPart } from './useReviewDraft';

/** After a push the forge updates the diff and looks for conflicts in the background. */
const LOOK_AGAIN_MS = [1000, 3000, 8000, 20_000];

export interface SeenPull {
  item: ItemRef;
  pull: Pull;
  /** What the diff shows, and what a review or a merge is sent for. */
  revision: Revision;
  /** The branch has commits that `revision` lacks. */
  moved: boolean;
  showNewest(): void;
}

/**
 * The pull request, and the one revision of it that this screen works on. That is the draft review's, or
 * else the first one known to be current or acted on. Only `showNewest` moves it to a later commit.
 */
export function useSeenPull(item: ItemRef, isActedOn: boolean) {
  const { data: pull, error, isFetchedAfterMount, refetch } = useForgeQuery(pullQuery(item));
  const key = itemKey(item);
  const draftKey = reviewDraftKey(item);
  const drafted = useDraftPart(item, 'revision');
  const [held, hold] = useState<{ key: string; revision: Revision }>();
  const own = held?.key === key ? held.revision : undefined;
  if (pull && !own && (isFetchedAfterMount || isActedOn)) hold({ key, revision: drafted ?? pull.revision });

  const isUnsettled = pull && (isCatchingUp(pull) || (pull.open && !pull.draft && !pull.mergeable));
  const unsettledTip = isUnsettled ? pull.tip : undefined;
  useEffect(() => {
    if (!unsettledTip) return;
    const timers = LOOK_AGAIN_MS.map((delay) =>
      setTimeout(() => void refetch({ cancelRefetch: false }), delay),
    );
    return () => timers.forEach(clearTimeout);
  }, [unsettledTip, refetch]);

  const retry = () => void refetch();
  if (!pull) return { seen: undefined, error, retry };
  const pinned = drafted ?? own;
  const revision = pinned && pinned.head !== pull.revision.head ? pinned : pull.revision;
  const seen: SeenPull = {
    item,
    pull,
    revision,
    moved: hasMovedFrom(pull, revision),
    showNewest() {
      // Read afresh, since a dialog may have been open while the commits arrived.
      const newest = queryClient.getQueryData(pullQuery(item).queryKey)?.revision ?? pull.revision;
      const draft = readDraft<ReviewDraft>(draftKey);
      if (draft) saveDraft(draftKey, { ...draft, revision: newest });
      hold({ key, revision: newest });
    },
  };
  return { seen, error, retry };
}
