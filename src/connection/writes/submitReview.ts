import { createReview, deleteReview, fetchLineComments, fetchReviews, type NewReview } from '@/api/reviews';
import { ForgeError } from '@/domain/failure';
import type { ItemRef } from '@/domain/item';
import { isSamePlace } from '@/domain/lineAnchor';
import { shortSha } from '@/domain/pull';
import type { LineComment, Review } from '@/domain/review';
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

type Sent = Omit<NewReview, 'commit'>;

const summaryOf = ({ body }: Sent, quoted: DraftComment[]) =>
  [body.trim(), ...quoted.map(quote)].filter(Boolean).join(RULE);

const isQuotedIn = ({ body }: Review, comment: DraftComment) => body.includes(quote(comment).trim());

// An earlier try may have quoted other comments, if commits arrived in between.
function hasSummary(stored: Review, sent: Sent): boolean {
  const quoted = sent.comments.filter((comment) => isQuotedIn(stored, comment));
  return stored.state === sent.verdict && isSameText(stored.body, summaryOf(sent, quoted));
}

async function hasLineComments(item: ItemRef, stored: Review, sent: Sent): Promise<boolean> {
  const wanted = sent.comments.filter((comment) => !isQuotedIn(stored, comment));
  const found = wanted.length > 0 ? await fetchLineComments(item, stored) : [];
  return wanted.every(({ path, body }) =>
    found.some((other) => other.path === path && isSameText(other.body, body)),
  );
}

const isWithin = (part: LineComment[], whole: LineComment[]) =>
  part.every((comment) =>
    whole.some(
      (other) =>
        other.author.id === comment.author.id &&
        isSamePlace(other, comment) &&
        isSameText(other.body, comment.body),
    ),
  );

/** Deletes one of two like reviews, if the other has all its line comments. */
async function withdrawEither(item: ItemRef, one: Review, other: Review): Promise<boolean> {
  const [earlier, later] = one.id < other.id ? [one, other] : [other, one];
  if (earlier.commit !== later.commit) return false;
  const [first, second] = await Promise.all([
    fetchLineComments(item, earlier),
    fetchLineComments(item, later),
  ]);
  if (isWithin(first, second)) await deleteReview(item, earlier.id);
  // A later verdict may have dismissed the earlier one for good, so it is the one that must stay.
  else if (later.state === 'comment' && isWithin(second, first)) await deleteReview(item, later.id);
  else return false;
  return true;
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
  let pending: Review | undefined;

  return sendOnce({
    key: reviewDraftKey(item),
    // Without the commit, so that looking at newer ones does not make a resend a second review.
    payload: { verdict: review.verdict, body: review.body.trim(), comments: review.comments },
    async lookalikes(sent, { knownIds }) {
      const mine = (await fetchReviews(item, myId)).filter(({ author }) => author.id === myId);
      pending = mine.find(({ state }) => state === 'pending');
      const alike = mine.filter((stored) => hasSummary(stored, sent)).sort((one, other) => one.id - other.id);
      // Only a new review is worth the request for its line comments.
      const isWhole = await Promise.all(
        alike.map(
          (stored) => !knownIds || knownIds.includes(stored.id) || hasLineComments(item, stored, sent),
        ),
      );
      return alike.filter((_, index) => isWhole[index]);
    },
    withdraw: (copy, kept) => withdrawEither(item, copy, kept),
    async send() {
      // A try that failed halfway leaves its line comments in a pending review, which this one takes over.
      const waiting = pending ? await fetchLineComments(item, pending) : [];
      const isWaiting = (comment: DraftComment) =>
        waiting.some((other) => isSamePlace(other, comment) && isSameText(other.body, comment.body));
      const comments = review.comments.filter(
        (comment) => !displaced.includes(comment) && !isWaiting(comment),
      );
      const stored = await createReview(item, { ...review, body: summaryOf(review, displaced), comments });
      if (stored.state !== review.verdict) throw new ForgeError('refused', null, t('stillPending'));
      return stored;
    },
  });
}
