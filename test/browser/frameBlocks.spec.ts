import { test } from './frame/fixture';
import { expect, swipe } from './support';

const comments = (count: number) =>
  Array.from({ length: count }, (_, at) => ({
    key: `c${at}`,
    text: `Comment ${at}\n\n`.repeat(1 + (at % 5)),
  }));
const block = (frame, key: string) => frame.locator(`[data-block="${key}"]`);
const topOf = async (locator) => Math.round((await locator.boundingBox()).y) || 0;
const scrollBy = (frame, y: number) => frame.locator('html').evaluate((_, by) => window.scrollBy(0, by), y);

test('a long thread renders only what is near the screen, and lets go of what is far', async ({ stage }) => {
  await stage.call('thread', { comments: comments(1000) });
  await expect(stage.frame.getByText('Comment 0')).toBeVisible();
  await expect(block(stage.frame, 'c12')).not.toBeEmpty();
  expect((await stage.log()).rendered.length).toBeLessThan(40);

  await stage.call('scrollTo', 'c999');
  await expect(stage.frame.getByText('Comment 999').last()).toBeInViewport();
  await expect(block(stage.frame, 'c0')).toBeEmpty();
  await expect.poll(async () => (await stage.log()).seen.at(-1)).toBe('c999');
  expect((await stage.log()).scrolled).toEqual([true]);

  await stage.call('scrollTo', 'c0');
  await expect(stage.frame.getByText('Comment 0')).toBeInViewport();
});

test('it opens at a block, which stays put while those above it are drawn or changed', async ({ stage }) => {
  const thread = comments(200);
  await stage.call('thread', { comments: thread, openAt: 'c100' });
  await expect(block(stage.frame, 'c95')).not.toBeEmpty();
  expect(await topOf(block(stage.frame, 'c100'))).toBe(0);
  expect((await stage.log()).rendered).not.toContain('c0');

  await scrollBy(stage.frame, -300);
  await expect(block(stage.frame, 'c88')).not.toBeEmpty();
  thread[94].text = 'Much longer\n\n'.repeat(20);
  await stage.call('thread', { comments: [{ key: 'new', text: 'New' }, ...thread], openAt: 'c100' });
  await expect(block(stage.frame, 'c94')).toContainText('Much longer');
  expect(await topOf(block(stage.frame, 'c100'))).toBe(300);
});

test('an update renders only changed blocks, and keeps details open', async ({ stage }) => {
  const details = '<details><summary>Log</summary>Inside</details>';
  const other = { key: 'b', text: 'Unchanged' };
  await stage.call('thread', {
    comments: [{ key: 'a', text: details }, other, { key: 'c', text: 'Deleted' }],
  });
  await stage.frame.getByText('Log').click();
  await stage.call('thread', { comments: [{ key: 'a', text: `Edited\n\n${details}` }, other] });
  await expect(stage.frame.getByText('Edited')).toBeVisible();
  await expect(stage.frame.getByText('Inside')).toBeVisible();
  await expect(stage.frame.getByText('Deleted')).toHaveCount(0);
  expect((await stage.log()).rendered).toEqual(['a', 'b', 'c', 'a']);
});

test('buttons and a pull from the top reach the app', async ({ stage, page }) => {
  await stage.call('thread', { comments: comments(30) });
  await block(stage.frame, 'c1').getByRole('button', { name: 'Quote' }).tap();
  await expect.poll(async () => (await stage.log()).actions).toEqual([['quote', 'c1']]);

  await swipe(page.locator('iframe'), 'down', 60);
  await swipe(page.locator('iframe'), 'down');
  await expect.poll(async () => (await stage.log()).refreshes).toBe(1);
  await expect(stage.frame.locator('.pull.busy')).toHaveCount(0);
});

test('the place survives a new width when a scroll is heard before the resize', async ({ stage }) => {
  const thread = comments(200).map(({ key, text }) => ({ key, text: 'Words that wrap. '.repeat(12) + text }));
  await stage.call('thread', { comments: thread, openAt: 'c100' });
  await expect(block(stage.frame, 'c97')).not.toBeEmpty();
  await stage.frame.locator('main').evaluate((main) => {
    window.scrollBy(0, 2);
    window.dispatchEvent(new Event('scroll'));
    main.style.width = '200px';
    window.dispatchEvent(new Event('scroll'));
  });
  await expect.poll(() => topOf(block(stage.frame, 'c100'))).toBe(-2);
});

test('a page that is lost comes back near where the reader was', async ({ stage, page }) => {
  await stage.call('thread', { comments: comments(200), openAt: 'c20' });
  await expect(block(stage.frame, 'c20')).not.toBeEmpty();
  await stage.call('scrollTo', 'c199');
  await expect.poll(async () => (await stage.log()).seen.at(-1)).toBe('c199');
  await stage.frame.locator('main').evaluate((main) => main.classList.add('lost'));
  await page.locator('iframe').evaluate((frame) => frame.setAttribute('srcdoc', frame.srcdoc));
  await expect(stage.frame.locator('main')).not.toHaveClass('lost');
  await expect(stage.frame.getByText('Comment 199').last()).toBeInViewport();
});

test('a large file opens in chunks, with colours that carry across them', async ({ stage }) => {
  const lines = Array.from({ length: 40_000 }, (_, at) => `const value${at} = 1;`);
  lines.splice(98, 4, '/*', 'still', 'a comment', '*/');
  lines[2] = `let long = "${'x'.repeat(100_000)}";`;
  await stage.call('code', { path: 'src/a.js', text: lines.join('\r\n') });
  await expect(stage.frame.locator('[data-number="1"] .hljs-keyword')).toHaveText('const');
  await stage.frame.locator('[data-number="100"]').scrollIntoViewIfNeeded();
  await expect(stage.frame.locator('[data-number="101"] .hljs-comment')).toHaveText('a comment');
  await expect(stage.frame.locator('[data-number="3"] span span')).toHaveCount(0);
  expect(await stage.frame.locator('.row').count()).toBeLessThan(500);
});

test('each side of a diff is coloured by itself, inside its marked words', async ({ stage }) => {
  const raw = `<div data-language="js"><p data-line="old">/* gone</p><p data-line="old">too */</p>
    <p data-line="new">return "a <mark>&lt;b</mark>" + 1;</p><p data-line>let c;</p></div>`;
  await stage.call('thread', { comments: [{ key: 'hunk', raw }] });
  await expect(stage.frame.locator('.hljs-comment')).toHaveText(['/* gone', 'too */']);
  await expect(stage.frame.locator('mark .hljs-string')).toHaveText('<b');
  await expect(stage.frame.locator('.hljs-keyword')).toHaveText(['return', 'let']);
  await expect(stage.frame.locator('[data-line="new"]')).toHaveText('return "a <b" + 1;');
});

test('the place survives another screen covering the frame, and a rotation', async ({ stage, page }) => {
  const thread = comments(200).map(({ key, text }) => ({ key, text: text + 'Words that wrap. '.repeat(12) }));
  await stage.call('thread', { comments: thread, openAt: 'c100' });
  await expect(block(stage.frame, 'c97')).not.toBeEmpty();
  await scrollBy(stage.frame, -10);
  await expect.poll(() => topOf(block(stage.frame, 'c100'))).toBe(10);

  const display = (value) =>
    page.locator('#root').evaluate((root, shown) => (root.style.display = shown), value);
  await display('none');
  await stage.call('thread', { comments: [{ key: 'new', text: 'New' }, ...thread], openAt: 'c100' });
  await expect(block(stage.frame, 'new')).toBeAttached();
  await display('flex');
  await expect.poll(() => topOf(block(stage.frame, 'c100'))).toBe(10);

  await display('none');
  await expect.poll(() => stage.frame.locator('main').evaluate((main) => main.offsetWidth)).toBe(0);
  await display('flex');
  await expect.poll(() => topOf(block(stage.frame, 'c100'))).toBe(10);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(block(stage.frame, 'c100')).toBeInViewport();
});
