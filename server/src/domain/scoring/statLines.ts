import type { FixturePerformance, StatLine, StatName } from '../season.js';

/** One line per stat, summed over `performances`. */
export function sumStatLines(
  performances: readonly FixturePerformance[],
): ReadonlyMap<StatName, StatLine> {
  const lineByStat = new Map<StatName, StatLine>();
  for (const { stat, value, points } of performances.flatMap(({ statLines }) => statLines)) {
    const total = lineByStat.get(stat) ?? { value: 0, points: 0 };
    lineByStat.set(stat, { stat, value: total.value + value, points: total.points + points });
  }
  return lineByStat;
}
