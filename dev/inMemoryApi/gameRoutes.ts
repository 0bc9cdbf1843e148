import { defineRoute, throwRequestError } from './route';

export const GAME_ROUTES = [
  defineRoute<'searchTeams'>('GET /teams/search', ({ state, query: { q = '' } }) => {
    const entryId = Number(/(?:^|entry\/)(\d+)/.exec(q)?.[1]);
    const teams = state.teams.filter(
      team => team.entryId === entryId || team.teamName.toLowerCase().includes(q.toLowerCase()),
    );
    return { teams, isIndexComplete: state.isIndexComplete };
  }),

  defineRoute<'getMatchup'>('GET /matchup/:entryId', ({ state, query, pathIds: [entryId] }) => {
    const matchup = state.matchups.find(
      ({ team, gameweek }) =>
        team.entryId === entryId && gameweek === Number(query.gameweek ?? gameweek),
    );
    return matchup ?? state.matchups[0] ?? throwRequestError(404, 'teamNotFound');
  }),

  defineRoute<'getTimeline'>('GET /matchup/:entryId/timeline', ({ state }) => state.timeline),

  defineRoute<'getReview'>('GET /matchup/:entryId/review', ({ state }) => state.review),

  defineRoute<'getLatestWaiverRound'>(
    'GET /waivers/:leagueId',
    ({ state }) => state.waiverRounds[0] ?? throwRequestError(404, 'leagueNotFound'),
  ),

  defineRoute<'getWaiverRound'>(
    'GET /waivers/:leagueId/:gameweek',
    ({ state, pathIds: [, gameweek] }) =>
      state.waiverRounds.find(round => round.gameweek === gameweek) ??
      throwRequestError(404, 'gameweekNotFound'),
  ),

  defineRoute<'listPlayers'>('GET /players', ({ state }) => ({
    players: state.players.filter(({ owner }) => !owner),
  })),

  defineRoute<'getPlayer'>(
    'GET /players/:id',
    ({ state, pathIds: [id] }) =>
      state.players.find(player => player.id === id) ?? throwRequestError(404, 'playerNotFound'),
  ),

  defineRoute<'getSquad'>('GET /teams/:entryId/squad', ({ state }) => ({ players: state.squad })),

  defineRoute<'listSuggestions'>('GET /teams/:entryId/suggestions', ({ state }) => ({
    suggestions: state.suggestions,
  })),
];
