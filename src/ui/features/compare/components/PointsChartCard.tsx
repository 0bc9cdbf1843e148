import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { LineChart } from '@ui/shared/components/display/LineChart';
import { Typography } from '@ui/shared/components/display/Typography';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { joinPhrases } from '@ui/shared/format/text';
import { buildPointsChart } from '../format/pointsChart';
import type { PlayerPair } from '../format/sides';

export function PointsChartCard({ players }: { players: PlayerPair }) {
  const { t } = useTranslation('compare', { keyPrefix: 'chart' });
  const { series, gameweeks, pointsTicks } = buildPointsChart(players);
  const [firstGameweek] = gameweeks;
  if (firstGameweek === undefined) {
    return (
      <Card title={t('title')}>
        <Typography variant="bodySmall">{t('empty')}</Typography>
      </Card>
    );
  }
  const seriesLabels = series.map(({ name, points }) =>
    t('seriesLabel', { name, points: points.map(point => point.y).join(', ') }),
  );

  return (
    <Card title={t('title')}>
      <LineChart
        aria-label={joinPhrases(t('label', { gameweek: firstGameweek }), ...seriesLabels)}
        variant="markers"
        height={150}
        series={series}
        xTicks={gameweeks.map(value => ({ value, label: String(value) }))}
        yTicks={pointsTicks}
      />
      <Inline aria-hidden gap="lg" justify="center">
        {series.map(({ name, tone }) => (
          <Inline key={tone} gap="xs" style={styles.legendItem}>
            <Glyph name="circle" size={10} color={tone} />
            <Typography variant="caption" color="textSecondary" numberOfLines={1}>
              {name}
            </Typography>
          </Inline>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexShrink: 1 },
});
