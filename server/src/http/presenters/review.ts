import type { ScoredPick } from '../../domain/scoring/scoredLineup.js';
import { sumStatLines } from '../../domain/scoring/statLines.js';
import type { ReviewReport } from '../../services/matchup/matchupService.js';
import type { getReviewContract } from '../contracts/review.js';
import type { RouteResponse } from '../route.js';
import { presentStanding, presentTeamScore } from './leagueTable.js';
import { presentOutcome } from './matchup.js';
import { presentPlayerSummary, presentStatLine } from './playerSummary.js';

type ReviewResponse = RouteResponse<typeof getReviewContract>;

function presentReviewPlayer(
  { view, matchup }: ReviewReport,
  { player, points, stats }: ScoredPick,
): ReviewResponse['topScorer'] {
  const viaWaiver = view.waiverGains.get(player.id) === matchup.team.entryId;
  const statLines = [...sumStatLines(stats.fixtures).values()];
  return {
    ...presentPlayerSummary(view.season, player, viaWaiver),
    points,
    breakdown: statLines.map(line => presentStatLine(line, view.scores.isSettled)),
  };
}

export function presentReview(report: ReviewReport): ReviewResponse {
  const { view, matchup, review } = report;
  return {
    ...presentOutcome(report),
    team: presentTeamScore(view, matchup.team.entryId),
    opponent: matchup.opponent && presentTeamScore(view, matchup.opponent.entryId),
    topScorer: presentReviewPlayer(report, review.topScorer),
    benchPoints: review.benchPoints,
    benchPlayers: review.benchPicks.map(pick => presentReviewPlayer(report, pick)),
    autoSubs: review.autoSubs.map(({ inPick, outPick }) => ({
      inPlayer: presentReviewPlayer(report, inPick),
      outPlayer: presentReviewPlayer(report, outPick),
    })),
    standing: presentStanding(view, review.standing),
    pointsBehindLeader: review.pointsBehindLeader,
  };
}
