import { pass } from '../relay/faults';
import { button, connect, expect, faults, field, htmlFrame, readScopes, shown, test } from './support';
import { chooseForComment, comment, composer, storedComments } from './thread/support';

const posting = { method: 'POST', path: '/comments' };
const confirmed = (page, text: string) => comment(page, text).getByRole('button', { name: /^Options for/ });

test('a comment shows at once and is sent once, however many taps, and when its reply is lost', async ({
  page,
  signIn,
  repo,
  alice,
  home,
}) => {
  await repo.createIssue('Hose leaks');
  await signIn(`${repo.path}/issues/1`);
  await expect(button(page, 'Send')).toBeDisabled();

  let letThrough = () => {};
  const gate = new Promise<void>((resolve) => (letThrough = resolve));
  home.fail((exchange) => gate.then(() => pass(exchange)), { ...posting, times: 1 });
  await composer(page).fill('On my way');
  await button(page, 'Send').evaluate((send: HTMLElement) => [1, 2, 3].forEach(() => send.click()));
  await expect(comment(page, 'On my way')).toContainText('Sending…');
  await expect(composer(page)).toHaveValue('');
  letThrough();
  await expect(confirmed(page, 'On my way')).toBeVisible();
  await expect(comment(page, 'On my way')).toHaveCount(1);

  home.fail(faults.loseReply(), { ...posting, times: 1 });
  await composer(page).fill('On my way');
  await button(page, 'Send').click();
  await expect(confirmed(page, 'On my way')).toHaveCount(2);
  await expect(composer(page)).toHaveValue('');
  expect(await storedComments(alice, repo)).toEqual(['On my way', 'On my way']);
});

test('an unconfirmed comment keeps its text through a restart, and never closes the issue', async ({
  page,
  signIn,
  repo,
  alice,
  home,
  away,
}) => {
  await repo.createIssue('Hose leaks');
  await signIn(`${repo.path}/issues/1`);
  home.fail(faults.badGateway(), posting);
  away.fail(faults.badGateway(), posting);
  await composer(page).fill('Fixed with tape');
  await button(page, 'Close with comment').click();
  await expect(button(page, 'Send again')).toBeVisible();
  await expect(composer(page)).toHaveValue('Fixed with tape');
  expect((await alice.get(`${repo.path}/issues/1`)).state).toBe('open');

  await Promise.all([home.heal(), away.heal()]);
  await page.reload();
  await expect(composer(page)).toHaveValue('Fixed with tape');
  await button(page, 'Send again').click();
  await expect(confirmed(page, 'Fixed with tape')).toBeVisible();

  await composer(page).fill('And it holds');
  await button(page, 'Close with comment').click();
  await expect(htmlFrame(page).getByText('closed this')).toBeVisible();
  await expect(button(page, 'Reopen')).toBeVisible();
  expect(await storedComments(alice, repo)).toEqual(['Fixed with tape', 'And it holds']);
});

test('a comment that the network held is withdrawn if sent again, and shown if changed since', async ({
  page,
  signIn,
  repo,
  alice,
  home,
  away,
}) => {
  await repo.createIssue('Hose leaks');
  await signIn(`${repo.path}/issues/1`);
  async function sendAndHold(text: string) {
    let deliver;
    for (const relay of [home, away])
      relay.fail((exchange) => ((deliver = exchange.forward), faults.badGateway()(exchange)), posting);
    await composer(page).fill(text);
    await button(page, 'Send').click();
    await expect(button(page, 'Send again')).toBeVisible();
    await Promise.all([home.heal(), away.heal()]);
    return deliver;
  }

  const deliverCopy = await sendAndHold('Fixed with tape');
  await button(page, 'Send again').click();
  await expect(confirmed(page, 'Fixed with tape')).toBeVisible();
  await deliverCopy();
  await expect.poll(() => storedComments(alice, repo), { timeout: 45_000 }).toEqual(['Fixed with tape']);

  const deliverFirst = await sendAndHold('It holds');
  await deliverFirst();
  await composer(page).fill('It holds so far');
  await button(page, 'Send again').click();
  await expect(page.getByText('What you sent before did arrive')).toBeVisible();
  await expect(confirmed(page, 'It holds')).toBeVisible();
  await expect(composer(page)).toHaveValue('It holds so far');
  expect(await storedComments(alice, repo)).toEqual(['Fixed with tape', 'It holds']);
});

test('each item keeps its draft through Back, going offline, a restart and a revoked token', async ({
  page,
  signIn,
  repo,
  alice,
  home,
  away,
}) => {
  await repo.createIssue('Hose leaks', { body: 'See #2' });
  await repo.createIssue('Buy a hose', { body: 'A long one.' });
  await signIn(`${repo.path}/issues/1`);
  await composer(page).fill('First draft');
  await htmlFrame(page).getByRole('link', { name: '#2', exact: true }).click();
  await expect(comment(page, 'A long one.')).toBeVisible();
  await expect(composer(page)).toHaveValue('');
  await composer(page).fill('Second draft');
  await button(page, 'Back').click();
  await expect(composer(page)).toHaveValue('First draft');

  await Promise.all([home.refuse(), away.refuse()]);
  await page.goto(`${repo.path}/issues/2`);
  await expect(shown(page, 'Offline, showing saved data')).toBeVisible();
  await expect(comment(page, 'A long one.')).toBeVisible();
  await expect(composer(page)).toHaveValue('Second draft');
  await composer(page).fill('Second draft, from the train');
  for (const name of ['Send', 'Close', 'Assign']) await expect(button(page, name)).toBeDisabled();

  await Promise.all([home.heal(), away.heal()]);
  await button(page, 'Refresh item').click();
  await expect(button(page, 'Send')).toBeEnabled();
  await alice.revokeToken(alice.token);
  await button(page, 'Send').click();
  await expect(shown(page, 'Token invalid or revoked')).toBeVisible();
  await expect(shown(page, 'Comment not sent')).toBeVisible();
  await expect(composer(page)).toHaveValue('Second draft, from the train');
  expect(await storedComments(alice, repo, 2)).toEqual([]);
});

test('the composer quotes, completes a name and previews', async ({ page, signIn, repo, alice, bob }) => {
  await repo.createIssue('Hose leaks');
  await repo.as(bob).comment(1, 'Which joint?\n\nThere are two.');
  await signIn(`${repo.path}/issues/1`);

  await comment(page, 'Which joint?').getByRole('button').click();
  await expect(button(page, 'Edit comment')).toHaveCount(0);
  await button(page, 'Quote reply').click();
  await expect(composer(page)).toBeFocused();
  await page.keyboard.type('The **first**, @B');
  await button(page, `@${bob.login}`).click();
  await page.keyboard.type('thanks');
  const written = `> Which joint?\n>\n> There are two.\n\nThe **first**, @${bob.login} thanks`;
  await expect(composer(page)).toHaveValue(written);

  await button(page, 'Preview').click();
  await expect(comment(page, 'Preview, not sent').locator('strong')).toHaveText('first');
  await button(page, 'Send').click();
  await expect(confirmed(page, 'thanks')).toBeVisible();
  await expect(comment(page, 'Preview, not sent')).toHaveCount(0);
  expect((await storedComments(alice, repo)).at(-1)).toBe(written);
});

test('an edit is a draft, asks before replacing a change made elsewhere, and a comment can be deleted', async ({
  page,
  signIn,
  repo,
  alice,
}) => {
  await repo.createIssue('Hose leaks');
  const { id } = await repo.comment(1, 'Saturday suits me');
  await signIn(`${repo.path}/issues/1`);
  await composer(page).fill('Another thought');
  await chooseForComment(page, 'Saturday', 'Edit comment');
  await field(page, 'Comment text').fill('Sunday suits me');
  await page.reload();
  await expect(field(page, 'Comment text')).toHaveValue('Sunday suits me');

  await alice.patch(`${repo.path}/issues/comments/${id}`, { body: 'Friday suits me' });
  await button(page, 'Save comment').click();
  await expect(shown(page, /It now reads:\s+Friday suits me/)).toBeVisible();
  await button(page, 'Keep editing').click();
  expect(await storedComments(alice, repo)).toEqual(['Friday suits me']);
  await button(page, 'Save comment').click();
  await button(page, 'Replace with mine').click();
  await expect(comment(page, 'Sunday suits me')).toBeVisible();
  await expect(composer(page)).toHaveValue('Another thought');
  expect(await storedComments(alice, repo)).toEqual(['Sunday suits me']);

  await chooseForComment(page, 'Sunday', 'Delete comment');
  await button(page, 'Delete').click();
  await expect(comment(page, 'Sunday')).toHaveCount(0);
  expect(await storedComments(alice, repo)).toEqual([]);
});

test('assignees, labels, milestone, title and state change from the thread', async ({
  page,
  context,
  signIn,
  alice,
  bob,
  away,
}) => {
  const org = `${alice.login}-club`;
  await alice.post('/orgs', { username: org });
  const repo = await alice.createRepo('plots', { org });
  await repo.addCollaborator(bob);
  await alice.post(`/orgs/${org}/labels`, { name: 'committee', color: '#7340cf' });
  const low = await repo.createLabel('priority/low', '#17702f', { exclusive: true });
  await repo.createLabel('priority/high', '#c01f2b', { exclusive: true });
  await alice.post(`${repo.path}/milestones`, { title: 'Spring' });
  await repo.createIssue('Hose drips', { labels: [low.id] });
  const stored = () => alice.get(`${repo.path}/issues/1`);
  await signIn(`${repo.path}/issues/1`);

  await button(page, 'Assign').click();
  await page.getByRole('checkbox', { name: bob.login }).click();
  await expect(shown(page, `Assigned to ${bob.login}`)).toBeVisible();
  for (const name of ['priority/high', 'committee']) {
    await button(page, 'Labels').click();
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(shown(page, 'priority/low')).toHaveCount(0);
  await button(page, 'More actions').click();
  await button(page, 'Milestone').click();
  await page.getByRole('radio', { name: 'Spring' }).click();

  await button(page, 'More actions').click();
  await button(page, 'Edit title').click();
  await field(page, 'Title').fill('  ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a title')).toBeVisible();
  await field(page, 'Title').fill('Hose leaks');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Hose leaks' })).toBeVisible();

  await button(page, 'Close').click();
  await expect(htmlFrame(page).getByText('closed this')).toBeVisible();
  expect(await stored()).toMatchObject({
    state: 'closed',
    title: 'Hose leaks',
    milestone: { title: 'Spring' },
    assignees: [{ login: bob.login }],
  });
  expect((await stored()).labels.map(({ name }) => name).sort()).toEqual(['committee', 'priority/high']);
  await button(page, 'Reopen').click();
  await button(page, 'Undo').click();
  await expect(htmlFrame(page).getByText('closed this')).toHaveCount(2);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'More actions').click();
  await button(page, 'Share link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${away.url}/${repo.fullName}/issues/1`,
  );
});

test('a read token can read a thread, and is told why it cannot write', async ({
  page,
  repo,
  alice,
  home,
}) => {
  await repo.createIssue('Hose leaks', { body: 'At the joint.' });
  await connect(page, { address: home.url, token: await alice.createToken(readScopes) });
  await page.goto(`${repo.path}/issues/1`);
  await expect(comment(page, 'At the joint.')).toBeVisible();
  await expect(shown(page, 'Token needs write scope')).toBeVisible();
  for (const name of ['Send', 'Close', 'Assign', 'Labels']) await expect(button(page, name)).toBeDisabled();
  await expect(composer(page)).not.toBeEditable();

  const opened = page.context().waitForEvent('request', (request) => request.isNavigationRequest());
  await button(page, 'Open in browser').click();
  expect((await opened).url()).toBe(`${home.url}/${repo.fullName}/issues/1`);
});
