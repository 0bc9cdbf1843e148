import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../src/domain/durations.js';
import {
  listFixtureWindows,
  type FixtureWindow,
} from '../../../src/domain/liveCard/fixtureWindows.js';
import {
  getCardLifecycle,
  narrowWindowsToMatchup,
} from '../../../src/domain/liveCard/lifecycle.js';
import { ABSENT, buildMatchup, TO_PLAY, type SquadOptions } from '../../support/lineupBuilders.js';
import { buildFixture } from '../../support/seasonBuilders.js';

const SATURDAY_MS = Date.parse('2026-08-22T00:00:00Z');

/** Hours after midnight on Saturday. */
interface FixtureHours {
  kickoff: number;
  start?: number;
  finish?: number;
}

function toTime(hour: number): Date {
  return new Date(SATURDAY_MS + hour * HOUR_MS);
}

function buildWindow(firstFixtureId: number, ...fixtures: FixtureHours[]): FixtureWindow {
  const toOptionalTime = (hour?: number) => (hour === undefined ? null : toTime(hour).getTime());
  return {
    firstFixtureId,
    fixtures: fixtures.map(({ kickoff, start, finish }, index) => ({
      id: firstFixtureId + index,
      kickoffAtMs: toTime(kickoff).getTime(),
      startedAtMs: toOptionalTime(start),
      finishedAtMs: toOptionalTime(finish),
    })),
  };
}

describe('fixture windows', () => {
  it.each([
    ['joins fixtures with short gaps', [12.5, 15, 15, 17.5], [4]],
    ['splits a run of more than 7.5 hours', [12.5, 15, 17.5, 20], [3, 1]],
    ['splits at a long gap', [12.5, 17.5], [1, 1]],
  ])('%s', (_description, kickoffHours, expectedSizes) => {
    const fixtures = kickoffHours.map((hour, id) =>
      buildFixture({ id, kickoffAt: toTime(hour).toISOString() }),
    );

    const windows = listFixtureWindows(fixtures, []);

    expect(windows.map(window => window.fixtures.length)).toEqual(expectedSizes);
  });

  it.each<[string, SquadOptions['slots'], number]>([
    ["omits a bench player's window", {}, 1],
    ["includes a bench player's window once a starter is absent", { 2: ABSENT }, 2],
  ])('%s', (_description, slots, expectedCount) => {
    const matchup = buildMatchup({
      slots: { ...slots, 13: { ...TO_PLAY, kickoffAt: toTime(40).toISOString() } },
    });
    const windows = listFixtureWindows(
      matchup.team.picks.flatMap(pick => pick.fixtures),
      [],
    );

    expect(narrowWindowsToMatchup(windows, matchup)).toHaveLength(expectedCount);
  });
});

describe('lifecycle', () => {
  it('announces the first kickoff before there is a card', () => {
    expect(getCardLifecycle([buildWindow(1, { kickoff: 15 })], toTime(14))).toEqual({
      nextStartAtMs: toTime(15).getTime(),
    });
  });

  it('waits for a delayed kickoff', () => {
    expect(
      getCardLifecycle([buildWindow(1, { kickoff: 15 })], toTime(16)).shownWindow,
    ).toBeUndefined();
  });

  it("stays live between two of the window's fixtures", () => {
    const window = buildWindow(1, { kickoff: 12, start: 12, finish: 14 }, { kickoff: 15 });

    expect(getCardLifecycle([window], toTime(14.9)).shownWindow?.dismissAtMs).toBeNull();
  });

  it('ends after 7.5 hours if a fixture never finishes', () => {
    const window = buildWindow(1, { kickoff: 12, start: 12 });

    expect(getCardLifecycle([window], toTime(19.5)).shownWindow?.dismissAtMs).toBe(
      toTime(20).getTime(),
    );
  });

  it('has no card for a fixture that finished long before the first poll', () => {
    const fixtures = [buildFixture({ state: 'finished', kickoffAt: toTime(15).toISOString() })];
    const firstPoll = { observedAt: toTime(40).toISOString(), fixtures, changedPlayerStats: [] };

    const windows = listFixtureWindows(fixtures, [firstPoll]);

    expect(getCardLifecycle(windows, toTime(40)).shownWindow).toBeUndefined();
  });

  it('replaces an ended card when the next window starts', () => {
    const windows = [
      buildWindow(1, { kickoff: 17.5, start: 17.5, finish: 19.9 }),
      buildWindow(2, { kickoff: 20, start: 20 }),
    ];

    expect(getCardLifecycle(windows, toTime(20)).shownWindow).toEqual({
      firstFixtureId: 2,
      dismissAtMs: null,
    });
  });
});
