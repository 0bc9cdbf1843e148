import { compact } from 'es-toolkit';
import { ApplicationError } from '../../domain/errors.js';
import { suggestWaivers, type WaiverSuggestion } from '../../domain/forecast/waiverSuggestions.js';
import type { LeagueSnapshot } from '../../domain/league.js';
import {
  buildLeagueMarket,
  EMPTY_MARKET,
  type LeagueMarket,
} from '../../domain/players/leagueMarket.js';
import {
  buildPlayerCatalog,
  type PlayerListing,
  type PlayerSort,
} from '../../domain/players/playerCatalog.js';
import { listUpcomingGameweeks } from '../../domain/players/upcomingFixtures.js';
import type { Position, SeasonSnapshot } from '../../domain/season.js';
import { memoizeWeakly } from '../../lib/memoizeWeakly.js';
import { getForecast } from '../forecast/forecastCache.js';
import type { LeagueReader, SeasonReader, SeasonState } from '../game/gameReader.js';

const DETAIL_FIXTURE_COUNT = 5;

interface FreeAgentQuery {
  leagueId: number;
  position?: Position;
  sort: PlayerSort;
  season?: number;
}

interface TeamQuery {
  entryId: number;
  season?: number;
}

interface PlayerQuery {
  id: number;
  leagueId?: number;
  season?: number;
}

export interface MarketContext extends SeasonState {
  market: LeagueMarket;
}

export interface PlayerListResult extends MarketContext {
  listings: PlayerListing[];
}

export interface PlayerResult extends MarketContext {
  listing: PlayerListing;
}

interface ListedSuggestion extends WaiverSuggestion {
  inListing: PlayerListing;
  outListing: PlayerListing;
  fallbackListing: PlayerListing | null;
}

export interface SuggestionListResult extends MarketContext {
  suggestions: ListedSuggestion[];
}

export type PlayerService = ReturnType<typeof createPlayerService>;

const getCatalog = memoizeWeakly((snapshot: SeasonSnapshot) =>
  buildPlayerCatalog(snapshot, getForecast(snapshot)),
);

export function createPlayerService(seasonReader: SeasonReader, leagueReader: LeagueReader) {
  async function loadMarketContext(
    { snapshot, updatedAt }: SeasonState,
    leagueSnapshot: LeagueSnapshot,
  ): Promise<MarketContext> {
    const gameweeks = compact([leagueSnapshot.processedWaiverGameweek]);
    const league = await leagueReader.attachGameweeks(leagueSnapshot, gameweeks);
    const market = buildLeagueMarket(league, getForecast(snapshot));
    return { snapshot, updatedAt, market };
  }

  function getListing(snapshot: SeasonSnapshot, playerId: number): PlayerListing {
    const listing = getCatalog(snapshot).listingById.get(playerId);
    if (!listing) {
      throw new ApplicationError('playerNotFound', `Player ${playerId} does not exist`);
    }
    return listing;
  }

  return {
    async listFreeAgents({
      leagueId,
      position,
      sort,
      season,
    }: FreeAgentQuery): Promise<PlayerListResult> {
      const state = await seasonReader.getSeason(season);
      const leagueSnapshot = await leagueReader.getLeague(leagueId);
      const listings = getCatalog(state.snapshot)
        .getRanking(sort)
        .filter(({ player }) => position === undefined || player.position === position)
        .filter(({ player }) => !leagueSnapshot.ownership.ownerByPlayerId.has(player.id));
      return { listings, ...(await loadMarketContext(state, leagueSnapshot)) };
    },

    async listSquad({ entryId, season }: TeamQuery): Promise<PlayerListResult> {
      const state = await seasonReader.getSeason(season);
      const leagueSnapshot = await leagueReader.getLeagueByEntry(entryId);
      const listings = getCatalog(state.snapshot)
        .getRanking('projected')
        .filter(
          ({ player }) => leagueSnapshot.ownership.ownerByPlayerId.get(player.id) === entryId,
        );
      return { listings, ...(await loadMarketContext(state, leagueSnapshot)) };
    },

    async getPlayer({ id, leagueId, season }: PlayerQuery): Promise<PlayerResult> {
      const state = await seasonReader.getSeason(season);
      const listing = getListing(state.snapshot, id);
      const upcoming = listUpcomingGameweeks(
        state.snapshot,
        listing.player.clubId,
        DETAIL_FIXTURE_COUNT,
      );
      const context =
        leagueId === undefined
          ? { ...state, market: EMPTY_MARKET }
          : await loadMarketContext(state, await leagueReader.getLeague(leagueId));
      return { ...context, listing: { ...listing, upcoming } };
    },

    async listSuggestions({ entryId, season }: TeamQuery): Promise<SuggestionListResult> {
      const state = await seasonReader.getSeason(season);
      const { snapshot } = state;
      const leagueSnapshot = await leagueReader.getLeagueByEntry(entryId);
      const suggestions = suggestWaivers(
        getForecast(snapshot),
        leagueSnapshot.ownership,
        entryId,
      ).map(suggestion => ({
        ...suggestion,
        inListing: getListing(snapshot, suggestion.inPlayerId),
        outListing: getListing(snapshot, suggestion.outPlayerId),
        fallbackListing:
          suggestion.fallbackPlayerId === null
            ? null
            : getListing(snapshot, suggestion.fallbackPlayerId),
      }));
      return { suggestions, ...(await loadMarketContext(state, leagueSnapshot)) };
    },
  };
}
