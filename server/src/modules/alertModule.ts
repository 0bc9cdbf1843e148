import { createReminderRoutes } from '../http/routes/reminderRoutes.js';
import { createAlertJobs } from '../jobs/alertJobs.js';
import { listUpcomingReminders } from '../services/alerts/upcomingReminders.js';
import type { DeviceModule } from './deviceModule.js';
import type { GameModule } from './gameModule.js';
import type { Infrastructure } from './infrastructure.js';
import type { ServerModule } from './serverModule.js';

interface Dependencies {
  infrastructure: Infrastructure;
  game: GameModule;
  devices: DeviceModule;
}

/** Turns feed events and deadlines into rows of the alert log, which the delivery module sends. */
export function createAlertModule({ infrastructure, game, devices }: Dependencies): ServerModule {
  const { config, clock, logger, database } = infrastructure;
  const context = { database, clock, logger, fanOutReader: game.fanOutReader };

  return {
    routes: createReminderRoutes({
      clock,
      deviceService: devices.deviceService,
      listReminders: deviceId => listUpcomingReminders(context, game.seasonReader, deviceId),
    }),
    jobs: createAlertJobs(context, config.LIVE_POLL_INTERVAL_MS),
  };
}
