import type { PlayedGameweek } from '@data/api/types';
import { buildPlayerFixture } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { buildPlayedGameweek } from '../../../../../dev/inMemoryApi/fixtures/playerHistory';
import { buildPlayerDetail } from '../../../../../dev/inMemoryApi/fixtures/players';
import { buildPointsChart } from './pointsChart';

function buildChartOfHistory(history: PlayedGameweek[]) {
  return buildPointsChart({ left: buildPlayerDetail({ history }), right: buildPlayerDetail() });
}

it('covers the last eight gameweeks', () => {
  const history = Array.from({ length: 12 }, (_, index) =>
    buildPlayedGameweek({ gameweek: index + 1 }),
  );

  expect(buildChartOfHistory(history).gameweeks).toEqual([5, 6, 7, 8, 9, 10, 11, 12]);
});

it('omits a gameweek in which the player is still to play', () => {
  const fixtures = [buildPlayerFixture({ state: 'scheduled' })];
  const history = [
    buildPlayedGameweek({ gameweek: 20 }),
    buildPlayedGameweek({ gameweek: 21, fixtures }),
  ];

  expect(buildChartOfHistory(history).gameweeks).toEqual([20]);
});

it('extends the axis past the lowest and highest scores', () => {
  const history = [buildPlayedGameweek({ points: -2 }), buildPlayedGameweek({ points: 12 })];

  expect(buildChartOfHistory(history).pointsTicks).toEqual([-5, 0, 5, 10, 15]);
});
