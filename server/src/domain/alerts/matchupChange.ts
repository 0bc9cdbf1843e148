import type { LiveUpdatedEvent } from '../feedEvents.js';
import type { TeamMatchup } from '../matchup/leagueScores.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import type { SeasonSnapshot } from '../season.js';

/** One poll, with the gameweek as it stood before and after it. */
export interface LiveUpdate {
  season: SeasonSnapshot;
  event: LiveUpdatedEvent;
  previousProgress: GameweekProgress;
  progress: GameweekProgress;
}

/** A followed team's matchup after a poll or after settlement. */
export interface MatchupChange {
  gameweek: number;
  matchup: TeamMatchup;
  /** Most alerts do not need the earlier state, so it is scored on demand. */
  getPreviousMatchup: () => TeamMatchup;
  /** As it reads inside a sentence. Unused in a classic league. */
  opponentName: string;
  teamCount: number;
  /** True once bonus points and auto-subs can no longer change. */
  isSettled: boolean;
}
