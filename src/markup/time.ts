import { relativeTime } from '@/locales/time';
import { html } from './html';

export const timeHtml = (moment: string) => html`<time datetime="${moment}">${relativeTime(moment)}</time>`;
