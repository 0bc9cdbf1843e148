import { sortBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import type { LiveObservation } from '../feedEvents.js';
import type { Fixture, FixtureState } from '../season.js';

/** iOS ends a Live Activity after 8 hours. */
export const MAX_WINDOW_DURATION_MS = 7.5 * HOUR_MS;
const MAX_GAP_MS = 90 * MINUTE_MS;
const EXPECTED_FIXTURE_DURATION_MS = 2 * HOUR_MS;

/** A fixture with the times at which the server saw it start and finish. */
interface TimedFixture {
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

function findFirstObservation(
  observations: readonly LiveObservation[],
  fixtureId: number,
  states: FixtureState[],
): LiveObservation | undefined {
  return observations.find(({ fixtures }) =>
    fixtures.some(fixture => fixture.id === fixtureId && states.includes(fixture.state)),
  );
}

/** Where no poll saw the change of state, its time is estimated from the schedule. */
function toTimedFixture(
  { id, state }: Fixture,
  kickoffAtMs: number,
  observations: readonly LiveObservation[],
): TimedFixture {
  const start = findFirstObservation(observations, id, ['live', 'finished']);
  const finish = findFirstObservation(observations, id, ['finished']);
  const startedAtMs = start ? Date.parse(start.observedAt) : kickoffAtMs;
  const finishedAtMs =
    finish && finish !== observations[0]
      ? Date.parse(finish.observedAt)
      : kickoffAtMs + EXPECTED_FIXTURE_DURATION_MS;
  return {
    id,
    kickoffAtMs,
    startedAtMs: state === 'scheduled' ? null : startedAtMs,
    finishedAtMs: state === 'finished' ? finishedAtMs : null,
  };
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
  const timedFixtures = fixtures.flatMap(fixture =>
    fixture.kickoffAt === null
      ? []
      : toTimedFixture(fixture, Date.parse(fixture.kickoffAt), observations),
  );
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
