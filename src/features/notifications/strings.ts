import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('notifications', {
  title: 'Notifications',
  cardTitle: 'Hear of new activity',
  why: 'The app checks your server now and then, and tells you of new pull requests, issues and releases. No other service is involved.',
  allow: 'Allow notifications',
  notNow: 'Not now',
  enable: 'Enable in system settings',
  deniedDetail: 'Notifications are off for this app, so it does not check the server.',
  inBrowser: 'Allow notifications in the browser’s settings for this site',

  notifyPR: 'Pull requests',
  notifyIssue: 'Issues',
  notifyRelease: 'Releases',
  notifyOther: 'Other activity',
  releaseDetail: 'Covers watched repositories',

  interval: 'Poll interval',
  minutes: '{{count}} minutes',
  intervalFooter: 'In the background the system chooses the moment, which can be hours later.',
  checkNow: 'Check now',
  checking: 'Checking…',
  neverChecked: 'Not checked yet',
  checked: 'Last checked {{age}}',
  failed: 'The check {{age}} failed: {{reason}}',
});
