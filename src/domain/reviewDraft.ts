import { itemKey, type ItemRef } from './item';
import { isSamePlace, type LineAnchor } from './lineAnchor';
import type { Revision } from './pull';
import type { Verdict } from './review';

export interface DraftComment extends LineAnchor {
  body: string;
}

export interface ReviewDraft {
  verdict: Verdict;
  summary: string;
  comments: DraftComment[];
  /** The line comment in the composer. It replaces the one at its line, if there is one. */
  typing: DraftComment | null;
  /** The diff that was on screen. It changes only when the reviewer asks for a newer one. */
  revision: Revision | null;
}

export const blankReview: ReviewDraft = {
  verdict: 'comment',
  summary: '',
  comments: [],
  typing: null,
  revision: null,
};

export const reviewDraftKey = (item: ItemRef) => `review:${itemKey(item)}`;

/** After new commits, two comments can have the same line number and be about different code. */
export const isSameAnchor = (one: LineAnchor, other: LineAnchor) =>
  isSamePlace(one, other) && one.commit === other.commit;

/** Moves what is in the composer into the draft. */
export function keepTyping(draft: ReviewDraft): ReviewDraft {
  const { typing, comments } = draft;
  if (!typing?.body.trim()) return { ...draft, typing: null };
  const isEdit = comments.some((comment) => isSameAnchor(comment, typing));
  return {
    ...draft,
    typing: null,
    comments: isEdit
      ? comments.map((comment) => (isSameAnchor(comment, typing) ? typing : comment))
      : [...comments, typing],
  };
}

export function startTyping(draft: ReviewDraft, anchor: LineAnchor): ReviewDraft {
  const kept = keepTyping(draft);
  const written = kept.comments.find((comment) => isSameAnchor(comment, anchor));
  return { ...kept, typing: written ?? { ...anchor, body: '' } };
}

export const withoutComment = (draft: ReviewDraft, anchor: LineAnchor): ReviewDraft => ({
  ...draft,
  comments: draft.comments.filter((comment) => !isSameAnchor(comment, anchor)),
  typing: draft.typing && isSameAnchor(draft.typing, anchor) ? null : draft.typing,
});

/** Ties a draft to the diff on screen from its first word, and lets go when nothing is left of it. */
export function tiedTo(draft: ReviewDraft, revision: Revision): ReviewDraft {
  const { verdict, summary, comments, typing } = draft;
  const isBlank = verdict === blankReview.verdict && !summary && comments.length === 0 && !typing;
  return isBlank ? blankReview : { ...draft, revision };
}

/** What was written while `sent` was on its way, and so is still to be sent. */
export function withoutSent(draft: ReviewDraft, sent: ReviewDraft): ReviewDraft {
  const { comments } = keepTyping(sent);
  const isNew = (comment: DraftComment) =>
    !comments.some((other) => isSameAnchor(other, comment) && other.body === comment.body);
  return {
    ...draft,
    verdict: blankReview.verdict,
    summary: draft.summary === sent.summary ? '' : draft.summary,
    comments: draft.comments.filter(isNew),
    typing: draft.typing?.body.trim() && isNew(draft.typing) ? draft.typing : null,
  };
}

/** What the forge would refuse the review for. `pendingCount` line comments go out with it. */
export function missingFrom(draft: ReviewDraft, pendingCount: number): 'reason' | 'anything' | null {
  if (draft.summary.trim() || draft.verdict === 'approve') return null;
  if (draft.verdict === 'requestChanges') return 'reason';
  return keepTyping(draft).comments.length + pendingCount === 0 ? 'anything' : null;
}
