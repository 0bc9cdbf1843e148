import { describe, expect, it } from 'vitest';
import { estimateAvailability, findReturnTime } from '../../../src/domain/forecast/availability.js';
import type { PlayerAttributes } from '../../../src/domain/forecast/forecastInput.js';
import { buildPlayer } from '../../support/seasonBuilders.js';

const KICKOFF_AT = '2026-12-12T15:00:00.000Z';

function buildInjuredPlayer(overrides: Partial<PlayerAttributes> = {}): PlayerAttributes {
  const player = buildPlayer({
    id: 1,
    status: 'injured',
    chanceOfPlaying: 0,
    news: 'Knee injury - Unknown return date',
    newsAddedAt: '2026-12-01T10:00:00.000Z',
  });
  return { ...player, depthIndex: null, ...overrides };
}

describe('findReturnTime', () => {
  it.each([
    ['Knee injury - Expected back 19 Dec', '2026-12-19'],
    ['Knee injury - Expected back 05 Jan', '2027-01-05'],
    ['Suspended until 6 Dec', '2026-12-06'],
  ])('reads "%s", added in December 2026, as %s', (news, expected) => {
    expect(findReturnTime(buildInjuredPlayer({ news }))).toBe(Date.parse(expected));
  });

  it("prefers the feed's own return date to the news", () => {
    const player = buildInjuredPlayer({
      news: 'Expected back 5 Jan',
      expectedReturnAt: KICKOFF_AT,
    });

    expect(findReturnTime(player)).toBe(Date.parse(KICKOFF_AT));
  });

  it('is null when the news has no date', () => {
    expect(findReturnTime(buildInjuredPlayer())).toBeNull();
  });
});

describe('estimateAvailability', () => {
  it('rules an injured player out of the next gameweek', () => {
    expect(estimateAvailability(buildInjuredPlayer(), KICKOFF_AT, 0)).toBe(0);
  });

  it("discounts a doubtful player's stated chance", () => {
    const player = buildInjuredPlayer({ status: 'doubtful', chanceOfPlaying: 75 });

    expect(estimateAvailability(player, KICKOFF_AT, 0)).toBeCloseTo(0.67, 1);
  });

  it('recovers gradually without a return date', () => {
    const player = buildInjuredPlayer();

    expect(estimateAvailability(player, KICKOFF_AT, 2)).toBeGreaterThan(
      estimateAvailability(player, KICKOFF_AT, 1),
    );
  });

  it.each([
    ['12 Dec', 1],
    ['13 Dec', 0],
  ])('with a return on %s is %i for a later gameweek on 12 December', (date, expected) => {
    const player = buildInjuredPlayer({ news: `Knock - Expected back ${date}` });

    expect(estimateAvailability(player, KICKOFF_AT, 1)).toBe(expected);
  });

  it('ignores news that came after the kickoff', () => {
    const player = buildInjuredPlayer({ newsAddedAt: '2026-12-14T10:00:00.000Z' });

    expect(estimateAvailability(player, KICKOFF_AT, 0)).toBe(1);
  });
});
