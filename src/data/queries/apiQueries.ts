import { queryOptions } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../api/apiClient';
import type { DeviceRegistrar } from '../sync/deviceRegistrar';
import { createMatchupQueries } from './matchupQueries';
import { createPlayerQueries } from './playerQueries';
import { createWaiverQueries } from './waiverQueries';

const SEARCH_CACHE_TIME_MS = 60_000;

interface Dependencies {
  api: ApiClient;
  device: DeviceRegistrar;
  getCurrentTime: () => number;
}

export type ApiQueries = ReturnType<typeof createApiQueries>;

export function createApiQueries({ api, device, getCurrentTime }: Dependencies) {
  return {
    ...createMatchupQueries(api, getCurrentTime),
    ...createWaiverQueries(api, getCurrentTime),
    ...createPlayerQueries(api),

    searchTeams: (text: string) =>
      queryOptions({
        queryKey: ['teamSearch', text],
        queryFn: () => readBody(api.GET('/teams/search', { params: { query: { q: text } } })),
        gcTime: SEARCH_CACHE_TIME_MS,
        refetchInterval: false,
        meta: { persistence: 'never' },
      }),

    listAlerts: () =>
      queryOptions({
        queryKey: ['alerts'],
        queryFn: () => device.runAuthenticated(() => readBody(api.GET('/alerts'))),
      }),
  };
}
