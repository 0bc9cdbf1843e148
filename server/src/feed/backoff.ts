import { LRUCache } from 'lru-cache';
import type { Clock } from '../domain/clock.js';
import type { Cadence } from '../domain/ingestion/cadence.js';

const MAX_TRACKED_PATH_COUNT = 20_000;

/** A failure pauses only its own path, so one broken endpoint stops no other. A 429 pauses the host. */
export function createBackoff(clock: Clock, cadence: Cadence) {
  const failuresByPath = new LRUCache<string, { count: number; retryAtMs: number }>({
    max: MAX_TRACKED_PATH_COUNT,
  });
  let hostRetryAtMs = 0;

  return {
    isPaused(path: string): boolean {
      const retryAtMs = Math.max(hostRetryAtMs, failuresByPath.get(path)?.retryAtMs ?? 0);
      return clock.now().getTime() < retryAtMs;
    },

    recordSuccess(path: string) {
      failuresByPath.delete(path);
    },

    /** The first failure causes no pause; each further one doubles it, up to `maxBackoffMs`. */
    recordFailure(path: string) {
      const previousCount = failuresByPath.get(path)?.count ?? 0;
      const delayMs = Math.min((2 ** previousCount - 1) * cadence.livePollMs, cadence.maxBackoffMs);
      failuresByPath.set(path, {
        count: previousCount + 1,
        retryAtMs: clock.now().getTime() + delayMs,
      });
    },

    recordRateLimit(retryAfterHeader: string | null) {
      const requestedDelayMs = Number(retryAfterHeader) * 1000 || cadence.maxBackoffMs;
      hostRetryAtMs = clock.now().getTime() + Math.min(requestedDelayMs, cadence.maxRetryAfterMs);
    },
  };
}
