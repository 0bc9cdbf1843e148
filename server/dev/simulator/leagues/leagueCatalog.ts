import { mapValues, range } from 'es-toolkit';
import type { PersonName } from '../football/playerNames.js';
import { createRandom, type Random } from '../random.js';
import { generateLeagueName, generateManagerName, generateTeamName } from './leagueNames.js';

export const FIRST_SEASON_YEAR = 2026;
const ENTRY_IDS_PER_LEAGUE = 100;
const EXTRA_LEAGUE_SIZE = 8;

export const LEAGUE_IDS = {
  headToHead: 1,
  classic: 2,
  oddSized: 3,
  large: 4,
  notDrafted: 5,
  mock: 6,
};

/** The first team of each league. */
export const ENTRY_IDS = mapValues(LEAGUE_IDS, leagueId => getEntryId(leagueId, 0));

/** "Net Six and Chill". */
export const DEMO_ENTRY_ID = ENTRY_IDS.headToHead;

interface LeagueTemplate {
  name: string;
  teamNames: string[];
  /** Head-to-head, classic or mock draft. */
  scoring: 'h' | 'c' | 'm';
  isDrafted: boolean;
  /** The mean number of players that a manager tries to replace in a waiver round. */
  waiverActivity: number;
  gameweeksWithoutClaims: number[];
}

export interface Entry {
  entryId: number;
  /** The id in `matches` and `standings`. It equals another team's entry id, to expose mix-ups. */
  leagueEntryId: number;
  teamName: string;
  manager: PersonName;
}

export interface League extends Omit<LeagueTemplate, 'teamNames'> {
  id: number;
  entries: Entry[];
}

const DEFAULT_SETTINGS = {
  scoring: 'h' as const,
  isDrafted: true,
  waiverActivity: 1.2,
  gameweeksWithoutClaims: [12],
};

/** In the order of `LEAGUE_IDS`. */
const NAMED_LEAGUES: LeagueTemplate[] = [
  {
    ...DEFAULT_SETTINGS,
    name: 'Sunday Roast League',
    teamNames: [
      'Net Six and Chill',
      'Expected Toulouse',
      'Sub Standard Liège',
      'Inter Row Z',
      'Borussia Teeth',
      'Real Sociable',
      'Hardly Athletic',
      'Bayer Neverlosin',
    ],
  },
  {
    ...DEFAULT_SETTINGS,
    name: 'Third Floor Classic',
    scoring: 'c',
    teamNames: [
      'Spreadsheet Wednesday',
      'Out of Office FC',
      'Reply All Stars',
      'Pivot Table Toppers',
      'Hot Desk Hotspur',
      'Annual Leave United',
    ],
  },
  {
    ...DEFAULT_SETTINGS,
    name: 'The Magnificent Seven',
    gameweeksWithoutClaims: [12, 22],
    teamNames: [
      'Odd One Out',
      'Law of Averages',
      'Seventh Heaven',
      'Parked Bus Depot',
      'False Nine to Five',
      'Nutmeg and Cinnamon',
      'Route One Direction',
    ],
  },
  {
    ...DEFAULT_SETTINGS,
    name: 'The Extraordinarily Big League',
    waiverActivity: 4.9,
    teamNames: [
      'Ødegaard’s XI ⚽',
      'Wolverhampton Wonderwall Women',
      'Borussia Mönchenflapjack 1900!',
      '🔥🔥 Top Bins 🔥🔥',
      'Straßenfußball München',
      '100% Pure_Football',
      "Nott'm Florist",
      'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
      'São Paulo Nutini',
      'Fish & <Chips> FC',
      'Crème de la Prem',
      'The Goalpost Office 📮',
      'Atlético Ma’s Kitchen',
      'AFC',
      'Hardly Athletic',
      'Last Minute Winners Since 1999',
    ],
  },
  {
    ...DEFAULT_SETTINGS,
    name: 'Late Starters',
    isDrafted: false,
    teamNames: ['Still Warming Up', 'Fashionably Late', 'Draft Dodgers', 'Tunnel Vision'],
  },
  {
    ...DEFAULT_SETTINGS,
    name: 'Mock Draft',
    scoring: 'm',
    isDrafted: false,
    teamNames: ['Mock Turtles', 'Dry Run Rovers', 'Dress Rehearsal', 'Practice Squad'],
  },
];

export const NAMED_LEAGUE_COUNT = NAMED_LEAGUES.length;

export function getEntryId(leagueId: number, entryIndex: number): number {
  return leagueId * ENTRY_IDS_PER_LEAGUE + entryIndex + 1;
}

export function getLeagueId(entryId: number): number {
  return Math.floor(entryId / ENTRY_IDS_PER_LEAGUE);
}

function generateTemplate(random: Random): LeagueTemplate {
  return {
    ...DEFAULT_SETTINGS,
    name: generateLeagueName(random),
    teamNames: range(EXTRA_LEAGUE_SIZE).map(() => generateTeamName(random)),
  };
}

/** After the first season every id is reissued to a generated league. */
export function generateLeague(startYear: number, leagueId: number): League {
  const random = createRandom(startYear, 'league', leagueId);
  const namedLeague = startYear === FIRST_SEASON_YEAR ? NAMED_LEAGUES[leagueId - 1] : undefined;
  const { teamNames, ...settings } = namedLeague ?? generateTemplate(random);
  return {
    ...settings,
    id: leagueId,
    entries: teamNames.map((teamName, index) => ({
      entryId: getEntryId(leagueId, index),
      leagueEntryId: getEntryId(leagueId, index + 1),
      teamName,
      manager: generateManagerName(random),
    })),
  };
}
