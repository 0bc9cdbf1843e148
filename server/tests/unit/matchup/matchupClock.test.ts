import { describe, expect, it } from 'vitest';
import { getLiveMinute, getNextKickoff } from '../../../src/domain/matchup/matchupClock.js';
import { buildScoredLineup, PLAYING } from '../../support/lineupBuilders.js';
import { buildFixture } from '../../support/seasonBuilders.js';

const EARLY_KICKOFF = '2026-08-22T14:00:00.000Z';
const LATE_KICKOFF = '2026-08-22T15:15:00.000Z';
const SUNDAY_KICKOFF = '2026-08-23T13:00:00.000Z';

describe('getLiveMinute', () => {
  it('follows the fixture that kicked off last', () => {
    const lineup = buildScoredLineup({
      slots: {
        2: { ...PLAYING, kickoffAt: LATE_KICKOFF, minutes: 20 },
        3: { ...PLAYING, kickoffAt: EARLY_KICKOFF, minutes: 80 },
      },
    });

    expect(getLiveMinute([lineup])).toBe(20);
  });

  it('ignores the fixture of a substitute who is not needed', () => {
    expect(getLiveMinute([buildScoredLineup({ slots: { 13: PLAYING } })])).toBeNull();
  });
});

describe('getNextKickoff', () => {
  it('is the earliest kickoff of the scheduled fixtures', () => {
    const fixtures = [
      buildFixture({ state: 'live', kickoffAt: EARLY_KICKOFF }),
      buildFixture({ kickoffAt: SUNDAY_KICKOFF }),
      buildFixture({ kickoffAt: LATE_KICKOFF }),
      buildFixture({ kickoffAt: null }),
    ];

    expect(getNextKickoff(fixtures)).toBe(LATE_KICKOFF);
  });
});
