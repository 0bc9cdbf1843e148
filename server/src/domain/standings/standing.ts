import type { LeagueScores, MatchResult } from '../matchup/leagueScores.js';
import { getRank } from './ranking.js';

const LEAGUE_POINTS_BY_RESULT: Record<MatchResult, number> = { W: 3, D: 1, L: 0 };

export interface TableRow {
  entryId: number;
  /** Null in a classic league. */
  leaguePoints: number | null;
  totalPoints: number;
  played: number;
}

export interface Standing extends TableRow {
  rank: number;
  /** Null in the league's first gameweek. */
  previousRank: number | null;
  gameweekPoints: number;
  gameweekRank: number;
  result: MatchResult | null;
}

export function getLeaguePoints(result: MatchResult | null): number {
  return result ? LEAGUE_POINTS_BY_RESULT[result] : 0;
}

function compareRows(first: TableRow, second: TableRow): number {
  const leaguePointsGap = (second.leaguePoints ?? 0) - (first.leaguePoints ?? 0);
  return leaguePointsGap || second.totalPoints - first.totalPoints;
}

function addGameweek(row: TableRow, scores: LeagueScores): Omit<Standing, 'rank' | 'previousRank'> {
  const matchup = scores.matchupByEntryId.get(row.entryId);
  if (!matchup || !scores.hasStarted) {
    return { gameweekPoints: 0, gameweekRank: 1, result: null, ...row };
  }
  const { team, result, gameweekRank } = matchup;
  return {
    entryId: row.entryId,
    leaguePoints: row.leaguePoints === null ? null : row.leaguePoints + getLeaguePoints(result),
    totalPoints: row.totalPoints + team.score,
    played: row.played + 1,
    gameweekPoints: team.score,
    gameweekRank,
    result,
  };
}

/** The table, best first, if the gameweek ended with `scores`. `tableBefore` must exclude that gameweek. */
export function projectStandings(
  tableBefore: readonly TableRow[],
  scores: LeagueScores,
): Standing[] {
  const rows = tableBefore.map(row => ({
    previousRank: row.played > 0 ? getRank(row, tableBefore, compareRows) : null,
    ...addGameweek(row, scores),
  }));
  return rows.map(row => ({ rank: getRank(row, rows, compareRows), ...row })).sort(compareRows);
}
