import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { LiveObservation } from '../domain/feedEvents.js';
import type {
  Catalog,
  NewSeason,
  SeasonChanges,
  SeasonUpdate,
  StoredSeason,
} from '../domain/ingestion/storedSeason.js';
import type { Fixture, GameweekStats } from '../domain/season.js';
import type { Database } from './database.js';
import { defineTopic } from './notifications.js';
import { gameweekStats, liveObservations, seasons } from './schema/seasons.js';
import { acquireTransactionLock } from './transactionLock.js';

export const seasonUpdatedTopic = defineTopic<null>('seasonUpdated');

export interface SeasonVersion {
  season: number;
  version: number;
}

/** Serialises season writers until `transaction` ends. */
export async function lockSeasons(transaction: Database): Promise<void> {
  await acquireTransactionLock(transaction, 'seasons');
}

async function listChangedGameweekStats(
  database: Database,
  { season, version }: SeasonVersion,
): Promise<GameweekStats[]> {
  const rows = await database
    .select()
    .from(gameweekStats)
    .where(and(eq(gameweekStats.season, season), gt(gameweekStats.version, version)));
  return rows.map(({ gameweek, isSettled, fixtures, playerStats }) => ({
    gameweek,
    isSettled,
    fixtures,
    playerStats: new Map(playerStats.map(stats => [stats.playerId, stats])),
  }));
}

/** Reads the current season, transferring only the large parts that changed since `known`. */
export async function findSeasonChanges(
  database: Database,
  known?: StoredSeason,
): Promise<SeasonChanges | undefined> {
  const knownVersion = known?.snapshot.version ?? 0;
  const [row] = await database
    .select({
      season: seasons.season,
      version: seasons.version,
      updatedAt: seasons.updatedAt,
      status: seasons.status,
      pollState: seasons.pollState,
      catalog: sql<Catalog | null>`case when ${seasons.catalogVersion} > ${knownVersion} then ${seasons.catalog} end`,
      schedule: sql<
        Fixture[] | null
      >`case when ${seasons.scheduleVersion} > ${knownVersion} then ${seasons.schedule} end`,
    })
    .from(seasons)
    .orderBy(desc(seasons.version))
    .limit(1);
  const catalog = row?.catalog ?? known?.catalog;
  const schedule = row?.schedule ?? known?.schedule;
  if (!row || !catalog || !schedule) {
    return undefined;
  }
  const changedGameweekStats = await listChangedGameweekStats(database, {
    season: row.season,
    version: knownVersion,
  });
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    catalog,
    schedule,
    changedGameweekStats,
  };
}

async function saveGameweeks(database: Database, target: SeasonVersion, update: SeasonUpdate) {
  for (const stats of update.gameweekStats ?? []) {
    const row = { ...target, ...stats, playerStats: [...stats.playerStats.values()] };
    await database
      .insert(gameweekStats)
      .values(row)
      .onConflictDoUpdate({
        target: [gameweekStats.season, gameweekStats.gameweek],
        set: { ...row, playerStats: sql`excluded.player_stats` },
      });
  }
  if (update.observation) {
    const observedAt = new Date(update.observation.observedAt);
    await database
      .insert(liveObservations)
      .values({ ...target, ...update.observation, observedAt });
  }
}

export async function insertSeason(database: Database, version: number, newSeason: NewSeason) {
  const { status, pollState, catalog, schedule } = newSeason;
  const target = { season: catalog.season, version };
  const row = {
    ...target,
    updatedAt: new Date(newSeason.updatedAt),
    status,
    pollState,
    catalog,
    catalogVersion: version,
    schedule,
    scheduleVersion: version,
  };
  await database
    .insert(seasons)
    .values(row)
    .onConflictDoUpdate({ target: seasons.season, set: row });
  await saveGameweeks(database, target, newSeason);
}

export async function updateSeason(
  database: Database,
  target: SeasonVersion,
  update: SeasonUpdate,
) {
  const { updatedAt, status, pollState, catalog, schedule } = update;
  await database
    .update(seasons)
    .set({
      version: target.version,
      status,
      pollState,
      ...(updatedAt && { updatedAt: new Date(updatedAt) }),
      ...(catalog && { catalog, catalogVersion: target.version }),
      ...(schedule && { schedule, scheduleVersion: target.version }),
    })
    .where(eq(seasons.season, target.season));
  await saveGameweeks(database, target, update);
}

/** The observations stored after `version`, oldest first. */
export async function listObservationsAfter(
  database: Database,
  { season, version }: SeasonVersion,
  gameweek: number,
): Promise<{ version: number; observation: LiveObservation }[]> {
  const rows = await database
    .select()
    .from(liveObservations)
    .where(
      and(
        eq(liveObservations.season, season),
        eq(liveObservations.gameweek, gameweek),
        gt(liveObservations.version, version),
      ),
    )
    .orderBy(liveObservations.version);
  return rows.map(row => ({
    version: row.version,
    observation: {
      observedAt: row.observedAt.toISOString(),
      fixtures: row.fixtures,
      changedPlayerStats: row.changedPlayerStats,
    },
  }));
}
