import { describe, expect, it } from 'vitest';
import { listPendingPoints } from '../../../src/domain/matchup/pendingPoints.js';
import {
  buildScoredLineup,
  getPlayerIdAtSlot,
  PLAYED,
  PLAYING,
  type Appearance,
} from '../../support/lineupBuilders.js';
import { STANDARD_RULES } from '../../support/seasonBuilders.js';

const SLOTS = { goalkeeper: 1, defender: 2, midfielder: 6, benchDefender: 13 };
const SENT_OFF: Appearance = {
  ...PLAYING,
  statLines: [{ stat: 'redCards', value: 1, points: -3 }],
};

function listPendingPointsFor(slot: number, appearance: Appearance) {
  return listPendingPoints([buildScoredLineup({ slots: { [slot]: appearance } })], STANDARD_RULES);
}

describe('listPendingPoints', () => {
  it('lists provisional bonus', () => {
    const pending = listPendingPointsFor(SLOTS.midfielder, {
      ...PLAYING,
      statLines: [{ stat: 'bonus', value: 3, points: 3 }],
    });

    expect(pending).toMatchObject([
      { kind: 'bonus', playerId: getPlayerIdAtSlot(SLOTS.midfielder), points: 3 },
    ]);
  });

  it.each([
    ['defender', 9, 1],
    ['defender', 8, 2],
    ['midfielder', 10, 2],
  ] as const)(
    'lists a %s with %i actions as %i short',
    (role, defensiveActionCount, actionsNeeded) => {
      const pending = listPendingPointsFor(SLOTS[role], { ...PLAYING, defensiveActionCount });

      expect(pending).toMatchObject([{ kind: 'defensiveContribution', points: 2, actionsNeeded }]);
    },
  );

  it.each([
    ['is three actions short', SLOTS.defender, { ...PLAYING, defensiveActionCount: 7 }],
    ['has reached the threshold', SLOTS.defender, { ...PLAYING, defensiveActionCount: 10 }],
    ['has finished', SLOTS.defender, { ...PLAYED, defensiveActionCount: 9 }],
    ['was taken off', SLOTS.defender, { ...PLAYING, fixtureMinute: 60, defensiveActionCount: 9 }],
    ['was sent off', SLOTS.defender, { ...SENT_OFF, defensiveActionCount: 9 }],
    ['does not count', SLOTS.benchDefender, { ...PLAYING, defensiveActionCount: 9 }],
    ['is a goalkeeper', SLOTS.goalkeeper, { ...PLAYING, defensiveActionCount: 9 }],
  ])('omits a player who %s', (_description, slot, appearance) => {
    expect(listPendingPointsFor(slot, appearance)).toEqual([]);
  });
});
