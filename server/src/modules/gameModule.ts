import { Gauge } from 'prom-client';
import { getElapsedMs } from '../domain/durations.js';
import { computeCadence } from '../domain/ingestion/cadence.js';
import { createTeamRoutes } from '../http/routes/teamRoutes.js';
import { createGameJobs } from '../jobs/gameJobs.js';
import { createFanOutReader } from '../services/game/fanOutReader.js';
import { createFollowedLeagueSync } from '../services/game/followedLeagueSync.js';
import { createLeagueCache } from '../services/game/leagueCache.js';
import { createLeagueIngestion } from '../services/game/leagueIngestion.js';
import { createLeagueReader } from '../services/game/leagueReader.js';
import { createLeagueStore } from '../services/game/leagueStore.js';
import { createSeasonIngestion } from '../services/game/seasonIngestion.js';
import { createSeasonReader } from '../services/game/seasonReader.js';
import { createSeasonStore, type SeasonStore } from '../services/game/seasonStore.js';
import { createTeamSearchService } from '../services/search/teamSearchService.js';
import { createFeedClient } from './feedClient.js';
import type { Infrastructure } from './infrastructure.js';

export type GameModule = ReturnType<typeof createGameModule>;

function registerFeedAgeMetric({ clock, metrics }: Infrastructure, seasonStore: SeasonStore) {
  new Gauge({
    name: 'draftside_feed_age_seconds',
    help: 'Time since the last successful poll of the feed',
    registers: [metrics],
    collect() {
      const stored = seasonStore.getCachedSeason();
      this.set(stored ? getElapsedMs(stored.updatedAt, clock.now()) / 1000 : Infinity);
    },
  });
}

export function createGameModule({ infrastructure }: { infrastructure: Infrastructure }) {
  const { config, clock, logger, database, notifications } = infrastructure;
  const shutdownController = new AbortController();
  const cadence = computeCadence(config.LIVE_POLL_INTERVAL_MS);
  const feed = createFeedClient(infrastructure, cadence, shutdownController.signal);
  const seasonStore = createSeasonStore(database, clock);
  const context = { database, clock, logger, feed, cadence, seasonStore };
  registerFeedAgeMetric(infrastructure, seasonStore);

  const seasonReader = createSeasonReader(context, notifications);
  const cache = createLeagueCache(context, notifications);
  const ingestion = createLeagueIngestion(context, createLeagueStore(context, cache));
  const leagueReader = createLeagueReader(context, { seasonReader, cache, ingestion });

  return {
    seasonReader,
    leagueReader,
    fanOutReader: createFanOutReader(context, seasonReader),
    routes: createTeamRoutes(createTeamSearchService(database, seasonReader, leagueReader)),
    jobs: createGameJobs(context, {
      seasonIngestion: createSeasonIngestion(context),
      leagueSync: createFollowedLeagueSync(context, ingestion),
      teamIndexRequestsPerSecond: config.TEAM_INDEX_REQUESTS_PER_SECOND,
    }),
    stop: () => shutdownController.abort(),
  };
}
