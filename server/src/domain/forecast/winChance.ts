import { clamp, sumBy } from 'es-toolkit';
import {
  addDistributions,
  buildConstantDistribution,
  getProbabilityAtMost,
  mixDistributions,
  scaleDistribution,
} from './distribution.js';
import type { LineupProjection } from './lineupProjection.js';
import { convertLogOdds } from './statistics.js';

/** With so few slots left the margin is far from normal, and cheap to compute exactly. */
const MAX_EXACT_SLOT_COUNT = 3;
const MIN_UNFINISHED_PERCENT = 1;

/** Whole percentages that sum to 100. */
export interface WinChance {
  win: number;
  draw: number;
  loss: number;
}

/** A margin is the sum of each lineup's final score times its `weight`. */
interface MarginTerm {
  weight: number;
  lineup: LineupProjection;
}

/** Returns the probability that the margin is at most `points`. */
type CumulativeDistribution = (points: number) => number;

function buildExactMargin(terms: readonly MarginTerm[]): CumulativeDistribution {
  let margin = buildConstantDistribution(
    sumBy(terms, ({ weight, lineup }) => weight * lineup.fixedPoints),
  );
  for (const { weight, lineup } of terms) {
    for (const { candidates } of lineup.openSlots) {
      const slotPoints = mixDistributions(
        candidates.map(({ probability, projection }) => ({
          probability,
          distribution: projection.distribution,
        })),
      );
      margin = addDistributions(margin, scaleDistribution(slotPoints, weight));
    }
  }
  return points => getProbabilityAtMost(margin, points);
}

/** A logistic approximation of the standard normal distribution, with an error below 0.0002. */
function getNormalProbability(zScore: number): number {
  return convertLogOdds(1.5976 * zScore + 0.070566 * zScore ** 3);
}

/** A normal distribution with the first Edgeworth correction, because points are right-skewed. */
function buildApproximateMargin(terms: readonly MarginTerm[]): CumulativeDistribution {
  const mean = sumBy(terms, ({ weight, lineup }) => weight * lineup.projectedScore);
  const variance = sumBy(
    terms,
    ({ weight, lineup }) => weight ** 2 * sumBy(lineup.openSlots, slot => slot.variance),
  );
  const thirdCentralMoment = sumBy(
    terms,
    ({ weight, lineup }) => weight ** 3 * sumBy(lineup.openSlots, slot => slot.thirdCentralMoment),
  );
  // The correction gives negative probabilities beyond this range.
  const skewness = clamp(thirdCentralMoment / variance ** 1.5, -1, 1);
  return points => {
    const zScore = (points + 0.5 - mean) / Math.sqrt(variance);
    const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
    return clamp(getNormalProbability(zScore) - (density * skewness * (zScore ** 2 - 1)) / 6, 0, 1);
  };
}

function roundToPercent(probability: number): number {
  return clamp(
    Math.round(probability * 100),
    MIN_UNFINISHED_PERCENT,
    100 - 2 * MIN_UNFINISHED_PERCENT,
  );
}

/** Treats both sides alike, so that the two managers of a matchup see the same figures. */
function roundWinChance(winProbability: number, lossProbability: number): WinChance {
  const win = roundToPercent(winProbability);
  const loss = roundToPercent(lossProbability);
  const excess = Math.max(win + loss + MIN_UNFINISHED_PERCENT - 100, 0);
  const shownWin = win >= loss ? win - excess : win;
  const shownLoss = loss >= win ? loss - excess : loss;
  return { win: shownWin, draw: 100 - shownWin - shownLoss, loss: shownLoss };
}

/** A positive margin wins, and one of `-losingDeficit` or less loses. */
function computeMarginChance(terms: readonly MarginTerm[], losingDeficit: number): WinChance {
  const openSlotCount = sumBy(terms, ({ lineup }) => lineup.openSlots.length);
  const getCumulativeProbability =
    openSlotCount <= MAX_EXACT_SLOT_COUNT ? buildExactMargin(terms) : buildApproximateMargin(terms);
  return roundWinChance(1 - getCumulativeProbability(0), getCumulativeProbability(-losingDeficit));
}

/** For an unfinished matchup: no outcome is shown as impossible or certain. */
export function computeWinChance(team: LineupProjection, opponent: LineupProjection): WinChance {
  const terms = [
    { weight: 1, lineup: team },
    { weight: -1, lineup: opponent },
  ];
  return computeMarginChance(terms, 1);
}

/**
 * The league average includes `team` and is rounded down. The margin is the team's lead over the
 * exact average times the team count, so it loses only when it trails by a whole point.
 */
export function computeWinChanceAgainstAverage(
  team: LineupProjection,
  otherTeams: readonly LineupProjection[],
): WinChance {
  const terms = [
    { weight: otherTeams.length, lineup: team },
    ...otherTeams.map(lineup => ({ weight: -1, lineup })),
  ];
  return computeMarginChance(terms, terms.length);
}

export function getFinalWinChance(teamScore: number, opponentScore: number): WinChance {
  return {
    win: teamScore > opponentScore ? 100 : 0,
    draw: teamScore === opponentScore ? 100 : 0,
    loss: teamScore < opponentScore ? 100 : 0,
  };
}
