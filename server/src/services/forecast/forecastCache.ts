import { isEqual } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { fitForecast, type Forecast } from '../../domain/forecast/forecast.js';
import { type ForecastInput, selectForecastInput } from '../../domain/forecast/forecastInput.js';
import { createLiveForecast, type LiveForecast } from '../../domain/forecast/liveForecast.js';
import { listOutlookGameweeks } from '../../domain/forecast/outlook.js';
import type { GameweekStats, SeasonSnapshot } from '../../domain/season.js';

/** The outlook, the current and next gameweeks, and a few past ones whose timelines are open. */
const MAX_CACHED_FORECASTS = 8;

interface CachedForecast {
  snapshot: SeasonSnapshot;
  input: ForecastInput;
  forecast: Forecast;
}

const forecastsByGameweeks = new LRUCache<string, CachedForecast>({ max: MAX_CACHED_FORECASTS });
const liveForecastsByStats = new WeakMap<
  GameweekStats,
  { forecast: Forecast; live: LiveForecast }
>();

/** Most polls change only fixtures in play, which are no part of the input, so the fit is reused. */
function getCachedForecast(snapshot: SeasonSnapshot, gameweeks: readonly number[]): Forecast {
  const key = gameweeks.join();
  const cached = forecastsByGameweeks.get(key);
  if (cached?.snapshot === snapshot) {
    return cached.forecast;
  }
  const input = selectForecastInput(snapshot, gameweeks);
  const forecast = cached && isEqual(cached.input, input) ? cached.forecast : fitForecast(input);
  forecastsByGameweeks.set(key, { snapshot, input, forecast });
  return forecast;
}

/** Covers the next three gameweeks, and is fitted on every finished fixture. */
export function getForecast(snapshot: SeasonSnapshot): Forecast {
  return getCachedForecast(snapshot, listOutlookGameweeks(snapshot));
}

/** Covers `gameweek`, and is fitted on the gameweeks before it. */
export function getGameweekForecast(snapshot: SeasonSnapshot, gameweek: number): Forecast {
  return getCachedForecast(snapshot, [gameweek]);
}

export function getLiveForecast(snapshot: SeasonSnapshot, stats: GameweekStats): LiveForecast {
  const forecast = getGameweekForecast(snapshot, stats.gameweek);
  const cached = liveForecastsByStats.get(stats);
  if (cached?.forecast === forecast) {
    return cached.live;
  }
  const live = createLiveForecast(forecast, stats);
  liveForecastsByStats.set(stats, { forecast, live });
  return live;
}
