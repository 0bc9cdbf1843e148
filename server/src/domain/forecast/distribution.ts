import { sum, sumBy } from 'es-toolkit';

export interface Outcome {
  points: number;
  probability: number;
}

/** A distribution over whole points: `probabilities[index]` belongs to `minPoints + index`. */
export interface Distribution {
  minPoints: number;
  probabilities: readonly number[];
}

export interface DistributionCase {
  probability: number;
  distribution: Distribution;
}

/** Ignoring rarer scores keeps sums of many distributions short. */
const NEGLIGIBLE_PROBABILITY = 1e-5;

function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

function getMaxPoints({ minPoints, probabilities }: Distribution): number {
  return minPoints + probabilities.length - 1;
}

/** Adds `factor` times `source` to `target`, starting at index `offset`. */
function addScaled(
  target: number[],
  offset: number,
  source: readonly number[],
  factor: number,
): void {
  for (let index = 0; index < source.length; index++) {
    target[offset + index] = (target[offset + index] ?? 0) + factor * (source[index] ?? 0);
  }
}

/** Moves the negligible top scores into the highest remaining one, so the total stays 1. */
function trimDistribution(minPoints: number, probabilities: number[]): Distribution {
  const lastIndex = probabilities.findLastIndex(
    probability => probability > NEGLIGIBLE_PROBABILITY,
  );
  probabilities.push(sum(probabilities.splice(lastIndex)));
  return { minPoints, probabilities };
}

/** A fractional outcome is split between the two nearest whole points, which keeps its mean. */
export function buildDistribution(outcomes: readonly Outcome[]): Distribution {
  const wholePoints = outcomes.map(outcome => Math.floor(outcome.points));
  const minPoints = Math.min(...wholePoints);
  const probabilities = createZeros(Math.max(...wholePoints) - minPoints + 2);
  for (const { points, probability } of outcomes) {
    const fraction = points - Math.floor(points);
    addScaled(probabilities, Math.floor(points) - minPoints, [1 - fraction, fraction], probability);
  }
  return trimDistribution(minPoints, probabilities);
}

export function buildConstantDistribution(points: number): Distribution {
  return { minPoints: points, probabilities: [1] };
}

/** The distribution of the sum of two independent scores. */
export function addDistributions(left: Distribution, right: Distribution): Distribution {
  const probabilities = createZeros(left.probabilities.length + right.probabilities.length - 1);
  right.probabilities.forEach((probability, index) =>
    addScaled(probabilities, index, left.probabilities, probability),
  );
  return trimDistribution(left.minPoints + right.minPoints, probabilities);
}

/** Exactly one of `cases` happens, or else the score is 0. */
export function mixDistributions(cases: readonly DistributionCase[]): Distribution {
  const minPoints = Math.min(0, ...cases.map(({ distribution }) => distribution.minPoints));
  const maxPoints = Math.max(0, ...cases.map(({ distribution }) => getMaxPoints(distribution)));
  const probabilities = createZeros(maxPoints - minPoints + 1);
  probabilities[-minPoints] = 1 - sumBy(cases, ({ probability }) => probability);
  for (const { probability, distribution } of cases) {
    addScaled(
      probabilities,
      distribution.minPoints - minPoints,
      distribution.probabilities,
      probability,
    );
  }
  return trimDistribution(minPoints, probabilities);
}

/** `factor` is a whole number, and can be negative. */
export function scaleDistribution(distribution: Distribution, factor: number): Distribution {
  const minPoints = Math.min(factor * distribution.minPoints, factor * getMaxPoints(distribution));
  const probabilities = createZeros(Math.abs(factor) * (distribution.probabilities.length - 1) + 1);
  distribution.probabilities.forEach((probability, index) => {
    probabilities[factor * (distribution.minPoints + index) - minPoints] = probability;
  });
  return { minPoints, probabilities };
}

/** The mean of `getValue(points)`. */
export function computeMean(
  { minPoints, probabilities }: Distribution,
  getValue: (points: number) => number,
): number {
  return sumBy(probabilities, (probability, index) => probability * getValue(minPoints + index));
}

export function getProbabilityAtMost(
  { minPoints, probabilities }: Distribution,
  points: number,
): number {
  return sum(probabilities.slice(0, Math.max(points - minPoints + 1, 0)));
}
