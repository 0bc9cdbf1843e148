import type { LiveObservation } from '../../domain/feedEvents.js';
import type {
  LeagueGameweek,
  LeagueSnapshot,
  LeagueWithGameweeks,
  Lineup,
} from '../../domain/league.js';
import type { IsoInstant, SeasonSnapshot } from '../../domain/season.js';

export interface SeasonState {
  snapshot: SeasonSnapshot;
  /** The last successful feed read. It advances without a new `snapshot` when nothing changed. */
  updatedAt: IsoInstant;
}

export interface SeasonReader {
  /**
   * Served from memory. Rejects with feedUnavailable if no season has been stored, and with
   * seasonEnded if `expectedSeason` is given and is not the current season.
   */
  getSeason(expectedSeason?: number): Promise<SeasonState>;
  /** Oldest first. */
  listObservations(gameweek: number): Promise<readonly LiveObservation[]>;
  /** Calls `listener` in every process after each successful poll, changed or not. */
  onPoll(listener: (state: SeasonState) => void): void;
}

export interface LeagueReader {
  /** Reads the feed if the league is new or outdated. Rejects with leagueNotFound or feedUnavailable. */
  getLeague(leagueId: number): Promise<LeagueSnapshot>;
  /** Rejects with teamNotFound or feedUnavailable. */
  getLeagueByEntry(entryId: number): Promise<LeagueSnapshot>;
  /**
   * Every entry's lineup by entry id, for a gameweek whose deadline has passed. Rejects with
   * feedUnavailable if one is neither stored nor readable, so no score rests on a missing lineup.
   * Empty for a gameweek that the league does not play.
   */
  getLineups(leagueId: number, gameweek: number): Promise<ReadonlyMap<number, Lineup>>;
  /** Adds the stored matches and transactions of `gameweeks`. It never reads the feed. */
  attachGameweeks(snapshot: LeagueSnapshot, gameweeks: number[]): Promise<LeagueWithGameweeks>;
  /** Calls `listener` in every process after a stored change to a league. */
  onLeagueChange(listener: (leagueId: number) => void): void;
}

/** For work that visits every followed league. It never reads the feed and fills no cache. */
export interface FanOutReader {
  /** Includes every committed change, also one whose notification has not arrived yet. */
  getLatestSeason(): Promise<SeasonState>;
  /** One query. The result is in league id order and omits leagues that are not stored. */
  listLeagueGameweeks(leagueIds: readonly number[], gameweek: number): Promise<LeagueGameweek[]>;
}
