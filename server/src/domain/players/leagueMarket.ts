import { selectFeaturedPicks } from '../forecast/featuredPicks.js';
import type { Forecast } from '../forecast/forecast.js';
import type { LeagueEntry, LeagueWithTransactions } from '../league.js';
import { getLeagueCalendar } from '../matchup/leagueCalendar.js';
import { indexWaiverGains } from '../matchup/waiverGains.js';
import type { GameStatus } from '../season.js';

/** The part of a player's row that depends on the league. */
export interface MarketStatus {
  owner: LeagueEntry | null;
  isLocked: boolean;
  viaWaiver: boolean;
  featuredReason: string | null;
}

export interface LeagueMarket {
  getStatus(playerId: number): MarketStatus;
}

/** Most players have this status. `getStatus` returns this very object for them. */
export const DEFAULT_STATUS: MarketStatus = {
  owner: null,
  isLocked: false,
  viaWaiver: false,
  featuredReason: null,
};

/** For a player requested without a league. */
export const EMPTY_MARKET: LeagueMarket = { getStatus: () => DEFAULT_STATUS };

export function buildLeagueMarket(
  { league, ownership, transactions }: LeagueWithTransactions,
  status: GameStatus,
  forecast: Forecast,
): LeagueMarket {
  const featuredReasons = selectFeaturedPicks(forecast, ownership);
  const waiverGains = indexWaiverGains(
    transactions,
    getLeagueCalendar(league, status).defaultGameweek,
  );
  return {
    getStatus(playerId) {
      const ownerEntryId = ownership.ownerByPlayerId.get(playerId);
      const isLocked = ownership.lockedPlayerIds.has(playerId);
      const featuredReason = featuredReasons.get(playerId) ?? null;
      if (ownerEntryId === undefined && !isLocked && featuredReason === null) {
        return DEFAULT_STATUS;
      }
      const owner = league.entries.find(entry => entry.entryId === ownerEntryId) ?? null;
      const viaWaiver = owner !== null && waiverGains.get(playerId) === owner.entryId;
      return { owner, isLocked, viaWaiver, featuredReason };
    },
  };
}
