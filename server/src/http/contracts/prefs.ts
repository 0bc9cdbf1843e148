import { z } from 'zod';
import { MAX_TEAM_LINK_COUNT } from '../../domain/devices/profile.js';
import type { RouteContract } from '../contract.js';
import { idSchema, instantSchema } from './common.js';

const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(24 * 60 - 1);

const prefsFields = {
  scoring: z.boolean(),
  fullTime: z.boolean(),
  teamNews: z.boolean(),
  injuries: z.boolean(),
  waivers: z.boolean(),
  lineupCheck: z.boolean(),
  watchlist: z.boolean(),
  opponentScoring: z.boolean(),
  mutedEntryIds: z.array(idSchema).max(MAX_TEAM_LINK_COUNT),
  quietHours: z
    .object({
      isEnabled: z.boolean(),
      startMinute: minuteOfDaySchema,
      endMinute: minuteOfDaySchema,
    })
    .meta({ id: 'QuietHours', description: "Minutes after midnight in the device's time zone." }),
};

const prefsRoute = {
  path: '/prefs',
  credential: 'device',
  response: z.object({ updatedAt: instantSchema, ...prefsFields }).meta({ id: 'AlertPrefs' }),
} as const;

export const getPrefsContract = {
  ...prefsRoute,
  operationId: 'getPrefs',
  summary: 'Get the alert settings',
  method: 'get',
} satisfies RouteContract;

export const updatePrefsContract = {
  ...prefsRoute,
  operationId: 'updatePrefs',
  summary: 'Change alert settings. Omitted fields keep their value',
  method: 'put',
  body: z.object(prefsFields).partial(),
} satisfies RouteContract;
