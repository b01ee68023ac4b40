import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('settings', {
  title: 'Settings',
  version: 'Version {{version}}',
  server: 'Server',
  primary: 'Local address',
  fallback: 'Remote address',
  notSet: 'Not set',
  inUse: 'In use',
  disabled: 'Disabled: it leads to another account',
  answers: 'Answers',
  testAgain: 'Test again',
  replaceToken: 'Replace token',
  appearance: 'Appearance',
  light: 'Light',
  dark: 'Dark',
  system: 'System',
  about: 'About',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'This erases the token, the addresses and all saved data from this device.',
  signOutDrafts_one: 'One unsent draft goes with them.',
  signOutDrafts_other: '{{count}} unsent drafts go with them.',
  confirmSignOut: 'Confirm sign out',

  appName: 'Self Hosted Git Client',
  privacyTitle: 'Privacy',
  privacy:
    'This app collects no data. It has no account, analytics, crash reporting or relay, and talks only to the addresses you gave it. Your token stays in this device’s secure key store and is sent only to your server.',
  independenceTitle: 'Independence',
  independence:
    'This app is independent and not affiliated with the makers of Gitea or Forgejo, nor endorsed by them. Those names belong to their owners.',
});
