import { lte, sql, sum } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { RequestAllowance, RequestPriority } from '../domain/ingestion/requestAllowance.js';
import type { Database } from './database.js';
import { feedRequestGrants as grants } from './schema/seasons.js';
import { acquireTransactionLock } from './transactionLock.js';

/** One second, plus a margin for the varying delay between a permit and its request's arrival. */
export const PERMIT_LIFETIME = '1.1 seconds';

/**
 * Resolves to the number of requests granted. The window slides, because a fixed one admits twice
 * the limit across its boundary. It uses PostgreSQL's clock: upstream counts in real time.
 */
export function claimRequestPermits(
  database: Database,
  priority: RequestPriority,
  requestedCount: number,
  { maxTotalCount, maxOwnCount }: RequestAllowance,
): Promise<number> {
  return database.transaction(async transaction => {
    await acquireTransactionLock(transaction, 'feedRequestGrants');
    await transaction
      .delete(grants)
      .where(lte(grants.grantedAt, sql`clock_timestamp() - ${PERMIT_LIFETIME}::interval`));
    const counts = await transaction
      .select({ priority: grants.priority, requestCount: sum(grants.requestCount).mapWith(Number) })
      .from(grants)
      .groupBy(grants.priority);
    const totalCount = sumBy(counts, row => row.requestCount);
    const ownCount = counts.find(row => row.priority === priority)?.requestCount ?? 0;
    const requestCount = Math.min(
      requestedCount,
      maxTotalCount - totalCount,
      maxOwnCount - ownCount,
    );
    if (requestCount <= 0) {
      return 0;
    }
    await transaction
      .insert(grants)
      .values({ grantedAt: sql`clock_timestamp()`, priority, requestCount });
    return requestCount;
  });
}
