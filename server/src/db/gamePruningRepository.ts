import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Database } from './database.js';
import { leagues, leagueSyncs } from './schema/leagues.js';
import { teamLinks } from './schema/profiles.js';
import { feedEvents, gameweekStats, liveObservations, seasons } from './schema/seasons.js';
import { teamIndex, teamIndexCursors } from './schema/teamIndex.js';

const SEASON_TABLES = [
  leagues,
  leagueSyncs,
  teamIndex,
  teamIndexCursors,
  liveObservations,
  gameweekStats,
  seasons,
];

export async function deleteSeasonsBefore(database: Database, season: number): Promise<void> {
  for (const table of SEASON_TABLES) {
    await database.delete(table).where(lt(table.season, season));
  }
}

export async function deleteFeedEventsBefore(database: Database, observedAt: Date): Promise<void> {
  await database.delete(feedEvents).where(lt(feedEvents.observedAt, observedAt));
}

export async function deleteUnfollowedLeaguesBefore(
  database: Database,
  readAt: Date,
): Promise<void> {
  const links = database
    .select()
    .from(teamLinks)
    .where(and(eq(teamLinks.season, leagues.season), eq(teamLinks.leagueId, leagues.leagueId)));
  await database.delete(leagues).where(and(lt(leagues.readAt, readAt), notExists(links)));
}
