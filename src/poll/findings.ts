import type { LocalNotification } from '@/device/notifier';
import type { Preferences } from '@/domain/preferences';

export interface News {
  type: Extract<keyof Preferences, `notify${string}`>;
  message: LocalNotification;
  /** Records that it has been posted, so that a run cut short does not post it again. */
  remember(): void;
}

/** What one source has that is new. */
export interface Findings {
  news: News[];
  /** Moves the source's cursor, once all its news is out. */
  finish(): void;
}

/** Allows for two clocks that are both right. */
const CLOCK_SLACK_SECONDS = 2;

/**
 * The first second after setup, if the newest row is from after it. A baseline can be late, as when
 * the app was closed at once. The phone's clock is believed only if that row falls between setup and now.
 */
export function missedSince(addedAt: string, newest: number): number | null {
  const afterSetup = Math.floor(Date.parse(addedAt) / 1000) + 1;
  return newest >= afterSetup && newest <= Date.now() / 1000 + CLOCK_SLACK_SECONDS ? afterSetup : null;
}
