/** One draft league. Teams are identified by entry id only; the feed's league-entry ids stop in feed/. */

import type { IsoInstant } from './season.js';

export const LEAGUE_SCORINGS = ['h2h', 'classic'] as const;
export type LeagueScoring = (typeof LEAGUE_SCORINGS)[number];

/** Entry id of the "League average" opponent in a head-to-head league with an odd team count. */
export const AVERAGE_ENTRY_ID = 0;

export const STARTER_COUNT = 11;

export interface LeagueEntry {
  entryId: number;
  teamName: string;
  /** First name and last initial. The full last name is never stored. */
  managerName: string;
  waiverPick: number | null;
}

export interface LeagueMatch {
  gameweek: number;
  isFinished: boolean;
  entryA: number;
  entryB: number;
  /** Official, and including auto-subs, only when `isFinished` is true. */
  scoreA: number;
  scoreB: number;
}

export interface OfficialStanding {
  entryId: number;
  rank: number | null;
  /** Head-to-head table points; null in a classic league. */
  leaguePoints: number | null;
  /** Head-to-head: finished matches only. Classic: includes `gameweekPoints`. */
  totalPoints: number;
  /** Classic only: the part of `totalPoints` from the snapshot's `standingsGameweek`. */
  gameweekPoints: number | null;
  won: number;
  drawn: number;
  lost: number;
}

export interface League {
  id: number;
  name: string;
  scoring: LeagueScoring;
  hasDrafted: boolean;
  firstGameweek: number;
  lastGameweek: number;
  /** Real teams only. `matches` and `standings` can also hold AVERAGE_ENTRY_ID. */
  entries: LeagueEntry[];
  matches: LeagueMatch[];
  standings: OfficialStanding[];
}

export type LeagueSummary = Omit<League, 'matches'>;

export interface Substitution {
  outPlayerId: number;
  inPlayerId: number;
}

export interface Lineup {
  entryId: number;
  gameweek: number;
  /** The 15 players in slot order as the manager picked them: `officialSubs` are reversed. */
  playerIds: number[];
  /** Null until the picks have been read after the game finalised the gameweek. */
  officialSubs: Substitution[] | null;
}

export interface Transaction {
  id: number;
  gameweek: number;
  entryId: number;
  inPlayerId: number;
  outPlayerId: number;
  kind: 'waiver' | 'freeAgent';
  outcome: 'accepted' | 'inPlayerUnavailable' | 'outPlayerUnavailable' | 'denied';
  /** Processing order in the league's round; null for a free-agent signing. */
  processingIndex: number | null;
  /** Rank in the manager's own list; null for a free-agent signing. */
  priority: number | null;
  submittedAt: IsoInstant;
}

export interface Trade {
  id: number;
  gameweek: number;
  offeringEntryId: number;
  receivingEntryId: number;
  /** `inPlayerId` goes to the offering entry. */
  items: Substitution[];
  acceptedAt: IsoInstant | null;
}

export interface Ownership {
  ownerByPlayerId: ReadonlyMap<number, number>;
  /** Unowned players who cannot be signed before the next waivers. */
  lockedPlayerIds: ReadonlySet<number>;
}

/** Immutable stored state of a league. Lineups, matches and transactions are loaded per gameweek. */
export interface LeagueSnapshot {
  season: number;
  /** Increases with every stored change to the league, its lineups included. */
  version: number;
  league: LeagueSummary;
  ownership: Ownership;
  trades: readonly Trade[];
  /** The current gameweek when the league was read. */
  standingsGameweek: number | null;
  /** The latest gameweek whose waivers had been processed when the league was read. */
  processedWaiverGameweek: number | null;
  /** The latest gameweek whose official results `league` includes. */
  settledGameweek: number | null;
}

/** A snapshot with the matches and transactions of some or all gameweeks. */
export interface LeagueWithGameweeks extends LeagueSnapshot {
  league: League;
  /** Null when the feed has not supplied them. */
  transactions: readonly Transaction[] | null;
}

/** The part of a league that scoring one gameweek needs. */
export interface LeagueGameweek {
  /** `matches` holds this gameweek's only. */
  league: Omit<League, 'standings'>;
  /** Each entry's players now, which can differ from its lineup. */
  squadByEntryId: ReadonlyMap<number, number[]>;
  /** The lineups stored so far, by entry id. Some can be missing after a deadline. */
  lineups: ReadonlyMap<number, Lineup>;
}
