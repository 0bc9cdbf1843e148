export interface Prior {
  mean: number;
  weight: number;
}

/** The rate `total / exposure`, pulled towards `prior.mean` while `exposure` is small. */
export function shrinkRate(total: number, exposure: number, prior: Prior): number {
  return (total + prior.mean * prior.weight) / (exposure + prior.weight);
}

/** Sums `items`, which are newest first, weighting each by `decay` times the one before it. */
export function sumWithDecay<Item>(
  items: readonly Item[],
  decay: number,
  getValue: (item: Item) => number,
): number {
  let total = 0;
  let weight = 1;
  for (const item of items) {
    total += weight * getValue(item);
    weight *= decay;
  }
  return total;
}

/** The total weight that `sumWithDecay` gives to `itemCount` items. */
export function countWithDecay(itemCount: number, decay: number): number {
  return (1 - decay ** itemCount) / (1 - decay);
}

export function averageWithDecay<Item>(
  items: readonly Item[],
  decay: number,
  prior: Prior,
  getValue: (item: Item) => number,
): number {
  const totalWeight = countWithDecay(items.length, decay);
  return shrinkRate(sumWithDecay(items, decay, getValue), totalWeight, prior);
}

export function convertLogOdds(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** The probability whose odds are `factor` times the odds of `probability`. */
export function scaleOdds(probability: number, factor: number): number {
  return (probability * factor) / (1 - probability + probability * factor);
}

export function scaleProbabilities<Case extends { probability: number }>(
  cases: readonly Case[],
  factor: number,
): Case[] {
  return cases.map(item => ({ ...item, probability: item.probability * factor }));
}
