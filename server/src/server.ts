import http from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { collectDefaultMetrics } from 'prom-client';
import type { Config } from './config.js';
import { createPool } from './db/database.js';
import { assertDatabaseIsMigrated } from './db/migrations.js';
import type { Clock } from './domain/clock.js';
import { createExpressApp } from './http/expressApp.js';
import { createMetricsApp } from './http/metricsApp.js';
import { createResponseCache } from './http/responseCache.js';
import { createHealthRoutes } from './http/routes/healthRoutes.js';
import { closeHttpServer, startListening } from './http/serverLifecycle.js';
import { createJobRunner, JOB_POOL_SIZE } from './jobs/jobRunner.js';
import { createAlertModule } from './modules/alertModule.js';
import { createDeliveryModule } from './modules/deliveryModule.js';
import { createDeviceModule } from './modules/deviceModule.js';
import { createGameModule } from './modules/gameModule.js';
import { createInfrastructure, type Infrastructure } from './modules/infrastructure.js';
import { createLiveCardModule } from './modules/liveCardModule.js';
import { createMarketModule } from './modules/marketModule.js';
import { createMatchupModule } from './modules/matchupModule.js';
import type { ServerModule } from './modules/serverModule.js';
import type { PushSender } from './push/pushSender.js';
import { createHealthService } from './services/healthService.js';

export interface ServerAdapters {
  clock: Clock;
  logger: Logger;
  createPushSender: (infrastructure: Infrastructure) => PushSender;
  middleware?: RequestHandler[];
}

export type Server = ReturnType<typeof createServer>;

export function createServer(config: Config, adapters: ServerAdapters) {
  const { clock, logger, middleware = [] } = adapters;
  const infrastructure = createInfrastructure(config, clock, logger);
  const httpServer = http.createServer();
  const metricsServer = http.createServer(createMetricsApp(infrastructure.metrics));
  const pushSender = adapters.createPushSender(infrastructure);
  const responseCache = createResponseCache();

  const game = createGameModule({ infrastructure });
  const matchups = createMatchupModule({ game, responseCache });
  const market = createMarketModule({ game, responseCache });
  const devices = createDeviceModule({ infrastructure, game });
  const alerts = createAlertModule({ infrastructure, game, devices });
  const delivery = createDeliveryModule({
    infrastructure,
    game,
    matchups,
    devices,
    pushSender,
    httpServer,
  });
  const liveCards = createLiveCardModule({ infrastructure, game, devices });
  // In pipeline order: one run of every job takes a feed change to the devices.
  const modules: ServerModule[] = [game, matchups, market, devices, alerts, delivery, liveCards];

  const healthRoutes = createHealthRoutes(
    createHealthService(infrastructure.database, game.seasonReader),
    clock,
  );
  const apiRoutes =
    config.PROCESS_ROLE === 'worker' ? [] : modules.flatMap(module => module.routes ?? []);
  httpServer.on(
    'request',
    createExpressApp({
      config,
      clock,
      logger,
      middleware,
      routes: [...apiRoutes, ...healthRoutes],
    }),
  );

  const jobs = modules.flatMap(module => module.jobs ?? []);
  const jobPool = createPool(config.DATABASE_URL, JOB_POOL_SIZE, logger);
  const jobRunner = createJobRunner(jobs, jobPool, logger);

  async function startMetricsServer(): Promise<number | undefined> {
    if (config.METRICS_PORT === undefined) {
      return undefined;
    }
    collectDefaultMetrics({ register: infrastructure.metrics });
    return startListening(metricsServer, config.METRICS_HOST, config.METRICS_PORT);
  }

  return {
    infrastructure,
    jobs,

    /** Resolves to the port that the server listens on. */
    async start(): Promise<number> {
      await assertDatabaseIsMigrated(config.DATABASE_URL);
      await infrastructure.notifications.start();
      if (config.PROCESS_ROLE !== 'api') {
        await jobRunner.start();
      }
      const metricsPort = await startMetricsServer();
      const port = await startListening(httpServer, config.HOST, config.PORT);
      logger.info(
        { host: config.HOST, port, metricsPort, role: config.PROCESS_ROLE },
        'Server started',
      );
      return port;
    },

    async stop(): Promise<void> {
      await Promise.all([
        closeHttpServer(httpServer),
        closeHttpServer(metricsServer),
        jobRunner.stop(),
        ...modules.map(async module => module.stop?.()),
      ]);
      await Promise.all([
        infrastructure.notifications.stop(),
        infrastructure.pool.end(),
        jobPool.end(),
      ]);
      logger.info('Server stopped');
    },
  };
}
