import {
  AndroidForegroundServiceType,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { LiveCard } from '@domain/liveCard';
import type { NotificationChannel, NotificationText } from '@domain/notificationFormatter';
import type { PushMessage } from '@domain/pushService';

export const KICKOFF_ID = 'scoreCard:kickoff';
const KICKOFF_TIMEOUT_MS = 2 * 60 * 60_000;

/** Stopping the service removes its notification asynchronously, so the two cards need two ids. */
const SERVICE_CARD_ID = 'scoreCard:service';
export const STATIC_CARD_ID = 'scoreCard:static';

export const DISMISS_ACTION_ID = 'dismiss';

const ICON_COLOR = '#10B981';
const CARD_COLOR = '#065F46';

/** On Android, Notifee parses all text as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildNotification(
  { title, subtitle, body }: NotificationText,
  channelId: NotificationChannel,
  androidOptions?: NotificationAndroid,
): Notification {
  return {
    title: escapeHtml(title),
    ...(subtitle && { subtitle: escapeHtml(subtitle) }),
    body: escapeHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      visibility: AndroidVisibility.PUBLIC,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
      ...androidOptions,
    },
  };
}

function buildCard(
  { attributes, content }: LiveCard,
  text: NotificationText,
  androidOptions: NotificationAndroid,
): Notification {
  const { winPercent } = content;
  const progress = winPercent === null ? undefined : { max: 100, current: winPercent };
  return {
    ...buildNotification(text, 'scoreCard', { progress, ...androidOptions }),
    data: { link: attributes.link, windowId: attributes.windowId },
  };
}

export function buildAlert(message: PushMessage): Notification {
  return buildNotification(message, message.category, {
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(message.body) },
  });
}

export function buildKickoffNotice(text: NotificationText): Notification {
  const notification = buildNotification(text, 'scoreCard', { timeoutAfter: KICKOFF_TIMEOUT_MS });
  return { ...notification, id: KICKOFF_ID };
}

export function buildServiceCard(card: LiveCard, text: NotificationText, dismissLabel: string): Notification {
  const notification = buildCard(card, text, {
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    ongoing: true,
    autoCancel: false,
    showTimestamp: false,
    colorized: true,
    color: CARD_COLOR,
    // Before Android 14 an ongoing notification cannot be swiped away.
    actions: [{ title: dismissLabel, pressAction: { id: DISMISS_ACTION_ID } }],
  });
  return { ...notification, id: SERVICE_CARD_ID };
}

export function buildStaticCard(
  card: LiveCard,
  text: NotificationText,
  timeoutMs: number,
): Notification {
  const notification = buildCard(card, text, { autoCancel: false, timeoutAfter: timeoutMs });
  return { ...notification, id: STATIC_CARD_ID };
}
