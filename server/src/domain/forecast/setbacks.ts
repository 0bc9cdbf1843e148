import { takeWhile } from 'es-toolkit';
import { DAY_MS } from '../durations.js';
import { findReturnTime } from './availability.js';
import type { Forecast, PlayerForecast } from './forecast.js';
import { countMissedMatches, isAppearance } from './matchHistory.js';
import { formatPeriod, listRecentMatches } from './strengths.js';

const LONG_ABSENCE_MS = 42 * DAY_MS;
/** An absence without a return date counts as long once it has lasted this many matches. */
const LONG_ABSENCE_MATCH_COUNT = 8;
const RECOVERY_MATCH_COUNT = 3;
const MIN_REGULAR_START_SHARE = 0.7;
const MIN_REGULAR_START_STREAK = 5;

function findBlankGameweek({ fixtures }: PlayerForecast, forecast: Forecast): number | undefined {
  return forecast.outlookGameweeks.find(id =>
    fixtures.every(({ fixture }) => fixture.gameweek !== id),
  );
}

export function hasLongAbsence({ player, history, fixtures }: PlayerForecast): boolean {
  if (player.status === 'available' || player.status === 'doubtful') {
    return false;
  }
  const returnTime = findReturnTime(player);
  const nextKickoffAt = fixtures[0]?.fixture.kickoffAt ?? null;
  return returnTime === null || nextKickoffAt === null
    ? player.status === 'unavailable' || countMissedMatches(history) >= LONG_ABSENCE_MATCH_COUNT
    : returnTime - Date.parse(nextKickoffAt) > LONG_ABSENCE_MS;
}

/** A player who has been flagged and has just missed a match may still be regaining fitness. */
function mayBeRecovering({ player, history }: PlayerForecast): boolean {
  return (
    player.chanceOfPlaying !== null &&
    !history.slice(0, RECOVERY_MATCH_COUNT).every(isAppearance) &&
    countMissedMatches(history) < LONG_ABSENCE_MATCH_COUNT
  );
}

/** True for a blank gameweek, a flag that should clear soon, or one that has just cleared. */
export function hasShortSetback(playerForecast: PlayerForecast, forecast: Forecast): boolean {
  return playerForecast.player.status === 'available'
    ? mayBeRecovering(playerForecast) || findBlankGameweek(playerForecast, forecast) !== undefined
    : !hasLongAbsence(playerForecast);
}

/** True for an unflagged regular starter who has missed the latest match and no other. */
export function hasSingleAbsence({ player, history }: PlayerForecast): boolean {
  const earlierStarts = takeWhile(history.slice(1), match => match.isStart);
  return (
    player.status === 'available' &&
    countMissedMatches(history) === 1 &&
    earlierStarts.length >= MIN_REGULAR_START_STREAK
  );
}

function describeFlag(playerForecast: PlayerForecast): string | null {
  switch (playerForecast.player.status) {
    case 'available':
      return null;
    case 'doubtful':
      return 'is a doubt';
    case 'injured':
      return hasLongAbsence(playerForecast) ? 'has a long-term injury' : 'is injured';
    case 'suspended':
      return 'is suspended';
    case 'unavailable':
      return 'is unavailable';
  }
}

function describeBlank(playerForecast: PlayerForecast, forecast: Forecast): string | null {
  const gameweek = findBlankGameweek(playerForecast, forecast);
  return gameweek === undefined ? null : `has no match in gameweek ${gameweek}`;
}

function describeRotation(playerForecast: PlayerForecast): string | null {
  const matches = listRecentMatches(playerForecast);
  const startCount = matches.filter(match => match.isStart).length;
  if (startCount >= MIN_REGULAR_START_SHARE * matches.length) {
    return null;
  }
  return startCount === 0
    ? `has no start in ${formatPeriod(matches)}`
    : `started only ${startCount} of ${formatPeriod(matches)}`;
}

/** What holds the player's projection down, without a subject: "is suspended". */
export function describeSetback(playerForecast: PlayerForecast, forecast: Forecast): string | null {
  return (
    describeFlag(playerForecast) ??
    describeRotation(playerForecast) ??
    describeBlank(playerForecast, forecast)
  );
}
