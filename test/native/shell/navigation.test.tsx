import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Appearance } from 'react-native';
import { Button, Screen, showUndoNote, useLeaveModalFor } from '@/components';
import { queryClient, savedQueries } from '@/queries/client';
import { linkStore } from '@/stores/link';
import { preferencesStore } from '@/stores/preferences';
import { serverStore } from '@/stores/server';
import { palettes } from '@/styles/palette';
import * as modalLayout from '../../../app/(modals)/_layout';
import * as stackLayout from '../../../app/(tabs)/(dashboard,issues,pulls,inbox,settings)/_layout';
import * as tabsLayout from '../../../app/(tabs)/_layout';
import * as notFound from '../../../app/+not-found';
import * as rootLayout from '../../../app/_layout';

jest.mock('@/queries/counts', () => ({ ...jest.requireActual('@/queries/counts'), useUnreadCount: () => 7 }));

const SHARED = '(tabs)/(dashboard,issues,pulls,inbox,settings)';
const ITEM = '/repos/alice/notes/issues/3';

const page = (title: string, root = false) =>
  function Page() {
    return <Screen title={title} root={root} />;
  };

function Creating() {
  const leaveFor = useLeaveModalFor();
  return (
    <Screen title="Form">
      <Button label="Create" onPress={() => leaveFor(ITEM)} />
    </Screen>
  );
}

// The real layouts around bare screens.
const routes = {
  _layout: rootLayout,
  '+not-found': notFound,
  welcome: page('Welcome page', true),
  setup: page('Setup page'),
  '(modals)/_layout': modalLayout,
  '(modals)/token': page('Token page'),
  '(modals)/new-issue': Creating,
  '(tabs)/_layout': tabsLayout,
  '(tabs)/(dashboard)/index': page('Dashboard page', true),
  '(tabs)/(issues)/issues': page('Issues page', true),
  '(tabs)/(pulls)/pulls': page('Pulls page', true),
  '(tabs)/(inbox)/inbox': page('Inbox page', true),
  '(tabs)/(settings)/settings': page('Settings page', true),
  [`${SHARED}/_layout`]: stackLayout,
  [`${SHARED}/repos/[owner]/[repo]/issues/[number]`]: page('Item page'),
  [`${SHARED}/repos/broken`]: () => {
    throw new Error('Broken on purpose');
  },
  [`${SHARED}/repos/saved`]: function Saved() {
    const { data = ['Fresh'] } = useQuery({ queryKey: ['shaped'], queryFn: () => [], enabled: false });
    return <Screen title={data.join()} />;
  },
};

async function launch(initialUrl: string, signedIn = true) {
  serverStore.setState({ server: signedIn ? ({ id: 'server' } as never) : null });
  const app = renderRouter(routes, { initialUrl });
  await act(async () => {});
  return app;
}

const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));
function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  pass(50);
}
const currentTab = () => screen.getByRole('tab', { selected: true });

afterEach(() => {
  linkStore.setState(linkStore.getInitialState());
  queryClient.clear();
});

test.each([ITEM, '/token', '/'])('signed out, %s shows the welcome page', async (path) => {
  await launch(path, false);
  expect(screen.getByText('Welcome page')).toBeTruthy();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('signing in shows the tabs, and signing out leaves them', async () => {
  await launch('/setup', false);
  act(() => serverStore.setState({ server: { id: 'server' } as never }));
  expect(screen.getByText('Dashboard page')).toBeTruthy();
  act(() => serverStore.setState({ server: null }));
  expect(screen.getByText('Welcome page')).toBeTruthy();
});

test('an item opens in the tab in front, which keeps it until that tab is pressed again', async () => {
  const app = await launch('/inbox');
  act(() => router.push(ITEM));
  expect(currentTab()).toHaveAccessibleName('Inbox');
  press('Issues', 'tab');
  expect(screen.queryByText('Item page')).toBeNull();
  press('Inbox', 'tab');
  expect(app.getPathname()).toBe(ITEM);
  press('Inbox', 'tab');
  expect(app.getPathname()).toBe('/inbox');
});

test.each([
  [ITEM, 'Back'],
  ['/token', 'Dismiss'],
  ['/no/such/page', 'Back'],
])('after a cold link to %s, %s leads to a tab’s first screen', async (path, name) => {
  const app = await launch(path);
  press(name);
  expect(['/', '/issues', '/pulls', '/inbox', '/settings']).toContain(app.getPathname());
});

test.each([
  ['/issues', '/issues'],
  ['/new-issue', '/'],
])('from %s, a modal hands over to an item in the tab beneath it', async (start, root) => {
  const app = await launch(start);
  act(() => router.navigate('/new-issue'));
  press('Create');
  expect(app.getPathnameWithParams()).toBe(ITEM);
  expect(screen.getAllByLabelText('Main sections', { includeHiddenElements: true })).toHaveLength(1);
  press('Back');
  expect(app.getPathname()).toBe(root);
});

test('other tabs mount while idle, out of reach of a screen reader', async () => {
  await launch('/');
  expect(screen.queryByText('Issues page', { includeHiddenElements: true })).toBeNull();
  pass(500);
  expect(screen.getByText('Issues page', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('Issues page')).toBeNull();
});

test('the unread count is in the hint, not the name', async () => {
  await launch('/');
  expect(screen.getByHintText('7 unread')).toHaveAccessibleName('Inbox');
});

test('a crash on one screen leaves the tabs working', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch('/');
  act(() => router.push('/repos/broken'));
  expect(screen.getByText('This screen stopped working')).toBeTruthy();
  press('Settings', 'tab');
  expect(screen.getByText('Settings page')).toBeTruthy();
  logged.mockRestore();
});

test('saved data that crashes a screen is dropped by trying again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch('/');
  queryClient.setQueryData(['shaped'], 7);
  savedQueries.flush();
  queryClient.clear();
  act(() => router.push('/repos/saved'));
  press('Try again');
  expect(await screen.findByText('Fresh')).toBeTruthy();
  logged.mockRestore();
});

test('the bars say what is wrong with the link, and lead to a new token', async () => {
  const app = await launch('/');
  act(() => linkStore.setState({ offline: true, tokenRejected: true }));
  expect(screen.getByText('Offline, showing saved data')).toBeTruthy();
  press('Re-enter token');
  expect(app.getPathname()).toBe('/token');
});

test('a note stays up over a modal', async () => {
  await launch('/');
  act(() => showUndoNote('Closed #3', () => {}));
  act(() => router.push('/token'));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
});

test('the appearance applies at once, to the system too', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch('/');
  act(() => preferencesStore.setState({ appearance: 'dark' }));
  expect(screen.getByText('Dashboard page')).toHaveStyle({ color: palettes.dark.text });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
