import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type Trigger,
} from '@notifee/react-native';
import type { PushEvent, PushEventHandler, PushMessage, PushService } from '@domain/pushService';
import { readNotificationData } from './notificationData';
import type { PlatformPush, PushContext, PushOptions } from './platformPush';
import { scheduleNotification } from './scheduleNotification';

/** Android can fire an inexact alarm up to an hour late. */
function isOverdue(trigger: Trigger): boolean {
  return trigger.type === TriggerType.TIMESTAMP && trigger.timestamp <= Date.now();
}

/** On Android a cancellation can overtake a later trigger with the same id, and delete it. */
async function cancelMessagesExcept(retainedKeys: string[]): Promise<void> {
  const triggers = await notifee.getTriggerNotifications();
  const dedupeKeys = triggers
    .filter(({ trigger }) => !isOverdue(trigger))
    .map(({ notification }) => readNotificationData(notification, 'dedupeKey'))
    .filter(dedupeKey => dedupeKey !== null);
  await notifee.cancelTriggerNotifications(dedupeKeys.filter(key => !retainedKeys.includes(key)));
}

export function createNotifeePushService(
  options: PushOptions,
  createPlatformPush: (context: PushContext) => PlatformPush,
): PushService {
  const handlers = new Set<PushEventHandler>();
  let scheduledIds: string[] = [];
  const { prepareAlert, handleNotifeeEvent, ...platformMethods } = createPlatformPush({
    ...options,
    emitEvent,
  });

  async function emitEvent(event: PushEvent): Promise<void> {
    await Promise.all([...handlers].map(async handler => handler(event))).catch(reportError);
  }

  function reportError(error: unknown): void {
    options.crashReporter.recordError(error);
  }

  async function handleEvent(event: Event): Promise<void> {
    await handleNotifeeEvent(event);
    const link = readNotificationData(event.detail.notification, 'link');
    if (event.type === EventType.PRESS && link !== null) {
      await emitEvent({ type: 'opened', link });
    }
  }

  async function buildNotification(message: PushMessage): Promise<Notification> {
    const { dedupeKey, link } = message;
    return { ...(await prepareAlert(message)), id: dedupeKey, data: { dedupeKey, link } };
  }

  /** iOS can reject a notification request from an app that has no permission. */
  async function hasPermission(): Promise<boolean> {
    return (await platformMethods.permissionState()) === 'granted';
  }

  async function hasTriggerFired(id: string): Promise<boolean> {
    return scheduledIds.includes(id) && !(await notifee.getTriggerNotificationIds()).includes(id);
  }

  notifee.onForegroundEvent(event => void handleEvent(event).catch(reportError));
  notifee.onBackgroundEvent(event => handleEvent(event).catch(reportError));

  return {
    ...platformMethods,

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async displayMessage(message) {
      if (!(await hasPermission()) || (await hasTriggerFired(message.dedupeKey))) {
        return;
      }
      // The server's copy of a reminder replaces a locally scheduled one that is still pending.
      await notifee.cancelTriggerNotifications([message.dedupeKey]);
      await notifee.displayNotification(await buildNotification(message));
    },

    async scheduleMessages(messages) {
      await cancelMessagesExcept(messages.map(({ dedupeKey }) => dedupeKey));
      if (await hasPermission()) {
        for (const message of messages) {
          const delayMs = Date.parse(message.dueAt) - options.getCurrentTime();
          await scheduleNotification(await buildNotification(message), delayMs);
        }
      }
      scheduledIds = await notifee.getTriggerNotificationIds();
    },
  };
}
