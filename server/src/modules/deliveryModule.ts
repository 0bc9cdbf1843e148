import type http from 'node:http';
import { createAlertRoutes } from '../http/routes/alertRoutes.js';
import { createDeviceChannel } from '../http/socket/deviceChannel.js';
import { createMatchupChannel } from '../http/socket/matchupChannel.js';
import { createSocketLimits } from '../http/socket/socketLimits.js';
import { attachSocketServer } from '../http/socket/socketServer.js';
import { createDeliveryJobs } from '../jobs/deliveryJobs.js';
import type { PushSender } from '../push/pushSender.js';
import { createAlertDelivery } from '../services/delivery/alertDelivery.js';
import { listInboxAlerts } from '../services/delivery/alertLog.js';
import { createDeliveryMetrics } from '../services/delivery/deliveryMetrics.js';
import { createSocketPresence } from '../services/delivery/socketPresence.js';
import { deviceMessagesTopic } from '../services/delivery/socketRelay.js';
import { pruneUserData } from '../services/devices/retention.js';
import type { DeviceModule } from './deviceModule.js';
import type { GameModule } from './gameModule.js';
import type { Infrastructure } from './infrastructure.js';
import type { MatchupModule } from './matchupModule.js';
import type { ServerModule } from './serverModule.js';

interface Dependencies {
  infrastructure: Infrastructure;
  game: GameModule;
  matchups: MatchupModule;
  devices: DeviceModule;
  pushSender: PushSender;
  httpServer: http.Server;
}

function createSocketServer({ infrastructure, game, matchups, devices, httpServer }: Dependencies) {
  const { config, clock, logger, database, notifications, metrics } = infrastructure;
  const deviceChannel = createDeviceChannel(createSocketPresence(database));
  notifications.subscribe(deviceMessagesTopic, messages => deviceChannel.sendMessages(messages));
  notifications.onConnect(() => deviceChannel.requestReconnects());

  return attachSocketServer(httpServer, metrics, {
    clock,
    logger,
    deviceChannel,
    deviceService: devices.deviceService,
    limits: createSocketLimits(config),
    matchupChannel: createMatchupChannel({
      logger,
      seasonReader: game.seasonReader,
      leagueReader: game.leagueReader,
      getMatchup: matchups.getMatchup,
    }),
  });
}

export function createDeliveryModule(dependencies: Dependencies): ServerModule {
  const { infrastructure, devices, pushSender } = dependencies;
  const { config, clock, database } = infrastructure;
  const metrics = createDeliveryMetrics(infrastructure.metrics, database, clock);
  const socketServer = config.PROCESS_ROLE === 'worker' ? null : createSocketServer(dependencies);

  return {
    routes: createAlertRoutes({
      clock,
      deviceService: devices.deviceService,
      listAlerts: deviceId => listInboxAlerts(database, deviceId),
    }),
    jobs: createDeliveryJobs({
      alertDelivery: createAlertDelivery({ database, clock, pushSender, metrics }),
      pruneUserData: () => pruneUserData(database, clock.now()),
    }),
    stop: () => socketServer?.stop(),
  };
}
