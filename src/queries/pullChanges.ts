import type { MergeOrder } from '@/api/pulls';
import { fetchLineComments, setReviewRequest } from '@/api/reviews';
import { mergePull } from '@/connection/writes/mergePull';
import { submitReview } from '@/connection/writes/submitReview';
import { changedLines } from '@/domain/diff';
import type { Item, ItemRef } from '@/domain/item';
import { rowIndexOf } from '@/domain/lineAnchor';
import { hasMovedFrom, type Pull, type Revision } from '@/domain/pull';
import type { LineComment } from '@/domain/review';
import {
  blankReview,
  keepTyping,
  reviewDraftKey,
  tiedTo,
  withoutSent,
  type DraftComment,
  type ReviewDraft,
} from '@/domain/reviewDraft';
import { clearDraft, readDraft, saveDraft } from '@/stores/drafts';

import { queryClient } from './client';
import { diffQuery } from './diff';
import { noteChange } from './itemEdits';
import { pullQuery, refreshPull, reviewsQuery } from './pull';
import { itemDetailQuery } from './thread';
import { catchUp } from './threadChanges';

/** How things stand on the forge just before a review is sent. */
export interface ReviewOutlook {
  moved: boolean;
  /** The draft's comments whose lines hold other code in the newest diff. */
  displaced: DraftComment[];
  /** The line comments of a review begun elsewhere, which the forge publishes with this one. */
  pending: LineComment[];
}

async function findDisplaced(item: ItemRef, pull: Pull, comments: DraftComment[]): Promise<DraftComment[]> {
  if (comments.length === 0) return [];
  const diff = await queryClient.fetchQuery(diffQuery(item, pull.revision, changedLines(pull)));
  const files = diff.tooLarge ? [] : diff.files;
  return comments.filter(
    (comment) => !files.some((file) => rowIndexOf(comment, file, pull.revision.head) >= 0),
  );
}

async function findPending(item: ItemRef): Promise<LineComment[]> {
  const pending = (await queryClient.fetchQuery(reviewsQuery(item))).find(({ state }) => state === 'pending');
  return pending ? fetchLineComments(item, pending) : [];
}

export async function lookBeforeReview(
  item: ItemRef,
  draft: ReviewDraft,
  seen: Revision,
): Promise<ReviewOutlook> {
  const [pull, pending] = await Promise.all([queryClient.fetchQuery(pullQuery(item)), findPending(item)]);
  const displaced = await findDisplaced(item, pull, keepTyping(draft).comments);
  return { moved: hasMovedFrom(pull, seen), displaced, pending };
}

const showEffects = (item: ItemRef) =>
  Promise.all([
    refreshPull(item),
    catchUp(item),
    queryClient.invalidateQueries({ queryKey: itemDetailQuery(item).queryKey }),
  ]);

export async function sendReview(
  item: ItemRef,
  draft: ReviewDraft,
  seen: Revision,
  displaced: DraftComment[],
) {
  const { verdict, summary, comments } = keepTyping(draft);
  const key = reviewDraftKey(item);
  const before = readDraft<ReviewDraft>(key) ?? draft;
  try {
    await submitReview(item, { verdict, body: summary, commit: seen.head, comments }, displaced);
    const rest = tiedTo(withoutSent(readDraft<ReviewDraft>(key) ?? before, draft), seen);
    if (rest === blankReview) clearDraft(key);
    else saveDraft(key, rest);
  } finally {
    void showEffects(item);
  }
}

/** `ref` is the item as its screen names it. Resolves to the pull request after the merge. */
export async function sendMerge(ref: ItemRef, item: Item, order: MergeOrder): Promise<Pull> {
  try {
    const pull = await mergePull(ref, order);
    queryClient.setQueryData(pullQuery(ref).queryKey, pull);
    noteChange(item, { ...item, state: 'closed', merged: true });
    return pull;
  } finally {
    void showEffects(ref);
  }
}

export async function changeReviewRequest(item: ItemRef, login: string, requested: boolean): Promise<void> {
  await setReviewRequest(item, login, requested);
  await showEffects(item);
}
