import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Review } from '@data/api/types';
import { OutlinedPill } from '@ui/shared/components/display/OutlinedPill';
import { Typography } from '@ui/shared/components/display/Typography';
import { RESULT_TONES } from '@ui/shared/components/football/ResultBadge';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { SPACING } from '@ui/shared/theme/tokens';
import { describeOutcome, formatFinalScore } from '../format/summary';

interface ResultCardProps {
  review: Review;
  isOwnTeam: boolean;
  isStale: boolean;
}

export function ResultCard({ review, isOwnTeam, isStale }: ResultCardProps) {
  const { t } = useTranslation(['review', 'common']);
  const { result, standing, isSettled } = review;

  return (
    <HeroCard accessible isStale={isStale} style={styles.card}>
      {result ? (
        <OutlinedPill
          tone={RESULT_TONES[result]}
          label={isOwnTeam ? t(`ownResult.${result}`) : t(`common:result.${result}`)}
        />
      ) : (
        <OutlinedPill
          tone="primary"
          label={t('gameweekRank', { rank: formatOrdinal(standing.gameweekRank) })}
        />
      )}
      <Typography variant="score">{formatFinalScore(review)}</Typography>
      <Typography variant="label" align="center">
        {describeOutcome(review)}
      </Typography>
      {!isSettled && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('provisional')}
        </Typography>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xxs },
});
