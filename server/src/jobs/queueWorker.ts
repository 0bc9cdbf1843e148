import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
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

async function runUntilFailureOrAbort(options: QueueWorkerOptions, signal: AbortSignal) {
  const runner = await startRunner(options);
  const failure = new Promise(resolve =>
    runner.events.once('pool:fatalError', resolve).once('worker:getJob:error', resolve),
  );
  await Promise.race([failure, once(runner.events, 'stop', { signal }).catch(noop)]);
  // A failed runner stops, but its promise may never settle.
  await Promise.race([failure, runner.stop()]);
}

/**
 * Runs queued jobs until `signal` aborts, with a new runner after every PostgreSQL error. A
 * graphile-worker runner shuts down for good when it cannot record a completed job, and never
 * gets a job if its first fetch fails.
 */
export async function runQueueWorker(
  options: QueueWorkerOptions,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runUntilFailureOrAbort(options, signal);
    } catch (error) {
      options.logger.warn({ err: error }, 'Job runner failed');
    }
    await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(noop);
  }
}
