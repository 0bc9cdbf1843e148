import { describe, expect, it } from 'vitest';
import { type Forecast, getCleanSheetProbability } from '../../../src/domain/forecast/forecast.js';
import { buildForecast, overrideFirstClubFixture } from '../../support/forecastBuilders.js';
import { buildFixture } from '../../support/seasonBuilders.js';

function getHomeOdds(forecast: Forecast, homeClubId: number, awayClubId: number): number {
  return getCleanSheetProbability(forecast, homeClubId, buildFixture({ homeClubId, awayClubId }));
}

describe('getCleanSheetProbability', () => {
  it('gives about the league rate without any result or difficulty', () => {
    const forecast = buildForecast({
      playedGameweekCount: 0,
      getFixtureOverrides: () => ({ homeDifficulty: null, awayDifficulty: null }),
    });

    expect(getHomeOdds(forecast, 1, 2)).toBeCloseTo(0.27, 1);
  });

  it('favours the home club when the clubs are equal', () => {
    const forecast = buildForecast({ playedGameweekCount: 0 });

    const awayOdds = getCleanSheetProbability(forecast, 2, buildFixture());

    expect(getHomeOdds(forecast, 1, 2)).toBeGreaterThan(awayOdds);
  });

  it('follows the official difficulty before gameweek 1', () => {
    const forecast = buildForecast({
      playedGameweekCount: 0,
      getFixtureOverrides: ({ awayClubId }) => ({ homeDifficulty: awayClubId === 2 ? 5 : 2 }),
    });

    expect(getHomeOdds(forecast, 1, 2)).toBeLessThan(getHomeOdds(forecast, 1, 4));
  });

  it('is lower for a club that has conceded more', () => {
    const forecast = buildForecast({
      getFixtureOverrides: overrideFirstClubFixture(10, { awayGoals: 5 }),
    });

    expect(getHomeOdds(forecast, 1, 6)).toBeLessThan(getHomeOdds(forecast, 3, 6) - 0.02);
  });

  it('is lower against a club that has created better chances for the same goals', () => {
    const forecast = buildForecast({
      players: [
        { id: 1, clubId: 2, expectedGoals: 2.5 },
        { id: 2, clubId: 4, expectedGoals: 0.5 },
      ],
    });

    expect(getHomeOdds(forecast, 5, 2)).toBeLessThan(getHomeOdds(forecast, 5, 4) - 0.05);
  });

  it('ignores the score of a fixture in play', () => {
    const [goalless, losing] = [0, 5].map(awayGoals =>
      getHomeOdds(
        buildForecast({
          getFixtureOverrides: overrideFirstClubFixture(10, { state: 'live', awayGoals }),
        }),
        1,
        2,
      ),
    );

    expect(losing).toBe(goalless);
  });
});
