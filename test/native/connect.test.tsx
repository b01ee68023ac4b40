import { saveDraft } from '@/stores/drafts';

import { phone } from '../fakes/phone';
import { readScopes } from '../forge/seed';
import {
  act,
  findButton,
  fireEvent,
  findText,
  openApp,
  openSignedIn,
  press,
  screen,
  typeInto,
  withStandIn,
} from './support';

const standIn = withStandIn();
const stored = () => JSON.stringify([...phone.storage.values()].map((values) => [...values]));

async function enterToken(token: string) {
  openApp();
  await press('Connect server');
  await typeInto('Server address', standIn.home.url);
  await press('Continue');
  await press('Skip');
  await typeInto('Access token', token);
  await press('Check token');
}

test('acceptance 1: a read token connects, and create buttons are disabled with the hint', async () => {
  const token = await standIn.alice.createToken(readScopes);
  await enterToken(token);
  await findText('Read only');
  await press('Save');

  await findText('Using local address');
  expect(screen.getAllByText('alice')).not.toEqual([]);
  expect(await findButton('New issue')).toBeDisabled();
  expect(screen.getByText('Token needs write scope')).toBeTruthy();
  expect([...phone.keychain.values()]).toEqual([
    {
      value: expect.stringContaining(token),
      options: { keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY' },
    },
  ]);
  expect(stored()).not.toContain(token);
});

test('acceptance 2: a wrong token is refused and nothing is saved', async () => {
  await enterToken('f'.repeat(40));
  await findText('Token invalid or revoked');
  expect(phone.keychain.size).toBe(0);
  expect(stored()).not.toContain(standIn.home.url);
});

test('acceptance 3: pulling to refresh loads through the fallback when the primary is gone', async () => {
  await openSignedIn(standIn);
  await findText('The valve sticks open');
  await standIn.repo.createIssue('The pump hums');
  await standIn.failPrimary();
  const [pull] = screen.UNSAFE_root.findAll(({ props }) => props.onRefresh && 'refreshing' in props);
  await act(async () => pull.props.onRefresh());
  await findText('The pump hums');
  expect(screen.getAllByText('Using remote address')).not.toEqual([]);
});

test('acceptance 12: Sign out shows Welcome and leaves no token, cache or draft', async () => {
  await openSignedIn(standIn);
  await findText('The valve sticks open');
  act(() => saveDraft('comment:1', 'Half a thought'));
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await press('Sign out');
  await press('Confirm sign out');
  await findButton('Connect server');
  expect(phone.keychain.size).toBe(0);
  expect(stored()).not.toMatch(/127\.0\.0\.1|alice|valve|Half a thought/);
});
