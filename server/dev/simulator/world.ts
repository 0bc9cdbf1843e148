import { createSeason, type Season } from './football/season.js';
import { createLeagueRegistry, type LeagueRegistry } from './leagues/leagueRegistry.js';

/** One season's football and the draft leagues that play on it. */
export interface World {
  season: Season;
  leagues: LeagueRegistry;
}

export function createWorld(seed: number, startYear: number, extraLeagueCount: number): World {
  const season = createSeason(seed, startYear);
  return { season, leagues: createLeagueRegistry(season, extraLeagueCount) };
}
