import type { ResponseCache } from '../http/responseCache.js';
import { createPlayerRoutes } from '../http/routes/playerRoutes.js';
import { createWaiverRoutes } from '../http/routes/waiverRoutes.js';
import { createPlayerService } from '../services/players/playerService.js';
import { createWaiverService } from '../services/waivers/waiverService.js';
import type { GameModule } from './gameModule.js';
import type { ServerModule } from './serverModule.js';

interface Dependencies {
  game: GameModule;
  responseCache: ResponseCache;
}

/** Waivers, free agents, squads and player details. */
export function createMarketModule({ game, responseCache }: Dependencies): ServerModule {
  return {
    routes: [
      ...createWaiverRoutes(
        createWaiverService(game.seasonReader, game.leagueReader),
        responseCache,
      ),
      ...createPlayerRoutes(createPlayerService(game.seasonReader, game.leagueReader)),
    ],
  };
}
