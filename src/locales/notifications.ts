import type { InboxItem } from '@/domain/inbox';

import { defineStrings } from './defineStrings';

export const notificationText = defineStrings('localNotifications', {
  channel: 'Forge activity',
  body: '{{type}}: {{title}}',
  Issue: 'Issue',
  Pull: 'Pull request',
  Commit: 'Commit',
  Repository: 'Repository',
  Release: 'Release',
  otherType: 'Notification',
  noRepository: 'Unavailable repository',
  noTitle: 'No longer available',
  summaryTitle: 'More activity',
  summary_one: '{{count}} more update',
  summary_other: '{{count}} more updates',
  tokenRejected: 'Notifications are paused. Tap to enter a new token.',
});

const KNOWN_TYPES = ['Issue', 'Pull', 'Commit', 'Repository', 'Release'] as const;

export const subjectTypeName = (type: string) =>
  notificationText(KNOWN_TYPES.find((known) => known === type) ?? 'otherType');

export const repositoryName = (repo: string) => repo || notificationText('noRepository');
export const subjectTitle = ({ title }: InboxItem) => title || notificationText('noTitle');
