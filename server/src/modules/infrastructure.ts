import type pg from 'pg';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import type { Config } from '../config.js';
import { createDatabase, createPool, type Database } from '../db/database.js';
import { createNotificationListener, type NotificationListener } from '../db/notifications.js';
import type { Clock } from '../domain/clock.js';

/** What every module is built from. Creating it opens no connection. */
export interface Infrastructure {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  notifications: NotificationListener;
  metrics: Registry;
}

export function createInfrastructure(config: Config, clock: Clock, logger: Logger): Infrastructure {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    config,
    clock,
    logger,
    pool,
    database: createDatabase(pool),
    notifications: createNotificationListener(config.DATABASE_URL, logger),
    metrics: new Registry(),
  };
}
