import { describe, expect, it } from 'vitest';
import {
  createLiveForecast,
  type PlayerProjection,
} from '../../../src/domain/forecast/liveForecast.js';
import { getOutlookPoints } from '../../../src/domain/forecast/outlook.js';
import type { Fixture, FixturePerformance } from '../../../src/domain/season.js';
import { buildForecast } from '../../support/forecastBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPerformance,
  buildPlayerGameweek,
} from '../../support/seasonBuilders.js';

/** One gameweek is left, so the outlook is this fixture alone. */
const FIXTURE_ID = 381;
const forecast = buildForecast({
  playedGameweekCount: 37,
  players: [{ id: 1, position: 'DEF', performance: { defensiveActionCount: 8 } }],
});

function projectDefender(
  fixture: Partial<Fixture>,
  performance: Partial<FixturePerformance>,
  startCount = 1,
): PlayerProjection {
  const performances = [buildPerformance({ fixtureId: FIXTURE_ID, ...performance })];
  const stats = buildGameweekStats({
    gameweek: 38,
    fixtures: [
      buildFixture({ id: FIXTURE_ID, state: 'live', homeGoals: 0, awayGoals: 0, ...fixture }),
    ],
    playerStats: [buildPlayerGameweek({ playerId: 1, fixtures: performances, startCount })],
  });
  return createLiveForecast(forecast, stats).projectPlayer(1);
}

describe('projectPlayer', () => {
  it('agrees with the outlook before kickoff', () => {
    const { playProbability, mean } = projectDefender(
      { state: 'scheduled' },
      { minutes: 0, points: 0 },
      0,
    );

    expect(playProbability * mean).toBeCloseTo(getOutlookPoints(forecast, 1));
  });

  it('is the actual points after the final whistle', () => {
    const projection = projectDefender({ state: 'finished', minute: 90 }, { points: 9 });

    expect(projection.distribution).toEqual({ minPoints: 9, probabilities: [1] });
  });

  it('expects clean-sheet points only while the club has not conceded', () => {
    const intact = projectDefender({ minute: 55 }, { minutes: 55, points: 1 });
    const lost = projectDefender({ minute: 55, awayGoals: 1 }, { minutes: 55, points: 1 });

    expect(intact.mean).toBeGreaterThan(lost.mean + 2);
  });

  it('allows for losing a clean sheet that already counts', () => {
    expect(projectDefender({ minute: 61 }, { minutes: 61, points: 6 }).mean).toBeLessThan(5.5);
  });

  it('keeps the clean sheet of a starter who has been substituted', () => {
    expect(projectDefender({ minute: 75 }, { minutes: 61, points: 6 }).mean).toBeCloseTo(6);
  });

  it('expects nothing more after a red card', () => {
    const statLines = [{ stat: 'redCards', value: 1, points: -3 } as const];

    expect(
      projectDefender({ minute: 30 }, { minutes: 30, points: -2, statLines }).mean,
    ).toBeCloseTo(-2);
  });

  it('treats a substitute with few minutes as still on the pitch', () => {
    const { mean, meanSquare } = projectDefender({ minute: 70 }, { minutes: 5, points: 1 }, 0);

    expect(meanSquare - mean ** 2).toBeGreaterThan(0.1);
  });

  it('expects the defensive points of a player who is one action short', () => {
    const oneShort = projectDefender({ minute: 50 }, { minutes: 50, defensiveActionCount: 9 });
    const farShort = projectDefender({ minute: 50 }, { minutes: 50, defensiveActionCount: 0 });

    expect(oneShort.mean - farShort.mean).toBeCloseTo(2, 0);
  });

  it('discounts provisional bonus early in a match', () => {
    const statLines = [{ stat: 'bonus', value: 3, points: 3 } as const];

    const withBonus = projectDefender({ minute: 25 }, { minutes: 25, points: 4, statLines });
    const withoutBonus = projectDefender({ minute: 25 }, { minutes: 25, points: 1 });

    expect(withBonus.mean - withoutBonus.mean).toBeLessThan(1.5);
  });

  it("lowers an unused substitute's chance of playing as time runs out", () => {
    const early = projectDefender({ minute: 20 }, { minutes: 0, points: 0 }, 0);
    const late = projectDefender({ minute: 88 }, { minutes: 0, points: 0 }, 0);

    expect(late.playProbability).toBeLessThan(early.playProbability / 3);
  });
});
