import { waitFor } from '@testing-library/react-native';

import {
  findButton,
  findText,
  fireEvent,
  openSignedIn,
  press,
  screen,
  typeInto,
  withStandIn,
} from './support';

const standIn = withStandIn();
const patiently = { timeout: 30_000 };

async function createShed() {
  const shed = await standIn.alice.createRepo('shed');
  await shed.addCollaborator({ login: 'bob' });
  return shed;
}

test('acceptance check 7: a new issue appears in the list with its assignee', async () => {
  const shed = await createShed();
  const app = await openSignedIn(standIn, '/issues');
  await press('New issue');
  await press('Repository');
  fireEvent.press(await screen.findByRole('radio', { name: shed.fullName }, patiently));
  await typeInto('Title', 'Roof leaks');
  await press('Assignees');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'bob' }, patiently));
  await press('Create issue');

  await waitFor(() => expect(app.getPathname()).toBe(`${shed.path}/issues/1`), patiently);
  await press('Back');
  expect(await findButton(/Roof leaks/)).toHaveTextContent(/Assigned to bob/);
  expect(await standIn.alice.get(`${shed.path}/issues/1`)).toMatchObject({ assignees: [{ login: 'bob' }] });
});

test("a screen reader closes a row through the row's actions, and Undo reopens it", async () => {
  const shed = await createShed();
  await shed.createIssue('Door sticks');
  const stateBecomes = (state: string) =>
    waitFor(
      async () => expect(await standIn.alice.get(`${shed.path}/issues/1`)).toMatchObject({ state }),
      patiently,
    );
  await openSignedIn(standIn, '/issues');
  await typeInto('Search', 'door stic');

  const row = await findButton(/Door sticks/);
  const { name } = row.props.accessibilityActions.find(({ label }: any) => label === 'Close #1');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  expect(await findButton(/Door sticks/)).toHaveTextContent(/Closed/);
  await stateBecomes('closed');
  await findText('Closed #1');
  await press('Undo');
  await stateBecomes('open');
});
