import { makeWorkerUtils, type WorkerUtils } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Job } from './job.js';
import { createWorkerLogger, JOB_CONCURRENCY, runQueueWorker } from './queueWorker.js';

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
  const activeRuns = new Set<Promise<void>>();
  let queue: WorkerUtils | undefined;
  let workerExit: Promise<void> | undefined;

  /** A failure is logged and not retried: the next interval is the retry. */
  async function runJob(job: Job) {
    const task = () => job.runOnce(shutdownController.signal);
    const jobRun = job.isExclusive ? runWithAdvisoryLock(pool, job.name, task) : task();
    activeRuns.add(jobRun);
    try {
      await jobRun;
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Job failed');
    } finally {
      activeRuns.delete(jobRun);
    }
  }

  /** Every process derives the same job key for an interval, so the queue holds the run once. */
  async function enqueueNextRun({ name, intervalMs }: Job) {
    const runAtMs = (Math.floor(Date.now() / intervalMs) + 1) * intervalMs;
    try {
      await queue?.addJob(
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
      const taskList = Object.fromEntries(jobs.map(job => [job.name, () => runJob(job)]));
      queue = await makeWorkerUtils({ pgPool: pool, logger: createWorkerLogger(logger) });
      workerExit = runQueueWorker({ pool, logger, taskList }, shutdownController.signal);
      for (const job of jobs) {
        await queue.addJob(job.name, {}, { maxAttempts: 1 });
        await enqueueNextRun(job);
        // Two attempts per interval, so that timer drift cannot skip one.
        timers.push(setInterval(() => void enqueueNextRun(job), job.intervalMs / 2));
      }
    },

    async stop() {
      timers.forEach(clearInterval);
      shutdownController.abort();
      await workerExit;
      await Promise.allSettled(activeRuns);
      await queue?.release();
    },
  };
}
