import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getConfiguredDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { migrateDatabase } from '../../src/db/migrations.js';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = replaceDatabaseName(
    getConfiguredDatabaseUrl(),
    `draftside_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  await migrateDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
