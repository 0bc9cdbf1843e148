import type { LeagueEntry } from '../league.js';

const AVERAGE_TEAM_NAME = 'League average';

/** The league average is the only team without an item in `entries`. */
export function getTeamName(
  entries: readonly Pick<LeagueEntry, 'entryId' | 'teamName'>[],
  entryId: number,
): string {
  return entries.find(entry => entry.entryId === entryId)?.teamName ?? AVERAGE_TEAM_NAME;
}
