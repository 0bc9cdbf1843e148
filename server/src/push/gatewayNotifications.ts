import type { LoggedAlert } from '../domain/alerts/delivery.js';
import type { GatewayNotification } from './gatewayClient.js';
import type { PushToken } from './pushSender.js';

export function buildAlertNotification(
  token: PushToken,
  alert: LoggedAlert,
  bundleId: string,
): GatewayNotification {
  const { id, kind, category, dedupeKey, link } = alert;
  const sharedFields = {
    title: alert.title,
    message: alert.body,
    priority: 'high',
    sound: 'default',
    collapse_id: dedupeKey,
    expiration: Math.floor(Date.parse(alert.expiresAt) / 1000),
    data: { id, kind, category, dedupeKey, link },
  };
  // On Android the gateway reads `topic` as a broadcast audience, so it must be absent.
  if (token.platform === 'android') {
    return { tokens: [token.value], platform: 2, ...sharedFields };
  }
  return {
    tokens: [token.value],
    platform: 1,
    topic: bundleId,
    push_type: 'alert',
    'thread-id': category,
    [token.environment]: true,
    ...sharedFields,
  };
}
