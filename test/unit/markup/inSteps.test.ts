import { readFileSync } from 'node:fs';
import { tests as examples } from 'commonmark-spec';
import fc from 'fast-check';
import { renderLongMarkdown, renderMarkdown } from '@/markup/markdown';

const context = { mode: 'file', repo: 'alice/garden', path: 'README.md' } as const;

function inSteps(text: string) {
  const steps = renderLongMarkdown(text, context);
  for (let count = 1; ; count++) {
    const { done, value } = steps.next();
    if (done) return { html: value.toString(), count };
  }
}

test('links, footnotes, heading ids and raw tags reach across steps', () => {
  const middle = '## Bed\n\nBeans :smile:\n\n- [x] sown\n\n'.repeat(300);
  const text = `[Plan][plan] and more[^1]\n\n<details>\n\n${middle}</details>\n\n[plan]: plan.md\n[^1]: A note`;
  const { html, count } = inSteps(text);
  expect(html).toBe(renderMarkdown(text, context).toString());
  expect(html).toContain('<a href="/alice/garden/src/HEAD/plan.md">Plan</a>');
  expect(html).toContain('id="user-content-bed-299"');
  expect(html).toContain('<li id="fn1"');
  expect(count).toBeGreaterThan(300);
});

test('any run of examples gives the same HTML in steps as at once', () => {
  const pieces = [
    ...examples.map(({ markdown }) => markdown.replace(/→/g, '\t')),
    readFileSync('test/browser/frame/sample.md', 'utf8'),
  ];
  const runs = fc.array(fc.constantFrom(...pieces), { minLength: 60, maxLength: 120 });
  fc.assert(
    fc.property(runs, fc.constantFrom('', '\n'), (run, gap) => {
      const text = run.join(gap);
      expect(inSteps(text).html).toBe(renderMarkdown(text, context).toString());
    }),
    { numRuns: 60 },
  );
});

test('a text over the limit is refused in the first step', () => {
  expect(inSteps('a'.repeat(1024 * 1024 + 1))).toEqual({
    html: expect.stringContaining('Too large'),
    count: 1,
  });
});
