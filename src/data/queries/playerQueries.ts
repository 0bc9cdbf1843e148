import { queryOptions } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../api/apiClient';
import type { LeagueKey, TeamKey } from '../stores/teamLinksStore';

export function createPlayerQueries(api: ApiClient) {
  return {
    listPlayers: ({ leagueId, season }: LeagueKey) =>
      queryOptions({
        queryKey: ['players', season, leagueId],
        queryFn: () => readBody(api.GET('/players', { params: { query: { leagueId, season } } })),
      }),

    getPlayer: ({ leagueId, season }: LeagueKey, id: number) =>
      queryOptions({
        queryKey: ['player', season, leagueId, id],
        queryFn: () =>
          readBody(
            api.GET('/players/{id}', { params: { path: { id }, query: { leagueId, season } } }),
          ),
      }),

    getSquad: ({ entryId, season }: TeamKey) =>
      queryOptions({
        queryKey: ['squad', season, entryId],
        queryFn: () =>
          readBody(
            api.GET('/teams/{entryId}/squad', { params: { path: { entryId }, query: { season } } }),
          ),
      }),
  };
}
