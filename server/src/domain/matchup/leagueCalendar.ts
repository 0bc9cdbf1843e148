import type { League } from '../league.js';
import type { SeasonSnapshot } from '../season.js';

export const SEASON_PHASES = ['notDrafted', 'preSeason', 'inSeason', 'seasonOver'] as const;

export interface LeagueCalendar {
  seasonPhase: (typeof SEASON_PHASES)[number];
  firstGameweek: number;
  /** The current gameweek, or the next one once play has ended and its waivers are processed. */
  defaultGameweek: number;
  /** The latest gameweek that has a matchup: the next one, while the league has one. */
  latestGameweek: number;
}

/** Midweek waivers can be processed after the last whistle but before the gameweek is settled. */
function hasPlayEnded({ status, gameweekStats }: SeasonSnapshot): boolean {
  const stats = gameweekStats.get(status.currentGameweek ?? 0);
  return (
    status.isCurrentGameweekFinished ||
    stats?.fixtures.every(fixture => fixture.state === 'finished') === true
  );
}

export function getLeagueCalendar(
  league: Pick<League, 'hasDrafted' | 'firstGameweek' | 'lastGameweek'>,
  season: SeasonSnapshot,
): LeagueCalendar {
  const { status } = season;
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

  const isNextShown = status.waiverPhase === 'processed' && hasPlayEnded(season);
  const defaultGameweek = isNextShown ? latestGameweek : currentGameweek;
  return { seasonPhase: 'inSeason', firstGameweek, defaultGameweek, latestGameweek };
}
