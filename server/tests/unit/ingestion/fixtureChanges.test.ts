import { describe, expect, it } from 'vitest';
import { detectFixtureChanges } from '../../../src/domain/ingestion/liveData.js';
import type { FixtureState } from '../../../src/domain/season.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPlayerGameweek,
} from '../../support/seasonBuilders.js';

/** Clubs 1 and 2 meet in every fixture. `startCounts` holds each club's starts in the gameweek. */
function buildGameweek(states: FixtureState[], startCounts: number[] = []) {
  return buildGameweekStats({
    fixtures: states.map((state, index) => buildFixture({ id: index + 1, state })),
    playerStats: startCounts.map((startCount, index) =>
      buildPlayerGameweek({ playerId: index + 1, clubId: index + 1, startCount }),
    ),
  });
}

describe('detectFixtureChanges', () => {
  it('lists the fixtures that finished in this poll', () => {
    const previous = buildGameweek(['finished', 'live', 'scheduled', 'scheduled']);

    const changes = detectFixtureChanges(
      previous,
      buildGameweek(['finished', 'finished', 'live', 'scheduled']),
    );

    expect(changes.finishedFixtureIds).toEqual([2]);
  });

  it.each([
    [[11, 10], []],
    [[11, 11], [1]],
  ])('with %j starts confirms the lineups of %j', (startCounts, expectedIds) => {
    const changes = detectFixtureChanges(
      buildGameweek(['live']),
      buildGameweek(['live'], startCounts),
    );

    expect(changes.lineupsConfirmedFixtureIds).toEqual(expectedIds);
  });

  it("confirms a double gameweek's second fixture only with its own starts", () => {
    const states: FixtureState[] = ['finished', 'live'];

    const changes = detectFixtureChanges(
      buildGameweek(states, [11, 11]),
      buildGameweek(states, [22, 22]),
    );

    expect(changes.lineupsConfirmedFixtureIds).toEqual([2]);
  });
});
