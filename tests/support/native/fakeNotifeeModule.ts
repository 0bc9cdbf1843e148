import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';

const AUTHORIZED = 1;
const TRIGGER_NOTIFICATION_TYPE = 2;

function createInitialState() {
  return {
    authorizationStatus: AUTHORIZED,
    statusAfterPrompt: AUTHORIZED,
    isBatteryOptimized: true,
    channels: [] as AndroidChannel[],
    displayed: [] as Notification[],
    triggers: [] as { notification: Notification; trigger: TimestampTrigger }[],
    initialNotification: null as { notification: Notification } | null,
  };
}

/** The system's notification state, as Notifee's native module would leave it. */
export const notificationCenter = createInitialState();

export function resetNotificationCenter(): void {
  Object.assign(notificationCenter, createInitialState());
}

function removeDisplayed(isRemoved: (notification: Notification) => boolean): void {
  notificationCenter.displayed = notificationCenter.displayed.filter(item => !isRemoved(item));
}

function removeTriggers(ids: Notification['id'][]): void {
  notificationCenter.triggers = notificationCenter.triggers.filter(
    ({ notification }) => !ids.includes(notification.id),
  );
}

function getNotificationSettings() {
  return Promise.resolve({ authorizationStatus: notificationCenter.authorizationStatus });
}

/** Sits below Notifee's JavaScript, so its validators check every notification in the tests. */
export const fakeNotifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings,
  getInitialNotification: () => Promise.resolve(notificationCenter.initialNotification),
  getTriggerNotifications: () => Promise.resolve(notificationCenter.triggers),
  getTriggerNotificationIds: () =>
    Promise.resolve(notificationCenter.triggers.map(({ notification }) => notification.id)),
  isBatteryOptimizationEnabled: () => Promise.resolve(notificationCenter.isBatteryOptimized),
  cancelTriggerNotificationsWithIds: removeTriggers,

  requestPermission() {
    notificationCenter.authorizationStatus = notificationCenter.statusAfterPrompt;
    return getNotificationSettings();
  },

  createChannels(channels: AndroidChannel[]) {
    notificationCenter.channels = channels;
  },

  displayNotification(notification: Notification) {
    removeDisplayed(({ id }) => id === notification.id);
    notificationCenter.displayed.push(notification);
    return Promise.resolve();
  },

  createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
    removeTriggers([notification.id]);
    notificationCenter.triggers.push({ notification, trigger });
    return Promise.resolve();
  },

  cancelAllNotificationsWithIds(ids: Notification['id'][], notificationType: number) {
    if (notificationType === TRIGGER_NOTIFICATION_TYPE) {
      removeTriggers(ids);
    } else {
      removeDisplayed(({ id, android }) => ids.includes(id) && !android?.asForegroundService);
    }
  },

  stopForegroundService() {
    removeDisplayed(({ android }) => android?.asForegroundService === true);
  },
};
