import { memoize } from 'es-toolkit';
import {
  getGameweekProgress,
  type GameweekProgress,
} from '../../domain/scoring/gameweekProgress.js';
import type { SeasonSnapshot } from '../../domain/season.js';

const lookupBySnapshot = new WeakMap<SeasonSnapshot, (gameweek: number) => GameweekProgress>();

/** One object per snapshot and gameweek, so all leagues share its evaluated players and its forecast. */
export function getSharedProgress(season: SeasonSnapshot, gameweek: number): GameweekProgress {
  const getProgress =
    lookupBySnapshot.get(season) ?? memoize((id: number) => getGameweekProgress(season, id));
  lookupBySnapshot.set(season, getProgress);
  return getProgress(gameweek);
}
