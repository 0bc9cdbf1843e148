import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { tolerateFailure, type IngestionContext } from './ingestionContext.js';

const MAX_WAIT_MS = 3_000;
const MAX_TRACKED_FAILURE_COUNT = 20_000;

/** Refreshes of data that has a stored copy, which is served if the feed fails or is slow. */
export function createBackgroundRefreshes(
  { clock, logger, cadence }: IngestionContext,
  maxConcurrency: number,
) {
  const waitsByKey = new Map<string, Promise<void>>();
  const retryTimesByKey = new LRUCache<string, number>({ max: MAX_TRACKED_FAILURE_COUNT });

  function canStart(key: string): boolean {
    const isRetryDue = clock.now().getTime() >= (retryTimesByKey.get(key) ?? 0);
    return isRetryDue && !waitsByKey.has(key) && waitsByKey.size < maxConcurrency;
  }

  async function completeRefresh(key: string, refresh: () => Promise<void>) {
    if ((await tolerateFailure(refresh(), logger)) === 'failed') {
      retryTimesByKey.set(key, clock.now().getTime() + cadence.livePollMs);
    }
    waitsByKey.delete(key);
  }

  return {
    /** Resolves when the refresh of `key` ends, is skipped, or has run for MAX_WAIT_MS. Never rejects. */
    async runRefresh(key: string, refresh: () => Promise<void>): Promise<void> {
      if (canStart(key)) {
        const timeout = sleep(MAX_WAIT_MS, undefined, { ref: false });
        waitsByKey.set(key, Promise.race([completeRefresh(key, refresh), timeout]));
      }
      await waitsByKey.get(key);
    },
  };
}
