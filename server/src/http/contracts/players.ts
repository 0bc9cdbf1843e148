import { z } from 'zod';
import { PLAYER_SORTS } from '../../domain/players/playerCatalog.js';
import type { RouteContract } from '../contract.js';
import {
  idParameterSchema,
  instantSchema,
  percentSchema,
  playerFixtureSchema,
  playerSummaryFields,
  positionSchema,
  seasonGuardSchema,
  teamReferenceFields,
} from './common.js';

const upcomingFixtureSchema = z
  .object({
    fixtureId: z.int(),
    opponentShortName: z.string(),
    isHome: z.boolean(),
    kickoffAt: instantSchema.nullable(),
    difficulty: z.int().min(1).max(5).nullable(),
  })
  .meta({ id: 'UpcomingFixture' });

const upcomingGameweekSchema = z
  .object({
    gameweek: z.int(),
    fixtures: z
      .array(upcomingFixtureSchema)
      .meta({ description: 'Empty in a blank; two in a double.' }),
  })
  .meta({ id: 'UpcomingGameweek' });

const listedPlayerFields = {
  ...playerSummaryFields,
  form: z.number(),
  minutesSeason: z.int(),
  pointsSeason: z.int(),
  projectedPoints: z.number().meta({ description: 'Over the next three gameweeks.' }),
  cleanSheetPercent: percentSchema.nullable().meta({ description: "For the club's next fixture." }),
  featured: z.boolean(),
  featuredReason: z.string().nullable(),
  isLocked: z.boolean().meta({ description: 'Unowned, but unavailable until the next waivers.' }),
  upcoming: z.array(upcomingGameweekSchema),
};

const listedPlayerSchema = z.object(listedPlayerFields).meta({ id: 'ListedPlayer' });

const playerListSchema = z
  .object({ updatedAt: instantSchema, players: z.array(listedPlayerSchema) })
  .meta({ id: 'PlayerList' });

export const listPlayersContract = {
  operationId: 'listPlayers',
  summary: "List a league's free agents, best first, each with the next three fixtures",
  method: 'get',
  path: '/players',
  credential: 'none',
  query: z.object({
    leagueId: idParameterSchema,
    position: positionSchema.optional(),
    sort: z.enum(PLAYER_SORTS).default('form'),
    season: seasonGuardSchema,
  }),
  response: playerListSchema,
} satisfies RouteContract;

export const getSquadContract = {
  operationId: 'getSquad',
  summary: 'List the players that a team owns',
  method: 'get',
  path: '/teams/{entryId}/squad',
  credential: 'none',
  params: z.object({ entryId: idParameterSchema }),
  query: z.object({ season: seasonGuardSchema }),
  response: playerListSchema,
} satisfies RouteContract;

const playedGameweekSchema = z
  .object({
    gameweek: z.int(),
    points: z.int(),
    minutes: z.int(),
    fixtures: z.array(playerFixtureSchema),
  })
  .meta({ id: 'PlayedGameweek' });

export const getPlayerContract = {
  operationId: 'getPlayer',
  summary: 'Get a player; with leagueId, also the owner in that league',
  method: 'get',
  path: '/players/{id}',
  credential: 'none',
  params: z.object({ id: idParameterSchema }),
  query: z.object({ leagueId: idParameterSchema.optional(), season: seasonGuardSchema }),
  response: z
    .object({
      updatedAt: instantSchema,
      ...listedPlayerFields,
      fullName: z.string(),
      clubName: z.string(),
      news: z.string(),
      newsAddedAt: instantSchema.nullable(),
      owner: z.object(teamReferenceFields).nullable(),
      history: z
        .array(playedGameweekSchema)
        .meta({ description: 'Oldest first; ends with the current gameweek.' }),
    })
    .meta({ id: 'PlayerDetail' }),
} satisfies RouteContract;

const suggestedPlayerSchema = z
  .object({ ...playerSummaryFields, projectedPoints: z.number() })
  .meta({ id: 'SuggestedPlayer' });

const waiverSuggestionSchema = z
  .object({
    inPlayer: suggestedPlayerSchema,
    outPlayer: suggestedPlayerSchema,
    fallbackPlayer: z.union([suggestedPlayerSchema, z.null()]),
    projectedGain: z.number().meta({ description: 'Over the next three gameweeks.' }),
    reason: z.string(),
  })
  .meta({ id: 'WaiverSuggestion' });

export const listSuggestionsContract = {
  operationId: 'listSuggestions',
  summary: 'List add and drop pairs for a team, by projected gain',
  method: 'get',
  path: '/teams/{entryId}/suggestions',
  credential: 'none',
  params: z.object({ entryId: idParameterSchema }),
  query: z.object({ season: seasonGuardSchema }),
  response: z
    .object({ updatedAt: instantSchema, suggestions: z.array(waiverSuggestionSchema) })
    .meta({ id: 'WaiverSuggestionList' }),
} satisfies RouteContract;
