import type { Fixture, FixturePerformance, PlayerGameweek } from '../season.js';
import type { DistributionCase } from './distribution.js';
import type { FixtureForecast, Forecast } from './forecast.js';
import { getStatValue, isStart } from './matchHistory.js';
import {
  getMinutesLeft,
  listBenchScenarios,
  listPreMatchScenarios,
  listStarterScenarios,
  type MinutesScenario,
} from './playingTime.js';
import { type MatchProgress, NO_PROGRESS, projectDistribution } from './pointSources.js';
import type { SquadRole } from './squadRole.js';

/** The minutes of players on the pitch can trail the fixture's clock by this much. */
const CLOCK_TOLERANCE_MINUTES = 2;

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
  const hasStarted = isStart(stats, performance);
  const isSubstituted = hasStarted && performance.minutes < clockMinute - CLOCK_TOLERANCE_MINUTES;
  if (isSubstituted || getStatValue(performance, 'redCards') > 0) {
    return [{ probability: 1, minutes: 0 }];
  }
  return hasStarted
    ? listStarterScenarios(role, clockMinute)
    : [{ probability: 1, minutes: getMinutesLeft(clockMinute) }];
}

function readSituation(
  { role, availability }: FixtureForecast,
  fixture: Fixture,
  stats: PlayerGameweek | undefined,
): MatchSituation {
  if (fixture.state === 'scheduled') {
    return { progress: NO_PROGRESS, scenarios: listPreMatchScenarios(role, availability) };
  }
  const clockMinute = fixture.minute ?? 0;
  const performance = stats?.fixtures.find(({ fixtureId }) => fixtureId === fixture.id);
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
      bonus: getStatValue(performance, 'bonus'),
      fixtureMinutesLeft: getMinutesLeft(clockMinute),
    },
    scenarios: listInPlayScenarios(role, stats, performance, clockMinute),
  };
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
  const { progress, scenarios } = readSituation(preMatch, fixture, stats);
  const context = {
    rules,
    position: playerForecast.player.position,
    rates: preMatch.rates,
    progress,
  };
  return scenarios
    .filter(({ probability }) => probability > 0)
    .map(({ probability, minutes }) => ({
      probability,
      distribution: projectDistribution(context, minutes),
    }));
}
