import { queryOptions } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../api/apiClient';
import type { PlayerSort, Position } from '../api/types';
import type { LeagueKey, TeamKey } from '../stores/teamLinksStore';

interface PlayerFilter {
  position?: Position;
  sort: PlayerSort;
}

export function createPlayerQueries(api: ApiClient) {
  return {
    listPlayers: ({ leagueId, season }: LeagueKey, { position, sort }: PlayerFilter) =>
      queryOptions({
        queryKey: ['players', season, leagueId, { position, sort }],
        queryFn: () =>
          readBody(
            api.GET('/players', { params: { query: { leagueId, season, position, sort } } }),
          ),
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
