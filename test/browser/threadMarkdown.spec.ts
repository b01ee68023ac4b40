import { madeUpReply } from '../relay/exchange';
import { button, expect, faults, htmlFrame, shown, startRelay, test } from './support';
import { attach, comment, png } from './thread/support';

const isLoaded = (image) => image.evaluate((element: HTMLImageElement) => element.naturalWidth > 0);

test('links by either address or the root URL open in the app', async ({
  page,
  signIn,
  forge,
  repo,
  home,
  away,
}) => {
  const bases = { home: home.url, away: away.url, root: forge.url };
  const links = Object.entries(bases).map(([name, base]) => `[${name}](${base}/${repo.fullName}/issues/2)`);
  await repo.createIssue('Hose leaks', { body: links.join(' ') });
  await repo.createIssue('Buy a hose');
  await signIn(`${repo.path}/issues/1`);

  for (const name of Object.keys(bases)) {
    await htmlFrame(page).getByRole('link', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Buy a hose' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Hose leaks' })).toBeVisible();
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('private attachments show through either address, and other hosts wait for a tap', async ({
  page,
  signIn,
  forge,
  repo,
  alice,
  home,
  away,
}) => {
  const elsewhere = await startRelay(forge.url);
  elsewhere.fail(({ send }) => send({ ...madeUpReply(200, 'image/png', ''), body: png }));
  await repo.createIssue('Hose leaks');
  const inline = await attach(forge.url, alice, `${repo.path}/issues/1`, 'joint.png', png);
  const body = `![joint](/attachments/${inline.uuid}) ![catalogue](${elsewhere.url}/hose.png)`;
  await alice.patch(`${repo.path}/issues/1`, { body });
  const { id } = await repo.comment(1, 'Readings attached');
  await attach(forge.url, alice, `${repo.path}/issues/comments/${id}`, 'puddle.png', png);
  await attach(forge.url, alice, `${repo.path}/issues/comments/${id}`, 'pressure.txt', Buffer.from('2 bar'));
  await signIn(`${repo.path}/issues/1`);

  async function expectPictures() {
    for (const name of ['joint', 'puddle.png']) {
      await expect.poll(() => isLoaded(htmlFrame(page).getByRole('img', { name, exact: true }))).toBe(true);
    }
  }
  await expectPictures();
  await expect(htmlFrame(page).getByRole('img', { name: 'joint.png' })).toHaveCount(0);
  await expect(comment(page, 'Readings').getByRole('link', { name: 'pressure.txt 1 kB' })).toBeVisible();

  home.fail(faults.badGateway());
  await page.reload();
  await expectPictures();
  expect(away.seen({ path: '/attachments/' })).toHaveLength(2);

  expect(elsewhere.requests).toEqual([]);
  await htmlFrame(page)
    .getByRole('button', { name: /catalogue/ })
    .click();
  await expect.poll(() => isLoaded(htmlFrame(page).getByRole('img', { name: 'catalogue' }))).toBe(true);
  expect(elsewhere.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  await elsewhere.stop();
});

test('markup in titles, labels, file names and comments stays text', async ({
  page,
  signIn,
  forge,
  repo,
  alice,
  bob,
}) => {
  const elsewhere = await startRelay(forge.url);
  const markup = '<img src=x onerror=alert(1)>{{subject}}';
  const label = await repo.createLabel('"><u>urgent</u>');
  await repo.createIssue('Hose leaks', { labels: [label.id] });
  await alice.patch(`${repo.path}/issues/1`, { title: markup });
  await attach(forge.url, alice, `${repo.path}/issues/1`, '<u>notes.txt', Buffer.from('Notes'));
  const hostile = [
    '<script>document.title = "ran"</script><style>main { display: none }</style>',
    `<iframe src="${elsewhere.url}"></iframe><form action="${elsewhere.url}"><input name="token"></form>`,
    '</template></article><button class="options" data-action="comment-options">Imitation</button>',
    '[tap](javascript:alert(1)) Still here',
  ];
  await repo.as(bob).comment(1, hostile.join('\n\n'));
  page.on('dialog', (dialog) => expect(dialog.message()).toBe('no dialog'));
  await signIn(`${repo.path}/issues/1`);

  const thread = htmlFrame(page);
  await expect(page.getByRole('heading', { name: markup })).toBeVisible();
  await expect(shown(page, label.name)).toBeVisible();
  await expect(thread.getByText(`to ${markup}`)).toBeVisible();
  await expect(thread.getByText(`added ${label.name}`)).toBeVisible();
  await expect(thread.getByRole('link', { name: '<u>notes.txt' })).toBeVisible();
  await expect(comment(page, 'Still here').getByRole('button')).toHaveCount(1);
  const live = 'script, style, iframe, form, input, u, [onerror], [href^="javascript"]';
  await expect(thread.locator('main').locator(live)).toHaveCount(0);
  expect(elsewhere.requests).toEqual([]);
  await elsewhere.stop();
});
