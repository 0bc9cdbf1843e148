import { isEqual } from 'es-toolkit';
import { getElapsedMs } from '../durations.js';
import type { LiveUpdatedEvent } from '../feedEvents.js';
import type { GameweekStats, PlayerGameweek } from '../season.js';
import { carryOverLedger, detectIncidents, type IncidentLedger } from './incidents.js';
import { affectsScores, detectFixtureChanges, listChangedPlayerStats } from './liveData.js';
import type { PollState, SeasonUpdate } from './storedSeason.js';

interface LivePollResult {
  changedParts: Pick<SeasonUpdate, 'gameweekStats' | 'observation'>;
  incidentLedger: IncidentLedger;
  events: LiveUpdatedEvent[];
}

function buildChangedParts(stats: GameweekStats, changedPlayerStats: PlayerGameweek[], now: Date) {
  const observation = {
    gameweek: stats.gameweek,
    observedAt: now.toISOString(),
    fixtures: [...stats.fixtures],
    changedPlayerStats,
  };
  return { gameweekStats: [stats], observation };
}

/** A gameweek's first response raises no event. */
function recordBaseline(stats: GameweekStats, pollState: PollState, now: Date): LivePollResult {
  const playerStats = [...stats.playerStats.values()];
  const { ledger } = detectIncidents(carryOverLedger(pollState.incidentLedger), stats);
  return {
    changedParts: buildChangedParts(stats, playerStats, now),
    incidentLedger: ledger,
    events: [],
  };
}

/** Compares an accepted live response with the gameweek's `previous` one. */
export function applyLiveStats(
  stats: GameweekStats,
  previous: GameweekStats | undefined,
  pollState: PollState,
  now: Date,
): LivePollResult {
  const { lastLiveRead } = pollState;
  if (!previous || lastLiveRead?.gameweek !== stats.gameweek) {
    return recordBaseline(stats, pollState, now);
  }
  const { ledger, incidents } = detectIncidents(pollState.incidentLedger, stats);
  const changedPlayerStats = listChangedPlayerStats(previous, stats);
  const hasChanged =
    changedPlayerStats.length > 0 ||
    stats.isSettled !== previous.isSettled ||
    !isEqual(stats.fixtures, previous.fixtures);
  const event: LiveUpdatedEvent = {
    type: 'liveUpdated',
    gameweek: stats.gameweek,
    observationGapMs: getElapsedMs(lastLiveRead.readAt, now),
    incidents,
    ...detectFixtureChanges(previous, stats),
    changedPlayerIds: changedPlayerStats
      .filter(playerStats => affectsScores(playerStats, previous))
      .map(playerStats => playerStats.playerId),
  };
  return {
    changedParts: hasChanged ? buildChangedParts(stats, changedPlayerStats, now) : {},
    incidentLedger: ledger,
    // A repeated response changes nothing, but it can confirm a withdrawal.
    events: hasChanged || incidents.length > 0 ? [event] : [],
  };
}
