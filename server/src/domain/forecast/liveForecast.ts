import { memoize, sumBy } from 'es-toolkit';
import type { ScoredPick } from '../scoring/scoredLineup.js';
import type { GameweekStats } from '../season.js';
import {
  addDistributions,
  buildConstantDistribution,
  computeMean,
  type Distribution,
  type DistributionCase,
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

/** Extends `played`, the case that the player has minutes, by the `cases` of one more fixture. */
function addFixture(played: DistributionCase, cases: DistributionCase[]): DistributionCase {
  const withEarlierMinutes = {
    probability: played.probability,
    distribution: addDistributions(mixDistributions(cases), played.distribution),
  };
  const withFirstMinutes = scaleProbabilities(cases, 1 - played.probability);
  const playedCases = [withEarlierMinutes, ...withFirstMinutes];
  const probability = sumBy(playedCases, playedCase => playedCase.probability);
  return {
    probability,
    distribution: mixDistributions(scaleProbabilities(playedCases, 1 / probability)),
  };
}

function projectPlayer(
  forecast: Forecast,
  gameweek: GameweekStats,
  playerId: number,
): PlayerProjection {
  const stats = gameweek.playerStats.get(playerId);
  const playedSoFar = {
    probability: stats && stats.minutes > 0 ? 1 : 0,
    distribution: buildConstantDistribution(stats?.points ?? 0),
  };
  const { probability: playProbability, distribution } = gameweek.fixtures
    .filter(fixture => fixture.state !== 'finished')
    .map(fixture => projectRestOfFixture(forecast, playerId, fixture, stats))
    .filter(cases => cases.length > 0)
    .reduce(addFixture, playedSoFar);
  return {
    playProbability,
    distribution,
    mean: computeMean(distribution, points => points),
    meanSquare: computeMean(distribution, points => points * points),
    meanCube: computeMean(distribution, points => points * points * points),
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
