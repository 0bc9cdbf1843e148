import { retry } from 'es-toolkit';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/draftside';
const MAINTENANCE_DATABASE = 'postgres';

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${String(cause)}). Start PostgreSQL ` +
        `and set DATABASE_URL to a role that can create databases, for example ${DEFAULT_DATABASE_URL}`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`;
  // Only a superuser can force out an autovacuum worker; any other role must wait for it.
  await retry(() => runMaintenanceQuery(databaseUrl, statement), { retries: 10, delay: 500 });
}
