import type { TeamSearchService } from '../../services/search/teamSearchService.js';
import { searchTeamsContract } from '../contracts/teams.js';
import { createRoute, type Route } from '../route.js';

export function createTeamRoutes(teamSearchService: TeamSearchService): Route[] {
  return [createRoute(searchTeamsContract, ({ query }) => teamSearchService.searchTeams(query.q))];
}
