import { buildListedPlayer } from '../../../../dev/inMemoryApi/fixtures/players';
import { formatMetric, sortByMetric } from './playerMetrics';

it.each([
  ['form', { form: 9 }],
  ['minutes', { minutesSeason: 1800 }],
  ['points', { pointsSeason: 100 }],
  ['projected', { projectedPoints: 15 }],
] as const)('sorts the highest %s first', (metric, overrides) => {
  const players = [buildListedPlayer({ id: 1 }), buildListedPlayer({ id: 2, ...overrides })];

  expect(sortByMetric(players, metric).map(player => player.id)).toEqual([2, 1]);
});

it('orders a tie by projected points', () => {
  const players = [buildListedPlayer({ id: 1 }), buildListedPlayer({ id: 2, projectedPoints: 15 })];

  expect(sortByMetric(players, 'form').map(player => player.id)).toEqual([2, 1]);
});

it('shows a dash for missing clean-sheet odds', () => {
  expect(formatMetric(buildListedPlayer({ cleanSheetPercent: null }), 'cleanSheet')).toBe('–');
});
