import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import {
  formatMetric,
  getMetricValue,
  hasForecast,
  type PlayerMetric,
} from '@ui/shared/format/playerMetrics';
import { joinPhrases } from '@ui/shared/format/text';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { OPPOSITE_SIDES, SIDE_TONES, SIDES, type PlayerPair, type Side } from '../format/sides';

const SEASON_METRICS: PlayerMetric[] = ['form', 'minutes', 'points'];
const ALL_METRICS: PlayerMetric[] = [...SEASON_METRICS, 'cleanSheet', 'projected'];
/** Splits the bar evenly when neither value is positive. */
const MIN_BAR_WEIGHT = 1;
const BAR_WEIGHT_PER_UNIT = 100;

export function MetricBars({ players }: { players: PlayerPair }) {
  const metrics = hasForecast(players.left) ? ALL_METRICS : SEASON_METRICS;

  return (
    <ListCard>
      {metrics.map(metric => (
        <MetricBar key={metric} players={players} metric={metric} />
      ))}
    </ListCard>
  );
}

function MetricBar({ players, metric }: { players: PlayerPair; metric: PlayerMetric }) {
  const { t } = useTranslation('compare');
  const palette = usePalette();
  const title = t(`metrics.${metric}`);
  const getValue = (side: Side) => getMetricValue(players[side], metric);
  const isAhead = (side: Side) => getValue(side) > getValue(OPPOSITE_SIDES[side]);
  const valueLabels = SIDES.map(
    side => `${players[side].name} ${formatMetric(players[side], metric)}`,
  );

  function renderValue(side: Side) {
    return (
      <Typography
        variant="figure"
        color={isAhead(side) ? SIDE_TONES[side] : 'text'}
        align={side}
        style={styles.value}
      >
        {formatMetric(players[side], metric)}
      </Typography>
    );
  }

  function renderBar(side: Side) {
    const flex = Math.max(MIN_BAR_WEIGHT, getValue(side) * BAR_WEIGHT_PER_UNIT);
    const backgroundColor = palette[SIDE_TONES[side]];
    const isBehind = isAhead(OPPOSITE_SIDES[side]);
    return (
      <View key={side} style={[styles.bar, isBehind && styles.dimmed, { flex, backgroundColor }]} />
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={joinPhrases(title, ...valueLabels)}
      style={styles.row}
    >
      <Inline>
        {renderValue('left')}
        <Typography variant="caption" color="textSecondary">
          {title}
        </Typography>
        {renderValue('right')}
      </Inline>
      <Inline gap="xxs">{SIDES.map(renderBar)}</Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingTop: 6, paddingBottom: 10 },
  value: { flex: 1 },
  bar: { minWidth: 4, height: 4, borderRadius: RADII.pill },
  dimmed: { opacity: 0.35 },
});
