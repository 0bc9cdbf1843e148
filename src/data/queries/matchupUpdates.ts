import { focusManager, type QueryClient } from '@tanstack/react-query';
import type { Matchup } from '../api/types';
import type { ApiQueries } from './apiQueries';
import { getTimelineKeyPrefix } from './matchupQueries';

/** Stores a matchup from the socket, which is always that of the default gameweek. */
export async function storeMatchupUpdate(
  queryClient: QueryClient,
  queries: ApiQueries,
  matchup: Matchup,
): Promise<void> {
  const { entryId } = matchup.team;
  const team = { entryId, season: matchup.season };
  const { queryKey } = queries.getMatchup(team);
  const previous = queryClient.getQueryData(queryKey);

  // A response that is still in flight may be older than this update.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, matchup);

  const hasScoreChanged =
    previous?.team.score !== matchup.team.score ||
    previous.opponent?.score !== matchup.opponent?.score;
  if (hasScoreChanged && focusManager.isFocused()) {
    await queryClient.refetchQueries({ queryKey: getTimelineKeyPrefix(team), type: 'active' });
  }
}
