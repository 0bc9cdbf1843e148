import { setTimeout as sleep } from 'node:timers/promises';
import { remove } from 'es-toolkit';
import { ApplicationError } from '../domain/errors.js';
import {
  REQUEST_PRIORITIES,
  type RequestAllowance,
  type RequestPriority,
} from '../domain/ingestion/requestAllowance.js';

const CLAIM_RETRY_DELAY_MS = 50;
const MAX_WAIT_MS = 8_000;
const MAX_UNKNOWN_ID_BACKLOG_SECONDS = 3;
const USER_PRIORITIES: readonly RequestPriority[] = ['user', 'unknownId'];

interface Waiter {
  priority: RequestPriority;
  expiresAtMs: number;
  resolve(): void;
  reject(error: unknown): void;
}

interface RequestQueueDependencies {
  allowances: Record<RequestPriority, RequestAllowance>;
  shutdownSignal: AbortSignal;
  /** Resolves to the number of permits granted, from 0 to `requestedCount`. */
  claimPermits: (priority: RequestPriority, requestedCount: number) => Promise<number>;
}

export type RequestQueue = ReturnType<typeof createRequestQueue>;

/** Holds this process's upstream requests until the shared rate limit admits them. */
export function createRequestQueue({
  allowances,
  shutdownSignal,
  claimPermits,
}: RequestQueueDependencies) {
  const waiters: Waiter[] = [];
  let isDraining = false;

  function listWaiters(priority: RequestPriority): Waiter[] {
    return waiters.filter(waiter => waiter.priority === priority);
  }

  /** Resolves to false if the rate limit refused a waiter. */
  async function admitWaiters(priority: RequestPriority): Promise<boolean> {
    const candidates = listWaiters(priority);
    if (candidates.length === 0) {
      return true;
    }
    const grantedCount = await claimPermits(priority, candidates.length);
    const admitted = new Set(candidates.slice(0, grantedCount));
    remove(waiters, waiter => admitted.has(waiter)).forEach(waiter => waiter.resolve());
    return grantedCount === candidates.length;
  }

  function rejectExpiredWaiters() {
    for (const waiter of remove(waiters, ({ expiresAtMs }) => expiresAtMs <= performance.now())) {
      waiter.reject(
        new ApplicationError('feedUnavailable', `No feed request permit within ${MAX_WAIT_MS} ms`),
      );
    }
  }

  /** A user's request that is in progress at shutdown is still answered. */
  function rejectBackgroundWaiters() {
    for (const waiter of remove(waiters, ({ priority }) => !USER_PRIORITIES.includes(priority))) {
      waiter.reject(shutdownSignal.reason);
    }
  }

  function rejectAll(error: unknown) {
    waiters.splice(0).forEach(waiter => waiter.reject(error));
  }

  async function runAdmissionRound() {
    if (shutdownSignal.aborted) {
      rejectBackgroundWaiters();
    }
    const outcomes: boolean[] = [];
    for (const priority of REQUEST_PRIORITIES) {
      outcomes.push(await admitWaiters(priority));
    }
    if (outcomes.includes(false)) {
      rejectExpiredWaiters();
      await sleep(CLAIM_RETRY_DELAY_MS);
    }
  }

  async function drainQueue() {
    isDraining = true;
    while (waiters.length > 0) {
      await runAdmissionRound().catch(rejectAll);
    }
    isDraining = false;
  }

  return {
    async acquirePermit(priority: RequestPriority): Promise<void> {
      const maxBacklog = allowances.unknownId.maxOwnCount * MAX_UNKNOWN_ID_BACKLOG_SECONDS;
      if (priority === 'unknownId' && listWaiters(priority).length >= maxBacklog) {
        throw new ApplicationError('rateLimited', 'Too many requests for unknown ids');
      }
      await new Promise<void>((resolve, reject) => {
        waiters.push({ priority, expiresAtMs: performance.now() + MAX_WAIT_MS, resolve, reject });
        if (!isDraining) {
          void drainQueue();
        }
      });
    },
  };
}
