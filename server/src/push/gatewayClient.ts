import DataLoader from 'dataloader';
import { countBy } from 'es-toolkit';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Clock } from '../domain/clock.js';
import { classifyGatewayError, isConfigurationError } from './gatewayErrors.js';
import type { SendOutcome } from './pushSender.js';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 10_000;
const PAUSE_MS = 15_000;

/** One item of a gorush request, without `notif_id`, which the client assigns. */
export interface GatewayNotification {
  tokens: [string];
  /** 1 is iOS and 2 is Android. */
  platform: 1 | 2;
  [field: string]: unknown;
}

export interface GatewayClient {
  /** Never rejects. Calls made in the same tick are sent as concurrent requests of up to 100. */
  submit(notification: GatewayNotification): Promise<SendOutcome>;
}

const replySchema = z.object({
  logs: z
    .array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() }))
    .nullish(),
});

export function createGatewayClient(baseUrl: string, clock: Clock, logger: Logger): GatewayClient {
  let pausedUntilMs = 0;

  function pauseRequests() {
    pausedUntilMs = clock.now().getTime() + PAUSE_MS;
  }

  /** The gateway answers 200 even when tokens fail, and lists the failures by `notif_id`. */
  function readOutcomes(reply: unknown, notifications: readonly GatewayNotification[]) {
    const failures = (replySchema.parse(reply).logs ?? []).filter(
      log => log.type === 'failed-push',
    );
    const outcomeById = new Map(
      failures.map(failure => [failure.notif_id, classifyGatewayError(failure.error)]),
    );
    const configurationFailure = failures.find(failure => isConfigurationError(failure.error));
    if (configurationFailure) {
      logger.error({ reason: configurationFailure.error }, 'Push gateway is misconfigured');
      pauseRequests();
    } else if (failures.length > 0) {
      // The error texts are not logged: a connection error quotes a URL that holds the token.
      const outcomeCounts = countBy([...outcomeById.values()], outcome => outcome);
      logger.warn({ outcomeCounts }, 'Push gateway reported failures');
    }
    return notifications.map((_, index) => outcomeById.get(String(index)) ?? 'accepted');
  }

  async function postBatch(notifications: readonly GatewayNotification[]): Promise<SendOutcome[]> {
    const response = await fetch(`${baseUrl}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        notifications: notifications.map((item, index) => ({ notif_id: String(index), ...item })),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) {
      return readOutcomes(await response.json(), notifications);
    }
    await response.body?.cancel();
    logger.error({ status: response.status }, 'Push gateway refused a request');
    return notifications.map(() => (response.status === 400 ? 'rejected' : 'retryable'));
  }

  async function sendBatch(notifications: readonly GatewayNotification[]): Promise<SendOutcome[]> {
    if (clock.now().getTime() < pausedUntilMs) {
      return notifications.map(() => 'retryable');
    }
    try {
      return await postBatch(notifications);
    } catch (error) {
      logger.warn({ err: error }, 'Push gateway request failed');
      // Waiting for a hung gateway on every batch would also delay the WebSocket deliveries.
      if (error instanceof Error && error.name === 'TimeoutError') {
        pauseRequests();
      }
      return notifications.map(() => 'retryable');
    }
  }

  const loader = new DataLoader(sendBatch, {
    cache: false,
    maxBatchSize: MAX_NOTIFICATIONS_PER_REQUEST,
  });
  return { submit: notification => loader.load(notification) };
}
