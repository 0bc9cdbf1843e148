import type { League } from '../league.js';
import type { GameStatus } from '../season.js';

export const SEASON_PHASES = ['notDrafted', 'preSeason', 'inSeason', 'seasonOver'] as const;

export interface LeagueCalendar {
  seasonPhase: (typeof SEASON_PHASES)[number];
  firstGameweek: number;
  /** The current gameweek, or the next one once its waivers have been processed. */
  defaultGameweek: number;
  /** The latest gameweek that has a matchup: the next one, while the league has one. */
  latestGameweek: number;
}

export function getLeagueCalendar(
  league: Pick<League, 'hasDrafted' | 'firstGameweek' | 'lastGameweek'>,
  status: GameStatus,
): LeagueCalendar {
  const { hasDrafted, firstGameweek, lastGameweek } = league;
  const currentGameweek = status.currentGameweek ?? 0;
  const latestGameweek = Math.min(Math.max(currentGameweek + 1, firstGameweek), lastGameweek);

  if (!hasDrafted || currentGameweek < firstGameweek) {
    return {
      seasonPhase: hasDrafted ? 'preSeason' : 'notDrafted',
      firstGameweek: latestGameweek,
      defaultGameweek: latestGameweek,
      latestGameweek,
    };
  }

  const finishedGameweek = status.isCurrentGameweekFinished ? currentGameweek : currentGameweek - 1;
  if (finishedGameweek >= lastGameweek) {
    return {
      seasonPhase: 'seasonOver',
      firstGameweek,
      defaultGameweek: lastGameweek,
      latestGameweek,
    };
  }

  const isNextShown = status.isCurrentGameweekFinished && status.waiverPhase === 'processed';
  const defaultGameweek = isNextShown ? latestGameweek : currentGameweek;
  return { seasonPhase: 'inSeason', firstGameweek, defaultGameweek, latestGameweek };
}
