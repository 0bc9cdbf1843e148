import { orderBy, sumBy } from 'es-toolkit';
import type { ScoredPick } from '../scoring/scoredLineup.js';
import type { Replacement } from '../scoring/formation.js';
import { listCountedSubs } from '../scoring/scoreLineup.js';
import type { Standing } from '../standings/standing.js';
import type { TeamMatchup } from './leagueScores.js';

export interface Review {
  topScorer: ScoredPick;
  benchPoints: number;
  /** Uncounted players who scored, best first. */
  benchPicks: ScoredPick[];
  autoSubs: Replacement<ScoredPick>[];
  standing: Standing;
  /** League points, or total points in a classic league. */
  pointsBehindLeader: number;
}

function getRankingPoints({ leaguePoints, totalPoints }: Standing): number {
  return leaguePoints ?? totalPoints;
}

/** Null before full time. */
export function reviewMatchup(
  { team, state }: TeamMatchup,
  standings: readonly Standing[],
): Review | null {
  const picksByPoints = orderBy(team.picks, ['points'], ['desc']);
  const topScorer = picksByPoints.find(pick => pick.isCounted);
  const standing = standings.find(row => row.entryId === team.entryId);
  if (state !== 'final' || !topScorer || !standing) {
    return null;
  }
  const benchPicks = picksByPoints.filter(pick => !pick.isCounted && pick.points !== 0);
  return {
    topScorer,
    benchPoints: sumBy(benchPicks, pick => pick.points),
    benchPicks,
    autoSubs: listCountedSubs(team),
    standing,
    pointsBehindLeader: Math.max(...standings.map(getRankingPoints)) - getRankingPoints(standing),
  };
}
