import type { LeagueSnapshot } from '../league.js';
import type { GameStatus } from '../season.js';

export const ROUND_STATES = ['notDrafted', 'open', 'processing', 'processed'] as const;
export type RoundState = (typeof ROUND_STATES)[number];

export function getRoundState(
  status: GameStatus,
  leagueSnapshot: LeagueSnapshot,
  gameweek: number,
): RoundState {
  if (!leagueSnapshot.league.hasDrafted) {
    return 'notDrafted';
  }
  const hasDeadlinePassed = gameweek <= (status.currentGameweek ?? 0);
  const hasReadResults = gameweek <= (leagueSnapshot.processedWaiverGameweek ?? 0);
  if (hasDeadlinePassed || hasReadResults) {
    return 'processed';
  }
  return gameweek === status.nextGameweek && status.waiverPhase !== 'open' ? 'processing' : 'open';
}
