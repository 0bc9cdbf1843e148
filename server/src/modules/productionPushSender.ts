import { createGatewayClient } from '../push/gatewayClient.js';
import type { PushSender } from '../push/pushSender.js';
import { createRoutingPushSender } from '../push/routingPushSender.js';
import { createSocketRelay } from '../services/delivery/socketRelay.js';
import type { Infrastructure } from './infrastructure.js';

export function createPushSender({ config, clock, logger, database }: Infrastructure): PushSender {
  const socketRelay = createSocketRelay(database, logger);
  const gatewayUrl = config.PUSH_GATEWAY_URL;
  return createRoutingPushSender({
    sendToSockets: (deviceId, alert) =>
      socketRelay.relayMessage({ deviceId, id: alert.id, message: { type: 'alert', alert } }),
    gateway: gatewayUrl === undefined ? undefined : createGatewayClient(gatewayUrl, clock, logger),
    bundleId: config.IOS_BUNDLE_ID,
  });
}
