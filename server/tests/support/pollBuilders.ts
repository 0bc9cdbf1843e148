import type { GameReport } from '../../src/domain/ingestion/gameStatus.js';
import type { LiveData } from '../../src/domain/ingestion/liveData.js';
import {
  applyPoll,
  createEmptyBaseline,
  findDueGameweek,
  type PollResponses,
} from '../../src/domain/ingestion/poll.js';
import type { Fixture } from '../../src/domain/season.js';
import { buildFixture, buildPerformance, buildPlayerGameweek } from './seasonBuilders.js';

const POLL_INTERVAL_MS = 10_000;
export const IDLE_INTERVAL_MS = 60_000;
export const SCORER_ID = 9;

export function buildReport(overrides: Partial<GameReport> = {}): GameReport {
  return {
    currentGameweek: 1,
    isCurrentGameweekFinished: false,
    nextGameweek: 2,
    isProcessingWaivers: false,
    isProcessingDeadline: false,
    isWaiverFlagSet: false,
    ...overrides,
  };
}

/** One fixture, live at 30 minutes by default, and one player with `goalCount` goals in it. */
export function buildLiveData({
  goalCount = 0,
  gameweek = 1,
  ...fixture
}: Partial<Fixture> & { goalCount?: number; gameweek?: number } = {}): LiveData {
  const points = 4 * goalCount;
  const statLines = goalCount > 0 ? [{ stat: 'goals' as const, value: goalCount, points }] : [];
  const stats = buildPlayerGameweek({
    playerId: SCORER_ID,
    fixtures: [buildPerformance({ points, statLines })],
  });
  return {
    gameweek,
    fixtures: [buildFixture({ gameweek, state: 'live', minute: 30, ...fixture })],
    playerStats: new Map([[SCORER_ID, stats]]),
  };
}

/** Applies polls one after another, each to the state that the previous one left. */
export function createPollSequence(firstLive: PollResponses['live'], firstReport = buildReport()) {
  let baseline = createEmptyBaseline(firstReport);
  let nowMs = Date.parse('2026-08-22T14:30:00Z');

  function runPoll(responses: Partial<PollResponses>, delayMs = POLL_INTERVAL_MS) {
    nowMs += delayMs;
    const update = applyPoll(
      baseline,
      { report: firstReport, live: 'notDue', ...responses },
      new Date(nowMs),
    );
    const changedStats = (update.gameweekStats ?? []).map(
      stats => [stats.gameweek, stats] as const,
    );
    baseline = {
      status: update.status ?? baseline.status,
      gameweekStats: new Map([...baseline.gameweekStats, ...changedStats]),
      pollState: update.pollState,
    };
    return update;
  }

  return {
    firstUpdate: runPoll({ live: firstLive }),
    runPoll,
    findDueGameweek: (delayMs = POLL_INTERVAL_MS, report = firstReport) =>
      findDueGameweek(baseline, report, IDLE_INTERVAL_MS, new Date(nowMs + delayMs)),
  };
}
