import type pg from 'pg';
import type { Job } from '../src/jobs/job.js';
import type { Server } from '../src/server.js';
import { createNotificationBarrier } from './notificationBarrier.js';

/** Takes the job runner's advisory lock, but waits for a run in progress instead of skipping. */
async function runAfterActiveRun(pool: pg.Pool, job: Job) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [job.name]);
    await job.runOnce(new AbortController().signal);
  } finally {
    await client.query('select pg_advisory_unlock_all()');
    client.release();
  }
}

/** Returns a function that runs every job in order, ahead of the server's own schedule. */
export function createImmediateJobRunner({ jobs, infrastructure }: Server) {
  const { pool, logger } = infrastructure;
  const waitForNotifications = createNotificationBarrier(infrastructure);

  return async function runJobs() {
    for (const job of jobs) {
      try {
        await runAfterActiveRun(pool, job);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'Job failed');
      }
      await waitForNotifications();
    }
  };
}
