import { presentMatchup } from '../http/presenters/matchup.js';
import type { ResponseCache } from '../http/responseCache.js';
import { createMatchupRoutes } from '../http/routes/matchupRoutes.js';
import { createMatchupService, type MatchupRequest } from '../services/matchup/matchupService.js';
import { createTimelineService } from '../services/matchup/timelineService.js';
import type { GameModule } from './gameModule.js';

interface Dependencies {
  game: GameModule;
  responseCache: ResponseCache;
}

export type MatchupModule = ReturnType<typeof createMatchupModule>;

export function createMatchupModule({ game, responseCache }: Dependencies) {
  const { seasonReader, leagueReader } = game;
  const matchupService = createMatchupService({ seasonReader, leagueReader });
  const timelineService = createTimelineService({ seasonReader, matchupService });

  return {
    routes: createMatchupRoutes(matchupService, timelineService, responseCache),
    /** The body of GET /matchup/{entryId}, for the WebSocket. */
    getMatchup: async (request: MatchupRequest) =>
      presentMatchup(await matchupService.getMatchup(request)),
  };
}
