import { Counter } from 'prom-client';
import { claimRequestPermits } from '../db/feedRequestRepository.js';
import type { Cadence } from '../domain/ingestion/cadence.js';
import { computeRequestAllowances } from '../domain/ingestion/requestAllowance.js';
import { createFeed } from '../feed/feed.js';
import { createHttpClient } from '../feed/httpClient.js';
import { createRequestQueue } from '../feed/requestQueue.js';
import type { Infrastructure } from './infrastructure.js';

const REQUEST_TIMEOUT_MS = 6_000;

/** Both feed hosts behind the shared rate limit. `shutdownSignal` cancels background requests. */
export function createFeedClient(
  { config, clock, database, metrics }: Infrastructure,
  cadence: Cadence,
  shutdownSignal: AbortSignal,
) {
  const allowances = computeRequestAllowances(
    config.FEED_REQUESTS_PER_SECOND,
    config.TEAM_INDEX_REQUESTS_PER_SECOND,
  );
  const requestQueue = createRequestQueue({
    allowances,
    shutdownSignal,
    claimPermits: (priority, requestedCount) =>
      claimRequestPermits(database, priority, requestedCount, allowances[priority]),
  });
  const requestCounter = new Counter({
    name: 'draftside_upstream_requests_total',
    help: 'Requests that this process sent to the feed',
    labelNames: ['priority', 'outcome'],
    registers: [metrics],
  });
  const createHostClient = (baseUrl: string) =>
    createHttpClient({
      baseUrl,
      timeoutMs: REQUEST_TIMEOUT_MS,
      clock,
      cadence,
      requestQueue,
      onRequest: (priority, outcome) => requestCounter.inc({ priority, outcome }),
    });

  return createFeed(
    createHostClient(config.DRAFT_FEED_URL),
    createHostClient(config.CLASSIC_FEED_URL),
  );
}
