import { playsGameweek } from '../ingestion/lineups.js';
import type { LeagueGameweek, LeagueWithGameweeks } from '../league.js';
import type { TeamAlert } from './teamAlert.js';

/** One gameweek's moves. `transactions` is null when they are unknown. */
export type SquadMoves = Pick<LeagueWithGameweeks, 'transactions' | 'trades'>;

export interface AlertLeague extends LeagueGameweek {
  moves: SquadMoves;
}

/** Takes a league, and returns a function that lists the alerts of any of its teams. */
export type AlertDetector = (league: AlertLeague) => (entryId: number) => TeamAlert[];

/** Skips the leagues that have not drafted, or whose season does not include `gameweek`. */
export function restrictToGameweek(gameweek: number, detectAlerts: AlertDetector): AlertDetector {
  return alertLeague =>
    playsGameweek(alertLeague.league, gameweek) ? detectAlerts(alertLeague) : () => [];
}
