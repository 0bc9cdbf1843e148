import { pick, round, sortBy } from 'es-toolkit';
import { getOpponentClubId } from '../../domain/fixtureClubs.js';
import type { PlayerListing } from '../../domain/players/playerCatalog.js';
import { createGameweekProgress } from '../../domain/scoring/gameweekProgress.js';
import type { Fixture, GameweekStats, SeasonSnapshot } from '../../domain/season.js';
import type {
  MarketContext,
  PlayerListResult,
  PlayerResult,
  SuggestionListResult,
} from '../../services/players/playerService.js';
import type {
  getPlayerContract,
  listPlayersContract,
  listSuggestionsContract,
} from '../contracts/players.js';
import type { RouteResponse } from '../route.js';
import { getClubShortName, presentPlayerFixtures, presentPlayerSummary } from './playerSummary.js';
import { computeRowKey, createRowCache } from './rowCache.js';

const getListedRow = createRowCache<ReturnType<typeof presentListedPlayer>>();

function presentUpcomingFixture(snapshot: SeasonSnapshot, clubId: number, fixture: Fixture) {
  const isHome = fixture.homeClubId === clubId;
  return {
    fixtureId: fixture.id,
    opponentShortName: getClubShortName(snapshot, getOpponentClubId(fixture, clubId)),
    isHome,
    kickoffAt: fixture.kickoffAt,
    difficulty: isHome ? fixture.homeDifficulty : fixture.awayDifficulty,
  };
}

function presentProjectedPlayer(
  { snapshot, market }: MarketContext,
  { player, projectedPoints }: PlayerListing,
) {
  return {
    projectedPoints: round(projectedPoints, 1),
    ...presentPlayerSummary(snapshot, player, market.getStatus(player.id).viaWaiver),
  };
}

function presentListedPlayer(context: MarketContext, listing: PlayerListing) {
  const { player, cleanSheetProbability, upcoming } = listing;
  const { isLocked, featuredReason } = context.market.getStatus(player.id);
  return {
    form: player.form,
    minutesSeason: player.minutesSeason,
    pointsSeason: player.pointsSeason,
    cleanSheetPercent: cleanSheetProbability === null ? null : round(cleanSheetProbability * 100),
    featured: featuredReason !== null,
    featuredReason,
    isLocked,
    upcoming: upcoming.map(({ gameweek, fixtures }) => ({
      gameweek,
      fixtures: fixtures.map(fixture =>
        presentUpcomingFixture(context.snapshot, player.clubId, fixture),
      ),
    })),
    ...presentProjectedPlayer(context, listing),
  };
}

function getSharedListedPlayer(context: MarketContext, listing: PlayerListing) {
  const { id } = listing.player;
  const { isLocked, viaWaiver, featuredReason } = context.market.getStatus(id);
  // A player has the same reason in every league that features him.
  const key = computeRowKey(id, isLocked, viaWaiver, featuredReason !== null);
  return getListedRow(context.snapshot, key, () => presentListedPlayer(context, listing));
}

function presentPlayedGameweek(snapshot: SeasonSnapshot, playerId: number, stats: GameweekStats) {
  const progress = createGameweekProgress(snapshot.players, stats).getPlayerProgress(playerId);
  return {
    gameweek: stats.gameweek,
    points: progress.points,
    minutes: progress.minutes,
    fixtures: presentPlayerFixtures(snapshot, progress, stats.isSettled),
  };
}

export function presentPlayerList(
  result: PlayerListResult,
): RouteResponse<typeof listPlayersContract> {
  return {
    updatedAt: result.updatedAt,
    players: result.listings.map(listing => getSharedListedPlayer(result, listing)),
  };
}

export function presentPlayerDetail(result: PlayerResult): RouteResponse<typeof getPlayerContract> {
  const { snapshot, listing } = result;
  const { player } = listing;
  const { owner } = result.market.getStatus(player.id);
  return {
    updatedAt: result.updatedAt,
    ...presentListedPlayer(result, listing),
    fullName: player.fullName,
    clubName: snapshot.clubs.get(player.clubId)?.name ?? '',
    news: player.news,
    newsAddedAt: player.newsAddedAt,
    owner: owner && pick(owner, ['entryId', 'teamName']),
    history: sortBy([...snapshot.gameweekStats.values()], ['gameweek']).map(stats =>
      presentPlayedGameweek(snapshot, player.id, stats),
    ),
  };
}

export function presentSuggestions(
  result: SuggestionListResult,
): RouteResponse<typeof listSuggestionsContract> {
  return {
    updatedAt: result.updatedAt,
    suggestions: result.suggestions.map(
      ({ inListing, outListing, fallbackListing, projectedGain, reason }) => ({
        inPlayer: presentProjectedPlayer(result, inListing),
        outPlayer: presentProjectedPlayer(result, outListing),
        fallbackPlayer: fallbackListing && presentProjectedPlayer(result, fallbackListing),
        projectedGain: round(projectedGain, 1),
        reason,
      }),
    ),
  };
}
