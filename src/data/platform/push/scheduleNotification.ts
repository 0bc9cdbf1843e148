import notifee, { AlarmType, TriggerType, type Notification } from '@notifee/react-native';

/** Notifee throws if the timestamp is not in the future when it validates the trigger. */
const MINIMUM_DELAY_MS = 1_000;

export async function scheduleNotification(
  notification: Notification,
  delayMs: number,
): Promise<void> {
  if (delayMs < MINIMUM_DELAY_MS) {
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + delayMs,
    // Android: fires in Doze mode and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}
