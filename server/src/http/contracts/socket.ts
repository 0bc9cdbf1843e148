/** JSON messages of the WebSocket at /ws/updates. */

import { z } from 'zod';
import { alertSchema } from './alerts.js';
import { idSchema, instantSchema, seasonGuardSchema } from './common.js';
import { liveCardSchema } from './liveCard.js';
import { matchupSchema } from './matchup.js';

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticate'), deviceSecret: z.string().max(128) }),
    z.object({
      type: z.literal('subscribe'),
      entryId: idSchema.nullable(),
      season: seasonGuardSchema,
    }),
    z.object({ type: z.literal('ping') }),
  ])
  .meta({ id: 'ClientMessage' });

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticated') }),
    z.object({ type: z.literal('pong'), sentAt: instantSchema }),
    z.object({ type: z.literal('alert'), alert: alertSchema }),
    z.object({ type: z.literal('matchup'), matchup: matchupSchema }),
    z.object({ type: z.literal('liveCard'), card: z.union([liveCardSchema, z.null()]) }),
    z.object({ type: z.literal('profileChanged') }),
  ])
  .meta({ id: 'ServerMessage' });
