import { memoize } from 'es-toolkit';
import {
  getGameweekProgress,
  type GameweekProgress,
} from '../../domain/scoring/gameweekProgress.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { memoizeWeakly } from '../../lib/memoizeWeakly.js';

const getProgressLookup = memoizeWeakly((season: SeasonSnapshot) =>
  memoize((gameweek: number) => getGameweekProgress(season, gameweek)),
);

/** One object per snapshot and gameweek, so all leagues share its evaluated players and its forecast. */
export function getSharedProgress(season: SeasonSnapshot, gameweek: number): GameweekProgress {
  return getProgressLookup(season)(gameweek);
}
