import type { PlayerService } from '../../services/players/playerService.js';
import {
  getPlayerContract,
  getSquadContract,
  listPlayersContract,
  listSuggestionsContract,
} from '../contracts/players.js';
import {
  presentPlayerDetail,
  presentPlayerList,
  presentSuggestions,
} from '../presenters/players.js';
import { createRoute, type Route } from '../route.js';

export function createPlayerRoutes(playerService: PlayerService): Route[] {
  return [
    createRoute(listPlayersContract, async ({ query }) =>
      presentPlayerList(await playerService.listFreeAgents(query)),
    ),
    createRoute(getPlayerContract, async ({ params, query }) =>
      presentPlayerDetail(await playerService.getPlayer({ ...params, ...query })),
    ),
    createRoute(getSquadContract, async ({ params, query }) =>
      presentPlayerList(await playerService.listSquad({ ...params, ...query })),
    ),
    createRoute(listSuggestionsContract, async ({ params, query }) =>
      presentSuggestions(await playerService.listSuggestions({ ...params, ...query })),
    ),
  ];
}
