import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('shell', {
  refreshing: 'Updating saved data',
  tabs: 'Main sections',
  dashboard: 'Dashboard',
  issues: 'Issues',
  pulls: 'Pull requests',
  inbox: 'Inbox',
  settings: 'Settings',
  unread: '{{count}} unread',
  crashed: 'This screen stopped working',
  crashedDetail: 'Your drafts and settings are safe. Try again, or go back.',
  retry: 'Try again',
  missing: 'Nothing at this address',
  missingDetail: 'The link may be mistyped, or lead to a page that only the forge itself has.',
});
