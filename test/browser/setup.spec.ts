import { startGitea } from '../forge/gitea';
import {
  button,
  connect,
  createAccount,
  expect,
  expectAccessible,
  faults,
  field,
  readScopes,
  shown,
  startRelay,
  storedText,
  test,
} from './support';

async function enterAddress(page, address: string, label = 'Server address') {
  await field(page, label).fill(address);
  await button(page, 'Continue').click();
}

async function enterToken(page, token: string) {
  await field(page, 'Access token').fill(token);
  await button(page, 'Check token').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Connect server').click();
});

test('acceptance 1: a read token connects, and create buttons are disabled with the hint', async ({
  page,
  alice,
  home,
}) => {
  await enterAddress(page, home.url);
  await expect(shown(page, 'Server version 1.25.5')).toBeVisible();
  await button(page, 'Skip').click();
  await enterToken(page, ` ${await alice.createToken(readScopes)} `);
  await expect(shown(page, 'Read only')).toBeVisible();
  await expect(page.locator(`img[src^="${home.url}/avatars/"]`)).toBeVisible();
  await expectAccessible(page);
  expect(await storedText(page)).not.toContain(home.url);
  await button(page, 'Save').click();

  await expect(shown(page, 'Using local address')).toBeVisible();
  await expect(shown(page, alice.login)).toBeVisible();
  await expect(button(page, 'New issue')).toBeDisabled();
  await expect(shown(page, 'Token needs write scope')).toBeVisible();
  await page.reload();
  await expect(shown(page, alice.login)).toBeVisible();
});

test('acceptance 2: a wrong token is refused and nothing is saved', async ({ page, alice, home }) => {
  await enterAddress(page, home.url);
  await button(page, 'Skip').click();
  await enterToken(page, 'two words');
  await expect(shown(page, 'A token has no spaces')).toBeVisible();
  await enterToken(page, await alice.createToken(['read:issue']));
  await expect(shown(page, 'The token lacks the scope read:user.')).toBeVisible();
  await enterToken(page, 'f'.repeat(40));
  await expect(shown(page, 'Token invalid or revoked')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await storedText(page)).not.toMatch(/127\.0\.0\.1|forge-secrets/);

  await enterToken(page, await alice.createToken(['read:user', 'write:issue']));
  await expect(shown(page, 'Read & write')).toBeVisible();
  await expect(shown(page, 'Cannot change: user, repository, notification')).toBeVisible();
  await expect(shown(page, 'The token lacks read:repository, read:notification')).toBeVisible();
});

test('addresses work as people paste them, under different sub-paths', async ({
  page,
  forge,
  alice,
  home,
}) => {
  const away = await startRelay(forge.url, { subPath: '/git' });
  await enterAddress(page, `  ${home.url.replace('http://', '')}/alice/garden/issues/12  `);
  await expect(shown(page, home.url)).toBeVisible();
  await expect(shown(page, 'Plain http is not encrypted')).toBeVisible();

  await enterAddress(page, `${home.url.toUpperCase()}/api/v1/`, 'Fallback address');
  await expect(shown(page, 'The two addresses must differ')).toBeVisible();
  await enterAddress(page, `${away.url}/alice/garden`, 'Fallback address');
  await expect(shown(page, `${home.url} ${away.url}`)).toBeVisible();
  expect([...home.requests, ...away.requests].filter(({ headers }) => headers.authorization)).toEqual([]);

  await button(page, 'Back').click();
  await expect(field(page, 'Fallback address')).toHaveValue(`${away.url}/alice/garden`);
  await button(page, 'Continue').click();
  await enterToken(page, alice.token);
  await expect(shown(page, 'Read & write')).toBeVisible();
  await away.stop();
});

test('a failure names its cause, and a redirect is offered', async ({ page, home, away }) => {
  await enterAddress(page, 'ftp://example.test');
  await expect(shown(page, 'Use an http or https address')).toBeVisible();

  for (const [fault, headline, cause] of [
    [faults.foreignPage(), 'Not a supported server', /not Gitea or Forgejo/],
    [({ response }) => response.end('<p>No CORS here</p>'), 'Not a supported server', /turn on CORS/],
    [faults.proxySignIn(), 'Not a supported server', /sign-in proxy is in the way/],
    [faults.badGateway(), 'Server not reachable', /the forge behind it did not/],
    [faults.hang(), 'Server not reachable', /No answer within 5 seconds/],
  ] as const) {
    home.fail(fault);
    await enterAddress(page, home.url);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toContainText(headline, {
      timeout: 15_000,
    });
  }
  await expectAccessible(page);

  home.fail(faults.redirect(away.url));
  await enterAddress(page, home.url);
  await expect(shown(page, `This address redirects to ${away.url}`)).toBeVisible();
  await button(page, 'Use that address').click();
  await expect(field(page, 'Fallback address')).toBeVisible();
  await expect(shown(page, away.url)).toBeVisible();
});

test('set up away from home: the silent address is kept, and used once it answers', async ({
  page,
  alice,
  home,
  away,
}) => {
  await home.refuse();
  await enterAddress(page, home.url);
  await expect(shown(page, 'Server not reachable')).toBeVisible();
  await button(page, 'Keep this address').click();
  await expect(button(page, 'Skip')).toBeDisabled();

  await button(page, 'Add extra header').click();
  await field(page, 'Header name').fill('authorization');
  await field(page, 'Header value').fill('open-sesame');
  await enterAddress(page, away.url, 'Fallback address');
  await expect(shown(page, 'Authorization is reserved for the token')).toBeVisible();
  await field(page, 'Header name').fill('X-Gate');
  await button(page, 'Continue').click();
  await enterToken(page, alice.token);
  await button(page, 'Save').click();
  await expect(shown(page, 'Using remote address')).toBeVisible();
  expect(away.seen({ path: /\/user$/ })[0].headers['x-gate']).toBe('open-sesame');
  expect(await storedText(page)).not.toContain('open-sesame');

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  const allowed = { 'access-control-allow-origin': '*' };
  away.fail(
    async (exchange) => {
      if (!exchange.request.headers['x-gate']) return faults.proxySignIn()(exchange);
      const reply = await exchange.forward();
      return exchange.send({ ...reply, headers: { ...reply.headers, ...allowed } });
    },
    { path: '/avatars/' },
  );
  await page.reload();
  await expect(page.locator('img[src^="data:image/"]').first()).toBeVisible();

  await home.heal();
  await page.reload();
  await expect(shown(page, 'Using local address').first()).toBeVisible();
  expect(home.requests.filter(({ headers }) => headers['x-gate'])).toEqual([]);
});

test("a server that requires sign-in, caps pages and has Forgejo's version string works", async ({
  page,
}) => {
  const strict = await startGitea({ requireSignIn: true, pageCap: 10 });
  const relay = await startRelay(strict.url);
  const carol = await createAccount(strict, 'carol');
  const repo = await carol.createRepo('garden');
  for (let number = 1; number <= 12; number++) await repo.createIssue(`Bed ${number} of twelve`);
  const forgejo = faults.json(200, { version: '16.0.3+gitea-1.22.0' });
  relay.fail((exchange) => (exchange.request.headers.authorization ? forgejo : faults.delay(0))(exchange), {
    path: '/version',
  });

  await connect(page, { address: relay.url, token: carol.token });
  await expect(button(page, 'Open issues')).toContainText('12');
  await page.goto('/settings');
  await expect(shown(page, 'Version 16.0.3+gitea-1.22.0')).toBeVisible();
  await relay.stop();
  await strict.stop();
});
