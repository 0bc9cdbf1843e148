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

function addProbability(probabilities: number[], index: number, probability: number): void {
  probabilities[index] = (probabilities[index] ?? 0) + probability;
}

/** A fractional outcome is split between the two nearest whole points, which keeps its mean. */
export function buildDistribution(outcomes: readonly Outcome[]): Distribution {
  const allPoints = outcomes.map(outcome => outcome.points);
  const minPoints = Math.floor(Math.min(...allPoints));
  const maxPoints = Math.ceil(Math.max(...allPoints));
  const probabilities = new Array<number>(maxPoints - minPoints + 1).fill(0);
  for (const { points, probability } of outcomes) {
    const fraction = points - Math.floor(points);
    addProbability(probabilities, Math.floor(points) - minPoints, probability * (1 - fraction));
    addProbability(probabilities, Math.ceil(points) - minPoints, probability * fraction);
  }
  return { minPoints, probabilities };
}

export function buildConstantDistribution(points: number): Distribution {
  return { minPoints: points, probabilities: [1] };
}

/** The distribution of the sum of two independent scores. */
export function addDistributions(left: Distribution, right: Distribution): Distribution {
  const length = left.probabilities.length + right.probabilities.length - 1;
  const probabilities = new Array<number>(length).fill(0);
  left.probabilities.forEach((leftProbability, leftIndex) => {
    right.probabilities.forEach((rightProbability, rightIndex) => {
      addProbability(probabilities, leftIndex + rightIndex, leftProbability * rightProbability);
    });
  });
  return { minPoints: left.minPoints + right.minPoints, probabilities };
}

function listOutcomes({ minPoints, probabilities }: Distribution): Outcome[] {
  return probabilities.map((probability, index) => ({ points: minPoints + index, probability }));
}

/** Exactly one of `cases` happens, or else the score is 0. */
export function mixDistributions(cases: readonly DistributionCase[]): Distribution {
  const outcomes = cases.flatMap(({ probability: caseProbability, distribution }) =>
    listOutcomes(distribution).map(({ points, probability }) => ({
      points,
      probability: probability * caseProbability,
    })),
  );
  const remainder = Math.max(1 - sumBy(cases, ({ probability }) => probability), 0);
  return buildDistribution([...outcomes, { points: 0, probability: remainder }]);
}

export function scaleDistribution(distribution: Distribution, factor: number): Distribution {
  return buildDistribution(
    listOutcomes(distribution).map(({ points, probability }) => ({
      points: points * factor,
      probability,
    })),
  );
}

/** The mean of the score raised to `power`. */
export function computeMoment(distribution: Distribution, power: number): number {
  return sumBy(
    listOutcomes(distribution),
    ({ points, probability }) => probability * points ** power,
  );
}

export function getProbabilityAtMost(
  { minPoints, probabilities }: Distribution,
  points: number,
): number {
  return sum(probabilities.slice(0, Math.max(points - minPoints + 1, 0)));
}
