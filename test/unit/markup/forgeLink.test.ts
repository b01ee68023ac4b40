import { destinationOf, mediaAt, targetOfLink } from '@/domain/forgeLink';

const bases = ['http://home.test:3000', 'https://away.test/git', 'https://root.test/'];
const repo = 'alice/garden';
const uuid = '0b5f4d6e-1c2a-4b3c-8d4e-5f6a7b8c9d0e';

test.each([
  [
    'http://home.test:3000/alice/garden/issues/12#issuecomment-3',
    { type: 'item', kind: 'issue', number: 12 },
  ],
  [' HTTPS://Away.test:443/git/alice/garden/pulls/3/files\n', { type: 'item', kind: 'pull', number: 3 }],
  ['https://root.test/alice/garden.git', { type: 'repository' }],
  ['/alice/garden/commit/1a2b3c4', { type: 'commit', sha: '1a2b3c4' }],
  ['/alice/garden/releases/tag/v1', { type: 'releases' }],
  ['/alice/garden/wiki/a-b.-%3F', { type: 'wiki', page: 'a-b.-%3F' }],
  [
    '/alice/garden/src/branch/feature%2Fx/a%20b/50%.md#L3',
    { type: 'file', ref: 'feature/x', path: 'a b/50%.md' },
  ],
  ['/alice/garden/src/HEAD/a.md', { type: 'file', path: 'a.md' }],
])('%j opens a screen', (link, target) => expect(targetOfLink(link, bases)).toEqual({ repo, ...target }));

test.each(['/bob', '/user/settings', '/alice/garden/issues/new?title=a', '/alice/garden/actions/runs/1'])(
  '%s opens on the forge',
  (path) => expect(destinationOf(`https://away.test/git${path}`, bases)).toEqual({ type: 'forge', path }),
);

test.each([
  'https://away.test/gitlab/alice/garden',
  'http://home.test:3001/alice/garden',
  'https://root.test.example.test/alice/garden',
  'https://root.test@example.test/alice/garden',
  'mailto:bob@example.test',
])('%s opens outside', (url) => expect(destinationOf(url, bases)).toEqual({ type: 'outside', url }));

test.each(['javascript:run()', 'tel:123', 'file:///notes', 'data:text/html,a', 'about:blank', 'words', ''])(
  '%j opens nothing',
  (link) => expect(destinationOf(link, bases)).toBeUndefined(),
);

test.each([
  [`/alice/garden/attachments/${uuid}?sudo=bob`, `/attachments/${uuid}`, true],
  [
    '/alice/garden/media/branch/a%2Fb/c%20d.png',
    '/api/v1/repos/alice/garden/media/c%20d.png?ref=a%2Fb',
    true,
  ],
  ['/alice/garden/raw/commit/1a2b3c4/c.png', '/api/v1/repos/alice/garden/media/c.png?ref=1a2b3c4', true],
  ['/avatars/1a2b3c', '/avatars/1a2b3c', false],
])('%s is media', (link, path, isPrivate) => expect(mediaAt(link)).toEqual({ path, isPrivate }));

test.each([
  '/api/v1/user',
  '/api/v1/raw/branch/main/a',
  '/user/logout',
  '/alice/garden/issues/1',
  '/alice/garden/media/branch/main/..%2F..%2Fkeys',
  '/alice/garden/releases/download/%2e%2e/a',
  '/alice/garden/raw/branch/main/..%5Ca',
])('%s is not media', (link) => expect(mediaAt(link)).toBeUndefined());
