import { describe, expect, it } from 'vitest';
import { selectFeaturedPicks } from '../../../src/domain/forecast/featuredPicks.js';
import {
  buildForecast,
  overrideFirstClubFixture,
  type PlayerOptions,
} from '../../support/forecastBuilders.js';
import { buildOwnership } from '../../support/leagueBuilders.js';

describe('selectFeaturedPicks', () => {
  it('features the three midfielders with the best outlook', () => {
    const players = [1, 2, 3, 4, 5].map(id => ({ id, expectedGoals: id / 10 }));

    const picks = selectFeaturedPicks(buildForecast({ players }), buildOwnership());

    expect([...picks.keys()]).toEqual([5, 4, 3]);
  });

  it.each([
    ['an owned', buildOwnership({ 7: [1] })],
    ['a locked', buildOwnership({}, [1])],
  ])('leaves out %s player', (_description, ownership) => {
    const picks = selectFeaturedPicks(
      buildForecast({ players: [{ id: 1 }, { id: 2 }] }),
      ownership,
    );

    expect([...picks.keys()]).toEqual([2]);
  });

  it('leaves out a flagged player', () => {
    const forecast = buildForecast({
      players: [{ id: 1, status: 'doubtful', chanceOfPlaying: 75 }],
    });

    expect(selectFeaturedPicks(forecast, buildOwnership()).size).toBe(0);
  });

  it('features nobody after the last deadline', () => {
    const forecast = buildForecast({ players: [{ id: 1 }], playedGameweekCount: 38 });

    expect(selectFeaturedPicks(forecast, buildOwnership()).size).toBe(0);
  });

  it.each<[string, Omit<PlayerOptions, 'id'>]>([
    [
      '5 assists in last 5',
      { performance: { statLines: [{ stat: 'assists', value: 1, points: 3 }] } },
    ],
    ['% clean sheet v ', { position: 'DEF' }],
    ['Defensive points in 5 of 5', { performance: { defensiveActionCount: 12 } }],
    ['2.5 xG in last 5', { expectedGoals: 0.5 }],
    ['10 starts in a row', {}],
  ])('gives the reason "%s"', (expected, options) => {
    const forecast = buildForecast({ players: [{ id: 1, ...options }] });

    expect(selectFeaturedPicks(forecast, buildOwnership()).get(1)).toContain(expected);
  });

  it('names a double gameweek before any other reason', () => {
    const forecast = buildForecast({
      players: [{ id: 1, expectedGoals: 0.5 }],
      getFixtureOverrides: overrideFirstClubFixture(20, { gameweek: 12 }),
    });

    expect(selectFeaturedPicks(forecast, buildOwnership()).get(1)).toBe('Plays twice in GW 12');
  });

  it('gives the projection when nothing else stands out', () => {
    const forecast = buildForecast({ players: [{ id: 1 }], playedGameweekCount: 0 });

    expect(selectFeaturedPicks(forecast, buildOwnership()).get(1)).toMatch(
      /^\d+\.\d points projected$/,
    );
  });
});
