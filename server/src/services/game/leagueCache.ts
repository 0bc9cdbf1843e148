import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database.js';
import {
  findGameweekRecords,
  findLeague,
  leagueChangedTopic,
  listLeagueVersions,
  listLineups,
  type LeagueKey,
  type LeagueVersion,
} from '../../db/leagueRepository.js';
import type { NotificationListener } from '../../db/notifications.js';
import type { StoredLeague } from '../../domain/ingestion/leagueFreshness.js';
import { createSingleFlight } from '../../lib/singleFlight.js';
import type { IngestionContext } from './ingestionContext.js';

/** Each of the first three limits holds about 20,000 leagues of eight teams. */
const MAX_CACHED_TEAM_COUNT = 180_000;
const MAX_CACHED_LINEUP_COUNT = 180_000;
const MAX_CACHED_RECORD_COUNT = 1_000_000;
const MAX_TRACKED_VERSION_COUNT = 100_000;

export type LeagueCache = ReturnType<typeof createLeagueCache>;

interface GameweekCacheOptions<Value> {
  maxItemCount: number;
  countItems: (value: Value) => number;
  loadValue: (database: Database, key: LeagueKey, gameweek: number) => Promise<Value>;
}

/** Results computed from a snapshot are cached by its identity. */
function reuseSnapshot(loaded: StoredLeague, cached?: StoredLeague): StoredLeague {
  return cached?.snapshot.version === loaded.snapshot.version
    ? { ...loaded, snapshot: cached.snapshot }
    : loaded;
}

function formatKey({ season, leagueId }: LeagueKey): string {
  return `${season}:${leagueId}`;
}

/**
 * Stored leagues and their gameweeks in memory. An entry is valid while no later version has
 * been announced, which also covers an announcement that arrives during a load.
 */
export function createLeagueCache(
  { database, seasonStore }: IngestionContext,
  notifications: NotificationListener,
) {
  const leagues = new LRUCache<string, StoredLeague>({
    maxSize: MAX_CACHED_TEAM_COUNT,
    sizeCalculation: ({ snapshot }) => snapshot.league.entries.length + 1,
  });
  const latestVersions = new LRUCache<string, LeagueVersion>({ max: MAX_TRACKED_VERSION_COUNT });
  const mergeLeagueLoads = createSingleFlight<StoredLeague | undefined>();
  const changeListeners: ((leagueId: number) => void)[] = [];

  function getLatestVersion(key: LeagueKey): number {
    return latestVersions.get(formatKey(key))?.version ?? 0;
  }

  function recordVersion(change: LeagueVersion) {
    if (change.version > getLatestVersion(change)) {
      latestVersions.set(formatKey(change), change);
    }
  }

  function handleChange(change: LeagueVersion) {
    recordVersion(change);
    changeListeners.forEach(listener => listener(change.leagueId));
  }

  async function detectMissedChanges() {
    const season = seasonStore.getCachedSeason()?.snapshot.season;
    if (season === undefined) {
      return;
    }
    const leagueIds = [...latestVersions.values()].map(({ leagueId }) => leagueId);
    const versions = await listLeagueVersions(database, season, leagueIds);
    versions.filter(change => change.version > getLatestVersion(change)).forEach(handleChange);
  }

  function reloadLeague(key: LeagueKey): Promise<StoredLeague | undefined> {
    return mergeLeagueLoads(`${formatKey(key)}:${getLatestVersion(key)}`, async () => {
      const loaded = await findLeague(database, key);
      const stored = loaded && reuseSnapshot(loaded, leagues.get(formatKey(key)));
      leagues.set(formatKey(key), stored);
      recordVersion({ ...key, version: stored?.snapshot.version ?? 0 });
      return stored;
    });
  }

  function createGameweekCache<Value>(options: GameweekCacheOptions<Value>) {
    const entries = new LRUCache<string, { version: number; value: Value }>({
      maxSize: options.maxItemCount,
      sizeCalculation: ({ value }) => options.countItems(value) + 1,
    });
    const mergeLoads = createSingleFlight<Value>();

    return async (key: LeagueKey, gameweek: number): Promise<Value> => {
      const cacheKey = `${formatKey(key)}:${gameweek}`;
      const version = getLatestVersion(key);
      const cached = entries.get(cacheKey);
      if (cached?.version === version) {
        return cached.value;
      }
      const value = await mergeLoads(`${cacheKey}:${version}`, () =>
        options.loadValue(database, key, gameweek),
      );
      entries.set(cacheKey, { version, value });
      return value;
    };
  }

  notifications.subscribe(leagueChangedTopic, handleChange);
  notifications.onConnect(detectMissedChanges);

  return {
    /** A writer calls this after its commit, so that it need not wait for its own notification. */
    recordVersion,

    reloadLeague,

    async findLeague(key: LeagueKey): Promise<StoredLeague | undefined> {
      const cached = leagues.get(formatKey(key));
      return cached?.snapshot.version === getLatestVersion(key) ? cached : reloadLeague(key);
    },

    getLineups: createGameweekCache({
      loadValue: listLineups,
      maxItemCount: MAX_CACHED_LINEUP_COUNT,
      countItems: lineups => lineups.size,
    }),

    getGameweekRecords: createGameweekCache({
      loadValue: findGameweekRecords,
      maxItemCount: MAX_CACHED_RECORD_COUNT,
      countItems: ({ matches, transactions }) => matches.length + (transactions?.length ?? 0),
    }),

    onChange(listener: (leagueId: number) => void) {
      changeListeners.push(listener);
    },
  };
}
