import type { Ownership } from '../league.js';
import { type Position, POSITIONS } from '../season.js';
import type { Forecast } from './forecast.js';
import { rankFreeAgents } from './outlook.js';
import { describeStrength } from './strengths.js';

const FEATURED_COUNT_BY_POSITION: Record<Position, number> = { GK: 2, DEF: 3, MID: 3, FWD: 2 };

/** The free agents with the best outlook in each position: a one-line reason by player id. */
export function selectFeaturedPicks(forecast: Forecast, ownership: Ownership): Map<number, string> {
  const picks = POSITIONS.flatMap(position =>
    rankFreeAgents(forecast, ownership, position, FEATURED_COUNT_BY_POSITION[position]),
  );
  return new Map(picks.map(pick => [pick.player.id, describeStrength(pick, forecast).headline]));
}
