import { waitFor } from '@testing-library/react-native';
import { Dimensions, Platform, Share } from 'react-native';

import { HtmlFrame } from '@/components/frame';

import {
  act,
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
const issue = '/repos/alice/garden/issues/1';

const frame = () => screen.UNSAFE_getAllByType(HtmlFrame).find(({ props }) => props.title === 'Conversation');
const threadHtml = () =>
  frame()
    .props.blocks.map((block) => block.html())
    .join('');
const untilThreadHas = (text: string) =>
  waitFor(() => expect(threadHtml()).toContain(text), { timeout: 30_000 });
const storedComments = async () => (await standIn.alice.get(`${issue}/comments`)).map(({ body }) => body);

async function openIssue() {
  await openSignedIn(standIn, issue);
  await findText('The valve sticks open');
  await untilThreadHas('It stays <strong>open</strong> all night.');
}

test('an issue is read, answered, assigned and closed', async () => {
  await openIssue();
  await typeInto('Write a comment', 'I will look tonight');
  await press('Send');
  expect(threadHtml()).toContain('Sending…');
  await untilThreadHas('Options for the comment by alice');

  await press('Assign');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'bob' }, { timeout: 30_000 }));
  await findText('Assigned to bob');
  await press('Close');
  await findButton('Reopen');
  await untilThreadHas('closed this');
  expect(await standIn.alice.get(issue)).toMatchObject({ state: 'closed', assignees: [{ login: 'bob' }] });
  expect(await storedComments()).toEqual(['I will look tonight']);
});

test('a refused comment keeps its text, and the issue stays open', async () => {
  await openIssue();
  standIn.answer(403, { method: 'POST' });
  await typeInto('Write a comment', 'Fixed');
  await press('Close with comment');
  await findText('Comment not sent');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Fixed');
  expect(standIn.home.seen({ method: 'PATCH', path: '/issues/1' })).toEqual([]);
});

test('a comment is edited from its options in the web view', async () => {
  const { id } = await standIn.repo.comment(1, 'Saturday');
  await openIssue();
  await untilThreadHas('Saturday');
  const data = JSON.stringify({ type: 'action', action: 'comment-options', value: String(id) });
  fireEvent(frame().findByProps({ testID: 'webview' }), 'message', { nativeEvent: { data } });
  await press('Edit comment');
  await typeInto('Comment text', 'Sunday');
  await press('Save comment');
  await untilThreadHas('Sunday');
  expect(await storedComments()).toEqual(['Sunday']);
});

test('a keystroke does not draw the thread again', async () => {
  await openIssue();
  await typeInto('Write a comment', 'I');
  const { props } = frame();
  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'I w');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('I w');
  expect(frame().props).toBe(props);
});

test('the share sheet gets the away address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openIssue();
  await press('More actions');
  await press('Share link');
  const link = `${standIn.away.url}/alice/garden/issues/1`;
  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url: link } : { message: link });
});

test('with text at 200% the header starts as one line, and opens on a tap', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await openIssue();
  expect(screen.queryByText(/^bob opened this/)).toBeNull();
  await press(/The valve sticks open/);
  await findText(/^bob opened this/);
  act(() => Dimensions.set({ window }));
});
