import { LRUCache } from 'lru-cache';
import { findLeagueIdOfEntry } from '../../db/teamIndexRepository.js';
import { ApplicationError } from '../../domain/errors.js';
import type { LeagueSnapshot } from '../../domain/league.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import type { IngestionContext } from './ingestionContext.js';

const MAX_CACHED_ENTRY_COUNT = 200_000;

/** Turns teamNotFound and leagueNotFound into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (
    error instanceof ApplicationError &&
    ['teamNotFound', 'leagueNotFound'].includes(error.code)
  ) {
    return undefined;
  }
  throw error;
}

/** Returns a function that finds an entry's league: in memory, then in the team index, then upstream. */
export function createEntryResolver(
  { database, feed }: IngestionContext,
  getLeague: (season: SeasonSnapshot, leagueId: number) => Promise<LeagueSnapshot>,
) {
  const leagueIds = new LRUCache<string, number>({ max: MAX_CACHED_ENTRY_COUNT });

  function cacheEntries({ season, league }: LeagueSnapshot) {
    league.entries.forEach(({ entryId }) => leagueIds.set(`${season}:${entryId}`, league.id));
  }

  /** A manager can move to another league before the draft, so membership is checked. */
  async function findLeagueWithEntry(
    season: SeasonSnapshot,
    leagueId: number | null | undefined,
    entryId: number,
  ) {
    const snapshot = leagueId ? await getLeague(season, leagueId).catch(ignoreNotFound) : undefined;
    return snapshot?.league.entries.some(entry => entry.entryId === entryId) ? snapshot : undefined;
  }

  return async (season: SeasonSnapshot, entryId: number): Promise<LeagueSnapshot> => {
    const cachedLeagueId = leagueIds.get(`${season.season}:${entryId}`);
    const knownLeagueId =
      cachedLeagueId ?? (await findLeagueIdOfEntry(database, season.season, entryId));
    let snapshot = await findLeagueWithEntry(season, knownLeagueId, entryId);
    if (!snapshot) {
      const upstreamLeagueId = await feed.fetchLeagueIdOfEntry(entryId, 'unknownId');
      snapshot = await findLeagueWithEntry(season, upstreamLeagueId, entryId);
    }
    if (!snapshot) {
      throw new ApplicationError('teamNotFound', `Team ${entryId} is not in a draft league`);
    }
    if (snapshot.league.id !== cachedLeagueId) {
      cacheEntries(snapshot);
    }
    return snapshot;
  };
}
