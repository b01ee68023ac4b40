import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, faults, longPress, swipe, test } from './support';

async function blankPage(page: Page, body: string) {
  await page.goto('/metadata.json');
  await page.setContent(`<!doctype html><html lang="en"><title>Blank</title>${body}`);
}

for (const [how, copies] of [
  ['garble', 1],
  ['close', 2],
] as const) {
  test(`a reply lost by "${how}" makes Chromium post ${copies}x`, async ({ page, alice, repo, home }) => {
    await repo.createIssue('Water the ferns');
    await blankPage(page, '');
    home.fail(faults.loseReply(how), { method: 'POST', times: 1 });
    const path = `${repo.path}/issues/1/comments`;

    await page.evaluate(
      async ([url, token]) => {
        const headers = { authorization: `token ${token}`, 'content-type': 'application/json' };
        await (await fetch(url, { headers })).text();
        await fetch(url, { method: 'POST', headers, body: '{"body":"Done"}' }).catch(() => {});
      },
      [`${home.url}/api/v1${path}`, alice.token],
    );

    expect(await alice.get(path)).toHaveLength(copies);
  });
}

test('swipes and long presses arrive as touches', async ({ page }) => {
  await blankPage(
    page,
    `<button style="width:100%;height:60px;touch-action:none" ontouchstart="start=event"
      ontouchend="document.title=Math.round(event.changedTouches[0].clientX-start.touches[0].clientX)+
        (event.timeStamp-start.timeStamp>800?' held':'')">Row</button>`,
  );
  await swipe(button(page, 'Row'), 'left');
  await expect(page).toHaveTitle(/^-240/);
  await longPress(button(page, 'Row'));
  await expect(page).toHaveTitle('0 held');
});

test('the accessibility check looks inside a sandboxed frame', async ({ page }) => {
  await blankPage(page, '<iframe title="Text" sandbox="allow-scripts" srcdoc="<button></button>"></iframe>');
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
});
