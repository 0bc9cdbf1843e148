import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createForecastFrames } from '../../../src/domain/timeline/forecastSamples.js';
import { getGameweekForecast } from '../../../src/services/forecast/forecastCache.js';
import { buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const season = buildSeasonSnapshot();
const forecast = getGameweekForecast(season, 1);

function buildHistory(observationCount: number) {
  const observations = range(observationCount).map(index => ({
    observedAt: new Date(Date.UTC(2026, 7, 22, 14, index)).toISOString(),
    fixtures: [],
    changedPlayerStats: [],
  }));
  return { gameweek: 1, players: season.players, observations };
}

describe('createForecastFrames', () => {
  it('samples every fourth of 100 observations', () => {
    const frames = createForecastFrames(buildHistory(100), forecast, []);

    expect(frames.map(frame => frame.observationIndex)).toEqual(range(0, 100, 4));
  });

  it('reuses the frames of a shorter history', () => {
    const knownFrames = createForecastFrames(buildHistory(2), forecast, []);

    const frames = createForecastFrames(buildHistory(3), forecast, knownFrames);

    expect(frames[1]).toBe(knownFrames[1]);
  });
});
