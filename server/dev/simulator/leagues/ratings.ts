import { groupBy, meanBy } from 'es-toolkit';
import { getItem, sortByScoreDescending } from '../collections.js';
import { getPlayingProbability } from '../football/availability.js';
import { listClubFixtures, type Gameweek } from '../football/calendar.js';
import { CLUBS } from '../football/clubs.js';
import { estimatePoints, type Player } from '../football/players.js';
import type { GameweekState, Season } from '../football/season.js';

const FORM_GAMEWEEK_COUNT = 4;
const FORM_WEIGHT = 0.4;
/** Managers keep a good player through an absence, so he retains part of his value. */
const ABSENT_VALUE_SHARE = 0.55;

export type Ratings = ReturnType<typeof computeRatings>;

/** The player's mean points over the most recent of `history`. */
export function computeForm(history: GameweekState[], player: Player): number {
  const recentStates = history.slice(-FORM_GAMEWEEK_COUNT);
  return history.length === 0
    ? 0
    : meanBy(recentStates, state => state.getStats(player).total_points);
}

/** How the managers of every league judge the players ahead of `gameweek`. */
export function computeRatings(season: Season, gameweek: Gameweek) {
  const time = gameweek.waiversAt;
  const history = season.getHistory(time);
  const fixtureCounts = CLUBS.map(club => listClubFixtures(gameweek, club).length);

  const ratings = season.players.map(player => {
    const quality =
      FORM_WEIGHT * computeForm(history, player) + (1 - FORM_WEIGHT) * estimatePoints(player);
    const probability = getPlayingProbability(season.getAvailability(player, time));
    return {
      squadValue: quality * Math.max(probability, ABSENT_VALUE_SHARE),
      expectedPoints: quality * probability * getItem(fixtureCounts, player.club.id - 1),
    };
  });
  const getSquadValue = (player: Player) => getItem(ratings, player.id - 1).squadValue;

  return {
    getSquadValue,
    getExpectedPoints: (player: Player) => getItem(ratings, player.id - 1).expectedPoints,
    rankedPlayersByPosition: groupBy(
      sortByScoreDescending(season.players, getSquadValue),
      player => player.position,
    ),
  };
}
