import { describe, expect, it } from 'vitest';
import type { Transaction } from '../../../src/domain/league.js';
import { createGameweekProgress } from '../../../src/domain/scoring/gameweekProgress.js';
import type { FixtureState } from '../../../src/domain/season.js';
import { computeWaiverImpacts } from '../../../src/domain/waivers/impact.js';
import { buildTransaction } from '../../support/leagueBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPerformance,
  buildPlayer,
  buildPlayerGameweek,
} from '../../support/seasonBuilders.js';

const SCORED_12 = 1;
const SCORED_5 = 2;
const SCORED_2 = 3;
const SCORED_1 = 4;
const NO_MINUTES = 5;

const PERFORMANCE_BY_PLAYER_ID = new Map([
  [SCORED_12, buildPerformance({ points: 12 })],
  [SCORED_5, buildPerformance({ points: 5 })],
  [SCORED_2, buildPerformance({ points: 2 })],
  [SCORED_1, buildPerformance({ points: 1 })],
  [NO_MINUTES, buildPerformance({ points: 0, minutes: 0 })],
]);

function computeImpacts(moves: Partial<Transaction>[], fixtureState: FixtureState = 'finished') {
  const performances = [...PERFORMANCE_BY_PLAYER_ID];
  const players = new Map(performances.map(([id]) => [id, buildPlayer({ id })]));
  const stats = buildGameweekStats({
    fixtures: [buildFixture({ state: fixtureState })],
    playerStats: performances.map(([playerId, performance]) =>
      buildPlayerGameweek({ playerId, fixtures: [performance] }),
    ),
  });
  const transactions = moves.map(move => buildTransaction({ gameweek: stats.gameweek, ...move }));
  return computeWaiverImpacts(transactions, createGameweekProgress(players, stats));
}

describe('computeWaiverImpacts', () => {
  it('subtracts the points of the dropped players from those of the added players', () => {
    const [manager] = computeImpacts([
      { inPlayerId: SCORED_12, outPlayerId: SCORED_2 },
      { inPlayerId: SCORED_1, outPlayerId: SCORED_5 },
    ]);

    expect(manager?.impact).toBe(6);
  });

  it('has no impact when any dropped player did not play', () => {
    const [manager] = computeImpacts([
      { inPlayerId: SCORED_12, outPlayerId: SCORED_2 },
      { inPlayerId: SCORED_5, outPlayerId: NO_MINUTES },
    ]);

    expect(manager?.impact).toBeNull();
  });

  it("lists a move's points when its dropped player did not play", () => {
    const [manager] = computeImpacts([{ inPlayerId: SCORED_5, outPlayerId: NO_MINUTES }]);

    expect(manager?.moves).toMatchObject([{ inPoints: 5, outPoints: 0, isOutPlayerAbsent: true }]);
  });

  it('does not treat a dropped player who is still to play as absent', () => {
    const [manager] = computeImpacts([{ inPlayerId: SCORED_5, outPlayerId: NO_MINUTES }], 'live');

    expect(manager?.impact).toBe(5);
  });

  it('ignores denied claims', () => {
    const impacts = computeImpacts([
      { inPlayerId: SCORED_12, outPlayerId: SCORED_2, outcome: 'inPlayerUnavailable' },
    ]);

    expect(impacts).toEqual([]);
  });

  it('merges the moves of a player who was added and dropped again', () => {
    const [manager] = computeImpacts([
      { inPlayerId: SCORED_12, outPlayerId: NO_MINUTES, kind: 'freeAgent', processingIndex: null },
      { inPlayerId: NO_MINUTES, outPlayerId: SCORED_2 },
    ]);

    expect(manager?.moves).toMatchObject([{ inPlayerId: SCORED_12, outPlayerId: SCORED_2 }]);
  });

  it('orders managers by impact, with those who have none last', () => {
    const impacts = computeImpacts([
      { entryId: 1, inPlayerId: SCORED_2, outPlayerId: NO_MINUTES },
      { entryId: 2, inPlayerId: SCORED_1, outPlayerId: SCORED_5 },
      { entryId: 3, inPlayerId: SCORED_12, outPlayerId: SCORED_2 },
    ]);

    expect(impacts.map(manager => manager.entryId)).toEqual([3, 2, 1]);
  });
});
