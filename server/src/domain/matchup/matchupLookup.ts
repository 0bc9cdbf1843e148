import { compact, memoize } from 'es-toolkit';
import { AVERAGE_ENTRY_ID, type LeagueGameweek, type LeagueMatch } from '../league.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import { findMatch, scoreLeague, type LeagueScores, type TeamMatchup } from './leagueScores.js';

export interface ScoredMatchup {
  matchup: TeamMatchup;
  /** Holds only the teams that decide `matchup`. */
  scores: LeagueScores;
}

/** Returns undefined for an entry while a lineup that decides its matchup is not stored. */
export type MatchupLookup = (entryId: number) => ScoredMatchup | undefined;

/** Scores each matchup on first use, so a league costs only as much as its followed teams. */
export function createMatchupLookup(
  { league, lineups }: LeagueGameweek,
  progress: GameweekProgress,
): MatchupLookup {
  function listDecidingEntryIds(match: LeagueMatch | undefined): number[] {
    const entryIds = match && [match.entryA, match.entryB];
    return entryIds && !entryIds.includes(AVERAGE_ENTRY_ID)
      ? entryIds
      : league.entries.map(entry => entry.entryId);
  }

  const scoreMatch = memoize((match: LeagueMatch | undefined) => {
    const decidingLineups = listDecidingEntryIds(match).map(entryId => lineups.get(entryId));
    return decidingLineups.every(lineup => lineup !== undefined)
      ? scoreLeague({ matches: compact([match]), lineups: decidingLineups }, progress)
      : undefined;
  });

  return entryId => {
    const scores = scoreMatch(findMatch(league.matches, entryId));
    const matchup = scores?.matchupByEntryId.get(entryId);
    return scores && matchup && { matchup, scores };
  };
}
