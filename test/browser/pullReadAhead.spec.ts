import { conversation, proposeBeans, tab, test } from './pulls/support';
import { expect, faults } from './support';

test('a pull request that was read ahead opens whole, with no reply', async ({
  signIn,
  alice,
  bob,
  repo,
  home,
}) => {
  const { head } = await proposeBeans(repo, bob, { body: 'They climb well.' });
  await bob.post(`${repo.path}/statuses/${head}`, { context: 'germination', state: 'success' });
  await alice.post(`${repo.path}/pulls/1/reviews`, {
    event: 'COMMENT',
    comments: [{ path: 'beds.txt', new_position: 10, body: 'Which kind?' }],
  });
  const page = await signIn();
  await tab(page, 'Pull requests').click();
  // The labels are read last, and only once all before them has arrived.
  await expect.poll(() => home.seen({ path: `${repo.path}/labels` }).length).toBeGreaterThan(0);

  home.fail(faults.hang(), { path: repo.path });
  await page.getByRole('button', { name: /Plant beans/ }).click();
  for (const words of ['germination', 'They climb well.', 'Which kind?'])
    await expect(conversation(page).getByText(words)).toBeVisible();
});
