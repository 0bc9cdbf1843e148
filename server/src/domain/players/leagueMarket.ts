import { selectFeaturedPicks } from '../forecast/featuredPicks.js';
import type { Forecast } from '../forecast/forecast.js';
import type { LeagueEntry, LeagueWithGameweeks } from '../league.js';
import { indexWaiverGains } from '../matchup/waiverGains.js';

/** The part of a player's row that depends on the league. */
interface MarketStatus {
  owner: LeagueEntry | null;
  isLocked: boolean;
  viaWaiver: boolean;
  featuredReason: string | null;
}

export interface LeagueMarket {
  getStatus(playerId: number): MarketStatus;
}

/** For a player requested without a league. */
export const EMPTY_MARKET: LeagueMarket = {
  getStatus: () => ({ owner: null, isLocked: false, viaWaiver: false, featuredReason: null }),
};

export function buildLeagueMarket(
  { league, ownership, transactions, processedWaiverGameweek }: LeagueWithGameweeks,
  forecast: Forecast,
): LeagueMarket {
  const featuredReasons = selectFeaturedPicks(forecast, ownership);
  const waiverGains = indexWaiverGains(transactions, processedWaiverGameweek ?? 0);
  const entryById = new Map<number | undefined, LeagueEntry>(
    league.entries.map(entry => [entry.entryId, entry]),
  );
  return {
    getStatus(playerId) {
      const owner = entryById.get(ownership.ownerByPlayerId.get(playerId)) ?? null;
      return {
        owner,
        isLocked: ownership.lockedPlayerIds.has(playerId),
        viaWaiver: owner !== null && waiverGains.get(playerId) === owner.entryId,
        featuredReason: featuredReasons.get(playerId) ?? null,
      };
    },
  };
}
