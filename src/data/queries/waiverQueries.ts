import { queryOptions } from '@tanstack/react-query';
import { getWaiverRefreshInterval } from '@domain/refreshInterval';
import { readBody, type ApiClient } from '../api/apiClient';
import type { WaiverRound } from '../api/types';
import type { LeagueKey, TeamKey } from '../stores/teamLinksStore';
import { createPollingOptions } from './queryClient';

export function createWaiverQueries(api: ApiClient, getCurrentTime: () => number) {
  function fetchRound({ leagueId, season }: LeagueKey, gameweek?: number): Promise<WaiverRound> {
    const query = { season };
    if (gameweek === undefined) {
      return readBody(api.GET('/waivers/{leagueId}', { params: { path: { leagueId }, query } }));
    }
    const path = { leagueId, gameweek };
    return readBody(api.GET('/waivers/{leagueId}/{gameweek}', { params: { path, query } }));
  }

  return {
    getWaiverRound: (league: LeagueKey, gameweek?: number) =>
      queryOptions({
        queryKey: ['waiverRound', league.season, league.leagueId, { gameweek }],
        queryFn: () => fetchRound(league, gameweek),
        ...createPollingOptions<WaiverRound>(round =>
          getWaiverRefreshInterval(round, getCurrentTime()),
        ),
      }),

    listSuggestions: ({ entryId, season }: TeamKey) =>
      queryOptions({
        queryKey: ['suggestions', season, entryId],
        queryFn: () =>
          readBody(
            api.GET('/teams/{entryId}/suggestions', {
              params: { path: { entryId }, query: { season } },
            }),
          ),
      }),
  };
}
