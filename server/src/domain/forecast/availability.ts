import type { IsoInstant } from '../season.js';
import type { PlayerAttributes } from './forecastInput.js';
import { AVAILABILITY_PARAMETERS } from './parameters.js';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const RETURN_DATE_PATTERN = new RegExp(`(?:Expected back|until) (\\d{1,2}) (${MONTHS.join('|')})`);

/**
 * Epoch milliseconds of a flagged player's return. The feed usually gives the date only in the
 * news text and without a year: "Knee injury - Expected back 5 Jan".
 */
export function findReturnTime(player: PlayerAttributes): number | null {
  if (player.expectedReturnAt !== null) {
    return Date.parse(player.expectedReturnAt);
  }
  const [, day, monthName] = RETURN_DATE_PATTERN.exec(player.news) ?? [];
  if (monthName === undefined || player.newsAddedAt === null) {
    return null;
  }
  const addedAt = new Date(player.newsAddedAt);
  const month = MONTHS.indexOf(monthName);
  const year = addedAt.getUTCFullYear() + (month < addedAt.getUTCMonth() ? 1 : 0);
  return Date.UTC(year, month, Number(day));
}

function isFlaggedAt(player: PlayerAttributes, kickoffAt: IsoInstant | null): boolean {
  const isLaterNews =
    kickoffAt !== null &&
    player.newsAddedAt !== null &&
    Date.parse(player.newsAddedAt) > Date.parse(kickoffAt);
  return player.status !== 'available' && !isLaterNews;
}

/**
 * The probability that the player can be selected for a fixture, `gameweeksAhead` gameweeks after
 * the one that his flag describes.
 */
export function estimateAvailability(
  player: PlayerAttributes,
  kickoffAt: IsoInstant | null,
  gameweeksAhead: number,
): number {
  if (!isFlaggedAt(player, kickoffAt)) {
    return 1;
  }
  const returnTime = findReturnTime(player);
  if (gameweeksAhead > 0 && returnTime !== null && kickoffAt !== null) {
    return Date.parse(kickoffAt) >= returnTime ? 1 : 0;
  }
  const { statedChanceExponent, recoveryRate } = AVAILABILITY_PARAMETERS;
  const absenceProbability = 1 - ((player.chanceOfPlaying ?? 0) / 100) ** statedChanceExponent;
  return 1 - absenceProbability * (1 - recoveryRate[player.status]) ** gameweeksAhead;
}
