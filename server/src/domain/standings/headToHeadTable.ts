import { sumBy } from 'es-toolkit';
import type { League, LeagueMatch } from '../league.js';
import { getMatchResult } from '../matchup/leagueScores.js';
import { getLeaguePoints, type TableRow } from './standing.js';

function listOutcomes({ entryA, entryB, scoreA, scoreB }: LeagueMatch) {
  return [
    { entryId: entryA, score: scoreA, result: getMatchResult(scoreA, scoreB) },
    { entryId: entryB, score: scoreB, result: getMatchResult(scoreB, scoreA) },
  ];
}

/** The official table holds the finished matches, so those from `gameweek` on are subtracted. */
export function getHeadToHeadTableBefore(league: League, gameweek: number): TableRow[] {
  const laterOutcomes = league.matches
    .filter(match => match.isFinished && match.gameweek >= gameweek)
    .flatMap(listOutcomes);
  return league.standings.map(({ entryId, leaguePoints, totalPoints, won, drawn, lost }) => {
    const outcomes = laterOutcomes.filter(outcome => outcome.entryId === entryId);
    return {
      entryId,
      leaguePoints: (leaguePoints ?? 0) - sumBy(outcomes, ({ result }) => getLeaguePoints(result)),
      totalPoints: totalPoints - sumBy(outcomes, ({ score }) => score),
      played: won + drawn + lost - outcomes.length,
    };
  });
}
