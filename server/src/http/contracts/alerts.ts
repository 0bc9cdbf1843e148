import { z } from 'zod';
import { ALERT_CATEGORIES, ALERT_KINDS } from '../../domain/alerts/alert.js';
import type { RouteContract } from '../contract.js';
import { instantSchema } from './common.js';

export const alertSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(ALERT_KINDS).meta({ id: 'AlertKind' }),
    category: z.enum(ALERT_CATEGORIES).meta({ id: 'AlertCategory' }),
    dedupeKey: z
      .string()
      .meta({ description: 'At most 64 bytes; the notification id on every delivery path.' }),
    title: z.string(),
    body: z.string(),
    playerIds: z.array(z.int()),
    isAboutOpponent: z.boolean().meta({ description: "The points are the opponent's." }),
    link: z.string(),
    isSilent: z
      .boolean()
      .meta({ description: 'Raised during quiet hours: listed, but not displayed.' }),
    wasPushed: z
      .boolean()
      .meta({ description: 'The push gateway accepted it, so the system displays it.' }),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Alert' });

export const listAlertsContract = {
  operationId: 'listAlerts',
  summary: "List the device's newest 100 alerts",
  method: 'get',
  path: '/alerts',
  credential: 'device',
  response: z
    .object({ updatedAt: instantSchema, alerts: z.array(alertSchema) })
    .meta({ id: 'AlertList' }),
} satisfies RouteContract;
