import { sortBy } from 'es-toolkit';
import type { IndexedTeam, TeamListing } from './teamListing.js';
import type { NameQuery } from './teamQuery.js';

/** One division of the query's words between the team name and the league name. */
export interface QuerySplit {
  teamText: string;
  leagueWords: string[];
}

/** Best first: exact, prefix, substring. */
const NAME_MATCHERS = [
  (teamKey: string, text: string) => teamKey === text,
  (teamKey: string, text: string) => teamKey.startsWith(text),
  (teamKey: string, text: string) => teamKey.includes(text),
];

/** Longest team name first. */
export function listQuerySplits({ words }: NameQuery): QuerySplit[] {
  return words.map((_word, index) => ({
    teamText: words.slice(0, words.length - index).join(''),
    leagueWords: words.slice(words.length - index),
  }));
}

function rankSplit({ teamKey, leagueKey }: IndexedTeam, { teamText, leagueWords }: QuerySplit) {
  const nameRank = NAME_MATCHERS.findIndex(matchesName => matchesName(teamKey, teamText));
  if (nameRank === -1 || !leagueWords.every(word => leagueKey.includes(word))) {
    return Infinity;
  }
  // A team whose own name holds the whole query precedes every team that needs its league's name.
  return leagueWords.length === 0 ? nameRank : nameRank + NAME_MATCHERS.length;
}

/** Returns the candidates that match `query`, best first. */
export function rankTeams(candidates: readonly IndexedTeam[], query: NameQuery): TeamListing[] {
  const splits = listQuerySplits(query);
  const matches = candidates
    .filter(team => query.requiredSymbols.every(symbol => team.listing.teamName.includes(symbol)))
    .map(team => ({ ...team, rank: Math.min(...splits.map(split => rankSplit(team, split))) }))
    .filter(team => team.rank !== Infinity);
  return sortBy(matches, ['rank', 'teamKey', 'leagueKey', team => team.listing.entryId]).map(
    team => team.listing,
  );
}
