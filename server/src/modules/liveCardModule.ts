import { createLiveCardRoutes } from '../http/routes/liveCardRoutes.js';
import { createLiveCardJobs } from '../jobs/liveCardJobs.js';
import { createGatewayClient } from '../push/gatewayClient.js';
import { createCardPushSender } from '../services/liveCard/cardPushSender.js';
import { createCardReader } from '../services/liveCard/cardReader.js';
import { createCardUpdater } from '../services/liveCard/cardUpdater.js';
import { createLiveCardService } from '../services/liveCard/liveCardService.js';
import type { DeviceModule } from './deviceModule.js';
import type { GameModule } from './gameModule.js';
import type { Infrastructure } from './infrastructure.js';
import type { ServerModule } from './serverModule.js';

interface Dependencies {
  infrastructure: Infrastructure;
  game: GameModule;
  devices: DeviceModule;
}

function createGatewaySender({ config, clock, logger, database }: Infrastructure) {
  if (config.PUSH_GATEWAY_URL === undefined) {
    return undefined;
  }
  const gateway = createGatewayClient(config.PUSH_GATEWAY_URL, clock, logger);
  return createCardPushSender({ database, clock, gateway, bundleId: config.IOS_BUNDLE_ID });
}

/** The lock-screen score card: its routes, its socket messages and its Live Activity pushes. */
export function createLiveCardModule({
  infrastructure,
  game,
  devices,
}: Dependencies): ServerModule {
  const { clock, logger, database } = infrastructure;
  const { seasonReader, leagueReader, fanOutReader } = game;
  const cardReader = createCardReader({ clock, logger, seasonReader, fanOutReader });
  const liveCardService = createLiveCardService({
    database,
    clock,
    seasonReader,
    leagueReader,
    cardReader,
  });
  const sendCardPushes = createGatewaySender(infrastructure);

  return {
    routes: createLiveCardRoutes({ clock, deviceService: devices.deviceService, liveCardService }),
    jobs: createLiveCardJobs({
      updateCards: createCardUpdater({ database, clock, cardReader, sendCardPushes }),
      pruneCards: liveCardService.pruneCards,
    }),
  };
}
