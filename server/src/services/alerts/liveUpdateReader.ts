import { partition } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { listObservationsAfter } from '../../db/seasonRepository.js';
import type { LiveUpdate } from '../../domain/alerts/matchupChange.js';
import type { LiveObservation, LiveUpdatedEvent } from '../../domain/feedEvents.js';
import { createGameweekProgress } from '../../domain/scoring/gameweekProgress.js';
import type { GameweekStats, SeasonSnapshot } from '../../domain/season.js';

/** A gameweek rebuilt from its observations up to the season version `version`. */
interface Checkpoint extends GameweekStats {
  season: number;
  version: number;
}

export type LiveUpdateReader = ReturnType<typeof createLiveUpdateReader>;

function createEmptyCheckpoint(season: number, gameweek: number): Checkpoint {
  return { season, gameweek, version: 0, isSettled: false, fixtures: [], playerStats: new Map() };
}

function applyObservations(
  checkpoint: Checkpoint,
  rows: { version: number; observation: LiveObservation }[],
): Checkpoint {
  const lastRow = rows.at(-1);
  if (!lastRow) {
    return checkpoint;
  }
  const playerStats = new Map(checkpoint.playerStats);
  for (const stats of rows.flatMap(row => row.observation.changedPlayerStats)) {
    playerStats.set(stats.playerId, stats);
  }
  const { version, observation } = lastRow;
  return { ...checkpoint, version, fixtures: observation.fixtures, playerStats };
}

/**
 * Returns a function that rebuilds the gameweek before and after an event's poll. An event thus
 * raises the same alerts whenever, and in whichever process, it is handled.
 */
export function createLiveUpdateReader(database: Database) {
  let checkpoint: Checkpoint | undefined;

  function getCheckpointBefore(season: number, gameweek: number, version: number): Checkpoint {
    return checkpoint?.season === season &&
      checkpoint.gameweek === gameweek &&
      checkpoint.version < version
      ? checkpoint
      : createEmptyCheckpoint(season, gameweek);
  }

  return async function readLiveUpdate(
    season: SeasonSnapshot,
    event: LiveUpdatedEvent,
    eventVersion: number,
  ): Promise<LiveUpdate> {
    const start = getCheckpointBefore(season.season, event.gameweek, eventVersion);
    const rows = await listObservationsAfter(database, start, event.gameweek);
    const [earlierRows, eventRows] = partition(
      rows.filter(row => row.version <= eventVersion),
      row => row.version < eventVersion,
    );
    checkpoint = applyObservations(start, earlierRows);
    const isLatest = rows.every(row => row.version <= eventVersion);
    const isSettled = isLatest && season.gameweekStats.get(event.gameweek)?.isSettled === true;
    const stats = { ...applyObservations(checkpoint, eventRows), isSettled };
    return {
      season,
      event,
      previousProgress: createGameweekProgress(season.players, checkpoint),
      progress: createGameweekProgress(season.players, stats),
    };
  };
}
