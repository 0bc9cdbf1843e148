import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Job } from './job.js';

const JOB_CONCURRENCY = 8;
const QUEUE_POLL_INTERVAL_MS = 250;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

/** One connection per running job's advisory lock, one for LISTEN and two for queue queries. */
export const JOB_POOL_SIZE = JOB_CONCURRENCY + 3;

/** PostgreSQL releases a session lock when its process dies, unlike graphile-worker's 4-hour job lock. */
async function runWithAdvisoryLock(pool: pg.Pool, lockName: string, task: () => Promise<void>) {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isAcquired"',
      [lockName],
    );
    if (rows[0]?.isAcquired) {
      try {
        await task();
      } finally {
        await client.query('select pg_advisory_unlock(hashtext($1))', [lockName]);
      }
    }
  } finally {
    client.release();
  }
}

export function createJobRunner(jobs: Job[], pool: pg.Pool, logger: Logger) {
  const shutdownController = new AbortController();
  const timers: NodeJS.Timeout[] = [];
  let runner: Runner | undefined;

  /** A failure is logged and not retried: the next interval is the retry. */
  async function runJob(job: Job) {
    const task = () => job.runOnce(shutdownController.signal);
    try {
      await (job.isExclusive ? runWithAdvisoryLock(pool, job.name, task) : task());
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }

  /** Every process derives the same job key for an interval, so the queue holds the run once. */
  async function enqueueNextRun({ name, intervalMs }: Job) {
    const runAtMs = (Math.floor(Date.now() / intervalMs) + 1) * intervalMs;
    try {
      await runner?.addJob(
        name,
        {},
        {
          jobKey: `${name}:${runAtMs}`,
          jobKeyMode: 'unsafe_dedupe',
          runAt: new Date(runAtMs),
          maxAttempts: 1,
        },
      );
    } catch (error) {
      logger.warn({ err: error, job: name }, 'Job could not be enqueued');
    }
  }

  return {
    async start() {
      runner = await run({
        pgPool: pool,
        concurrency: JOB_CONCURRENCY,
        pollInterval: QUEUE_POLL_INTERVAL_MS,
        noHandleSignals: true,
        parsedCronItems: [],
        // Batched completions are retried and flushed by stop(); unbatched ones are never awaited.
        preset: { worker: { completeJobBatchDelay: 0 } },
        logger: new WorkerLogger(
          () => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message),
        ),
        taskList: Object.fromEntries(jobs.map(job => [job.name, () => runJob(job)])),
      });
      for (const job of jobs) {
        await runner.addJob(job.name, {}, { maxAttempts: 1 });
        await enqueueNextRun(job);
        // Two attempts per interval, so that timer drift cannot skip one.
        timers.push(setInterval(() => void enqueueNextRun(job), job.intervalMs / 2));
      }
    },

    /** Rejects if graphile-worker stops by itself, as it does after minutes without PostgreSQL. */
    watchForFailure: () =>
      new Promise<never>((_resolve, reject) => {
        runner?.events.once('stop', () => {
          if (!shutdownController.signal.aborted) {
            reject(new Error('The job runner stopped after repeated PostgreSQL errors'));
          }
        });
      }),

    async stop() {
      timers.forEach(clearInterval);
      shutdownController.abort();
      await runner?.stop();
    },
  };
}
