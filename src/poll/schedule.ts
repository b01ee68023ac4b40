import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { onForegroundChange } from '@/device/lifecycle';
import { notifier, type Permission } from '@/device/notifier';
import { onAccountEnd } from '@/stores/accountEnd';
import { linkStore } from '@/stores/link';
import { pollStore } from '@/stores/pollState';
import { preferencesStore } from '@/stores/preferences';
import { serverStore } from '@/stores/server';

import { deviceGateway } from './gateway';
import { TOKEN_KEY } from './messages';
import { poll, takeBaseline } from './poll';

/** How often the open app looks whether a poll is due. */
const TICK_MS = 20_000;

/** Null until the system has been asked. */
export const permissionStore = createStore<{ permission: Permission | null }>(() => ({ permission: null }));

const oneAtATime = pLimit(1);

/** Runs the background task exactly while someone is signed in and notifications are allowed. */
export const syncSchedule = () =>
  oneAtATime(async () => {
    const permission = await deviceGateway.permission();
    permissionStore.setState({ permission });
    const isWanted = permission === 'granted' && serverStore.getState().server !== null;
    await deviceGateway.schedulePoll(isWanted ? preferencesStore.getState().pollMinutes : null);
  }).catch(() => undefined);

export async function askPermission(): Promise<void> {
  await deviceGateway.requestPermission();
  pollStore.setState({ permissionPrompt: 'answered' });
  await syncSchedule();
}

export const checkNow = () => poll(deviceGateway);

onAccountEnd(() => Promise.all([syncSchedule(), notifier.dismissAll()]));

function isDue(): boolean {
  const { server } = serverStore.getState();
  const { lastCheckedAt, failure } = pollStore.getState();
  if (!server) return false;
  const last = failure?.at ?? lastCheckedAt ?? Date.parse(server.addedAt);
  // A clock that was set back must not hold the poll up.
  return Math.abs(Date.now() - last) >= preferencesStore.getState().pollMinutes * 60_000;
}

/** Polls while the app is open, which the system's task does not. Returns the stop function. */
export function pollWhileOpen(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let polling = false;

  async function tick(): Promise<void> {
    if (polling || !isDue()) return;
    polling = true;
    await checkNow();
    polling = false;
  }

  function onMove(inForeground: boolean): void {
    clearInterval(timer);
    if (!inForeground) return;
    void takeBaseline();
    void syncSchedule();
    timer = setInterval(() => void tick(), TICK_MS);
  }

  const stops = [
    onForegroundChange(onMove),
    preferencesStore.subscribe((now, before) => now.pollMinutes !== before.pollMinutes && syncSchedule()),
    linkStore.subscribe((link, before) => {
      if (before.offline && !link.offline) void takeBaseline();
      if (!before.tokenRejected || link.tokenRejected) return;
      pollStore.setState({ toldOfRejectedToken: false });
      void notifier.dismiss(TOKEN_KEY);
    }),
  ];
  onMove(true);

  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
