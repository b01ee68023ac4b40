import { createReview, fetchLineComments, fetchReviews, type NewReview } from '@/api/reviews';
import { ForgeError } from '@/domain/failure';
import type { ItemRef } from '@/domain/item';
import { isSamePlace } from '@/domain/lineAnchor';
import { shortSha } from '@/domain/pull';
import type { Review } from '@/domain/review';
import { reviewDraftKey, type DraftComment } from '@/domain/reviewDraft';
import { isSameText } from '@/domain/text';
import { defineStrings } from '@/locales/defineStrings';
import { currentServer } from '@/stores/server';

import { sendOnce } from '../sendOnce';

const t = defineStrings('submitReview', {
  stillPending: 'The server kept the review as pending, so it does not count yet.',
  new: '{{path}}, line {{line}} at {{commit}}',
  old: '{{path}}, removed line {{line}} at {{commit}}',
});

const RULE = '\n\n---\n\n';

function quote({ path, side, line, commit, code, body }: DraftComment): string {
  const lines = [t(side, { path, line, commit: shortSha(commit) }), ...code].join('\n');
  const longestRun = Math.max(2, ...(lines.match(/`+/g) ?? []).map((run) => run.length));
  const fence = '`'.repeat(longestRun + 1);
  return `${fence}diff\n${lines}\n${fence}\n\n${body}`;
}

/**
 * The forge pins a line comment to that line number in the newest diff, whichever commit the review
 * names. So the `displaced` comments, whose lines now hold other code, go into the summary with their code.
 */
export function submitReview(
  item: ItemRef,
  review: NewReview,
  displaced: DraftComment[] = [],
): Promise<Review> {
  const { id: myId } = currentServer().user;
  const bodyWith = (quoted: DraftComment[]) =>
    [review.body.trim(), ...quoted.map(quote)].filter(Boolean).join(RULE);
  // An earlier try may have quoted other comments, if commits arrived in between.
  const isMyText = (body: string) =>
    isSameText(body, bodyWith(review.comments.filter((comment) => body.includes(quote(comment).trim()))));
  let pending: Review | undefined;

  return sendOnce({
    key: reviewDraftKey(item),
    // Without the commit, so that looking at newer ones does not make a resend a second review.
    payload: [review.verdict, review.body.trim(), review.comments],
    async lookalikes() {
      const mine = (await fetchReviews(item, myId)).filter(({ author }) => author.id === myId);
      pending = mine.find(({ state }) => state === 'pending');
      return mine.filter(({ state, body }) => state === review.verdict && isMyText(body));
    },
    async send() {
      // A try that failed halfway leaves its line comments in a pending review, which this one takes over.
      const waiting = pending ? await fetchLineComments(item, pending) : [];
      const isWaiting = (comment: DraftComment) =>
        waiting.some((other) => isSamePlace(other, comment) && isSameText(other.body, comment.body));
      const comments = review.comments.filter(
        (comment) => !displaced.includes(comment) && !isWaiting(comment),
      );
      const stored = await createReview(item, { ...review, body: bodyWith(displaced), comments });
      if (stored.state !== review.verdict) throw new ForgeError('refused', null, t('stillPending'));
      return stored;
    },
  });
}
