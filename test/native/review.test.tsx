import { waitFor } from '@testing-library/react-native';
import { findText, fireEvent, openSignedIn, press, screen, typeInto, withStandIn } from './support';

const standIn = withStandIn();
const patiently = { timeout: 30_000 };

const choose = async (role: string, name: string) =>
  fireEvent.press(await screen.findByRole(role, { name }, patiently));

test('a line comment and an approval reach the forge, and then the merge', async () => {
  const { alice, bob, repo } = standIn;
  const path = `${repo.path}/pulls/2`;
  const { head } = await alice.get(path);
  await openSignedIn(standIn, path);

  await choose('tab', 'Files changed');
  await screen.findByRole('button', { name: 'Wrap lines' }, patiently);
  const diff = () => screen.getAllByTestId('webview').at(-1)!;
  const say = (message) => fireEvent(diff(), 'message', { nativeEvent: { data: JSON.stringify(message) } });
  await waitFor(() => {
    say({ type: 'ready' });
    say({ type: 'need', keys: ['file:0:0'] });
    expect(diff().props.messages.join()).toContain('threshold = 4');
  }, patiently);

  say({ type: 'action', action: 'line', value: '0:1' });
  await typeInto('Line comment', 'In millimetres?');
  await press('Add to review');
  await choose('tab', 'Review');
  await choose('radio', 'Approve');
  await press('Submit review');
  await findText('Review submitted');

  const [review] = await bob.get(`${path}/reviews`);
  expect(review).toMatchObject({ state: 'APPROVED', commit_id: head.sha });
  expect(await bob.get(`${path}/reviews/${review.id}/comments`)).toMatchObject([
    { path: 'rain.txt', position: 1, body: 'In millimetres?' },
  ]);

  await press('Merge');
  await press('Confirm merge');
  await findText('Merged #2');
  expect((await bob.get(path)).merged).toBe(true);
});
