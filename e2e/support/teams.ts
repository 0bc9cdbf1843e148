import { getEntryId, LEAGUE_IDS } from '../../server/dev/simulator/leagues/leagueCatalog.js';

export interface Team {
  name: string;
  entryId: number;
  leagueId: number;
}

function defineTeam(league: keyof typeof LEAGUE_IDS, name: string, entryIndex = 0): Team {
  const leagueId = LEAGUE_IDS[league];
  return { name, entryId: getEntryId(leagueId, entryIndex), leagueId };
}

export const USER_TEAM = defineTeam('headToHead', 'Net Six and Chill');
export const CLASSIC_TEAM = defineTeam('classic', 'Spreadsheet Wednesday');
export const ODD_LEAGUE_TEAM = defineTeam('oddSized', 'Odd One Out');
export const LONG_NAME_TEAM = defineTeam('large', 'Wolverhampton Wonderwall Women', 1);
export const UNDRAFTED_TEAM = defineTeam('notDrafted', 'Still Warming Up');
