import { and, eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { TeamLink } from '../domain/devices/profile.js';
import type { Database } from './database.js';
import { teamLinks } from './schema/profiles.js';

/** Oldest first. */
export async function listTeamLinks(database: Database, profileId: string): Promise<TeamLink[]> {
  const rows = await database
    .select()
    .from(teamLinks)
    .where(eq(teamLinks.profileId, profileId))
    .orderBy(teamLinks.sequenceNumber);
  return rows.map(row => ({
    ...omit(row, ['profileId', 'sequenceNumber']),
    addedAt: row.addedAt.toISOString(),
  }));
}

/** An existing link takes the new names and keeps its id and `addedAt`. */
export async function upsertTeamLinks(
  database: Database,
  profileId: string,
  links: TeamLink[],
): Promise<void> {
  await database
    .insert(teamLinks)
    .values(links.map(link => ({ ...link, profileId, addedAt: new Date(link.addedAt) })))
    .onConflictDoUpdate({
      target: [teamLinks.profileId, teamLinks.season, teamLinks.entryId],
      set: { teamName: sql`excluded.team_name`, leagueName: sql`excluded.league_name` },
    });
}

export async function deleteTeamLink(
  database: Database,
  profileId: string,
  linkId: string,
): Promise<void> {
  await database
    .delete(teamLinks)
    .where(and(eq(teamLinks.profileId, profileId), eq(teamLinks.id, linkId)));
}
