import { getPerformanceStat, hasLeftPitch, isStart } from '../scoring/appearances.js';
import { findPerformance } from '../scoring/gameweekProgress.js';
import type {
  Fixture,
  FixturePerformance,
  PlayerGameweek,
  Position,
  ScoringRules,
} from '../season.js';
import type { DistributionCase } from './distribution.js';
import type { EventRates } from './eventRates.js';
import type { FixtureForecast, Forecast } from './forecast.js';
import {
  getMinutesLeft,
  listBenchScenarios,
  listPreMatchScenarios,
  listStarterScenarios,
  type MinutesScenario,
} from './playingTime.js';
import { type MatchProgress, NO_PROGRESS, projectDistribution } from './pointSources.js';
import type { SquadRole } from './squadRole.js';

/** They do not change before kickoff, so every poll and timeline frame shares them. */
const preMatchCases = new WeakMap<FixtureForecast, DistributionCase[]>();

interface MatchSituation {
  progress: MatchProgress;
  scenarios: MinutesScenario[];
}

function listInPlayScenarios(
  role: SquadRole,
  stats: PlayerGameweek,
  performance: FixturePerformance,
  clockMinute: number,
): MinutesScenario[] {
  if (hasLeftPitch(stats, performance, clockMinute)) {
    return [{ probability: 1, minutes: 0 }];
  }
  return isStart(stats, performance)
    ? listStarterScenarios(role, clockMinute)
    : [{ probability: 1, minutes: getMinutesLeft(clockMinute) }];
}

function readLiveSituation(
  { role, availability }: FixtureForecast,
  fixture: Fixture,
  stats: PlayerGameweek | undefined,
): MatchSituation {
  const clockMinute = fixture.minute ?? 0;
  const performance = stats && findPerformance(stats, fixture.id);
  if (!stats || !performance || performance.minutes === 0) {
    return {
      progress: NO_PROGRESS,
      scenarios: listBenchScenarios(role, availability, clockMinute),
    };
  }
  const goalsConceded = fixture.homeClubId === stats.clubId ? fixture.awayGoals : fixture.homeGoals;
  return {
    progress: {
      minutes: performance.minutes,
      goalsConceded: goalsConceded ?? 0,
      saves: performance.saveCount,
      defensiveActions: performance.defensiveActionCount,
      bonus: getPerformanceStat(performance, 'bonus'),
      fixtureMinutesLeft: getMinutesLeft(clockMinute),
    },
    scenarios: listInPlayScenarios(role, stats, performance, clockMinute),
  };
}

function projectCases(
  rules: ScoringRules,
  position: Position,
  rates: EventRates,
  { progress, scenarios }: MatchSituation,
): DistributionCase[] {
  return scenarios
    .filter(({ probability }) => probability > 0)
    .map(({ probability, minutes }) => ({
      probability,
      distribution: projectDistribution({ rules, position, rates, progress }, minutes),
    }));
}

/**
 * The points that a player can still gain or lose in an unfinished fixture, with one case for each
 * way of playing in it. Empty if he cannot play in it.
 */
export function projectRestOfFixture(
  { players, rules }: Forecast,
  playerId: number,
  fixture: Fixture,
  stats: PlayerGameweek | undefined,
): DistributionCase[] {
  const playerForecast = players.get(playerId);
  const preMatch = playerForecast?.fixtures.find(candidate => candidate.fixture.id === fixture.id);
  if (!playerForecast || !preMatch) {
    return [];
  }
  const { position } = playerForecast.player;
  if (fixture.state === 'live') {
    return projectCases(
      rules,
      position,
      preMatch.rates,
      readLiveSituation(preMatch, fixture, stats),
    );
  }
  const cases =
    preMatchCases.get(preMatch) ??
    projectCases(rules, position, preMatch.rates, {
      progress: NO_PROGRESS,
      scenarios: listPreMatchScenarios(preMatch.role, preMatch.availability),
    });
  preMatchCases.set(preMatch, cases);
  return cases;
}
