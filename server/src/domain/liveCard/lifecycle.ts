import { isNotNil } from 'es-toolkit';
import { MINUTE_MS } from '../durations.js';
import { STARTER_COUNT } from '../league.js';
import { listMatchupLineups, type TeamMatchup } from '../matchup/leagueScores.js';
import { isAbsent } from '../scoring/autoSubs.js';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import { MAX_WINDOW_DURATION_MS, type FixtureWindow } from './fixtureWindows.js';

const DISMISSAL_DELAY_MS = 30 * MINUTE_MS;

export interface ShownWindow {
  firstFixtureId: number;
  /** Null until the window has ended. */
  dismissAtMs: number | null;
}

interface CardLifecycle {
  /** Undefined while there is no card. */
  shownWindow: ShownWindow | undefined;
  nextStartAtMs: number | undefined;
}

/** The bench matters only once a starter is known to be absent. */
function listRelevantFixtureIds({ picks }: ScoredLineup): number[] {
  const starters = picks.slice(0, STARTER_COUNT);
  const relevantPicks = starters.some(isAbsent) ? picks : starters;
  return relevantPicks.flatMap(pick => pick.fixtures.map(fixture => fixture.id));
}

export function narrowWindowsToMatchup(
  windows: readonly FixtureWindow[],
  matchup: TeamMatchup,
): FixtureWindow[] {
  const fixtureIds = new Set(listMatchupLineups(matchup).flatMap(listRelevantFixtureIds));
  return windows
    .map(window => ({
      ...window,
      fixtures: window.fixtures.filter(({ id }) => fixtureIds.has(id)),
    }))
    .filter(window => window.fixtures.length > 0);
}

function listStartTimes({ fixtures }: FixtureWindow): number[] {
  return fixtures.map(fixture => fixture.startedAtMs).filter(isNotNil);
}

/** The last whistle or, if a fixture is delayed or abandoned, the end of the card's lifetime. */
function getEndTime(window: FixtureWindow): number {
  const lastWhistleAtMs = Math.max(
    ...window.fixtures.map(fixture => fixture.finishedAtMs ?? Infinity),
  );
  return Math.min(lastWhistleAtMs, Math.min(...listStartTimes(window)) + MAX_WINDOW_DURATION_MS);
}

function toShownWindow(window: FixtureWindow, nowMs: number): ShownWindow | undefined {
  const endAtMs = getEndTime(window);
  const dismissAtMs = endAtMs + DISMISSAL_DELAY_MS;
  if (nowMs >= dismissAtMs) {
    return undefined;
  }
  return {
    firstFixtureId: window.firstFixtureId,
    dismissAtMs: nowMs >= endAtMs ? dismissAtMs : null,
  };
}

/** A card runs from its window's first kickoff to the last whistle, and then stays 30 minutes. */
export function getCardLifecycle(windows: readonly FixtureWindow[], now: Date): CardLifecycle {
  const latestIndex = windows.findLastIndex(window => listStartTimes(window).length > 0);
  const latestWindow = windows[latestIndex];
  return {
    shownWindow: latestWindow && toShownWindow(latestWindow, now.getTime()),
    nextStartAtMs: windows
      .slice(latestIndex + 1)
      .map(window => Math.min(...window.fixtures.map(fixture => fixture.kickoffAtMs)))
      .find(kickoffAtMs => kickoffAtMs > now.getTime()),
  };
}
