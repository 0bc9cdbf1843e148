import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

export const JOB_CONCURRENCY = 8;

const QUEUE_POLL_INTERVAL_MS = 250;
const RESTART_DELAY_MS = 1_000;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

interface QueueWorkerOptions {
  pool: pg.Pool;
  logger: Logger;
  taskList: TaskList;
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(
    () => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message),
  );
}

function startRunner({ pool, logger, taskList }: QueueWorkerOptions) {
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: QUEUE_POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    // An unbatched completion is never awaited, so its failure would be an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: createWorkerLogger(logger),
    taskList,
  });
}

/**
 * Runs queued jobs until `signal` aborts, and resolves when the last one has ended. A runner shuts
 * down for good if PostgreSQL fails to record one completed job, so a new runner replaces it.
 */
export async function runQueueWorker(
  options: QueueWorkerOptions,
  signal: AbortSignal,
): Promise<void> {
  const runnerExits: Promise<void>[] = [];
  while (!signal.aborted) {
    try {
      const runner = await startRunner(options);
      runnerExits.push(runner.promise);
      await once(runner.events, 'pool:gracefulShutdown', { signal }).catch(() => runner.stop());
    } catch (error) {
      options.logger.warn({ err: error }, 'Job runner could not start');
      await sleep(RESTART_DELAY_MS);
    }
  }
  await Promise.all(runnerExits);
}
