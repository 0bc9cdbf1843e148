import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { accounts, sessions } from '../src/db/schema/accounts.js';
import { devices } from '../src/db/schema/devices.js';
import { profiles, teamLinks, watchItems } from '../src/db/schema/profiles.js';

const USER_TABLES = [accounts, sessions, devices, profiles, teamLinks, watchItems];

/**
 * Empties every table except the users' own. Each dev start rewinds the clock or changes the feed,
 * so stored scores would make the feed look stale and logged alerts would suppress new ones.
 */
export async function resetGameData(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [USER_TABLES.map(getTableName)],
  );
  await pool.query(`truncate ${rows.map(row => pg.escapeIdentifier(row.tablename)).join(', ')}`);
}
