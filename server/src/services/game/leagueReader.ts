import { flatten, isNotNil } from 'es-toolkit';
import { isLeagueIndexed } from '../../db/teamIndexRepository.js';
import { getLeagueFreshness } from '../../domain/ingestion/leagueFreshness.js';
import { isSettledIn, listDueEntryIds, type Lineups } from '../../domain/ingestion/lineups.js';
import type { RequestPriority } from '../../domain/ingestion/requestAllowance.js';
import type { LeagueSnapshot, LeagueWithGameweeks } from '../../domain/league.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { createSingleFlight } from '../../lib/singleFlight.js';
import { createBackgroundRefreshes } from './backgroundRefreshes.js';
import { createEntryResolver } from './entryResolver.js';
import type { LeagueReader, SeasonReader } from './gameReader.js';
import type { IngestionContext } from './ingestionContext.js';
import type { LeagueCache } from './leagueCache.js';
import type { LeagueIngestion } from './leagueIngestion.js';

const MAX_CONCURRENT_EXPIRY_REFRESHES = 2;

interface LeagueReaderDependencies {
  seasonReader: SeasonReader;
  cache: LeagueCache;
  ingestion: LeagueIngestion;
}

export function createLeagueReader(
  context: IngestionContext,
  { seasonReader, cache, ingestion }: LeagueReaderDependencies,
): LeagueReader {
  const { database, clock, cadence } = context;
  const mergeFirstLoads = createSingleFlight<LeagueSnapshot>();
  const mergeLineupLoads = createSingleFlight<unknown>();
  const outdatedRefreshes = createBackgroundRefreshes(context, Infinity);
  // Nothing is known to have changed in an expired league, so under load its refresh is skipped.
  const expiryRefreshes = createBackgroundRefreshes(context, MAX_CONCURRENT_EXPIRY_REFRESHES);

  async function loadNewLeague(season: SeasonSnapshot, leagueId: number) {
    const key = { season: season.season, leagueId };
    const isKnown = await isLeagueIndexed(database, key);
    const stored = await ingestion.ingestLeague(season, leagueId, isKnown ? 'user' : 'unknownId');
    return ((await cache.findLeague(key)) ?? stored).snapshot;
  }

  async function refreshLeague(
    season: SeasonSnapshot,
    leagueId: number,
    priority: RequestPriority,
  ) {
    const key = { season: season.season, leagueId };
    // A read that changes nothing is not announced, so another process may just have made one.
    const stored = await cache.reloadLeague(key);
    if (!stored || getLeagueFreshness(stored, season, cadence, clock.now()) !== 'fresh') {
      await ingestion.ingestLeague(season, leagueId, priority);
      await cache.reloadLeague(key);
    }
  }

  async function getLeagueOfSeason(season: SeasonSnapshot, leagueId: number) {
    const key = { season: season.season, leagueId };
    const stored = await cache.findLeague(key);
    if (!stored) {
      return mergeFirstLoads(`${season.season}:${leagueId}`, () => loadNewLeague(season, leagueId));
    }
    const freshness = getLeagueFreshness(stored, season, cadence, clock.now());
    if (freshness === 'fresh') {
      return stored.snapshot;
    }
    await (freshness === 'outdated'
      ? outdatedRefreshes.runRefresh(`${leagueId}`, () => refreshLeague(season, leagueId, 'user'))
      : expiryRefreshes.runRefresh(`${leagueId}`, () =>
          refreshLeague(season, leagueId, 'periodic'),
        ));
    return ((await cache.findLeague(key)) ?? stored).snapshot;
  }

  async function getLineups(leagueId: number, gameweek: number): Promise<Lineups> {
    const { snapshot: season } = await seasonReader.getSeason();
    const key = { season: season.season, leagueId };
    const league = await getLeagueOfSeason(season, leagueId);
    const lineups = await cache.getLineups(key, gameweek);
    const entryIds = listDueEntryIds(league, gameweek, lineups);
    if (entryIds.length === 0 || gameweek > (season.status.currentGameweek ?? 0)) {
      return lineups;
    }
    const request = { leagueId, gameweek, entryIds, isSettled: isSettledIn(league, gameweek) };
    const loadLineups = () => ingestion.ingestLineups(season, request, 'user');
    const hasStoredCopies = entryIds.every(entryId => lineups.has(entryId));
    await (hasStoredCopies
      ? outdatedRefreshes.runRefresh(`${leagueId}:${gameweek}`, loadLineups)
      : mergeLineupLoads(`${leagueId}:${league.version}:${gameweek}`, loadLineups));
    return cache.getLineups(key, gameweek);
  }

  async function attachGameweeks(
    snapshot: LeagueSnapshot,
    gameweeks: number[],
  ): Promise<LeagueWithGameweeks> {
    const key = { season: snapshot.season, leagueId: snapshot.league.id };
    const records = await Promise.all(gameweeks.map(id => cache.getGameweekRecords(key, id)));
    // Standings from before a settlement must not be combined with matches from after it.
    const hasChanged = records.some(({ version }) => version > snapshot.version);
    const current = hasChanged ? ((await cache.reloadLeague(key))?.snapshot ?? snapshot) : snapshot;
    const transactionLists = records.map(record => record.transactions);
    return {
      transactions: transactionLists.every(isNotNil) ? flatten(transactionLists) : null,
      ...current,
      league: { matches: flatten(records.map(record => record.matches)), ...current.league },
    };
  }

  const resolveEntry = createEntryResolver(context, getLeagueOfSeason);

  return {
    getLineups,
    attachGameweeks,

    async getLeague(leagueId) {
      const { snapshot: season } = await seasonReader.getSeason();
      return getLeagueOfSeason(season, leagueId);
    },

    async getLeagueByEntry(entryId) {
      const { snapshot: season } = await seasonReader.getSeason();
      return resolveEntry(season, entryId);
    },

    onLeagueChange: listener => cache.onChange(listener),
  };
}
