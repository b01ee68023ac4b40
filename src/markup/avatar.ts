import { html, type SafeHtml } from './html';

/** A small round avatar for the frame: the name's initial, covered by the picture if that loads. */
export function avatarHtml(name: string, url?: string): SafeHtml {
  const initial = [...name][0]?.toUpperCase();
  return html`<span class="avatar" aria-hidden="true"${url && html` data-image="${url}"`}>${initial}</span>`;
}
