import { execFile } from 'node:child_process';
import path from 'node:path';
import { beforeEach, describe, expect, inject, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { ALL_PATHS } from '../../dev/feed/feedServer.js';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { getReadinessContract } from '../../src/http/contracts/health.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import { startDeployment, waitUntilReady, type Deployment } from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

const PENDING_MIGRATIONS_MESSAGE =
  'The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.';

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startDeployment();
});

function runUntilExit(entryName: string, overrides: Record<string, string> = {}) {
  const entryPath = path.join(inject('outputDirectory'), entryName);
  const env = { ...deployment.environment, PORT: '0', ...overrides };
  return new Promise<{ exitCode: number | null; message: string }>(resolve => {
    const child = execFile(process.execPath, [entryPath], { env }, (_error, _stdout, stderr) =>
      resolve({ exitCode: child.exitCode, message: stderr.trim() }),
    );
    onTestFinished(() => void child.kill('SIGKILL'));
  });
}

describe('the server exits with one message', () => {
  it('that names every invalid variable', async () => {
    const result = await runUntilExit('main.js', { AUTH_SECRET: 'short', DRAFT_FEED_URL: '' });

    expect(result.exitCode).toBe(1);
    expect(result.message).toMatch(
      /^Invalid environment variables:.*DRAFT_FEED_URL.*AUTH_SECRET$/s,
    );
  });

  it('when PostgreSQL refuses the connection', async () => {
    await deployment.database.startOutage();

    const result = await runUntilExit('main.js');

    expect(result.exitCode).toBe(1);
    expect(result.message).toMatch(/^Cannot connect to PostgreSQL at .*Check DATABASE_URL\.$/);
  });

  it.each([
    ['was never migrated', 'drop schema drizzle cascade'],
    [
      'lacks the newest migration',
      `delete from drizzle.__drizzle_migrations
       where id = (select max(id) from drizzle.__drizzle_migrations)`,
    ],
  ])('when the database %s', async (_description, statement) => {
    await deployment.database.runQuery(statement);

    const result = await runUntilExit('main.js');

    expect(result).toEqual({ exitCode: 1, message: PENDING_MIGRATIONS_MESSAGE });
  });

  it('when its port is in use', async () => {
    const result = await runUntilExit('main.js', { PORT: new URL(deployment.gateway.url).port });

    expect(result.exitCode).toBe(1);
    expect(result.message).toMatch(/^listen EADDRINUSE.*$/);
  });
});

describe('db:migrate', () => {
  it('succeeds in two processes that run at once on an empty database', async () => {
    const { url } = deployment.database;
    const overrides = { DATABASE_URL: replaceDatabaseName(url, `${getDatabaseName(url)}_empty`) };
    await createDatabaseIfMissing(overrides.DATABASE_URL);
    onTestFinished(() => dropDatabase(overrides.DATABASE_URL));

    const results = await Promise.all([
      runUntilExit('migrate.js', overrides),
      runUntilExit('migrate.js', overrides),
    ]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  });
});

describe('a first start while the feed is down', () => {
  it('becomes ready when the feed recovers', async () => {
    deployment.feed.addFault(ALL_PATHS, { kind: 'status', status: 503 });
    const server = await deployment.startProcess('all');
    await waitUntil(() => deployment.feed.countRequests() > 1);
    const error = await server.api.callExpectingError(getReadinessContract);

    deployment.feed.clearFaults();
    await waitUntilReady(server);

    expect(error).toMatchObject({ status: 503, code: 'feedUnavailable' });
    expect(await fetchMatchup(server, DEMO_ENTRY_ID)).toMatchObject({ state: 'live' });
  });
});
