import type { Logger } from 'pino';
import type { Database } from '../../db/database.js';
import type { Clock } from '../../domain/clock.js';
import type { Cadence } from '../../domain/ingestion/cadence.js';
import type { Feed } from '../../feed/feed.js';
import type { SeasonStore } from './seasonStore.js';

/** The dependencies of every service that reads the feed. */
export interface IngestionContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  feed: Feed;
  cadence: Cadence;
  seasonStore: SeasonStore;
}

/** For a request whose failure must not stop the work around it. */
export async function tolerateFailure<Result>(
  request: Promise<Result>,
  logger: Logger,
): Promise<Result | 'failed'> {
  try {
    return await request;
  } catch (error) {
    const isCancelledByShutdown = error instanceof Error && error.name === 'AbortError';
    logger[isCancelledByShutdown ? 'debug' : 'warn']({ err: error }, 'Feed read failed');
    return 'failed';
  }
}
