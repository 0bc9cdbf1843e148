import pg from 'pg';
import { getDatabaseName, runMaintenanceQuery } from '../../../dev/databaseAdmin.js';
import { createPool } from '../../../src/db/database.js';
import { createLogger } from '../../../src/logger.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { waitUntil } from './waitUntil.js';

const POOL_SIZE = 3;
/** Distinguishes the test's own connections from the server's. */
const APPLICATION_NAME = 'fault-test';
const BLOCKED_QUERIES =
  "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Creates a migrated database. Its faults affect no other database and need no superuser. */
export async function createControlledDatabase() {
  const database = await createTestDatabase();
  const controlUrl = new URL(database.url);
  controlUrl.searchParams.set('application_name', APPLICATION_NAME);
  const pool = createPool(controlUrl.href, POOL_SIZE, createLogger('silent'));
  const lockHolders = new Set<pg.PoolClient>();

  async function hasRows(query: string, values: string[] = []): Promise<boolean> {
    const { rowCount } = await pool.query(query, values);
    return rowCount !== 0;
  }

  async function waitForNoRows(query: string) {
    await waitUntil(async () => !(await hasRows(query)));
  }

  function releaseLocks(client: pg.PoolClient) {
    lockHolders.delete(client);
    client.release(true);
  }

  /** Runs `statement` in a transaction that stays open until the lock is released. */
  async function holdLock(statement: string) {
    const client = await pool.connect();
    lockHolders.add(client);
    await client.query(`begin; ${statement}`);
    return { release: () => releaseLocks(client) };
  }

  /** Waits until a query that matches the regular expression `pattern` is waiting for a lock. */
  async function waitForBlockedQuery(pattern: string) {
    await waitUntil(() => hasRows(`select from ${BLOCKED_QUERIES} and query ~ $1`, [pattern]));
  }

  async function cancelBlockedQueries() {
    await waitForNoRows(`select pg_cancel_backend(pid) from ${BLOCKED_QUERIES}`);
  }

  async function terminateServerConnections() {
    await pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and usename = current_user and application_name <> $1`,
      [APPLICATION_NAME],
    );
  }

  async function setConnectionsAllowed(isAllowed: boolean) {
    const name = pg.escapeIdentifier(getDatabaseName(database.url));
    await runMaintenanceQuery(
      database.url,
      `alter database ${name} allow_connections ${String(isAllowed)}`,
    );
  }

  async function startOutage() {
    // The pool must hold an open connection before new ones are refused.
    await pool.query('select');
    await setConnectionsAllowed(false);
    await terminateServerConnections();
  }

  return {
    url: database.url,
    runQuery: (query: string) => pool.query(query),
    hasRows,
    waitForNoRows,
    holdLock,
    waitForBlockedQuery,
    cancelBlockedQueries,
    terminateServerConnections,
    startOutage,
    endOutage: () => setConnectionsAllowed(true),
    drop: async () => {
      lockHolders.forEach(releaseLocks);
      await pool.end();
      await database.drop();
    },
  };
}
