import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { createOutageError } from './connectionErrors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 10_000;
/** PostgreSQL then frees the job locks of an unreachable host in 25 s, and not in two hours. */
const SERVER_KEEPALIVE_OPTIONS =
  '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3';
/**
 * The default page cost assumes a spinning disk, and makes a batch of 1,000 keys scan a whole table.
 * No query runs long enough to repay JIT compilation.
 */
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

/** The pool or an open transaction. Every repository function takes one as its first argument. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function buildConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    options: `${SERVER_KEEPALIVE_OPTIONS} ${PLANNER_OPTIONS}`,
  };
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...buildConnectionConfig(databaseUrl), max: poolSize });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

function wrapClient(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabase(pool: pg.Pool): Database {
  const database = wrapClient(pool);
  // Drizzle never releases a connection on which BEGIN fails, so drops would exhaust the pool.
  database.transaction = async (task, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw createOutageError(cause);
    });
    try {
      return await wrapClient(client).transaction(task, config);
    } finally {
      client.release();
    }
  };
  return database;
}
