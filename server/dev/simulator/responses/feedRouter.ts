import {
  createJsonResponse,
  NO_PICKS_RESPONSE,
  NOT_FOUND_RESPONSE,
  parseFeedPath,
  type FeedResponse,
} from '../../feed/feedResponse.js';
import { getLeagueId } from '../leagues/leagueCatalog.js';
import type { World } from '../world.js';
import { presentBootstrap } from './bootstrapResponse.js';
import { presentGame } from './gameResponse.js';
import { presentLeagueDetails } from './leagueDetailsResponse.js';
import { presentClassicFixtures, presentFixtures, presentLive } from './liveResponses.js';
import {
  presentChoices,
  presentElementStatus,
  presentPicks,
  presentPublicEntry,
  presentTrades,
  presentTransactions,
} from './squadResponses.js';

function respondWith<Resource>(
  resource: Resource | undefined,
  presentResource: (resource: Resource) => unknown,
): FeedResponse {
  return resource ? createJsonResponse(presentResource(resource)) : NOT_FOUND_RESPONSE;
}

export function routeFeedRequest({ season, leagues }: World, path: string, time: number) {
  const { template, ids } = parseFeedPath(path);
  const [id = 0, gameweekId = 0] = ids;
  const findLeague = (leagueId: number) =>
    leagues.hasLeague(leagueId) ? leagues.getState(leagueId, time) : undefined;
  const findTeam = () => findLeague(getLeagueId(id))?.teams.find(team => team.entryId === id);

  switch (template) {
    case '/game':
      return createJsonResponse(presentGame(season, time));
    case '/bootstrap-static':
      return createJsonResponse(presentBootstrap(season, time));
    case '/classic/fixtures/':
      return createJsonResponse(presentClassicFixtures(season, time));
    case '/event/:id/live':
      return respondWith(season.gameweeks[id - 1], gameweek => presentLive(season, gameweek, time));
    case '/event/:id/fixtures':
      return respondWith(season.gameweeks[id - 1], gameweek =>
        presentFixtures(season, gameweek, time),
      );
    case '/league/:id/details':
      return respondWith(findLeague(id), state => presentLeagueDetails(season, state, time));
    case '/league/:id/element-status':
      return respondWith(findLeague(id), state => presentElementStatus(season, state));
    case '/draft/league/:id/transactions':
      return respondWith(findLeague(id), presentTransactions);
    case '/draft/league/:id/trades':
      return respondWith(findLeague(id), presentTrades);
    case '/draft/:id/choices':
      return respondWith(findLeague(id), state => presentChoices(season, state));
    case '/entry/:id/public':
      return respondWith(findTeam(), team => presentPublicEntry(season, team, time));
    case '/entry/:id/event/:id': {
      const team = findTeam();
      const picks = team && presentPicks(team, gameweekId);
      return picks ? createJsonResponse(picks) : NO_PICKS_RESPONSE;
    }
    default:
      return NOT_FOUND_RESPONSE;
  }
}
