import type { Notification } from '@notifee/react-native';

/** Notifee also exposes the custom keys of a remote alert's payload as `data`. */
export function readNotificationData(
  notification: Notification | undefined,
  key: 'link' | 'dedupeKey' | 'windowId',
): string | null {
  const value = notification?.data?.[key];
  return typeof value === 'string' ? value : null;
}
