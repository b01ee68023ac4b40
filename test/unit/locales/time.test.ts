import { absoluteTime, relativeTime } from '@/locales/time';

const now = Date.parse('2026-06-15T12:00:00Z');

test.each([
  ['2026-06-15T12:05:00Z', 'just now'],
  ['2026-06-15T11:59:01Z', 'just now'],
  ['2026-06-15T11:59:00Z', '1 min ago'],
  ['2026-06-15T13:00:00+02:00', '1 hour ago'],
  ['2026-06-14T12:00:01Z', '23 hours ago'],
  ['2026-06-14T12:00:00Z', '1 day ago'],
  ['2026-05-17T12:00:00Z', '29 days ago'],
])('%s reads "%s"', (moment, text) => {
  expect(relativeTime(moment, now)).toBe(text);
});

test('an older moment is a date, with its year unless that is this one', () => {
  expect(relativeTime('2026-03-10T12:00:00Z', now)).not.toMatch(/ago|2026/);
  expect(relativeTime('2025-03-10T12:00:00Z', now)).toContain('2025');
});

test('an absolute time has the year and the minute', () => {
  expect(absoluteTime(new Date(2026, 2, 10, 9, 41).getTime())).toMatch(/2026.*41/);
});

test('an unreadable moment shows as nothing', () => {
  expect([relativeTime('', now), absoluteTime('soon')]).toEqual(['', '']);
});
