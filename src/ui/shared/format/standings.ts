import { t } from 'i18next';
import type { Standing } from '@data/api/types';
import { formatOrdinal } from './numbers';
import { joinPhrases } from './text';

export function getRankGain({ rank, previousRank }: Standing): number {
  return (previousRank ?? rank) - rank;
}

/** "2nd, up 1" */
export function describeRank(standing: Standing): string {
  const gain = getRankGain(standing);
  return joinPhrases(
    formatOrdinal(standing.rank),
    gain !== 0 && t(gain > 0 ? 'league.up' : 'league.down', { count: Math.abs(gain) }),
  );
}

export function describeStanding(standing: Standing): string {
  const { teamName, result, leaguePoints, gameweekPoints, totalPoints } = standing;
  return joinPhrases(
    teamName,
    describeRank(standing),
    result && t(`result.${result}`),
    leaguePoints === null
      ? t('league.gameweekPointsLabel', { points: gameweekPoints })
      : t('points', { count: leaguePoints }),
    t('league.totalLabel', { points: totalPoints }),
  );
}
