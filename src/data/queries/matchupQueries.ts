import { queryOptions } from '@tanstack/react-query';
import { getMatchupRefreshInterval, IN_PLAY_INTERVAL_MS } from '@domain/refreshInterval';
import { readBody, type ApiClient } from '../api/apiClient';
import type { Matchup, Timeline } from '../api/types';
import type { TeamKey } from '../stores/teamLinksStore';
import { createPollingOptions } from './queryClient';

function buildRequest({ entryId, season }: TeamKey, gameweek: number | undefined) {
  return { params: { path: { entryId }, query: { season, gameweek } } };
}

export function getTimelineKeyPrefix({ entryId, season }: TeamKey) {
  return ['timeline', season, entryId];
}

/** Without `gameweek`, the server chooses the gameweek. */
export function createMatchupQueries(api: ApiClient, getCurrentTime: () => number) {
  return {
    getMatchup: (team: TeamKey, gameweek?: number) =>
      queryOptions({
        queryKey: ['matchup', team.season, team.entryId, { gameweek }],
        queryFn: (): Promise<Matchup> =>
          readBody(api.GET('/matchup/{entryId}', buildRequest(team, gameweek))),
        ...createPollingOptions<Matchup>(matchup =>
          getMatchupRefreshInterval(matchup, getCurrentTime()),
        ),
        meta: { persistence: 'preferred' },
      }),

    getTimeline: (team: TeamKey, gameweek?: number) =>
      queryOptions({
        queryKey: [...getTimelineKeyPrefix(team), { gameweek }],
        queryFn: (): Promise<Timeline> =>
          readBody(api.GET('/matchup/{entryId}/timeline', buildRequest(team, gameweek))),
        ...createPollingOptions<Timeline>(() => IN_PLAY_INTERVAL_MS),
      }),

    getReview: (team: TeamKey, gameweek?: number) =>
      queryOptions({
        queryKey: ['review', team.season, team.entryId, { gameweek }],
        queryFn: () => readBody(api.GET('/matchup/{entryId}/review', buildRequest(team, gameweek))),
      }),
  };
}
