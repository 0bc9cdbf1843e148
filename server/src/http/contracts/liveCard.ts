import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import { acknowledgementSchema, instantSchema, percentSchema } from './common.js';
import { pushTokenSchema } from './device.js';

const windowIdSchema = z.string().regex(/^[\w:-]{1,64}$/);

/** The keys of both schemas equal those of the Swift ScoreCardAttributes and its ContentState. */
const liveCardAttributesSchema = z
  .object({
    windowId: windowIdSchema,
    teamName: z.string(),
    opponentName: z.string().nullable(),
    link: z.string(),
  })
  .meta({ id: 'LiveCardAttributes' });

const liveCardContentSchema = z
  .object({
    teamScore: z.int(),
    teamPlayersLeft: z.int(),
    opponentScore: z.int().nullable(),
    opponentPlayersLeft: z.int().nullable(),
    minute: z.int().nullable(),
    rank: z.int().nullable().meta({ description: 'Gameweek rank; classic leagues only.' }),
    projectedScore: z.int().nullable(),
    winPercent: percentSchema.nullable(),
    lossPercent: percentSchema.nullable(),
    isEnded: z.boolean(),
  })
  .meta({ id: 'LiveCardContent' });

export const liveCardSchema = z
  .object({
    attributes: liveCardAttributesSchema,
    content: liveCardContentSchema,
    staleAt: instantSchema,
    dismissAt: instantSchema
      .nullable()
      .meta({ description: "30 minutes after the window's last whistle." }),
  })
  .meta({ id: 'LiveCard' });

export const getLiveCardContract = {
  operationId: 'getLiveCard',
  summary: "Get the active team's score card; null outside a fixture window or after a dismissal",
  method: 'get',
  path: '/live-card',
  credential: 'device',
  response: z
    .object({
      updatedAt: instantSchema,
      card: z.union([liveCardSchema, z.null()]),
      nextWindowStartsAt: instantSchema.nullable(),
    })
    .meta({ id: 'LiveCardStatus' }),
} satisfies RouteContract;

export const updateLiveCardSettingsContract = {
  operationId: 'updateLiveCardSettings',
  summary: "Store an iOS device's push-to-start token and Live Activity permissions",
  method: 'put',
  path: '/live-card/settings',
  credential: 'device',
  body: z.object({
    pushToStartToken: pushTokenSchema.nullish(),
    areActivitiesEnabled: z.boolean(),
    areFrequentPushesEnabled: z.boolean(),
  }),
  response: acknowledgementSchema,
} satisfies RouteContract;

export const reportLiveCardContract = {
  operationId: 'reportLiveCard',
  summary:
    "Report that a window's card started on the device, got an update token, or was dismissed",
  method: 'put',
  path: '/live-card/windows/{windowId}',
  credential: 'device',
  params: z.object({ windowId: windowIdSchema }),
  body: z.object({
    state: z.enum(['active', 'dismissed']),
    updateToken: pushTokenSchema.optional(),
  }),
  response: acknowledgementSchema,
} satisfies RouteContract;
