import { sortBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import type { LiveObservation } from '../feedEvents.js';
import type { Fixture } from '../season.js';

/** iOS ends a Live Activity after 8 hours. */
export const MAX_WINDOW_DURATION_MS = 7.5 * HOUR_MS;
const MAX_GAP_MS = 90 * MINUTE_MS;
const EXPECTED_FIXTURE_DURATION_MS = 2 * HOUR_MS;

/** A fixture with the times at which the server saw it start and finish. */
export interface TimedFixture {
  id: number;
  kickoffAtMs: number;
  /** Null until it happens, as is `finishedAtMs`. */
  startedAtMs: number | null;
  finishedAtMs: number | null;
}

/** A run of fixtures with short gaps. Each matchup uses the part of it that involves its players. */
export interface FixtureWindow {
  firstFixtureId: number;
  /** In kickoff order. */
  fixtures: TimedFixture[];
}

/** When `fixture` was first seen to meet `condition`: null if it does not, 0 if no poll saw it. */
function findTransitionTime(
  fixture: Fixture,
  observations: readonly LiveObservation[],
  condition: (fixture: Fixture) => boolean,
): number | null {
  if (!condition(fixture)) {
    return null;
  }
  const observation = observations.find(({ fixtures }) =>
    fixtures.some(observed => observed.id === fixture.id && condition(observed)),
  );
  return observation ? Date.parse(observation.observedAt) : 0;
}

function toTimedFixtures(
  fixture: Fixture,
  observations: readonly LiveObservation[],
): TimedFixture[] {
  if (fixture.kickoffAt === null) {
    return [];
  }
  return [
    {
      id: fixture.id,
      kickoffAtMs: Date.parse(fixture.kickoffAt),
      startedAtMs: findTransitionTime(fixture, observations, ({ state }) => state !== 'scheduled'),
      finishedAtMs: findTransitionTime(fixture, observations, ({ state }) => state === 'finished'),
    },
  ];
}

function fitsWindow(window: FixtureWindow, { kickoffAtMs }: TimedFixture): boolean {
  const kickoffTimes = window.fixtures.map(fixture => fixture.kickoffAtMs);
  const gapMs = kickoffAtMs - (Math.max(...kickoffTimes) + EXPECTED_FIXTURE_DURATION_MS);
  const durationMs = kickoffAtMs + EXPECTED_FIXTURE_DURATION_MS - Math.min(...kickoffTimes);
  return gapMs <= MAX_GAP_MS && durationMs <= MAX_WINDOW_DURATION_MS;
}

/** Splits a gameweek by its schedule alone, so no auto-sub can change a running window's identity. */
export function listFixtureWindows(
  fixtures: readonly Fixture[],
  observations: readonly LiveObservation[],
): FixtureWindow[] {
  const timedFixtures = fixtures.flatMap(fixture => toTimedFixtures(fixture, observations));
  const windows: FixtureWindow[] = [];
  for (const fixture of sortBy(timedFixtures, ['kickoffAtMs', 'id'])) {
    const window = windows.at(-1);
    if (window && fitsWindow(window, fixture)) {
      window.fixtures.push(fixture);
    } else {
      windows.push({ firstFixtureId: fixture.id, fixtures: [fixture] });
    }
  }
  return windows;
}
