import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import { instantSchema, percentSchema, statNameSchema } from './common.js';
import { matchupRequestSchemas } from './matchup.js';

const timelineItemSchema = z
  .object({
    id: z.string(),
    seenAt: instantSchema
      .nullable()
      .meta({ description: 'Null for points scored before the first poll.' }),
    entryId: z.int(),
    kind: z.union([statNameSchema, z.literal('autoSub')]),
    playerId: z.int(),
    playerName: z.string(),
    replacedPlayerName: z.string().nullable(),
    value: z.int().meta({ description: 'Value of the stat after the change.' }),
    isReversal: z.boolean().meta({ description: 'The value of the stat decreased.' }),
    points: z.int(),
    fixtureLabel: z.string().nullable().meta({ example: 'CRY 2–0 FUL' }),
    teamScore: z.int(),
    opponentScore: z.int().nullable(),
  })
  .meta({ id: 'TimelineItem' });

const forecastSampleSchema = z
  .object({
    seenAt: instantSchema,
    winPercent: percentSchema.nullable().meta({ description: 'Null in a classic league.' }),
    projectedScore: z.int(),
  })
  .meta({ id: 'ForecastSample' });

export const getTimelineContract = {
  operationId: 'getTimeline',
  summary: 'Get each points change in a matchup and the history of its forecast',
  method: 'get',
  path: '/matchup/{entryId}/timeline',
  credential: 'none',
  ...matchupRequestSchemas,
  response: z
    .object({
      updatedAt: instantSchema,
      gameweek: z.int(),
      items: z.array(timelineItemSchema).meta({ description: 'Newest first.' }),
      forecastSamples: z.array(forecastSampleSchema).meta({ description: 'Oldest first.' }),
    })
    .meta({ id: 'Timeline' }),
} satisfies RouteContract;
