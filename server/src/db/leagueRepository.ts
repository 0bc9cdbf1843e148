import { and, eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import type { StoredLeague } from '../domain/ingestion/leagueFreshness.js';
import { indexByEntryId } from '../domain/ingestion/lineups.js';
import type {
  LeagueGameweek,
  LeagueMatch,
  LeagueWithGameweeks,
  Lineup,
  Ownership,
  Transaction,
} from '../domain/league.js';
import type { Database } from './database.js';
import { defineTopic } from './notifications.js';
import { leagues, leagueVersions, lineups } from './schema/leagues.js';

export interface LeagueKey {
  season: number;
  leagueId: number;
}

export interface LeagueVersion extends LeagueKey {
  version: number;
}

type LeagueRow = typeof leagues.$inferSelect;

const SNAPSHOT_COLUMNS = omit(getTableColumns(leagues), ['matchesByGameweek', 'transactions']);

export const leagueChangedTopic = defineTopic<LeagueVersion>('leagueChanged');

function matchLeague({ season, leagueId }: LeagueKey) {
  return and(eq(leagues.season, season), eq(leagues.leagueId, leagueId));
}

/** One array parameter, however many ids there are. */
function matchLeagues(season: number, leagueIds: readonly number[]) {
  return and(eq(leagues.season, season), sql`${leagues.leagueId} = any(${sql.param(leagueIds)})`);
}

/** The items of `gameweek` in a column that is keyed by gameweek. Null only if the column is. */
export function selectGameweek<Items>(column: Column, gameweek: number) {
  return sql<Items>`case when ${column} is not null
    then coalesce(${column} -> ${gameweek}::text, '[]') end`;
}

function toSquads({ ownerByPlayerId }: Ownership): LeagueRow['squads'] {
  const playerIds = [...ownerByPlayerId.keys()];
  return [...new Set(ownerByPlayerId.values())].map(entryId => [
    entryId,
    playerIds.filter(playerId => ownerByPlayerId.get(playerId) === entryId),
  ]);
}

function toReadColumns({ readAt, readPhaseKey, readSeasonVersion }: StoredLeague) {
  return { readAt: new Date(readAt), readPhaseKey, readSeasonVersion };
}

function toStoredLeague(row: Pick<LeagueRow, keyof typeof SNAPSHOT_COLUMNS>): StoredLeague {
  const owners = row.squads.flatMap(([entryId, playerIds]) =>
    playerIds.map(playerId => [playerId, entryId] as const),
  );
  return {
    readAt: row.readAt.toISOString(),
    readPhaseKey: row.readPhaseKey,
    readSeasonVersion: row.readSeasonVersion,
    snapshot: {
      season: row.season,
      version: row.version,
      league: { standings: row.standings, ...row.summary },
      ownership: {
        ownerByPlayerId: new Map(owners),
        lockedPlayerIds: new Set(row.lockedPlayerIds),
      },
      trades: row.trades,
      standingsGameweek: row.standingsGameweek,
      settledGameweek: row.settledGameweek,
      processedWaiverGameweek: row.processedWaiverGameweek,
    },
  };
}

/** Serialises the league's writers until `transaction` ends, also before its row exists. */
export async function lockLeague(transaction: Database, { season, leagueId }: LeagueKey) {
  await transaction.execute(sql`select pg_advisory_xact_lock(${season}, ${leagueId})`);
}

export async function findLeague(database: Database, key: LeagueKey) {
  const [row] = await database.select(SNAPSHOT_COLUMNS).from(leagues).where(matchLeague(key));
  return row && toStoredLeague(row);
}

/** With the whole season's matches and transactions, which are ten times the size of the rest. */
export async function findLeagueWithGameweeks(
  database: Database,
  key: LeagueKey,
): Promise<StoredLeague<LeagueWithGameweeks> | undefined> {
  const [row] = await database.select().from(leagues).where(matchLeague(key));
  if (!row) {
    return undefined;
  }
  const stored = toStoredLeague(row);
  const transactions = row.transactions && Object.values(row.transactions).flat();
  const league = {
    matches: Object.values(row.matchesByGameweek).flat(),
    ...stored.snapshot.league,
  };
  return { ...stored, snapshot: { transactions, ...stored.snapshot, league } };
}

/** One gameweek's matches and transactions, with the version of the league that they are from. */
export async function findGameweekRecords(database: Database, key: LeagueKey, gameweek: number) {
  const [row] = await database
    .select({
      version: leagues.version,
      matches: selectGameweek<LeagueMatch[]>(leagues.matchesByGameweek, gameweek),
      transactions: selectGameweek<Transaction[] | null>(leagues.transactions, gameweek),
    })
    .from(leagues)
    .where(matchLeague(key));
  return row ?? { version: 0, matches: [], transactions: null };
}

/** Allocates the league's next version and announces it to every process on commit. */
export async function announceNextVersion(transaction: Database, key: LeagueKey): Promise<number> {
  const { rows } = await transaction.execute(
    sql`select nextval(${leagueVersions.seqName}) as version`,
  );
  const version = Number(rows[0]?.version);
  await leagueChangedTopic.publish(transaction, { ...key, version });
  return version;
}

export async function saveLeague(
  database: Database,
  stored: StoredLeague<LeagueWithGameweeks>,
): Promise<void> {
  const { league, ownership, transactions, ...columns } = stored.snapshot;
  const { matches, standings, ...summary } = league;
  const row = {
    ...columns,
    leagueId: league.id,
    ...toReadColumns(stored),
    summary,
    squads: toSquads(ownership),
    lockedPlayerIds: [...ownership.lockedPlayerIds],
    standings,
    matchesByGameweek: groupBy(matches, match => match.gameweek),
    transactions: transactions && groupBy(transactions, transaction => transaction.gameweek),
  };
  await database
    .insert(leagues)
    .values(row)
    .onConflictDoUpdate({ target: [leagues.season, leagues.leagueId], set: row });
}

/** Records a read that changed nothing. */
export async function saveLeagueRead(
  database: Database,
  key: LeagueKey,
  stored: StoredLeague,
): Promise<void> {
  await database.update(leagues).set(toReadColumns(stored)).where(matchLeague(key));
}

export function listLeagueVersions(
  database: Database,
  season: number,
  leagueIds: readonly number[],
): Promise<LeagueVersion[]> {
  return database
    .select({ season: leagues.season, leagueId: leagues.leagueId, version: leagues.version })
    .from(leagues)
    .where(matchLeagues(season, leagueIds));
}

export async function listLineups(database: Database, key: LeagueKey, gameweek: number) {
  const { entryId, playerIds, officialSubs } = lineups;
  const rows = await database
    .select({ entryId, gameweek: lineups.gameweek, playerIds, officialSubs })
    .from(lineups)
    .where(
      and(
        eq(lineups.season, key.season),
        eq(lineups.leagueId, key.leagueId),
        eq(lineups.gameweek, gameweek),
      ),
    )
    .orderBy(entryId);
  return indexByEntryId(rows);
}

export async function saveLineups(
  database: Database,
  { version, ...key }: LeagueVersion,
  newLineups: readonly Lineup[],
): Promise<void> {
  await database
    .insert(lineups)
    .values(newLineups.map(lineup => ({ ...key, ...lineup })))
    .onConflictDoUpdate({
      target: [lineups.season, lineups.leagueId, lineups.gameweek, lineups.entryId],
      set: { playerIds: sql`excluded.player_ids`, officialSubs: sql`excluded.official_subs` },
    });
  await database.update(leagues).set({ version }).where(matchLeague(key));
}

/** One query, in league id order, that transfers nothing of the other gameweeks. */
export async function listLeagueGameweeks(
  database: Database,
  season: number,
  leagueIds: readonly number[],
  gameweek: number,
): Promise<LeagueGameweek[]> {
  const gameweekLineups = database
    .select({
      items: sql<Lineup[] | null>`json_agg(json_build_object(
        'entryId', ${lineups.entryId}, 'gameweek', ${lineups.gameweek},
        'playerIds', ${lineups.playerIds}, 'officialSubs', ${lineups.officialSubs}
      ))`.as('items'),
    })
    .from(lineups)
    .where(
      and(
        eq(lineups.season, season),
        eq(lineups.leagueId, leagues.leagueId),
        eq(lineups.gameweek, gameweek),
      ),
    )
    .as('gameweek_lineups');
  const rows = await database
    .select({
      summary: leagues.summary,
      squads: leagues.squads,
      matches: selectGameweek<LeagueMatch[]>(leagues.matchesByGameweek, gameweek),
      lineups: gameweekLineups.items,
    })
    .from(leagues)
    .crossJoinLateral(gameweekLineups)
    .where(matchLeagues(season, leagueIds))
    .orderBy(leagues.leagueId);
  return rows.map(row => ({
    league: { matches: row.matches, ...row.summary },
    squadByEntryId: new Map(row.squads),
    lineups: indexByEntryId(row.lineups ?? []),
  }));
}
