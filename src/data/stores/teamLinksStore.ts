import { z } from 'zod';
import { createListSchema, createPersistedStore } from './persistedStore';

/** The game reissues its ids, so a team or a league is identified by id and season. */
const teamKeySchema = z.object({ entryId: z.int(), season: z.int() });
export type TeamKey = z.infer<typeof teamKeySchema>;

export const teamLinkSchema = teamKeySchema.extend({
  teamName: z.string(),
  leagueId: z.int(),
  leagueName: z.string(),
  scoring: z.enum(['h2h', 'classic']),
  isExpired: z.boolean().catch(false),
});
export type TeamLink = z.infer<typeof teamLinkSchema>;
export type LeagueKey = Pick<TeamLink, 'leagueId' | 'season'>;

const stateSchema = z.object({
  teamLinks: createListSchema(teamLinkSchema),
  activeTeamKey: teamKeySchema.nullable().catch(null),
});
type TeamLinksState = z.infer<typeof stateSchema>;

export function createTeamLinksStore() {
  return createPersistedStore('teamLinks', stateSchema);
}

export function getTeamId({ season, entryId }: TeamKey): string {
  return `${season}:${entryId}`;
}

export function isSameTeam(first: TeamKey, second: TeamKey): boolean {
  return getTeamId(first) === getTeamId(second);
}

/** Falls back to the first team when the chosen one was removed. */
export function selectActiveTeam({
  teamLinks,
  activeTeamKey,
}: TeamLinksState): TeamLink | undefined {
  return teamLinks.find(link => activeTeamKey && isSameTeam(link, activeTeamKey)) ?? teamLinks[0];
}
