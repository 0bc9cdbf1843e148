import { uniqBy } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { getIndexCursor } from '../../db/teamIndexRepository.js';
import { listTeams, type TeamListing } from '../../domain/search/teamListing.js';
import { parseTeamQuery, type TeamQuery } from '../../domain/search/teamQuery.js';
import { ignoreNotFound } from '../game/entryResolver.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import { MAX_RESULT_COUNT, searchTeamIndex } from './nameSearch.js';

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

  /** A failed reading of the input is an error only if no other reading finds a team. */
  async function findTeams(season: number, { entryId, leagueId, name }: TeamQuery) {
    const results = await Promise.allSettled([
      entryId ? findByEntryId(entryId) : [],
      leagueId ? findByLeagueId(leagueId) : [],
      name ? searchTeamIndex(database, season, name) : [],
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
