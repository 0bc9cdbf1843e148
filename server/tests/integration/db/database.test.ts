import { sql } from 'drizzle-orm';
import { attemptAsync } from 'es-toolkit';
import type pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isConnectionFailure } from '../../../src/db/connectionErrors.js';
import { createDatabase, createPool, type Database } from '../../../src/db/database.js';
import { createLogger } from '../../../src/logger.js';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase.js';

let testDatabase: TestDatabase;
let pool: pg.Pool;
let database: Database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  pool = createPool(testDatabase.url, 1, createLogger('silent'));
  database = createDatabase(pool);
});
afterAll(async () => {
  await pool.end();
  await testDatabase.drop();
});

describe('a transaction', () => {
  it('frees its pool slot when the connection ends before BEGIN', async () => {
    pool.once('acquire', (client: pg.Client) => void client.end());

    await expect(database.transaction(() => Promise.resolve())).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
  });
});

describe('a failed query', () => {
  it('is a connection failure when its session is terminated', async () => {
    const [error] = await attemptAsync(() =>
      database.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    expect(isConnectionFailure(error)).toBe(true);
  });

  it('is no connection failure when its statement is wrong', async () => {
    const [error] = await attemptAsync(() => database.execute(sql`select 1 / 0`));

    expect(error).toBeInstanceOf(Error);
    expect(isConnectionFailure(error)).toBe(false);
  });
});
