import { groupBy, mapValues, memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { getItem, sortByScoreDescending } from '../collections.js';
import { createRandom } from '../random.js';
import {
  findReport,
  generateAvailabilityReports,
  getPlayingProbability,
  type AvailabilityReport,
} from './availability.js';
import { generateGameweeks, involvesClub, type Fixture, type Gameweek } from './calendar.js';
import { generateMatchScript, type MatchScript } from './matchScript.js';
import { computeMatchState, type MatchState } from './matchState.js';
import { estimatePoints, generatePlayers, type Player } from './players.js';
import { EMPTY_STATS, sumStats, type Stats } from './stats.js';

const GAMEWEEK_CACHE_SIZE = 100;

export interface GameweekState {
  matches: MatchState[];
  /** Summed over the player's fixtures. */
  getStats: (player: Player) => Stats;
}

export type Season = ReturnType<typeof createSeason>;

function computeGameweekState(scripts: MatchScript[], time: number): GameweekState {
  const matches = scripts.map(script => computeMatchState(script, time));
  const performances = matches.flatMap(match => match.performances);
  const statsByPlayerId = mapValues(
    groupBy(performances, ({ player }) => player.id),
    playerPerformances => sumStats(playerPerformances.map(({ stats }) => stats)),
  );
  return { matches, getStats: player => statsByPlayerId[player.id] ?? EMPTY_STATS };
}

/** The football of one season. Matches and injuries are generated when first read. */
export function createSeason(seed: number, startYear: number) {
  const players = generatePlayers(seed);
  const gameweeks = generateGameweeks(seed, startYear);
  const gameweekStates = new LRUCache<string, GameweekState>({ max: GAMEWEEK_CACHE_SIZE });

  const getReports = memoize((player: Player) =>
    generateAvailabilityReports(seed, player, gameweeks),
  );
  const getAvailability = (player: Player, time: number) => findReport(getReports(player), time);

  const getMatchScript = memoize((fixture: Fixture) => {
    const random = createRandom(seed, 'match', fixture.id);
    const { deadlineAt } = getItem(gameweeks, fixture.gameweekId - 1);
    const fitPlayers = players
      .filter(player => involvesClub(fixture, player.club))
      .filter(player =>
        random.drawBoolean(getPlayingProbability(getAvailability(player, deadlineAt))),
      );
    return generateMatchScript(random, fixture, fitPlayers);
  });

  function getGameweekState(gameweek: Gameweek, time: number): GameweekState {
    const stateTime = Math.min(time, gameweek.settledAt);
    const key = `${gameweek.id}:${stateTime}`;
    const state =
      gameweekStates.get(key) ??
      computeGameweekState(gameweek.fixtures.map(getMatchScript), stateTime);
    gameweekStates.set(key, state);
    return state;
  }

  /** The state of every started gameweek, oldest first. */
  function getHistory(time: number): GameweekState[] {
    return gameweeks
      .filter(gameweek => gameweek.startedAt <= time)
      .map(gameweek => getGameweekState(gameweek, time));
  }

  function editMatchScript(fixture: Fixture, applyEdit: (script: MatchScript) => void) {
    applyEdit(getMatchScript(fixture));
    gameweekStates.clear();
  }

  function addAvailabilityReport(player: Player, report: AvailabilityReport) {
    getReports(player).push(report);
  }

  return {
    seed,
    startYear,
    players,
    playersByDraftRank: sortByScoreDescending(players, estimatePoints),
    gameweeks,
    getPlayer: (playerId: number) => getItem(players, playerId - 1),
    getGameweek: (gameweekId: number) => getItem(gameweeks, gameweekId - 1),
    findCurrentGameweek: (time: number) => gameweeks.findLast(({ startedAt }) => startedAt <= time),
    findNextGameweek: (time: number) => gameweeks.find(({ startedAt }) => startedAt > time),
    getAvailability,
    getGameweekState,
    getHistory,
    editMatchScript,
    addAvailabilityReport,
  };
}
