import type { Attachment } from '@/domain/comment';
import type { Person } from '@/domain/person';
import { escapeForUrl } from '@/domain/text';
import { avatarHtml } from '@/markup/avatar';
import { html, type SafeHtml } from '@/markup/html';
import { renderMarkdown } from '@/markup/markdown';
import { timeHtml } from '@/markup/time';
import { t } from '../strings';

/** The frame reports a tap on a comment's options under this name. */
export const OPTIONS_ACTION = 'comment-options';

export interface CommentView {
  author: Person;
  body: string;
  /** Words after the name, such as "reviewed". */
  deed?: string;
  createdAt?: string;
  edited?: boolean;
  tag?: string;
  files?: readonly Attachment[];
  options?: { label: string; entryId: number };
  whenEmpty?: string;
}

const PICTURE = /\.(png|jpe?g|gif|webp|avif|svg)$/i;

const sizeText = (bytes: number) =>
  bytes < 1e6
    ? t('kilobytes', { size: Math.ceil(bytes / 1000) })
    : t('megabytes', { size: (bytes / 1e6).toFixed(1) });

function fileHtml({ uuid, name, size }: Attachment): SafeHtml {
  const path = `/attachments/${escapeForUrl(uuid)}`;
  return PICTURE.test(name)
    ? html`<li><img data-image="${path}" alt="${name}" /></li>`
    : html`<li><a href="${path}">${name} <small>${sizeText(size)}</small></a></li>`;
}

function optionsHtml({ label, entryId }: NonNullable<CommentView['options']>): SafeHtml {
  const dots = [3, 10, 17].map((x) => html`<circle cx="${x}" cy="10" r="1.75" />`);
  return html`<button class="options" data-action="${OPTIONS_ACTION}" data-value="${entryId}" aria-label="${label}">
    <svg viewBox="0 0 20 20" aria-hidden="true">${dots}</svg>
  </button>`;
}

export function commentHtml(view: CommentView, repo: string): SafeHtml {
  const { author, body, deed, createdAt, edited, tag, options, whenEmpty } = view;
  // A file that the text already shows or links is not listed again.
  const files = view.files?.filter(({ uuid }) => !body.includes(uuid)) ?? [];
  const text = body.trim()
    ? renderMarkdown(body, { mode: 'comment', repo })
    : whenEmpty && html`<p class="notice">${whenEmpty}</p>`;
  return html`<article class="comment">
    <div class="byline">
      ${avatarHtml(author.login, author.avatarPath ?? undefined)}
      <p>
        <b>${author.login}</b> ${deed} ${createdAt && timeHtml(createdAt)} ${edited && `• ${t('edited')}`}
        ${tag && html`<span class="tag">${tag}</span>`}
      </p>
      ${options && optionsHtml(options)}
    </div>
    ${text} ${files.length > 0 && html`<ul class="files">${files.map(fileHtml)}</ul>`}
  </article>`;
}
