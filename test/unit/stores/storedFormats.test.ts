// What version 1 stored must open whole in every later release. Never edit these records; add new ones.
import { phone, resetPhone, restartApp } from '../../fakes/phone';

const server = {
  id: 'server-1',
  primaryUrl: 'http://nas.local:3000',
  fallbackUrl: 'https://example.org/git',
  activeEndpoint: 'fallback',
  trust: { primary: 'unverified', fallback: 'verified' },
  rootUrl: 'https://example.org/git',
  user: { id: 1, login: 'alice', avatarPath: '/avatars/ab12' },
  serverVersion: '1.25.5',
  access: { user: true, repository: true, issue: true, notification: false },
  addedAt: '2027-01-06T08:00:00.000Z',
};
const preferences = {
  appearance: 'dark',
  notifyPR: true,
  notifyIssue: false,
  notifyRelease: true,
  notifyOther: false,
  pollMinutes: 60,
};
const secrets = { token: 'abc123', headers: { primary: {}, fallback: { 'X-Gate': 'open' } } };
const attempt = { fingerprint: '"Half a thought"', knownIds: [4], since: '2027-01-06T09:00:00+01:00' };

const stored = (records) =>
  new Map(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

test('version 1 opens whole', async () => {
  resetPhone();
  phone.storage.set(
    'settings',
    stored({ server: { version: 1, state: { server } }, preferences: { version: 1, state: preferences } }),
  );
  phone.storage.set('drafts', stored({ 'comment%3A12': { version: 1, value: 'Half a thought', attempt } }));
  phone.keychain.set('forge-secrets', {
    value: JSON.stringify({ version: 1, serverId: 'server-1', ...secrets }),
  });
  restartApp();

  const { readDraft, readAttempt } = require('@/stores/drafts');
  const key = require('@/domain/comment').commentDraftKey({ id: 12 });
  expect(require('@/stores/server').currentServer()).toEqual(server);
  expect(require('@/stores/preferences').preferencesStore.getState()).toEqual(preferences);
  expect(await require('@/stores/secrets').readSecrets('server-1')).toEqual(secrets);
  expect([readDraft(key), readAttempt(key)]).toEqual(['Half a thought', attempt]);
});
