import type { StoredSeason } from '../domain/ingestion/storedSeason.js';
import type { FollowedLeagueSync } from '../services/game/followedLeagueSync.js';
import { pruneGameData } from '../services/game/gamePruning.js';
import type { IngestionContext } from '../services/game/ingestionContext.js';
import type { SeasonIngestion } from '../services/game/seasonIngestion.js';
import { indexNextLeagues } from '../services/search/teamIndexer.js';
import type { Job } from './job.js';

interface GameJobDependencies {
  seasonIngestion: SeasonIngestion;
  leagueSync: FollowedLeagueSync;
  teamIndexRequestsPerSecond: number;
}

export function createGameJobs(
  context: IngestionContext,
  { seasonIngestion, leagueSync, teamIndexRequestsPerSecond }: GameJobDependencies,
): Job[] {
  const { cadence, seasonStore } = context;

  /** The job does nothing until pollGame has stored a season. */
  function createSeasonJob(
    name: string,
    intervalMs: number,
    run: (stored: StoredSeason, signal: AbortSignal) => Promise<void>,
  ): Job {
    return {
      name,
      intervalMs,
      isExclusive: true,
      async runOnce(signal) {
        const stored = await seasonStore.reloadSeason();
        if (stored) {
          await run(stored, signal);
        }
      },
    };
  }

  function createTeamIndexJob(): Job {
    const leagueCount = Math.ceil(teamIndexRequestsPerSecond);
    const intervalMs = Math.round((leagueCount / teamIndexRequestsPerSecond) * 1000);
    return createSeasonJob('indexTeams', intervalMs, ({ snapshot }, signal) =>
      indexNextLeagues(context, snapshot.season, leagueCount, signal),
    );
  }

  return [
    {
      name: 'pollGame',
      intervalMs: cadence.livePollMs,
      isExclusive: true,
      runOnce: seasonIngestion.pollGame,
    },
    createSeasonJob('refreshCatalog', cadence.catalogRefreshMs, seasonIngestion.refreshCatalog),
    createSeasonJob('refreshSchedule', cadence.scheduleRefreshMs, seasonIngestion.refreshSchedule),
    createSeasonJob('backfillGameweeks', cadence.backfillMs, seasonIngestion.backfillGameweeks),
    createSeasonJob('syncFollowedLeagues', cadence.livePollMs, leagueSync.syncFollowedLeagues),
    createSeasonJob(
      'refreshWatchedLeagues',
      cadence.watchedLeagueRefreshMs,
      leagueSync.refreshWatchedLeagues,
    ),
    createSeasonJob(
      'refreshFollowedSquads',
      cadence.followedSquadRefreshMs,
      leagueSync.refreshFollowedSquads,
    ),
    createSeasonJob('pruneGameData', cadence.pruneMs, stored => pruneGameData(context, stored)),
    ...(teamIndexRequestsPerSecond > 0 ? [createTeamIndexJob()] : []),
  ];
}
