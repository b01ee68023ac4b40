import { webPathTo } from '@/domain/target';
import type { EventEntry, EventRun } from '@/domain/timeline';
import { avatarHtml } from '@/markup/avatar';
import { html, type SafeHtml } from '@/markup/html';
import { timeHtml } from '@/markup/time';
import { labelInk } from '@/styles/labelInk';
import { eventSentences, eventText, t } from '../strings';

type Sentence = keyof typeof eventSentences;

const SHOWN_COMMITS = 5;
const SHOWN_NAMES = 2;
const STATE_CHANGES = ['close', 'reopen', 'merge_pull'];
// Marks where HTML goes in a sentence, so that nobody's words pass through the translator.
const SLOTS = { subject: '<subject>', formerly: '<formerly>' };

function commitsHtml({ commits = [], reversed, target }: EventEntry, repo: string): SafeHtml {
  // A forced push lists the old head and the new one.
  const shown = commits.slice(reversed ? -1 : -SHOWN_COMMITS);
  const links = shown.map((sha, at) => {
    const href = webPathTo(target ?? { type: 'commit', repo, sha });
    return html`${at > 0 && ', '}<a href="${href}"><code>${sha.slice(0, 7)}</code></a>`;
  });
  const more = reversed ? 0 : commits.length - shown.length;
  return html`${links}${more > 0 && ` ${eventText('moreCommits', { count: more })}`}`;
}

function subjectHtml(event: EventEntry, repo: string): SafeHtml {
  const { label, target, subject, commits } = event;
  if (label) {
    const colours = `background:${label.color};color:${labelInk(label.color)}`;
    return html`<span class="tag" style="${colours}">${label.name}</span>`;
  }
  if (commits?.length) return commitsHtml(event, repo);
  if (target?.type === 'item') {
    const name = `${target.repo === repo ? '' : target.repo}#${target.number}`;
    return html`<a href="${webPathTo(target)}">${name} ${subject}</a>`;
  }
  return subject ? html`<b>${subject}</b>` : html`${eventText('gone')}`;
}

function sentenceHtml(event: EventEntry, repo: string): SafeHtml {
  const name = event.action + (event.reversed ? 'Reversed' : '');
  if (!Object.hasOwn(eventSentences, name)) {
    return html`${eventText('unknown', { subject: event.action.replace(/_/g, ' ') })}`;
  }
  const parts = eventText(name as Sentence, SLOTS)
    .split(/(<\w+>)/)
    .map((part) => {
      if (part === SLOTS.subject) return subjectHtml(event, repo);
      return part === SLOTS.formerly ? html`<s>${event.formerly}</s>` : part;
    });
  return STATE_CHANGES.includes(name) ? html`<strong>${parts}</strong>` : html`${parts}`;
}

export function eventHtml(event: EventEntry, repo: string): SafeHtml {
  const { author, action, createdAt } = event;
  return html`<div class="event ${STATE_CHANGES.includes(action) && action}">
    ${avatarHtml(author.login, author.avatarPath ?? undefined)}
    <p><b>${author.login}</b> ${sentenceHtml(event, repo)} • ${timeHtml(createdAt)}</p>
  </div>`;
}

export function runHtml({ events }: EventRun, repo: string): SafeHtml {
  const everyone = [...new Set(events.map(({ author }) => author.login))];
  const named = everyone.slice(0, SHOWN_NAMES).join(', ');
  const count = everyone.length - SHOWN_NAMES;
  const logins = count > 0 ? t('andOthers', { logins: named, count }) : named;
  return html`<details class="run">
    <summary>${t('eventRun', { count: events.length, logins })}</summary>
    ${events.map((event) => eventHtml(event, repo))}
  </details>`;
}
