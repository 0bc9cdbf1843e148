import { fileURLToPath } from 'node:url';
import { DrizzleQueryError } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { buildConnectionConfig } from './database.js';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
const JOURNAL_TABLE = 'drizzle.__drizzle_migrations';

async function runWithConnection<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(buildConnectionConfig(databaseUrl));
  try {
    await client.connect();
  } catch (cause) {
    // A host name with several addresses fails with an AggregateError that has no message.
    const reason = String(cause instanceof AggregateError ? cause.errors : cause);
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Check DATABASE_URL.`,
      { cause },
    );
  }
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Resolves to 0 if the database has never been migrated. */
async function readLatestMigrationTime(client: pg.Client): Promise<number> {
  const journal = await client.query('select where to_regclass($1) is not null', [JOURNAL_TABLE]);
  if (journal.rowCount === 0) {
    return 0;
  }
  const { rows } = await client.query<{ max: string | null }>(
    `select max(created_at) from ${JOURNAL_TABLE}`,
  );
  return Number(rows[0]?.max ?? 0);
}

/** Drizzle's message quotes the statement and omits PostgreSQL's reason. */
function throwMigrationError(cause: unknown): never {
  const reason = cause instanceof DrizzleQueryError ? cause.cause : cause;
  throw new Error(`Migration failed and was rolled back (${String(reason)})`, { cause });
}

/** Applies the pending application and graphile-worker migrations. Concurrent calls run in turn. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async client => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATION_CONFIG).catch(throwMigrationError);
    await runMigrations({ connectionString: databaseUrl });
  });
}

/** Accepts a newer schema, so that the previous release can restart during an upgrade. */
export async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const latestTime = await runWithConnection(databaseUrl, readLatestMigrationTime);
  if (readMigrationFiles(MIGRATION_CONFIG).some(file => file.folderMillis > latestTime)) {
    throw new Error(
      'The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.',
    );
  }
}
