import { defineStrings } from './defineStrings';

const t = defineStrings('time', {
  now: 'just now',
  minutes: '{{count}} min ago',
  hours_one: '{{count}} hour ago',
  hours_other: '{{count}} hours ago',
  days_one: '{{count}} day ago',
  days_other: '{{count}} days ago',
});

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

type Moment = string | number;

// Building a format is slow on a phone, so each is built once, when first needed.
function dateFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (date: Date) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(date);
}

const day = { day: 'numeric', month: 'short' } as const;
const formatDay = dateFormat(day);
const formatDate = dateFormat({ ...day, year: 'numeric' });
const formatMinute = dateFormat({ ...day, year: 'numeric', hour: 'numeric', minute: '2-digit' });

/** "5 min ago" for up to 30 days, then the date. A moment in the future, as from a fast clock, is "just now". */
export function relativeTime(moment: Moment, now = Date.now()): string {
  const date = new Date(moment);
  const age = now - date.getTime();
  if (Number.isNaN(age)) return '';
  if (age < MINUTE) return t('now');
  if (age < HOUR) return t('minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return t('hours', { count: Math.floor(age / HOUR) });
  if (age < 30 * DAY) return t('days', { count: Math.floor(age / DAY) });
  return date.getFullYear() === new Date(now).getFullYear() ? formatDay(date) : formatDate(date);
}

export function absoluteTime(moment: Moment): string {
  const date = new Date(moment);
  return Number.isNaN(date.getTime()) ? '' : formatMinute(date);
}
