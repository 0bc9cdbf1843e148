import { LRUCache } from 'lru-cache';
import {
  findLeague,
  leagueChangedTopic,
  listLeagueVersions,
  listLineups,
  type LeagueKey,
  type LeagueVersion,
} from '../../db/leagueRepository.js';
import type { NotificationListener } from '../../db/notifications.js';
import type { StoredLeague } from '../../domain/ingestion/leagueFreshness.js';
import type { Lineups } from '../../domain/ingestion/lineups.js';
import { createSingleFlight } from '../../domain/singleFlight.js';
import type { IngestionContext } from './ingestionContext.js';

const MAX_LEAGUE_CACHE_BYTES = 256 * 1024 * 1024;
const MAX_LINEUP_SET_COUNT = 20_000;
const MAX_TRACKED_VERSION_COUNT = 100_000;
const ESTIMATED_BYTES = { league: 1_000, entry: 1_000, match: 80, transaction: 150 };

export type LeagueCache = ReturnType<typeof createLeagueCache>;

function estimateHeapBytes({ snapshot: { league, transactions } }: StoredLeague): number {
  return (
    ESTIMATED_BYTES.league +
    ESTIMATED_BYTES.entry * league.entries.length +
    ESTIMATED_BYTES.match * league.matches.length +
    ESTIMATED_BYTES.transaction * (transactions?.length ?? 0)
  );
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
 * Stored leagues and lineups in memory. An entry is valid while no later version has been
 * announced, which also covers an announcement that arrives during a load.
 */
export function createLeagueCache(
  { database, seasonStore }: IngestionContext,
  notifications: NotificationListener,
) {
  const leagues = new LRUCache<string, StoredLeague>({
    maxSize: MAX_LEAGUE_CACHE_BYTES,
    sizeCalculation: estimateHeapBytes,
  });
  const lineupSets = new LRUCache<string, { version: number; lineups: Lineups }>({
    max: MAX_LINEUP_SET_COUNT,
  });
  const latestVersions = new LRUCache<string, LeagueVersion>({ max: MAX_TRACKED_VERSION_COUNT });
  const mergeLeagueLoads = createSingleFlight<StoredLeague | undefined>();
  const mergeLineupLoads = createSingleFlight<Lineups>();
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

    async getLineups(key: LeagueKey, gameweek: number): Promise<Lineups> {
      const cacheKey = `${formatKey(key)}:${gameweek}`;
      const version = getLatestVersion(key);
      const cached = lineupSets.get(cacheKey);
      if (cached?.version === version) {
        return cached.lineups;
      }
      const lineups = await mergeLineupLoads(`${cacheKey}:${version}`, () =>
        listLineups(database, key, gameweek),
      );
      lineupSets.set(cacheKey, { version, lineups });
      return lineups;
    },

    onChange(listener: (leagueId: number) => void) {
      changeListeners.push(listener);
    },
  };
}
