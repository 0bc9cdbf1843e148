import { t } from 'i18next';
import type { Review } from '@data/api/types';
import { isLeagueAverage } from '@ui/shared/components/football/leagueAverage';
import { formatOrdinal, formatScorePair } from '@ui/shared/format/numbers';
import { describeRank } from '@ui/shared/format/standings';

export function formatFinalScore({ team, opponent }: Review): string {
  return opponent ? formatScorePair(team.score, opponent.score) : String(team.score);
}

export function describeOutcome({
  team: { teamName },
  opponent,
  result,
  standing,
  standings,
}: Review): string {
  if (opponent && result) {
    const opponentName = isLeagueAverage(opponent) ? t('review:leagueAverage') : opponent.teamName;
    return t(`review:outcome.${result}`, { teamName, opponentName });
  }
  const rank = formatOrdinal(standing.gameweekRank);
  return t('review:outcome.classic', { teamName, rank, teamCount: standings.length });
}

export function buildShareMessage(review: Review): string {
  return t('review:shareMessage', {
    leagueName: review.leagueName,
    gameweek: review.gameweek,
    outcome: describeOutcome(review),
    score: review.opponent ? formatFinalScore(review) : t('points', { count: review.team.score }),
    playerName: review.topScorer.name,
    playerPoints: review.topScorer.points,
    rank: describeRank(review.standing),
  });
}
