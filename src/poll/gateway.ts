import { notifier, type Permission } from '@/device/notifier';
import { scheduler } from '@/device/scheduler';

/** What the poll needs of the device. */
export interface NotificationGateway {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Replaces the notification that has the same key, if it is still showing. */
  post(title: string, body: string, deepLink: string, key: string): Promise<void>;
  /** Null stops the poll. */
  schedulePoll(minutes: number | null): Promise<void>;
}

export const deviceGateway: NotificationGateway = {
  permission: notifier.permission,
  requestPermission: notifier.requestPermission,
  post: (title, body, deepLink, key) => notifier.post({ title, body, deepLink, key }),
  schedulePoll: scheduler.schedule,
};
