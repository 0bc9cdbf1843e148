import { range } from 'es-toolkit';

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`Index ${index} is out of range for ${items.length} items`);
  }
  return item;
}

/** Evaluates `getScore` once per item, so it may be random. */
export function sortByScoreDescending<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

/** One round of a round robin by the circle method. `items` must have an even length. */
export function listRoundRobinPairs<Item>(
  items: readonly Item[],
  roundIndex: number,
): [Item, Item][] {
  const lastIndex = items.length - 1;
  const getRotatedItem = (index: number) =>
    getItem(items, index === lastIndex ? index : (index + roundIndex) % lastIndex);

  return range(items.length / 2).map(index => {
    const first = getRotatedItem(index);
    const second = getRotatedItem(lastIndex - index);
    const parity = index === 0 ? roundIndex : index + Math.floor(roundIndex / lastIndex);
    return parity % 2 === 0 ? [first, second] : [second, first];
  });
}
