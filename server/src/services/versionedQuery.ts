import type { LeagueSnapshot } from '../domain/league.js';
import type { IsoInstant, SeasonSnapshot } from '../domain/season.js';

/** A validated request whose result has not been computed yet. */
export interface VersionedQuery<Result> {
  updatedAt: IsoInstant;
  seasonVersion: number;
  /** Queries with equal keys have equal results, apart from `updatedAt`. */
  key: string;
  loadResult: () => Promise<Result>;
  /** True if a later load with the same key can give a better result. */
  isIncomplete?: (result: Result) => boolean;
}

/** Changes with every stored change to the season or the league. */
export function formatDataVersion(season: SeasonSnapshot, league: LeagueSnapshot): string {
  return `${season.season}:${season.version}:${league.league.id}:${league.version}`;
}
