import { uniqBy } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import {
  getIndexCursor,
  listTeamsByExactName,
  listTeamsByPrefix,
  listTeamsBySubstring,
} from '../../db/teamIndexRepository.js';
import { listQuerySplits, rankTeams } from '../../domain/search/ranking.js';
import { listTeams, type TeamListing } from '../../domain/search/teamListing.js';
import { parseTeamQuery, type NameQuery, type TeamQuery } from '../../domain/search/teamQuery.js';
import { ignoreNotFound } from '../game/entryResolver.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';

const MAX_RESULT_COUNT = 30;
/** Without a trigram, a substring query scans the whole index. */
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

export type TeamSearchService = ReturnType<typeof createTeamSearchService>;

export function createTeamSearchService(
  database: Database,
  seasonReader: SeasonReader,
  leagueReader: LeagueReader,
) {
  async function findByEntryId(entryId: number): Promise<TeamListing[]> {
    const snapshot = await leagueReader.getLeagueByEntry(entryId).catch(ignoreNotFound);
    const teams = snapshot ? listTeams(snapshot.season, snapshot.league) : [];
    return teams.filter(team => team.entryId === entryId);
  }

  async function findByLeagueId(leagueId: number): Promise<TeamListing[]> {
    const snapshot = await leagueReader.getLeague(leagueId).catch(ignoreNotFound);
    return snapshot ? listTeams(snapshot.season, snapshot.league) : [];
  }

  /** Each query is capped, so the better classes of match are fetched separately. */
  async function findByName(season: number, query: NameQuery): Promise<TeamListing[]> {
    const byPrefix = await listTeamsByPrefix(database, season, query.words.join(''));
    if (byPrefix.length >= MAX_RESULT_COUNT) {
      return rankTeams(byPrefix, query);
    }
    const splits = listQuerySplits(query);
    const indexableSplits = splits.filter(split => TRIGRAM_PATTERN.test(split.teamText));
    const [byExactName, bySubstring] = await Promise.all([
      listTeamsByExactName(database, season, splits),
      indexableSplits.length > 0 ? listTeamsBySubstring(database, season, indexableSplits) : [],
    ]);
    return rankTeams([...byPrefix, ...byExactName, ...bySubstring], query);
  }

  /** A failed reading of the input is an error only if no other reading finds a team. */
  async function findTeams(season: number, { entryId, leagueId, name }: TeamQuery) {
    const results = await Promise.allSettled([
      entryId ? findByEntryId(entryId) : [],
      leagueId ? findByLeagueId(leagueId) : [],
      name ? findByName(season, name) : [],
    ]);
    const teams = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
    const failure = results.find(result => result.status === 'rejected');
    if (failure && teams.length === 0) {
      throw failure.reason;
    }
    return uniqBy(teams, team => team.entryId).slice(0, MAX_RESULT_COUNT);
  }

  return {
    async searchTeams(input: string) {
      const query = parseTeamQuery(input);
      const { snapshot, updatedAt } = await seasonReader.getSeason();
      const [teams, cursor] = await Promise.all([
        findTeams(snapshot.season, query),
        getIndexCursor(database, snapshot.season),
      ]);
      return { updatedAt, isIndexComplete: cursor.passCompletedAt !== null, teams };
    },
  };
}
