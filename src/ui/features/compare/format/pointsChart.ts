import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { isAwaitingKickoff } from '@ui/shared/format/fixtures';
import { SIDE_TONES, SIDES, type PlayerPair } from './sides';

const GAMEWEEK_COUNT = 8;
const POINTS_PER_TICK = 5;

function listPointsTicks(scores: number[]): number[] {
  const firstTick = Math.floor(Math.min(0, ...scores) / POINTS_PER_TICK);
  const lastTick = Math.ceil(Math.max(POINTS_PER_TICK, ...scores) / POINTS_PER_TICK);
  return range(firstTick, lastTick + 1).map(tick => tick * POINTS_PER_TICK);
}

export function buildPointsChart(players: PlayerPair) {
  const series = SIDES.map(side => ({
    name: players[side].name,
    tone: SIDE_TONES[side],
    points: players[side].history
      .slice(-GAMEWEEK_COUNT)
      .filter(played => !isAwaitingKickoff(played))
      .map(played => ({ x: played.gameweek, y: played.points })),
  }));
  const allPoints = series.flatMap(({ points }) => points);
  return {
    series,
    gameweeks: uniq(allPoints.map(point => point.x)).sort((first, second) => first - second),
    pointsTicks: listPointsTicks(allPoints.map(point => point.y)),
  };
}
