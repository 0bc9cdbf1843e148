const AVERAGE_ENTRY_ID = 0;

/** The "League average" opponent has no matchup of its own to open. */
export function isLeagueAverage({ entryId }: { entryId: number }): boolean {
  return entryId === AVERAGE_ENTRY_ID;
}
