import { sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Waits for the advisory lock `lockName` and holds it until the transaction ends. */
export async function acquireTransactionLock(
  transaction: Database,
  lockName: string,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
