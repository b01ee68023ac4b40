import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { notificationText } from '@/locales/notifications';

export type Permission = 'granted' | 'askable' | 'denied';

export interface LocalNotification {
  /** A later notification with the same key replaces this one. */
  key: string;
  title: string;
  body: string;
  deepLink: string;
}

const CHANNEL = 'activity';
const onAndroid = Platform.OS === 'android';

// Android 13 reports "denied" before it has ever asked, so the status says too little.
const toPermission = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied';

async function createChannel(): Promise<void> {
  if (!onAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: notificationText('channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(): Promise<Permission> {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  /** Resolves to whether there are system settings to open. */
  openSettings: () => Linking.openSettings().then(() => true),

  async post({ key, title, body, deepLink }: LocalNotification): Promise<void> {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, sound: true, data: { deepLink } },
      trigger: onAndroid ? { channelId: CHANNEL } : null,
    });
  },

  dismiss: (key: string) => Notifications.dismissNotificationAsync(key),
  showing: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Hears each tap once, starting with the one that launched the app. Returns the stop function. */
  onTap(listener: (deepLink: string) => void): () => void {
    function hear(response: Notifications.NotificationResponse | null): void {
      const deepLink = response?.notification.request.content.data?.deepLink;
      if (typeof deepLink !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(deepLink);
    }
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
