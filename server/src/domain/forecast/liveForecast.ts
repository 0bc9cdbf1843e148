import { memoize, sumBy } from 'es-toolkit';
import type { ScoredPick } from '../scoring/scoredLineup.js';
import type { GameweekStats } from '../season.js';
import {
  addDistributions,
  buildConstantDistribution,
  computeMoment,
  type Distribution,
  mixDistributions,
} from './distribution.js';
import { projectRestOfFixture } from './fixtureRemainder.js';
import type { Forecast } from './forecast.js';
import { scaleProbabilities } from './statistics.js';

/** A player's final points for the gameweek, given that he ends it with minutes. */
export interface PlayerProjection {
  playProbability: number;
  distribution: Distribution;
  mean: number;
  meanSquare: number;
  meanCube: number;
}

export interface LiveForecast {
  /** Computed once per player, however many lineups hold him. */
  projectPlayer: (playerId: number) => PlayerProjection;
}

function projectPlayer(
  forecast: Forecast,
  gameweek: GameweekStats,
  playerId: number,
): PlayerProjection {
  const stats = gameweek.playerStats.get(playerId);
  const remainders = gameweek.fixtures
    .filter(fixture => fixture.state !== 'finished')
    .map(fixture => projectRestOfFixture(forecast, playerId, fixture, stats))
    .filter(cases => cases.length > 0);

  let playProbability = stats && stats.minutes > 0 ? 1 : 0;
  let distribution = buildConstantDistribution(stats?.points ?? 0);
  for (const cases of remainders) {
    const afterEarlierMinutes = {
      probability: playProbability,
      distribution: addDistributions(distribution, mixDistributions(cases)),
    };
    const playedCases = [afterEarlierMinutes, ...scaleProbabilities(cases, 1 - playProbability)];
    playProbability = sumBy(playedCases, ({ probability }) => probability);
    distribution = mixDistributions(scaleProbabilities(playedCases, 1 / playProbability));
  }
  return {
    playProbability,
    distribution,
    mean: computeMoment(distribution, 1),
    meanSquare: computeMoment(distribution, 2),
    meanCube: computeMoment(distribution, 3),
  };
}

/** `forecast` must cover the gameweek of `stats`. */
export function createLiveForecast(forecast: Forecast, stats: GameweekStats): LiveForecast {
  return { projectPlayer: memoize((playerId: number) => projectPlayer(forecast, stats, playerId)) };
}

export function projectPickPoints(live: LiveForecast, pick: ScoredPick): number {
  const { playProbability, mean } = live.projectPlayer(pick.player.id);
  return playProbability * mean;
}
