import { getMatchupContract } from '../../src/http/contracts/matchup.js';
import { getTimelineContract } from '../../src/http/contracts/timeline.js';
import type { ApiClient } from './apiClient.js';

export type Matchup = Awaited<ReturnType<typeof fetchMatchup>>;

export function fetchMatchup({ api }: { api: ApiClient }, entryId: number, gameweek?: number) {
  return api.call(getMatchupContract, { params: { entryId }, query: { gameweek } });
}

export function fetchTimeline({ api }: { api: ApiClient }, entryId: number, gameweek?: number) {
  return api.call(getTimelineContract, { params: { entryId }, query: { gameweek } });
}
