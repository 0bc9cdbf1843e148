import type { LoggedAlert } from '../domain/alerts/delivery.js';
import { isSocketAddress } from '../domain/devices/device.js';
import type { GatewayClient } from './gatewayClient.js';
import { buildAlertNotification } from './gatewayNotifications.js';
import type { PushSender, SendOutcome } from './pushSender.js';

/** Keeps a push under Apple's 4,096 bytes. The inbox holds the full text. */
const MAX_BODY_LENGTH = 1_000;

interface RoutingPushSenderOptions {
  sendToSockets: (deviceId: string, alert: LoggedAlert) => Promise<SendOutcome>;
  gateway: GatewayClient | undefined;
  bundleId: string;
}

/** Sends to the device's open sockets, and also through the gateway if it has a system token. */
export function createRoutingPushSender(options: RoutingPushSenderOptions): PushSender {
  const { sendToSockets, gateway, bundleId } = options;
  return {
    async send(token, payload, dedupeKey) {
      const alert = { dedupeKey, ...payload, body: payload.body.slice(0, MAX_BODY_LENGTH) };
      const socketOutcome = sendToSockets(token.deviceId, alert);
      if (!gateway || isSocketAddress(token.value)) {
        return socketOutcome;
      }
      const notification = buildAlertNotification(token, alert, bundleId);
      const [gatewayOutcome] = await Promise.all([gateway.submit(notification), socketOutcome]);
      return gatewayOutcome;
    },
  };
}
