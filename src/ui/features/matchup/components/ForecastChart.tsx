import { useTranslation } from 'react-i18next';
import type { ForecastSample } from '@data/api/types';
import { LineChart } from '@ui/shared/components/display/LineChart';
import { Card } from '@ui/shared/components/layout/Card';
import { formatWeekdayTime } from '@ui/shared/format/dates';

const MIN_SAMPLE_COUNT = 2;
const MIN_SAMPLE_COUNT_FOR_MIDDLE_TICK = 5;
const PERCENT_TICKS = [0, 50, 100];
const SCORE_TICK_STEP = 10;

function getScoreTicks(scores: number[]): number[] {
  const minimum = Math.floor((Math.min(...scores) - 1) / SCORE_TICK_STEP) * SCORE_TICK_STEP;
  const maximum = Math.ceil((Math.max(...scores) + 1) / SCORE_TICK_STEP) * SCORE_TICK_STEP;
  return [minimum, (minimum + maximum) / 2, maximum];
}

interface ForecastChartProps {
  samples: ForecastSample[];
  chanceTitle: string;
  isLive: boolean;
}

/** Samples are evenly spaced, so that the nights between match days take no width. */
export function ForecastChart({ samples, chanceTitle, isLive }: ForecastChartProps) {
  const { t } = useTranslation('matchup');
  if (samples.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  const hasWinChance = samples.some(sample => sample.winPercent !== null);
  const title = hasWinChance ? chanceTitle : t('timeline.projectedScore');
  const values = samples.map(sample => sample.winPercent ?? sample.projectedScore);
  const lastIndex = samples.length - 1;
  const middleIndex =
    samples.length < MIN_SAMPLE_COUNT_FOR_MIDDLE_TICK ? 0 : Math.round(lastIndex / 2);
  const xTicks = samples.flatMap(({ seenAt }, index) => {
    if (index === lastIndex && isLive) {
      return { value: index, label: t('timeline.now') };
    }
    return [0, middleIndex, lastIndex].includes(index)
      ? { value: index, label: formatWeekdayTime(seenAt) }
      : [];
  });

  return (
    <Card title={title}>
      <LineChart
        aria-label={t('timeline.chartLabel', {
          title,
          first: String(values[0]),
          last: String(values[lastIndex]),
        })}
        variant="area"
        height={104}
        series={[{ tone: 'primary', points: values.map((y, x) => ({ x, y })) }]}
        xTicks={xTicks}
        yTicks={hasWinChance ? PERCENT_TICKS : getScoreTicks(values)}
      />
    </Card>
  );
}
