import { and, eq, ne, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { TeamLink } from '../domain/devices/profile.js';
import type { Database } from './database.js';
import type { LeagueKey } from './leagueRepository.js';
import { teamLinks } from './schema/profiles.js';
import { teamIndex } from './schema/teamIndex.js';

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

/** Skips a team that the profile has linked already. */
export async function insertTeamLinks(
  database: Database,
  profileId: string,
  links: TeamLink[],
): Promise<void> {
  await database
    .insert(teamLinks)
    .values(links.map(link => ({ ...link, profileId, addedAt: new Date(link.addedAt) })))
    .onConflictDoNothing();
}

/** Copies the league's current names from the team index to its links. */
export async function refreshTeamLinkNames(
  database: Database,
  { season, leagueId }: LeagueKey,
): Promise<void> {
  const { teamName, leagueName } = teamIndex;
  await database
    .update(teamLinks)
    .set({ teamName, leagueName })
    .from(teamIndex)
    .where(
      and(
        eq(teamLinks.season, season),
        eq(teamLinks.leagueId, leagueId),
        eq(teamIndex.season, season),
        eq(teamIndex.entryId, teamLinks.entryId),
        or(ne(teamLinks.teamName, teamName), ne(teamLinks.leagueName, leagueName)),
      ),
    );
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
