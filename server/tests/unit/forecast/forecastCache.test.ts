import { describe, expect, it } from 'vitest';
import { getOutlookPoints } from '../../../src/domain/forecast/outlook.js';
import type { Fixture } from '../../../src/domain/season.js';
import {
  getForecast,
  getGameweekForecast,
  getLiveForecast,
} from '../../../src/services/forecast/forecastCache.js';
import {
  buildPlayedSeason,
  overrideFirstClubFixture,
  type PlayerOptions,
} from '../../support/forecastBuilders.js';
import { buildGameweekStats } from '../../support/seasonBuilders.js';

function buildPoll(fixture: Partial<Fixture> = {}, player: Partial<PlayerOptions> = {}) {
  return buildPlayedSeason({
    players: [{ id: 1, ...player }],
    getFixtureOverrides: overrideFirstClubFixture(10, { state: 'live', minute: 30, ...fixture }),
  });
}

describe('getForecast', () => {
  it('reuses the fit while a fixture in play advances', () => {
    const forecast = getForecast(buildPoll());

    expect(getForecast(buildPoll({ minute: 31, homeGoals: 2 }, { pointsSeason: 25 }))).toBe(
      forecast,
    );
  });

  it.each([
    ['a fixture finishes', buildPoll({ state: 'finished' })],
    ['a fixture moves', buildPoll({ gameweek: 12 })],
    ['a player is flagged', buildPoll({}, { status: 'injured', chanceOfPlaying: 0 })],
  ])('fits again when %s', (_change, nextPoll) => {
    const forecast = getForecast(buildPoll());

    expect(getForecast(nextPoll)).not.toBe(forecast);
  });
});

describe('getGameweekForecast', () => {
  it('learns nothing from the gameweek itself or from later ones', () => {
    const players = [{ id: 1, missedGameweeks: [6, 7, 8] }];

    const atDeadline = getGameweekForecast(
      buildPlayedSeason({ players, playedGameweekCount: 5 }),
      6,
    );
    const afterwards = getGameweekForecast(
      buildPlayedSeason({ players, playedGameweekCount: 8 }),
      6,
    );

    expect(getOutlookPoints(afterwards, 1)).toBe(getOutlookPoints(atDeadline, 1));
  });
});

describe('getLiveForecast', () => {
  it('shares one live forecast between the leagues of a poll', () => {
    const snapshot = buildPoll();
    const stats = buildGameweekStats({ gameweek: 10 });

    expect(getLiveForecast(snapshot, stats)).toBe(getLiveForecast(snapshot, stats));
  });
});
