import { defineStrings } from './defineStrings';

export const accountText = defineStrings('account', {
  primary: 'Using local address',
  fallback: 'Using remote address',
  version: 'Version {{version}}',
  readOnly: 'Read only',
  readWrite: 'Read & write',
  cannotWrite: 'Cannot change: {{scopes}}',
  mismatch: 'This address leads to another account',
  mismatchDetail: '{{url}} is disabled until it opens the same account.',
});

export const describeMismatch = (url: string) => ({
  title: accountText('mismatch'),
  detail: accountText('mismatchDetail', { url }),
});
