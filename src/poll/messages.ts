import type { LocalNotification } from '@/device/notifier';
import type { Activity } from '@/domain/activity';
import { subjectKey, type InboxItem } from '@/domain/inbox';
import { routeTo } from '@/domain/target';
import { failureText } from '@/locales/failures';
import { notificationText, repositoryName, subjectTitle, subjectTypeName } from '@/locales/notifications';

export const SUMMARY_KEY = 'summary';
export const TOKEN_KEY = 'token';

const bodyOf = (type: string, title: string) =>
  notificationText('body', { type: subjectTypeName(type), title });

export const threadMessage = (row: InboxItem): LocalNotification => ({
  key: subjectKey(row),
  title: repositoryName(row.repo),
  body: bodyOf(row.subjectType, subjectTitle(row)),
  deepLink: row.target ? routeTo(row.target) : '/inbox',
});

export const releaseMessage = ({ repo, ref, summary, target }: Activity): LocalNotification => ({
  key: `release:${repo}:${ref}`,
  title: repo,
  body: bodyOf('Release', summary || ref),
  deepLink: routeTo(target),
});

/** Releases are not in the inbox, but in the Dashboard's activity. */
export const summaryMessage = (count: number, onlyReleases: boolean): LocalNotification => ({
  key: SUMMARY_KEY,
  title: notificationText('summaryTitle'),
  body: notificationText('summary', { count }),
  deepLink: onlyReleases ? '/' : '/inbox',
});

export const rejectedTokenMessage = (): LocalNotification => ({
  key: TOKEN_KEY,
  title: failureText('unauthorized'),
  body: notificationText('tokenRejected'),
  deepLink: '/token',
});
