import { button, expect, htmlFrame, test } from './support';
import { comment, composer } from './thread/support';

test('a sent comment ends up in view, and only right-to-left text has its direction sought', async ({
  page,
  signIn,
  repo,
}) => {
  await repo.createIssue('Hose leaks', { body: 'It drips.\n\n'.repeat(80) });
  await signIn(`${repo.path}/issues/1`);
  await expect(htmlFrame(page).getByText('It drips.').first()).toBeVisible();

  await composer(page).fill('שלום');
  await expect(composer(page)).toHaveCSS('direction', 'rtl');
  await composer(page).fill('Taped it.\n\nWaited a day.\n\nIt holds.');
  await expect(composer(page)).toHaveAttribute('dir', 'ltr');

  await button(page, 'Send').tap();
  const sent = comment(page, 'Taped it.');
  await expect(sent.getByRole('button', { name: /^Options for/ })).toBeVisible();
  await expect(sent.getByText('It holds.')).toBeInViewport();
});
