import { isEqual } from 'es-toolkit';
import type { LiveUpdatedEvent } from '../feedEvents.js';
import type { GameStatus, GameweekStats } from '../season.js';
import { getElapsedMs, OLDER_RESPONSE_TIMEOUT_MS } from './cadence.js';
import {
  detectWaiversProcessed,
  isOlderStatus,
  resolveGameStatus,
  type GameReport,
} from './gameStatus.js';
import { carryOverLedger, detectIncidents } from './incidents.js';
import {
  affectsScores,
  detectFixtureChanges,
  isOlderLiveData,
  listChangedPlayerStats,
  toGameweekStats,
  type LiveData,
} from './liveData.js';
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
      liveReadAt: null,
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
  const { liveReadAt } = baseline.pollState;
  if (!stats || liveReadAt === null) {
    return currentGameweek;
  }
  const isDue = isCurrentGameweekFinished
    ? !stats.isSettled
    : needsEveryPoll(stats, baseline.pollState, now) ||
      getElapsedMs(liveReadAt, now) >= idleIntervalMs;
  return isDue ? currentGameweek : null;
}

/** A gameweek's first response raises no event. */
function applyLiveStats(
  { gameweekStats, pollState }: PollBaseline,
  stats: GameweekStats,
  now: Date,
) {
  const { gameweek, fixtures, playerStats, isSettled } = stats;
  const previous = gameweekStats.get(gameweek);
  const { ledger, incidents } = detectIncidents(
    previous ? pollState.incidentLedger : carryOverLedger(pollState.incidentLedger),
    playerStats.values(),
    isSettled,
  );
  const observedAt = now.toISOString();
  const changedPlayerStats = listChangedPlayerStats(stats, previous);
  const hasChanged =
    changedPlayerStats.length > 0 ||
    isSettled !== previous?.isSettled ||
    !isEqual(fixtures, previous.fixtures);
  const events: LiveUpdatedEvent[] = [];
  if (previous && (hasChanged || incidents.length > 0)) {
    events.push({
      type: 'liveUpdated',
      gameweek,
      observationGapMs: getElapsedMs(pollState.liveReadAt ?? observedAt, now),
      incidents,
      ...detectFixtureChanges(previous, stats),
      changedPlayerIds: changedPlayerStats
        .filter(changed => affectsScores(changed, previous))
        .map(changed => changed.playerId),
    });
  }
  const observation = { gameweek, observedAt, fixtures: [...fixtures], changedPlayerStats };
  return {
    events,
    pollState: { liveReadAt: observedAt, incidentLedger: ledger },
    changedParts: hasChanged ? { gameweekStats: [stats], observation } : {},
  };
}

function shouldDiscardLiveData(baseline: PollBaseline, live: LiveData, now: Date): boolean {
  const stored = baseline.gameweekStats.get(live.gameweek);
  const isOlder = stored !== undefined && isOlderLiveData(live, stored);
  return isOlder && !acceptsOlderResponses(baseline.pollState, now);
}

/** Compares one poll with the stored state. `updatedAt` advances only if the scores are current. */
export function applyPoll(
  baseline: PollBaseline,
  { report, live }: PollResponses,
  now: Date,
): SeasonUpdate & { pollState: PollState } {
  const { status, isWaiverFlagStale, isDiscarded } = applyReport(baseline, report, now);
  const hasLiveData = live !== 'failed' && live !== 'notDue';
  const isLiveDataDiscarded = hasLiveData && shouldDiscardLiveData(baseline, live, now);
  const liveResult =
    hasLiveData && !isLiveDataDiscarded
      ? applyLiveStats(baseline, toGameweekStats(live, status), now)
      : undefined;

  const isReportAccepted = report !== 'failed' && !isDiscarded;
  const needsLiveData = live !== 'notDue' && !status.isCurrentGameweekFinished;
  const isCurrent = liveResult !== undefined || (isReportAccepted && !needsLiveData);
  let { olderResponsesSince } = baseline.pollState;
  if (isDiscarded || isLiveDataDiscarded) {
    olderResponsesSince ??= now.toISOString();
  } else if (isCurrent) {
    olderResponsesSince = null;
  }
  return {
    ...liveResult?.changedParts,
    status: isEqual(status, baseline.status) ? undefined : status,
    updatedAt: isCurrent ? now.toISOString() : undefined,
    pollState: {
      ...baseline.pollState,
      ...liveResult?.pollState,
      isWaiverFlagStale,
      olderResponsesSince,
    },
    events: [...(liveResult?.events ?? []), ...detectWaiversProcessed(baseline.status, status)],
  };
}
