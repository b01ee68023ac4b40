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
const attempts = [
  {
    fingerprint: '"Half a thought"',
    knownIds: [4],
    since: '2027-01-06T09:00:00+01:00',
    unanswered: [1799222400000],
  },
];

const stored = (records) =>
  new Map(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

test('version 1 opens whole', async () => {
  resetPhone();
  phone.storage.set('account', stored({ server: { version: 1, state: { server } } }));
  phone.storage.set('preferences', stored({ preferences: { version: 1, state: preferences } }));
  phone.storage.set('drafts', stored({ 'comment%3A12': { version: 1, value: 'Half a thought', attempts } }));
  phone.keychain.set('forge-secrets', {
    value: JSON.stringify({ version: 1, serverId: 'server-1', ...secrets }),
  });
  restartApp();

  const { readDraft, readAttempts } = require('@/stores/drafts');
  const key = require('@/domain/comment').commentDraftKey({ id: 12 });
  expect(require('@/stores/server').currentServer()).toEqual(server);
  expect(require('@/stores/preferences').preferencesStore.getState()).toEqual(preferences);
  expect(await require('@/stores/secrets').readSecrets('server-1')).toEqual(secrets);
  expect([readDraft(key), readAttempts(key)]).toEqual(['Half a thought', attempts]);
});

test('version 1 of the poll state, filters and reading marks opens whole', () => {
  const poll = {
    inbox: { since: 1799222400, seen: { 7: { updatedAt: 1799222400, commentId: 31 } } },
    feed: { since: 1799222300, lastId: 90, head: '90:412' },
    ownMarks: { 8: { updatedAt: null, commentId: 0, status: 'open' } },
    lastCheckedAt: 1799222500000,
    failure: { at: 1799223400000, kind: 'offline', detail: '' },
    toldOfRejectedToken: false,
    permissionPrompt: 'answered',
  };
  resetPhone();
  phone.storage.set('preferences', stored({ diffView: { version: 1, state: { wrap: false } } }));
  phone.storage.set(
    'account',
    stored({
      poll: { version: 1, state: poll },
      readMarks: { version: 1, state: { marks: [[12, { newest: 40, reached: 31 }]] } },
      itemFilters: {
        version: 1,
        state: { issue: { state: 'closed', assigned: true, repo: 'alice/garden' } },
      },
    }),
  );
  restartApp();

  expect(require('@/stores/pollState').pollStore.getState()).toEqual(poll);
  expect(require('@/stores/diffView').diffViewStore.getState()).toEqual({ wrap: false });
  expect(require('@/stores/readMarks').readMark(12)).toEqual({ newest: 40, reached: 31 });
  expect(require('@/features/triage/choices').chosenRepo('issue')).toBe('alice/garden');
});

const repo = 'Alice/Garden';
const lineComment = { path: 'a.py', side: 'new', line: 3, code: ['+x = 1'], commit: 'c0ffee', body: 'Why?' };

test.each([
  [
    'comment-edit:12',
    () => require('@/domain/comment').editDraftKey({ id: 12 }),
    { commentId: 4, base: 'Helo', text: 'Hello' },
  ],
  [
    'newIssue',
    () => require('@/domain/issueDraft').NEW_ISSUE_KEY,
    { repo, title: 'Leak', body: 'Here', assignees: [server.user], labels: [] },
  ],
  [
    'review:alice/garden#3',
    () => require('@/domain/reviewDraft').reviewDraftKey({ repo, number: 3 }),
    {
      verdict: 'requestChanges',
      summary: 'Close',
      comments: [lineComment],
      typing: null,
      revision: { head: 'c0ffee', mergeBase: 'ba5e' },
    },
  ],
  [
    'file:alice/garden:main:docs/a b.md',
    () => require('@/domain/fileDraft').fileDraftKey({ repo, ref: 'main', path: 'docs/a b.md' }),
    { text: 'New', sha: 'b10b', message: 'Reword', setAside: ['Older'] },
  ],
  [
    'new-wiki-page:alice/garden',
    () => require('@/domain/wiki').wikiDraftKey(repo),
    { title: 'Beds', text: 'Four' },
  ],
  [
    'new-project:alice/garden',
    () => require('@/domain/project').projectDraftKey(repo),
    { title: 'Spring', description: '' },
  ],
  [
    'new-repository',
    () => require('@/domain/repository').NEW_REPOSITORY_DRAFT_KEY,
    { name: 'notes', description: '', private: true, withReadme: true },
  ],
])('the version 1 draft %s is found again', (storedKey, keyNow, value) => {
  resetPhone();
  phone.storage.set('drafts', stored({ [encodeURIComponent(storedKey)]: { version: 1, value } }));
  restartApp();
  expect(require('@/stores/drafts').readDraft(keyNow())).toEqual(value);
});
