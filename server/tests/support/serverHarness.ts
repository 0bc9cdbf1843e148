import { invariant } from 'es-toolkit';
import { createFakePushSender } from '../../dev/fakePushSender.js';
import type { FeedServer } from '../../dev/feed/feedServer.js';
import { createNotificationBarrier } from '../../dev/notificationBarrier.js';
import { createServerEnvironment, RELAXED_RATE_LIMITS } from '../../dev/serverEnvironment.js';
import type { SimulatedClock } from '../../dev/simulatedClock.js';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { parseConfig, type Config } from '../../src/config.js';
import { ApplicationError } from '../../src/domain/errors.js';
import { createLogger } from '../../src/logger.js';
import { createServer, type ServerAdapters } from '../../src/server.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './testDatabase.js';

export interface HarnessOptions {
  /** Overrides server variables. */
  environment?: Record<string, string>;
  /** Replaces the fake push sender. */
  createPushSender?: ServerAdapters['createPushSender'];
  logger?: ServerAdapters['logger'];
  /** Leaves the database without a season. */
  skipInitialPoll?: boolean;
}

/** The production runner logs any job failure and continues; a test fails on all but this one. */
function ignoreFeedOutage(error: unknown) {
  if (!(error instanceof ApplicationError && error.code === 'feedUnavailable')) {
    throw error;
  }
}

async function startInstance(config: Config, adapters: ServerAdapters) {
  const server = createServer(config, adapters);
  return {
    server,
    waitForNotifications: createNotificationBarrier(server.infrastructure),
    url: `http://${config.HOST}:${await server.start()}`,
  };
}

/** Starts the real server on its own database. Jobs run only when the test asks. */
export async function startServerHarness<Feed extends FeedServer>(
  feed: Feed,
  clock: SimulatedClock,
  options: HarnessOptions,
) {
  const [database, inbox] = await Promise.all([createTestDatabase(), startSmtpInbox()]);
  const pushSender = createFakePushSender();
  const environment = {
    ...createServerEnvironment({ databaseUrl: database.url, feed, smtpUrl: inbox.url }),
    ...RELAXED_RATE_LIMITS,
    PORT: '0',
    PROCESS_ROLE: 'api',
    TEAM_INDEX_REQUESTS_PER_SECOND: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...options.environment,
  };
  const config = parseConfig(environment);
  const adapters = {
    clock,
    logger: options.logger ?? createLogger(config.LOG_LEVEL),
    createPushSender: options.createPushSender ?? (() => pushSender),
  };
  let instance = await startInstance(config, adapters);

  async function runJob(name: string) {
    const job = instance.server.jobs.find(candidate => candidate.name === name);
    invariant(job, `The server has no job named ${name}`);
    await job.runOnce(new AbortController().signal).catch(ignoreFeedOutage);
    await instance.waitForNotifications();
  }

  async function runJobs() {
    for (const { name } of instance.server.jobs) {
      await runJob(name);
    }
  }

  async function runJobsAt(times: number[]) {
    for (const time of times) {
      clock.setTime(time);
      await runJobs();
    }
  }

  if (!options.skipInitialPoll) {
    await runJobs();
  }

  return {
    feed,
    clock,
    inbox,
    pushSender,
    environment,
    api: createApiClient(() => instance.url),
    get url() {
      return instance.url;
    },
    get infrastructure() {
      return instance.server.infrastructure;
    },
    runJob,
    runJobs,
    runJobsAt,
    /** Advances the clock by one poll interval and runs every job. */
    poll: () => runJobsAt([clock.getTime() + config.LIVE_POLL_INTERVAL_MS]),
    restart: async () => {
      await instance.server.stop();
      instance = await startInstance(config, adapters);
    },
    stop: async () => {
      // The feed stops first, which ends any request that a fault left hanging.
      await feed.stop();
      await instance.server.stop();
      await Promise.all([inbox.stop(), database.drop()]);
    },
  };
}
