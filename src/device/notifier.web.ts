import type { notifier as phoneNotifier, Permission } from './notifier';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(deepLink: string) => void>();

async function permission(): Promise<Permission> {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

async function dismiss(key: string): Promise<void> {
  shown.get(key)?.close();
  shown.delete(key);
}

export const notifier: typeof phoneNotifier = {
  permission,
  requestPermission: () => Notification.requestPermission().then(permission),
  openSettings: async () => false,

  async post({ key, title, body, deepLink }) {
    // A browser would swap a notification with the same tag without alerting.
    await dismiss(key);
    const notification = new Notification(title, { body, tag: key, data: { deepLink } });
    notification.onclick = () => {
      window.focus();
      void dismiss(key);
      tapListeners.forEach((listener) => listener(deepLink));
    };
    shown.set(key, notification);
  },

  dismiss,
  showing: async () => [...shown.keys()],
  dismissAll: async () => void (await Promise.all([...shown.keys()].map(dismiss))),

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
