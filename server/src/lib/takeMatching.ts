/** Returns the first `count` matches without scanning the rest. */
export function takeMatching<Item>(
  items: readonly Item[],
  count: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (const item of items) {
    if (matches.length === count) {
      break;
    }
    if (isMatch(item)) {
      matches.push(item);
    }
  }
  return matches;
}
