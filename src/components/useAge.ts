import { useSyncExternalStore } from 'react';

import { relativeTime } from '@/locales/time';

const MINUTE = 60_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = 0;

function tick(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function onEachMinute(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(tick, MINUTE);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** "5 min ago", kept true in a row that stays mounted. */
export function useAge(moment: string | number): string {
  useSyncExternalStore(onEachMinute, () => now);
  return relativeTime(moment);
}
