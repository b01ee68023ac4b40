import { versionOf, type FrameBlock } from '@/components/frame';
import type { Check, CheckState, Pull } from '@/domain/pull';
import type { Review } from '@/domain/review';
import { avatarHtml } from '@/markup/avatar';
import { countsHtml, fileCountText } from '@/markup/diff/files';
import { html, type SafeHtml } from '@/markup/html';
import { resolveAddress } from '@/markup/links';
import type { Hue } from '@/styles';
import { t } from '../strings';
import { markHtml, verdictHtml } from './reviewRow';

export const REQUEST_REVIEW_ACTION = 'request-review';

export const glanceCss = `
.glance{padding:8px 0;border-bottom:1px solid var(--line);font-size:.875rem}
.glance p{margin:4px 0;color:var(--muted);line-height:1.7}
.glance p code{padding:2px 6px;border-radius:6px;background:var(--fill);color:var(--text);font-size:.8125rem;overflow-wrap:anywhere;-webkit-box-decoration-break:clone;box-decoration-break:clone}
.glance ul{margin:0;padding:0;list-style:none}
.glance li>*,.glance .group{display:flex;flex-wrap:wrap;align-items:center;gap:0 8px;min-height:2.25rem;color:var(--text);text-decoration:none}
.glance li>a,.glance summary,.glance button{min-height:44px}
.glance h2{margin:0;font-size:inherit;font-weight:600}
.glance .name{flex:1 1 5rem;min-width:0;padding:3px 0;line-height:1.3;overflow-wrap:anywhere}
.glance a .name{color:var(--accent)}
.glance small,.glance .group .name{display:block;color:var(--muted)}
.glance button{margin-inline-start:auto;color:var(--accent);font-weight:600}
.glance summary{padding:11px 0;color:var(--muted)}`;

const FIRST_CHECKS = 3;

/** In the order in which they need attention. */
const checkHues: Record<CheckState, Hue> = {
  failed: 'closed',
  running: 'warning',
  warning: 'warning',
  passed: 'open',
  skipped: 'draft',
};
const urgency = ({ state }: Check) => Object.keys(checkHues).indexOf(state);

interface Glance {
  repo: string;
  /** What the forge calls itself. A check's relative link starts at its host. */
  rootUrl: string;
  pull: Pull;
  reviewers?: Review[];
  checks?: Check[];
  mayRequest: boolean;
}

export const sourceName = ({ from }: Pull) => (from.fork ? `${from.fork}:${from.branch}` : from.branch);

function stateHtml({ merged, open, draft, mergeable }: Pull): SafeHtml | false {
  if (merged) return markHtml(t('isMerged'), 'merged');
  if (open && draft) return markHtml(t('isDraft'), 'draft');
  return open && !mergeable && markHtml(t('inConflict'), 'closed');
}

function checkHtml({ name, state, description, link }: Check, { repo, rootUrl }: Glance): SafeHtml {
  const whole = /^\/(?!\/)/.test(link) && rootUrl ? new URL(link, rootUrl).href : link;
  const href = link && resolveAddress(whole, { mode: 'comment', repo }, 'link');
  const content = html`<span class="name">${name}<small>${description}</small></span>${markHtml(t(`check.${state}`), checkHues[state])}`;
  return html`<li>${href ? html`<a href="${href}">${content}</a>` : html`<div>${content}</div>`}</li>`;
}

function checksHtml(glance: Glance): SafeHtml | false {
  const checks = [...(glance.checks ?? [])].sort((one, other) => urgency(one) - urgency(other));
  const list = (some: Check[]) => html`<ul>${some.map((check) => checkHtml(check, glance))}</ul>`;
  const rest = checks.length > FIRST_CHECKS + 1 ? checks.splice(FIRST_CHECKS) : [];
  const folded = html`<details><summary>${t('otherChecks', { count: rest.length })}</summary>${list(rest)}</details>`;
  return (
    checks.length > 0 &&
    html`<div class="group"><h2>${t('checks')}</h2></div>${list(checks)}${rest.length > 0 && folded}`
  );
}

function reviewersHtml({ reviewers, mayRequest }: Glance): SafeHtml {
  const rows = reviewers?.map(
    (review) =>
      html`<li><div>${avatarHtml(review.author.login, review.author.avatarPath ?? undefined)}<span class="name">${review.author.login}</span>${verdictHtml(review)}</div></li>`,
  );
  const nobody = rows?.length === 0 && html`<span class="name">${t('noReviewers')}</span>`;
  const request =
    mayRequest && html`<button data-action="${REQUEST_REVIEW_ACTION}">${t('requestReview')}</button>`;
  return html`<div class="group"><h2>${t('reviewers')}</h2>${nobody}${request}</div><ul>${rows}</ul>`;
}

/** The branches, size, reviewers and checks, ahead of the description. */
export function glanceBlock(key: string, glance: Glance): FrameBlock {
  const { pull } = glance;
  return {
    key,
    version: versionOf(JSON.stringify(glance)),
    estimatedHeight: 120,
    html: () =>
      html`<section class="glance">
        <p><code>${sourceName(pull)}</code> ${t('into')} <code>${pull.into}</code>${pull.from.deleted && markHtml(t('deletedBranch'), 'draft')}</p>
        <p>${fileCountText(pull.fileCount)} ${countsHtml(pull)}${stateHtml(pull)}</p>
        ${reviewersHtml(glance)}${checksHtml(glance)}
      </section>`,
  };
}
