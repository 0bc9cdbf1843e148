import cors from 'cors';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { computeCadence } from '../src/domain/ingestion/cadence.js';
import { createLogger } from '../src/logger.js';
import { createPushSender } from '../src/modules/productionPushSender.js';
import { createServer } from '../src/server.js';
import { createControlsApp } from './controls/controlsApp.js';
import { createDatabaseIfMissing, getConfiguredDatabaseUrl } from './databaseAdmin.js';
import { startDevFeed, type DevFeed } from './devFeed.js';
import { resetGameData } from './gameDataReset.js';
import { startHttpListener } from './httpListener.js';
import { createImmediateJobRunner } from './immediateJobs.js';
import { backfillMatchDay } from './matchDayBackfill.js';
import { createPrettyLogStream } from './prettyLog.js';
import { createServerEnvironment, RELAXED_RATE_LIMITS } from './serverEnvironment.js';
import { createSimulatedClock } from './simulatedClock.js';
import { startSmtpInbox } from './smtpInbox.js';

/** The real feed keeps the production defaults. */
const LOCAL_FEED_DEFAULTS = {
  ...RELAXED_RATE_LIMITS,
  TEAM_INDEX_REQUESTS_PER_SECOND: '10',
  LIVE_POLL_INTERVAL_MS: '2000',
};

interface DevServerOptions {
  feedSource: string | undefined;
  clockRate: number;
  /** Takes precedence over the process's environment variables. */
  environment?: Record<string, string>;
}

/** Opening a team adds its league to the search index ahead of the index job. */
async function openSuggestedTeams({ suggestedTeams }: DevFeed, apiUrl: string) {
  for (const { entryId } of suggestedTeams) {
    await fetch(`${apiUrl}/matchup/${entryId}`, { method: 'HEAD' });
  }
}

/** Starts the production server with its stand-ins, and the controls on the next port. */
export async function startDevServer({ feedSource, clockRate, environment }: DevServerOptions) {
  const databaseUrl = environment?.DATABASE_URL ?? getConfiguredDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const clock = createSimulatedClock();
  const feed = await startDevFeed(feedSource, clock);
  const inbox = await startSmtpInbox(({ to, code = 'none' }) =>
    console.log(`Sign-in code for ${to}: ${code}`),
  );
  const config = parseConfig({
    ...(feed.kind === 'live' ? {} : LOCAL_FEED_DEFAULTS),
    ...process.env,
    ...environment,
    ...createServerEnvironment({ databaseUrl, feed, smtpUrl: inbox.url }),
  });
  const server = createServer(config, {
    clock,
    logger: createLogger(config.LOG_LEVEL, createPrettyLogStream()),
    createPushSender,
    middleware: [cors({ exposedHeaders: '*' })],
  });
  const runJobs = createImmediateJobRunner(server);
  const { maxBackoffMs } = computeCadence(config.LIVE_POLL_INTERVAL_MS);
  const controlsApp = createControlsApp({ feed, clock, inbox, maxBackoffMs, runJobs });

  // Listening comes before the reset, so a second start fails without emptying the first one's data.
  const controls = await startHttpListener(controlsApp, {
    host: config.HOST,
    port: config.PORT === 0 ? 0 : config.PORT + 1,
  });
  await resetGameData(server.infrastructure.pool);
  if (feed.kind === 'simulated') {
    await backfillMatchDay(server, feed.getGameweek(), clock);
  }
  const apiUrl = `http://${config.HOST}:${await server.start()}`;
  await runJobs();
  await openSuggestedTeams(feed, apiUrl);
  clock.setRate(clockRate);

  return {
    apiUrl,
    controlsUrl: controls.url,
    clock,
    feed,
    inbox,
    teamNames: feed.suggestedTeams.map(team => team.teamName),
    async stop() {
      await controls.stop();
      await server.stop();
      await inbox.stop();
      if (feed.kind !== 'live') {
        await feed.stop();
      }
    },
  };
}
