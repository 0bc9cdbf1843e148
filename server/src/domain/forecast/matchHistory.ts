import { getPerformanceStat, isStart } from '../scoring/appearances.js';
import type { Fixture, FixturePerformance, PlayerGameweek } from '../season.js';
import type { GameweekResults } from './forecastInput.js';
import { type ExpectedGoals, type GoalsModel, predictGoals } from './goalsModel.js';

export const MATCH_MINUTES = 90;

/** One finished fixture of a player's club, whether or not he played in it. */
export interface MatchRecord {
  minutes: number;
  isStart: boolean;
  points: number;
  goals: number;
  assists: number;
  expectedGoals: number;
  expectedAssists: number;
  saves: number;
  defensiveActions: number;
  yellowCards: number;
  /** The goals model's view of the fixture, which corrects for the opponent's strength. */
  clubGoals: ExpectedGoals;
}

/** Most records are of unused players; sharing one object keeps the fit fast. */
const MISSED_MATCH: MatchRecord = {
  minutes: 0,
  isStart: false,
  points: 0,
  goals: 0,
  assists: 0,
  expectedGoals: 0,
  expectedAssists: 0,
  saves: 0,
  defensiveActions: 0,
  yellowCards: 0,
  clubGoals: { scored: 0, conceded: 0 },
};

function buildMatchRecord(
  stats: PlayerGameweek,
  performance: FixturePerformance,
  fixture: Fixture,
  goalsModel: GoalsModel,
): MatchRecord {
  if (performance.minutes === 0) {
    return MISSED_MATCH;
  }
  const gameweekShare = performance.minutes / stats.minutes;
  return {
    minutes: performance.minutes,
    isStart: isStart(stats, performance),
    points: performance.points,
    goals: getPerformanceStat(performance, 'goals'),
    assists: getPerformanceStat(performance, 'assists'),
    expectedGoals: stats.expectedGoals * gameweekShare,
    expectedAssists: stats.expectedAssists * gameweekShare,
    saves: performance.saveCount,
    defensiveActions: performance.defensiveActionCount,
    yellowCards: getPerformanceStat(performance, 'yellowCards'),
    clubGoals: predictGoals(goalsModel, fixture, stats.clubId),
  };
}

/** Each player's matches by player id, newest first. */
export function buildMatchHistories(
  results: GameweekResults[],
  goalsModel: GoalsModel,
): Map<number, MatchRecord[]> {
  const histories = new Map<number, MatchRecord[]>();
  for (const { fixtures, playerStats } of results) {
    const fixtureById = new Map(fixtures.map(fixture => [fixture.id, fixture]));
    for (const stats of playerStats.values()) {
      const history = histories.get(stats.playerId) ?? [];
      for (const performance of stats.fixtures.toReversed()) {
        const fixture = fixtureById.get(performance.fixtureId);
        if (fixture) {
          history.push(buildMatchRecord(stats, performance, fixture, goalsModel));
        }
      }
      histories.set(stats.playerId, history);
    }
  }
  return histories;
}

export function isAppearance(match: MatchRecord): boolean {
  return match.minutes > 0;
}

/** The number of matches since the player last had minutes. */
export function countMissedMatches(history: readonly MatchRecord[]): number {
  const latestAppearanceIndex = history.findIndex(isAppearance);
  return latestAppearanceIndex === -1 ? history.length : latestAppearanceIndex;
}
