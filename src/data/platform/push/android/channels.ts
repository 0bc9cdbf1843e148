import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from '@notifee/react-native';
import type { NotificationFormatter } from '@domain/notificationFormatter';
import { ALERT_CATEGORIES } from '@domain/pushService';

/** Idempotent. Android ignores later changes to a channel's importance and sound. */
export function createChannels(formatter: NotificationFormatter): Promise<void> {
  const alertChannels = ALERT_CATEGORIES.map((category): AndroidChannel => ({
    id: category,
    name: formatter.formatChannelName(category),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  }));
  const scoreCardChannel: AndroidChannel = {
    id: 'scoreCard',
    name: formatter.formatChannelName('scoreCard'),
    // The lock screen hides a LOW channel by default, so this one is silenced by having no sound.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  };
  return notifee.createChannels([...alertChannels, scoreCardChannel]);
}
