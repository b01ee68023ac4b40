import { versionOf, type FrameBlock } from '@/components/frame';
import { byLine, type LineComment, type Review } from '@/domain/review';
import type { ReviewEntry } from '@/domain/timeline';
import { avatarHtml } from '@/markup/avatar';
import { renderRemarks } from '@/markup/diff/remarks';
import { html, type SafeHtml } from '@/markup/html';
import { renderMarkdown } from '@/markup/markdown';
import { timeHtml } from '@/markup/time';
import type { Hue } from '@/styles';
import { t } from '../strings';

const hues: Record<Review['state'], Hue> = {
  approve: 'open',
  requestChanges: 'closed',
  comment: 'draft',
  requested: 'warning',
  pending: 'warning',
};

export const markHtml = (text: string, hue: Hue) => html` <span class="mark ${hue}">${text}</span>`;

export function verdictHtml({ state, stale, dismissed }: Review): SafeHtml {
  const lapsed =
    (dismissed && markHtml(t('dismissed'), 'draft')) || (stale && markHtml(t('stale'), 'warning'));
  return html`${markHtml(t(`state.${state}`), dismissed ? 'draft' : hues[state])}${lapsed}`;
}

interface ReviewView {
  entry: ReviewEntry;
  review: Review;
  repo: string;
  /** Its line comments, as far as they are known. */
  comments: LineComment[];
  commentsFailed: boolean;
}

/** A review in the conversation: its verdict, its text, and its line comments with their code. */
export function reviewBlock({
  entry,
  review,
  repo,
  comments,
  commentsFailed,
}: ReviewView): Omit<FrameBlock, 'key'> {
  const { author, createdAt, body } = entry;
  const count = review.commentCount - comments.length;
  const missing = count > 0 && (commentsFailed ? t('commentsFailed') : t('loadingComments', { count }));
  return {
    version: versionOf(body, missing, JSON.stringify([review, comments])),
    estimatedHeight: 62 + 120 * comments.length,
    html: () =>
      html`<article class="comment">
        <div class="byline">
          ${avatarHtml(author.login, author.avatarPath ?? undefined)}
          <p><b>${author.login}</b> ${timeHtml(createdAt)}</p>
          ${verdictHtml(review)}
        </div>
        ${body.trim() && renderMarkdown(body, { mode: 'comment', repo })}
        ${byLine(comments).map((group) => renderRemarks(group, repo, { withCode: true }))}
        ${missing && html`<p class="notice">${missing}</p>`}
      </article>`,
  };
}
