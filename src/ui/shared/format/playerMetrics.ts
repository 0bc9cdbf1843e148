import { orderBy } from 'es-toolkit/array';
import type { ListedPlayer, PlayerSort } from '@data/api/types';
import { formatInteger } from './numbers';
import { MISSING_VALUE } from './text';

export type PlayerMetric = PlayerSort | 'cleanSheet';

function formatDecimal(value: number): string {
  return value.toFixed(1);
}

function formatPercent(value: number): string {
  return `${value}%`;
}

const METRICS = {
  form: { field: 'form', formatValue: formatDecimal },
  minutes: { field: 'minutesSeason', formatValue: formatInteger },
  points: { field: 'pointsSeason', formatValue: formatInteger },
  projected: { field: 'projectedPoints', formatValue: formatDecimal },
  cleanSheet: { field: 'cleanSheetPercent', formatValue: formatPercent },
} as const;

export function getMetricValue(player: ListedPlayer, metric: PlayerMetric): number {
  return player[METRICS[metric].field] ?? 0;
}

/** "6.2", "1,712" or "41%" */
export function formatMetric(player: ListedPlayer, metric: PlayerMetric): string {
  const { field, formatValue } = METRICS[metric];
  const value = player[field];
  return value === null ? MISSING_VALUE : formatValue(value);
}

/** Highest first; ties are ordered by projected points. */
export function sortByMetric(players: ListedPlayer[], metric: PlayerMetric): ListedPlayer[] {
  return orderBy(players, [METRICS[metric].field, 'projectedPoints'], ['desc', 'desc']);
}

/** False after the season's last deadline, when nothing is left to estimate. */
export function hasForecast({ upcoming }: ListedPlayer): boolean {
  return upcoming.length > 0;
}
