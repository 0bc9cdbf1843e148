import { presentMatchup } from '../http/presenters/matchup.js';
import { createMatchupRoutes } from '../http/routes/matchupRoutes.js';
import { createMatchupService, type MatchupRequest } from '../services/matchup/matchupService.js';
import { createTimelineService } from '../services/matchup/timelineService.js';
import type { GameModule } from './gameModule.js';

export type MatchupModule = ReturnType<typeof createMatchupModule>;

export function createMatchupModule({ game }: { game: GameModule }) {
  const { seasonReader, leagueReader } = game;
  const matchupService = createMatchupService({ seasonReader, leagueReader });
  const timelineService = createTimelineService({ seasonReader, matchupService });

  return {
    routes: createMatchupRoutes(matchupService, timelineService),
    /** The body of GET /matchup/{entryId}, for the WebSocket. */
    getMatchup: async (request: MatchupRequest) =>
      presentMatchup(await matchupService.getMatchup(request)),
  };
}
