import { randomUUID } from 'node:crypto';
import { phone, type PostedNotification, subscribe } from './phone';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };

export const getPermissionsAsync = async () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
  expires: 'never',
});

export async function requestPermissionsAsync() {
  phone.permissionRequests += 1;
  if (phone.permission === 'undetermined') phone.permission = phone.permissionAnswer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: PostedNotification) {
  const notification = { ...request, identifier: request.identifier ?? randomUUID() };
  phone.posted.push(notification);
  phone.tray.set(notification.identifier, notification);
  return notification.identifier;
}

export const getPresentedNotificationsAsync = async () =>
  [...phone.tray.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (identifier: string) => void phone.tray.delete(identifier);
export const dismissAllNotificationsAsync = async () => phone.tray.clear();
export const setNotificationChannelAsync = async (id: string, channel: unknown) =>
  void phone.channels.set(id, channel);
export const setNotificationHandler = (handler: unknown) => void (phone.notificationHandler = handler);

export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);
export const addNotificationResponseReceivedListener = (listener: () => void) => subscribe('tap', listener);
