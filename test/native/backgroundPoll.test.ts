import { Platform } from 'react-native';
import { phone, resetPhone, restartApp, runBackgroundTasks } from '../fakes/phone';
import { type StandIn, startStandIn } from '../memory-forge/standIn';

// A start in the background loads the entry file and mounts nothing.
jest.mock('expo-router/entry', () => ({}));

const [SUCCESS, FAILED] = [1, 2];
let standIn: StandIn;

function startHeadless() {
  restartApp();
  require('../../index');
  return {
    ...require('@/connection/signIn'),
    ...require('@/poll/baseline'),
    ...require('@/poll/schedule'),
    ...require('@/stores/pollState'),
    ...require('@/stores/preferences'),
    ...require('@/stores/server'),
  };
}

async function wake() {
  startHeadless();
  return runBackgroundTasks();
}

const bodies = () => phone.posted.map(({ content }) => content.body);
const intervals = () => [...phone.registeredTasks.values()].map(({ minimumInterval }) => minimumInterval);

beforeEach(async () => {
  standIn = await startStandIn();
  resetPhone();
  const app = startHeadless();
  const addresses = [
    { endpoint: 'primary', url: standIn.home.url, headers: {} },
    { endpoint: 'fallback', url: standIn.away.url, headers: {} },
  ];
  await app.signInWithBaseline(addresses, await app.checkToken(addresses, standIn.alice.token));
  await app.askPermission();
  await standIn.repo.as(standIn.bob).createPull('Add a frost alarm');
});
afterEach(() => standIn.stop());

test('posts a new pull request once, and replaces it on a reply', async () => {
  expect(await wake()).toEqual([SUCCESS]);
  expect(phone.posted).toMatchObject([
    {
      content: {
        title: 'alice/garden',
        body: 'Pull request: Add a frost alarm',
        data: { deepLink: '/repos/alice/garden/pulls/3' },
      },
      trigger: Platform.OS === 'android' ? { channelId: [...phone.channels.keys()][0] } : null,
    },
  ]);

  await wake();
  expect(phone.posted).toHaveLength(1);

  await standIn.repo.as(standIn.bob).comment(3, 'Ready now');
  await wake();
  expect([phone.posted.length, phone.tray.size]).toEqual([2, 1]);
});

test('falls back to the other address, and loses nothing while neither answers', async () => {
  await Promise.all([standIn.home.refuse(), standIn.away.refuse()]);
  expect(await wake()).toEqual([FAILED]);

  await standIn.away.heal();
  expect(await wake()).toEqual([SUCCESS]);
  expect(bodies()).toEqual(['Pull request: Add a frost alarm']);
});

test('a key store that cannot be read signs nobody out', async () => {
  phone.keychainLocked = true;
  expect(await wake()).toEqual([FAILED]);
  const app = startHeadless();
  expect(app.pollStore.getState().failure.kind).toBe('keyStore');
  expect(app.currentServer().user.login).toBe('alice');
  expect(bodies()).toEqual([]);

  phone.keychainLocked = false;
  await wake();
  expect(bodies()).toEqual(['Pull request: Add a frost alarm']);
});

test('a revoked token notifies once', async () => {
  await standIn.alice.revokeToken(standIn.alice.token);
  await wake();
  await wake();
  expect(phone.posted).toMatchObject([
    { content: { title: 'Token invalid or revoked', data: { deepLink: '/token' } } },
  ]);
});

test('the task follows the interval, the permission and signing out', async () => {
  const app = startHeadless();
  expect(intervals()).toEqual([15]);
  app.preferencesStore.setState({ pollMinutes: 60 });
  await app.syncSchedule();
  expect(intervals()).toEqual([60]);

  phone.permission = 'denied';
  await app.syncSchedule();
  expect(intervals()).toEqual([]);
  phone.permission = 'granted';
  await app.syncSchedule();
  await runBackgroundTasks();
  expect(phone.tray.size).toBe(1);

  await app.signOut();
  expect([intervals(), phone.tray.size]).toEqual([[], 0]);
});
