import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlayerDetail } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { LabelledFigure } from '@ui/shared/components/display/LabelledFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatMetric, hasForecast, type PlayerMetric } from '@ui/shared/format/playerMetrics';
import { joinPhrases } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';

const METRICS: PlayerMetric[] = ['form', 'points', 'minutes', 'cleanSheet'];

export function KeyFiguresCard({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation(['player', 'freeAgents']);
  const navigation = useNavigation();
  const projection = formatMetric(player, 'projected');

  return (
    <ListCard>
      <Inline gap="xxs" style={styles.figures}>
        {METRICS.map(metric => (
          <LabelledFigure
            key={metric}
            value={formatMetric(player, metric)}
            label={t(`metrics.${metric}`)}
          />
        ))}
      </Inline>
      {hasForecast(player) && (
        <ListRow
          aria-label={joinPhrases(
            t('projection.title'),
            projection,
            t('projection.period'),
            player.featuredReason,
          )}
          accessibilityHint={t('freeAgents:estimates.title')}
          title={t('projection.title')}
          titleTrailing={<Glyph name="information-outline" size={16} />}
          subtitle={t('projection.period')}
          trailing={
            <Typography variant="figureLarge" color="primary">
              {projection}
            </Typography>
          }
          onPress={() => navigation.navigate('Estimates')}
        >
          {player.featuredReason !== null && (
            <Typography variant="caption" color="warning">
              {player.featuredReason}
            </Typography>
          )}
        </ListRow>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
