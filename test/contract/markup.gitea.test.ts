import { destinationOf, forgePathOf, mediaAt } from '@/domain/forgeLink';
import { serverStore } from '@/stores/server';
import { startGitea } from '../forge/gitea';
import { createAccount } from '../forge/seed';
import { render, valuesOf } from '../unit/markup/render';

let forge, alice, sha;

beforeAll(async () => {
  forge = await startGitea();
  alice = await createAccount(forge, 'alice');
  const repo = await alice.createRepo('garden', { private: false });
  sha = await repo.commit({ 'docs/guide.md': 'Guide' });
  serverStore.setState({ server: { primaryUrl: forge.url, trust: {}, rootUrl: '' } });
});
afterAll(() => forge.stop());

/** What a reader gets from some HTML: its words, its structure, and where its links and images lead. */
function reading(html: string) {
  const decode = (text: string) => text.replace(/&#34;/g, '&quot;').replace(/&#39;/g, "'");
  // The forge wraps each image in a link to itself.
  const plain = html.replace(/<a [^>]*target="_blank"[^>]*>(<img[^>]*>)<\/a>/g, '$1');
  return {
    words: decode(plain.replace(/<[^>]+>/g, '')).replace(/\s+/g, ''),
    tags: plain.match(/(?<=<)(br|h\d|li|em|strong|pre|table|td|blockquote|details|input|img)\b/g),
    headings: valuesOf('id', plain),
    links: valuesOf('href', plain).map((href) =>
      href.startsWith('#') ? 'in page' : destinationOf(href, [forge.url]),
    ),
    images: valuesOf('(?:src|data-image)', plain).map((src) => {
      const path = forgePathOf(src, [forge.url]);
      return mediaAt(path) ?? path;
    }),
  };
}

const texts = {
  'line breaks': () => 'one\ntwo  \nthree\n\nfour',
  emphasis: () => '**a** *b* ~~c~~ snake_case_name',
  'issue numbers': () => 'See #1, (#22) and !3. Not a#4 or `#5`.',
  'other repositories': () => 'Like bob/shed#7.',
  mentions: () => 'Thanks @alice, and (@alice).',
  commits: () => `Fixed in ${sha}.`,
  emoji: () => ':smile: :+1: :not_one: `:smile:`',
  'bare links': () => `https://example.test/a_b?c=d, www.example.test and main.rs`,
  'links to issues': () => `${forge.url}/alice/garden/issues/1`,
  tasks: () => '- [ ] a\n- [x] b\n  1. c',
  tables: () => '| a | b |\n|---|--:|\n| 1 | `2` |',
  alerts: () => '> [!NOTE]\n> Mind the gap',
  code: () => '```go\nx := "<#1>"\n```',
  details: () => '<details><summary>More</summary>\n\n**Inside**\n\n</details>',
  headings: () => '# Set up, then run!\n## Größe_2\n## A\n## A',
  'relative links': () => '[a](b.md) [c](/d/e.md) [f](./g%20h.md)',
  'relative images': () => '![a](b.png) <img src="/c/d.png">',
  'page links': () => '[[Page]]',
};

describe.each(['comment', 'file', 'wiki'])('in %s mode', (mode) => {
  test.each(Object.entries(texts))('%s read as on the forge', async (_name, makeText) => {
    const place = mode === 'file' ? { path: 'docs/guide.md', ref: 'main' } : {};
    // The route without a repository stops Gitea 1.25 when a text holds a commit's hash.
    const theirs = await alice.post('/repos/alice/garden/markup', {
      Text: makeText(),
      Mode: mode,
      Context: mode === 'file' ? '/alice/garden/src/branch/main/docs' : '/alice/garden',
      FilePath: place.path,
    });
    expect(reading(render(makeText(), { mode, ...place }))).toEqual(reading(theirs));
  });
});
