import { and, eq, getTableColumns, like, max, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { League } from '../domain/league.js';
import { INITIAL_CURSOR, type IndexCursor } from '../domain/search/indexCursor.js';
import type { QuerySplit } from '../domain/search/ranking.js';
import { toSearchKey } from '../domain/search/searchKey.js';
import { listTeams, type IndexedTeam } from '../domain/search/teamListing.js';
import type { Database } from './database.js';
import type { LeagueKey } from './leagueRepository.js';
import { teamIndex, teamIndexCursors } from './schema/teamIndex.js';

/** Ranking every match of a common word takes hundreds of milliseconds. */
const MAX_CANDIDATE_COUNT = 100;

function matchLeague({ season, leagueId }: LeagueKey) {
  return and(eq(teamIndex.season, season), eq(teamIndex.leagueId, leagueId));
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function matchLeagueWords(leagueWords: string[]) {
  return leagueWords.map(word => like(teamIndex.leagueKey, `%${escapeLikePattern(word)}%`));
}

function selectCandidates(database: Database, season: number, condition: SQL | undefined) {
  const { teamKey, leagueKey, ...listing } = getTableColumns(teamIndex);
  return database
    .select({ listing, teamKey, leagueKey })
    .from(teamIndex)
    .where(and(eq(teamIndex.season, season), condition))
    .limit(MAX_CANDIDATE_COUNT);
}

/** An exact match sorts before every longer key, so the limit cannot omit it. */
export function listTeamsByPrefix(
  database: Database,
  season: number,
  prefix: string,
): Promise<IndexedTeam[]> {
  const condition = like(teamIndex.teamKey, `${escapeLikePattern(prefix)}%`);
  return selectCandidates(database, season, condition).orderBy(teamIndex.teamKey);
}

export function listTeamsByExactName(
  database: Database,
  season: number,
  splits: QuerySplit[],
): Promise<IndexedTeam[]> {
  const conditions = splits.map(({ teamText, leagueWords }) =>
    and(eq(teamIndex.teamKey, teamText), ...matchLeagueWords(leagueWords)),
  );
  return selectCandidates(database, season, or(...conditions));
}

export function listTeamsBySubstring(
  database: Database,
  season: number,
  splits: QuerySplit[],
): Promise<IndexedTeam[]> {
  const conditions = splits.map(({ teamText, leagueWords }) =>
    and(
      like(teamIndex.teamKey, `%${escapeLikePattern(teamText)}%`),
      ...matchLeagueWords(leagueWords),
    ),
  );
  return selectCandidates(database, season, or(...conditions));
}

export async function findLeagueIdOfEntry(database: Database, season: number, entryId: number) {
  const [row] = await database
    .select({ leagueId: teamIndex.leagueId })
    .from(teamIndex)
    .where(and(eq(teamIndex.season, season), eq(teamIndex.entryId, entryId)));
  return row?.leagueId;
}

export async function isLeagueIndexed(database: Database, key: LeagueKey): Promise<boolean> {
  return (await database.$count(teamIndex, matchLeague(key))) > 0;
}

export async function getHighestIndexedLeagueId(database: Database, season: number) {
  const [row] = await database
    .select({ leagueId: max(teamIndex.leagueId) })
    .from(teamIndex)
    .where(eq(teamIndex.season, season));
  return row?.leagueId ?? 0;
}

export async function indexLeague(database: Database, season: number, league: League) {
  const rows = listTeams(season, league).map(team => ({
    ...team,
    teamKey: toSearchKey(team.teamName),
    leagueKey: toSearchKey(team.leagueName),
  }));
  const hasLeft = notInArray(
    teamIndex.entryId,
    rows.map(row => row.entryId),
  );
  await database
    .delete(teamIndex)
    .where(and(matchLeague({ season, leagueId: league.id }), hasLeft));
  if (rows.length === 0) {
    return;
  }
  await database
    .insert(teamIndex)
    .values(rows)
    .onConflictDoUpdate({
      target: [teamIndex.season, teamIndex.entryId],
      set: {
        teamName: sql`excluded.team_name`,
        managerName: sql`excluded.manager_name`,
        leagueId: sql`excluded.league_id`,
        leagueName: sql`excluded.league_name`,
        scoring: sql`excluded.scoring`,
        teamKey: sql`excluded.team_key`,
        leagueKey: sql`excluded.league_key`,
      },
      setWhere: sql`${teamIndex} is distinct from excluded`,
    });
}

export async function getIndexCursor(database: Database, season: number): Promise<IndexCursor> {
  const [row] = await database
    .select()
    .from(teamIndexCursors)
    .where(eq(teamIndexCursors.season, season));
  return row ?? INITIAL_CURSOR;
}

export async function saveIndexCursor(database: Database, season: number, cursor: IndexCursor) {
  await database
    .insert(teamIndexCursors)
    .values({ ...cursor, season })
    .onConflictDoUpdate({ target: teamIndexCursors.season, set: cursor });
}
