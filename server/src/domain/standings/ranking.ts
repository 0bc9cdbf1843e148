/** 1 plus the number of `items` that sort before `item`, so ties share a rank. */
export function getRank<Item>(
  item: Item,
  items: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): number {
  return 1 + items.filter(other => compareItems(other, item) < 0).length;
}

export function getPointsRank(points: number, allPoints: readonly number[]): number {
  return getRank(points, allPoints, (first, second) => second - first);
}
