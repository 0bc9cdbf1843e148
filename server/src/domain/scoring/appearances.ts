import type { FixturePerformance, PlayerGameweek, StatName } from '../season.js';

/** The minutes of players on the pitch can trail the fixture's clock by this much. */
const CLOCK_TOLERANCE_MINUTES = 3;

export function getPerformanceStat(performance: FixturePerformance, stat: StatName): number {
  return performance.statLines.find(line => line.stat === stat)?.value ?? 0;
}

/** Starts are counted per gameweek, so in a double they go to the longest appearances. */
export function isStart(stats: PlayerGameweek, { minutes }: FixturePerformance): boolean {
  return (
    minutes > 0 && stats.startCount > stats.fixtures.filter(other => other.minutes > minutes).length
  );
}

/** The feed reports no substitutions, but a substituted starter's minutes fall behind the clock. */
export function hasLeftPitch(
  stats: PlayerGameweek,
  performance: FixturePerformance,
  clockMinute: number,
): boolean {
  const isSubstituted =
    isStart(stats, performance) && performance.minutes < clockMinute - CLOCK_TOLERANCE_MINUTES;
  return isSubstituted || getPerformanceStat(performance, 'redCards') > 0;
}
