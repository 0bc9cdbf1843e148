import { difference, partition, sumBy } from 'es-toolkit';
import { POSITIONS, type Position } from '../../../src/domain/season.js';
import { sortByScoreDescending } from '../collections.js';
import type { Player } from '../football/players.js';
import type { GameweekState } from '../football/season.js';
import type { Random } from '../random.js';
import type { Result, Swap } from './leagueState.js';
import type { Ratings } from './ratings.js';

export const STARTER_COUNT = 11;
export const MIN_STARTERS = { GK: 1, DEF: 3, MID: 2, FWD: 1 };
export const MAX_STARTERS = { GK: 1, DEF: 5, MID: 5, FWD: 3 };

function filterByPosition(players: Player[], position: Position): Player[] {
  return players.filter(player => player.position === position);
}

function sortByPosition(players: Player[]): Player[] {
  return sortByScoreDescending(players, player => -POSITIONS.indexOf(player.position));
}

function isLegalFormation(starters: Player[]): boolean {
  return POSITIONS.every(position => {
    const count = filterByPosition(starters, position).length;
    return count >= MIN_STARTERS[position] && count <= MAX_STARTERS[position];
  });
}

/** Returns the 15 picks in slot order: the eleven, the reserve goalkeeper, then the other subs. */
export function pickLineup(squad: Player[], ratings: Ratings, random: Random): Player[] {
  const rankedPlayers = sortByScoreDescending(
    squad,
    player => ratings.getExpectedPoints(player) * random.drawFloat(0.75, 1.25),
  );
  const requiredStarters = POSITIONS.flatMap(position =>
    filterByPosition(rankedPlayers, position).slice(0, MIN_STARTERS[position]),
  );
  const [reserveGoalkeepers, outfieldPlayers] = partition(
    difference(rankedPlayers, requiredStarters),
    player => player.position === 'GK',
  );
  const openSlotCount = STARTER_COUNT - requiredStarters.length;
  return [
    ...sortByPosition([...requiredStarters, ...outfieldPlayers.slice(0, openSlotCount)]),
    ...reserveGoalkeepers,
    ...outfieldPlayers.slice(openSlotCount),
  ];
}

export function sumStarterPoints(picks: Player[], { getStats }: GameweekState): number {
  return sumBy(picks.slice(0, STARTER_COUNT), player => getStats(player).total_points);
}

/** Shares no code with the production auto-sub rules, because tests compare the two. */
export function settleLineup(lineup: Player[], gameweekState: GameweekState): Result {
  const hasPlayed = (player: Player) => gameweekState.getStats(player).minutes > 0;
  const starters = lineup.slice(0, STARTER_COUNT);
  const bench = lineup.slice(STARTER_COUNT);
  const subs: Swap[] = [];

  for (const outPlayer of starters.filter(player => !hasPlayed(player))) {
    const index = starters.indexOf(outPlayer);
    const inPlayer = bench.find(
      player => hasPlayed(player) && isLegalFormation(starters.with(index, player)),
    );
    if (inPlayer) {
      starters[index] = inPlayer;
      bench[bench.indexOf(inPlayer)] = outPlayer;
      subs.push({ inPlayer, outPlayer });
    }
  }

  const picks = [...sortByPosition(starters), ...bench];
  return { picks, subs, score: sumStarterPoints(picks, gameweekState) };
}
