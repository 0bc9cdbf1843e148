import { isEqual, shuffle } from 'es-toolkit';
import {
  listFollowedLeagueIds,
  listUnsyncedLeagues,
  listWatchedLeagueIds,
  saveLeagueSync,
  type UnsyncedLeague,
} from '../../db/followedLeagueRepository.js';
import { findLeague, listLeagueGameweeks, listLineups } from '../../db/leagueRepository.js';
import { ApplicationError } from '../../domain/errors.js';
import {
  getLeagueFreshness,
  getPhaseKey,
  isInCurrentPhase,
} from '../../domain/ingestion/leagueFreshness.js';
import {
  addOpponents,
  isSettledIn,
  listDueEntryIds,
  listMissingEntryIds,
} from '../../domain/ingestion/lineups.js';
import type { StoredSeason } from '../../domain/ingestion/storedSeason.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { processInBatches } from './batches.js';
import type { IngestionContext } from './ingestionContext.js';
import type { LeagueIngestion } from './leagueIngestion.js';

export type FollowedLeagueSync = ReturnType<typeof createFollowedLeagueSync>;

/** Keeps the leagues that have team links current, so that their alerts need no request. */
export function createFollowedLeagueSync(context: IngestionContext, ingestion: LeagueIngestion) {
  const { database, clock, logger, feed, cadence, seasonStore } = context;

  /** A run can outlast its phase; the next run then starts again in the right order. */
  function createBatchOptions(season: SeasonSnapshot, signal: AbortSignal) {
    const shouldContinue = () => {
      const latest = getLatestSnapshot(season);
      const isSamePhase =
        latest.season === season.season && getPhaseKey(latest) === getPhaseKey(season);
      return isSamePhase && !signal.aborted;
    };
    return { logger, shouldContinue };
  }

  function getLatestSnapshot(season: SeasonSnapshot): SeasonSnapshot {
    return seasonStore.getCachedSeason()?.snapshot ?? season;
  }

  async function loadCurrentLineups(
    season: SeasonSnapshot,
    { leagueId, linkedEntryIds }: UnsyncedLeague,
    scope: 'linkedMatchups' | 'wholeLeague',
  ) {
    const gameweek = season.status.currentGameweek ?? 0;
    const [stored] = await listLeagueGameweeks(database, season.season, [leagueId], gameweek);
    if (!stored) {
      return;
    }
    const linkedMatchupEntryIds = addOpponents(linkedEntryIds, stored.league.matches);
    const entryIds = listMissingEntryIds(stored.league, gameweek, stored.lineups).filter(
      entryId => scope === 'wholeLeague' || linkedMatchupEntryIds.includes(entryId),
    );
    const request = { leagueId, gameweek, entryIds, isSettled: false };
    await ingestion.ingestLineups(season, request, 'followedLeague');
  }

  async function loadCurrentPhase(season: SeasonSnapshot, leagueId: number) {
    const key = { season: season.season, leagueId };
    const stored = await findLeague(database, key);
    const { snapshot } =
      stored && getLeagueFreshness(stored, season, cadence, clock.now()) !== 'outdated'
        ? stored
        : await ingestion.ingestLeague(season, leagueId, 'followedLeague');
    const gameweek = season.status.currentGameweek ?? 0;
    const entryIds = listDueEntryIds(
      snapshot,
      gameweek,
      await listLineups(database, key, gameweek),
    );
    const request = { leagueId, gameweek, entryIds, isSettled: isSettledIn(snapshot, gameweek) };
    await ingestion.ingestLineups(season, request, 'followedLeague');
    if (!isInCurrentPhase(snapshot, season)) {
      throw new ApplicationError('feedUnavailable', `League ${leagueId} lags the game's status`);
    }
  }

  async function syncLeague(season: SeasonSnapshot, leagueId: number) {
    const key = { season: season.season, leagueId };
    try {
      await loadCurrentPhase(season, leagueId);
    } catch (error) {
      await saveLeagueSync(database, { ...key, completedPhaseKey: null, failedAt: clock.now() });
      throw error;
    }
    await saveLeagueSync(database, {
      ...key,
      completedPhaseKey: getPhaseKey(season),
      failedAt: null,
    });
  }

  /** One request per league, and a full read only after a change. */
  async function checkOwnership(season: SeasonSnapshot, leagueId: number) {
    const ownership = await feed.fetchOwnership(leagueId, 'periodic');
    const stored = await findLeague(database, { season: season.season, leagueId });
    if (ownership && !isEqual(ownership, stored?.snapshot.ownership)) {
      await ingestion.ingestLeague(season, leagueId, 'followedLeague');
    }
  }

  /** The order is random because a restart or an outage can end a run at any point. */
  function checkOwnerships(season: SeasonSnapshot, leagueIds: number[], signal: AbortSignal) {
    return processInBatches(
      shuffle(leagueIds),
      leagueId => checkOwnership(getLatestSnapshot(season), leagueId),
      createBatchOptions(season, signal),
    );
  }

  /** Reads each followed league once after a deadline, after waivers and at settlement. */
  async function syncFollowedLeagues({ snapshot: season }: StoredSeason, signal: AbortSignal) {
    const leagues = await listUnsyncedLeagues(database, season.season, getPhaseKey(season));
    const options = createBatchOptions(season, signal);
    if (!season.status.isCurrentGameweekFinished) {
      for (const scope of ['linkedMatchups', 'wholeLeague'] as const) {
        await processInBatches(
          leagues,
          league => loadCurrentLineups(season, league, scope),
          options,
        );
      }
    }
    await processInBatches(
      leagues,
      ({ leagueId }) => syncLeague(getLatestSnapshot(season), leagueId),
      options,
    );
  }

  async function refreshWatchedLeagues({ snapshot: season }: StoredSeason, signal: AbortSignal) {
    await checkOwnerships(season, await listWatchedLeagueIds(database, season.season), signal);
  }

  /** Free-agent signings and trades change squads, and with them injury and lineup alerts. */
  async function refreshFollowedSquads({ snapshot: season }: StoredSeason, signal: AbortSignal) {
    await checkOwnerships(season, await listFollowedLeagueIds(database, season.season), signal);
  }

  return { syncFollowedLeagues, refreshWatchedLeagues, refreshFollowedSquads };
}
