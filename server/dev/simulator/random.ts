import { createHash } from 'node:crypto';
import { getItem, sortByScoreDescending } from './collections.js';

const LEHMER_MODULUS = 2 ** 31 - 1;
const LEHMER_MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** Equal `keys` give equal sequences, so each part of a season can be generated on its own. */
export function createRandom(...keys: (string | number)[]) {
  const digest = createHash('sha256').update(keys.join(':')).digest();
  let state = (digest.readUInt32BE() % (LEHMER_MODULUS - 1)) + 1;

  function drawFloat(min = 0, max = 1): number {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return min + (state / LEHMER_MODULUS) * (max - min);
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return Math.floor(drawFloat(min, max + 1));
  }

  function drawPoisson(mean: number): number {
    let count = 0;
    for (let product = drawFloat(); product > Math.exp(-mean); product *= drawFloat()) {
      count += 1;
    }
    return count;
  }

  /** An item's chance of coming first is proportional to its weight. */
  function shuffleItems<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1) {
    return sortByScoreDescending(items, item => Math.log(drawFloat()) / getWeight(item));
  }

  return {
    drawFloat,
    drawInteger,
    drawPoisson,
    drawBoolean: (probability: number) => drawFloat() < probability,
    shuffleItems,
    pickItem: <Item>(items: readonly Item[]) => getItem(items, drawInteger(0, items.length - 1)),
    pickWeightedItem: <Item>(items: readonly Item[], getWeight: (item: Item) => number) =>
      getItem(shuffleItems(items, getWeight), 0),
  };
}
