import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { tolerateFailure } from './ingestionContext.js';

const MAX_WAIT_MS = 3_000;

/** Refreshes of data that has a stored copy, which is served if the feed fails or is slow. */
export function createBackgroundRefreshes(logger: Logger, maxConcurrency: number) {
  const waitsByKey = new Map<string, Promise<unknown>>();

  return {
    /**
     * Starts `refresh` unless one with the same `key` is running or `maxConcurrency` is reached.
     * Resolves when it ends or MAX_WAIT_MS after its start, and never rejects.
     */
    async run(key: string, refresh: () => Promise<void>): Promise<void> {
      if (!waitsByKey.has(key) && waitsByKey.size < maxConcurrency) {
        const completion = tolerateFailure(refresh(), logger).finally(() => waitsByKey.delete(key));
        const timeout = sleep(MAX_WAIT_MS, undefined, { ref: false });
        waitsByKey.set(key, Promise.race([completion, timeout]));
      }
      await waitsByKey.get(key);
    },
  };
}
