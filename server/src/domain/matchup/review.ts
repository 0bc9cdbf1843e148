import { orderBy, sumBy } from 'es-toolkit';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import type { Replacement } from '../scoring/formation.js';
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

function listReplacements({ picks, autoSubs }: ScoredLineup): Replacement<ScoredPick>[] {
  return autoSubs.flatMap(({ outPlayerId, inPlayerId }) => {
    const outPick = picks.find(pick => pick.player.id === outPlayerId);
    const inPick = picks.find(pick => pick.player.id === inPlayerId);
    return outPick && inPick ? [{ outPick, inPick }] : [];
  });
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
    autoSubs: listReplacements(team),
    standing,
    pointsBehindLeader: Math.max(...standings.map(getRankingPoints)) - getRankingPoints(standing),
  };
}
