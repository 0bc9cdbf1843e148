import { DAY_MS, MINUTE_MS } from '../../../src/domain/durations.js';
import type { Gameweek } from '../football/calendar.js';
import type { Season } from '../football/season.js';

const LEAGUE_UPDATE_DURATION_MS = 5 * MINUTE_MS;

type Interval = [start: number, end: number];

function isWithin(season: Season, time: number, listIntervals: (gameweek: Gameweek) => Interval[]) {
  return season.gameweeks
    .flatMap(listIntervals)
    .some(([start, end]) => start <= time && time < end);
}

/** Processing waivers (`w`), rolling over (`r`), updating leagues (`l`) or nothing (`n`). */
function getProcessingStatus(season: Season, time: number) {
  if (isWithin(season, time, gameweek => [[gameweek.waiversAt, gameweek.waiversProcessedAt]])) {
    return 'w';
  }
  if (isWithin(season, time, gameweek => [[gameweek.deadlineAt, gameweek.rolledOverAt]])) {
    return 'r';
  }
  const isUpdatingLeagues = isWithin(season, time, gameweek =>
    gameweek.leagueUpdateTimes.map(end => [end - LEAGUE_UPDATE_DURATION_MS, end]),
  );
  return isUpdatingLeagues ? 'l' : 'n';
}

export function presentGame(season: Season, time: number) {
  const currentGameweek = season.findCurrentGameweek(time);
  const nextGameweek = season.findNextGameweek(time);
  return {
    current_event: currentGameweek?.id ?? null,
    current_event_finished: currentGameweek !== undefined && currentGameweek.settledAt <= time,
    next_event: nextGameweek?.id ?? null,
    processing_status: getProcessingStatus(season, time),
    trades_time_for_approval: nextGameweek !== undefined && time < nextGameweek.waiversAt - DAY_MS,
    waivers_processed: isWithin(season, time, gameweek => [
      [gameweek.waiversProcessedAt, gameweek.rolledOverAt],
    ]),
  };
}
