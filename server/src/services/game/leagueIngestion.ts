import { ApplicationError } from '../../domain/errors.js';
import type { StoredLeague } from '../../domain/ingestion/leagueFreshness.js';
import type { RequestPriority } from '../../domain/ingestion/requestAllowance.js';
import { isLongOutage } from '../../domain/ingestion/rollover.js';
import type { Lineup } from '../../domain/league.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { tolerateFailure, type IngestionContext } from './ingestionContext.js';
import type { LeagueStore } from './leagueStore.js';

export type LeagueIngestion = ReturnType<typeof createLeagueIngestion>;

interface LineupRequest {
  leagueId: number;
  gameweek: number;
  entryIds: number[];
  /** An empty list of subs is official only in a settled gameweek. */
  isSettled: boolean;
}

/** Reads one league from the feed and stores it. */
export function createLeagueIngestion(context: IngestionContext, store: LeagueStore) {
  const { clock, feed, logger, seasonStore } = context;

  /** In another season, the same ids return strangers' teams with no error. */
  function assertFeedIsInSeason({ season }: SeasonSnapshot) {
    const latest = seasonStore.getCachedSeason();
    if (latest?.snapshot.season !== season || isLongOutage(latest.updatedAt, clock.now())) {
      throw new ApplicationError('feedUnavailable', `No recent poll confirms season ${season}`);
    }
  }

  async function readLineup(
    entryId: number,
    request: LineupRequest,
    priority: RequestPriority,
  ): Promise<Lineup | null> {
    const { gameweek, isSettled } = request;
    const picks = await tolerateFailure(feed.fetchPicks(entryId, gameweek, priority), logger);
    if (picks === 'failed' || picks === null) {
      return null;
    }
    const officialSubs = isSettled ? picks.officialSubs : null;
    return { entryId, gameweek, playerIds: picks.playerIds, officialSubs };
  }

  return {
    /** Only the details are required: scores work without squads, transactions and trades. */
    async ingestLeague(
      season: SeasonSnapshot,
      leagueId: number,
      detailsPriority: RequestPriority,
    ): Promise<StoredLeague> {
      assertFeedIsInSeason(season);
      const league = await feed.fetchLeague(leagueId, detailsPriority);
      if (league?.id !== leagueId) {
        throw new ApplicationError('leagueNotFound', `League ${leagueId} does not exist`);
      }
      const priority = detailsPriority === 'unknownId' ? 'user' : detailsPriority;
      const [ownership, transactions, trades] = await Promise.all([
        tolerateFailure(feed.fetchOwnership(leagueId, priority), logger),
        tolerateFailure(feed.fetchTransactions(leagueId, priority), logger),
        tolerateFailure(feed.fetchTrades(leagueId, priority), logger),
      ]);
      return store.storeLeague(season, { league, ownership, transactions, trades });
    },

    /** Stores the lineups that could be read, then rejects with feedUnavailable if any could not. */
    async ingestLineups(
      season: SeasonSnapshot,
      request: LineupRequest,
      priority: RequestPriority,
    ): Promise<void> {
      assertFeedIsInSeason(season);
      const { leagueId, gameweek, entryIds } = request;
      const results = await Promise.all(
        entryIds.map(entryId => readLineup(entryId, request, priority)),
      );
      const lineups = results.filter(lineup => lineup !== null);
      if (lineups.length > 0) {
        await store.storeLineups(season, { leagueId, gameweek, lineups });
      }
      if (lineups.length < entryIds.length) {
        throw new ApplicationError(
          'feedUnavailable',
          `A gameweek ${gameweek} lineup of league ${leagueId} could not be read`,
        );
      }
    },
  };
}
