import { z } from 'zod';
import type { QuietHours } from '../api/types';
import { createListSchema, createPersistedStore } from './persistedStore';

const DEFAULT_QUIET_HOURS: QuietHours = {
  isEnabled: false,
  startMinute: 23 * 60,
  endMinute: 7 * 60,
};

const quietHoursSchema = z.object({
  isEnabled: z.boolean(),
  startMinute: z.int(),
  endMinute: z.int(),
});

function createToggleFields<Schema>(schema: Schema) {
  return {
    scoring: schema,
    fullTime: schema,
    teamNews: schema,
    injuries: schema,
    waivers: schema,
    lineupCheck: schema,
    watchlist: schema,
    opponentScoring: schema,
  };
}

export const alertSettingsSchema = z.object({
  ...createToggleFields(z.boolean().catch(true)),
  mutedEntryIds: createListSchema(z.int()),
  quietHours: quietHoursSchema.catch(DEFAULT_QUIET_HOURS),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

/** Has no default values, which would overwrite the fields that a patch omits. */
export const alertSettingsPatchSchema = z
  .object({
    ...createToggleFields(z.boolean()),
    mutedEntryIds: z.array(z.int()),
    quietHours: quietHoursSchema,
  })
  .partial();

export function createAlertSettingsStore() {
  return createPersistedStore('alertSettings', alertSettingsSchema);
}
