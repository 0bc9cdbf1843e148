import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { LiveCard } from '@domain/liveCard';
import type { PermissionState } from '@domain/pushService';
import { getScoreCardModule } from '../../specs/NativeScoreCard';
import { readNotificationData } from '../notificationData';
import type { PlatformPush, PushContext } from '../platformPush';
import { createApnsRegistration } from './apnsRegistration';

function getPermissionState({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createIosPush(context: PushContext): PlatformPush {
  const scoreCardModule = getScoreCardModule();
  const apnsRegistration = createApnsRegistration(context);
  let initialLink: string | null = null;
  let isInitialLinkConsumed = false;

  /** iOS compares a card's dates with the device's clock, which can differ from the server's. */
  function convertToDeviceTime(instant: string): number {
    return Date.now() + Date.parse(instant) - context.getCurrentTime();
  }

  function serializeCard(card: LiveCard): string {
    return JSON.stringify({
      ...card,
      staleAt: convertToDeviceTime(card.staleAt),
      dismissAt: card.dismissAt === null ? null : convertToDeviceTime(card.dismissAt),
    });
  }

  return {
    async register({ deviceSecret }) {
      await scoreCardModule.setCredential(context.apiUrl, deviceSecret);
      return apnsRegistration.requestToken();
    },

    permissionState: async () => getPermissionState(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionState(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),

    prepareAlert: ({ title, body, category }) =>
      Promise.resolve({ title, body, ios: { sound: 'default', threadId: category } }),

    // Notifee's getInitialNotification omits remote alerts, but every tap is also a PRESS event.
    handleNotifeeEvent({ type, detail }) {
      if (type === EventType.PRESS) {
        initialLink = readNotificationData(detail.notification, 'link');
      }
    },

    getInitialLink() {
      const link = isInitialLinkConsumed ? null : initialLink;
      isInitialLinkConsumed = true;
      return Promise.resolve(link);
    },

    // The server starts the card at kickoff, with the push-to-start token.
    scheduleLiveActivity: () => Promise.resolve(),
    startLiveActivity: (card) => scoreCardModule.showCard(serializeCard(card)),
    updateLiveActivity: (card) => scoreCardModule.showCard(serializeCard(card)),
    endLiveActivity: (finalCard) =>
      finalCard ? scoreCardModule.endCard(serializeCard(finalCard)) : scoreCardModule.removeCards(),
  };
}
