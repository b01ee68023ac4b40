import { useStore } from 'zustand';
import type { ItemRef } from '@/domain/item';
import type { Revision } from '@/domain/pull';
import { blankReview, reviewDraftKey, tiedTo, type ReviewDraft } from '@/domain/reviewDraft';
import { useDraft } from '@/queries/useDraft';
import { draftsStore } from '@/stores/drafts';

export type ChangeDraft = (change: (draft: ReviewDraft) => ReviewDraft) => void;

/** The draft review. Every change ties it to the revision on screen. */
export function useReviewDraft(item: ItemRef, revision: Revision): [ReviewDraft, ChangeDraft] {
  const [draft, setDraft] = useDraft(reviewDraftKey(item), blankReview);
  return [draft, (change) => setDraft((current) => tiedTo(change(current), revision))];
}

/** One part of the draft, for a screen that should not draw again at each letter typed. */
export const useDraftPart = <Part extends keyof ReviewDraft>(item: ItemRef, part: Part) =>
  useStore(
    draftsStore,
    (drafts) => ((drafts[reviewDraftKey(item)]?.value ?? blankReview) as ReviewDraft)[part],
  );
