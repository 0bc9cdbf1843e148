/** A league is followed while a team link points to it. */

import { and, eq, sql } from 'drizzle-orm';
import type { Database } from './database.js';
import type { LeagueKey } from './leagueRepository.js';
import { leagueSyncs } from './schema/leagues.js';
import { teamLinks, watchItems } from './schema/profiles.js';

export interface UnsyncedLeague {
  leagueId: number;
  linkedEntryIds: number[];
}

export async function isLeagueFollowed(database: Database, { season, leagueId }: LeagueKey) {
  const linkCount = await database.$count(
    teamLinks,
    and(eq(teamLinks.season, season), eq(teamLinks.leagueId, leagueId)),
  );
  return linkCount > 0;
}

async function listLeagueIds(
  database: Database,
  table: typeof teamLinks | typeof watchItems,
  season: number,
): Promise<number[]> {
  const rows = await database
    .selectDistinct({ leagueId: table.leagueId })
    .from(table)
    .where(eq(table.season, season))
    .orderBy(table.leagueId);
  return rows.map(row => row.leagueId);
}

export function listFollowedLeagueIds(database: Database, season: number): Promise<number[]> {
  return listLeagueIds(database, teamLinks, season);
}

export function listWatchedLeagueIds(database: Database, season: number): Promise<number[]> {
  return listLeagueIds(database, watchItems, season);
}

/** Leagues whose last sync failed come last, so that they cannot hold up the others. */
export function listUnsyncedLeagues(
  database: Database,
  season: number,
  phaseKey: string,
): Promise<UnsyncedLeague[]> {
  return database
    .select({
      leagueId: teamLinks.leagueId,
      linkedEntryIds: sql<number[]>`array_agg(distinct ${teamLinks.entryId})`,
    })
    .from(teamLinks)
    .leftJoin(
      leagueSyncs,
      and(eq(leagueSyncs.season, season), eq(leagueSyncs.leagueId, teamLinks.leagueId)),
    )
    .where(
      and(
        eq(teamLinks.season, season),
        sql`${leagueSyncs.completedPhaseKey} is distinct from ${phaseKey}`,
      ),
    )
    .groupBy(teamLinks.leagueId, leagueSyncs.failedAt)
    .orderBy(sql`${leagueSyncs.failedAt} nulls first`, teamLinks.leagueId);
}

export async function saveLeagueSync(
  database: Database,
  sync: typeof leagueSyncs.$inferSelect,
): Promise<void> {
  await database
    .insert(leagueSyncs)
    .values(sync)
    .onConflictDoUpdate({ target: [leagueSyncs.season, leagueSyncs.leagueId], set: sync });
}
