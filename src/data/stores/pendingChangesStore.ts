import { z } from 'zod';
import { alertSettingsPatchSchema } from './alertSettingsStore';
import { createListSchema, createPersistedStore } from './persistedStore';
import { teamLinkSchema } from './teamLinksStore';
import { watchItemSchema, watchKeySchema } from './watchlistStore';

export const profileChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addTeam'), team: teamLinkSchema }),
  z.object({ type: z.literal('removeTeam'), team: teamLinkSchema }),
  z.object({ type: z.literal('addWatchItem'), item: watchItemSchema, season: z.int() }),
  z.object({ type: z.literal('removeWatchItem'), item: watchKeySchema }),
  z.object({ type: z.literal('updateSettings'), patch: alertSettingsPatchSchema }),
  z.object({ type: z.literal('signOut') }),
]);
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Changes that are applied locally and that the server has not acknowledged, oldest first. */
export function createPendingChangesStore() {
  return createPersistedStore(
    'pendingChanges',
    z.object({ changes: createListSchema(profileChangeSchema) }),
  );
}
