import notifee, { EventType, type Event } from '@notifee/react-native';
import { readNotificationData } from '../notificationData';
import type { PlatformPush, PushContext } from '../platformPush';
import { scheduleNotification } from '../scheduleNotification';
import { createChannels } from './channels';
import { buildAlert, buildKickoffNotice, DISMISS_ACTION_ID, KICKOFF_ID } from './notifications';
import { getPermissionState, requestPermission } from './permission';
import { createScoreCard } from './scoreCard';

/** The server has no card until the feed reports the kickoff. */
const KICKOFF_REPORT_DELAY_MS = 3 * 60_000;

function findDismissedWindowId({ type, detail }: Event): string | null {
  const isDismissal = type === EventType.DISMISSED || detail.pressAction?.id === DISMISS_ACTION_ID;
  return isDismissal ? readNotificationData(detail.notification, 'windowId') : null;
}

function isKickoff({ type, detail }: Event): boolean {
  return type === EventType.DELIVERED && detail.notification?.id === KICKOFF_ID;
}

export function createAndroidPush(context: PushContext): PlatformPush {
  const { notificationFormatter: formatter, getCurrentTime, emitEvent } = context;
  const scoreCard = createScoreCard(context);

  return {
    // Alerts reach Android through the server's socket, so there is no token.
    async register() {
      await createChannels(formatter);
      return null;
    },

    permissionState: getPermissionState,
    requestPermission,
    openSettings: () => notifee.openNotificationSettings(),

    async prepareAlert(message) {
      await createChannels(formatter);
      return buildAlert(message);
    },

    async handleNotifeeEvent(event) {
      const windowId = findDismissedWindowId(event);
      if (windowId !== null) {
        await scoreCard.dismissWindow(windowId);
        await emitEvent({ type: 'liveActivityDismissed', windowId });
      } else if (isKickoff(event)) {
        await emitEvent({ type: 'liveActivityDue' });
      }
    },

    async getInitialLink() {
      const initialNotification = await notifee.getInitialNotification();
      return readNotificationData(initialNotification?.notification, 'link');
    },

    async scheduleLiveActivity(startsAt) {
      if (startsAt === null) {
        await notifee.cancelTriggerNotifications([KICKOFF_ID]);
        return;
      }
      await createChannels(formatter);
      const delayMs = Date.parse(startsAt) + KICKOFF_REPORT_DELAY_MS - getCurrentTime();
      await scheduleNotification(buildKickoffNotice(formatter.formatKickoff()), delayMs);
    },

    startLiveActivity: scoreCard.setCard,
    updateLiveActivity: scoreCard.setCard,
    endLiveActivity: scoreCard.setCard,
  };
}
