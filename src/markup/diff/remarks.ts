import type { LineAnchor } from '@/domain/lineAnchor';
import type { LineComment } from '@/domain/review';
import type { DraftComment } from '@/domain/reviewDraft';

import { avatarHtml } from '../avatar';
import { html, type SafeHtml } from '../html';
import { renderMarkdown } from '../markdown';
import { t } from './strings';
import { reveal } from './words';

/** The value is the comment's position in the draft. */
export const EDIT_DRAFT_ACTION = 'edit-draft';

export const placeText = ({ side, line }: LineAnchor) =>
  t(side === 'new' ? 'placeNew' : 'placeOld', { line });

const kindBySign: Record<string, string> = { '+': 'added', '-': 'removed' };

function codeHtml(anchor: LineAnchor, outdated?: boolean): SafeHtml {
  const lines = anchor.code.map(
    (line) => html`<code class="${kindBySign[line.charAt(0)]}">${reveal(line)}</code>`,
  );
  return html`<p class="place"><b>${reveal(anchor.path)}</b> ${placeText(anchor)} ${outdated && html`<span class="mark">${t('outdated')}</span>`}</p>${lines}`;
}

interface Look {
  /** Away from its line, a comment shows the code that it is about. */
  withCode?: boolean;
  outdated?: boolean;
}

/** The comments on one line, oldest first. */
export function renderRemarks(comments: readonly LineComment[], repo: string, look: Look = {}): SafeHtml {
  const [first] = comments;
  const resolvedBy = comments.find((comment) => comment.resolvedBy)?.resolvedBy;
  const remarks = comments.map(
    ({ author, body, pending }) =>
      html`<div class="remark"><p class="who">${avatarHtml(author.login, author.avatarPath ?? undefined)}<b>${author.login}</b>${pending && html`<span class="mark warning">${t('pending')}</span>`}</p>${renderMarkdown(body, { mode: 'comment', repo })}</div>`,
  );
  const resolved =
    resolvedBy &&
    html`<p class="place"><span class="mark open">${t('resolved', { login: resolvedBy })}</span></p>`;
  return html`<div class="remarks">${first && look.withCode && codeHtml(first, look.outdated)}${remarks}${resolved}</div>`;
}

export function renderDraftRemark(
  comment: DraftComment,
  position: number,
  repo: string,
  look: Look = {},
): SafeHtml {
  const edit = html`<button data-action="${EDIT_DRAFT_ACTION}" data-value="${position}">${t('editDraft')}</button>`;
  return html`<div class="remarks">${look.withCode && codeHtml(comment, look.outdated)}<div class="remark"><p class="who"><span class="mark warning">${t('draft')}</span>${edit}</p>${renderMarkdown(comment.body, { mode: 'comment', repo })}</div></div>`;
}
