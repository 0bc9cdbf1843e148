import { isEqual } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { insertFeedEvents } from '../../db/feedEventRepository.js';
import { isLeagueFollowed } from '../../db/followedLeagueRepository.js';
import {
  announceNextVersion,
  findLeagueWithGameweeks,
  listLineups,
  lockLeague,
  saveLeague,
  saveLeagueRead,
  saveLineups,
  type LeagueKey,
} from '../../db/leagueRepository.js';
import { indexLeague } from '../../db/teamIndexRepository.js';
import { refreshTeamLinkNames } from '../../db/teamLinkRepository.js';
import { ApplicationError } from '../../domain/errors.js';
import type { FeedEvent } from '../../domain/feedEvents.js';
import {
  buildLeagueContent,
  detectLeagueEvents,
  shouldDiscardLeague,
  type LeagueResponses,
} from '../../domain/ingestion/leagueChanges.js';
import {
  getPhaseKey,
  isFromLaterPhase,
  type StoredLeague,
} from '../../domain/ingestion/leagueFreshness.js';
import {
  hasJustSettled,
  indexByEntryId,
  supersedesStoredLineup,
} from '../../domain/ingestion/lineups.js';
import type { Lineup } from '../../domain/league.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import type { IngestionContext } from './ingestionContext.js';
import type { LeagueCache } from './leagueCache.js';

export type LeagueStore = ReturnType<typeof createLeagueStore>;

/** The lineups of one league and gameweek. */
interface LineupSet {
  leagueId: number;
  gameweek: number;
  lineups: Lineup[];
}

/** Commits what was read of a league together with the events that it raises. */
export function createLeagueStore({ database, clock }: IngestionContext, cache: LeagueCache) {
  async function raiseEvents(
    transaction: Database,
    season: SeasonSnapshot,
    key: LeagueKey,
    events: FeedEvent[],
  ) {
    if (events.length > 0 && (await isLeagueFollowed(transaction, key))) {
      await insertFeedEvents(transaction, season, events, clock.now());
    }
  }

  async function writeLeague(
    transaction: Database,
    season: SeasonSnapshot,
    key: LeagueKey,
    responses: LeagueResponses,
  ): Promise<StoredLeague> {
    await lockLeague(transaction, key);
    const previous = await findLeagueWithGameweeks(transaction, key);
    if (previous && isFromLaterPhase(previous, season)) {
      return previous;
    }
    const content = buildLeagueContent(responses, season, previous?.snapshot);
    if (previous && shouldDiscardLeague(content, previous, clock.now())) {
      throw new ApplicationError(
        'feedUnavailable',
        `The feed's league ${key.leagueId} is older than the stored one, or from another season`,
      );
    }
    const read = {
      readAt: clock.now().toISOString(),
      readPhaseKey: getPhaseKey(season),
      readSeasonVersion: season.version,
    };
    if (previous && isEqual({ ...previous.snapshot, ...content }, previous.snapshot)) {
      const unchanged = { ...previous, ...read };
      await saveLeagueRead(transaction, key, unchanged);
      return unchanged;
    }
    const version = await announceNextVersion(transaction, key);
    const stored = { ...read, snapshot: { ...content, version } };
    await saveLeague(transaction, stored);
    await indexLeague(transaction, key.season, content.league);
    await refreshTeamLinkNames(transaction, key);
    const events = previous ? detectLeagueEvents(previous.snapshot, content) : [];
    await raiseEvents(transaction, season, key, events);
    return stored;
  }

  /** Resolves to the league's version after the write. */
  async function writeLineups(transaction: Database, season: SeasonSnapshot, lineupSet: LineupSet) {
    const { leagueId, gameweek } = lineupSet;
    const key = { season: season.season, leagueId };
    await lockLeague(transaction, key);
    const previous = await listLineups(transaction, key, gameweek);
    const accepted = lineupSet.lineups.filter(lineup => supersedesStoredLineup(lineup, previous));
    const merged = indexByEntryId([...previous.values(), ...accepted]);
    const version = await announceNextVersion(transaction, key);
    await saveLineups(transaction, { ...key, version }, [...merged.values()]);
    if (hasJustSettled(season, gameweek, previous, merged)) {
      await raiseEvents(transaction, season, key, [{ type: 'leagueSettled', leagueId, gameweek }]);
    }
    return { ...key, version };
  }

  return {
    async storeLeague(season: SeasonSnapshot, responses: LeagueResponses): Promise<StoredLeague> {
      const key = { season: season.season, leagueId: responses.league.id };
      const stored = await database.transaction(transaction =>
        writeLeague(transaction, season, key, responses),
      );
      cache.recordVersion({ ...key, version: stored.snapshot.version });
      return stored;
    },

    async storeLineups(season: SeasonSnapshot, lineupSet: LineupSet): Promise<void> {
      cache.recordVersion(
        await database.transaction(transaction => writeLineups(transaction, season, lineupSet)),
      );
    },
  };
}
