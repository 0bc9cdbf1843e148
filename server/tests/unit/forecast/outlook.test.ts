import { describe, expect, it } from 'vitest';
import { getOutlookPoints, listOutlookGameweeks } from '../../../src/domain/forecast/outlook.js';
import {
  buildForecast,
  buildPlayedSeason,
  fitSeason,
  overrideFirstClubFixture,
  type PlayerOptions,
} from '../../support/forecastBuilders.js';

function projectPlayer(options: Omit<PlayerOptions, 'id'> = {}, playedGameweekCount = 10): number {
  return getOutlookPoints(
    buildForecast({ players: [{ id: 1, ...options }], playedGameweekCount }),
    1,
  );
}

describe('listOutlookGameweeks', () => {
  it.each([
    [0, [1, 2, 3]],
    [10, [11, 12, 13]],
    [36, [37, 38]],
    [38, []],
  ])('after %i gameweeks covers %j', (playedGameweekCount, expected) => {
    expect(listOutlookGameweeks(buildPlayedSeason({ playedGameweekCount }))).toEqual(expected);
  });
});

describe('getOutlookPoints', () => {
  it('rates a starter above his substitute', () => {
    const forecast = buildForecast({
      players: [{ id: 1 }, { id: 2, performance: { minutes: 10 } }],
    });

    expect(getOutlookPoints(forecast, 1)).toBeGreaterThan(getOutlookPoints(forecast, 2));
  });

  it('rises with expected goals', () => {
    expect(projectPlayer({ expectedGoals: 0.8 })).toBeGreaterThan(
      projectPlayer({ expectedGoals: 0.2 }),
    );
  });

  it('trusts one good match less than ten', () => {
    expect(projectPlayer({ expectedGoals: 1.5 }, 1)).toBeLessThan(
      projectPlayer({ expectedGoals: 1.5 }, 10) * 0.7,
    );
  });

  it("rises with a goalkeeper's saves", () => {
    const busyPoints = projectPlayer({ position: 'GK', performance: { saveCount: 6 } });

    expect(busyPoints).toBeGreaterThan(projectPlayer({ position: 'GK' }));
  });

  it('adds points for a defender who usually reaches the defensive threshold', () => {
    const activePoints = projectPlayer({
      position: 'DEF',
      performance: { defensiveActionCount: 15 },
    });

    expect(activePoints).toBeGreaterThan(projectPlayer({ position: 'DEF' }) + 4);
  });

  it("follows the game's scoring settings", () => {
    const season = buildPlayedSeason({ players: [{ id: 1 }] });

    const forecast = fitSeason({ ...season, rules: { ...season.rules, longPlayPoints: 3 } });

    expect(getOutlookPoints(forecast, 1)).toBeCloseTo(projectPlayer() + 3, 0);
  });

  it('drops by a third for a blank gameweek', () => {
    const forecast = buildForecast({
      players: [{ id: 1 }],
      getFixtureOverrides: overrideFirstClubFixture(12, { gameweek: null }),
    });

    expect(getOutlookPoints(forecast, 1)).toBeCloseTo((projectPlayer() * 2) / 3);
  });

  it('grows by a third for a double gameweek', () => {
    const forecast = buildForecast({
      players: [{ id: 1 }],
      getFixtureOverrides: overrideFirstClubFixture(20, { gameweek: 12 }),
    });

    expect(getOutlookPoints(forecast, 1)).toBeCloseTo((projectPlayer() * 4) / 3);
  });

  it('is 0 for a player who has left', () => {
    expect(projectPlayer({ status: 'unavailable', chanceOfPlaying: 0 })).toBe(0);
  });

  it('is 0 for an unknown player', () => {
    expect(getOutlookPoints(buildForecast(), 999)).toBe(0);
  });

  it("picks a club's first choice by draft rank before gameweek 1", () => {
    const forecast = buildForecast({
      playedGameweekCount: 0,
      players: [
        { id: 1, position: 'GK', draftRank: 300 },
        { id: 2, position: 'GK', draftRank: 500 },
      ],
    });

    expect(getOutlookPoints(forecast, 1)).toBeGreaterThan(2 * getOutlookPoints(forecast, 2));
  });

  it('rises for a reserve when the first choice is injured', () => {
    const reserve = { id: 1, position: 'FWD', performance: { minutes: 10 } } as const;
    const firstChoice = { id: 2, position: 'FWD' } as const;

    const whenFit = buildForecast({ players: [reserve, firstChoice] });
    const whenInjured = buildForecast({
      players: [reserve, { ...firstChoice, status: 'injured', chanceOfPlaying: 0 }],
    });

    expect(getOutlookPoints(whenInjured, 1)).toBeGreaterThan(getOutlookPoints(whenFit, 1));
  });
});
