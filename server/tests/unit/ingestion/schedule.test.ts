import { describe, expect, it } from 'vitest';
import { mergeFixtures } from '../../../src/domain/ingestion/schedule.js';
import { buildFixture } from '../../support/seasonBuilders.js';

const NO_SOURCES = { live: [], upcoming: [], schedule: [], currentGameweek: 30 };

describe('mergeFixtures', () => {
  it("combines a fixture's live state with the schedule's difficulty", () => {
    const fixtures = mergeFixtures({
      ...NO_SOURCES,
      live: [buildFixture({ state: 'live', homeDifficulty: null })],
      schedule: [buildFixture({ homeDifficulty: 5 })],
    });

    expect(fixtures).toMatchObject([{ state: 'live', homeDifficulty: 5 }]);
  });

  it('lists a fixture that moved from gameweek 31 to 33 once, in gameweek 33', () => {
    const fixtures = mergeFixtures({
      ...NO_SOURCES,
      schedule: [buildFixture({ id: 1, gameweek: 31 }), buildFixture({ id: 2, gameweek: 33 })],
      upcoming: [buildFixture({ id: 1, gameweek: 33 }), buildFixture({ id: 2, gameweek: 33 })],
    });

    expect(fixtures).toMatchObject([
      { id: 1, gameweek: 33 },
      { id: 2, gameweek: 33 },
    ]);
  });

  it('postpones a scheduled fixture that the draft game omits from its gameweek', () => {
    const fixtures = mergeFixtures({
      ...NO_SOURCES,
      schedule: [buildFixture({ id: 1, gameweek: 31 })],
      upcoming: [buildFixture({ id: 2, gameweek: 31 })],
    });

    expect(fixtures).toMatchObject([{ id: 2 }, { id: 1, gameweek: null, kickoffAt: null }]);
  });

  it('ignores results of gameweeks that the draft game has not reached', () => {
    const schedule = [buildFixture({ gameweek: 31, state: 'finished', homeGoals: 2 })];

    const fixtures = mergeFixtures({ ...NO_SOURCES, schedule });

    expect(fixtures).toMatchObject([{ state: 'scheduled', homeGoals: null }]);
  });
});
