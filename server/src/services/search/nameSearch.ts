import type { Database } from '../../db/database.js';
import {
  listTeamsByExactName,
  listTeamsByPrefix,
  listTeamsBySubstring,
} from '../../db/teamIndexRepository.js';
import { listQuerySplits, rankTeams, type QuerySplit } from '../../domain/search/ranking.js';
import type { TeamListing } from '../../domain/search/teamListing.js';
import type { NameQuery } from '../../domain/search/teamQuery.js';

export const MAX_RESULT_COUNT = 30;

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** A substring condition without a trigram cannot use the index. */
function isIndexable({ teamText, leagueWords }: QuerySplit): boolean {
  const hasLeagueTrigram = leagueWords.some(word => TRIGRAM_PATTERN.test(word));
  return TRIGRAM_PATTERN.test(teamText) && (leagueWords.length === 0 || hasLeagueTrigram);
}

/** Each query is capped, so every class of match has its own, and the cheapest run first. */
async function listCandidates(database: Database, season: number, query: NameQuery) {
  const teamText = query.words.join('');
  const byPrefix = await listTeamsByPrefix(database, season, teamText);
  if (byPrefix.length >= MAX_RESULT_COUNT) {
    return byPrefix;
  }
  const listBySubstring = (splits: QuerySplit[]) =>
    splits.some(isIndexable)
      ? listTeamsBySubstring(database, season, splits.filter(isIndexable))
      : [];
  const splits = listQuerySplits(query);
  const [bySubstring, byExactName] = await Promise.all([
    listBySubstring([{ teamText, leagueWords: [] }]),
    listTeamsByExactName(database, season, splits),
  ]);
  const candidates = [...byPrefix, ...bySubstring, ...byExactName];
  return candidates.length > 0
    ? candidates
    : listBySubstring(splits.filter(split => split.leagueWords.length > 0));
}

/** A team can appear more than once. */
export async function searchTeamIndex(
  database: Database,
  season: number,
  query: NameQuery,
): Promise<TeamListing[]> {
  return rankTeams(await listCandidates(database, season, query), query);
}
