import { causeOfError } from '@/api/probe';
import { parseAddress } from '@/domain/addressInput';
import { accessAfterRefusal, requiredScopes } from '@/domain/scopes';
import { headerNameProblem, headerValueProblem, toExtraHeaders, tokenProblem } from '@/domain/secretInput';

const guesses = (text) => {
  const typed = parseAddress(text);
  return typeof typed === 'string' ? typed : typed.origins.map((origin) => origin + typed.likelyPath);
};

test.each([
  ['git.example.org', ['https://git.example.org', 'http://git.example.org']],
  ['  HTTPS://Git.Example.ORG///\n', ['https://git.example.org']],
  ['\u200bhttps://git.example.org\u00a0', ['https://git.example.org']],
  ['<https://git.example.org>', ['https://git.example.org']],
  ['https//git.example.org', ['https://git.example.org']],
  ['http:/nas:3000/', ['http://nas:3000']],
  ['nas', ['https://nas', 'http://nas']],
  ['httpd:3000', ['https://httpd:3000', 'http://httpd:3000']],
  ['nas.local:3000', ['https://nas.local:3000', 'http://nas.local:3000']],
  ['https://git.example.org:443', ['https://git.example.org']],
  ['http://[FD00::1]:3000', ['http://[fd00::1]:3000']],
  ['fd00::1', ['https://[fd00::1]', 'http://[fd00::1]']],
  ['https://example.org/Code/git/', ['https://example.org/Code/git']],
  ['https://example.org/git/api/v1', ['https://example.org/git']],
  ['https://example.org/git/user/login?redirect_to=%2f', ['https://example.org/git']],
  ['https://example.org/git/alice/garden/issues/12#issuecomment-3', ['https://example.org/git']],
  ['https://example.org/alice/garden/pulls/3/files', ['https://example.org']],
  ['https://example.org/alice/garden.git', ['https://example.org']],
  ['', 'empty'],
  ['ftp://example.org', 'scheme'],
  ['git@example.org:alice/garden.git', 'scheme'],
  ['https://alice:secret@example.org', 'credentials'],
  ['my server', 'malformed'],
  ['https://', 'malformed'],
  ['example.org:99999', 'malformed'],
  ['a'.repeat(2001), 'tooLong'],
])('the address %j', (text, expected) => expect(guesses(text)).toEqual(expected));

test("a repository's page is tried with each shorter path", () => {
  expect(parseAddress('https://example.org/git/alice/garden')).toMatchObject({
    likelyPath: '/git/alice/garden',
    otherPaths: ['/git/alice', '/git', ''],
  });
});

test.each([
  [' \ufeffabc123\r\n', null],
  ['  ', 'empty'],
  ['token abc123', 'spaces'],
  ['abc…', 'characters'],
  ['a'.repeat(4001), 'tooLong'],
])('the token %j', (text, problem) => expect(tokenProblem(text)).toBe(problem));

test('extra headers are trimmed, and unsafe ones refused', () => {
  const named = (name, others = []) =>
    headerNameProblem({ name, value: 'v' }, [{ name, value: 'v' }, ...others]);
  expect(
    toExtraHeaders([
      { name: ' X-Gate: ', value: ' open ' },
      { name: '', value: '' },
    ]),
  ).toEqual({ 'X-Gate': 'open' });
  expect(named('X-Gate')).toBeNull();
  expect(named(' AUTHORIZATION:')).toBe('authorization');
  expect(named('Host')).toBe('reserved');
  expect(named('X Gate')).toBe('name');
  expect(named('X-Gate', [{ name: 'x-gate', value: 'w' }])).toBe('repeated');
  expect(headerValueProblem({ name: 'X-Gate', value: 'a\r\nEvil: 1' })).toBe('value');
});

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'certificate',
  ],
  ['The certificate for this server is invalid.', 'certificate'],
  ['Unable to resolve host "nas": No address associated with hostname', 'unknownHost'],
  ['A server with the specified hostname could not be found.', 'unknownHost'],
  ['java.net.ConnectException: Failed to connect to nas/192.0.2.1:3000', 'refused'],
  ['Could not connect to the server.', 'refused'],
  ['The Internet connection appears to be offline.', 'noNetwork'],
  ['timeout of 5000ms exceeded', 'noAnswer'],
  ['Failed to fetch', 'noConnection'],
])('the platform error %j', (message, cause) => {
  expect(causeOfError(new Error('fetch failed', { cause: new Error(message) }))).toBe(cause);
});

test.each([', required=[write:issue], token scope=read:issue,write:user', ': [write:issue]'])(
  'a scope refusal ending in %j clears only that scope',
  (ending) => {
    const message = `token does not have at least one of required scope(s)${ending}`;
    const all = { user: true, repository: true, issue: true, notification: true };
    expect(requiredScopes(message)).toEqual(['write:issue']);
    expect(accessAfterRefusal(all, message)).toEqual({ ...all, issue: false });
  },
);
