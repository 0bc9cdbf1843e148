import { compact, countBy } from 'es-toolkit';
import {
  claimDueAlerts,
  saveAttemptResults,
  type AttemptResult,
  type ClaimedAlert,
} from '../../db/alertLogRepository.js';
import type { Database } from '../../db/database.js';
import { updateDevicesWithRefusedTokens } from '../../db/deviceRepository.js';
import { getRetryDelayMs } from '../../domain/alerts/delivery.js';
import type { Clock } from '../../domain/clock.js';
import { formatSocketAddress } from '../../domain/devices/device.js';
import type { PushSender, SendOutcome } from '../../push/pushSender.js';
import type { DeliveryMetrics } from './deliveryMetrics.js';

const BATCH_SIZE = 1_000;
const MAX_CONCURRENT_BATCHES = 4;
/** Twice the gateway's request timeout. A killed worker's batch is sent again after this time. */
const LEASE_MS = 20_000;

const TOKEN_REFUSALS = [
  { outcome: 'tokenExpired', deviceChanges: { pushToken: null } },
  { outcome: 'tokenInvalid', deviceChanges: { isPushTokenDisabled: true } },
] as const;

interface Dependencies {
  database: Database;
  clock: Clock;
  pushSender: PushSender;
  metrics: DeliveryMetrics;
}

interface Attempt {
  claim: ClaimedAlert;
  outcome: SendOutcome | 'expired';
}

export type AlertDelivery = ReturnType<typeof createAlertDelivery>;

function isSent({ outcome }: Attempt): boolean {
  return outcome === 'accepted' || outcome === 'relayed';
}

function listAttemptResults(attempts: Attempt[], now: Date): AttemptResult[] {
  const sentAt = now.toISOString();
  return attempts.map(attempt => {
    const { deviceId, attemptCount, alert } = attempt.claim;
    const retryAtMs = now.getTime() + getRetryDelayMs(attemptCount);
    return {
      deviceId,
      dedupeKey: alert.dedupeKey,
      attemptCount,
      wasPushed: attempt.outcome === 'accepted',
      sentAt: isSent(attempt) ? sentAt : null,
      nextAttemptAt: attempt.outcome === 'retryable' ? new Date(retryAtMs).toISOString() : null,
    };
  });
}

export function createAlertDelivery({ database, clock, pushSender, metrics }: Dependencies) {
  let activeLoopCount = 0;

  async function sendAlert(claim: ClaimedAlert, now: Date): Promise<Attempt> {
    const { deviceId, device } = claim;
    const { dedupeKey, ...payload } = claim.alert;
    if (!device || Date.parse(payload.expiresAt) < now.getTime()) {
      return { claim, outcome: 'expired' };
    }
    const token = {
      value: device.pushToken ?? formatSocketAddress(deviceId),
      deviceId,
      platform: device.platform,
      environment: device.pushEnvironment,
    };
    return { claim, outcome: await pushSender.send(token, payload, dedupeKey) };
  }

  async function applyTokenRefusals(attempts: Attempt[], sentAt: Date) {
    for (const { outcome, deviceChanges } of TOKEN_REFUSALS) {
      const refusedAttempts = attempts.filter(attempt => attempt.outcome === outcome);
      const pushTokens = compact(refusedAttempts.map(({ claim }) => claim.device?.pushToken));
      if (pushTokens.length > 0) {
        await updateDevicesWithRefusedTokens(database, { pushTokens, sentAt }, deviceChanges);
      }
    }
  }

  function recordMetrics(attempts: Attempt[], now: Date) {
    for (const [outcome, count] of Object.entries(countBy(attempts, attempt => attempt.outcome))) {
      metrics.attemptCount.inc({ outcome }, count);
    }
    for (const { claim } of attempts.filter(isSent)) {
      metrics.latencySeconds.observe((now.getTime() - Date.parse(claim.alert.createdAt)) / 1000);
    }
  }

  /** No transaction is open during the sends: the lease alone reserves the rows. */
  async function deliverBatch(claims: ClaimedAlert[], claimedAt: Date) {
    const attempts = await Promise.all(claims.map(claim => sendAlert(claim, claimedAt)));
    const finishedAt = clock.now();
    await saveAttemptResults(database, listAttemptResults(attempts, finishedAt));
    await applyTokenRefusals(attempts, claimedAt);
    recordMetrics(attempts, finishedAt);
  }

  async function runDeliveryLoop(signal: AbortSignal) {
    activeLoopCount += 1;
    try {
      while (!signal.aborted) {
        const now = clock.now();
        const leaseEndsAt = new Date(now.getTime() + LEASE_MS);
        const claims = await claimDueAlerts(database, { now, leaseEndsAt, limit: BATCH_SIZE });
        if (claims.length === 0) {
          return;
        }
        await deliverBatch(claims, now);
      }
    } finally {
      activeLoopCount -= 1;
    }
  }

  return {
    /** Overlapping calls share the process's loops, so a burst cannot occupy every job slot. */
    async deliverDueAlerts(signal: AbortSignal): Promise<void> {
      const idleLoopCount = MAX_CONCURRENT_BATCHES - activeLoopCount;
      await Promise.all(Array.from({ length: idleLoopCount }, () => runDeliveryLoop(signal)));
    },
  };
}
