import { timings } from '@/api/timings';
import { onForegroundChange, onNetworkChange } from '@/device/lifecycle';
import { linkStore } from '@/stores/link';

import { forgetNetwork, preferPrimary, reconnect, refreshUser } from './session';
import { stopWatchingStrays } from './strays';

/** Keeps the best address in use while the app is open. Returns the function that stops it. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let userTimer: typeof timer;
  let watching = true;

  function schedule(): void {
    clearTimeout(timer);
    if (!watching) return;
    const { offline } = linkStore.getState();
    const check = offline ? reconnect : preferPrimary;
    timer = setTimeout(
      () => void check().then(schedule),
      offline ? timings.offlineRetry : timings.primaryRetry,
    );
  }

  function lookAgain(): void {
    clearTimeout(timer);
    if (watching) void reconnect().then(schedule);
    else forgetNetwork();
    checkUserSoon();
  }

  function checkUserSoon(): void {
    clearTimeout(userTimer);
    userTimer = setTimeout(() => {
      const { offline, tokenRejected } = linkStore.getState();
      if (watching && offline) checkUserSoon();
      else if (watching && !tokenRejected) void refreshUser();
    }, timings.userCheck);
  }

  const stops = [
    stopWatchingStrays,
    onNetworkChange(lookAgain),
    onForegroundChange((inForeground) => {
      watching = inForeground;
      lookAgain();
    }),
    linkStore.subscribe((link, before) => link.offline !== before.offline && schedule()),
  ];
  lookAgain();

  return () => {
    watching = false;
    [timer, userTimer].forEach(clearTimeout);
    stops.forEach((stop) => stop());
  };
}
