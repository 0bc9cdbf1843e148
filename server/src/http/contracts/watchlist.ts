import { z } from 'zod';
import { MAX_WATCH_ITEM_COUNT } from '../../domain/devices/profile.js';
import type { RouteContract } from '../contract.js';
import {
  idParameterSchema,
  idSchema,
  instantSchema,
  playerSummarySchema,
  seasonGuardSchema,
} from './common.js';

export const watchItemSchema = z
  .object({
    leagueId: z.int(),
    playerId: z.int(),
    player: playerSummarySchema,
    lastOwnerEntryId: z.int().nullable(),
    ownerTeamName: z.string().nullable(),
    isLocked: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'WatchItem' });

const watchlistRoute = {
  path: '/watchlist',
  credential: 'device',
  response: z
    .object({ updatedAt: instantSchema, items: z.array(watchItemSchema) })
    .meta({ id: 'Watchlist' }),
} as const;

export const getWatchlistContract = {
  ...watchlistRoute,
  operationId: 'getWatchlist',
  summary: 'List the watched players',
  method: 'get',
} satisfies RouteContract;

export const addWatchItemContract = {
  ...watchlistRoute,
  operationId: 'addWatchItem',
  summary: `Watch a player in the league of a connected team, up to ${MAX_WATCH_ITEM_COUNT} in all. Idempotent`,
  method: 'post',
  body: z.object({ leagueId: idSchema, playerId: idSchema, season: seasonGuardSchema }),
} satisfies RouteContract;

export const removeWatchItemContract = {
  ...watchlistRoute,
  operationId: 'removeWatchItem',
  summary: 'Stop watching a player. Idempotent',
  method: 'delete',
  query: z.object({ leagueId: idParameterSchema, playerId: idParameterSchema }),
} satisfies RouteContract;
