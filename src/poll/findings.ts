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
