import type { League, LeagueSnapshot, Lineup } from '../league.js';
import type { SeasonSnapshot } from '../season.js';
import { getGamePhase } from './leagueFreshness.js';

export type Lineups = ReadonlyMap<number, Lineup>;
type LeagueOutline = Omit<League, 'matches' | 'standings'>;

export function indexByEntryId(lineups: readonly Lineup[]): Lineups {
  return new Map(lineups.map(lineup => [lineup.entryId, lineup]));
}

export function isSettledIn({ settledGameweek }: LeagueSnapshot, gameweek: number): boolean {
  return gameweek <= (settledGameweek ?? 0);
}

export function playsGameweek(league: LeagueOutline, gameweek: number): boolean {
  return league.hasDrafted && gameweek >= league.firstGameweek && gameweek <= league.lastGameweek;
}

/** Entries that play `gameweek` and have no stored lineup for it. */
export function listMissingEntryIds(league: LeagueOutline, gameweek: number, lineups: Lineups) {
  const entryIds = playsGameweek(league, gameweek)
    ? league.entries.map(entry => entry.entryId)
    : [];
  return entryIds.filter(entryId => !lineups.has(entryId));
}

/** Entries whose stored lineup was read before the game finalised its gameweek. */
function listUnsettledEntryIds(lineups: Lineups): number[] {
  return [...lineups.values()]
    .filter(lineup => lineup.officialSubs === null)
    .map(lineup => lineup.entryId);
}

/** Entries whose lineup must be read: it is missing, or its official subs have appeared. */
export function listDueEntryIds(snapshot: LeagueSnapshot, gameweek: number, lineups: Lineups) {
  const outdatedEntryIds = isSettledIn(snapshot, gameweek) ? listUnsettledEntryIds(lineups) : [];
  return [...listMissingEntryIds(snapshot.league, gameweek, lineups), ...outdatedEntryIds];
}

/** A lineup is stored at most twice: after the deadline, and with its official subs. */
export function supersedesStoredLineup(lineup: Lineup, storedLineups: Lineups): boolean {
  const stored = storedLineups.get(lineup.entryId);
  return !stored || (stored.officialSubs === null && lineup.officialSubs !== null);
}

export function addOpponents(entryIds: readonly number[], matches: League['matches']): number[] {
  const pairs = matches.map(match => [match.entryA, match.entryB]);
  const opposingPairs = pairs.filter(pair => pair.some(entryId => entryIds.includes(entryId)));
  return [...new Set([...entryIds, ...opposingPairs.flat()])];
}

/** False for an old gameweek, and for one that was already settled when first read. */
export function hasJustSettled(
  season: SeasonSnapshot,
  gameweek: number,
  previousLineups: Lineups,
  lineups: Lineups,
): boolean {
  return (
    gameweek === getGamePhase(season).settledGameweek &&
    listUnsettledEntryIds(previousLineups).length > 0 &&
    listUnsettledEntryIds(lineups).length === 0
  );
}
