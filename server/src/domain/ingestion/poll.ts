import { isEqual } from 'es-toolkit';
import { getElapsedMs } from '../durations.js';
import type { GameStatus, GameweekStats } from '../season.js';
import { OLDER_RESPONSE_TIMEOUT_MS } from './cadence.js';
import {
  detectWaiversProcessed,
  isOlderStatus,
  resolveGameStatus,
  type GameReport,
} from './gameStatus.js';
import { isOlderLiveData, toGameweekStats, type LiveData } from './liveData.js';
import { applyLiveStats } from './livePoll.js';
import type { PollState, SeasonUpdate } from './storedSeason.js';

/** The stored state that a poll is compared with. */
export interface PollBaseline {
  status: GameStatus;
  gameweekStats: ReadonlyMap<number, GameweekStats>;
  pollState: PollState;
}

export interface PollResponses {
  report: GameReport | 'failed';
  live: LiveData | 'failed' | 'notDue';
}

export function createEmptyBaseline(report: GameReport): PollBaseline {
  const { status, isWaiverFlagStale } = resolveGameStatus(report);
  return {
    status,
    gameweekStats: new Map(),
    pollState: {
      isWaiverFlagStale,
      lastLiveRead: null,
      olderResponsesSince: null,
      incidentLedger: {},
    },
  };
}

function acceptsOlderResponses({ olderResponsesSince }: PollState, now: Date): boolean {
  return (
    olderResponsesSince !== null &&
    getElapsedMs(olderResponsesSince, now) >= OLDER_RESPONSE_TIMEOUT_MS
  );
}

function applyReport(baseline: PollBaseline, report: PollResponses['report'], now: Date) {
  const { status, pollState } = baseline;
  const stored = { status, isWaiverFlagStale: pollState.isWaiverFlagStale };
  const resolved = report === 'failed' ? stored : resolveGameStatus(report, stored);
  const isDiscarded =
    isOlderStatus(resolved.status, status) && !acceptsOlderResponses(pollState, now);
  return { ...(isDiscarded ? stored : resolved), isDiscarded };
}

function needsEveryPoll(stats: GameweekStats, pollState: PollState, now: Date): boolean {
  const isInPlay = stats.fixtures.some(
    ({ state, kickoffAt }) =>
      state === 'live' ||
      (state === 'scheduled' && kickoffAt !== null && getElapsedMs(kickoffAt, now) >= 0),
  );
  const hasUnconfirmedDecrease = Object.values(pollState.incidentLedger).some(
    entry => entry.unconfirmedCount !== null,
  );
  return isInPlay || hasUnconfirmedDecrease;
}

/** Returns the gameweek whose live data this poll must read, or null. */
export function findDueGameweek(
  baseline: PollBaseline,
  report: PollResponses['report'],
  idleIntervalMs: number,
  now: Date,
): number | null {
  const { currentGameweek, isCurrentGameweekFinished } = applyReport(baseline, report, now).status;
  const stats = currentGameweek === null ? undefined : baseline.gameweekStats.get(currentGameweek);
  if (!stats) {
    return currentGameweek;
  }
  const { lastLiveRead } = baseline.pollState;
  const isIdlePollDue = !lastLiveRead || getElapsedMs(lastLiveRead.readAt, now) >= idleIntervalMs;
  const isDue =
    isCurrentGameweekFinished || isIdlePollDue || needsEveryPoll(stats, baseline.pollState, now);
  return isDue && !stats.isSettled ? currentGameweek : null;
}

function applyLiveData(
  baseline: PollBaseline,
  live: PollResponses['live'],
  status: GameStatus,
  now: Date,
) {
  if (live === 'failed' || live === 'notDue') {
    return { isDiscarded: false };
  }
  const stored = baseline.gameweekStats.get(live.gameweek);
  if (stored && isOlderLiveData(live, stored) && !acceptsOlderResponses(baseline.pollState, now)) {
    return { isDiscarded: true };
  }
  const stats = toGameweekStats(live, status);
  const { incidentLedger, ...result } = applyLiveStats(stats, stored, baseline.pollState, now);
  const lastLiveRead = { gameweek: live.gameweek, readAt: now.toISOString() };
  return {
    isDiscarded: false,
    accepted: { ...result, pollState: { incidentLedger, lastLiveRead } },
  };
}

/** Compares one poll with the stored state. `updatedAt` advances only if the scores are current. */
export function applyPoll(
  baseline: PollBaseline,
  responses: PollResponses,
  now: Date,
): SeasonUpdate & { pollState: PollState } {
  const report = applyReport(baseline, responses.report, now);
  const { status, isWaiverFlagStale } = report;
  const live = applyLiveData(baseline, responses.live, status, now);

  const isReportAccepted = responses.report !== 'failed' && !report.isDiscarded;
  const needsLiveData = responses.live !== 'notDue' && !status.isCurrentGameweekFinished;
  const isCurrent = live.accepted !== undefined || (isReportAccepted && !needsLiveData);
  const pollState = { ...baseline.pollState, ...live.accepted?.pollState, isWaiverFlagStale };
  if (report.isDiscarded || live.isDiscarded) {
    pollState.olderResponsesSince ??= now.toISOString();
  } else if (isCurrent) {
    pollState.olderResponsesSince = null;
  }
  return {
    ...live.accepted?.changedParts,
    status: isEqual(status, baseline.status) ? undefined : status,
    updatedAt: isCurrent ? now.toISOString() : undefined,
    pollState,
    events: [...(live.accepted?.events ?? []), ...detectWaiversProcessed(baseline.status, status)],
  };
}
