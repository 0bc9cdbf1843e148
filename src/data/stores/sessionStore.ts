import { z } from 'zod';
import { createListSchema, createPersistedStore } from './persistedStore';
import { teamLinkSchema } from './teamLinksStore';
import { watchItemSchema } from './watchlistStore';

const stateSchema = z.object({
  device: z.object({ deviceId: z.string(), deviceSecret: z.string() }).nullable().catch(null),
  account: z.object({ email: z.string(), token: z.string() }).nullable().catch(null),
  /** Teams that exceeded the limit at sign-in, kept until the user chooses among them. */
  overflowTeamLinks: createListSchema(teamLinkSchema),
  overflowWatchItems: createListSchema(watchItemSchema),
});

export function createSessionStore() {
  return createPersistedStore('session', stateSchema);
}
