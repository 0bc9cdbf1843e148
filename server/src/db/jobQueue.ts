import { sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Runs the job named `jobName` ahead of its interval. Inside a transaction, it runs after the commit. */
export async function triggerJob(database: Database, jobName: string): Promise<void> {
  await database.execute(sql`select graphile_worker.add_job(${jobName}, max_attempts := 1)`);
}
